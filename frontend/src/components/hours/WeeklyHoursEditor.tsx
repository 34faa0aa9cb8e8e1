import type { WorkingRange } from '@chairday/domain';
import type { ReactNode } from 'react';

// PLACEHOLDER
export function WeeklyHoursEditor(_props: {
  value: WorkingRange[];
  onChange: (hours: WorkingRange[]) => void;
  weekStart: number;
  error?: string;
}): ReactNode {
  return null;
}
