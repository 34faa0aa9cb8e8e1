import { addDays, countDaysBetween } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportPeriod } from '../../api/customer-export';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { CalendarSheet } from '../calendar/CalendarSheet';
import { Button, Card, Chip, ChipBar, Column, openSheet, SelectField, Sheet } from '../ui';
import { useCsvExport } from './use-csv-export';

const MAX_DAY_COUNT = 366;
const PRESETS = ['thisMonth', 'lastMonth', 'thisYear'] as const;

function getMonthPeriod(date: string): ExportPeriod {
  const firstDate = `${date.slice(0, 7)}-01`;
  const nextMonthStart = `${addDays(firstDate, 31).slice(0, 7)}-01`;
  return { firstDate, lastDate: addDays(nextMonthStart, -1) };
}

function getPresetPeriods(today: string): Record<(typeof PRESETS)[number], ExportPeriod> {
  const thisMonth = getMonthPeriod(today);
  const year = today.slice(0, 4);
  return {
    thisMonth,
    lastMonth: getMonthPeriod(addDays(thisMonth.firstDate, -1)),
    thisYear: { firstDate: `${year}-01-01`, lastDate: `${year}-12-31` },
  };
}

function findPeriodIssue({ firstDate, lastDate }: ExportPeriod): 'end_before_start' | 'range_too_long' | null {
  if (lastDate < firstDate) return 'end_before_start';
  return countDaysBetween(firstDate, lastDate) < MAX_DAY_COUNT ? null : 'range_too_long';
}

export function AppointmentExportSheet(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { appointmentsExport } = useCsvExport();
  const presetPeriods = getPresetPeriods(useToday());
  const [period, setPeriod] = useState(presetPeriods.thisMonth);
  const issue = findPeriodIssue(period);

  function renderDateField(field: keyof ExportPeriod, label: string, error?: string): ReactNode {
    const selectDate = (date: string): void => setPeriod({ ...period, [field]: date });
    return (
      <SelectField
        label={label}
        icon="calendar-outline"
        value={formatDate(period[field], 'withYear')}
        error={error}
        onPress={() => openSheet(<CalendarSheet title={label} date={period[field]} onSelect={selectDate} />)}
      />
    );
  }

  return (
    <Sheet
      title={t('customers.transfer.exportAppointments')}
      footer={
        <Button
          label={t('customers.transfer.export')}
          icon="share-outline"
          requiresConnection
          isDisabled={issue !== null}
          isLoading={appointmentsExport.isPending}
          onPress={() => appointmentsExport.mutate(period)}
        />
      }
    >
      <ChipBar>
        {PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`customers.transfer.${preset}`)}
            isSelected={
              presetPeriods[preset].firstDate === period.firstDate && presetPeriods[preset].lastDate === period.lastDate
            }
            onPress={() => setPeriod(presetPeriods[preset])}
          />
        ))}
      </ChipBar>
      <Card>
        <Column gap="md">
          {renderDateField('firstDate', t('customers.transfer.from'))}
          {renderDateField('lastDate', t('customers.transfer.to'), issue ? t(`common.validation.${issue}`) : undefined)}
        </Column>
      </Card>
    </Sheet>
  );
}
