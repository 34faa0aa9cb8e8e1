import { createAppointmentsCsv, createCustomersCsv, type DateRange, type ExportColumn } from '@chairday/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { readAllCustomers, readPeriodAppointments } from '../../api/customer-export';
import { useShopScope } from '../../api/shop-scope';
import { useToday } from '../../hooks/use-clock';
import { useShop } from '../../hooks/use-shop';
import { useServices } from '../../services/app-services';
import { showToast } from '../ui';

interface CsvExport {
  customersExport: UseMutationResult<void, Error, void>;
  appointmentsExport: UseMutationResult<void, Error, DateRange>;
}

/** Each export reads its rows, then offers the file through the share sheet. */
export function useCsvExport(): CsvExport {
  const { t } = useTranslation();
  const { fileService } = useServices();
  const scope = useShopScope();
  const shop = useShop();
  const today = useToday();
  const getColumnTitle = (column: ExportColumn): string =>
    t(`customers.exportColumns.${column}`, { currency: shop.currency });

  function shareFile(fileName: string, text: string): Promise<void> {
    return fileService
      .shareCsvFile(fileName, text)
      .catch(() => showToast({ message: t('customers.transfer.shareFailed'), isError: true }));
  }

  async function exportCustomers(): Promise<void> {
    const customers = await readAllCustomers(scope);
    if (customers.length === 0) showToast({ message: t('customers.transfer.noCustomers') });
    else await shareFile(`customers-${today}.csv`, createCustomersCsv(customers, shop, getColumnTitle));
  }

  async function exportAppointments(period: DateRange): Promise<void> {
    const { appointments, workers } = await readPeriodAppointments(scope, period, shop.timezone);
    if (appointments.length === 0) {
      showToast({ message: t('customers.transfer.noAppointments') });
      return;
    }
    const text = createAppointmentsCsv(appointments, shop, {
      getColumnTitle,
      getWorkerName: (workerId) => workers.find(({ id }) => id === workerId)?.name ?? '',
      getStatusName: (status) => t(`common.status.${status}`),
    });
    await shareFile(`appointments-${period.firstDate}-to-${period.lastDate}.csv`, text);
  }

  return {
    customersExport: useMutation({ mutationFn: exportCustomers }),
    appointmentsExport: useMutation({ mutationFn: exportAppointments }),
  };
}
