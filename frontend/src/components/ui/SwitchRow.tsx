import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useIsRtl } from '../../i18n/language-context';
import { createThemedStyles, MOTION_DURATION_MS, RADIUS } from '../../theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 18;

interface ToggleRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchTrack({ value }: { value: boolean }): ReactNode {
  const styles = useStyles();
  const offset = (useIsRtl() ? -THUMB_TRAVEL : THUMB_TRAVEL) * Number(value);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

/** The whole row is the switch, so its title is the switch's name. */
export function SwitchRow({ value, onChange, ...props }: ToggleRowProps): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      maxLineCount={0}
      {...props}
      onPress={() => onChange(!value)}
      trailing={<SwitchTrack value={value} />}
    />
  );
}

/** A checkbox by default; pass `role="radio"` for one of several. */
export function CheckRow({ value, onChange, ...props }: ToggleRowProps): ReactNode {
  const mark = (
    <Icon name={value ? 'checkmark-circle' : 'ellipse-outline'} size={24} color={value ? 'accent' : 'inputBorder'} />
  );
  return <ListRow role="checkbox" aria-checked={value} {...props} onPress={() => onChange(!value)} trailing={mark} />;
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 46, height: 28, padding: 3, borderRadius: RADIUS.full, backgroundColor: colors.inputBorder },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.full, backgroundColor: colors.switchThumb },
}));
