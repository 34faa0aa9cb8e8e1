import type { ComponentProps, ReactNode } from 'react';
import { Chip } from '../ui';

type ChoiceChipProps = ComponentProps<typeof Chip> & { role: 'checkbox' | 'radio'; isSelected: boolean };

/** A chip that screen readers announce as checked, in place of selected. */
export function ChoiceChip(props: ChoiceChipProps): ReactNode {
  return <Chip {...props} aria-checked={props.isSelected} aria-selected={undefined} />;
}
