import { getOpeningState } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentMinute } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { useMember, useShop } from '../../hooks/use-shop';
import { SPACING } from '../../theme';
import { ShopBanner } from '../media/ShopBanner';
import { BookingLinkActions } from '../portal/BookingLinkActions';
import { Column, HeaderCard, Row, Text } from '../ui';

const BANNER_HEIGHT = 72;
const PHOTO_BANNER_HEIGHT = 120;

function useOpeningText(): string {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const state = getOpeningState(useShop(), useCurrentMinute());
  if (state.kind === 'open') return t('settings.tab.openUntil', { time: formatTime(state.until) });
  if (state.kind === 'opens_later') return t('settings.tab.opensAt', { time: formatTime(state.at) });
  return t('settings.tab.closed');
}

export function ShopHeader(): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const { role } = useMember();
  const openingText = useOpeningText();
  return (
    <HeaderCard style={styles.card}>
      <ShopBanner bannerUrl={shop.banner_url} height={shop.banner_url === null ? BANNER_HEIGHT : PHOTO_BANNER_HEIGHT} />
      <Row gap="md" style={styles.details}>
        <Column isFlexible>
          <Text variant="header" role="heading" numberOfLines={2}>
            {shop.name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {openingText} · {t(`account.roles.${role}`)}
          </Text>
        </Column>
        <BookingLinkActions />
      </Row>
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  details: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.lg },
});
