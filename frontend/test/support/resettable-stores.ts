import type { StateCreator, StoreApi } from 'zustand';

const zustand = jest.requireActual<typeof import('zustand')>('zustand');
const stores: StoreApi<unknown>[] = [];

function createTrackedStore(creator: StateCreator<unknown>) {
  const store = zustand.create(creator);
  stores.push(store);
  return store;
}

/** zustand itself, with a record of each store: they are module state, and would outlive the app's process. */
export const trackedZustand = {
  ...zustand,
  create: (creator?: StateCreator<unknown>) => (creator ? createTrackedStore(creator) : createTrackedStore),
};

export function resetStores(): void {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
