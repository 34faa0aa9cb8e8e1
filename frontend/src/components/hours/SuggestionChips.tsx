import type { ReactNode } from 'react';
import { Chip, ChipBar } from '../ui';

interface SuggestionChipsProps {
  suggestions: readonly string[];
  onSelect: (text: string) => void;
}

/** Common values of the text field above, which spare the keyboard. */
export function SuggestionChips({ suggestions, onSelect }: SuggestionChipsProps): ReactNode {
  return (
    <ChipBar>
      {suggestions.map((text) => (
        <Chip key={text} label={text} onPress={() => onSelect(text)} />
      ))}
    </ChipBar>
  );
}
