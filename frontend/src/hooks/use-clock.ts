import { MINUTE_MS, toDate } from '@chairday/domain';
import { useSyncExternalStore } from 'react';
import { useShop } from './use-shop';

const TICK_MS = 5000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/** The start of the current minute. The caller re-renders once a minute. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}

/** Today's date in the shop's time zone. The caller re-renders at the shop's midnight. */
export function useToday(): string {
  const { timezone } = useShop();
  return useSyncExternalStore(subscribeToClock, () => toDate(Date.now(), timezone));
}
