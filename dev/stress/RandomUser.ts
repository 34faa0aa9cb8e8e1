import {
  createAppointmentRequest,
  createTestId,
  createTestPhone,
  getShopInstant,
} from '@chairday/backend/test/support';
import * as domain from '@chairday/domain';
import type { RandomSource } from '../demo-shop/RandomSource';
import { createGuestBooking } from '../harness/portal-requests';
import type { Ledger } from './Ledger';
import type { StressClient } from './StressClient';
import type { StressShop } from './stress-shop';

const PAST_DAY_COUNT = 5;
const FUTURE_DAY_COUNT = 14;
const STARTS_PER_DAY = 33;
const overrides = domain.overridableViolationSchema.options;

interface GuestBooking {
  name: string;
  path: string;
  start: number;
}

/** Acts at random as a member or an online guest. Members share the ledger's appointments, so their changes collide. */
export class RandomUser {
  private readonly guestBookings: GuestBooking[] = [];

  constructor(
    private readonly testShop: StressShop,
    private readonly client: StressClient,
    private readonly ledger: Ledger,
    private readonly random: RandomSource,
  ) {}

  runOperation(): Promise<void> {
    const appointments = [...this.ledger.appointments.values()].filter(({ status }) => domain.isActiveStatus(status));
    const percentile = this.random.drawInteger(100);
    if (percentile < 35 || appointments.length === 0) return this.book();
    if (percentile < 48) return this.bookOnline();
    if (percentile < 55) return this.changeOnline();
    const appointment = this.random.drawItem(appointments);
    if (percentile < 70) return this.move(appointment);
    if (percentile < 77) return this.edit(appointment);
    if (percentile < 90) return this.changeStatus(appointment);
    return percentile < 97 ? this.pay(appointment) : this.voidPayment();
  }

  private drawStart(isPast = false): number {
    const dayOffset = isPast
      ? -1 - this.random.drawInteger(PAST_DAY_COUNT)
      : 1 + this.random.drawInteger(FUTURE_DAY_COUNT);
    const offsetMin = this.random.drawInteger(STARTS_PER_DAY) * domain.SLOT_STEP_MIN;
    return getShopInstant(this.testShop, '09:00', dayOffset) + offsetMin * domain.MINUTE_MS;
  }

  /** The shop with a random worker, service and customer as its defaults. */
  private drawChoices(): StressShop {
    const { testShop, random } = this;
    return {
      ...testShop,
      worker: random.drawItem(testShop.workers),
      service: random.drawItem(testShop.services),
      customer: random.drawItem(testShop.customers),
    };
  }

  private async save(request: domain.RequestOf<typeof domain.saveAppointmentOperation>): Promise<void> {
    this.ledger.recordReply(request.change_id, await this.client.call(domain.saveAppointmentOperation, request));
  }

  private book(): Promise<void> {
    const { random } = this;
    const guest = { kind: 'guest' as const, name: 'Walk-in guest', phone: createTestPhone() };
    return this.save(
      createAppointmentRequest(this.drawChoices(), {
        start: this.drawStart(random.drawBoolean(30)),
        overrides,
        recurrence: random.drawBoolean(5) ? { interval_weeks: 1, until: null, count: 3 } : null,
        ...(random.drawBoolean(20) && { customer: guest }),
      }),
    );
  }

  private edit({ id, version, start, worker_id }: domain.Appointment): Promise<void> {
    const fields = {
      appointment_id: id,
      expected_version: version,
      start,
      worker_id,
      overrides,
      notes: createTestId(),
    };
    return this.save(createAppointmentRequest(this.drawChoices(), { ...fields, scope: 'following' }));
  }

  private async move({ id, version, start }: domain.Appointment): Promise<void> {
    const target = { worker_id: this.drawChoices().worker.id, start: this.drawStart(start < Date.now()) };
    const moves = [{ appointment_id: id, expected_version: version, ...target }];
    const change_id = createTestId();
    const reply = await this.client.call(domain.moveAppointmentsOperation, { change_id, moves, overrides });
    this.ledger.recordReply(change_id, reply);
    await this.undoAtRandom(change_id);
  }

  private async changeStatus({ id, start }: domain.Appointment): Promise<void> {
    const status = start < Date.now() ? this.random.drawItem(['completed', 'no_show'] as const) : 'cancelled';
    const change_id = createTestId();
    const reply = await this.client.call(domain.changeAppointmentStatusOperation, {
      change_id,
      appointment_ids: [id],
      status,
      scope: 'single',
    });
    this.ledger.recordReply(change_id, reply);
    await this.undoAtRandom(change_id);
  }

  private async undoAtRandom(change_id: string): Promise<void> {
    if (!this.random.drawBoolean(20)) return;
    const reply = await this.client.call(domain.undoAppointmentChangeOperation, { change_id });
    this.ledger.recordReply(`undo-${change_id}`, reply);
  }

  /** A future appointment cannot be paid, so its worker sells a product alone. */
  private async pay({ id, start, worker_id }: domain.Appointment): Promise<void> {
    const isStarted = start < Date.now();
    const change_id = createTestId();
    const reply = await this.client.call(domain.saveSaleOperation, {
      change_id,
      sale_id: createTestId(),
      expected_version: null,
      appointment_id: isStarted ? id : null,
      worker_id,
      products: [{ product_id: this.testShop.product.id, quantity: 1 + this.random.drawInteger(2) }],
      discount_minor: isStarted ? this.random.drawInteger(500) : 0,
      tip_minor: this.random.drawInteger(500),
      method: this.random.drawItem(domain.paymentMethodSchema.options),
    });
    this.ledger.recordReply(change_id, reply);
  }

  private async voidPayment(): Promise<void> {
    if (this.ledger.sales.size === 0) return this.book();
    const { id, version } = this.random.drawItem([...this.ledger.sales.values()]);
    const request = { change_id: createTestId(), sale_id: id, expected_version: version };
    this.ledger.recordReply(request.change_id, await this.client.call(domain.voidSaleOperation, request));
  }

  private async bookOnline(): Promise<void> {
    const name = `Guest ${createTestId()}`;
    const start = this.drawStart();
    const { status, redirectPath } = await this.client.submitForm(
      createGuestBooking(this.drawChoices(), start, { name }),
    );
    this.ledger.recordPortalStatus(name, status);
    if (redirectPath !== undefined) this.guestBookings.push({ name, path: redirectPath, start });
  }

  /** Each online booking is moved or cancelled at most once. */
  private async changeOnline(): Promise<void> {
    const booking = this.guestBookings.shift();
    if (booking === undefined) return this.bookOnline();
    const start = this.drawStart();
    const action = start !== booking.start && this.random.drawBoolean(60) ? 'reschedule' : 'cancel';
    const { status } = await this.client.submitForm({
      path: `${booking.path}/${action}`,
      form: { start: String(start) },
    });
    this.ledger.recordPortalStatus(booking.name, status);
  }
}
