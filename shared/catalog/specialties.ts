import type { Locale } from '@shared/profile';
import { createLazyGetter } from '@shared/lazy';
import { hasAllPrefixes, toSearchKey, toWordPrefixes } from './searchKeys';
import { SPECIALTY_TABLE } from './specialtyTable';
import type { CatalogOption, LocalizedText } from './types';

interface Specialty {
  id: string;
  names: LocalizedText;
  searchKey: string;
}

function parseSpecialty(line: string): Specialty {
  const [id = '', ...terms] = line.split(' | ');
  const [en = '', sk = '', cs = ''] = terms;
  return { id, names: { sk, cs, en }, searchKey: toSearchKey(terms.join(' ')) };
}

const listSpecialties = createLazyGetter(() =>
  SPECIALTY_TABLE.trim().split('\n').map(parseSpecialty),
);

/**
 * Returns the specialties that match `query` in any language: names that start with it first,
 * then alphabetically. A blank `query` returns all.
 */
export function searchSpecialties(query: string, locale: Locale): CatalogOption[] {
  const prefixes = toWordPrefixes(query);
  const queryKey = toSearchKey(query);
  const collator = new Intl.Collator(locale);
  const options = listSpecialties()
    .filter(({ searchKey }) => hasAllPrefixes(searchKey, prefixes))
    .map(({ id, names }) => ({ id, name: names[locale] }))
    .sort((left, right) => collator.compare(left.name, right.name));
  const leadingOptions = options.filter(({ name }) => toSearchKey(name).startsWith(queryKey));
  return [...new Set([...leadingOptions, ...options])];
}

/** Returns the name of the specialty id `value`, or `value` itself when it is free text. */
export function getSpecialtyName(value: string, locale: Locale): string {
  return listSpecialties().find(({ id }) => id === value)?.names[locale] ?? value;
}
