import { listChangedWeekdays, listClockRanges, listWeekdays, type HoursChange, type Worker } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetWorkingHoursMutation } from '../../api/workers';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import { useReassignmentOffer } from '../reassignment/use-reassignment-offer';
import { Avatar, Button, CheckRow, ListCard, Sheet, Text, useCloseSheet } from '../ui';
import { formatClockRanges } from './format-hours';

export interface ProposedHours extends HoursChange {
  worker: Worker;
}

/** Offers to pass a change of the opening hours on to the workers whose hours it would change. */
export function ApplyHoursSheet({ proposals }: { proposals: ProposedHours[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { week_start } = useShop();
  const close = useCloseSheet();
  const offerReassignment = useReassignmentOffer();
  const setWorkingHours = useSetWorkingHoursMutation();
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const changes = proposals.filter(({ workerId }) => !skippedIds.includes(workerId));

  function describeChange({ before, after }: HoursChange): string {
    const changedWeekdays = listChangedWeekdays(before, after);
    return listWeekdays(week_start)
      .filter((weekday) => changedWeekdays.includes(weekday))
      .map((weekday) => {
        const hours = formatClockRanges(formatter, listClockRanges(after, weekday)) || t('hours.week.dayOff');
        return `${formatter.formatWeekday(weekday, 'weekdayShort')} · ${hours}`;
      })
      .join('\n');
  }

  function applyChanges(): void {
    setWorkingHours.mutate(
      { workers: changes.map(({ workerId, after }) => ({ id: workerId, working_hours: after })) },
      {
        onSuccess: () => {
          close();
          offerReassignment({ kind: 'hours', changes }, t('hours.applyToTeam.applied'));
        },
      },
    );
  }

  return (
    <Sheet
      title={t('hours.applyToTeam.title')}
      footer={
        <>
          <Button
            label={t('hours.applyToTeam.apply', { count: changes.length })}
            requiresConnection
            isDisabled={changes.length === 0}
            isLoading={setWorkingHours.isPending}
            onPress={applyChanges}
          />
          <Button label={t('hours.applyToTeam.skip')} variant="secondary" onPress={close} />
        </>
      }
    >
      <Text color="textSecondary">{t('hours.applyToTeam.message')}</Text>
      <ListCard>
        {proposals.map(({ worker, ...change }) => (
          <CheckRow
            key={worker.id}
            leading={<Avatar name={worker.name} photoUrl={worker.photo_url} />}
            title={worker.name}
            subtitle={describeChange(change)}
            maxLineCount={0}
            value={!skippedIds.includes(worker.id)}
            onChange={(isOn) =>
              setSkippedIds(isOn ? skippedIds.filter((id) => id !== worker.id) : [...skippedIds, worker.id])
            }
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
