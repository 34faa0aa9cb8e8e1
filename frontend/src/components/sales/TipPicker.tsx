import { suggestTips } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import { SPACING } from '../../theme';
import { Chip, openSheet, Row, Section } from '../ui';
import { AmountSheet } from './AmountSheet';

interface TipPickerProps {
  /** The amount that the suggested tips are based on. */
  billMinor: number;
  tipMinor: number;
  onChange: (tipMinor: number) => void;
}

export function TipPicker({ billMinor, tipMinor, onChange }: TipPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const amounts = [0, ...suggestTips(billMinor, useShop().currency)];
  const isCustom = !amounts.includes(tipMinor);
  return (
    <Section title={t('sales.tip')}>
      <Row wraps>
        {amounts.map((amount) => (
          <Chip
            key={amount}
            shape="tile"
            label={amount === 0 ? t('sales.noTip') : formatMoney(amount)}
            isSelected={amount === tipMinor}
            style={styles.tile}
            onPress={() => onChange(amount)}
          />
        ))}
        <Chip
          shape="tile"
          label={isCustom ? formatMoney(tipMinor) : t('sales.otherTip')}
          aria-label={
            isCustom
              ? t('stats.labelledValue', { label: t('sales.otherTipLabel'), value: formatMoney(tipMinor) })
              : t('sales.otherTipLabel')
          }
          isSelected={isCustom}
          style={styles.tile}
          onPress={() => openSheet(<AmountSheet title={t('sales.tip')} amountMinor={tipMinor} onSubmit={onChange} />)}
        />
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, minWidth: '22%', paddingHorizontal: SPACING.sm } });
