import { canChangeOnline, getChangeDeadline, isActiveStatus, toDate, type AppointmentStatus } from '@chairday/domain';
import type { VNode } from 'preact';
import type { OwnBooking } from '../booking-routes';
import { createSelectionUrl } from '../selection';
import { Icon, type IconName, type Tone } from './Icon';
import { CallButton, Outcome, Page, TitleBar } from './Layout';
import { usePortal } from './page-context';
import { VisitCard } from './VisitCard';

const STATUS_MARKS: Record<AppointmentStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'clock', tone: 'warning' },
  confirmed: { icon: 'check', tone: 'accent' },
  completed: { icon: 'scissors', tone: 'accent' },
  no_show: { icon: 'alert', tone: 'warning' },
  cancelled: { icon: 'close', tone: 'danger' },
};

interface BookingProps {
  booking: OwnBooking;
  workerName: string;
}

// The customer's name is left out: a guest who typed someone else's phone must learn nothing about them.
function BookingCard({ booking: { appointment }, workerName }: BookingProps): VNode {
  return (
    <VisitCard
      services={appointment.services}
      start={appointment.start}
      workerName={workerName}
      priceMinor={appointment.price_minor}
    />
  );
}

function ChangeActions({ booking: { appointment, path } }: Pick<BookingProps, 'booking'>): VNode {
  const { shop, messages, now, formatDate, formatTime } = usePortal();
  if (!canChangeOnline(shop, appointment, now)) {
    return (
      <>
        <CallButton />
        <p class="secondary centered">{messages.tooLate}</p>
      </>
    );
  }
  const deadline = getChangeDeadline(shop, appointment.start);
  return (
    <>
      {shop.online_booking_enabled && (
        <a
          class="button"
          href={createSelectionUrl(`${path}/reschedule`, { workerId: appointment.worker_id, date: appointment.date })}
        >
          {messages.rescheduleAction}
        </a>
      )}
      <a class="button danger" href={`${path}/cancel`}>
        {messages.cancelAction}
      </a>
      <p class="secondary centered">
        {messages.changeUntil(`${formatDate(toDate(deadline, shop.timezone), 'medium')} ${formatTime(deadline)}`)}
      </p>
    </>
  );
}

export function BookingPage(props: BookingProps): VNode {
  const { shop, messages } = usePortal();
  const { appointment, path, homePath } = props.booking;
  const { status, services, worker_id } = appointment;
  const isActive = isActiveStatus(status);
  const activeMessage = status === 'pending' ? `${messages.pendingHint} ${messages.keepLink}` : messages.keepLink;

  return (
    <Page title={messages.statusTitles[status]}>
      <a class="circle" href={homePath} aria-label={messages.back}>
        <Icon name="back" />
      </a>
      <Outcome
        {...STATUS_MARKS[status]}
        title={messages.statusTitles[status]}
        message={isActive ? activeMessage : shop.name}
      />
      <BookingCard {...props} />
      <div class="stack">
        {isActive && (
          <a class="button primary" href={`${path}/calendar.ics`}>
            <Icon name="calendar" />
            {messages.addToCalendar}
          </a>
        )}
        {isActive && <ChangeActions booking={props.booking} />}
        {!isActive && shop.online_booking_enabled && (
          <a
            class="button primary"
            href={createSelectionUrl(`${homePath}/book`, {
              serviceIds: services.map((item) => item.service_id),
              workerId: worker_id,
            })}
          >
            {messages.bookAgain}
          </a>
        )}
      </div>
    </Page>
  );
}

export function CancelPage(props: BookingProps): VNode {
  const { messages } = usePortal();
  const { path } = props.booking;
  return (
    <Page title={messages.cancelTitle}>
      <TitleBar title={messages.cancelTitle} backPath={path} />
      <BookingCard {...props} />
      <form method="post" action={`${path}/cancel`}>
        <button class="button danger">{messages.cancelAction}</button>
        <a class="button primary" href={path}>
          {messages.keepAction}
        </a>
      </form>
    </Page>
  );
}
