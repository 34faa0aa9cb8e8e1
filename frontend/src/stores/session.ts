import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface SessionUser {
  id: string;
  email: string;
}

const SIGNED_OUT_USER: SessionUser = { id: '', email: '' };

interface SessionState {
  /** Null when signed out. Until Firebase has restored the sign-in: the last user, or undefined without one. */
  user: SessionUser | null | undefined;
  /** The shop that each user last opened on this phone. */
  shopIdsByUser: Record<string, string | null>;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ user: undefined, shopIdsByUser: {} }), {
    name: 'chairday.session',
    storage: createJSONStorage(() => AsyncStorage),
    // Firebase reports a stored sign-in only after a network request, which a cold start must not wait for.
    partialize: ({ user, shopIdsByUser }) => ({ user: user ?? undefined, shopIdsByUser }),
    skipHydration: true,
  }),
);

export function setSessionUser(user: SessionUser | null): void {
  useSessionStore.setState({ user });
}

/** Null returns to the shop picker. */
export function selectShop(shopId: string | null): void {
  useSessionStore.setState(({ user, shopIdsByUser }) =>
    user ? { shopIdsByUser: { ...shopIdsByUser, [user.id]: shopId } } : {},
  );
}

/** After a sign-out, so that the next sign-in starts at the shop picker. */
export function clearSelectedShops(): void {
  useSessionStore.setState({ shopIdsByUser: {} });
}

/** The signed-in user, for screens that only they can reach. Empty for the moment between sign-out and unmount. */
export function useSessionUser(): SessionUser {
  return useSessionStore((state) => state.user) ?? SIGNED_OUT_USER;
}
