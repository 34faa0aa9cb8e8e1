import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING, useColors } from '../../theme';
import { ListCardItem } from '../ui';

const KEEP_SCROLL_OFFSET = { disabled: true };

interface CardListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  empty?: ReactElement;
  footer?: ReactElement | null;
  /** The height that the tab bar covers. */
  bottomInset?: number;
  onEndReached?: () => void;
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized list that looks like one `ListCard`. It fills a `Screen` that is not scrollable. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  header,
  empty,
  footer,
  bottomInset = 0,
  onEndReached,
  onRefresh,
}: CardListProps<Item>): ReactNode {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshItems(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <View style={styles.column}>
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </ListCardItem>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        ListFooterComponent={footer}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={
          onRefresh && <RefreshControl refreshing={isRefreshing} tintColor={colors.accent} onRefresh={refreshItems} />
        }
        contentContainerStyle={{ ...styles.content, paddingBottom: bottomInset + SPACING.xl }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm },
});
