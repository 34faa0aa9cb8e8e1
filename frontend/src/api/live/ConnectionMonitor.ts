import type { ConnectionState } from '../../stores/connection';
import { getNextState, getReconnectDelayMs, type ConnectionEvent } from './connection-state';

const POLL_INTERVAL_MS = 20_000;
const CONNECT_TIMEOUT_MS = 10_000;

export interface ConnectionTransport {
  /** Resolves with whether the server answered. */
  poll: () => Promise<boolean>;
  reconnect: () => void;
  onStateChange: (state: ConnectionState, previousState: ConnectionState) => void;
}

type Timer = ReturnType<typeof setTimeout> | undefined;

/** Runs the connection state machine: it polls in every state, and reconnects with a backoff while disconnected. */
export class ConnectionMonitor {
  private readonly transport: ConnectionTransport;
  private state: ConnectionState;
  private isStopped = false;
  private isPolling = false;
  private pollTimer: Timer;
  /** The connect timeout while connecting, and the next reconnect attempt while disconnected. */
  private streamTimer: Timer;

  constructor(transport: ConnectionTransport, initialState: 'connecting' | 'offline') {
    this.transport = transport;
    this.state = initialState;
  }

  start(): void {
    this.pollTimer = setInterval(() => void this.poll(), POLL_INTERVAL_MS);
    if (this.state === 'offline') this.scheduleReconnect(0);
    else this.streamTimer = setTimeout(() => this.dispatch('stream_lost'), CONNECT_TIMEOUT_MS);
    void this.poll();
  }

  stop(): void {
    this.isStopped = true;
    clearInterval(this.pollTimer);
    clearTimeout(this.streamTimer);
  }

  dispatch(event: ConnectionEvent): void {
    const previousState = this.state;
    const state = getNextState(previousState, event);
    if (this.isStopped || state === previousState) return;
    this.state = state;
    this.transport.onStateChange(state, previousState);

    if (state === 'live') clearTimeout(this.streamTimer);
    else if (previousState !== 'polling') this.scheduleReconnect(0);
    if (state === 'polling' && previousState !== 'offline') void this.poll();
  }

  async poll(): Promise<void> {
    if (this.isPolling) return;
    this.isPolling = true;
    const isAnswered = await this.transport.poll();
    this.isPolling = false;
    this.dispatch(isAnswered ? 'poll_succeeded' : 'poll_failed');
  }

  private scheduleReconnect(attemptCount: number): void {
    clearTimeout(this.streamTimer);
    this.streamTimer = setTimeout(() => {
      this.scheduleReconnect(attemptCount + 1);
      this.transport.reconnect();
      if (this.state === 'offline') void this.poll();
    }, getReconnectDelayMs(attemptCount));
  }
}
