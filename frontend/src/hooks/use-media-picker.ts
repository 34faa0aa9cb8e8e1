import type { MediaKind } from '@chairday/domain';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { askConfirmation, showToast } from '../components/ui';
import { useServices } from '../services/app-services';
import type { PickedMedia } from '../services/media-picker';

/** Returns a function that opens the phone's library. A denied permission leads to the phone's settings. */
export function useMediaPicker(): (kinds: MediaKind[], maxCount: number) => Promise<PickedMedia[]> {
  const { t } = useTranslation();
  const { mediaPicker } = useServices();

  return async (kinds, maxCount) => {
    const result = await mediaPicker.pickMedia(kinds, maxCount).catch(() => {
      showToast({ message: t('media.refusals.media_unreadable'), isError: true });
      return [];
    });
    if (result !== 'denied') return result;
    askConfirmation({
      title: t('media.permission.title'),
      message: t('media.permission.message'),
      confirmLabel: t('media.permission.openSettings'),
      onConfirm: () => void openSettings(),
    });
    return [];
  };
}
