import type { Appointment, Worker } from '@chairday/domain';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/join-details';

interface AppointmentText {
  getCustomerName: (appointment: Appointment) => string;
  getWorkerName: (appointment: Appointment) => string;
  formatServices: (appointment: Appointment) => string;
  formatServicesWithWorker: (appointment: Appointment) => string;
  /** The day, the time and the worker. */
  formatSlot: (appointment: Appointment) => string;
}

/** The phrases with which list rows describe an appointment. */
export function useAppointmentText(workers: readonly Worker[]): AppointmentText {
  const { t } = useTranslation();
  const { formatDay, formatList, formatTime } = useFormatter();
  const today = useToday();
  const getWorkerName = ({ worker_id }: Appointment): string => workers.find(({ id }) => id === worker_id)?.name ?? '';
  const formatServices = ({ services }: Appointment): string => formatList(services.map(({ name }) => name));

  return {
    getWorkerName,
    formatServices,
    getCustomerName: (appointment) => appointment.customer_name ?? t('common.walkIn'),
    formatServicesWithWorker: (appointment) =>
      t('dashboard.servicesWithWorker', { services: formatServices(appointment), worker: getWorkerName(appointment) }),
    formatSlot: (appointment) =>
      joinDetails(
        formatList([formatDay(appointment.date, today), formatTime(appointment.start)]),
        getWorkerName(appointment),
      ),
  };
}
