import { getSaleTotal, type Appointment, type PaymentMethod, type Sale } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { ListRow, openSheet, Text, type IconName } from '../ui';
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

export function SaleRow({ sale, appointment }: { sale: Sale; appointment: Appointment | null }): ReactNode {
  const { t } = useTranslation();
  const { formatList, formatTime } = useFormatter();
  const productNames = formatList(sale.products.map((product) => product.name));
  const details = [
    formatTime(appointment?.start ?? sale.created_at),
    t(`sales.methods.${sale.method}`),
    sale.version > 1 && t(sale.voided ? 'sales.day.voided' : 'sales.day.corrected'),
  ];
  return (
    <ListRow
      icon={METHOD_ICONS[sale.method]}
      tone={sale.voided ? 'neutral' : 'accent'}
      title={appointment ? (appointment.customer_name ?? t('common.walkIn')) : productNames}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<RowAmount amountMinor={getSaleTotal(sale)} isVoided={sale.voided} />}
      onPress={() => openSheet(<PaymentSheet appointment={appointment} saleId={sale.id} />)}
    />
  );
}

export function UnpaidRow({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { formatList, formatTime } = useFormatter();
  return (
    <ListRow
      icon="add"
      tone="warning"
      title={appointment.customer_name ?? t('common.walkIn')}
      subtitle={`${formatTime(appointment.start)} · ${formatList(appointment.services.map((service) => service.name))}`}
      trailing={<RowAmount amountMinor={appointment.price_minor} />}
      onPress={() => openSheet(<PaymentSheet appointment={appointment} />)}
    />
  );
}

const styles = StyleSheet.create({ voided: { textDecorationLine: 'line-through' } });
