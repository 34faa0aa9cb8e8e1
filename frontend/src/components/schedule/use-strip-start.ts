import { addDays, countDaysBetween } from '@chairday/domain';
import { useState } from 'react';

const LAST_DAY_INDEX = 6;

/** The first date of a seven-day strip that moves as little as it can, and always shows both neighbours of `date`. */
export function getStripStart(previousStart: string, date: string): string {
  const dayIndex = countDaysBetween(previousStart, date);
  if (dayIndex === LAST_DAY_INDEX) return addDays(previousStart, 1);
  return dayIndex > 0 && dayIndex < LAST_DAY_INDEX ? previousStart : addDays(date, -1);
}

export function useStripStart(date: string): string {
  const [previousStart, setPreviousStart] = useState(date);
  const start = getStripStart(previousStart, date);
  if (start !== previousStart) setPreviousStart(start);
  return start;
}
