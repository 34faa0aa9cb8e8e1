export const sales = {
  refusals: {
    already_paid: 'This appointment already has a payment.',
  },
} as const;
