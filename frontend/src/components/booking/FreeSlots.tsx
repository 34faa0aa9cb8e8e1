import { addDays, hasAllServices, type AssignmentQuery } from '@chairday/domain';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { Card, Column, Notice, Text } from '../ui';
import { selectStart } from './booking-draft';
import { NextFreeDate } from './NextFreeDate';
import { SlotGrid } from './SlotGrid';
import { listSlots } from './use-assignment-query';
import type { BookingForm } from './use-booking-form';

/** The free slots of the draft's date, or the reason why there are none and where to find one. */
export function FreeSlots({ form, query }: { form: BookingForm; query: AssignmentQuery }): ReactNode {
  const { draft, criteria, assignment, setDraft, editDraft } = form;
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const today = useToday();
  const freeStarts = listSlots(query, draft.date).map((slot) => slot.start);
  const [firstStart] = freeStarts;
  const serviceIds = criteria.services.map((service) => service.service_id);

  useEffect(() => {
    if (draft.isSeekingSlot && firstStart !== undefined)
      setDraft((latest) => selectStart(latest, firstStart, 'listed'));
  }, [draft.isSeekingSlot, firstStart, setDraft]);

  if (serviceIds.length === 0) {
    const message = draft.time
      ? t('booking.when.needsServiceForTime', { time: formatTime(draft.time.start) })
      : t('booking.when.needsService');
    return <Notice tone="neutral" message={message} />;
  }
  if (!query.workers.some((worker) => hasAllServices(worker, serviceIds))) {
    const message = t(criteria.workerId === null ? 'booking.worker.noneQualified' : 'booking.worker.notQualified');
    return <Notice tone="warning" message={message} />;
  }

  const starts = [...new Set([...freeStarts, ...(assignment ? [assignment.start] : [])])];
  const updateDraft = draft.isSeekingSlot ? setDraft : editDraft;
  return (
    <>
      <SlotGrid
        starts={starts.sort((first, second) => first - second)}
        selectedStart={assignment?.start}
        onSelect={(start) => {
          if (freeStarts.includes(start)) editDraft((latest) => selectStart(latest, start, 'listed'));
        }}
      />
      {freeStarts.length === 0 && (
        <Card>
          <Column gap="md">
            <Text variant="strong" isCentered>
              {t('booking.when.noSlots')}
            </Text>
            <NextFreeDate
              criteria={criteria}
              firstDate={draft.date < today ? today : addDays(draft.date, 1)}
              selectsAutomatically={draft.isSeekingSlot}
              onSelect={(date, start) => updateDraft((latest) => selectStart({ ...latest, date }, start, 'listed'))}
            />
          </Column>
        </Card>
      )}
    </>
  );
}
