import { createLiveTestShop } from '@chairday/backend/test/support';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'signed-out', start: 'signed-out' },
  { name: 'new-shop', createShop: createLiveTestShop },
  { name: 'shop-tab', isMain: true, run: (app) => app.press('tab', 'Shop') },
];
