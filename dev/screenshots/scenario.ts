import type { TestShop } from '@chairday/backend/test/support';
import type { AppPage } from '../browser/open-app';

/** One picture of the app. Each file in `scenarios/` exports `scenarios: Scenario[]`. */
export interface Scenario {
  /** The picture is `screenshots/<file name>-<name>.png`. */
  name: string;
  /** Brings the app from the Dashboard to the state to capture. The app is in English while it runs. */
  run?: (app: AppPage, testShop: TestShop) => Promise<void>;
  /** Builds the shop to open, in place of the demo shop. */
  createShop?: () => Promise<TestShop>;
  /** Where the app starts. The default is the shop, signed in as its owner. */
  start?: 'signed-out' | 'shop-picker' | 'manager';
  /** Also captures the dark, 320-point, French, Arabic and offline variants. */
  isMain?: boolean;
  /** Also captures the loading and error states, by delaying and failing the reads of these collections. */
  collections?: string[];
  /** Also captures the content further down, in a window of this height. */
  tallHeight?: number;
}
