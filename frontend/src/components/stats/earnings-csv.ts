import { createCsv, toDecimalText, type DateRange, type WorkerEarnings } from '@chairday/domain';
import { i18next } from '../../i18n';

const COLUMN_KEYS = [
  'worker',
  'from',
  'to',
  'currency',
  'completed',
  'services',
  'products',
  'serviceCommission',
  'productCommission',
  'tips',
  'payout',
] as const;

/** One row for each worker, under headings in the user's language. Amounts have a decimal point and no grouping. */
export function createEarningsCsv(
  earnings: readonly WorkerEarnings<{ name: string }>[],
  range: DateRange,
  currency: string,
): string {
  const rows = earnings.map(({ worker, totals, payoutMinor }) => {
    const formatAmount = (amountMinor: number): string => toDecimalText(amountMinor, currency);
    const cells: Record<(typeof COLUMN_KEYS)[number], string | number> = {
      worker: worker.name,
      from: range.firstDate,
      to: range.lastDate,
      currency,
      completed: totals.completed_count,
      services: formatAmount(totals.revenue_minor),
      products: formatAmount(totals.products_minor),
      serviceCommission: formatAmount(totals.commission_minor),
      productCommission: formatAmount(totals.product_commission_minor),
      tips: formatAmount(totals.tip_minor),
      payout: formatAmount(payoutMinor),
    };
    return COLUMN_KEYS.map((key) => cells[key]);
  });
  return createCsv([COLUMN_KEYS.map((key) => i18next.t(`stats.earnings.${key}`)), ...rows]);
}
