import type { Locator } from 'playwright-core';

/** Longer than the hold that the timeline needs, with a margin for a busy machine. */
const HOLD_DURATION_MS = 1000;

/** Presses `element`, or the point `offsetY` below its centre, and keeps the pointer down. Resolves with the point. */
export async function holdElement(element: Locator, offsetY = 0): Promise<{ x: number; y: number }> {
  await element.hover();
  const box = await element.boundingBox();
  if (box === null) throw new Error('element must be visible to be held');
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 + offsetY };
  const page = element.page();
  await page.mouse.move(point.x, point.y);
  await page.mouse.down();
  await page.waitForTimeout(HOLD_DURATION_MS);
  return point;
}

/** Holds `element` and moves the pointer by a distance in points, without releasing it. */
export async function dragElement(element: Locator, distanceX: number, distanceY: number): Promise<void> {
  const { x, y } = await holdElement(element);
  await element.page().mouse.move(x + distanceX, y + distanceY, { steps: 8 });
}
