import { normalizeName } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { SPACING } from '../../theme';
import { ListCard, ListCardItem } from './Card';
import { EmptyState } from './EmptyState';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';
import { useCloseSheet } from './sheet-store';
import { CheckRow } from './SwitchRow';
import { SearchField } from './TextField';

const MAX_UNSEARCHABLE_COUNT = 12;

export interface Option<Value> extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'leading' | 'requiresConnection'
> {
  value: Value;
}

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  /** The current choice. Omit it for a menu of actions. */
  value?: Value;
  onSelect: (value: Value) => void;
}

/** Picks one of `options` and closes. A long list gets a search field. */
export function OptionSheet<Value>({ title, subtitle, options, value, onSelect }: OptionSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const close = useCloseSheet();
  const [searchText, setSearchText] = useState('');

  function renderOption({ value: optionValue, ...row }: Option<Value>): ReactNode {
    const select = (): void => {
      close();
      onSelect(optionValue);
    };
    const key = String(optionValue);
    if (value === undefined) return <ListRow key={key} {...row} trailing={null} onPress={select} />;
    return <CheckRow key={key} {...row} role="radio" value={optionValue === value} onChange={select} />;
  }

  if (options.length <= MAX_UNSEARCHABLE_COUNT) {
    return (
      <Sheet title={title} subtitle={subtitle}>
        <ListCard>{options.map(renderOption)}</ListCard>
      </Sheet>
    );
  }

  const searchTerm = normalizeName(searchText);
  const matches = options
    .filter(
      (option) => searchTerm === '' || normalizeName(`${option.title} ${option.subtitle ?? ''}`).includes(searchTerm),
    )
    .sort((first, second) => Number(second.value === value) - Number(first.value === value));
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      isTall
      isScrollable={false}
      toolbar={<SearchField label={t('common.actions.search')} value={searchText} onChangeText={setSearchText} />}
    >
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<EmptyState illustration="search" title={t('common.noMatches')} />}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === matches.length - 1}>
            {renderOption(item)}
          </ListCardItem>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs } });
