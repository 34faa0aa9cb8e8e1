import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnreadCount } from '../../api/notifications';
import { useDismissPushPromptMutation, useEnablePushMutation, usePushStatusQuery } from '../../api/push-registration';
import { useShop } from '../../hooks/use-shop';
import { Button, Card, ListRow, Row } from '../ui';

/**
 * Explains push alerts before the system asks for permission. It waits for an unread notification, which shows their use.
 * With `isPermanent` it stays until permission is granted, and links to the settings after a refusal.
 */
export function PushPermissionCard({ isPermanent = false }: { isPermanent?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { notify_members } = useShop();
  const { data: status } = usePushStatusQuery();
  const unreadCount = useUnreadCount();
  const enablePush = useEnablePushMutation();
  const dismissPrompt = useDismissPushPromptMutation();
  if (!notify_members || status === undefined || status.permission === 'granted') return null;

  const isBlocked = status.permission === 'blocked';
  if (!isPermanent && (isBlocked || status.isPromptDismissed || unreadCount === 0)) return null;
  const copyKey = isBlocked ? 'blocked' : 'askable';

  return (
    <Card style={styles.card}>
      <ListRow
        icon={isBlocked ? 'notifications-off-outline' : 'notifications-outline'}
        title={t(`notifications.push.${copyKey}.title`)}
        subtitle={t(`notifications.push.${copyKey}.message`)}
        maxLineCount={0}
      />
      <Row wraps>
        <Button
          label={t(`notifications.push.${copyKey}.action`)}
          isCompact
          requiresConnection={!isBlocked}
          isLoading={enablePush.isPending}
          style={styles.action}
          onPress={isBlocked ? () => void openSettings() : () => enablePush.mutate()}
        />
        {!isPermanent && (
          <Button
            label={t('notifications.push.notNow')}
            variant="secondary"
            isCompact
            style={styles.action}
            onPress={() => dismissPrompt.mutate()}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 0 }, action: { flexGrow: 1 } });
