import * as domain from '@chairday/domain';
import { OPERATION_SAMPLES } from '.';

test('every operation has a sample request for the benchmark and the stress test', () => {
  const sampledOperations = OPERATION_SAMPLES.map((sample) => sample.operation);
  const missingNames = Object.entries(domain)
    .filter(([name, value]) => name.endsWith('Operation') && typeof value === 'object')
    .filter(([, operation]) => !sampledOperations.includes(operation))
    .map(([name]) => name);

  expect(missingNames).toEqual([]);
});
