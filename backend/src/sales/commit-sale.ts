import {
  getSaleTotal,
  Refusal,
  summarizeDayPayments,
  type Appointment,
  type Sale,
  type SaleChangeResult,
  type SaleEvent,
} from '@chairday/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { ChangePlan } from '../appointments/appointment-change';
import { commitAppointmentChange } from '../appointments/commit-change';
import type { MemberContext } from '../platform/dependencies';
import { getRequiredData, getShopCollection, listData } from '../platform/firestore';
import { writeIfUnchanged } from '../platform/optimistic-transaction';

const MAX_HISTORY_LENGTH = 50;

export interface SalePlan {
  kind: SaleEvent['kind'];
  sale: Omit<Sale, 'history' | 'version' | 'created_at' | 'updated_at'>;
  /** Null for products alone. */
  appointment: { before: Appointment; after: Appointment } | null;
}

interface SaleChangeRequest {
  changeId: string;
  saleId: string;
  /** Receives the stored sale, if there is one. It runs again when the transaction retries. */
  createPlan: (transaction: Transaction, stored: Sale | undefined) => Promise<SalePlan>;
}

/** Throws unless `sale` is at `expectedVersion` and can still change. */
export function assertSaleVersion(sale: Sale, expectedVersion: number | null): void {
  if (sale.voided) throw new Refusal('sale_voided', `Sale ${sale.id} is voided`);
  if (sale.version !== expectedVersion) {
    const message = `expected_version is ${expectedVersion}, but sale ${sale.id} has version ${sale.version}`;
    throw new Refusal('outdated_copy', message, { sale_id: sale.id });
  }
}

function createNextVersion({ member, now }: MemberContext, changeId: string, plan: SalePlan, stored?: Sale): Sale {
  const event: SaleEvent = {
    change_id: changeId,
    kind: plan.kind,
    actor_email: member.email,
    total_minor: getSaleTotal(plan.sale),
    method: plan.sale.method,
    created_at: now,
  };
  return {
    ...plan.sale,
    history: [...(stored?.history ?? []), event].slice(-MAX_HISTORY_LENGTH),
    version: (stored?.version ?? 0) + 1,
    created_at: stored?.created_at ?? now,
    updated_at: now,
  };
}

async function planWrites(
  transaction: Transaction,
  context: MemberContext,
  { changeId, saleId, createPlan }: SaleChangeRequest,
): Promise<ChangePlan> {
  const sales = getShopCollection(context, 'sales');
  const stored = (await transaction.get(sales.doc(saleId))).data();
  if (stored?.history.some((event) => event.change_id === changeId)) return { changes: [] };

  const plan = await createPlan(transaction, stored);
  const sale = createNextVersion(context, changeId, plan, stored);
  // Every sale of the day rewrites this marker, so it stands in for a lock on the query that follows it.
  const dayMarker = await context.db.doc(`shops/${context.shop.id}/sale_days/${sale.date}`).get();
  const daySales = listData(await sales.where('date', '==', sale.date).get());
  const payments = summarizeDayPayments([...daySales.filter((other) => other.id !== saleId), sale]);
  return {
    changes: plan.appointment ? [{ kind: plan.kind, ...plan.appointment }] : [],
    writeRelatedDocuments: () => {
      transaction.set(sales.doc(saleId), sale);
      writeIfUnchanged(transaction, dayMarker, { change_id: changeId });
      transaction.set(
        getShopCollection(context, 'daily_stats').doc(sale.date),
        { date: sale.date, payments },
        { mergeFields: ['date', 'payments'] },
      );
    },
  };
}

/** The only writer of sales. One transaction stores the sale, its appointment and the day's payment totals. */
export async function commitSaleChange(context: MemberContext, request: SaleChangeRequest): Promise<SaleChangeResult> {
  const { appointments } = await commitAppointmentChange(context, {
    changeId: request.changeId,
    createPlan: (transaction) => planWrites(transaction, context, request),
  });
  const sale = getRequiredData(await getShopCollection(context, 'sales').doc(request.saleId).get());
  return { sale, appointments };
}
