import type { Appointment } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { useShopNavigation } from '../../navigation/routes';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { Card, Column, Divider, Icon, Row, Text, Touchable } from '../ui';
import { getDayTotals, type DayTotals } from './day-overview';

const COUNT_NAMES = ['booked', 'confirmed', 'pending', 'cancelled'] as const;

function CountTile({ name, total }: { name: keyof DayTotals['counts']; total: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useShopNavigation();
  const date = useToday();
  const label = t(`dashboard.counts.${name}`);
  const status = name === 'booked' ? undefined : name;
  return (
    <Touchable
      aria-label={
        status
          ? t('dashboard.counts.statusLabel', { status: label, total })
          : t('dashboard.counts.totalLabel', { total })
      }
      onPress={() => navigation.navigate('Tabs', { screen: 'Schedule', params: { date, status } })}
      style={styles.tile}
    >
      <Text variant="header" color={name === 'pending' && total > 0 ? 'warning' : 'textPrimary'} isTabular>
        {total}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
    </Touchable>
  );
}

export function TodayCard({ appointments }: { appointments: readonly Appointment[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useShopNavigation();
  const { counts, revenueMinor, expectedMinor } = getDayTotals(appointments);

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Tabs', { screen: 'Stats' })} style={styles.revenue}>
        <Column isFlexible>
          <Text variant="display" isTabular numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(revenueMinor)}
          </Text>
          <Text variant="label" color="textSecondary">
            {t('dashboard.revenue')}
          </Text>
        </Column>
        {expectedMinor > 0 && (
          <Column align="flex-end" style={styles.expected}>
            <Text variant="secondary" weight="medium" color="textSecondary" isTabular maxFontSizeMultiplier={1.3}>
              {formatMoney(expectedMinor)}
            </Text>
            <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {t('dashboard.stillToCome')}
            </Text>
          </Column>
        )}
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
      <Divider />
      <Row gap="xs" wraps>
        {COUNT_NAMES.map((name) => (
          <CountTile key={name} name={name} total={counts[name]} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingBottom: 14 },
  revenue: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  expected: { maxWidth: '45%' },
  tile: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});
