import { addDays, type Period } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS } from '../../theme';
import { CalendarSheet } from '../calendar/CalendarSheet';
import { Icon, openSheet, Row, Text, Touchable } from '../ui';
import { formatPeriod } from './format-period';

const HEIGHT = 36;
const VERTICAL_SLOP = { top: (MIN_TOUCH_SIZE - HEIGHT) / 2, bottom: (MIN_TOUCH_SIZE - HEIGHT) / 2 };
/** An arrow's touch target overlaps the label by this much, so that it is 44 points wide and leaves room for text. */
const ARROW_OVERLAP = 16;

interface PeriodStepperProps {
  period: Period;
  /** Receives a date in the chosen period, never after today. */
  onSelectDate: (date: string) => void;
}

/** Steps to the previous or next period. Its label opens a calendar. */
export function PeriodStepper({ period, onSelectDate }: PeriodStepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const label = formatPeriod(period, today, useFormatter());
  return (
    <Row gap="none" style={styles.stepper}>
      <Touchable
        aria-label={t(`stats.previousPeriod.${period.unit}`)}
        hitSlop={VERTICAL_SLOP}
        onPress={() => onSelectDate(addDays(period.firstDate, -1))}
        style={[styles.arrow, styles.previous]}
      >
        <Icon name="chevron-back" size={16} />
      </Touchable>
      <Touchable
        aria-label={t('stats.pickPeriod', { period: label })}
        hitSlop={VERTICAL_SLOP}
        onPress={() => openSheet(<CalendarSheet date={period.firstDate} maxDate={today} onSelect={onSelectDate} />)}
        style={styles.period}
      >
        <Text weight="medium" isCentered aria-live="polite" maxFontSizeMultiplier={1.5} style={styles.label}>
          {label}
        </Text>
      </Touchable>
      <Touchable
        aria-label={t(`stats.nextPeriod.${period.unit}`)}
        hitSlop={VERTICAL_SLOP}
        isDisabled={period.lastDate >= today}
        onPress={() => onSelectDate(addDays(period.lastDate, 1))}
        style={[styles.arrow, styles.next]}
      >
        <Icon name="chevron-forward" size={16} />
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { borderRadius: RADIUS.full, borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  arrow: { width: MIN_TOUCH_SIZE, height: HEIGHT, alignItems: 'center', justifyContent: 'center', zIndex: 1 },
  previous: { paddingEnd: ARROW_OVERLAP, marginEnd: -ARROW_OVERLAP },
  next: { paddingStart: ARROW_OVERLAP, marginStart: -ARROW_OVERLAP },
  period: { flex: 1, minHeight: HEIGHT, justifyContent: 'center' },
  label: { fontSize: 14, lineHeight: 17 },
}));
