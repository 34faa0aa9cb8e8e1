import { toDate, type Customer } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServicesQuery } from '../../api/catalog';
import { useWorkersQuery } from '../../api/workers';
import { useCurrentMinute } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import { joinDetails } from '../../i18n/join-details';
import { ListCard, ListRow, Notice } from '../ui';
import { useCustomerText } from './use-customer-text';

export function DueBackNotice({ customer: { summary } }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useShop();
  const { formatDate } = useFormatter();
  const now = useCurrentMinute();
  if (summary.due_at === null || summary.due_at > now) return null;
  const day = formatDate(toDate(summary.due_at, timezone), 'withYear');
  return <Notice tone="accent" icon="time-outline" message={t('customers.detail.dueSince', { day })} />;
}

/** The usual services, worker and interval, and the team's notes. */
export function CustomerHabits({ customer, onEditNotes }: { customer: Customer; onEditNotes: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const { describeInterval } = useCustomerText();
  const services = useServicesQuery().data ?? [];
  const worker = useWorkersQuery().data?.find(({ id }) => id === customer.summary.usual_worker_id);
  const serviceNames = services
    .filter(({ id }) => customer.summary.usual_service_ids.includes(id))
    .map(({ name }) => name);
  const hasNotes = customer.notes !== '';

  return (
    <ListCard>
      {serviceNames.length > 0 && (
        <ListRow
          icon="cut-outline"
          title={formatList(serviceNames)}
          subtitle={joinDetails(
            worker && t('customers.detail.usualWorker', { name: worker.name }),
            describeInterval(customer),
          )}
        />
      )}
      <ListRow
        icon="document-text-outline"
        title={hasNotes ? customer.notes : t('customers.detail.addNote')}
        subtitle={t(hasNotes ? 'customers.detail.note' : 'customers.detail.addNoteHint')}
        maxLineCount={0}
        onPress={onEditNotes}
      />
    </ListCard>
  );
}
