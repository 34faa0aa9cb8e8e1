import { addDays } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useAvailabilityQuery } from '../../api/availability';
import { useDateListener, useShopSync } from '../../api/live/use-live-updates';
import { useToday } from '../../hooks/use-clock';
import { useConnectionStore } from '../../stores/connection';

/** Keeps the open shop's cached data and the connection state current. Mount it once. */
export function LiveConnection(): ReactNode {
  const today = useToday();
  const visibleDate = useConnectionStore((store) => store.visibleDate);
  // Loaded for the offline copy, also when the Schedule is never opened. Tomorrow serves the next morning's launch.
  useAvailabilityQuery(today);
  useAvailabilityQuery(addDays(today, 1));
  useShopSync();
  useDateListener(today);
  useDateListener(visibleDate === today ? null : visibleDate);
  return null;
}
