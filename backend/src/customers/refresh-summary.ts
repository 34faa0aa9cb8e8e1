import { summarizeCustomer } from '@chairday/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import type { ShopContext } from '../platform/dependencies';
import { encodeFields, getShopCollection, hasGrpcCode, listData } from '../platform/firestore';

const MAX_ATTEMPT_COUNT = 5;

// A precondition replaces a transaction here, whose query would lock appointments that other requests are changing.
async function refreshCustomerSummary(context: ShopContext, customerId: string, attemptCount = 1): Promise<void> {
  const customer = await getShopCollection(context, 'customers').doc(customerId).get();
  if (!customer.exists) return;
  const appointments = await getShopCollection(context, 'appointments').where('customer_id', '==', customerId).get();
  const fields = { summary: summarizeCustomer(listData(appointments), context.now), updated_at: context.now };
  try {
    await customer.ref.update(encodeFields(fields), { lastUpdateTime: customer.updateTime });
  } catch (error) {
    if (!hasGrpcCode(error, GrpcStatus.FAILED_PRECONDITION) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    await refreshCustomerSummary(context, customerId, attemptCount + 1);
  }
}

/** Runs after a committed change. A failure is logged, not thrown: the change stands, and the next one recomputes. */
export async function refreshCustomerSummaries(
  context: ShopContext,
  customerIds: readonly (string | null)[],
): Promise<void> {
  const uniqueIds = [...new Set(customerIds)].filter((id) => id !== null);
  await Promise.all(
    uniqueIds.map((customerId) =>
      refreshCustomerSummary(context, customerId).catch((error: unknown) => {
        logger.error(`The summary of customer ${customerId} was not updated`, error);
      }),
    ),
  );
}
