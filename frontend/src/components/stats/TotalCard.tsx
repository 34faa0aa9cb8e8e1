import type { ReactNode } from 'react';
import { useFormatter } from '../../hooks/use-formatter';
import { Column, HeaderCard, Text } from '../ui';
import { DisplayAmount } from './DisplayAmount';

export function TotalCard({
  title,
  totalMinor,
  detail,
}: {
  title: string;
  totalMinor: number;
  detail: string;
}): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <HeaderCard>
      <Column accessible gap="xs">
        <Text variant="label" color="textSecondary">
          {title}
        </Text>
        <DisplayAmount value={formatMoney(totalMinor)} />
        <Text variant="secondary" color="textSecondary">
          {detail}
        </Text>
      </Column>
    </HeaderCard>
  );
}
