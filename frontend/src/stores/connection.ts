import { create } from 'zustand';

/** `connecting` lasts until the listener or the poll first reports. */
export type ConnectionState = 'connecting' | 'live' | 'polling' | 'offline';

interface ConnectionStore {
  state: ConnectionState;
  /** The date that the Schedule last loaded. It is watched and kept offline, as today is. */
  visibleDate: string | null;
  /** The appointments that have just arrived or changed. */
  highlightedIds: readonly string[];
}

export const useConnectionStore = create<ConnectionStore>(() => ({
  state: 'connecting',
  visibleDate: null,
  highlightedIds: [],
}));

export function resetConnectionStore(): void {
  useConnectionStore.setState(useConnectionStore.getInitialState());
}
