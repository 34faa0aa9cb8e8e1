import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SHADOWS, SPACING } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={SPACING.xs}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              weight={isSelected ? 'semiBold' : 'medium'}
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              isCentered
              maxFontSizeMultiplier={1.5}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', padding: SPACING.xs, borderRadius: RADIUS.full, backgroundColor: colors.surfaceMuted },
  segment: {
    flex: 1,
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  selected: { backgroundColor: colors.surface, boxShadow: SHADOWS.card },
  label: { fontSize: 14 },
}));
