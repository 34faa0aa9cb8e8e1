import type { Language } from '@chairday/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ColorScheme } from '../theme';

interface Preferences {
  /** Null follows the phone. */
  colorScheme: ColorScheme | null;
  language: Language | null;
}

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ colorScheme: null, language: null }), {
    name: 'chairday.preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
