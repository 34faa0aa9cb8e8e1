import { LIMITS, type ReassignmentRow, type Worker } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, Notice, Section, Text } from '../ui';
import { PlanRow } from './PlanRow';

const OUTCOMES = ['same_time', 'new_time', 'no_slot', 'kept'] as const;

interface PlanSectionsProps {
  rows: ReassignmentRow[];
  /** Exceeds the number of rows when one change cannot move them all. */
  affectedCount: number;
  workers: Worker[];
  showsDates: boolean;
  onChangePress: (row: ReassignmentRow) => void;
}

function getSummaryKey(rows: ReassignmentRow[]): 'allSameTime' | 'mostSameTime' | 'nearestTime' | 'noMoves' {
  const sameTimeCount = rows.filter((row) => row.outcome === 'same_time').length;
  if (sameTimeCount === rows.length) return 'allSameTime';
  if (sameTimeCount > rows.length / 2) return 'mostSameTime';
  return rows.some((row) => row.target !== null) ? 'nearestTime' : 'noMoves';
}

export function PlanSections({
  rows,
  affectedCount,
  workers,
  showsDates,
  onChangePress,
}: PlanSectionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text color="textSecondary">
        {`${t('hours.plan.affected', { count: affectedCount })} ${t(`hours.plan.summaries.${getSummaryKey(rows)}`)}`}
      </Text>
      {affectedCount > rows.length && (
        <Notice tone="neutral" message={t('hours.plan.truncated', { limit: LIMITS.appointmentsPerChange })} />
      )}
      {OUTCOMES.filter((outcome) => rows.some((row) => row.outcome === outcome)).map((outcome) => (
        <Section key={outcome} title={t(`hours.plan.outcomes.${outcome}`)}>
          <ListCard>
            {rows
              .filter((row) => row.outcome === outcome)
              .map((row) => (
                <PlanRow
                  key={row.appointment.id}
                  row={row}
                  workers={workers}
                  showsDate={showsDates}
                  onChangePress={() => onChangePress(row)}
                />
              ))}
          </ListCard>
        </Section>
      ))}
    </>
  );
}
