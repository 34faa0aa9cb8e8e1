import {
  createCallableClient,
  type CallableClient,
  type TestShop,
  type TestUser,
} from '@chairday/backend/test/support';
import { createDevelopmentServices } from '@chairday/dev/create-services';
import { createEmulatorClient } from '@chairday/dev/emulator-client';
import { getTestEnvironment } from '@chairday/dev/environments';
import { createStoredSession } from '@chairday/dev/stored-session';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { deleteApp, setLogLevel } from 'firebase/app';
import { getReactNativePersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { App } from '../../src/App';
import type { AppServices } from '../../src/services/app-services';
import { startDeviceNetwork, type DeviceNetwork } from './device-network';
import { resetStores } from './resettable-stores';

type Role = Parameters<typeof screen.getByRole>[0];

interface RenderAppOptions {
  /** Without a shop the app starts at the Shop picker, or at Sign in when there is no account either. */
  testShop?: TestShop;
  /** The default is the shop's owner. */
  account?: TestUser;
  /** Replaces some of the development stand-ins. */
  services?: Partial<Omit<AppServices, 'firebase'>>;
  /** Injects faults that must apply from the first request. */
  beforeLaunch?: (network: DeviceNetwork) => void;
}

export interface RenderedApp {
  services: AppServices;
  network: DeviceNetwork;
  user: ReturnType<typeof userEvent.setup>;
  /** Waits for an enabled control with `role` and `name`, and presses the first one. */
  press: (role: Role, name: string | RegExp) => Promise<void>;
  /** Waits for the text field with `label`, and replaces its text. */
  type: (label: string | RegExp, text: string) => Promise<void>;
  /** A cold start: only AsyncStorage and the state of the network are kept. */
  restart: () => Promise<void>;
}

let runningApp: RenderedApp | undefined;

function createServices(network: DeviceNetwork, overrides: RenderAppOptions['services']): AppServices {
  const firebase = createEmulatorClient({
    environment: getTestEnvironment(),
    persistence: getReactNativePersistence(AsyncStorage),
    ports: { listenStream: network.listenStream.port, reads: network.reads.port, functions: network.functions.port },
  });
  return { ...createDevelopmentServices(firebase), ...overrides };
}

async function quitApp({ services }: RenderedApp): Promise<void> {
  if (!screen.isDetached) screen.unmount();
  await deleteApp(services.firebase.app);
  // Resetting a persisted store overwrites its storage, which a real exit does not.
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetStores();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(storedEntries as [string, string][]);
}

/** Renders the real app against the emulators. It is closed and its storage erased after each test. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { testShop, account = testShop?.owner } = options;
  const network = await startDeviceNetwork();
  const user = userEvent.setup();
  const app: RenderedApp = {
    services: createServices(network, options.services),
    network,
    user,
    press: async (role, name) => {
      const [control] = await screen.findAllByRole(role, { name, disabled: false });
      await user.press(control);
    },
    type: async (label, text) => {
      const field = await waitFor(() => {
        const input = screen.getAllByLabelText(label).find((element) => String(element.type) === 'TextInput');
        if (!input) throw new Error(`No text field has the label ${String(label)}`);
        return input;
      });
      await user.paste(field, text);
    },
    restart: async () => {
      await quitApp(app);
      app.services = createServices(network, options.services);
      render(<App services={app.services} />);
    },
  };
  runningApp = app;

  if (account) await signInWithEmailAndPassword(app.services.firebase.auth, account.email, account.password);
  if (account && testShop) {
    const { name, value } = createStoredSession(account.id, testShop.shop.id);
    await AsyncStorage.setItem(name, value);
  }
  options.beforeLaunch?.(network);
  render(<App services={app.services} />);
  return app;
}

/** Another phone of the owner, which calls the operations directly. */
export function createSecondDevice({ owner, shop }: TestShop): Promise<CallableClient> {
  return createCallableClient(owner, shop.id);
}

// Firestore logs each request that a cut network fails, possibly after the test has ended, which Jest treats as a failure.
setLogLevel('silent');

beforeEach(() => {
  // Replies from the emulators update the tree at any time, so React cannot expect every update inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  if (!runningApp) return;
  const app = runningApp;
  runningApp = undefined;
  await quitApp(app);
  app.network.stop();
  await AsyncStorage.clear();
});
