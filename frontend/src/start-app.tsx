import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import type { AppServices } from './services/app-services';

export function startApp(services: AppServices): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
