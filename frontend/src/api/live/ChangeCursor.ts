import type { Appointment } from '@chairday/domain';

/** Commit order can differ from `updated_at` order, so each query starts this long before the last seen change. */
const CURSOR_OVERLAP_MS = 60_000;

type Revision = Pick<Appointment, 'id' | 'version' | 'updated_at'>;

function getRevisionKey({ id, version, updated_at }: Revision): string {
  return `${id}/${version}/${updated_at}`;
}

/** Tracks the appointment changes that the listener and the poll have delivered. */
export class ChangeCursor {
  /** The `updated_at` of the shop's latest change when tracking began. */
  readonly baseline: number;
  private lastSeen: number;
  private readonly seenKeys = new Set<string>();
  private readonly streamedTimes = new Map<string, number>();

  constructor(baseline: number) {
    this.baseline = baseline;
    this.lastSeen = baseline;
  }

  /** The exclusive lower bound of `updated_at` for the next query. */
  getQueryStart(): Date {
    return new Date(this.lastSeen - CURSOR_OVERLAP_MS);
  }

  /** Records `revisions`, and returns those not seen before. A stamp after `now` moves the cursor only to `now`. */
  takeUnseen<Item extends Revision>(revisions: readonly Item[], now: number): Item[] {
    const unseen = revisions.filter((revision) => !this.seenKeys.has(getRevisionKey(revision)));
    for (const revision of unseen) {
      this.seenKeys.add(getRevisionKey(revision));
      this.lastSeen = Math.max(this.lastSeen, Math.min(revision.updated_at, now));
    }
    return unseen;
  }

  markStreamed(revisions: readonly Revision[]): void {
    for (const { id, updated_at } of revisions) {
      this.streamedTimes.set(id, Math.max(updated_at, this.streamedTimes.get(id) ?? 0));
    }
  }

  /** Whether the listener has delivered this revision or a later one. */
  isStreamed({ id, updated_at }: Revision): boolean {
    return (this.streamedTimes.get(id) ?? 0) >= updated_at;
  }
}
