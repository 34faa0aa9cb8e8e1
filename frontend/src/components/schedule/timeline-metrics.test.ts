import { createMetrics, findSlot, getDropSlot } from './timeline-metrics';

const RANGE = { start: 360, end: 1380 };
const PHONE = { width: 390, fontScale: 1, isRtl: false, hasWideLabels: false };
const metrics = createMetrics(RANGE, 2, PHONE);

test('columns that fit share the width and do not scroll', () => {
  expect(metrics).toMatchObject({ columnWidth: 170, maxScrollX: 0 });
});

test('columns that do not fit show the edge of the next one, and scroll to the end of the last', () => {
  expect(createMetrics(RANGE, 5, { ...PHONE, width: 394 })).toMatchObject({ columnWidth: 110, maxScrollX: 206 });
});

test('rows grow with the text size up to a factor of 1.5', () => {
  expect(createMetrics(RANGE, 2, { ...PHONE, fontScale: 2 }).rowHeight).toBe(33);
});

test('findSlot returns the row and column that contain the point', () => {
  expect(findSlot(metrics, { x: 200, y: 109 })).toEqual({ columnIndex: 1, minute: 420 });
});

test('findSlot returns null below the last row', () => {
  expect(findSlot(metrics, { x: 10, y: 1496 })).toBeNull();
});

test.each([
  ['moves by whole rows', { start: 600, end: 630 }, 3, 645],
  ['snaps a start between two rows', { start: 607, end: 637 }, 1, 615],
  ['keeps a start between two rows when only the column changes', { start: 607, end: 637 }, 0, 607],
  ['stops at the first row', { start: 600, end: 630 }, -40, 360],
  ['keeps the end within the last row', { start: 600, end: 640 }, 80, 1335],
])('getDropSlot %s', (_title, card, rowOffset, expectedMinute) => {
  expect(getDropSlot(metrics, card, { columnIndex: 1, rowOffset }).minute).toBe(expectedMinute);
});
