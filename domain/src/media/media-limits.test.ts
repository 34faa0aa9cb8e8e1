import { fitWithinEdge, isVideoTooLong } from './media-limits';

test.each([
  [
    { width: 4000, height: 3000 },
    { width: 1600, height: 1200 },
  ],
  [
    { width: 3000, height: 4000 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 20000, height: 4 },
    { width: 1600, height: 1 },
  ],
])('fitWithinEdge scales %o to %o', (size, expected) => {
  expect(fitWithinEdge(size, 1600)).toEqual(expected);
});

test('fitWithinEdge does not enlarge a smaller picture', () => {
  expect(fitWithinEdge({ width: 800, height: 600 }, 1600)).toEqual({ width: 800, height: 600 });
});

test.each([
  [60, false],
  [60.4, false],
  [61, true],
])('isVideoTooLong(%d) is %s', (durationS, expected) => {
  expect(isVideoTooLong(durationS)).toBe(expected);
});
