import { isStrictViolation, type OverridableViolation, type SlotViolation } from '@chairday/domain';
import { i18next } from '../../i18n';
import { askConfirmation, showToast } from '../ui';

/** One sentence for each broken part of the free slot rule. */
export function describeViolations(violations: readonly SlotViolation[]): string {
  return violations.map((violation) => i18next.t(`booking.violations.${violation}`)).join(' ');
}

/**
 * Calls `onConfirm` with the overrides to send: at once when `violations` is empty, and otherwise after a
 * confirmation that names each one. A strict violation shows an error, and `onConfirm` is not called.
 */
export function askToOverride(
  violations: readonly SlotViolation[],
  onConfirm: (overrides: OverridableViolation[]) => void,
): void {
  const strictViolation = violations.find(isStrictViolation);
  const overrides = violations.flatMap((violation) => (isStrictViolation(violation) ? [] : [violation]));
  if (strictViolation) {
    showToast({ message: describeViolations([strictViolation]), isError: true });
  } else if (overrides.length === 0) {
    onConfirm([]);
  } else {
    askConfirmation({
      title: i18next.t('booking.override.title'),
      message: describeViolations(overrides),
      confirmLabel: i18next.t('booking.override.confirm'),
      cancelLabel: i18next.t('booking.override.cancel'),
      onConfirm: () => onConfirm(overrides),
    });
  }
}
