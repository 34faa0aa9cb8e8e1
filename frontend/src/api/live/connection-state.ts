import type { ConnectionState } from '../../stores/connection';

export type ConnectionEvent = 'stream_synced' | 'stream_lost' | 'poll_succeeded' | 'poll_failed' | 'network_lost';

/** An event that a state does not list leaves it unchanged. */
const TRANSITIONS: Record<ConnectionState, Partial<Record<ConnectionEvent, ConnectionState>>> = {
  connecting: { stream_synced: 'live', stream_lost: 'polling', poll_failed: 'polling', network_lost: 'offline' },
  // Entering Polling polls again at once, so one slow reply does not disable writes, and two failures do.
  live: { stream_lost: 'polling', poll_failed: 'polling', network_lost: 'offline' },
  polling: { stream_synced: 'live', poll_failed: 'offline', network_lost: 'offline' },
  offline: { stream_synced: 'live', poll_succeeded: 'polling' },
};

const MAX_RECONNECT_DELAY_MS = 30_000;

export function getNextState(state: ConnectionState, event: ConnectionEvent): ConnectionState {
  return TRANSITIONS[state][event] ?? state;
}

/** 1, 2, 4, 8 and 16 seconds, then 30 seconds. */
export function getReconnectDelayMs(attemptCount: number): number {
  return Math.min(1000 * 2 ** attemptCount, MAX_RECONNECT_DELAY_MS);
}
