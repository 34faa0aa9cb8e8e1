export const sales = {
  refusals: {
    already_paid: 'This appointment already has a payment.',
    sale_voided: 'This payment was voided and can no longer change.',
    discount_too_large: 'The discount is more than the price of the services.',
    product_unavailable: '{{name}} is no longer on sale. Remove it to continue.',
  },
} as const;
