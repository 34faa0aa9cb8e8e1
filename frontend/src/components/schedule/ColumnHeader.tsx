import { toInstant } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/use-clock';
import { SPACING } from '../../theme';
import { Avatar, Column, Text, Touchable } from '../ui';
import type { ColumnLayout, DayView } from './day-layout';
import { openWorkerMenu } from './schedule-menus';
import { MAX_TEXT_SCALE } from './timeline-metrics';

const NOON_MINUTE = 12 * 60;

interface ColumnHeaderProps {
  column: ColumnLayout;
  view: DayView;
  width: number;
}

export function ColumnHeader({ column, view: { date, timeZone }, width }: ColumnHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { worker, isAbsent, bookedPercent } = column;
  // The block form starts from the current time by itself, which suits only today.
  const blockStart = date === useToday() ? undefined : toInstant(date, NOON_MINUTE, timeZone);
  const summary =
    bookedPercent === null
      ? t(isAbsent ? 'schedule.away' : 'schedule.dayOff')
      : t('schedule.bookedShare', { percent: bookedPercent });

  return (
    <Touchable
      aria-label={t('schedule.workerOptions', { worker: worker.name, summary })}
      onPress={() => openWorkerMenu(worker, date, blockStart)}
      style={[styles.header, { width }]}
    >
      <Avatar name={worker.name} photoUrl={worker.photo_url} size={28} />
      <Column isFlexible>
        <Text variant="secondary" weight="semiBold" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {worker.name}
        </Text>
        <Text
          variant="caption"
          color={isAbsent ? 'warning' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {summary}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 6, padding: SPACING.xs },
});
