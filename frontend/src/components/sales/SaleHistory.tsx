import { toDate, type Sale, type SaleEvent } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import { joinDetails } from '../../i18n/join-details';
import { ListCard, ListRow, Section, type IconName } from '../ui';

const EVENT_ICONS: Record<SaleEvent['kind'], IconName> = {
  payment_recorded: 'receipt-outline',
  payment_corrected: 'create-outline',
  payment_voided: 'close',
};

export function SaleHistory({ sale }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatMoney, formatTime } = useFormatter();
  const { timezone } = useShop();
  const today = useToday();
  return (
    <Section title={t('sales.history')}>
      <ListCard>
        {[...sale.history].reverse().map(({ change_id, kind, total_minor, method, actor_email, created_at }) => {
          const time = `${formatDay(toDate(created_at, timezone), today)} ${formatTime(created_at)}`;
          const details = joinDetails(formatMoney(total_minor), t(`sales.methods.${method}`), time);
          return (
            <ListRow
              key={change_id}
              icon={EVENT_ICONS[kind]}
              tone={kind === 'payment_voided' ? 'danger' : 'neutral'}
              title={t(`sales.events.${kind}`)}
              subtitle={`${details}\n${actor_email}`}
              maxLineCount={0}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
