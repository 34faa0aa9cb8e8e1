import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBookingLink } from '../../hooks/use-booking-link';
import { useShop } from '../../hooks/use-shop';
import { isolateLtr } from '../../i18n/language-context';
import { openLink } from '../../services/contact-links';
import { LIGHT_COLORS, RADIUS, SPACING } from '../../theme';
import { Button, Card, Column, Notice, Row, Sheet, Text } from '../ui';
import { QrCode } from './QrCode';

const CODE_SIZE = 200;

export function BookingLinkSheet(): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const { url, copyLink, shareLink } = useBookingLink();
  const footer = (
    <>
      <Button icon="share-outline" label={t('portal.link.share')} onPress={shareLink} />
      <Row>
        <Button variant="secondary" label={t('portal.link.copy')} onPress={copyLink} style={styles.half} />
        <Button
          variant="secondary"
          label={t('portal.link.preview')}
          onPress={() => openLink(url)}
          style={styles.half}
        />
      </Row>
    </>
  );

  return (
    <Sheet title={t('portal.link.title')} footer={footer}>
      {shop.online_booking_enabled ? (
        <Text color="textSecondary">{t('portal.link.hint')}</Text>
      ) : (
        <Notice tone="warning" message={t('portal.link.bookingOff')} />
      )}
      <Card>
        <Column gap="xs" align="center">
          {/* Scanners expect dark modules on a light ground, so the code ignores the dark theme. */}
          <View accessible role="img" aria-label={t('portal.link.code')} style={styles.code}>
            <QrCode text={url} size={CODE_SIZE} color={LIGHT_COLORS.textPrimary} />
          </View>
          <Text variant="header" isCentered>
            {shop.name}
          </Text>
          <Text variant="secondary" color="textSecondary" isCentered>
            {isolateLtr(url.replace(/^https?:\/\//, ''))}
          </Text>
        </Column>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  code: { padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: LIGHT_COLORS.surface },
});
