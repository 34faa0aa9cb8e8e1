import { isRefusal, toDate, type TeamSlot } from '@chairday/domain';
import { toRefusal } from '../platform/request-errors';
import { findFirstFreeWeek, findSlot, readSlotWeek, type ChosenService, type SlotSearch } from './online-slots';
import { ConfirmPage, type ConfirmForm } from './pages/ConfirmPage';
import { TimePage } from './pages/TimePage';
import type { PortalContext, PortalRequest } from './portal-context';
import { createPageResponse, createRedirect, type PortalResponse } from './responses';
import type { Selection } from './selection';

const MAX_ATTEMPT_COUNT = 3;

/** Choosing a time and confirming it: the steps that a new booking and a reschedule share. */
export interface SlotFlow {
  path: string;
  backPath: string;
  title: string;
  search: SlotSearch;
  /** The services that can be added, or null when the services are fixed. */
  otherServices: ChosenService[] | null;
  form: ConfirmForm;
  /** The path of the result when this same submission was stored already. */
  findStoredResult: () => Promise<string | null>;
  /** Stores the booking and resolves to the path of its page. Null when the form has errors. */
  submit: ((slot: TeamSlot) => Promise<string>) | null;
}

function isSlotConflict(error: unknown): boolean {
  return isRefusal(
    toRefusal(error),
    'slot_taken',
    'rule_broken',
    'worker_inactive',
    'service_not_assigned',
    'contention',
  );
}

async function showTimes(context: PortalContext, flow: SlotFlow, selection: Selection): Promise<PortalResponse> {
  const week = await (selection.date === null
    ? findFirstFreeWeek(context, flow.search)
    : readSlotWeek(context, flow.search, selection.date));
  const freeDates = week.slots.map((slot) => toDate(slot.start, context.shop.timezone));
  const date = freeDates.find((day) => day === selection.date) ?? freeDates[0] ?? null;
  return createPageResponse(context, <TimePage flow={flow} selection={selection} week={week} date={date} />);
}

async function confirmSlot(
  context: PortalContext,
  request: PortalRequest,
  flow: SlotFlow,
  selection: Selection & { start: number },
  attemptCount = 1,
): Promise<PortalResponse> {
  const { slot, nearestSlots } = await findSlot(context, flow.search, selection.start);
  const showForm = (status: number, isRefused = false): PortalResponse =>
    createPageResponse(
      context,
      <ConfirmPage flow={flow} selection={selection} slot={slot} nearestSlots={nearestSlots} isRefused={isRefused} />,
      status,
    );

  if (!request.isPost) return showForm(200);
  if (flow.submit === null) return showForm(400);
  if (slot === null) {
    // The slot may be held by this same submission, sent twice.
    const resultPath = await flow.findStoredResult();
    return resultPath === null ? showForm(409) : createRedirect(resultPath);
  }

  try {
    return createRedirect(await flow.submit(slot));
  } catch (error) {
    if (isRefusal(error, 'rate_limited', 'not_permitted')) return showForm(429, true);
    if (!isSlotConflict(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    // With "anyone", another worker may still be free at this time.
    return confirmSlot(context, request, flow, selection, attemptCount + 1);
  }
}

export function runSlotFlow(
  context: PortalContext,
  request: PortalRequest,
  flow: SlotFlow,
  selection: Selection,
): Promise<PortalResponse> {
  const { start, ...rest } = { ...selection, workerId: flow.search.workerId };
  return start === null
    ? showTimes(context, flow, { ...rest, start })
    : confirmSlot(context, request, flow, { ...rest, start });
}
