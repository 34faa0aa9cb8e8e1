import type { DemoServiceId } from './demo-catalog';
import { DEMO_WORKERS, LENA, MARCO, YUSUF, type DemoWorker } from './demo-team';
import type { RandomSource } from './RandomSource';

export const HISTORY_DAY_COUNT = 56;
const CUSTOMER_COUNT = 200;

// The two lengths are coprime, so pairing them by index repeats no name.
const FIRST_NAMES =
  `Jonas Leo Noah Ben Tom Sam Ali Ravi Eli Felix Emre Lukas Omar Paul Mateo Finn Jan Karim Niko David Anton
  Theo Malik Erik Hugo Amir Oskar Luca Kofi Max Deniz Henri Sofia Jakob Nora Milan Arne Tariq Léon Piotr Ida`.split(
    /\s+/,
  );
const LAST_NAMES =
  `Weber Marin Fischer Okafor Baker Price Rahman Shah Novak Braun Yilmaz Schmidt Haddad Wagner Rossi Becker
  Kowalski Mansour Petrov Cohen Vogel Müller Diallo Lindqvist Moreau Karimi Hartmann Bianchi Mensah Richter Aydin Dubois
  Costa Neumann Berg Horvat Krüger Aziz Lambert Nowak Sommer Nguyen Santos Wolf Demir Lang Jansen`.split(/\s+/);
const NOTES = [
  'Number 2 on the sides, scissors on top.',
  'Sensitive skin: no aftershave.',
  'Likes a low taper and a natural neckline.',
  'Usually five minutes late.',
  'Espresso, no sugar.',
];
const VISIT_INTERVALS_DAYS = [14, 14, 14, 21, 21, 21, 28, 28, 35];

export interface DemoCustomer {
  id: string;
  name: string;
  phone: string;
  email: string | null;
  notes: string;
  worker: DemoWorker;
  serviceIds: DemoServiceId[];
  intervalDays: number;
  /** In days from today. A lapsed customer books nothing after `lastDayOffset`. */
  firstDayOffset: number;
  lastDayOffset: number;
}

/** Comes every six weeks, as a series. */
export const SERIES_CUSTOMER: DemoCustomer = {
  id: 'mia-keller',
  name: 'Mia Keller',
  phone: '+4915100000142',
  email: 'mia.keller@example.com',
  notes: 'Ash brown, 20 vol. Patch test done.',
  worker: LENA,
  serviceIds: ['colour', 'blow-dry'],
  intervalDays: 42,
  firstDayOffset: -42,
  lastDayOffset: -Infinity,
};

export function createDemoCustomers(random: RandomSource): DemoCustomer[] {
  const customers = Array.from({ length: CUSTOMER_COUNT - 1 }, (_, index): DemoCustomer => {
    const name = [FIRST_NAMES, LAST_NAMES].map((names) => names[index % names.length]).join(' ');
    const worker = random.drawItem([...DEMO_WORKERS, ...DEMO_WORKERS, MARCO, MARCO, YUSUF]);
    const intervalDays = random.drawItem(VISIT_INTERVALS_DAYS);
    const emailName = name
      .normalize('NFD')
      .toLowerCase()
      .replace(' ', '.')
      .replaceAll(/[^a-z.]/g, '');
    return {
      id: `customer-${index}`,
      name,
      phone: `+491510000${1000 + index * 37}`,
      email: random.drawBoolean(45) ? `${emailName}@example.com` : null,
      notes: random.drawBoolean(25) ? random.drawItem(NOTES) : '',
      worker,
      serviceIds: random.drawItem(worker.usualBookings),
      intervalDays,
      firstDayOffset: random.drawInteger(intervalDays) - HISTORY_DAY_COUNT,
      lastDayOffset: index % 12 === 11 ? -24 : Infinity,
    };
  });
  return [...customers, SERIES_CUSTOMER];
}
