import { DEMO_SERVICES, type DemoServiceId } from './demo-catalog';

export const LUNCH_DURATION_MIN = 45;

export interface DemoWorker {
  id: string;
  name: string;
  phone: string;
  hours: { start: string; end: string };
  lunchTime: string;
  serviceIds: DemoServiceId[];
  commissionPercent: number;
  /** What this worker's customers book, the popular choices repeated. */
  usualBookings: DemoServiceId[][];
}

function listServicesExcept(categoryId: string): DemoServiceId[] {
  return DEMO_SERVICES.filter((service) => service.category_id !== categoryId).map((service) => service.id);
}

export const MARCO: DemoWorker = {
  id: 'marco',
  name: 'Marco',
  phone: '+4915100000901',
  hours: { start: '09:00', end: '18:00' },
  lunchTime: '12:30',
  serviceIds: listServicesExcept('colour'),
  commissionPercent: 45,
  usualBookings: [['skin-fade'], ['skin-fade'], ['classic-cut'], ['cut-and-beard'], ['classic-cut', 'beard-trim']],
};

export const LENA: DemoWorker = {
  id: 'lena',
  name: 'Lena',
  phone: '+4915100000902',
  hours: { start: '09:00', end: '18:00' },
  lunchTime: '13:00',
  serviceIds: listServicesExcept('beard'),
  commissionPercent: 45,
  usualBookings: [
    ['classic-cut'],
    ['classic-cut'],
    ['scissor-cut'],
    ['scissor-cut'],
    ['classic-cut', 'grey-blending'],
    ['colour'],
  ],
};

export const YUSUF: DemoWorker = {
  id: 'yusuf',
  name: 'Yusuf',
  phone: '+4915100000903',
  hours: { start: '10:00', end: '19:00' },
  lunchTime: '14:00',
  serviceIds: listServicesExcept('colour'),
  commissionPercent: 40,
  usualBookings: [['skin-fade'], ['skin-fade'], ['hot-towel-shave'], ['cut-and-beard'], ['beard-shape'], ['kids-cut']],
};

const DANI: DemoWorker = {
  id: 'dani',
  name: 'Dani',
  phone: '+4915100000904',
  hours: { start: '11:00', end: '19:00' },
  lunchTime: '14:30',
  serviceIds: listServicesExcept('colour'),
  commissionPercent: 35,
  usualBookings: [['classic-cut'], ['classic-cut'], ['skin-fade'], ['buzz-cut', 'beard-trim'], ['kids-cut']],
};

export const DEMO_WORKERS = [MARCO, LENA, YUSUF, DANI];

/** In days from today, both inclusive. */
export const DEMO_ABSENCE = { worker: DANI, firstDayOffset: 4, lastDayOffset: 6, note: 'Barber academy course' };
