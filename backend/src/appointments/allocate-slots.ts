import {
  getWorkerDayId,
  isStrictViolation,
  listChangeViolations,
  needsSlotCheck,
  omitOverridden,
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
  change: AppointmentChange,
  schedule: ScheduleRules & { workerDays: WorkerDaySlots[] },
  overrides: NonNullable<ChangePlan['overrides']>,
): SlotViolation[] {
  const { after } = change;
  const worker = schedule.workers.find((item) => item.id === after.worker_id);
  if (worker === undefined) throw new Error(`Worker ${after.worker_id} was not read for appointment ${after.id}`);
  const rows = schedule.workerDays.find((day) => day.id === getWorkerDayId(after))?.rows ?? [];
  const appointments = rows.map((row) => ({ ...row, worker_id: worker.id }));
  const violations = listChangeViolations(
    { ...schedule, timeZone: shop.timezone, now, worker, appointments, excludedAppointmentId: after.id },
    change,
  );

  if (overrides !== 'overlap_only') return omitOverridden(violations, change.overrides ?? overrides);
  return violations.filter(
    (violation) => violation === 'slot_taken' || (violation === 'worker_inactive' && after.start > now),
  );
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
