import {
  createNumberInputSchema,
  createOptionalInputSchema,
  createPhoneInputSchema,
  formatPhone,
  saveWorkerOperation,
  type RequestOf,
  type Service,
  type Shop,
  type Worker,
} from '@chairday/domain';
import type { Control } from 'react-hook-form';
import type * as z from 'zod';

type WorkerRequest = RequestOf<typeof saveWorkerOperation>;
type NumberField = 'max_per_day' | 'min_notice_min' | 'service_commission_percent' | 'product_commission_percent';

export type WorkerFormValues = Omit<WorkerRequest, NumberField | 'phone'> & Record<NumberField | 'phone', string>;
export type WorkerFormControl = Control<WorkerFormValues, unknown, WorkerRequest>;

function createZeroDefaultSchema(numberSchema: z.ZodType<number, number>): z.ZodType<number, string> {
  return createOptionalInputSchema(createNumberInputSchema(numberSchema)).transform((value) => value ?? 0);
}

export function createWorkerFormSchema(country: string): z.ZodType<WorkerRequest, WorkerFormValues> {
  const { request } = saveWorkerOperation;
  return request.extend({
    phone: createOptionalInputSchema(createPhoneInputSchema(country)),
    max_per_day: createOptionalInputSchema(createNumberInputSchema(request.shape.max_per_day.unwrap())),
    min_notice_min: createZeroDefaultSchema(request.shape.min_notice_min),
    service_commission_percent: createZeroDefaultSchema(request.shape.service_commission_percent),
    product_commission_percent: createZeroDefaultSchema(request.shape.product_commission_percent),
  });
}

/** A new worker has the shop's opening hours and every service, and so can be booked at once. */
export function createNewWorkerValues(id: string, shop: Shop, services: readonly Service[]): WorkerFormValues {
  return {
    id,
    name: '',
    phone: '',
    photo_url: null,
    working_hours: shop.opening_hours,
    service_ids: services.map((service) => service.id),
    max_per_day: '',
    min_notice_min: '0',
    service_commission_percent: '0',
    product_commission_percent: '0',
  };
}

export function toWorkerFormValues(worker: Worker, services: readonly Service[]): WorkerFormValues {
  return {
    id: worker.id,
    name: worker.name,
    phone: worker.phone === null ? '' : formatPhone(worker.phone),
    photo_url: worker.photo_url,
    working_hours: worker.working_hours,
    service_ids: services.map((service) => service.id).filter((id) => worker.service_ids.includes(id)),
    max_per_day: String(worker.max_per_day ?? ''),
    min_notice_min: String(worker.min_notice_min),
    service_commission_percent: String(worker.service_commission_percent),
    product_commission_percent: String(worker.product_commission_percent),
  };
}
