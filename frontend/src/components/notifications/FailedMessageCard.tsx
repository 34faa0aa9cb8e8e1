import type { FailedMessage } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useComposeMessageMutation,
  useResolveFailedMessageMutation,
  useRetryMessageMutation,
} from '../../api/failed-messages';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/join-details';
import { openSmsComposer } from '../../services/contact-links';
import { SPACING } from '../../theme';
import { askConfirmation, Button, Card, IconButton, ListRow, Row, showToast } from '../ui';

interface FailedMessageCardProps {
  message: FailedMessage;
  /** An outdated message can only be dismissed. */
  isOutdated?: boolean;
  onResolved?: () => void;
}

export function FailedMessageCard({ message, isOutdated = false, onResolved }: FailedMessageCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const retry = useRetryMessageMutation();
  const compose = useComposeMessageMutation();
  const resolve = useResolveFailedMessageMutation();
  const { message_id, kind, channels, error } = message;
  const channelNames = formatList(channels.map((channel) => t(`notifications.channels.${channel}`)));
  const cause = isOutdated ? t('notifications.failure.outdated') : t(`notifications.errors.${error ?? 'interrupted'}`);

  // Not a `mutate` callback: a sent message clears the warning, which can unmount this card first.
  async function retryMessage(): Promise<void> {
    const response = await retry.mutateAsync({ message_id }).catch(() => null);
    if (response === null) return;
    showToast({
      message: t(`notifications.failure.retried.${response.status}`),
      isError: response.status === 'failed',
    });
    if (response.status === 'sent') onResolved?.();
  }

  // The phone does not report whether its composer sent the text, so the member does.
  function openComposer({ phone, text }: { phone: string; text: string }): void {
    openSmsComposer(phone, text);
    askConfirmation({
      title: t('notifications.failure.askIfSent'),
      confirmLabel: t('notifications.failure.wasSent'),
      cancelLabel: t('notifications.failure.wasNotSent'),
      onConfirm: () => resolve.mutate({ message_id, resolution: 'sent_from_phone' }, { onSuccess: onResolved }),
    });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon="warning-outline"
        tone="warning"
        title={t(`notifications.failed.${kind}`)}
        subtitle={joinDetails(channelNames, cause)}
        maxLineCount={0}
        action={
          <IconButton
            icon="close"
            variant="plain"
            label={t('notifications.failure.dismiss')}
            requiresConnection
            isDisabled={resolve.isPending}
            onPress={() => resolve.mutate({ message_id, resolution: 'dismissed' }, { onSuccess: onResolved })}
          />
        }
      />
      {!isOutdated && (
        <Row wraps style={styles.actions}>
          <Button
            label={t('common.actions.retry')}
            isCompact
            requiresConnection
            isLoading={retry.isPending}
            style={styles.action}
            onPress={() => void retryMessage()}
          />
          <Button
            label={t('notifications.failure.sendFromPhone')}
            variant="secondary"
            isCompact
            requiresConnection
            isLoading={compose.isPending}
            style={styles.action}
            onPress={() => compose.mutate({ message_id }, { onSuccess: openComposer })}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  actions: { paddingBottom: SPACING.lg },
  action: { flexGrow: 1 },
});
