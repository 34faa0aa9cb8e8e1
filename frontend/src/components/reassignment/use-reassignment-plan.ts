import {
  listMoveTargets,
  MINUTE_MS,
  planReassignment,
  type AvailabilityChange,
  type MoveTarget,
  type ReassignmentChoices,
  type ReassignmentRow,
} from '@chairday/domain';
import { useMemo, useState } from 'react';
import type { ReassignmentData } from '../../api/reassignment';
import { useCurrentMinute } from '../../hooks/use-clock';
import { useShop } from '../../hooks/use-shop';

interface ReassignmentPlan {
  rows: ReassignmentRow[];
  listTargets: (row: ReassignmentRow) => MoveTarget[];
  chooseTarget: (row: ReassignmentRow, target: MoveTarget | null) => void;
}

/** The proposed plan with the member's choices. It has no rows while `data` is loading. */
export function useReassignmentPlan(change: AvailabilityChange, data: ReassignmentData | undefined): ReassignmentPlan {
  const timeZone = useShop().timezone;
  // The end of the current minute: the server applies the minimum notice to its own, later clock.
  const now = useCurrentMinute() + MINUTE_MS;
  const [choices, setChoices] = useState<ReassignmentChoices>({});

  const schedule = useMemo(() => {
    if (data === undefined) return null;
    const workers = data.workers.filter(({ id }) => change.kind !== 'deactivation' || id !== change.workerId);
    return { ...data, workers, timeZone, now };
  }, [change, data, now, timeZone]);
  const rows = useMemo(
    () => (schedule === null ? [] : planReassignment(schedule, schedule.affected, choices)),
    [schedule, choices],
  );

  return {
    rows,
    listTargets: (row) => (schedule === null ? [] : listMoveTargets(schedule, row.appointment, rows)),
    chooseTarget: (row, target) => {
      // Recording the current targets as choices keeps the other rows from changing with this one.
      const currentTargets = rows.flatMap((other) =>
        other.target ? [[other.appointment.id, other.target] as const] : [],
      );
      setChoices({ ...choices, ...Object.fromEntries(currentTargets), [row.appointment.id]: target });
    },
  };
}
