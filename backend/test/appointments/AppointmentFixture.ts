import {
  toDate,
  toClockTime,
  toMinuteOfDay,
  type Appointment,
  type AppointmentChangeResult,
  type changeAppointmentStatusOperation,
  type RequestOf,
  type saveAppointmentOperation,
  type Shop,
  type Worker,
} from '@chairday/domain';
import { handleChangeAppointmentStatus } from '../../src/appointments/change-status';
import { handleMoveAppointments } from '../../src/appointments/move-appointments';
import { handleSaveAppointment } from '../../src/appointments/save-appointment';
import { handleUndoAppointmentChange } from '../../src/appointments/undo-change';
import {
  createAppointmentRequest,
  createDailyHours,
  createHandlerContext,
  createTestCustomer,
  createTestId,
  createTestService,
  createTestShop,
  createTestWorker,
  getShopInstant,
  listDocuments,
  writeTestDocument,
  type BookableShop,
} from '../support';

export const MONDAY = '2027-06-07';
export const TUESDAY = '2027-06-08';
/** Monday 08:00 in Berlin. */
export const MONDAY_MORNING = Date.parse('2027-06-07T06:00:00Z');

type SaveFields = Partial<RequestOf<typeof saveAppointmentOperation>>;
type StatusRequest = RequestOf<typeof changeAppointmentStatusOperation>;
type CallOptions = Parameters<typeof createHandlerContext>[1];

/** Calls the appointment handlers of one shop in process, at `MONDAY_MORNING` unless a call names another time. */
export class AppointmentFixture {
  constructor(readonly testShop: BookableShop) {}

  /** Europe/Berlin, open 09:00-17:00 daily, with one 30-minute service at 20.00. */
  static async create(fields: Partial<Shop> = {}): Promise<AppointmentFixture> {
    const opening_hours = createDailyHours('09:00', '17:00');
    const testShop = await createTestShop({ timezone: 'Europe/Berlin', opening_hours, ...fields });
    const service = await createTestService(testShop, { price_minor: 2000 });
    const [worker, customer] = await Promise.all([createTestWorker(testShop), createTestCustomer(testShop)]);
    return new AppointmentFixture({ ...testShop, service, worker, customer });
  }

  createContext(options?: CallOptions) {
    return createHandlerContext(this.testShop, { now: MONDAY_MORNING, ...options });
  }

  getInstant(clockTime: string, date = MONDAY): number {
    return getShopInstant(this.testShop, clockTime, date);
  }

  updateWorker(fields: Partial<Worker>): Promise<Worker> {
    return writeTestDocument(this.testShop, 'workers', { ...this.testShop.worker, ...fields });
  }

  save(start: number, fields: SaveFields = {}, options?: CallOptions): Promise<AppointmentChangeResult> {
    const request = createAppointmentRequest(this.testShop, { start, ...fields });
    return handleSaveAppointment(this.createContext(options), request);
  }

  async book(clockTime: string, fields: SaveFields = {}, date = MONDAY): Promise<Appointment> {
    return (await this.save(this.getInstant(clockTime, date), fields)).appointments[0];
  }

  bookWeekly(clockTime: string, count: number, fields: SaveFields = {}): Promise<AppointmentChangeResult> {
    return this.save(this.getInstant(clockTime), { recurrence: { interval_weeks: 1, until: null, count }, ...fields });
  }

  edit(appointment: Appointment, fields: SaveFields, options?: CallOptions): Promise<AppointmentChangeResult> {
    const { id, version, start, worker_id, notes, services } = appointment;
    const service_ids = services.map((service) => service.service_id);
    const currentFields = { appointment_id: id, expected_version: version, worker_id, notes, service_ids };
    return this.save(start, { ...currentFields, ...fields }, options);
  }

  move({ id, version, worker_id }: Appointment, start: number, workerId = worker_id): Promise<AppointmentChangeResult> {
    const moves = [{ appointment_id: id, expected_version: version, worker_id: workerId, start }];
    return handleMoveAppointments(this.createContext(), { change_id: createTestId(), moves, overrides: [] });
  }

  changeStatus(
    appointments: Appointment[],
    status: StatusRequest['status'],
    { scope = 'single', ...options }: CallOptions & { scope?: StatusRequest['scope'] } = {},
  ): Promise<AppointmentChangeResult> {
    const request = { change_id: createTestId(), appointment_ids: appointments.map(({ id }) => id), status, scope };
    return handleChangeAppointmentStatus(this.createContext(options), request);
  }

  undo({ change_id }: Pick<AppointmentChangeResult, 'change_id'>, options?: CallOptions) {
    return handleUndoAppointmentChange(this.createContext(options), { change_id });
  }

  async listAppointments(): Promise<Appointment[]> {
    return (await listDocuments(this.testShop, 'appointments')).sort((first, second) => first.start - second.start);
  }

  /** Each stored appointment as "2027-06-07 10:00 confirmed", by start. */
  async describeSchedule(): Promise<string[]> {
    const { timezone } = this.testShop.shop;
    return (await this.listAppointments()).map(
      ({ start, status }) => `${toDate(start, timezone)} ${toClockTime(toMinuteOfDay(start, timezone))} ${status}`,
    );
  }
}
