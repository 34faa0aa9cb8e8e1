import { isOffered, type Category, type Product, type Service, type StoryItem, type Worker } from '@chairday/domain';
import { getShopCollection, listData, type ShopScope } from '../platform/firestore';

export interface ShopContent {
  categories: Category[];
  services: Service[];
  products: Product[];
  workers: Worker[];
  stories: StoryItem[];
}

export async function readActiveWorkers(scope: ShopScope): Promise<Worker[]> {
  return listData(await getShopCollection(scope, 'workers').orderBy('sort').get()).filter((worker) => worker.active);
}

export async function readOfferedServices(scope: ShopScope): Promise<Service[]> {
  return listData(await getShopCollection(scope, 'services').orderBy('sort').get()).filter(isOffered);
}

export async function readShopContent(scope: ShopScope): Promise<ShopContent> {
  const [categories, services, products, workers, stories] = await Promise.all([
    getShopCollection(scope, 'categories').orderBy('sort').get().then(listData),
    readOfferedServices(scope),
    getShopCollection(scope, 'products').orderBy('sort').get().then(listData),
    readActiveWorkers(scope),
    getShopCollection(scope, 'story_items').orderBy('sort').get().then(listData),
  ]);
  return { categories, services, products: products.filter(isOffered), workers, stories };
}
