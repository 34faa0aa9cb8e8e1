import { LIMITS, toDate, toMinuteOfDay } from '@chairday/domain';
import { Fragment, type VNode } from 'preact';
import type { SlotWeek } from '../online-slots';
import { createSelectionUrl, type Selection } from '../selection';
import type { SlotFlow } from '../slot-flow';
import { Icon } from './Icon';
import { CallButton, Page, Row, Section, TitleBar } from './Layout';
import { usePortal } from './page-context';

const DAY_PARTS = [
  { name: 'morning', firstHour: 0, endHour: 12 },
  { name: 'afternoon', firstHour: 12, endHour: 17 },
  { name: 'evening', firstHour: 17, endHour: 24 },
] as const;

interface TimePageProps {
  flow: SlotFlow;
  selection: Selection;
  week: SlotWeek;
  /** The day whose slots are listed, or null when the week has none. */
  date: string | null;
}

type CreateUrl = (change: Partial<Selection>) => string;
type SectionProps = TimePageProps & { createUrl: CreateUrl };

function ChosenServices({
  flow: { search, otherServices },
  selection: { serviceIds },
  createUrl,
}: SectionProps): VNode {
  const { messages, formatMoney } = usePortal();
  const addableServices = (otherServices ?? []).filter(({ id }) =>
    search.workers.some((worker) => worker.service_ids.includes(id)),
  );
  return (
    <ul class="card">
      {search.services.map(({ id, name, duration_min, price_minor }) => (
        <Row key={id} icon="scissors" title={name} subtitle={messages.minutes(duration_min)}>
          <span class="price">{formatMoney(price_minor)}</span>
          {serviceIds.length > 1 && (
            <a
              class="circle"
              href={createUrl({ serviceIds: serviceIds.filter((other) => other !== id) })}
              aria-label={`${messages.remove} ${name}`}
            >
              <Icon name="close" />
            </a>
          )}
        </Row>
      ))}
      {addableServices.length > 0 && serviceIds.length < LIMITS.servicesPerAppointment && (
        <li>
          <details>
            <summary class="row">
              <Icon name="plus" />
              {messages.addService}
            </summary>
            <ul>
              {addableServices.map(({ id, name, duration_min, price_minor }) => (
                <Row
                  key={id}
                  title={name}
                  subtitle={messages.minutes(duration_min)}
                  href={createUrl({ serviceIds: [...serviceIds, id] })}
                >
                  <span class="price">{formatMoney(price_minor)}</span>
                </Row>
              ))}
            </ul>
          </details>
        </li>
      )}
    </ul>
  );
}

function WorkerChips({ flow: { search }, createUrl }: SectionProps): VNode {
  const { messages } = usePortal();
  return (
    <Section title={messages.withLabel}>
      <div class="scroller">
        {[{ id: null, name: messages.anyone }, ...search.workers].map(({ id, name }) => (
          <a
            key={id}
            class="chip"
            href={createUrl({ workerId: id })}
            aria-current={id === search.workerId || undefined}
          >
            {name}
          </a>
        ))}
      </div>
    </Section>
  );
}

function Days({ week, date, createUrl }: SectionProps): VNode {
  const { shop, messages, formatDate } = usePortal();
  const freeDates = new Set(week.slots.map((slot) => toDate(slot.start, shop.timezone)));
  const renderWeekLink = (target: string | null, icon: 'back' | 'forward', label: string): VNode | false =>
    target !== null && (
      <a class="circle" href={createUrl({ date: target })} aria-label={label}>
        <Icon name={icon} />
      </a>
    );

  return (
    <>
      <div class="bar">
        <b class="grow">{formatDate(date ?? week.dates[0] ?? '', 'monthWithYear')}</b>
        {renderWeekLink(week.previousDate, 'back', messages.earlier)}
        {renderWeekLink(week.nextDate, 'forward', messages.later)}
      </div>
      <div class="days">
        {week.dates.map((day) => {
          const Cell = freeDates.has(day) ? 'a' : 'span';
          return (
            <Cell
              key={day}
              class="day"
              href={freeDates.has(day) ? createUrl({ date: day }) : undefined}
              aria-current={day === date ? 'date' : undefined}
            >
              <small>{formatDate(day, 'weekdayShort')}</small> <b>{Number(day.slice(8))}</b>
            </Cell>
          );
        })}
      </div>
    </>
  );
}

function Slots({ week, date, createUrl }: SectionProps): VNode {
  const { shop, messages, formatTime } = usePortal();
  const starts = week.slots.map((slot) => slot.start).filter((start) => toDate(start, shop.timezone) === date);
  const getHour = (start: number): number => toMinuteOfDay(start, shop.timezone) / 60;
  const parts = DAY_PARTS.map(({ name, firstHour, endHour }) => ({
    name,
    partStarts: starts.filter((start) => firstHour <= getHour(start) && getHour(start) < endHour),
  })).filter(({ partStarts }) => partStarts.length > 0);

  return (
    <>
      {parts.map(({ name, partStarts }) => (
        <Fragment key={name}>
          <h3>{messages[name]}</h3>
          <div class="tiles">
            {partStarts.map((start) => (
              <a key={start} class="tile" href={createUrl({ date: null, start })}>
                {formatTime(start)}
              </a>
            ))}
          </div>
        </Fragment>
      ))}
    </>
  );
}

export function TimePage(props: TimePageProps): VNode {
  const { messages } = usePortal();
  const { flow, selection, date } = props;
  const sectionProps: SectionProps = {
    ...props,
    createUrl: (change) => createSelectionUrl(flow.path, { ...selection, ...change }),
  };
  return (
    <Page title={flow.title}>
      <TitleBar title={flow.title} backPath={flow.backPath} />
      <ChosenServices {...sectionProps} />
      {flow.search.workers.length > 1 && <WorkerChips {...sectionProps} />}
      <Section title={messages.when}>
        <Days {...sectionProps} />
        <Slots {...sectionProps} />
        {date === null && (
          <p class="notice accent">{flow.search.workers.length === 0 ? messages.noWorker : messages.noSlots}</p>
        )}
        {date === null && <CallButton />}
      </Section>
    </Page>
  );
}
