import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingLink } from '../../hooks/use-booking-link';
import { IconButton, openSheet, Row } from '../ui';
import { BookingLinkSheet } from './BookingLinkSheet';

export function BookingLinkActions(): ReactNode {
  const { t } = useTranslation();
  const { shareLink } = useBookingLink();
  return (
    <Row>
      <IconButton
        icon="qr-code-outline"
        label={t('portal.link.showCode')}
        onPress={() => openSheet(<BookingLinkSheet />)}
      />
      <IconButton icon="share-outline" label={t('portal.link.share')} onPress={shareLink} />
    </Row>
  );
}
