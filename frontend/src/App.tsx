import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient } from './api/query-client';
import { AppearanceProvider } from './components/app/AppearanceProvider';
import { CrashScreen } from './components/app/CrashScreen';
import { OfflineContext, ToastHost } from './components/ui';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext, type AppServices } from './services/app-services';
import { useConnectionStore } from './stores/connection';
import { usePreferencesStore } from './stores/preferences';
import { useSessionStore } from './stores/session';
import { FONT_ASSETS } from './theme/fonts';

function useStoredState(): boolean {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    const stores = [useSessionStore, usePreferencesStore];
    void Promise.all(stores.map(async (store) => store.persist.rehydrate())).then(() => setIsRestored(true));
  }, []);
  return isRestored;
}

export function App({ services }: { services: AppServices }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isStateRestored = useStoredState();
  const isOffline = useConnectionStore(({ state }) => state === 'offline');

  useEffect(() => () => queryClient.clear(), [queryClient]);

  if (!isStateRestored || (!areFontsLoaded && fontError === null)) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <OfflineContext value={isOffline}>
                <AppearanceProvider>
                  <ErrorBoundary FallbackComponent={CrashScreen}>
                    <RootNavigator />
                  </ErrorBoundary>
                  <ToastHost />
                </AppearanceProvider>
              </OfflineContext>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
