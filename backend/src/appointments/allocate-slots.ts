import {
  getWorkerDayId,
  isActiveStatus,
  isStrictViolation,
  listSlotViolations,
  Refusal,
  toSlotRow,
  type AppointmentChangeResult,
  type SlotViolation,
  type WorkerDaySlots,
} from '@chairday/domain';
import type { ShopContext } from '../platform/dependencies';
import type { AppointmentChange, ChangePlan } from './appointment-change';
import type { ScheduleRules } from './schedule-snapshot';

export interface Allocation {
  changes: AppointmentChange[];
  skipped: AppointmentChangeResult['skipped'];
  workerDays: WorkerDaySlots[];
}

/** Whether the change makes the appointment occupy time that it did not occupy before. */
export function needsSlotCheck({ before, after }: AppointmentChange): boolean {
  if (!isActiveStatus(after.status)) return false;
  if (before === null || !isActiveStatus(before.status)) return true;
  const hasNewService = after.services.some(
    (item) => !before.services.some((old) => old.service_id === item.service_id),
  );
  return (
    hasNewService || before.worker_id !== after.worker_id || before.start !== after.start || before.end < after.end
  );
}

function applyChanges(workerDays: WorkerDaySlots[], changes: AppointmentChange[]): WorkerDaySlots[] {
  const appointments = changes.map((change) => change.after);
  return workerDays.map((day) => ({
    ...day,
    rows: [
      ...day.rows.filter((row) => !appointments.some((appointment) => appointment.id === row.id)),
      ...appointments.filter((appointment) => getWorkerDayId(appointment) === day.id).map(toSlotRow),
    ],
  }));
}

function listBlockingViolations(
  { shop, now }: ShopContext,
  { before, after }: AppointmentChange,
  schedule: ScheduleRules & { workerDays: WorkerDaySlots[] },
  overrides: NonNullable<ChangePlan['overrides']>,
): SlotViolation[] {
  const worker = schedule.workers.find((item) => item.id === after.worker_id);
  if (worker === undefined) throw new Error(`Worker ${after.worker_id} was not read for appointment ${after.id}`);
  const rows = schedule.workerDays.find((day) => day.id === getWorkerDayId(after))?.rows ?? [];
  const keepsStart = before?.start === after.start && before.worker_id === after.worker_id;

  return listSlotViolations({
    ...schedule,
    timeZone: shop.timezone,
    now,
    worker,
    slot: after,
    serviceIds: after.services.map((service) => service.service_id),
    appointments: rows.map((row) => ({ ...row, worker_id: worker.id })),
    excludedAppointmentId: after.id,
  }).filter((violation) => {
    if (overrides === 'overlap_only') return violation === 'slot_taken';
    if (violation === 'min_notice' && keepsStart) return false;
    return isStrictViolation(violation) || !overrides.includes(violation);
  });
}

function createViolationRefusal(appointmentId: string, violations: SlotViolation[]): Refusal {
  const reason = violations.find(isStrictViolation) ?? 'rule_broken';
  const message = `Appointment ${appointmentId} violates the free slot rule: ${violations.join(', ')}`;
  return new Refusal(reason, message, { appointment_id: appointmentId, violations });
}

/** Applies `plan` to the slot documents in memory. Throws when a change conflicts, unless the plan skips conflicts. */
export function allocateSlots(
  context: ShopContext,
  plan: ChangePlan,
  rules: ScheduleRules,
  storedDays: WorkerDaySlots[],
): Allocation {
  const workerDays = applyChanges(storedDays, plan.changes);
  for (const change of plan.changes.filter(needsSlotCheck)) {
    const violations = listBlockingViolations(context, change, { ...rules, workerDays }, plan.overrides ?? []);
    const [violation] = violations;
    if (violation === undefined) continue;
    if (plan.skipsConflicts !== true || plan.changes.length === 1) {
      throw createViolationRefusal(change.after.id, violations);
    }

    // A skipped appointment stays in its former slot, so every other change is checked again.
    const changes = plan.changes.filter((other) => other !== change);
    const allocation = allocateSlots(context, { ...plan, changes }, rules, storedDays);
    return { ...allocation, skipped: [{ start: change.after.start, violation }, ...allocation.skipped] };
  }
  return { changes: plan.changes, skipped: [], workerDays };
}
