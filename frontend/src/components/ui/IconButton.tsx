import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SHADOWS, useColors, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  muted: { fill: 'surfaceMuted', iconColor: 'textPrimary' },
  plain: { fill: null, iconColor: 'textSecondary' },
  accent: { fill: 'accentMuted', iconColor: 'accentText' },
  primary: { fill: 'textPrimary', iconColor: 'textInverse' },
  floating: { fill: 'textPrimary', iconColor: 'textInverse' },
} satisfies Record<string, { fill: ColorName | null; iconColor: ColorName }>;

export const FLOATING_BUTTON_SIZE = 56;

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({ icon, label, variant = 'muted', style, children, ...props }: IconButtonProps): ReactNode {
  const colors = useColors();
  const { fill, iconColor } = VARIANTS[variant];
  const isFloating = variant === 'floating';
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, isFloating && styles.floating, fill && { backgroundColor: colors[fill] }, style]}
    >
      <Icon name={icon} size={isFloating ? 28 : 20} color={iconColor} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { width: FLOATING_BUTTON_SIZE, height: FLOATING_BUTTON_SIZE, boxShadow: SHADOWS.floating },
});
