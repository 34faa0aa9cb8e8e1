import {
  appointmentSchema,
  isRefusal,
  slotViolationSchema,
  type Appointment,
  type SlotViolation,
} from '@chairday/domain';

/** The stored appointment that an `outdated_copy` refusal carries. */
export function getCurrentAppointment(error: unknown): Appointment | undefined {
  return isRefusal(error, 'outdated_copy') ? appointmentSchema.safeParse(error.details.appointment).data : undefined;
}

/** The rules that a `rule_broken` refusal names. */
export function getBrokenRules(error: unknown): SlotViolation[] | undefined {
  return isRefusal(error, 'rule_broken')
    ? slotViolationSchema.array().min(1).safeParse(error.details.violations).data
    : undefined;
}
