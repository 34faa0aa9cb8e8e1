import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';
import { SwitchTrack, Touchable } from '../ui';

interface SwitchButtonProps {
  label: string;
  value: boolean;
  requiresConnection?: boolean;
  onChange: (value: boolean) => void;
}

/** A switch for the `action` of a row that opens something when pressed. */
export function SwitchButton({ label, value, requiresConnection, onChange }: SwitchButtonProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      requiresConnection={requiresConnection}
      onPress={() => onChange(!value)}
      style={styles.button}
    >
      <SwitchTrack value={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
