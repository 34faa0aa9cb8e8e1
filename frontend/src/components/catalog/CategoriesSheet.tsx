import { orderCategories, type CategoryKind } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useCategoriesQuery, useReorderCategoriesMutation } from '../../api/catalog';
import { SPACING } from '../../theme';
import { Button, openSheet, playHaptic, Sheet, useCloseSheet } from '../ui';
import { CategoryRow } from './CategoryRow';
import { CategorySheet } from './CategorySheet';

/** Adds, renames and reorders categories. A new order is saved as a whole, so quick moves cannot arrive out of order. */
export function CategoriesSheet({ kind }: { kind: CategoryKind }): ReactNode {
  const { t } = useTranslation();
  const close = useCloseSheet();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  // Registered as a gesture, so that scrolling the list does not also drag the sheet.
  const [scrollGesture] = useState(() => Gesture.Native());
  const reorderCategories = useReorderCategoriesMutation();
  const stored = useCategoriesQuery().data?.filter((category) => category.kind === kind) ?? [];
  const [orderedIds, setOrderedIds] = useState<string[]>([]);
  const categories = orderCategories(stored, orderedIds);
  const ids = categories.map((category) => category.id);
  const isReordered = reorderCategories.isPending || stored.some((category, index) => category.id !== ids[index]);

  function moveCategory(id: string, toIndex: number): void {
    const otherIds = ids.filter((otherId) => otherId !== id);
    setOrderedIds([...otherIds.slice(0, toIndex), id, ...otherIds.slice(toIndex)]);
  }

  const saveButton = (
    <Button
      label={t('catalog.categories.saveOrder')}
      requiresConnection
      isLoading={reorderCategories.isPending}
      onPress={() => reorderCategories.mutate({ kind, ids }, { onSuccess: close })}
    />
  );
  const addButton = (
    <Button
      label={t('catalog.categories.add')}
      icon="add"
      variant="secondary"
      requiresConnection
      onPress={() => openSheet(<CategorySheet kind={kind} />)}
    />
  );

  return (
    <Sheet
      title={t('catalog.categories.title')}
      subtitle={t('catalog.categories.hint')}
      isScrollable={false}
      hasUnsavedChanges={isReordered}
      footer={isReordered ? saveButton : addButton}
    >
      <GestureDetector gesture={scrollGesture}>
        <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
          <Sortable.Grid
            data={categories}
            rowGap={SPACING.sm}
            customHandle
            dragActivationDelay={0}
            activeItemScale={1.03}
            overDrag="vertical"
            scrollableRef={scrollRef}
            onDragStart={() => playHaptic('impact')}
            onDragEnd={({ data }) => setOrderedIds(data.map((category) => category.id))}
            renderItem={({ item, index }) => (
              <CategoryRow
                category={item}
                isFirst={index === 0}
                isLast={index === categories.length - 1}
                onMove={(indexOffset) => moveCategory(item.id, index + indexOffset)}
              />
            )}
          />
        </Animated.ScrollView>
      </GestureDetector>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs } });
