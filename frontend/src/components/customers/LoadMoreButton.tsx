import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PagedQuery } from '../../api/read-pages';
import { getErrorMessage } from '../../i18n/error-messages';
import { SPACING } from '../../theme';
import { Button, Column, Notice } from '../ui';

export function LoadMoreButton({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasMore) return null;
  return (
    <Column gap="sm" style={styles.container}>
      {query.error !== null && !query.isLoadingMore && <Notice message={getErrorMessage(query.error)} />}
      <Button
        label={t('customers.showMore')}
        variant="secondary"
        isCompact
        isLoading={query.isLoadingMore}
        onPress={query.loadMore}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: SPACING.xs } });
