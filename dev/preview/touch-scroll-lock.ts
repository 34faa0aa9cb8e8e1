/**
 * A browser reads `touch-action` only when a touch begins. On a phone, disabling a ScrollView during a hold also stops
 * the touch in progress from scrolling it, which dragging on the timeline needs.
 */
export function preventLockedScroll(event: TouchEvent): void {
  for (const target of event.composedPath()) {
    if (!(target instanceof HTMLElement)) continue;
    const { overflowY, touchAction } = getComputedStyle(target);
    if (overflowY === 'auto' || overflowY === 'scroll') return;
    if (touchAction === 'none' && event.cancelable) event.preventDefault();
  }
}
