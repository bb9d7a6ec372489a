import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLocale } from '@/hooks/useLocale';
import { useProfile } from '@/hooks/useProfile';
import type { TermField } from '@/lib/db';
import { listSuggestions } from '@/lib/entry';

const SUGGESTION_COUNT = 5;

/** Returns completions of `text`. A failed read gives none, because the field works without them. */
export function useSuggestions(field: TermField, text: string): string[] {
  const locale = useLocale();
  const { specialty } = useProfile();
  const options = { locale, specialty, limit: SUGGESTION_COUNT };
  const { data: suggestions = [] } = useDatabaseQuery(
    ['suggestions', field, text, options],
    (connection) => listSuggestions(connection, field, text, options),
    { keepsPreviousData: true },
  );
  return suggestions;
}
