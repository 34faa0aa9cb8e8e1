import { ChangeCursor } from './ChangeCursor';

const NOW = 1_000_000;
const REVISION = { id: 'appointment', version: 1, updated_at: 900_000 };

test('the query starts 60 s before the last seen change', () => {
  const cursor = new ChangeCursor(500_000);

  cursor.takeUnseen([REVISION], NOW);

  expect(cursor.getQueryStart().getTime()).toBe(840_000);
});

test('a revision that arrives twice is returned once', () => {
  const cursor = new ChangeCursor(0);
  cursor.takeUnseen([REVISION], NOW);

  expect(cursor.takeUnseen([REVISION], NOW)).toEqual([]);
});

test('a write that was stamped earlier and committed later is returned', () => {
  const cursor = new ChangeCursor(0);
  cursor.takeUnseen([REVISION], NOW);

  const unseen = cursor.takeUnseen([REVISION, { id: 'late', version: 1, updated_at: 899_000 }], NOW);

  expect(unseen).toMatchObject([{ id: 'late' }]);
});

test('a stamp in the future moves the cursor only to now', () => {
  const cursor = new ChangeCursor(0);

  cursor.takeUnseen([{ ...REVISION, updated_at: 9_000_000 }], NOW);

  expect(cursor.getQueryStart().getTime()).toBe(940_000);
});

test.each([
  [899_000, true],
  [900_000, true],
  [901_000, false],
])('after streaming updated_at 900000, isStreamed for %s is %s', (updated_at, expected) => {
  const cursor = new ChangeCursor(0);

  cursor.markStreamed([REVISION]);

  expect(cursor.isStreamed({ ...REVISION, updated_at })).toBe(expected);
});
