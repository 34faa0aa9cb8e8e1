import { paymentMethodSchema, sumBy, toPercent, type DayPayments } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { MeterRow } from '../stats/MeterRow';
import { TotalCard } from '../stats/TotalCard';
import { ListCard } from '../ui';

/** What the till should hold: the day's total, and its split by payment method. */
export function DayTotals({ methods, shop }: DayPayments): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const totalMinor = sumBy(Object.values(methods), (method) => method.total_minor);
  const breakdown = t('sales.day.breakdown', {
    services: formatMoney(totalMinor - shop.products_minor - shop.tip_minor),
    products: formatMoney(shop.products_minor),
    tips: formatMoney(shop.tip_minor),
  });
  return (
    <>
      <TotalCard title={t('sales.day.taken')} totalMinor={totalMinor} detail={breakdown} />
      <ListCard>
        {paymentMethodSchema.options.map((method) => (
          <MeterRow
            key={method}
            title={t(`sales.methods.${method}`)}
            detail={t('sales.day.saleCount', { count: methods[method].sale_count })}
            value={formatMoney(methods[method].total_minor)}
            percent={toPercent(methods[method].total_minor, totalMinor)}
          />
        ))}
      </ListCard>
    </>
  );
}
