import { MINUTE_MS, sumBy, toDate } from '@chairday/domain';
import type { VNode } from 'preact';
import type { ChosenService } from '../online-slots';
import { Row } from './Layout';
import { usePortal } from './page-context';

interface VisitCardProps {
  services: Omit<ChosenService, 'id'>[];
  /** Null leaves out the time. */
  start: number | null;
  workerName?: string;
  /** Default: the sum of the services. */
  priceMinor?: number;
}

export function VisitCard({ services, start, workerName, priceMinor }: VisitCardProps): VNode {
  const { shop, messages, formatDate, formatTime, formatMoney } = usePortal();
  const durationMin = sumBy(services, (service) => service.duration_min);
  const withWorker = workerName === undefined ? [] : [messages.withWorker(workerName)];
  return (
    <ul class="card">
      {start !== null && (
        <Row
          icon="clock"
          title={formatDate(toDate(start, shop.timezone), 'long')}
          subtitle={[`${formatTime(start)} – ${formatTime(start + durationMin * MINUTE_MS)}`, ...withWorker].join(
            ' · ',
          )}
        />
      )}
      <Row
        icon="scissors"
        title={services.map((service) => service.name).join(messages.listSeparator)}
        subtitle={`${messages.minutes(durationMin)} · ${messages.payInShop}`}
      >
        <span class="price">{formatMoney(priceMinor ?? sumBy(services, (service) => service.price_minor))}</span>
      </Row>
      {shop.address && <Row icon="pin" title={shop.name} subtitle={shop.address} />}
    </ul>
  );
}

/** The day and the time of a slot, as two lines of a tile. */
export function SlotLabel({ start }: { start: number }): VNode {
  const { shop, formatDate, formatTime } = usePortal();
  return (
    <>
      <small>{formatDate(toDate(start, shop.timezone), 'medium')}</small> {formatTime(start)}
    </>
  );
}
