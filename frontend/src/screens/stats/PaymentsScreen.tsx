import { getPeriod, isAwaitingPayment, type Appointment, type DailyStats, type Sale } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointmentsQuery } from '../../api/appointments';
import { useDaySalesQuery } from '../../api/sales';
import { useDailyStatsQuery } from '../../api/stats';
import { DayTotals } from '../../components/sales/DayTotals';
import { PaymentSheet } from '../../components/sales/PaymentSheet';
import { RecordedSales, UnpaidAppointments } from '../../components/sales/SaleLists';
import { PeriodStepper } from '../../components/stats/PeriodStepper';
import { ReportSkeleton } from '../../components/stats/ReportSkeleton';
import { Button, combineQueries, EmptyState, openSheet, QueryContent, Screen } from '../../components/ui';
import { useCurrentMinute, useToday } from '../../hooks/use-clock';
import { useShop } from '../../hooks/use-shop';
import type { ShopScreenProps } from '../../navigation/routes';

interface DayPaymentsContentProps {
  days: DailyStats[];
  sales: Sale[];
  appointments: Appointment[];
}

function DayPaymentsContent({ days: [day], sales, appointments }: DayPaymentsContentProps): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const unpaid = appointments.filter((appointment) => isAwaitingPayment(appointment, now));
  if (sales.length === 0 && unpaid.length === 0) {
    return (
      <EmptyState illustration="receipt" title={t('sales.day.emptyTitle')} message={t('sales.day.emptyMessage')} />
    );
  }
  return (
    <>
      {day && <DayTotals {...day.payments} />}
      {unpaid.length > 0 && <UnpaidAppointments appointments={unpaid} />}
      {sales.length > 0 && <RecordedSales sales={sales} appointments={appointments} />}
    </>
  );
}

export function PaymentsScreen({ route }: ShopScreenProps<'Payments'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [date, setDate] = useState(route.params?.date ?? today);
  const period = getPeriod('day', date, useShop().week_start);
  const dayQuery = combineQueries({
    days: useDailyStatsQuery(period),
    sales: useDaySalesQuery(date),
    appointments: useAppointmentsQuery(date),
  });

  function sellProduct(): void {
    // A sale of products alone is dated today, so the list moves there to show it.
    setDate(today);
    openSheet(<PaymentSheet appointment={null} />);
  }

  return (
    <Screen
      title={t('sales.day.title')}
      toolbar={<PeriodStepper period={period} onSelectDate={setDate} />}
      footer={<Button icon="add" label={t('sales.sellProduct')} requiresConnection onPress={sellProduct} />}
      onRefresh={dayQuery.refetch}
    >
      <QueryContent query={dayQuery} skeleton={<ReportSkeleton bodyHeights={[14, 190]} />}>
        {(data) => <DayPaymentsContent {...data} />}
      </QueryContent>
    </Screen>
  );
}
