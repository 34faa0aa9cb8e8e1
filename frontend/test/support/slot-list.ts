import { screen, within } from '@testing-library/react-native';
import type { RenderedApp } from './render-app';

/** From the Dashboard, opens the New appointment sheet without a customer. */
export async function openNewAppointment(app: RenderedApp): Promise<void> {
  await app.press('tab', 'Dashboard');
  await app.press('button', /^Book$/);
  await app.press('button', 'No customer');
}

/** Waits for the slots of the open booking form, and returns their times. */
export async function listSlotTimes(): Promise<string[]> {
  const tiles = await screen.findAllByRole('button', { name: /^\d\d:\d\d$/ });
  return tiles.map((tile) => within(tile).getByText(/./).props.children);
}
