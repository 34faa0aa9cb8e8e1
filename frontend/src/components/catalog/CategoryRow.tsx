import type { Category } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING } from '../../theme';
import { Icon, IconButton, openSheet, Row, Text, Touchable } from '../ui';
import { CategorySheet } from './CategorySheet';

interface CategoryRowProps {
  category: Category;
  isFirst: boolean;
  isLast: boolean;
  onMove: (indexOffset: number) => void;
}

/** The arrow buttons are the alternative to dragging the handle. */
export function CategoryRow({ category, isFirst, isLast, onMove }: CategoryRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, name } = category;
  return (
    <Row gap="none" style={styles.row}>
      <Sortable.Handle>
        <View style={styles.handle}>
          <Icon name="reorder-three" size={24} color="textSecondary" />
        </View>
      </Sortable.Handle>
      <Touchable onPress={() => openSheet(<CategorySheet kind={kind} category={category} />)} style={styles.name}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
      </Touchable>
      <IconButton
        icon="arrow-up"
        variant="plain"
        label={t('catalog.categories.moveUp', { name })}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        variant="plain"
        label={t('catalog.categories.moveDown', { name })}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { padding: SPACING.xs, borderRadius: RADIUS.card, backgroundColor: colors.surface, boxShadow: SHADOWS.card },
  handle: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  name: { flex: 1, minHeight: 48, justifyContent: 'center' },
}));
