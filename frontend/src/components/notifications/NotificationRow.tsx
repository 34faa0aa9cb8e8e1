import type { FailedMessage, MemberAlert, MemberAlertKind } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/join-details';
import { createThemedStyles, RADIUS } from '../../theme';
import { AppointmentDetailSheet } from '../appointment/AppointmentDetailSheet';
import { useBookingText } from '../booking/use-booking-text';
import { Column, ListRow, openSheet, Sheet, Text, useCloseSheet, type ListRowProps } from '../ui';
import { FailedMessageCard } from './FailedMessageCard';
import { useSlotFormatter } from './use-slot-formatter';

export type NotificationItem = MemberAlert | FailedMessage;

type RowContent = Pick<ListRowProps, 'icon' | 'tone' | 'title' | 'subtitle'>;

const ALERT_APPEARANCES: Record<MemberAlertKind, Pick<RowContent, 'icon' | 'tone'>> = {
  booked: { icon: 'calendar-outline', tone: 'accent' },
  requested: { icon: 'time-outline', tone: 'warning' },
  rescheduled: { icon: 'swap-horizontal', tone: 'accent' },
  cancelled: { icon: 'close', tone: 'neutral' },
};

function FailedInvitationSheet({ message }: { message: FailedMessage }): ReactNode {
  const close = useCloseSheet();
  return (
    <Sheet title={message.customer_name}>
      <FailedMessageCard message={message} onResolved={close} />
    </Sheet>
  );
}

function openNotification(notification: NotificationItem): void {
  if (notification.appointment_id !== null) {
    openSheet(<AppointmentDetailSheet appointmentId={notification.appointment_id} />);
  } else if ('channels' in notification) {
    openSheet(<FailedInvitationSheet message={notification} />);
  }
}

function useRowContent(notification: NotificationItem): RowContent {
  const { t } = useTranslation();
  const { formatStart } = useBookingText();
  const formatSlot = useSlotFormatter();
  if ('channels' in notification) {
    const { kind, customer_name, start } = notification;
    const subtitle = start === null ? customer_name : `${customer_name}\n${formatStart(start)}`;
    return { icon: 'warning-outline', tone: 'warning', title: t(`notifications.failed.${kind}`), subtitle };
  }
  const { kind, customer_name, appointment_count: count } = notification;
  const name = customer_name ?? t('common.walkIn');
  const summary = joinDetails(name, count > 1 && t('notifications.appointmentCount', { count }));
  const subtitle = `${summary}\n${formatSlot(notification)}`;
  return { ...ALERT_APPEARANCES[kind], title: t(`notifications.alerts.${kind}`), subtitle };
}

export function NotificationRow({
  notification,
  isUnread,
}: {
  notification: NotificationItem;
  isUnread: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = useFormatter().formatTime(notification.created_at);
  const content = useRowContent(notification);
  const labelParts = [isUnread && t('notifications.unread'), content.title, content.subtitle, time];

  return (
    <ListRow
      {...content}
      aria-label={labelParts.filter(Boolean).join(', ')}
      maxLineCount={4}
      trailing={
        <Column gap="sm" align="flex-end">
          <Text variant="secondary" color={isUnread ? 'accentText' : 'textSecondary'} isTabular>
            {time}
          </Text>
          {isUnread && <View style={styles.unreadDot} />}
        </Column>
      }
      onPress={() => openNotification(notification)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  unreadDot: { width: 8, height: 8, borderRadius: RADIUS.full, backgroundColor: colors.accent },
}));
