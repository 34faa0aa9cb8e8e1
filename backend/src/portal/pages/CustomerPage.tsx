import { isActiveStatus, type Appointment } from '@chairday/domain';
import type { VNode } from 'preact';
import type { InvitedCustomer } from '../new-booking-route';
import type { SlotSearch } from '../online-slots';
import { createSelectionUrl } from '../selection';
import type { ShopContent } from '../shop-content';
import { ServicesSection } from './CatalogSections';
import { Icon } from './Icon';
import { Page, Row, Section } from './Layout';
import { usePortal } from './page-context';
import { SlotLabel } from './VisitCard';

const MAX_PAST_VISIT_COUNT = 10;

export interface UsualVisit {
  search: SlotSearch;
  starts: number[];
}

interface CustomerPageProps {
  invited: InvitedCustomer;
  /** The latest first. */
  visits: Appointment[];
  usual: UsualVisit | null;
  content: ShopContent;
}

function VisitList({ visits, path }: { visits: Appointment[]; path: string }): VNode {
  const { messages, now, formatDate, formatTime } = usePortal();
  return (
    <ul class="card">
      {visits.map(({ id, date, start, status, services }) => (
        <Row
          key={id}
          icon={start > now ? 'calendar' : 'check'}
          title={start > now ? `${formatDate(date, 'medium')} · ${formatTime(start)}` : formatDate(date, 'withYear')}
          subtitle={services.map((service) => service.name).join(messages.listSeparator)}
          href={`${path}/visits/${id}`}
        >
          {status === 'pending' ? <span class="pill warning">{messages.toConfirm}</span> : <Icon name="forward" />}
        </Row>
      ))}
    </ul>
  );
}

function UsualSection({ usual: { search, starts }, bookingPath }: { usual: UsualVisit; bookingPath: string }): VNode {
  const { messages } = usePortal();
  const selection = { serviceIds: search.services.map((service) => service.id), workerId: search.workerId };
  const worker = search.workers.find(({ id }) => id === search.workerId);
  const serviceNames = search.services.map((service) => service.name).join(messages.listSeparator);
  return (
    <Section title={messages.usual}>
      <b>{worker ? `${serviceNames} ${messages.withWorker(worker.name)}` : serviceNames}</b>
      <div class="tiles wide">
        {starts.map((start) => (
          <a key={start} class="tile" href={createSelectionUrl(bookingPath, { ...selection, start })}>
            <SlotLabel start={start} />
          </a>
        ))}
      </div>
      <a class="button" href={createSelectionUrl(bookingPath, selection)}>
        {messages.otherTimes}
      </a>
    </Section>
  );
}

export function CustomerPage({ invited: { customer, path }, visits, usual, content }: CustomerPageProps): VNode {
  const { shop, messages, now } = usePortal();
  const upcoming = visits.filter((visit) => isActiveStatus(visit.status) && visit.end > now).reverse();
  const past = visits.filter((visit) => visit.status === 'completed').slice(0, MAX_PAST_VISIT_COUNT);
  return (
    <Page title={messages.yourVisits}>
      <header class="hero">
        <div class="stack">
          <p class="secondary">{shop.name}</p>
          <h1>{messages.greeting(customer.name)}</h1>
        </div>
      </header>
      <Section title={messages.upcoming}>
        {upcoming.length > 0 ? (
          <VisitList visits={upcoming} path={path} />
        ) : (
          <p class="card padded secondary">{messages.noVisits}</p>
        )}
      </Section>
      {usual && <UsualSection usual={usual} bookingPath={`${path}/book`} />}
      {past.length > 0 && (
        <Section title={messages.past}>
          <VisitList visits={past} path={path} />
        </Section>
      )}
      <ServicesSection content={content} bookingPath={`${path}/book`} />
    </Page>
  );
}
