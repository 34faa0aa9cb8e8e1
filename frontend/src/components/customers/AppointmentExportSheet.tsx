import { getPeriod, getPreviousPeriod, type DateRange } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/use-clock';
import { useShop } from '../../hooks/use-shop';
import { DateRangeFields } from '../stats/DateRangeFields';
import { Button, Card, Chip, ChipBar, Sheet } from '../ui';
import { useCsvExport } from './use-csv-export';

export function AppointmentExportSheet(): ReactNode {
  const { t } = useTranslation();
  const { appointmentsExport } = useCsvExport();
  const today = useToday();
  const thisMonth = getPeriod('month', today, useShop().week_start);
  const [range, setRange] = useState<DateRange>(thisMonth);
  const year = today.slice(0, 4);
  const presets = [
    { label: t('customers.transfer.thisMonth'), ...thisMonth },
    { label: t('customers.transfer.lastMonth'), ...getPreviousPeriod(thisMonth) },
    { label: t('customers.transfer.thisYear'), firstDate: `${year}-01-01`, lastDate: `${year}-12-31` },
  ];

  return (
    <Sheet
      title={t('customers.transfer.exportAppointments')}
      footer={
        <Button
          label={t('customers.transfer.export')}
          icon="share-outline"
          requiresConnection
          isLoading={appointmentsExport.isPending}
          onPress={() => appointmentsExport.mutate(range)}
        />
      }
    >
      <ChipBar>
        {presets.map(({ label, firstDate, lastDate }) => (
          <Chip
            key={label}
            label={label}
            isSelected={firstDate === range.firstDate && lastDate === range.lastDate}
            onPress={() => setRange({ firstDate, lastDate })}
          />
        ))}
      </ChipBar>
      <Card>
        <DateRangeFields range={range} onChange={setRange} />
      </Card>
    </Sheet>
  );
}
