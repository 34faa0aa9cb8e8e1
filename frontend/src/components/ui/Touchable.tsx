import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { playHaptic } from './haptics';
import { useIsOffline } from './offline-context';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const PRESS_TIMING = { duration: 100 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'disabled' | 'onPress'> {
  onPress?: () => void;
  isDisabled?: boolean;
  /** Disables the control while the app is offline. Set it on every control that writes. */
  requiresConnection?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The press behaviour that every control shares. */
export function Touchable({
  onPress,
  isDisabled = false,
  requiresConnection = false,
  style,
  ...props
}: TouchableProps): ReactNode {
  const isOffline = useIsOffline();
  const disabled = isDisabled || (requiresConnection && isOffline);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, PRESS_TIMING))}
      onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
      onPress={() => {
        playHaptic('selection');
        onPress?.();
      }}
      style={[style, disabled && { opacity: 0.4 }, scaleStyle]}
    />
  );
}
