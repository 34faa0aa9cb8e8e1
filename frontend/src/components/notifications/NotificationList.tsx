import { toDate } from '@chairday/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { useMarkReadMutation } from '../../api/notifications';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { useMember, useShop } from '../../hooks/use-shop';
import { ListCard, Section } from '../ui';
import { NotificationRow, type NotificationItem } from './NotificationRow';

/** Stores `newestAt` as read. Returns the marker from before, so that new rows stay highlighted while they are shown. */
function useReadMarker(newestAt: number): number {
  const storedReadAt = useMember().notifications_read_at;
  const [initialReadAt] = useState(storedReadAt);
  const { mutate: markRead } = useMarkReadMutation();
  useEffect(() => {
    if (newestAt > storedReadAt) markRead(newestAt);
  }, [newestAt, storedReadAt, markRead]);
  return initialReadAt;
}

/** `notifications` are newest first. Each day has a section. */
export function NotificationList({ notifications }: { notifications: NotificationItem[] }): ReactNode {
  const { timezone } = useShop();
  const { formatDay } = useFormatter();
  const today = useToday();
  const readAt = useReadMarker(notifications[0]?.created_at ?? 0);
  const getDate = (notification: NotificationItem): string => toDate(notification.created_at, timezone);

  return [...new Set(notifications.map(getDate))].map((date) => (
    <Section key={date} title={formatDay(date, today)}>
      <ListCard>
        {notifications
          .filter((notification) => getDate(notification) === date)
          .map((notification) => (
            <NotificationRow
              key={notification.id}
              notification={notification}
              isUnread={notification.created_at > readAt}
            />
          ))}
      </ListCard>
    </Section>
  ));
}
