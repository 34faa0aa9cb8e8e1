import {
  createOptionalInputSchema,
  createPhoneInputSchema,
  customerDetailsSchema,
  emailSchema,
  formatPhone,
  getCustomerDetails,
  isRefusal,
  type Customer,
  type CustomerDetails,
} from '@chairday/domain';
import { useMemo, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { createId } from '../../api/create-id';
import { useSaveCustomerMutation } from '../../api/customers';
import { useShop } from '../../hooks/use-shop';
import { useZodForm } from '../../hooks/use-zod-form';

type CustomerInput = Record<keyof CustomerDetails, string>;

interface CustomerForm {
  form: UseFormReturn<CustomerInput, unknown, CustomerDetails>;
  isSaving: boolean;
  saveError: Error | null;
  saveCustomer: (onSaved: (customer: Customer) => void) => void;
}

function toInput(details: CustomerDetails | null): CustomerInput {
  return {
    name: details?.name ?? '',
    phone: details?.phone ? formatPhone(details.phone) : '',
    email: details?.email ?? '',
    notes: details?.notes ?? '',
  };
}

/** Edits `customer`, or adds a customer when it is null. */
export function useCustomerForm(customer: Customer | null): CustomerForm {
  const { country } = useShop();
  const mutation = useSaveCustomerMutation();
  const [customerId] = useState(() => customer?.id ?? createId());
  const [expectedDetails, setExpectedDetails] = useState(customer && getCustomerDetails(customer));
  const schema = useMemo(
    () =>
      customerDetailsSchema.extend({
        phone: createOptionalInputSchema(createPhoneInputSchema(country)),
        email: createOptionalInputSchema(emailSchema),
      }),
    [country],
  );
  const form = useZodForm(schema, toInput(expectedDetails));

  /** Shows the other device's values in the fields that were not changed here. */
  function adoptCurrentDetails(error: Error): void {
    if (!isRefusal(error, 'outdated_copy')) return;
    const currentDetails = customerDetailsSchema.parse(error.details.current_details);
    setExpectedDetails(currentDetails);
    form.reset(toInput(currentDetails), { keepDirtyValues: true });
  }

  return {
    form,
    isSaving: mutation.isPending,
    saveError: mutation.error,
    saveCustomer: (onSaved) =>
      void form.handleSubmit((details) =>
        mutation.mutate(
          { customer_id: customerId, details, expected_details: expectedDetails },
          { onSuccess: onSaved, onError: adoptCurrentDetails },
        ),
      )(),
  };
}
