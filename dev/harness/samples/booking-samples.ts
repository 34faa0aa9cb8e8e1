import {
  createAppointmentRequest,
  createTestCustomer,
  createTestId,
  createTestPhone,
  createTestProduct,
} from '@chairday/backend/test/support';
import * as domain from '@chairday/domain';
import { defineSample, type SampleContext } from '../operation-sample';
import {
  createFailedMessage,
  createFutureAppointment,
  createStartedAppointment,
  takeFutureStart,
} from '../sample-data';

async function createCancellation(
  context: SampleContext,
): Promise<domain.RequestOf<typeof domain.changeAppointmentStatusOperation>> {
  const { id } = await createFutureAppointment(context);
  return { change_id: createTestId(), appointment_ids: [id], status: 'cancelled', scope: 'single' };
}

async function createSale(context: SampleContext): Promise<domain.RequestOf<typeof domain.saveSaleOperation>> {
  return {
    change_id: createTestId(),
    sale_id: createTestId(),
    expected_version: null,
    appointment_id: (await createStartedAppointment(context)).id,
    worker_id: context.worker.id,
    products: [{ product_id: (await createTestProduct(context)).id, quantity: 1 }],
    discount_minor: 100,
    tip_minor: 200,
    method: 'cash',
  };
}

async function createCustomerWithVisit(context: SampleContext): Promise<string> {
  const customer = await createTestCustomer(context);
  await createFutureAppointment({ ...context, customer });
  return customer.id;
}

function createCustomerDetails(): domain.CustomerDetails {
  return { name: 'Ida Lund', phone: createTestPhone(), email: 'ida@example.com', notes: 'Short sides' };
}

export const BOOKING_SAMPLES = [
  defineSample(domain.saveAppointmentOperation, (context) =>
    createAppointmentRequest(context, { start: takeFutureStart(context) }),
  ),
  defineSample(domain.saveAppointmentOperation, (context) =>
    createAppointmentRequest(context, {
      start: takeFutureStart(context),
      customer: { kind: 'guest', name: 'Nora Berg', phone: createTestPhone() },
      recurrence: { interval_weeks: 8, until: null, count: 4 },
    }),
  ),
  defineSample(domain.moveAppointmentsOperation, async (context) => {
    const { id, version, worker_id } = await createFutureAppointment(context);
    const move = { appointment_id: id, expected_version: version, worker_id, start: takeFutureStart(context) };
    return { change_id: createTestId(), moves: [move], overrides: [] };
  }),
  defineSample(domain.changeAppointmentStatusOperation, createCancellation),
  defineSample(domain.undoAppointmentChangeOperation, async (context) => {
    const { change_id } = await context.call(
      domain.changeAppointmentStatusOperation,
      await createCancellation(context),
    );
    return { change_id };
  }),
  defineSample(domain.saveSaleOperation, createSale),
  defineSample(domain.voidSaleOperation, async (context) => {
    const { sale } = await context.call(domain.saveSaleOperation, await createSale(context));
    return { change_id: createTestId(), sale_id: sale.id, expected_version: sale.version };
  }),
  defineSample(domain.retryMessageOperation, createFailedMessage),
  defineSample(domain.composeMessageOperation, createFailedMessage),
  defineSample(domain.resolveFailedMessageOperation, async (context) => ({
    ...(await createFailedMessage(context)),
    resolution: 'dismissed' as const,
  })),
  defineSample(domain.saveCustomerOperation, async (context) => {
    const customer = await createTestCustomer(context);
    await createFutureAppointment({ ...context, customer });
    const expected_details = domain.getCustomerDetails(customer);
    return { customer_id: customer.id, details: createCustomerDetails(), expected_details };
  }),
  defineSample(domain.setCustomerBlockedOperation, async (context) => ({
    customer_id: (await createTestCustomer(context)).id,
    online_booking_blocked: true,
  })),
  defineSample(domain.setPortalAccessOperation, async (context) => ({
    customer_id: (await createTestCustomer(context)).id,
    enabled: true,
  })),
  defineSample(domain.mergeCustomersOperation, async (context) => ({
    kept_id: await createCustomerWithVisit(context),
    removed_id: await createCustomerWithVisit(context),
  })),
  defineSample(domain.eraseCustomerOperation, async (context) => ({
    customer_id: await createCustomerWithVisit(context),
  })),
  defineSample(domain.previewCustomerImportOperation, () => ({
    file_name: 'customers.csv',
    content_base64: Buffer.from(`Name,Phone\nOle Dahl,${createTestPhone()}\n`).toString('base64'),
    mapping: null,
  })),
  defineSample(domain.importCustomersOperation, () => ({ customers: [createCustomerDetails()] })),
];
