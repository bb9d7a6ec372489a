import { listFrequentTerms, type TermField } from '@/lib/db';
import type { SqlConnection } from '@/services/types';
import { searchProcedures, type ProcedureSearchOptions } from '@shared/catalog';
import { normalizeText } from '@shared/text';

/**
 * Returns completions of `text`: the user's own values first and then, for a procedure, the
 * catalog's. An empty `text` gives the user's most frequent values.
 */
export async function listSuggestions(
  connection: SqlConnection,
  field: TermField,
  text: string,
  options: ProcedureSearchOptions,
): Promise<string[]> {
  const terms = await listFrequentTerms(connection, field, text, options.limit);
  const ownValues = terms.map((term) => term.text);
  const ownKeys = new Set(ownValues.map(normalizeText));
  const catalogNames = (field === 'procedure' ? searchProcedures(text, options) : [])
    .map(({ name }) => name)
    .filter((name) => !ownKeys.has(normalizeText(name)));
  return [...ownValues, ...catalogNames]
    .filter((suggestion) => suggestion !== text.trim())
    .slice(0, options.limit);
}
