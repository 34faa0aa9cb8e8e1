import type {
  AppointmentEvent,
  AppointmentEventKind,
  AppointmentState,
  AppointmentStatus,
  NotificationLog,
} from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { useMember } from '../../hooks/use-shop';
import { joinDetails } from '../../i18n/join-details';
import { useBookingText } from '../booking/use-booking-text';
import { ListRow, type IconName } from '../ui';
import { useSlotFormatter } from './use-slot-formatter';

const EVENT_ICONS: Record<Exclude<AppointmentEventKind, 'status_changed'>, IconName> = {
  created: 'calendar-outline',
  edited: 'create-outline',
  moved: 'swap-horizontal',
  undone: 'arrow-undo-outline',
  payment_recorded: 'receipt-outline',
  payment_corrected: 'receipt-outline',
  payment_voided: 'receipt-outline',
};

const STATUS_ICONS: Record<AppointmentStatus, IconName> = {
  pending: 'time-outline',
  confirmed: 'checkmark',
  completed: 'checkmark-done',
  no_show: 'person-remove-outline',
  cancelled: 'close',
};

/** The new and the old form of each value that `event` changed, unless its title states the change. */
function useEventDetails({ kind, before, after }: AppointmentEvent): string[] {
  const { t } = useTranslation();
  const { formatList, formatMoney } = useFormatter();
  const formatSlot = useSlotFormatter();
  if (before === null) return [formatSlot(after)];

  const formatServices = ({ services }: AppointmentState): string => formatList(services.map(({ name }) => name));
  const comparisons = [
    { previous: formatSlot(before), current: formatSlot(after) },
    { previous: formatServices(before), current: formatServices(after) },
    { previous: formatMoney(before.price_minor), current: formatMoney(after.price_minor) },
  ];
  if (kind !== 'status_changed') {
    comparisons.push({ previous: t(`common.status.${before.status}`), current: t(`common.status.${after.status}`) });
  }
  return comparisons
    .filter(({ previous, current }) => previous !== current)
    .flatMap((values) => [t('notifications.history.newValue', values), t('notifications.history.oldValue', values)]);
}

export function EventRow({ event }: { event: AppointmentEvent }): ReactNode {
  const { t } = useTranslation();
  const { formatStart } = useBookingText();
  const userId = useMember().user_id;
  const details = useEventDetails(event);
  const { kind, actor, after } = event;
  const memberName = actor?.user_id === userId ? t('notifications.history.byYou') : actor?.email;
  const attribution = joinDetails(formatStart(event.created_at), memberName ?? t('notifications.history.byCustomer'));
  const isStatusChange = kind === 'status_changed';

  return (
    <ListRow
      icon={isStatusChange ? STATUS_ICONS[after.status] : EVENT_ICONS[kind]}
      tone="neutral"
      title={isStatusChange ? t(`common.status.${after.status}`) : t(`notifications.history.events.${kind}`)}
      subtitle={[...details, attribution].join('\n')}
      maxLineCount={0}
    />
  );
}

export function MessageLogRow({ log }: { log: NotificationLog }): ReactNode {
  const { t } = useTranslation();
  const { formatStart } = useBookingText();
  const { kind, channel, status, error, resolution } = log;
  const lines = [
    error && t(`notifications.errors.${error}`),
    resolution && t(`notifications.resolutions.${resolution}`),
    joinDetails(formatStart(log.created_at), t(`notifications.channels.${channel}`)),
  ];
  return (
    <ListRow
      icon={channel === 'sms' ? 'chatbubble-ellipses-outline' : 'mail-outline'}
      tone={status === 'sent' ? 'accent' : 'warning'}
      title={t(`notifications.${status}.${kind}`)}
      subtitle={lines.filter(Boolean).join('\n')}
      maxLineCount={0}
    />
  );
}
