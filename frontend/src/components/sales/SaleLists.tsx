import { getSaleTotal, sumBy, type Appointment, type PaymentMethod, type Sale } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/join-details';
import { ListCard, ListRow, openSheet, Section, Text, type IconName } from '../ui';
import { PaymentSheet } from './PaymentSheet';

const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash-outline',
  card: 'card-outline',
  other: 'wallet-outline',
};

function RowAmount({ amountMinor, isVoided = false }: { amountMinor: number; isVoided?: boolean }): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <Text
      variant="strong"
      color={isVoided ? 'textSecondary' : 'textPrimary'}
      isTabular
      style={isVoided && styles.voided}
    >
      {formatMoney(amountMinor)}
    </Text>
  );
}

interface SaleRowProps {
  sale: Sale;
  appointment: Appointment | null;
  /** The start of the appointment, or when products alone were sold. */
  instant: number;
}

function SaleRow({ sale, appointment, instant }: SaleRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatList, formatTime } = useFormatter();
  const productNames = formatList(sale.products.map((product) => product.name));
  const details = joinDetails(
    formatTime(instant),
    t(`sales.methods.${sale.method}`),
    sale.version > 1 && t(sale.voided ? 'sales.day.voided' : 'sales.day.corrected'),
  );
  return (
    <ListRow
      icon={METHOD_ICONS[sale.method]}
      tone={sale.voided ? 'neutral' : 'accent'}
      title={appointment ? (appointment.customer_name ?? t('common.walkIn')) : productNames}
      subtitle={details}
      trailing={<RowAmount amountMinor={getSaleTotal(sale)} isVoided={sale.voided} />}
      onPress={() => openSheet(<PaymentSheet appointment={appointment} saleId={sale.id} />)}
    />
  );
}

function UnpaidRow({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { formatList, formatTime } = useFormatter();
  return (
    <ListRow
      icon="add"
      tone="warning"
      title={appointment.customer_name ?? t('common.walkIn')}
      subtitle={joinDetails(
        formatTime(appointment.start),
        formatList(appointment.services.map((service) => service.name)),
      )}
      trailing={<RowAmount amountMinor={appointment.price_minor} />}
      onPress={() => openSheet(<PaymentSheet appointment={appointment} />)}
    />
  );
}

/** The latest first. `appointments` are those of the same date. */
export function RecordedSales({ sales, appointments }: { sales: Sale[]; appointments: Appointment[] }): ReactNode {
  const { t } = useTranslation();
  const rows = sales
    .map((sale) => {
      const appointment = appointments.find(({ id }) => id === sale.appointment_id) ?? null;
      return { sale, appointment, instant: appointment?.start ?? sale.created_at };
    })
    .sort((first, second) => second.instant - first.instant);
  return (
    <Section title={t('sales.day.recorded')}>
      <ListCard>
        {rows.map((row) => (
          <SaleRow key={row.sale.id} {...row} />
        ))}
      </ListCard>
    </Section>
  );
}

export function UnpaidAppointments({ appointments }: { appointments: Appointment[] }): ReactNode {
  const { t } = useTranslation();
  const totalMinor = sumBy(appointments, (appointment) => appointment.price_minor);
  return (
    <Section title={t('sales.day.unpaid')} action={<RowAmount amountMinor={totalMinor} />}>
      <ListCard>
        {appointments.map((appointment) => (
          <UnpaidRow key={appointment.id} appointment={appointment} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ voided: { textDecorationLine: 'line-through' } });
