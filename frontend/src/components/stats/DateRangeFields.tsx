import { clampEarningsRange, getMaxEarningsDate, type DateRange } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { CalendarSheet } from '../calendar/CalendarSheet';
import { Column, openSheet, Row, SelectField } from '../ui';

/** The first and last date of a range of up to a year. */
export function DateRangeFields({
  range,
  onChange,
}: {
  range: DateRange;
  onChange: (range: DateRange) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const fields = [
    { name: 'firstDate', label: t('stats.earnings.from'), bounds: {} },
    {
      name: 'lastDate',
      label: t('stats.earnings.to'),
      hint: t('stats.earnings.rangeHint'),
      bounds: { minDate: range.firstDate, maxDate: getMaxEarningsDate(range.firstDate) },
    },
  ] as const;

  return (
    <Row gap="lg" align="flex-start">
      {fields.map(({ name, bounds, ...field }) => {
        const selectDate = (date: string): void => onChange(clampEarningsRange({ ...range, [name]: date }));
        return (
          <Column key={name} isFlexible>
            <SelectField
              {...field}
              icon="calendar-outline"
              value={formatDate(range[name], 'withYear')}
              onPress={() =>
                openSheet(<CalendarSheet {...bounds} title={field.label} date={range[name]} onSelect={selectDate} />)
              }
            />
          </Column>
        );
      })}
    </Row>
  );
}
