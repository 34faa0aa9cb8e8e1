import { categoryKindSchema, type CatalogItem, type CategoryKind } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCategoriesQuery, useProductsQuery, useServicesQuery } from '../../api/catalog';
import { useWorkersQuery } from '../../api/workers';
import { CatalogItemSheet } from '../../components/catalog/CatalogItemSheet';
import { CatalogList } from '../../components/catalog/CatalogList';
import { CategoriesSheet } from '../../components/catalog/CategoriesSheet';
import {
  combineQueries,
  IconButton,
  openSheet,
  QueryContent,
  Screen,
  SearchField,
  SegmentedControl,
  type QueryState,
} from '../../components/ui';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme';

export function CatalogScreen(): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<CategoryKind>('service');
  const [searchText, setSearchText] = useState('');
  const itemQueries: Record<CategoryKind, QueryState<CatalogItem[]>> = {
    service: useServicesQuery(),
    product: useProductsQuery(),
  };
  const query = combineQueries({
    items: itemQueries[kind],
    categories: useCategoriesQuery(),
    workers: useWorkersQuery(),
  });
  const sheetProps = {
    kind,
    categories: query.data?.categories.filter((category) => category.kind === kind) ?? [],
    workers: query.data?.workers.filter((worker) => worker.active) ?? [],
  };

  const actions = (
    <>
      {sheetProps.categories.length > 0 && (
        <IconButton
          icon="swap-vertical"
          label={t('catalog.categories.title')}
          onPress={() => openSheet(<CategoriesSheet kind={kind} />)}
        />
      )}
      <IconButton
        icon="add"
        variant="primary"
        label={t(`catalog.${kind}.add`)}
        requiresConnection
        isDisabled={query.data === undefined}
        onPress={() => openSheet(<CatalogItemSheet {...sheetProps} />)}
      />
    </>
  );
  const toolbar = (
    <>
      <SegmentedControl
        label={t('catalog.title')}
        options={categoryKindSchema.options.map((value) => ({ value, label: t(`catalog.${value}.tab`) }))}
        value={kind}
        onChange={(newKind) => {
          setKind(newKind);
          setSearchText('');
        }}
      />
      {query.data?.items.length !== 0 && (
        <SearchField label={t(`catalog.${kind}.search`)} value={searchText} onChangeText={setSearchText} />
      )}
    </>
  );

  return (
    <Screen title={t('catalog.title')} actions={actions} toolbar={toolbar} isScrollable={false}>
      <View style={[styles.content, query.data === undefined && styles.padded]}>
        <QueryContent query={query}>
          {({ items }) => <CatalogList key={kind} {...sheetProps} items={items} searchText={searchText} />}
        </QueryContent>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  padded: { padding: SPACING.screen },
});
