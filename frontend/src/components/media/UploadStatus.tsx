import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UploadState } from '../../hooks/use-media-upload';
import { getErrorMessage } from '../../i18n/error-messages';
import { Column, IconButton, Notice, ProgressBar, Row, Text, TextButton } from '../ui';

/** The progress of an upload with Cancel, or its failure with Retry. */
export function UploadStatus({ state, onCancel }: { state: UploadState; onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  if (state.status === 'idle') return null;

  if (state.status === 'failed') {
    const retryButton = state.retry && (
      <TextButton label={t('common.actions.retry')} color="danger" requiresConnection onPress={state.retry} />
    );
    return (
      <Row gap="xs">
        <Column isFlexible>
          <Notice message={getErrorMessage(state.error)} action={retryButton} />
        </Column>
        <IconButton icon="close" variant="plain" label={t('media.upload.dismiss')} onPress={onCancel} />
      </Row>
    );
  }

  const label = t(`media.upload.${state.progress.phase}`);
  return (
    <Row gap="xs">
      <Column gap="sm" isFlexible>
        <Text variant="secondary" weight="medium">
          {label}
        </Text>
        <ProgressBar label={label} fraction={state.progress.fraction} />
      </Column>
      <IconButton icon="close" variant="plain" label={t('media.upload.cancel')} onPress={onCancel} />
    </Row>
  );
}
