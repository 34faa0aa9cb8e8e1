import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailedMessagesQuery, useMemberAlertsQuery } from '../../api/notifications';
import { NotificationList } from '../../components/notifications/NotificationList';
import { PushPermissionCard } from '../../components/notifications/PushPermissionCard';
import { Button, combineQueries, EmptyState, QueryContent, Screen } from '../../components/ui';
import { useShopNavigation } from '../../navigation/routes';

const PAGE_SIZE = 25;

function EmptyNotifications(): ReactNode {
  const { t } = useTranslation();
  const navigation = useShopNavigation();
  return (
    <EmptyState
      illustration="bell"
      title={t('notifications.empty.title')}
      message={t('notifications.empty.message')}
      action={{
        label: t('notifications.empty.action'),
        variant: 'secondary',
        onPress: () => navigation.popTo('Tabs', { screen: 'Schedule' }),
      }}
    />
  );
}

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  // One extra row shows whether there is another page.
  const alertsQuery = useMemberAlertsQuery(rowCount + 1);
  const query = combineQueries({ alerts: alertsQuery, failures: useFailedMessagesQuery(rowCount + 1) });

  return (
    <Screen title={t('notifications.title')} onRefresh={query.refetch}>
      <PushPermissionCard isPermanent />
      <QueryContent query={query}>
        {({ alerts, failures }) => {
          const notifications = [...alerts, ...failures].sort((first, second) => second.created_at - first.created_at);
          if (notifications.length === 0) return <EmptyNotifications />;
          return (
            <>
              <NotificationList notifications={notifications.slice(0, rowCount)} />
              {(notifications.length > rowCount || alertsQuery.isPlaceholderData) && (
                <Button
                  label={t('notifications.showEarlier')}
                  variant="secondary"
                  requiresConnection
                  isLoading={alertsQuery.isPlaceholderData}
                  onPress={() => setRowCount(rowCount + PAGE_SIZE)}
                />
              )}
            </>
          );
        }}
      </QueryContent>
    </Screen>
  );
}
