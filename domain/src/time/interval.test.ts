import { isOverlapping, subtractIntervals } from './interval';

test('intervals that only touch do not overlap', () => {
  expect(isOverlapping({ start: 0, end: 10 }, { start: 10, end: 20 })).toBe(false);
});

test('subtractIntervals accepts unsorted, nested and protruding intervals', () => {
  const removed = [
    { start: 90, end: 120 },
    { start: 30, end: 40 },
    { start: 20, end: 60 },
    { start: -5, end: 10 },
  ];

  expect(subtractIntervals({ start: 0, end: 100 }, removed)).toEqual([
    { start: 10, end: 20 },
    { start: 60, end: 90 },
  ]);
});
