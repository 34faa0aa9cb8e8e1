import { addDays, toDate } from '@chairday/domain';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAvailabilityQuery } from '../../api/availability';
import { useShop } from '../../hooks/use-shop';
import { RADIUS } from '../../theme';
import { Button, Skeleton, SkeletonBlock, Text } from '../ui';
import { useBookingText } from './use-booking-text';
import { listSlots, useAssignmentQuery, type SlotCriteria } from './use-assignment-query';

/** The search reads these numbers of days one after another, eight weeks in all, and stops at the first free slot. */
const SEARCH_DAY_COUNTS = [2, 5, 7, 14, 28];

interface NextFreeDateProps {
  criteria: SlotCriteria;
  firstDate: string;
  searchIndex?: number;
  /** Selects the slot as soon as it is found, without a press. */
  selectsAutomatically: boolean;
  onSelect: (date: string, start: number) => void;
}

/** Offers the first free slot from `firstDate` on. */
export function NextFreeDate(props: NextFreeDateProps): ReactNode {
  const { criteria, firstDate, searchIndex = 0, selectsAutomatically, onSelect } = props;
  const { t } = useTranslation();
  const { formatStart } = useBookingText();
  const { timezone } = useShop();
  const dayCount = SEARCH_DAY_COUNTS[searchIndex] ?? 1;
  const query = useAssignmentQuery(criteria, useAvailabilityQuery(firstDate, addDays(firstDate, dayCount - 1)));
  const start = query.data && listSlots(query.data, firstDate, dayCount)[0]?.start;

  const selectFoundSlot = useEffectEvent((foundStart: number) => onSelect(toDate(foundStart, timezone), foundStart));
  useEffect(() => {
    if (selectsAutomatically && start !== undefined) selectFoundSlot(start);
  }, [selectsAutomatically, start]);

  if (start !== undefined) {
    const label = t('booking.when.nextFree', { start: formatStart(start) });
    return (
      <Button variant="secondary" isCompact label={label} onPress={() => onSelect(toDate(start, timezone), start)} />
    );
  }
  if (query.error) {
    return (
      <Button
        variant="secondary"
        isCompact
        label={t('booking.when.findNextFree')}
        onPress={() => void query.refetch()}
      />
    );
  }
  if (query.data === undefined) {
    return (
      <Skeleton>
        <SkeletonBlock height={38} radius={RADIUS.full} />
      </Skeleton>
    );
  }
  if (searchIndex + 1 < SEARCH_DAY_COUNTS.length) {
    return <NextFreeDate {...props} firstDate={addDays(firstDate, dayCount)} searchIndex={searchIndex + 1} />;
  }
  return (
    <Text variant="secondary" color="textSecondary" isCentered>
      {t('booking.when.noneAhead')}
    </Text>
  );
}
