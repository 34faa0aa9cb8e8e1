import type { ImportPreview } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../i18n/join-details';
import { createThemedStyles, RADIUS, SPACING } from '../../../theme';
import { Avatar, ListRow, Row, Text, Touchable } from '../../ui';
import { useCustomerText } from '../use-customer-text';

const GROUPS = ['new_customers', 'duplicates', 'rejected_rows'] as const;

export type PreviewGroup = (typeof GROUPS)[number];
export type PreviewItem = ImportPreview[PreviewGroup][number];

interface PreviewGroupTabsProps {
  preview: ImportPreview;
  selectedGroup: PreviewGroup;
  onSelect: (group: PreviewGroup) => void;
}

export function PreviewGroupTabs({ preview, selectedGroup, onSelect }: PreviewGroupTabsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="tablist" align="stretch">
      {GROUPS.map((group) => {
        const isSelected = group === selectedGroup;
        const count = preview[group].length;
        const countColor = group === 'rejected_rows' && count > 0 ? 'danger' : 'textPrimary';
        return (
          <Touchable
            key={group}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(group)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text variant="title" color={isSelected ? 'textInverse' : countColor} isTabular maxFontSizeMultiplier={1.2}>
              {count}
            </Text>
            <Text
              variant="secondary"
              weight="medium"
              color={isSelected ? 'textInverse' : 'textSecondary'}
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {t(`customers.import.groups.${group}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function PreviewRow({ item, isCard }: { item: PreviewItem; isCard: boolean }): ReactNode {
  const { t } = useTranslation();
  const { describeContact } = useCustomerText();
  if ('reason' in item) {
    const title = t(isCard ? 'customers.import.rejectedCard' : 'customers.import.rejectedRow', {
      number: item.rowNumber,
      reason: t(`customers.import.reasons.${item.reason}`),
    });
    return <ListRow title={title} subtitle={item.text} maxLineCount={0} />;
  }
  const subtitle =
    'found_in' in item
      ? joinDetails(describeContact(item), t(`customers.import.foundIn.${item.found_in}`))
      : joinDetails(describeContact(item), item.phone && item.email, item.notes);
  return <ListRow leading={<Avatar name={item.name} />} title={item.name} subtitle={subtitle} />;
}

const useStyles = createThemedStyles((colors) => ({
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.textPrimary },
}));
