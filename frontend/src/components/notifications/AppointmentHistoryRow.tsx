import type { Appointment } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessageLogsQuery } from '../../api/appointment-history';
import { joinDetails } from '../../i18n/join-details';
import { useBookingText } from '../booking/use-booking-text';
import { ListRow, openSheet } from '../ui';
import { AppointmentHistorySheet } from './AppointmentHistorySheet';

/** Names the last message that was sent, and opens the appointment's history. */
export function AppointmentHistoryRow({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { formatStart } = useBookingText();
  const sentLog = useMessageLogsQuery(appointment).data?.find((log) => log.status === 'sent');
  const time = formatStart((sentLog ?? appointment).created_at);
  // The same message can have failed on its other channel.
  const channel = appointment.has_failed_message && sentLog && t(`notifications.channels.${sentLog.channel}`);

  return (
    <ListRow
      icon={sentLog ? 'chatbubble-ellipses-outline' : 'list-outline'}
      title={sentLog ? t(`notifications.sent.${sentLog.kind}`) : t('notifications.history.events.created')}
      subtitle={joinDetails(channel, time, t('notifications.history.open'))}
      onPress={() => openSheet(<AppointmentHistorySheet appointment={appointment} />)}
    />
  );
}
