import { getSaleTotal, type Appointment } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaleQuery } from '../../api/sales';
import { useFormatter } from '../../hooks/use-formatter';
import { PaymentSheet } from '../sales/PaymentSheet';
import { ListRow, openSheet } from '../ui';

export function PaymentRow({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { data: sale } = useSaleQuery(appointment.sale_id);
  const isPaid = appointment.sale_id !== null;
  const paidTitle = sale
    ? t('booking.detail.paidAmount', { amount: formatMoney(getSaleTotal(sale)) })
    : t('booking.detail.paid');
  const unpaidHint = t(
    appointment.status === 'completed' ? 'booking.detail.unpaid' : 'booking.detail.paymentCompletes',
  );
  return (
    <ListRow
      icon="card-outline"
      title={isPaid ? paidTitle : t('booking.addPayment')}
      subtitle={isPaid ? t('booking.detail.seePayment') : unpaidHint}
      requiresConnection={!isPaid}
      onPress={() => openSheet(<PaymentSheet appointment={appointment} />)}
    />
  );
}
