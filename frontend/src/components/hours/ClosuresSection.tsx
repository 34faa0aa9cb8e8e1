import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClosuresQuery } from '../../api/time-blocks';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import { ListCard, ListRow, ListSkeleton, openSheet, QueryContent, Section } from '../ui';
import { formatBlockPeriod } from './format-hours';
import { TimeBlockSheet } from './TimeBlockSheet';

export function ClosuresSection(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { timezone } = useShop();
  return (
    <Section title={t('hours.closures.title')}>
      <QueryContent query={useClosuresQuery()} skeleton={<ListSkeleton rowCount={1} />}>
        {(closures) => (
          <ListCard>
            {closures.map((closure) => (
              <ListRow
                key={closure.id}
                icon="lock-closed-outline"
                tone="warning"
                title={formatBlockPeriod(formatter, closure, timezone, today)}
                subtitle={closure.reason}
                onPress={() => openSheet(<TimeBlockSheet block={closure} isClosure />)}
              />
            ))}
            <ListRow
              icon="add"
              title={t('hours.closures.add')}
              subtitle={t('hours.closures.hint')}
              requiresConnection
              onPress={() => openSheet(<TimeBlockSheet isClosure />)}
            />
          </ListCard>
        )}
      </QueryContent>
    </Section>
  );
}
