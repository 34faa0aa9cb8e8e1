import { applyCustomerDetails, type Customer } from './customer';

/**
 * The record that replaces both customers. It has the id and name of `kept`.
 * A second phone or e-mail address moves into the notes, so a merge loses neither.
 */
export function mergeCustomerRecords(kept: Customer, removed: Customer, now: number): Customer {
  const phone = kept.phone ?? removed.phone;
  const email = kept.email ?? removed.email;
  const addedLines = [removed.notes, removed.phone, removed.email].filter(
    (text) => text !== null && text !== phone && text !== email && !kept.notes.includes(text),
  );
  const notes = [kept.notes, ...addedLines].join('\n').trim();
  return {
    ...applyCustomerDetails(kept, { name: kept.name, phone, email, notes }, now),
    is_guest: kept.is_guest && removed.is_guest,
    portal_enabled: false,
    online_booking_blocked: kept.online_booking_blocked || removed.online_booking_blocked,
    created_at: Math.min(kept.created_at, removed.created_at),
  };
}

/** The record to keep by default: not a guest, then the one with more visits, then the older one. */
export function chooseKeptCustomer(first: Customer, second: Customer): Customer {
  const firstAdvantage =
    Number(second.is_guest) - Number(first.is_guest) ||
    first.summary.visit_count - second.summary.visit_count ||
    second.created_at - first.created_at;
  return firstAdvantage >= 0 ? first : second;
}
