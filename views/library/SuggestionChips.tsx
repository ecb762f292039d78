import type {FC} from 'react';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';

interface SuggestionChipsProps {
  suggestions: string[];
  selected: string;
  onSelect: (suggestion: string) => void;
}

/** Fills the text field above it with one tap. */
export const SuggestionChips: FC<SuggestionChipsProps> = ({
  suggestions,
  selected,
  onSelect,
}) =>
  suggestions.length > 0 && (
    <ChipGroup>
      {suggestions.map(suggestion => (
        <Chip
          key={suggestion}
          label={suggestion}
          isSelected={suggestion === selected}
          isRaised
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipGroup>
  );
