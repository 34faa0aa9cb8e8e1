import {
  addSuggestedServicesOperation,
  deleteCategoryOperation,
  reorderCategoriesOperation,
  saveCategoryOperation,
  saveProductOperation,
  saveServiceOperation,
  setCatalogItemStateOperation,
} from '@chairday/domain';
import { createShopCallable } from '../platform/callable';
import { handleDeleteCategory, handleReorderCategories, handleSaveCategory } from './categories';
import { handleSaveProduct, handleSaveService, handleSetCatalogItemState } from './items';
import { handleAddSuggestedServices } from './suggested-services';

export const saveCategory = createShopCallable(saveCategoryOperation, handleSaveCategory);
export const deleteCategory = createShopCallable(deleteCategoryOperation, handleDeleteCategory);
export const reorderCategories = createShopCallable(reorderCategoriesOperation, handleReorderCategories);
export const saveService = createShopCallable(saveServiceOperation, handleSaveService);
export const saveProduct = createShopCallable(saveProductOperation, handleSaveProduct);
export const setCatalogItemState = createShopCallable(setCatalogItemStateOperation, handleSetCatalogItemState);
export const addSuggestedServices = createShopCallable(addSuggestedServicesOperation, handleAddSuggestedServices);
