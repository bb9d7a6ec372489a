import type { StructuredDraft } from '@shared/draft';

/** A report in upper case can have its letterhead, titles and units in lower case. */
const MAX_LOWER_CASE_RATIO = 0.1;

export function isUpperCaseText(text: string): boolean {
  const countMatches = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  return countMatches(/\p{Ll}/gu) < MAX_LOWER_CASE_RATIO * countMatches(/\p{Lu}/gu);
}

/** Reverts `restoreLetterCase` in the values of `draft`, so that they keep the wording of `text`. */
export function applySourceCase(draft: StructuredDraft, text: string): StructuredDraft {
  if (!isUpperCaseText(text)) return draft;
  const convertValue = (value: string): string =>
    text.includes(value) ? value : value.toUpperCase();
  const { procedure, diagnosis, operator, assistants } = draft;
  return {
    ...draft,
    ...(procedure && { procedure: convertValue(procedure) }),
    ...(diagnosis && { diagnosis: convertValue(diagnosis) }),
    ...(operator && { operator: convertValue(operator) }),
    ...(assistants && { assistants: assistants.map(convertValue) }),
  };
}
