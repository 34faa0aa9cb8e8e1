import { isRefusal, type Appointment } from '@chairday/domain';
import type { QueryClient } from '@tanstack/react-query';
import { limit, orderBy, where, type QueryConstraint } from 'firebase/firestore/lite';
import { useConnectionStore, type ConnectionState } from '../../stores/connection';
import { isMaintainedKey, storeAppointments } from '../appointment-cache';
import { readDocuments } from '../read-documents';
import { getShopQueryKey, type ShopResource, type ShopScope } from '../shop-scope';
import { invalidateResources } from '../use-shop-mutation';
import { ChangeCursor } from './ChangeCursor';
import { ConnectionMonitor } from './ConnectionMonitor';
import { listenToChanges, restartStream } from './listeners';
import { reloadShop } from './reload-shop';

const POLL_TIMEOUT_MS = 5000;
const STREAM_LAG_LIMIT_MS = 2000;
const HIGHLIGHT_DURATION_MS = 1800;
/** Joins a burst of changes into one reload, and lets the server finish the customer's summary first. */
const DEPENDENT_RELOAD_DELAY_MS = 400;
const DEPENDENT_RESOURCES: ShopResource[] = [
  'appointment_events',
  'customers',
  'daily_stats',
  'member_alerts',
  'notification_logs',
  'sales',
  'series',
];

type TimerName = 'highlight' | 'reload' | 'lag';

/** Brings every appointment change of one shop into the query cache, by listener and by poll, until it is stopped. */
export class ShopSync {
  readonly monitor: ConnectionMonitor;
  private readonly queryClient: QueryClient;
  private readonly scope: ShopScope;
  private readonly timers = new Map<TimerName, ReturnType<typeof setTimeout>>();
  private cursor: ChangeCursor | undefined;
  private stopListener: (() => void) | undefined;
  private isStopped = false;

  constructor(queryClient: QueryClient, scope: ShopScope) {
    this.queryClient = queryClient;
    this.scope = scope;
    const initialState = useConnectionStore.getState().state === 'offline' ? 'offline' : 'connecting';
    useConnectionStore.setState({ state: initialState, highlightedIds: [] });
    this.monitor = new ConnectionMonitor(
      {
        poll: () => this.poll(),
        reconnect: () => this.reconnect(),
        onStateChange: (state, previousState) => this.applyState(state, previousState),
      },
      initialState,
    );
  }

  stop(): void {
    this.isStopped = true;
    this.monitor.stop();
    this.stopListener?.();
    this.timers.forEach((timer) => clearTimeout(timer));
  }

  private applyState(state: ConnectionState, previousState: ConnectionState): void {
    useConnectionStore.setState({ state });
    if (previousState === 'offline') void reloadShop(this.queryClient, this.scope);
  }

  private async poll(): Promise<boolean> {
    try {
      await (this.cursor ? this.pollChanges(this.cursor) : this.createCursor());
      return true;
    } catch (error) {
      if (isRefusal(error, 'not_permitted', 'not_signed_in')) this.invalidate(['shop']);
      return !isRefusal(error, 'unreachable', 'timeout');
    }
  }

  /** The cursor starts from a server timestamp, so a phone whose clock is ahead misses nothing. */
  private async createCursor(): Promise<void> {
    const [latest] = await this.readAppointments(orderBy('updated_at', 'desc'), limit(1));
    if (this.isStopped) return;
    this.cursor = new ChangeCursor(Math.min(latest?.updated_at ?? 0, Date.now()));
    this.listen(this.cursor);
  }

  private async pollChanges(cursor: ChangeCursor): Promise<void> {
    const appointments = await this.readAppointments(where('updated_at', '>', cursor.getQueryStart()));
    if (this.isStopped) return;
    this.storeChanges(cursor, appointments);
    if (useConnectionStore.getState().state === 'polling') this.invalidate(['time_blocks']);
    // A stream that silently drops its data reports nothing, so this comparison is what detects it.
    this.setTimer('lag', STREAM_LAG_LIMIT_MS, () => {
      if (!appointments.every((item) => cursor.isStreamed(item))) this.monitor.dispatch('stream_lost');
    });
  }

  private listen(cursor: ChangeCursor): void {
    this.stopListener = listenToChanges(this.scope, cursor.getQueryStart(), {
      onDocuments: (appointments) => {
        cursor.markStreamed(appointments);
        this.storeChanges(cursor, appointments);
        this.monitor.dispatch('stream_synced');
      },
      onDisconnect: () => this.monitor.dispatch('stream_lost'),
      onPermissionError: () => this.invalidate(['shop']),
    });
  }

  /** A listener that has failed stays closed, so each attempt replaces it. */
  private reconnect(): void {
    if (this.cursor === undefined) return;
    this.stopListener?.();
    restartStream(this.scope).catch(() => this.monitor.dispatch('stream_lost'));
    this.listen(this.cursor);
  }

  private storeChanges(cursor: ChangeCursor, appointments: readonly Appointment[]): void {
    const unseen = cursor.takeUnseen(appointments, Date.now());
    if (unseen.length > 0) storeAppointments(this.queryClient, this.scope, unseen);
    const highlightedIds = unseen.filter((item) => item.updated_at > cursor.baseline).map((item) => item.id);
    if (highlightedIds.length === 0) return;
    useConnectionStore.setState({ highlightedIds });
    this.setTimer('highlight', HIGHLIGHT_DURATION_MS, () => useConnectionStore.setState({ highlightedIds: [] }));
    this.setTimer('reload', DEPENDENT_RELOAD_DELAY_MS, () => this.reloadDependents());
  }

  private reloadDependents(): void {
    this.invalidate(DEPENDENT_RESOURCES);
    void this.queryClient.invalidateQueries({
      queryKey: getShopQueryKey(this.scope, 'appointments'),
      predicate: (query) => !isMaintainedKey(query.queryKey),
    });
  }

  private readAppointments(...constraints: QueryConstraint[]): Promise<Appointment[]> {
    return readDocuments(this.scope, 'appointments', constraints, POLL_TIMEOUT_MS);
  }

  private invalidate(resources: ShopResource[]): void {
    invalidateResources(this.queryClient, this.scope, resources);
  }

  private setTimer(name: TimerName, delayMs: number, callback: () => void): void {
    clearTimeout(this.timers.get(name));
    this.timers.set(name, setTimeout(callback, delayMs));
  }
}
