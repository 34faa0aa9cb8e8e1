import { isActiveStatus } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointmentQuery } from '../../api/appointments';
import { useCustomerQuery } from '../../api/customers';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/join-details';
import { FailedMessageNotice } from '../notifications/FailedMessageNotice';
import { Avatar, OfflineBanner, QueryContent, Sheet } from '../ui';
import { AppointmentFacts } from './AppointmentFacts';
import { QuickActions } from './QuickActions';
import { StatusActions } from './StatusActions';

/** The name and phone come from the appointment, so they are readable offline without the customer's document. */
export function AppointmentDetailSheet({ appointmentId }: { appointmentId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatPhone } = useFormatter();
  const [shownId, setShownId] = useState(appointmentId);
  const appointmentQuery = useAppointmentQuery(shownId);
  const appointment = appointmentQuery.data;
  const { data: customer } = useCustomerQuery(appointment?.customer_id ?? null);

  const name = appointment && (appointment.customer_name ?? t('common.walkIn'));
  const visitCount = customer?.summary.visit_count;
  const subtitle = joinDetails(
    appointment?.customer_phone && formatPhone(appointment.customer_phone),
    visitCount !== undefined &&
      (visitCount === 0 ? t('booking.customer.noVisits') : t('booking.detail.visits', { count: visitCount })),
    customer?.is_guest && t('booking.detail.guest'),
  );

  return (
    <Sheet
      title={name ?? t('booking.detail.title')}
      subtitle={subtitle || undefined}
      leading={name !== undefined && <Avatar name={name} size={56} />}
      footer={appointment && isActiveStatus(appointment.status) && <StatusActions appointment={appointment} />}
    >
      <OfflineBanner />
      <QueryContent query={appointmentQuery}>
        {(data) => (
          <>
            <FailedMessageNotice appointment={data} />
            <QuickActions appointment={data} />
            <AppointmentFacts appointment={data} onSelectOccurrence={setShownId} />
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}
