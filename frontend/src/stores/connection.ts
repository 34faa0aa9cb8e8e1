import { create } from 'zustand';

export type ConnectionState = 'live' | 'polling' | 'offline';

export const useConnectionStore = create<{ state: ConnectionState }>(() => ({ state: 'live' }));
