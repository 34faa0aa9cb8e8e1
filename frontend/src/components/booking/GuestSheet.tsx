import { createPhoneInputSchema, LIMITS, nameSchema, normalizePhone } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useCustomerSearchQuery } from '../../api/customer-search';
import { useShop } from '../../hooks/use-shop';
import { useZodForm } from '../../hooks/use-zod-form';
import { FormTextField } from '../form/FormTextField';
import { Button, Section, Sheet, useCloseSheet } from '../ui';
import type { BookingCustomer } from './booking-draft';
import { CustomerOptions } from './CustomerOptions';

interface GuestSheetProps {
  /** What was typed in the search field. It starts the name, or the phone when it has no letter. */
  searchText: string;
  onSelect: (customer: BookingCustomer) => void;
}

function PhoneMatches({ phone, onSelect }: { phone: string; onSelect: GuestSheetProps['onSelect'] }): ReactNode {
  const { t } = useTranslation();
  const matches = useCustomerSearchQuery(phone).data?.filter((customer) => customer.phone === phone) ?? [];
  if (matches.length === 0) return null;
  return (
    <Section title={t('booking.guest.samePhone')}>
      <CustomerOptions customers={matches} onSelect={onSelect} />
    </Section>
  );
}

export function GuestSheet({ searchText, onSelect }: GuestSheetProps): ReactNode {
  const { t } = useTranslation();
  const { country } = useShop();
  const close = useCloseSheet();
  const isName = /\p{L}/u.test(searchText);
  const { control, formState, handleSubmit, setFocus } = useZodForm(
    z.object({ name: nameSchema, phone: createPhoneInputSchema(country) }),
    { name: isName ? searchText : '', phone: isName ? '' : searchText },
  );
  const phone = normalizePhone(useWatch({ control, name: 'phone' }), country);

  function select(customer: BookingCustomer): void {
    close();
    onSelect(customer);
  }
  const submit = (): void => void handleSubmit((guest) => select({ kind: 'guest', ...guest }))();

  return (
    <Sheet
      title={t('booking.guest.title')}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={t('common.actions.continue')} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="name"
        kind="name"
        label={t('booking.guest.name')}
        maxLength={LIMITS.nameLength}
        autoFocus={!isName}
        onNext={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        kind="phone"
        label={t('booking.guest.phone')}
        autoFocus={isName}
        onSubmitEditing={submit}
      />
      {phone !== null && <PhoneMatches phone={phone} onSelect={select} />}
    </Sheet>
  );
}
