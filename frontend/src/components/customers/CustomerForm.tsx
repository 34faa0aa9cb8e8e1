import { isRefusal, type Customer } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { getErrorMessage } from '../../i18n/error-messages';
import { useShopNavigation } from '../../navigation/routes';
import { FormTextField } from '../form/FormTextField';
import { Button, Card, Column, Notice, Screen, showToast, TextButton } from '../ui';
import { useCustomerForm } from './use-customer-form';

function SaveNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useShopNavigation();
  if (isRefusal(error, 'outdated_copy')) return <Notice tone="warning" message={t('customers.form.outdated')} />;
  if (!isRefusal(error, 'customer_exists')) return null;
  const openExisting = (): void => navigation.push('CustomerDetail', { customerId: String(error.details.customer_id) });
  return (
    <Notice
      tone="warning"
      message={getErrorMessage(error)}
      action={<TextButton label={t('customers.form.openExisting')} color="warning" onPress={openExisting} />}
    />
  );
}

/** The screen that edits `customer`, or adds a customer when it is null. */
export function CustomerForm({ customer }: { customer: Customer | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useShopNavigation();
  const { form, isSaving, saveError, saveCustomer } = useCustomerForm(customer);
  const { control, formState, setFocus } = form;
  const { isDirty, dirtyFields } = formState;
  const leaveScreen = useDiscardGuard(isDirty);
  const isPhoneReplaced = Boolean(customer?.phone) && dirtyFields.phone;

  function showSavedCustomer({ id, name }: Customer): void {
    showToast({ message: t('customers.form.saved', { name }) });
    leaveScreen();
    if (customer === null) navigation.navigate('CustomerDetail', { customerId: id });
  }

  return (
    <Screen
      title={t(customer ? 'customers.form.editTitle' : 'customers.form.addTitle')}
      footer={
        <>
          <SaveNotice error={saveError} />
          <Button
            label={t('common.actions.save')}
            requiresConnection
            isLoading={isSaving}
            onPress={() => saveCustomer(showSavedCustomer)}
          />
        </>
      }
    >
      <Card>
        <Column gap="md">
          <FormTextField
            control={control}
            name="name"
            kind="name"
            label={t('customers.form.name')}
            autoFocus={customer === null}
            autoComplete="off"
            onNext={() => setFocus('phone')}
          />
          <FormTextField
            control={control}
            name="phone"
            kind="phone"
            label={t('customers.form.phone')}
            hint={t(isPhoneReplaced ? 'customers.form.phoneChangeHint' : 'customers.form.phoneHint')}
            onNext={() => setFocus('email')}
            autoComplete="off"
          />
          <FormTextField
            control={control}
            name="email"
            kind="email"
            label={t('customers.form.email')}
            autoComplete="off"
            onNext={() => setFocus('notes')}
          />
          <FormTextField
            control={control}
            name="notes"
            kind="multiline"
            label={t('customers.form.notes')}
            hint={t('customers.form.notesHint')}
          />
        </Column>
      </Card>
    </Screen>
  );
}
