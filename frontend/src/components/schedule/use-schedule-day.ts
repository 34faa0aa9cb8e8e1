import { addDays } from '@chairday/domain';
import { useEffect } from 'react';
import { useAvailabilityQuery, type ScheduleData } from '../../api/availability';
import { useConnectionStore } from '../../stores/connection';
import type { QueryState } from '../ui';

/** Loads `date` and has it watched and kept offline. Its neighbours load too, so that they open at once. */
export function useScheduleDay(date: string): QueryState<ScheduleData> {
  const dayQuery = useAvailabilityQuery(date);
  useAvailabilityQuery(addDays(date, 1));
  useAvailabilityQuery(addDays(date, -1));
  const isLoaded = dayQuery.data !== undefined;

  useEffect(() => {
    if (isLoaded) useConnectionStore.setState({ visibleDate: date });
  }, [date, isLoaded]);

  return dayQuery;
}
