import type { ReactNode } from 'react';
import { useFormatter } from '../../hooks/use-formatter';
import { Column, Row, Text } from '../ui';

export function AmountLine({ label, amountMinor }: { label: string; amountMinor: number }): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <Row accessible gap="md">
      <Column isFlexible>
        <Text color="textSecondary">{label}</Text>
      </Column>
      <Text weight="medium" isTabular>
        {formatMoney(amountMinor)}
      </Text>
    </Row>
  );
}
