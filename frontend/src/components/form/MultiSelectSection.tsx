import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Row, Section, TextButton } from '../ui';

interface MultiSelectSectionProps<Id> {
  title: string;
  options: readonly { id: Id; name: string }[];
  value: readonly Id[];
  onChange: (ids: Id[]) => void;
}

/** A titled group of checkbox chips. `onChange` receives the selected ids in the order of `options`. */
export function MultiSelectSection<Id extends string | number>({
  title,
  options,
  value,
  onChange,
}: MultiSelectSectionProps<Id>): ReactNode {
  const { t } = useTranslation();
  const optionIds = options.map((option) => option.id);
  const isAllSelected = optionIds.every((id) => value.includes(id));
  const toggleOption = (toggledId: Id): void =>
    onChange(optionIds.filter((id) => value.includes(id) !== (id === toggledId)));

  return (
    <Section
      title={title}
      action={
        options.length > 1 && (
          <TextButton
            label={t(isAllSelected ? 'hours.selection.none' : 'hours.selection.all')}
            onPress={() => onChange(isAllSelected ? [] : optionIds)}
          />
        )
      }
    >
      <Row wraps>
        {options.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            aria-checked={value.includes(id)}
            aria-selected={undefined}
            label={name}
            icon={value.includes(id) ? 'checkmark' : undefined}
            isSelected={value.includes(id)}
            onPress={() => toggleOption(id)}
          />
        ))}
      </Row>
    </Section>
  );
}
