import { Refusal, type RequestOf, type SaleChangeResult, type voidSaleOperation } from '@chairday/domain';
import type { MemberContext } from '../platform/dependencies';
import { getRequiredData, getShopCollection } from '../platform/firestore';
import { assertSaleVersion, commitSaleChange } from './commit-sale';

/** The sale is kept and counts nowhere. Its appointment stays completed, at the price before the discount. */
export function handleVoidSale(
  context: MemberContext,
  { change_id, sale_id, expected_version }: RequestOf<typeof voidSaleOperation>,
): Promise<SaleChangeResult> {
  return commitSaleChange(context, {
    changeId: change_id,
    saleId: sale_id,
    createPlan: async (transaction, stored) => {
      if (stored === undefined) throw new Refusal('not_found', `sales/${sale_id} does not exist`);
      assertSaleVersion(stored, expected_version);
      const plan = { kind: 'payment_voided' as const, sale: { ...stored, voided: true } };
      if (stored.appointment_id === null) return { ...plan, appointment: null };

      const reference = getShopCollection(context, 'appointments').doc(stored.appointment_id);
      const before = getRequiredData(await transaction.get(reference));
      const after = { ...before, sale_id: null, price_minor: before.price_minor + stored.discount_minor };
      return { ...plan, appointment: { before, after } };
    },
  });
}
