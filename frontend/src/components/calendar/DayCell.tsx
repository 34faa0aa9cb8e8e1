import type { ReactNode } from 'react';
import { useFormatter } from '../../hooks/use-formatter';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING, type ColorName } from '../../theme';
import { Text, Touchable } from '../ui';

interface DayCellProps {
  date: string;
  isSelected: boolean;
  isToday: boolean;
  /** Drawn in a lighter colour, such as a closed day. */
  isMuted?: boolean;
  isDisabled?: boolean;
  showsWeekday?: boolean;
  onSelect: (date: string) => void;
}

function getTextColor({ isSelected, isToday, isMuted }: DayCellProps): ColorName {
  if (isSelected) return 'textInverse';
  if (isToday) return 'accentText';
  return isMuted ? 'textSecondary' : 'textPrimary';
}

export function DayCell(props: DayCellProps): ReactNode {
  const { date, isSelected, isToday, isDisabled, showsWeekday, onSelect } = props;
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const color = getTextColor(props);
  return (
    <Touchable
      aria-label={formatDate(date, 'long')}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}
    >
      {showsWeekday && (
        <Text variant="secondary" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.weekday}>
          {formatDate(date, 'weekdayShort')}
        </Text>
      )}
      <Text
        variant={showsWeekday ? 'header' : 'strong'}
        color={color}
        maxFontSizeMultiplier={1.3}
        style={styles.dayNumber}
      >
        {Number(date.slice(8))}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    width: '100%',
    maxWidth: 47,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.input,
  },
  today: { backgroundColor: colors.accentMuted },
  selected: { backgroundColor: colors.textPrimary },
  weekday: { fontSize: 12 },
  dayNumber: { lineHeight: 22 },
}));
