import { createContext, useContext } from 'react';

export const OfflineContext = createContext(false);

export function useIsOffline(): boolean {
  return useContext(OfflineContext);
}
