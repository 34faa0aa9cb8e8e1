import type { ReactNode } from 'react';
import { ListRow, openSheet, OptionSheet, type IconName, type Option } from '../ui';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  /** Shown in the sheet, under the title. */
  explanation?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the current one of `options`, and opens a sheet to pick another. */
export function ChoiceRow<Value>({
  icon,
  title,
  explanation,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={options.find((option) => option.value === value)?.title}
      onPress={() =>
        openSheet(
          <OptionSheet title={title} subtitle={explanation} options={options} value={value} onSelect={onChange} />,
        )
      }
    />
  );
}
