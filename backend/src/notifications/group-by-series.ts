import type { Appointment } from '@chairday/domain';

interface SeriesGroup<Item> {
  /** The item with the earliest appointment. It represents the group. */
  first: Item;
  count: number;
}

/** Combines the items of one series that have the same `kind`. Every other item is a group of its own. */
export function groupBySeries<Item extends { kind: string; appointment: Appointment }>(
  items: readonly Item[],
): SeriesGroup<Item>[] {
  const groups = new Map<string, SeriesGroup<Item>>();
  for (const item of [...items].sort((first, second) => first.appointment.start - second.appointment.start)) {
    const { id, series_id, customer_id } = item.appointment;
    const key = `${item.kind} ${series_id ?? id} ${customer_id ?? ''}`;
    const { first, count } = groups.get(key) ?? { first: item, count: 0 };
    groups.set(key, { first, count: count + 1 });
  }
  return [...groups.values()];
}
