import type { EntryFields } from '@shared/entry';

/** The columns of the CSV export, in order. */
export const CSV_FIELDS = [
  'date',
  'procedure',
  'diagnosis',
  'role',
  'operatorName',
  'supervisorName',
  'durationMin',
  'setting',
  'notes',
] as const satisfies (keyof EntryFields)[];

// A formula, or digits that a spreadsheet would turn into a number or date ("007", "1/2"). Leading
// apostrophes are skipped, so that escaping is reversible for text that has its own.
const EVALUATED_TEXT = /^'*(?:[=+\-@\t\r]|\d[\d .,:/%eE+-]*$)/;

/** Prefixes an apostrophe where a spreadsheet would not keep `text` as text. */
export function escapeCsvText(text: string): string {
  return EVALUATED_TEXT.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeCsvText`. */
export function unescapeCsvText(text: string): string {
  return text.startsWith("'") && EVALUATED_TEXT.test(text) ? text.slice(1) : text;
}
