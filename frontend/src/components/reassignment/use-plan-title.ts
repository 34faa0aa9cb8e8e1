import { countDaysBetween, type AvailabilityChange } from '@chairday/domain';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';

/** A weekday's name identifies a date only within the coming week. */
const MAX_WEEKDAY_OFFSET = 6;

/** `name` is the name of the worker whom `change` concerns. */
export function usePlanTitle(change: AvailabilityChange, name: string): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  if (change.kind === 'deactivation') return t('hours.plan.titles.deactivation', { name });
  if (change.kind !== 'absence') return t(`hours.plan.titles.${change.kind}`);

  const { start_date, end_date } = change.absence;
  if (start_date !== end_date) {
    const dates = { first: formatDate(start_date, 'short'), last: formatDate(end_date, 'short') };
    return t('hours.plan.titles.awayOnDates', { name, ...dates });
  }
  if (start_date === today) return t('hours.plan.titles.awayToday', { name });
  const style = countDaysBetween(today, start_date) <= MAX_WEEKDAY_OFFSET ? 'weekday' : 'medium';
  return t('hours.plan.titles.awayOnDay', { name, day: formatDate(start_date, style) });
}
