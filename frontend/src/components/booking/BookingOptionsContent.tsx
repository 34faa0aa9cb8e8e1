import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShopNavigation } from '../../navigation/routes';
import { RADIUS } from '../../theme';
import { closeAllSheets, EmptyState, QueryContent, Row, Skeleton, SkeletonBlock, type QueryState } from '../ui';
import type { BookingOptions } from './use-booking-options';

const SETUP_STEPS = {
  Catalog: { illustration: 'scissors', key: 'noServices' },
  Team: { illustration: 'people', key: 'noWorkers' },
} as const;

function SetupPrompt({ route }: { route: keyof typeof SETUP_STEPS }): ReactNode {
  const { t } = useTranslation();
  const navigation = useShopNavigation();
  const { illustration, key } = SETUP_STEPS[route];

  function openRoute(): void {
    closeAllSheets();
    navigation.navigate(route);
  }

  return (
    <EmptyState
      illustration={illustration}
      title={t(`booking.${key}.title`)}
      message={t(`booking.${key}.message`)}
      action={{ label: t(`booking.${key}.action`), onPress: openRoute }}
    />
  );
}

export function BookingSkeleton(): ReactNode {
  const chipRow = (
    <Row>
      {[104, 88, 72].map((width) => (
        <SkeletonBlock key={width} width={width} height={38} radius={RADIUS.full} />
      ))}
    </Row>
  );
  return (
    <Skeleton>
      <SkeletonBlock height={62} radius={RADIUS.card} />
      <SkeletonBlock width="22%" />
      {chipRow}
      <SkeletonBlock width="14%" />
      {chipRow}
    </Skeleton>
  );
}

interface BookingOptionsContentProps {
  query: QueryState<BookingOptions>;
  children: (options: BookingOptions) => ReactNode;
}

/** Shows a booking form once the shop has a service and a worker, and otherwise links to where they are added. */
export function BookingOptionsContent({ query, children }: BookingOptionsContentProps): ReactNode {
  return (
    <QueryContent query={query} skeleton={<BookingSkeleton />}>
      {(options) => {
        if (options.services.length === 0) return <SetupPrompt route="Catalog" />;
        return options.workers.length === 0 ? <SetupPrompt route="Team" /> : children(options);
      }}
    </QueryContent>
  );
}
