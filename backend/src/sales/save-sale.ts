import {
  isOffered,
  Refusal,
  sumBy,
  toDate,
  type Appointment,
  type RequestOf,
  type Sale,
  type SaleChangeResult,
  type saveSaleOperation,
  type SoldProduct,
} from '@chairday/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { planStatusChange } from '../appointments/change-status';
import type { MemberContext } from '../platform/dependencies';
import { getRequiredData, getShopCollection } from '../platform/firestore';
import { assertSaleVersion, commitSaleChange, type SalePlan } from './commit-sale';

type SaveSaleRequest = RequestOf<typeof saveSaleOperation>;

function assertMatchesStoredSale(request: SaveSaleRequest, stored: Sale | undefined): void {
  if (stored === undefined) {
    if (request.expected_version !== null) throw new Refusal('not_found', `sales/${request.sale_id} does not exist`);
    return;
  }
  assertSaleVersion(stored, request.expected_version);
  if (stored.appointment_id !== request.appointment_id) {
    const message = `appointment_id must be ${stored.appointment_id} for sale ${stored.id}, received ${request.appointment_id}`;
    throw new Refusal('invalid_input', message, { field: 'appointment_id' });
  }
}

/** A product that `stored` already holds keeps its recorded name and price. */
function resolveProducts(
  transaction: Transaction,
  context: MemberContext,
  lines: SaveSaleRequest['products'],
  stored: Sale | undefined,
): Promise<SoldProduct[]> {
  const products = lines.map(async ({ product_id, quantity }) => {
    const sold = stored?.products.find((product) => product.product_id === product_id);
    if (sold) return { ...sold, quantity };
    const product = getRequiredData(await transaction.get(getShopCollection(context, 'products').doc(product_id)));
    const { name, price_minor } = product;
    if (!isOffered(product)) throw new Refusal('product_unavailable', `Product ${product_id} is not offered`, { name });
    return { product_id, name, price_minor, quantity };
  });
  return Promise.all(products);
}

/** A correction keeps the recorded rate, so a later rate does not rewrite past earnings. */
async function resolveCommissionPercent(
  transaction: Transaction,
  context: MemberContext,
  workerId: string | null,
  stored: Sale | undefined,
): Promise<number> {
  if (workerId === null) return 0;
  if (stored?.worker_id === workerId) return stored.product_commission_percent;
  const worker = getRequiredData(await transaction.get(getShopCollection(context, 'workers').doc(workerId)));
  return worker.product_commission_percent;
}

function applyDiscount(appointment: Appointment | undefined, discountMinor: number): number {
  const fullPriceMinor = sumBy(appointment?.services ?? [], (service) => service.price_minor);
  if (discountMinor > fullPriceMinor) {
    const message = `discount_minor must be at most ${fullPriceMinor}, received ${discountMinor}`;
    throw new Refusal('discount_too_large', message);
  }
  return fullPriceMinor - discountMinor;
}

async function planAppointmentPayment(
  transaction: Transaction,
  context: MemberContext,
  { appointment_id, sale_id, discount_minor }: SaveSaleRequest,
): Promise<SalePlan['appointment']> {
  if (appointment_id === null) return null;
  const before = getRequiredData(await transaction.get(getShopCollection(context, 'appointments').doc(appointment_id)));
  if (before.sale_id !== null && before.sale_id !== sale_id) {
    throw new Refusal('already_paid', `Appointment ${appointment_id} already has sale ${before.sale_id}`, {
      sale_id: before.sale_id,
    });
  }
  const completed =
    before.status === 'completed' ? before : (await planStatusChange(transaction, context, before, 'completed')).after;
  return { before, after: { ...completed, sale_id, price_minor: applyDiscount(before, discount_minor) } };
}

async function planSale(
  transaction: Transaction,
  context: MemberContext,
  request: SaveSaleRequest,
  stored: Sale | undefined,
): Promise<SalePlan> {
  assertMatchesStoredSale(request, stored);
  const appointment = await planAppointmentPayment(transaction, context, request);
  const paid = appointment?.after;
  const workerId = paid?.worker_id ?? request.worker_id;
  const [products, commissionPercent] = await Promise.all([
    resolveProducts(transaction, context, request.products, stored),
    resolveCommissionPercent(transaction, context, workerId, stored),
  ]);
  const sale = {
    id: request.sale_id,
    date: paid?.date ?? stored?.date ?? toDate(context.now, context.shop.timezone),
    appointment_id: request.appointment_id,
    worker_id: workerId,
    customer_id: paid?.customer_id ?? null,
    customer_name: paid?.customer_name ?? null,
    services_minor: applyDiscount(paid, request.discount_minor),
    discount_minor: request.discount_minor,
    products,
    product_commission_percent: commissionPercent,
    tip_minor: request.tip_minor,
    method: request.method,
    voided: false,
  };
  return { kind: stored ? 'payment_corrected' : 'payment_recorded', sale, appointment };
}

export function handleSaveSale(context: MemberContext, request: SaveSaleRequest): Promise<SaleChangeResult> {
  return commitSaleChange(context, {
    changeId: request.change_id,
    saleId: request.sale_id,
    createPlan: (transaction, stored) => planSale(transaction, context, request, stored),
  });
}
