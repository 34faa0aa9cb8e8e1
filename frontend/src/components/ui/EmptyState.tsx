import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../i18n/error-messages';
import { SPACING } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <Illustration name={illustration} />
      <Column gap="xs" style={styles.text}>
        <Text variant="header" role="heading" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </Column>
      {action && <Button style={styles.action} {...action} />}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="disconnected"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.actions.retry'), icon: 'refresh', variant: 'secondary', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.xxl },
  text: { maxWidth: 300 },
  action: { minWidth: 160, paddingHorizontal: SPACING.xl },
});
