import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

function getLayoutStyle({ gap = 'none', align, justify, isFlexible }: StackProps): ViewStyle {
  const style = { gap: gap === 'none' ? 0 : SPACING[gap], alignItems: align, justifyContent: justify };
  return isFlexible ? { ...style, flex: 1, minWidth: 0 } : style;
}

export function Column({ gap, align, justify, isFlexible, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[getLayoutStyle({ gap, align, justify, isFlexible }), style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wraps,
  style,
  ...props
}: StackProps & { wraps?: boolean }): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
