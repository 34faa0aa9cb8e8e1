import {
  groupCatalogItems,
  type CatalogGroup,
  type CatalogItem,
  type Category,
  type CategoryKind,
  type Worker,
} from '@chairday/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import {
  EmptyState,
  ListCardItem,
  openSheet,
  OptionSheet,
  Row,
  Section,
  Text,
  TextButton,
  useBottomInset,
} from '../ui';
import { CatalogEmptyState } from './CatalogEmptyState';
import { CatalogItemRow } from './CatalogItemRow';
import { CatalogItemSheet } from './CatalogItemSheet';

type ListEntry =
  | { type: 'category'; id: string; group: CatalogGroup }
  | { type: 'item'; id: string; item: CatalogItem; isFirst: boolean; isLast: boolean };

interface CatalogListProps {
  kind: CategoryKind;
  /** The categories and items of `kind`, archived items included. */
  categories: Category[];
  items: CatalogItem[];
  /** The active workers. */
  workers: Worker[];
  searchText: string;
}

function toListEntries(group: CatalogGroup): ListEntry[] {
  const lastIndex = group.items.length - 1;
  return [
    { type: 'category', id: group.category.id, group },
    ...group.items.map((item, index) => ({
      type: 'item' as const,
      id: item.id,
      item,
      isFirst: index === 0,
      isLast: index === lastIndex,
    })),
  ];
}

export function CatalogList({ items, searchText, ...sheetProps }: CatalogListProps): ReactNode {
  const { kind, categories, workers } = sheetProps;
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const archivedItems = items.filter((item) => item.archived);
  const hasItems = items.length > archivedItems.length;
  const entries = hasItems ? groupCatalogItems(categories, items, searchText).flatMap(toListEntries) : [];
  const archiveTitle = t('catalog.archive.title', { total: archivedItems.length });

  function openItemSheet(target: { item?: CatalogItem; categoryId?: string }): void {
    openSheet(<CatalogItemSheet {...sheetProps} {...target} />);
  }

  function openArchive(): void {
    const options = archivedItems.map(({ id, name }) => ({ value: id, title: name }));
    const openItem = (itemId: string): void => openItemSheet({ item: archivedItems.find(({ id }) => id === itemId) });
    openSheet(<OptionSheet title={archiveTitle} options={options} onSelect={openItem} />);
  }

  function renderEntry(entry: ListEntry): ReactNode {
    if (entry.type === 'item') {
      const { item, isFirst, isLast } = entry;
      return (
        <ListCardItem isFirst={isFirst} isLast={isLast}>
          <CatalogItemRow kind={kind} item={item} workers={workers} onPress={() => openItemSheet({ item })} />
        </ListCardItem>
      );
    }
    const { category, items: categoryItems } = entry.group;
    const addButton = (
      <TextButton
        label={t('common.actions.add')}
        aria-label={t('catalog.addToCategory', { name: category.name })}
        requiresConnection
        onPress={() => openItemSheet({ categoryId: category.id })}
      />
    );
    return (
      <View style={styles.category}>
        <Section title={category.name} action={addButton}>
          {categoryItems.length === 0 && <Text color="textSecondary">{t('catalog.categories.empty')}</Text>}
        </Section>
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => `${entry.type} ${entry.id}`}
      getItemType={(entry) => entry.type}
      renderItem={({ item }) => <>{renderEntry(item)}</>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SPACING.screen, paddingBottom: bottomInset + SPACING.xl }}
      ListEmptyComponent={
        hasItems ? (
          <EmptyState illustration="search" title={t('common.noMatches')} />
        ) : (
          <CatalogEmptyState kind={kind} onAdd={() => openItemSheet({})} />
        )
      }
      ListFooterComponent={
        <Row justify="center" style={styles.footer}>
          {archivedItems.length > 0 && (
            <TextButton label={archiveTitle} icon="archive-outline" color="textSecondary" onPress={openArchive} />
          )}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  category: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.xxl, paddingBottom: SPACING.md },
});
