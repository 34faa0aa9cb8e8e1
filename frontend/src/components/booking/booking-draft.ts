import {
  toInstant,
  toMinuteOfDay,
  type Appointment,
  type Customer,
  type CustomerChoice,
  type CustomerSummary,
  type Recurrence,
} from '@chairday/domain';

export type BookingCustomer =
  | Exclude<CustomerChoice, { kind: 'existing' }>
  | { kind: 'existing'; customer_id: string; name: string; phone: string | null; summary?: CustomerSummary };

/**
 * How the start was chosen, which decides what happens when it breaks a rule:
 * - `listed`: tapped among the free slots. An overlap means that another device has just taken it.
 * - `kept`: stored, or chosen for other services or another worker. It is refused with the reason.
 * - `carried`: the same time on a newly chosen date. It is deselected without a message.
 * - `custom`: entered as another time. The member can confirm an override.
 * - `now`: the minute at which the customer arrived. Like `kept`, but the minimum notice does not apply.
 */
export type StartOrigin = 'listed' | 'kept' | 'carried' | 'custom' | 'now';

export interface BookingDraft {
  /** Null until the customer step is done. */
  customer: BookingCustomer | null;
  /** Null until services are chosen or filled in. */
  serviceIds: string[] | null;
  /** Null is "Anyone". */
  workerId: string | null;
  date: string;
  time: { start: number; origin: StartOrigin } | null;
  /** True while the form looks for the first free slot from `date` on, to select it. */
  isSeekingSlot: boolean;
  /** Whether `serviceIds` are the customer's usual ones. */
  isPrefilled: boolean;
  recurrence: Recurrence | null;
  scope: 'single' | 'following';
  notes: string;
}

export function createDraft(fields: Pick<BookingDraft, 'date'> & Partial<BookingDraft>): BookingDraft {
  return {
    customer: null,
    serviceIds: null,
    workerId: null,
    time: null,
    isSeekingSlot: false,
    isPrefilled: false,
    recurrence: null,
    scope: 'single',
    notes: '',
    ...fields,
  };
}

export function toBookingCustomer({ id, name, phone, summary }: Customer): BookingCustomer {
  return { kind: 'existing', customer_id: id, name, phone, summary };
}

export function toCustomerChoice(customer: BookingCustomer | null): CustomerChoice {
  if (customer?.kind === 'existing') return { kind: 'existing', customer_id: customer.customer_id };
  return customer ?? { kind: 'none' };
}

export function getCustomerSummary(customer: BookingCustomer | null): CustomerSummary | undefined {
  return customer?.kind === 'existing' ? customer.summary : undefined;
}

export function createEditDraft(appointment: Appointment): BookingDraft {
  const { customer_id, customer_name, customer_phone, services, worker_id, date, start, notes } = appointment;
  return createDraft({
    customer:
      customer_id === null
        ? { kind: 'none' }
        : { kind: 'existing', customer_id, name: customer_name ?? '', phone: customer_phone },
    serviceIds: services.map((service) => service.service_id),
    workerId: worker_id,
    date,
    time: { start, origin: 'kept' },
    notes,
  });
}

function keepTime(draft: BookingDraft): BookingDraft {
  const time = draft.time?.origin === 'listed' ? { ...draft.time, origin: 'kept' as const } : draft.time;
  return { ...draft, time, isSeekingSlot: false };
}

/** A returning customer fills in their usual services, worker and next free slot, but replaces no choice. */
export function selectCustomer(draft: BookingDraft, customer: BookingCustomer): BookingDraft {
  const summary = getCustomerSummary(customer);
  const hasOwnServices = draft.serviceIds !== null && !draft.isPrefilled;
  if (summary === undefined || summary.usual_service_ids.length === 0) {
    return { ...draft, customer, isPrefilled: false };
  }
  return {
    ...keepTime(draft),
    customer,
    serviceIds: hasOwnServices ? draft.serviceIds : summary.usual_service_ids,
    workerId: draft.workerId ?? (draft.time === null ? summary.usual_worker_id : null),
    isPrefilled: !hasOwnServices,
    isSeekingSlot: draft.time === null,
  };
}

export function selectServices(draft: BookingDraft, serviceIds: string[]): BookingDraft {
  return { ...keepTime(draft), serviceIds, isPrefilled: false };
}

export function selectWorker(draft: BookingDraft, workerId: string | null): BookingDraft {
  return { ...keepTime(draft), workerId };
}

export function selectDate(draft: BookingDraft, date: string, timeZone: string): BookingDraft {
  if (date === draft.date) return draft;
  const start = draft.time && toInstant(date, toMinuteOfDay(draft.time.start, timeZone), timeZone);
  return { ...draft, date, time: start === null ? null : { start, origin: 'carried' }, isSeekingSlot: false };
}

export function selectStart(draft: BookingDraft, start: number, origin: StartOrigin): BookingDraft {
  return { ...draft, time: { start, origin }, isSeekingSlot: false };
}

/** After another device changed `base` to `current`: keeps what the member changed, and takes the rest from `current`. */
export function rebaseDraft(draft: BookingDraft, base: Appointment, current: Appointment): BookingDraft {
  const [baseDraft, currentDraft] = [createEditDraft(base), createEditDraft(current)];
  const getValue = <Field extends keyof BookingDraft>(field: Field): BookingDraft[Field] =>
    JSON.stringify(draft[field]) === JSON.stringify(baseDraft[field]) ? currentDraft[field] : draft[field];
  const { date, time } = draft.time?.start === base.start ? currentDraft : draft;
  return {
    ...draft,
    customer: getValue('customer'),
    serviceIds: getValue('serviceIds'),
    workerId: getValue('workerId'),
    notes: getValue('notes'),
    date,
    time,
  };
}
