import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Column, Illustration } from '../ui';
import { PhotoField, type PhotoFieldProps } from './PhotoField';

const PHOTO_SIZE = 88;

export function WorkerPhotoField({ name, ...field }: PhotoFieldProps & { name: string }): ReactNode {
  const { t } = useTranslation();
  const isBlank = name.trim() === '' && field.value === null;
  const preview = (
    <Column align="center">
      {isBlank ? (
        <Illustration name="scissors" size={PHOTO_SIZE} />
      ) : (
        <Avatar name={name} photoUrl={field.value} size={PHOTO_SIZE} />
      )}
    </Column>
  );
  return (
    <PhotoField {...field} preview={preview} addLabel={t('media.photo.add')} changeLabel={t('media.photo.change')} />
  );
}
