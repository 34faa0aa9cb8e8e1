import type { RandomSource } from '@chairday/dev/demo-shop/RandomSource';
import {
  isActiveStatus,
  overridableViolationSchema,
  toInstant,
  type Appointment,
  type Product,
  type Service,
  type Worker,
} from '@chairday/domain';
import { handleChangeAppointmentStatus } from '../../src/appointments/change-status';
import { handleMoveAppointments } from '../../src/appointments/move-appointments';
import { handleUndoAppointmentChange } from '../../src/appointments/undo-change';
import type { MemberContext } from '../../src/platform/dependencies';
import {
  createHandlerContext,
  createTestAppointment,
  createTestId,
  listDocuments,
  writeTestDocument,
  type BookableShop,
} from '../support';
import { correctTestSale, recordTestSale, voidTestSale, type SaveSaleRequest } from './test-sales';

/** Both ends of the day, and the hours that a clock change skips or repeats. */
const START_HOURS = [0, 1, 2, 3, 10, 14, 22, 23];

export interface RandomShopSetup {
  testShop: BookableShop;
  dates: string[];
  workers: Worker[];
  services: Service[];
  products: Product[];
}

/** Random operations through the real handlers. Each resolves to false when it has nothing to act on. */
export class RandomShop {
  private createdIds: string[] = [];
  private saleIds: string[] = [];
  private lastChangeId: string | null = null;
  /** After every start, so that each appointment can be completed. */
  private readonly context: MemberContext;

  constructor(
    private readonly setup: RandomShopSetup,
    private readonly random: RandomSource,
  ) {
    this.context = createHandlerContext(setup.testShop, { now: Date.parse('2030-01-01T00:00:00Z') });
  }

  async createAppointment(): Promise<boolean> {
    const { testShop, workers, services } = this.setup;
    const start = this.drawStart();
    const { id } = await createTestAppointment(testShop, {
      start,
      now: start,
      worker: this.random.drawItem(workers),
      service: this.random.drawItem(services),
      status: this.random.drawItem(['pending', 'confirmed', 'confirmed', 'completed'] as const),
    });
    this.createdIds.push(id);
    return true;
  }

  async moveAppointment(): Promise<boolean> {
    const appointment = await this.drawAppointment(({ status }) => isActiveStatus(status));
    if (!appointment) return false;
    const worker_id = this.random.drawItem(this.setup.workers).id;
    const moves = [
      { appointment_id: appointment.id, expected_version: appointment.version, worker_id, start: this.drawStart() },
    ];
    const request = { change_id: createTestId(), moves, overrides: overridableViolationSchema.options };
    this.lastChangeId = (await handleMoveAppointments(this.context, request)).change_id;
    return true;
  }

  async changeStatus(): Promise<boolean> {
    const appointment = await this.drawAppointment(({ status }) => isActiveStatus(status));
    if (!appointment) return false;
    const status = this.random.drawItem(
      appointment.status === 'pending'
        ? (['confirmed', 'cancelled'] as const)
        : (['completed', 'no_show', 'cancelled'] as const),
    );
    const request = { change_id: createTestId(), appointment_ids: [appointment.id], status, scope: 'single' as const };
    this.lastChangeId = (await handleChangeAppointmentStatus(this.context, request)).change_id;
    return true;
  }

  async undoChange(): Promise<boolean> {
    const change_id = this.lastChangeId;
    if (change_id === null) return false;
    this.lastChangeId = null;
    await handleUndoAppointmentChange(this.context, { change_id });
    return true;
  }

  async payAppointment(): Promise<boolean> {
    const appointment = await this.drawAppointment(
      ({ status, sale_id }) => sale_id === null && ['confirmed', 'completed'].includes(status),
    );
    if (!appointment) return false;
    const fields = this.drawSaleFields(appointment.id);
    this.saleIds.push((await recordTestSale(this.setup.testShop, fields, this.context.now)).id);
    return true;
  }

  async sellProducts(): Promise<boolean> {
    this.saleIds.push((await recordTestSale(this.setup.testShop, this.drawSaleFields(null), this.drawStart())).id);
    return true;
  }

  async changeSale(action: 'correct' | 'void'): Promise<boolean> {
    const { testShop } = this.setup;
    const sale = this.drawMatch(this.saleIds, await listDocuments(testShop, 'sales'), ({ voided }) => !voided);
    if (!sale) return false;
    if (action === 'void') await voidTestSale(testShop, sale, this.context.now);
    else await correctTestSale(testShop, sale, this.drawSaleFields(sale.appointment_id), this.context.now);
    return true;
  }

  async changeRates(): Promise<boolean> {
    await writeTestDocument(this.setup.testShop, 'workers', {
      ...this.random.drawItem(this.setup.workers),
      service_commission_percent: this.random.drawInteger(200) / 2,
      product_commission_percent: this.random.drawInteger(30),
    });
    return true;
  }

  private drawStart(): number {
    const minuteOfDay = this.random.drawItem(START_HOURS) * 60 + this.random.drawItem([0, 30]);
    return toInstant(this.random.drawItem(this.setup.dates), minuteOfDay, this.setup.testShop.shop.timezone);
  }

  /** Draws in the order of `ids`, because the stored order follows the ids, which differ between runs. */
  private drawMatch<Item extends { id: string }>(
    ids: string[],
    items: Item[],
    isMatch: (item: Item) => boolean,
  ): Item | null {
    const matches = ids.flatMap((id) => items.filter((item) => item.id === id && isMatch(item)));
    return matches.length === 0 ? null : this.random.drawItem(matches);
  }

  private async drawAppointment(isMatch: (appointment: Appointment) => boolean): Promise<Appointment | null> {
    return this.drawMatch(this.createdIds, await listDocuments(this.setup.testShop, 'appointments'), isMatch);
  }

  private drawSaleFields(appointmentId: string | null): Partial<SaveSaleRequest> {
    const { random, setup } = this;
    const products = setup.products.filter(
      (_, index) => (appointmentId === null && index === 0) || random.drawBoolean(40),
    );
    return {
      appointment_id: appointmentId,
      worker_id: random.drawItem([null, ...setup.workers.map((worker) => worker.id)]),
      products: products.map(({ id }) => ({ product_id: id, quantity: 1 + random.drawInteger(3) })),
      discount_minor: appointmentId === null ? 0 : random.drawItem([0, 333, 2500]),
      tip_minor: random.drawItem([0, 150, 500]),
      method: random.drawItem(['cash', 'card', 'other'] as const),
    };
  }
}
