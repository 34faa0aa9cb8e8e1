import type { ReactNode } from 'react';
import { ScrollView } from 'react-native-gesture-handler';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CHIP_HEIGHT = 38;
const CHIP_SLOP = (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** `tile` is the squarer, taller shape of a time slot or an amount. */
  shape?: 'pill' | 'tile';
}

export function Chip({ label, isSelected, icon, trailingIcon, shape = 'pill', style, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'textInverse' : 'textPrimary';
  const isTile = shape === 'tile';
  return (
    <Touchable
      aria-selected={isSelected}
      hitSlop={isTile ? 0 : CHIP_SLOP}
      {...props}
      style={[styles.chip, isTile && styles.tile, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        weight={isTile ? 'semiBold' : 'medium'}
        color={color}
        isTabular={isTile}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, through the screen's padding to its edges. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 15,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tile: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.input, paddingHorizontal: SPACING.xs },
  selected: { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary },
  label: { fontSize: 14, flexShrink: 1 },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screen, marginVertical: -CHIP_SLOP },
  barContent: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingVertical: CHIP_SLOP },
}));
