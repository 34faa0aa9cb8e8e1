import type { Appointment } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessageLogsQuery } from '../../api/appointment-history';
import { ListRow, openSheet } from '../ui';
import { AppointmentHistorySheet } from './AppointmentHistorySheet';
import { useInstantFormatter } from './use-instant-formatter';

/** Names the last message that was sent, and opens the appointment's history. */
export function AppointmentHistoryRow({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useInstantFormatter();
  const sentLog = useMessageLogsQuery(appointment).data?.find((log) => log.status === 'sent');
  const time = formatInstant((sentLog ?? appointment).created_at);

  return (
    <ListRow
      icon={sentLog ? 'chatbubble-ellipses-outline' : 'list-outline'}
      title={sentLog ? t(`notifications.sent.${sentLog.kind}`) : t('notifications.history.events.created')}
      subtitle={t('notifications.history.open', { time })}
      onPress={() => openSheet(<AppointmentHistorySheet appointment={appointment} />)}
    />
  );
}
