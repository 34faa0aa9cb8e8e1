import { isRefusal } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/error-messages';
import { Notice, TextButton } from '../ui';

/** Why a request failed, with Retry when the same request can succeed. Renders nothing while `error` is null. */
export function RequestError({ error, onRetry }: { error: Error | null; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  if (error === null) return null;
  const canRetry = isRefusal(error, 'timeout', 'unreachable', 'contention', 'email_not_sent');
  return (
    <Notice
      message={getErrorMessage(error)}
      action={canRetry && <TextButton label={t('common.actions.retry')} color="danger" onPress={onRetry} />}
    />
  );
}
