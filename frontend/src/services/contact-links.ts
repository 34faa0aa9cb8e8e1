import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { showToast } from '../components/ui/toast-store';
import { i18next } from '../i18n';

export function openLink(url: string): void {
  openURL(url).catch(() => showToast({ message: i18next.t('common.cannotOpenLink'), isError: true }));
}

/** `phone` is in E.164 form, here and below. */
export function openDialer(phone: string): void {
  openLink(`tel:${phone}`);
}

export function openWhatsApp(phone: string, text: string): void {
  openLink(`https://wa.me/${phone.slice(1)}?text=${encodeURIComponent(text)}`);
}

export function openSmsComposer(phone: string, text: string): void {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  openLink(`sms:${phone}${separator}body=${encodeURIComponent(text)}`);
}
