import { saveSaleOperation, voidSaleOperation } from '@chairday/domain';
import { createShopCallable } from '../platform/callable';
import { handleSaveSale } from './save-sale';
import { handleVoidSale } from './void-sale';

export const saveSale = createShopCallable(saveSaleOperation, handleSaveSale);
export const voidSale = createShopCallable(voidSaleOperation, handleVoidSale);
