import {
  MINUTES_PER_DAY,
  parseClockTime,
  replaceWeekdayRanges,
  SLOT_STEP_MIN,
  splitRange,
  toClockTime,
  workingHoursSchema,
  type ClockRange,
} from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { getIssueMessage } from '../../i18n/error-messages';
import { MultiSelectSection } from '../form/MultiSelectSection';
import { Button, Chip, FieldError, Row, Sheet, useCloseSheet } from '../ui';
import { TimeField } from './PickerFields';

interface DayHoursSheetProps {
  weekday: number;
  /** The weekdays that the hours can be copied to, in display order. */
  otherWeekdays: number[];
  initialRanges: ClockRange[];
  onDone: (weekdays: number[], ranges: ClockRange[]) => void;
}

function findHoursError(weekday: number, ranges: ClockRange[]): string | undefined {
  const hours = replaceWeekdayRanges([], [weekday], ranges);
  return workingHoursSchema.safeParse(hours, { error: getIssueMessage }).error?.issues[0]?.message;
}

function mergeRanges(ranges: ClockRange[]): ClockRange {
  const minutes = ranges.flatMap(({ start, end }) => [start, end]).map(parseClockTime);
  return { start: toClockTime(Math.min(...minutes)), end: toClockTime(Math.max(...minutes)) };
}

export function DayHoursSheet({ weekday, otherWeekdays, initialRanges, onDone }: DayHoursSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const close = useCloseSheet();
  const [ranges, setRanges] = useState(initialRanges);
  const [copyWeekdays, setCopyWeekdays] = useState<number[]>([]);
  const error = findHoursError(weekday, ranges);
  const hasBreak = ranges.length > 1;

  function changeTime(index: number, field: keyof ClockRange, minuteOfDay: number): void {
    setRanges(
      ranges.map((range, other) => (other === index ? { ...range, [field]: toClockTime(minuteOfDay) } : range)),
    );
  }

  function applyHours(): void {
    close();
    onDone([weekday, ...copyWeekdays], ranges);
  }

  return (
    <Sheet
      title={formatWeekday(weekday, 'weekday')}
      hasUnsavedChanges={ranges !== initialRanges || copyWeekdays.length > 0}
      footer={<Button label={t('common.actions.done')} isDisabled={error !== undefined} onPress={applyHours} />}
    >
      {ranges.map((range, index) => (
        <Row key={index} gap="xl" align="flex-start">
          <TimeField
            label={t(index === 0 ? 'hours.from' : 'hours.week.resumeAt')}
            minuteOfDay={parseClockTime(range.start)}
            onChange={(minute) => changeTime(index, 'start', minute)}
          />
          <TimeField
            label={t(index === 0 && hasBreak ? 'hours.week.breakAt' : 'hours.until')}
            minuteOfDay={parseClockTime(range.end)}
            minMinute={parseClockTime(range.start) + SLOT_STEP_MIN}
            maxMinute={MINUTES_PER_DAY}
            onChange={(minute) => changeTime(index, 'end', minute)}
          />
        </Row>
      ))}
      <FieldError message={error} />
      <Row>
        <Chip
          label={t(hasBreak ? 'hours.week.removeBreak' : 'hours.week.addBreak')}
          icon={hasBreak ? 'close' : 'cafe-outline'}
          isDisabled={!hasBreak && error !== undefined}
          onPress={() => setRanges(hasBreak ? [mergeRanges(ranges)] : ranges.flatMap(splitRange))}
        />
      </Row>
      <MultiSelectSection
        title={t('hours.week.copyTo')}
        options={otherWeekdays.map((id) => ({ id, name: formatWeekday(id, 'weekday') }))}
        value={copyWeekdays}
        onChange={setCopyWeekdays}
      />
    </Sheet>
  );
}
