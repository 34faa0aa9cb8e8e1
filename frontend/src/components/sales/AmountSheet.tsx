import {
  applyPercent,
  createAmountInputSchema,
  createOptionalInputSchema,
  LIMITS,
  toDecimalText,
} from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import { useZodForm } from '../../hooks/use-zod-form';
import { FormTextField } from '../form/FormTextField';
import { Button, Chip, Row, Sheet, useCloseSheet } from '../ui';

interface AmountSheetProps {
  title: string;
  amountMinor: number;
  maxMinor?: number;
  /** Shortcuts that each choose this percentage of `maxMinor`. */
  percents?: readonly number[];
  /** Receives 0 for an empty field. */
  onSubmit: (amountMinor: number) => void;
}

export function AmountSheet({
  title,
  amountMinor,
  maxMinor = LIMITS.amountMinor,
  percents,
  onSubmit,
}: AmountSheetProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useShop();
  const { formatMoney } = useFormatter();
  const close = useCloseSheet();
  const amountSchema = createAmountInputSchema(currency).refine(
    (amount) => amount <= maxMinor,
    t('sales.amountTooLarge', { amount: formatMoney(maxMinor) }),
  );
  const form = useZodForm(z.object({ amount: createOptionalInputSchema(amountSchema) }), {
    amount: amountMinor === 0 ? '' : toDecimalText(amountMinor, currency),
  });

  function submitAmount(amount: number): void {
    close();
    onSubmit(amount);
  }
  const submitForm = (): void => void form.handleSubmit(({ amount }) => submitAmount(amount ?? 0))();

  return (
    <Sheet title={title} footer={<Button label={t('common.actions.done')} onPress={submitForm} />}>
      <FormTextField
        control={form.control}
        name="amount"
        kind="decimal"
        label={t('sales.amount')}
        suffix={currency}
        maxLength={14}
        autoFocus={percents === undefined}
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      {percents && (
        <Row>
          {[0, ...percents].map((percent) => (
            <Chip
              key={percent}
              shape="tile"
              label={percent === 0 ? t('sales.noDiscount') : t('stats.percent', { percent })}
              style={styles.shortcut}
              onPress={() => submitAmount(applyPercent(maxMinor, percent))}
            />
          ))}
        </Row>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ shortcut: { flex: 1 } });
