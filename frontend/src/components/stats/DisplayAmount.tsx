import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '../ui';

const MAX_FULL_SIZE_LENGTH = 10;
const DIRECTION_MARK_PATTERN = /[\u200e\u200f]/g;

/** A headline figure. A long one, as in currencies with large amounts, is set smaller to stay on one line. */
export function DisplayAmount({ value, ...props }: TextProps & { value: string }): ReactNode {
  return (
    <Text
      variant="display"
      numberOfLines={1}
      adjustsFontSizeToFit
      {...props}
      style={[styles.amount, value.replace(DIRECTION_MARK_PATTERN, '').length > MAX_FULL_SIZE_LENGTH && styles.long]}
    >
      {value}
    </Text>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 1 }, long: { fontSize: 26, letterSpacing: 0 } });
