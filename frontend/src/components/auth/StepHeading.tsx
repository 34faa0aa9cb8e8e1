import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { Column, Text } from '../ui';

/** The large heading of a step between Sign in and the open shop. */
export function StepHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap="sm" style={styles.heading}>
      <Text variant="display" role="heading" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: SPACING.md },
  title: { fontSize: 30, lineHeight: 38 },
});
