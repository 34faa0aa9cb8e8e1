import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { OfflineBanner, Sheet } from '../ui';
import { selectCustomer, type BookingCustomer } from './booking-draft';
import { BookingFields } from './BookingFields';
import { BookingFooter } from './BookingFooter';
import { BookingOptionsContent, BookingSkeleton } from './BookingOptionsContent';
import { CustomerPicker } from './CustomerPicker';
import type { BookingForm } from './use-booking-form';
import { canBook } from './use-booking-options';
import { useSubmitBooking, type BookingMode } from './use-submit-booking';

interface BookingSheetProps {
  form: BookingForm;
  mode: BookingMode;
  subtitle?: string;
  /** Holds back the customer step while a given customer is being read. */
  isLoadingCustomer?: boolean;
}

/** The sheet that creating, editing and rescheduling share. A new appointment starts with the customer step. */
export function BookingSheet({ form: baseForm, mode, subtitle, isLoadingCustomer }: BookingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { submit, isSaving, error, clearError } = useSubmitBooking(baseForm, mode);
  const form: BookingForm = {
    ...baseForm,
    editDraft: (getDraft) => {
      clearError();
      baseForm.editDraft(getDraft);
    },
  };
  const { customer } = form.draft;
  const isBookable = canBook(form.optionsQuery.data);
  const title = t(`booking.title.${mode}`);

  function finishCustomerStep(selected: BookingCustomer): void {
    Keyboard.dismiss();
    form.setDraft((latest) => selectCustomer(latest, selected));
  }

  if (isBookable && customer === null && !isLoadingCustomer) {
    return (
      <Sheet title={title} isTall isScrollable={false}>
        <CustomerPicker onSelect={finishCustomerStep} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      isTall
      hasUnsavedChanges={mode !== 'reschedule' && (form.isDirty || customer?.kind === 'guest')}
      footer={
        isBookable &&
        customer && <BookingFooter form={form} mode={mode} isSaving={isSaving} error={error} onSubmit={submit} />
      }
    >
      <OfflineBanner />
      <BookingOptionsContent query={form.optionsQuery}>
        {(options) =>
          customer ? (
            <BookingFields form={form} mode={mode} options={options} customer={customer} />
          ) : (
            <BookingSkeleton />
          )
        }
      </BookingOptionsContent>
    </Sheet>
  );
}
