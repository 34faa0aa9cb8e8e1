import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

/** A link-like action. It is 44 points high, and its negative margin lets it take the height of its text. */
export function TextButton({ label, icon, color = 'accentText', style, ...props }: TextButtonProps): ReactNode {
  return (
    <Touchable hitSlop={{ left: SPACING.sm, right: SPACING.sm }} {...props} style={[styles.button, style]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="strong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { fontSize: 14, flexShrink: 1 },
});
