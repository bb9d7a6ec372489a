import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, ListGroup, ListRow } from '@/components/ui';
import { useSuggestions } from '@/hooks/entry/useSuggestions';
import type { TermField } from '@/lib/db';

interface SuggestionsProps {
  field: TermField;
  text: string;
  onSelect: (suggestion: string) => void;
}

/** Full-width rows, for long values that differ only at their end. Empty `text` shows none. */
export function SuggestionList({ field, text, onSelect }: SuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const suggestions = useSuggestions(field, text);
  if (text === '' || suggestions.length === 0) return null;
  return (
    <ListGroup role="group" aria-label={t('entry.form.suggestions')}>
      {suggestions.map((suggestion) => (
        <ListRow
          key={suggestion}
          label={suggestion}
          accessory={false}
          onPress={() => onSelect(suggestion)}
          testID="button-suggestion"
        />
      ))}
    </ListGroup>
  );
}

/** One scrolling line, which fits between any field and the keyboard. */
export function SuggestionChips({ field, text, onSelect }: SuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const suggestions = useSuggestions(field, text);
  if (suggestions.length === 0) return null;
  return (
    <ChipGroup isScrollable role="group" aria-label={t('entry.form.suggestions')}>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          onPress={() => onSelect(suggestion)}
          testID="button-suggestion"
        />
      ))}
    </ChipGroup>
  );
}
