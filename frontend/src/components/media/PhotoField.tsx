import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMediaPicker } from '../../hooks/use-media-picker';
import { useMediaUpload } from '../../hooks/use-media-upload';
import { Button, Column, Row } from '../ui';
import { UploadStatus } from './UploadStatus';

export interface PhotoFieldProps {
  value: string | null;
  onChange: (url: string | null) => void;
}

interface LayoutProps {
  preview: ReactNode;
  addLabel: string;
  changeLabel: string;
}

/** A photo that is uploaded when picked, and attached when its form is saved. */
export function PhotoField({
  value,
  onChange,
  preview,
  addLabel,
  changeLabel,
}: PhotoFieldProps & LayoutProps): ReactNode {
  const { t } = useTranslation();
  const pickMedia = useMediaPicker();
  const upload = useMediaUpload({ hasThumbnail: false, onUploaded: ({ url }) => onChange(url) });

  async function pickPhoto(): Promise<void> {
    const [photo] = await pickMedia(['photo'], 1);
    if (photo) upload.start(photo);
  }

  return (
    <Column gap="md">
      {preview}
      {upload.state.status === 'idle' ? (
        <Row justify="center" wraps>
          <Button
            isCompact
            variant="secondary"
            icon="image-outline"
            label={value === null ? addLabel : changeLabel}
            requiresConnection
            onPress={() => void pickPhoto()}
          />
          {value !== null && (
            <Button isCompact variant="danger" label={t('common.actions.remove')} onPress={() => onChange(null)} />
          )}
        </Row>
      ) : (
        <UploadStatus state={upload.state} onCancel={upload.cancel} />
      )}
    </Column>
  );
}
