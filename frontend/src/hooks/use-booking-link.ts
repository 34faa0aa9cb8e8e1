import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { showToast } from '../components/ui';
import { useServices } from '../services/app-services';
import { useShop } from './use-shop';

interface BookingLink {
  url: string;
  copyLink: () => void;
  /** The message is in the shop's language, since customers read it. Copies the link where sharing is unavailable. */
  shareLink: () => void;
}

export function useBookingLink(): BookingLink {
  const { t } = useTranslation();
  const shop = useShop();
  const url = `${useServices().portalUrl}/${shop.slug}`;

  function copyLink(): void {
    void setStringAsync(url).then(() => showToast({ message: t('portal.link.copied') }));
  }

  function shareLink(): void {
    Share.share({ message: t('portal.link.shareText', { lng: shop.language, shopName: shop.name, url }) }).catch(
      copyLink,
    );
  }

  return { url, copyLink, shareLink };
}
