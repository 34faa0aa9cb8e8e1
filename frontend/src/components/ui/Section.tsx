import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useIsTextLarge } from './use-is-text-large';

interface SectionProps {
  title: string;
  /** Shown at the end of the title's line, usually a `TextButton`. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <Column gap="sm">
      <Row justify="space-between" wraps={isTextLarge} style={styles.header}>
        <Text variant="label" color="textSecondary" role="heading" style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 20, marginTop: SPACING.xs },
  title: { flexShrink: 1 },
});
