import { runInThisContext } from 'node:vm';

/** Each zone with its `getTimezoneOffset` in June 2027. */
const PROCESS_TIME_ZONES = [
  ['UTC', 0],
  ['America/Los_Angeles', 420],
  ['Asia/Kathmandu', -345],
  ['Pacific/Kiritimati', -840],
] as const;

/** Runs the tests that `defineTests` declares once in each of several time zones of the process. */
export function describeInProcessTimeZones(title: string, defineTests: () => void): void {
  // Jest gives a test a copy of process.env, and only the real one changes the zone of Date.
  const environment: NodeJS.ProcessEnv = runInThisContext('process.env');

  describe.each(PROCESS_TIME_ZONES)(`${title}, with TZ=%s`, (timeZone, offsetMin) => {
    const originalTimeZone = environment.TZ;
    beforeAll(() => {
      environment.TZ = timeZone;
      expect(new Date('2027-06-07').getTimezoneOffset()).toBe(offsetMin);
    });
    afterAll(() => {
      if (originalTimeZone === undefined) delete environment.TZ;
      else environment.TZ = originalTimeZone;
    });
    defineTests();
  });
}
