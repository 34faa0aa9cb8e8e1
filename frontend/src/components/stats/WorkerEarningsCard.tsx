import type { Worker, WorkerEarnings } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { useShopNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme';
import { Avatar, Column, ListCard, ListRow, Text, TextButton } from '../ui';
import { AmountLine } from './AmountLine';

export function WorkerEarningsCard({ worker, totals, payoutMinor }: WorkerEarnings<Worker>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useShopNavigation();
  const hasRates = worker.service_commission_percent + worker.product_commission_percent > 0;
  return (
    <ListCard>
      <ListRow
        title={worker.name}
        subtitle={t('stats.completedCount', { count: totals.completed_count })}
        leading={<Avatar name={worker.name} photoUrl={worker.photo_url} />}
        trailing={
          <Text variant="header" color="accentText" isTabular>
            {formatMoney(payoutMinor)}
          </Text>
        }
      />
      <Column gap="xs" style={styles.lines}>
        <AmountLine label={t('stats.earnings.services')} amountMinor={totals.revenue_minor} />
        <AmountLine label={t('stats.earnings.products')} amountMinor={totals.products_minor} />
      </Column>
      <Column gap="xs" style={styles.lines}>
        <AmountLine label={t('stats.earnings.serviceCommission')} amountMinor={totals.commission_minor} />
        <AmountLine label={t('stats.earnings.productCommission')} amountMinor={totals.product_commission_minor} />
        <AmountLine label={t('stats.earnings.tips')} amountMinor={totals.tip_minor} />
      </Column>
      {worker.active && !hasRates && (
        <Column style={styles.lines}>
          <TextButton
            label={t('stats.earnings.setRates')}
            onPress={() => navigation.navigate('WorkerEdit', { workerId: worker.id })}
          />
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ lines: { paddingVertical: SPACING.md } });
