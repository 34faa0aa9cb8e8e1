import { createLiveTestShop } from '@chairday/backend/test/support';
import type { AppPage } from '../../browser/open-app';
import type { Scenario } from '../scenario';

async function openCatalog(app: AppPage, ...buttonNames: (string | RegExp)[]): Promise<void> {
  await app.press('tab', 'Shop');
  for (const name of [/^Catalog/, ...buttonNames]) await app.press('button', name);
}

export const scenarios: Scenario[] = [
  { name: 'services', isMain: true, collections: ['categories'], run: (app) => openCatalog(app) },
  {
    name: 'products',
    run: async (app: AppPage): Promise<void> => {
      await openCatalog(app);
      await app.press('radio', 'Products');
    },
  },
  {
    name: 'no-matches',
    run: async (app: AppPage): Promise<void> => {
      await openCatalog(app);
      await app.type('Search services', 'massage');
    },
  },
  { name: 'empty', createShop: createLiveTestShop, run: (app) => openCatalog(app) },
  {
    name: 'suggested-menu',
    createShop: createLiveTestShop,
    run: async (app: AppPage): Promise<void> => {
      await openCatalog(app, 'Use a suggested menu');
      await app.type('Your price for a haircut', '26');
    },
  },
  { name: 'service', isMain: true, run: (app) => openCatalog(app, /^Skin fade/) },
  {
    name: 'first-service-invalid',
    createShop: createLiveTestShop,
    run: (app) => openCatalog(app, 'Add service', 'Save'),
  },
  {
    name: 'product',
    run: async (app: AppPage): Promise<void> => {
      await openCatalog(app);
      await app.press('radio', 'Products');
      await app.press('button', /^Matte clay/);
    },
  },
  { name: 'categories', isMain: true, run: (app) => openCatalog(app, 'Categories') },
  { name: 'category', run: (app) => openCatalog(app, 'Categories', 'New category') },
];
