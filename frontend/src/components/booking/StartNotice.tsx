import { isStrictViolation } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { Notice, TextButton } from '../ui';
import { describeViolations } from './ask-to-override';
import { selectStart } from './booking-draft';
import type { BookingForm } from './use-booking-form';

/** Names the rules that the chosen start breaks. */
export function StartNotice({ form: { draft, violations, editDraft } }: { form: BookingForm }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  if (draft.time === null || violations.length === 0) return null;

  const { start, origin } = draft.time;
  if (origin === 'listed' && violations.includes('slot_taken')) return <Notice message={t('refusals.slot_taken')} />;
  const strictViolation = violations.find(isStrictViolation);
  const reason = describeViolations(strictViolation ? [strictViolation] : violations);
  if (origin === 'custom' && !strictViolation) return <Notice tone="warning" message={reason} />;

  const keepStart = (): void => editDraft((latest) => selectStart(latest, start, 'custom'));
  return (
    <Notice
      tone={strictViolation ? 'danger' : 'warning'}
      message={t('booking.when.refused', { time: formatTime(start), reason })}
      action={!strictViolation && <TextButton color="warning" label={t('booking.when.keep')} onPress={keepStart} />}
    />
  );
}
