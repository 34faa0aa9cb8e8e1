import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT, RADIUS, SPACING, useColors, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** Above this scale, a single word no longer fits one of two buttons in a row. */
const MAX_FONT_SCALE = 1.5;

const VARIANTS = {
  primary: { fill: 'textPrimary', text: 'textInverse' },
  secondary: { fill: 'surfaceMuted', text: 'textPrimary' },
  danger: { fill: 'surfaceMuted', text: 'danger' },
  destructive: { fill: 'danger', text: 'textInverse' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Shown at the end, such as a price. */
  detail?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  detail,
  icon,
  variant = 'primary',
  isCompact,
  isLoading = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      hitSlop={isCompact ? 3 : 0}
      {...props}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[fill] }, style]}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors[text]} /> : icon && <Icon name={icon} color={text} />}
      <Text
        variant="strong"
        color={text}
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.label, !isCompact && styles.largeLabel]}
      >
        {label}
      </Text>
      {detail !== undefined && (
        <View style={styles.detail}>
          <Text
            variant="strong"
            color={text}
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.largeLabel}
          >
            {detail}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
  },
  compact: { minHeight: 38, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 16 },
  detail: { marginStart: 'auto' },
});
