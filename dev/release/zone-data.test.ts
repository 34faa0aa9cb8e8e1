import zoneData from '@chairday/domain/src/time/zone-data.json';
import moment from 'moment-timezone';

test('zone-data.json is current with moment-timezone; dev/scripts/generate-zone-data.ts updates it', () => {
  expect(zoneData.version).toBe(moment.tz.dataVersion);
});
