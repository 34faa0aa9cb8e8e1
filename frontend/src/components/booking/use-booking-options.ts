import { isOffered, toBookedService, type Appointment, type BookedService, type Worker } from '@chairday/domain';
import { useServicesQuery } from '../../api/catalog';
import { useWorkersQuery } from '../../api/workers';
import { combineQueries, type QueryState } from '../ui';

export interface BookingOptions {
  services: BookedService[];
  workers: Worker[];
}

/** The services and workers that can be chosen. Those of `edited` stay available, with their booked prices. */
export function useBookingOptions(edited: Appointment | null): QueryState<BookingOptions> {
  const query = combineQueries({ services: useServicesQuery(), workers: useWorkersQuery() });
  const bookedServices = edited?.services ?? [];
  const data = query.data && {
    services: [
      ...bookedServices,
      ...query.data.services
        .filter((service) => isOffered(service) && !bookedServices.some((item) => item.service_id === service.id))
        .map(toBookedService),
    ],
    workers: query.data.workers.filter((worker) => worker.active || worker.id === edited?.worker_id),
  };
  return { ...query, data };
}

/** The options among `serviceIds`, in that order. Until a choice is made, a shop's only service is selected. */
export function listSelectedServices(
  options: BookingOptions | undefined,
  serviceIds: string[] | null,
): BookedService[] {
  const services = options?.services ?? [];
  if (serviceIds === null) return services.length === 1 ? services : [];
  return serviceIds.flatMap((id) => services.find((service) => service.service_id === id) ?? []);
}

export function canBook(options: BookingOptions | undefined): boolean {
  return options !== undefined && options.services.length > 0 && options.workers.length > 0;
}
