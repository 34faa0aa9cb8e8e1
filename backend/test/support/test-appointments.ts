import {
  overridableViolationSchema,
  type Appointment,
  type AppointmentSource,
  type AppointmentStatus,
  type Customer,
  type Recurrence,
  type RequestOf,
  type saveAppointmentOperation,
  type Service,
  type Shop,
  type Worker,
} from '@chairday/domain';
import { handleChangeAppointmentStatus } from '../../src/appointments/change-status';
import { commitAppointmentChange } from '../../src/appointments/commit-change';
import { planCreation } from '../../src/appointments/plan-creation';
import { getIsolatedProject, getLiveProject } from './projects';
import { createTestCustomer, createTestService, createTestWorker, readDocument } from './test-documents';
import { createHandlerContext, createTestShop, type TestShop } from './test-shop';
import { createTestId } from './test-values';

export interface BookableShop extends TestShop {
  service: Service;
  worker: Worker;
  customer: Customer;
}

/** A test shop with the default service, worker and customer. */
export async function createBookableShop(
  fields: Partial<Shop> = {},
  project = getIsolatedProject(),
): Promise<BookableShop> {
  const testShop = await createTestShop(fields, project);
  const service = await createTestService(testShop);
  const [worker, customer] = await Promise.all([createTestWorker(testShop), createTestCustomer(testShop)]);
  return { ...testShop, service, worker, customer };
}

export function createLiveBookableShop(fields: Partial<Shop> = {}): Promise<BookableShop> {
  return createBookableShop(fields, getLiveProject());
}

type SaveAppointmentRequest = RequestOf<typeof saveAppointmentOperation>;

/** A `saveAppointment` request that creates an appointment for the shop's service, worker and customer. */
export function createAppointmentRequest(
  { service, worker, customer }: BookableShop,
  fields: Pick<SaveAppointmentRequest, 'start'> & Partial<SaveAppointmentRequest>,
): SaveAppointmentRequest {
  return {
    change_id: createTestId(),
    appointment_id: createTestId(),
    expected_version: null,
    customer: { kind: 'existing', customer_id: customer.id },
    service_ids: [service.id],
    worker_id: worker.id,
    notes: '',
    recurrence: null,
    scope: 'single',
    overrides: [],
    ...fields,
  };
}

interface TestAppointmentOptions extends Partial<Pick<BookableShop, 'service' | 'worker' | 'customer'>> {
  start: number;
  status?: AppointmentStatus;
  source?: AppointmentSource;
  notes?: string;
  recurrence?: Recurrence;
  /** When it is booked. The default is the real time, or `start` if that has passed. */
  now?: number;
}

/** Books through the real write path, in the past too, and returns the (first) appointment in `status`. */
export async function createTestAppointment(
  bookableShop: BookableShop,
  options: TestAppointmentOptions,
): Promise<Appointment> {
  const { start, status = 'confirmed', notes = '', recurrence = null, now = Math.min(Date.now(), start) } = options;
  const isPending = status === 'pending';
  const { source = isPending ? 'guest' : 'admin' } = options;
  const overrides = overridableViolationSchema.options;
  const request = createAppointmentRequest({ ...bookableShop, ...options }, { start, notes, recurrence, overrides });
  const { member, ...context } = createHandlerContext(bookableShop, { now });
  const bookingContext = {
    ...context,
    shop: { ...context.shop, confirm_mode: isPending ? ('manual' as const) : ('auto' as const) },
    member: source === 'admin' ? member : undefined,
  };
  await commitAppointmentChange(bookingContext, {
    changeId: request.change_id,
    createPlan: (transaction) => planCreation(transaction, bookingContext, request, source),
  });

  if (status !== 'pending' && status !== 'confirmed') {
    await handleChangeAppointmentStatus(
      { ...context, member, now: status === 'cancelled' ? now : Math.max(now, start) },
      { change_id: createTestId(), appointment_ids: [request.appointment_id], status, scope: 'single' },
    );
  }
  return readDocument(bookableShop, 'appointments', request.appointment_id);
}
