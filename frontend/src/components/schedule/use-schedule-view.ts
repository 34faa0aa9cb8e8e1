import { toMinuteOfDay, type Appointment } from '@chairday/domain';
import { useState } from 'react';
import { useToday } from '../../hooks/use-clock';
import { useShop } from '../../hooks/use-shop';
import type { TabRoutes } from '../../navigation/routes';
import type { DayView, StatusFilter } from './day-layout';

interface Selection extends Pick<DayView, 'workerId' | 'statusFilter'> {
  /** Null follows today across midnight. */
  date: string | null;
  /** The start of the appointment that was last revealed on `date`. */
  revealedMinute: number | null;
}

export interface ScheduleView {
  view: DayView;
  revealedMinute: number | null;
  selectDate: (date: string) => void;
  selectWorker: (workerId: string | null) => void;
  selectStatusFilter: (statusFilter: StatusFilter) => void;
  /** Goes to the appointment's day and time, and clears the filters that would hide it. */
  revealAppointment: (appointment: Appointment) => void;
}

/** The day, worker and status that the Schedule shows. Each navigation with `params` replaces them. */
export function useScheduleView(params: TabRoutes['Schedule']): ScheduleView {
  const today = useToday();
  const { timezone } = useShop();
  const toSelectedDate = (date = today): string | null => (date === today ? null : date);
  const createSelection = (): Selection => ({
    date: toSelectedDate(params?.date),
    workerId: params?.workerId ?? null,
    statusFilter: params?.status ?? 'standard',
    revealedMinute: null,
  });
  const [selection, setSelection] = useState(createSelection);
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params !== undefined) setSelection(createSelection());
  }

  const updateSelection = (change: Partial<Selection>): void => setSelection((current) => ({ ...current, ...change }));
  const { date, revealedMinute, ...filters } = selection;
  return {
    view: { ...filters, date: date ?? today, timeZone: timezone },
    revealedMinute,
    selectDate: (nextDate) => updateSelection({ date: toSelectedDate(nextDate), revealedMinute: null }),
    selectWorker: (workerId) => updateSelection({ workerId }),
    selectStatusFilter: (statusFilter) => updateSelection({ statusFilter }),
    revealAppointment: (appointment) =>
      setSelection({
        date: toSelectedDate(appointment.date),
        workerId: appointment.worker_id,
        statusFilter: appointment.status === 'cancelled' ? 'all' : 'standard',
        revealedMinute: toMinuteOfDay(appointment.start, timezone),
      }),
  };
}
