import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';
import { App } from './App';
import type { AppServices } from './services/app-services';

/** `RootView` wraps the whole app. */
export function startApp(services: AppServices, RootView: ComponentType<PropsWithChildren> = Fragment): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <RootView>
      <App services={services} />
    </RootView>
  ));
}
