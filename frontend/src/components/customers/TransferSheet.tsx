import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useShopNavigation } from '../../navigation/routes';
import { useColors } from '../../theme';
import { closeAllSheets, ListCard, ListRow, openSheet, Sheet } from '../ui';
import { AppointmentExportSheet } from './AppointmentExportSheet';
import { useCsvExport } from './use-csv-export';

export function TransferSheet(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useShopNavigation();
  const { customersExport } = useCsvExport();

  return (
    <Sheet title={t('customers.transfer.title')}>
      <ListCard>
        <ListRow
          icon="download-outline"
          title={t('customers.import.title')}
          subtitle={t('customers.transfer.importHint')}
          requiresConnection
          onPress={() => {
            closeAllSheets();
            navigation.navigate('CustomerImport');
          }}
        />
        <ListRow
          icon="people-outline"
          title={t('customers.transfer.exportCustomers')}
          subtitle={t('customers.transfer.exportCustomersHint')}
          trailing={customersExport.isPending ? <ActivityIndicator aria-hidden color={colors.accent} /> : undefined}
          isDisabled={customersExport.isPending}
          requiresConnection
          onPress={() => customersExport.mutate()}
        />
        <ListRow
          icon="calendar-outline"
          title={t('customers.transfer.exportAppointments')}
          subtitle={t('customers.transfer.exportAppointmentsHint')}
          requiresConnection
          onPress={() => {
            closeAllSheets();
            openSheet(<AppointmentExportSheet />);
          }}
        />
      </ListCard>
    </Sheet>
  );
}
