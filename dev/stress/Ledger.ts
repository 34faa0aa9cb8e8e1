import { Refusal, type Appointment, type Sale } from '@chairday/domain';

/** What the clients were told. Afterwards the stored data must agree with it. */
export class Ledger {
  /** The newest copy of each document that a reply carried. */
  readonly appointments = new Map<string, Appointment>();
  readonly sales = new Map<string, Sale>();
  /** By change id: the number of appointments that the reply listed, which is 0 for a refusal. */
  readonly eventCountsByChange = new Map<string, number>();
  /** By guest name: the number of bookings, moves and cancellations that the portal confirmed. */
  readonly eventCountsByGuest = new Map<string, number>();
  /** Replies that tell the user nothing of their request: contention, or a 5xx page. */
  readonly failures: string[] = [];
  acceptedCount = 0;

  recordReply(changeId: string, reply: { appointments: Appointment[]; sale?: Sale } | Refusal): void {
    if (reply instanceof Refusal) {
      if (reply.reason === 'contention') this.failures.push(`Change ${changeId}: contention`);
      this.eventCountsByChange.set(changeId, 0);
      return;
    }
    this.acceptedCount += 1;
    this.eventCountsByChange.set(changeId, reply.appointments.length);
    for (const appointment of reply.appointments) storeNewer(this.appointments, appointment);
    if (reply.sale) storeNewer(this.sales, reply.sale);
  }

  recordPortalStatus(guestName: string, status: number): void {
    const acceptedCount = status === 303 ? 1 : 0;
    if (status >= 500) this.failures.push(`${guestName}: status ${status}`);
    this.acceptedCount += acceptedCount;
    this.eventCountsByGuest.set(guestName, (this.eventCountsByGuest.get(guestName) ?? 0) + acceptedCount);
  }
}

function storeNewer<Document extends { id: string; version: number }>(
  documents: Map<string, Document>,
  document: Document,
): void {
  if (document.version > (documents.get(document.id)?.version ?? 0)) documents.set(document.id, document);
}
