import { findMiddayTimeZone } from '@chairday/backend/test/support';
import { HOUR_MS } from '@chairday/domain';
import { getTestEnvironment } from '../environments';
import { ensureDemoShop, type DemoShop } from './demo-shop';

const PERIOD_MS = 3 * HOUR_MS;

let demoShop: Promise<DemoShop> | undefined;

/** The demo shop in a zone where it is now between 10:00 and 13:00. One copy serves all runs of a three-hour period. */
export function getMiddayDemoShop(): Promise<DemoShop> {
  const periodIndex = Math.floor(Date.now() / PERIOD_MS);
  return (demoShop ??= ensureDemoShop({
    environment: getTestEnvironment(),
    timeZone: findMiddayTimeZone(periodIndex * PERIOD_MS + HOUR_MS),
    ownerEmail: `owner${periodIndex}@northside.example`,
    managerEmail: `manager${periodIndex}@northside.example`,
  }));
}
