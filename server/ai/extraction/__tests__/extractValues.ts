import { extractDraft } from '..';

/** A Wednesday. */
export const REFERENCE_DATE = '2026-03-18';

/** Returns the draft's value of each key of `expected`, or undefined for an empty field. */
export function extractValues(kind, text, expected) {
  const draft = extractDraft({ text, kind, locale: 'sk', referenceDate: REFERENCE_DATE });
  return Object.fromEntries(Object.keys(expected).map((field) => [field, draft[field]]));
}
