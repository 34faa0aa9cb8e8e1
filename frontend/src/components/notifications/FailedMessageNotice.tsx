import { isMessageCurrent, listFailedMessages, type Appointment } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessageLogsQuery } from '../../api/appointment-history';
import { useCurrentMinute } from '../../hooks/use-clock';
import { Notice } from '../ui';
import { FailedMessageCard } from './FailedMessageCard';

/** The warning for an appointment whose latest message failed. Until the logs load, it has no actions. */
export function FailedMessageNotice({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const { data: logs = [] } = useMessageLogsQuery(appointment);
  if (!appointment.has_failed_message) return null;

  const [message] = listFailedMessages(logs);
  if (message === undefined) return <Notice tone="warning" message={t('notifications.failure.summary')} />;
  return <FailedMessageCard message={message} isOutdated={!isMessageCurrent(message, appointment, now)} />;
}
