import type { Appointment } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaleQuery } from '../../api/sales';
import { useWorkersQuery } from '../../api/workers';
import { Notice, QueryContent, Sheet } from '../ui';
import { PaymentForm } from './PaymentForm';
import { SaleHistory } from './SaleHistory';

interface PaymentSheetProps {
  /** Null sells products alone. */
  appointment: Appointment | null;
  /** The sale to correct or void. The default is the appointment's own. */
  saleId?: string;
}

function usePaymentTitle(appointment: Appointment | null): string {
  const { t } = useTranslation();
  const worker = useWorkersQuery().data?.find(({ id }) => id === appointment?.worker_id);
  if (appointment === null) return t('sales.productSale');
  const customer = appointment.customer_name ?? t('common.walkIn');
  return worker ? t('sales.titleWithWorker', { customer, worker: worker.name }) : customer;
}

export function PaymentSheet({ appointment, saleId: initialSaleId }: PaymentSheetProps): ReactNode {
  const { t } = useTranslation();
  const title = usePaymentTitle(appointment);
  const [saleId, setSaleId] = useState(initialSaleId ?? appointment?.sale_id ?? null);
  const saleQuery = useSaleQuery(saleId);
  const sale = saleQuery.data;
  const formProps = { title, appointment, onConflict: setSaleId };

  if (saleId === null) return <PaymentForm {...formProps} sale={null} />;
  // The key makes the form show the current values after another device has changed the sale.
  if (sale && !sale.voided) return <PaymentForm key={sale.version} {...formProps} sale={sale} />;
  return (
    <Sheet title={title}>
      <QueryContent query={saleQuery}>
        {(voidedSale) => (
          <>
            <Notice tone="neutral" message={t('sales.refusals.sale_voided')} />
            <SaleHistory sale={voidedSale} />
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}
