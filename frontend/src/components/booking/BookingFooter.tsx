import { getAppointmentTimes, sumBy } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import { Button, Column } from '../ui';
import { BookingExtras } from './BookingExtras';
import { SaveErrorNotice } from './SaveErrorNotice';
import { StartNotice } from './StartNotice';
import { useBookingText } from './use-booking-text';
import type { BookingForm } from './use-booking-form';
import type { BookingMode } from './use-submit-booking';

interface BookingFooterProps {
  form: BookingForm;
  mode: BookingMode;
  isSaving: boolean;
  error: Error | null;
  onSubmit: () => void;
}

export function BookingFooter({ form, mode, isSaving, error, onSubmit }: BookingFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatTimeRange } = useFormatter();
  const { formatShortDay } = useBookingText();
  const { timezone } = useShop();
  const { services, edited } = form.criteria;
  const isUnmoved = form.assignment?.start === edited?.start && form.assignment?.workerId === edited?.worker_id;
  const assignment = mode === 'reschedule' && isUnmoved ? undefined : form.assignment;
  const showsPrice = mode !== 'reschedule' && services.length > 0;

  function getLabel(): string {
    if (services.length === 0) return t('booking.submit.needsService');
    if (assignment === undefined) return t('booking.submit.needsTime');
    const times = getAppointmentTimes(assignment.start, services, timezone);
    return t(`booking.submit.${mode}`, { day: formatShortDay(times.date), time: formatTimeRange(times) });
  }

  return (
    <Column gap="md">
      {error ? <SaveErrorNotice error={error} /> : !isSaving && <StartNotice form={form} />}
      {mode !== 'reschedule' && <BookingExtras form={form} />}
      <Button
        label={getLabel()}
        detail={showsPrice ? formatMoney(sumBy(services, (service) => service.price_minor)) : undefined}
        isDisabled={assignment === undefined && !isSaving}
        isLoading={isSaving}
        requiresConnection
        onPress={onSubmit}
      />
    </Column>
  );
}
