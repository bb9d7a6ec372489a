import { MIN_CONFIDENCE } from '@shared/draft';
import type { Pair, SourceDocument } from '../pairs/findPairs';
import { isListMarker } from '../pairs/valueItems';
import { sliceSpan } from '../span';
import { hasKey, hasType, includesType, isUpperCase, type Token } from '../token';
import type { TermType } from '../vocabulary/types';
import { hasEnding, isNarrative } from '../wordClasses';
import type { Assignment } from './staff/duty';

const TITLE_LINE_COUNT = 5;
const MIN_WEAK_PROCEDURE_SCORE = 0.56;
const MIN_WEAK_CUE_COUNT = 2;

export function hasTitleTerm({ tokens }: SourceDocument, type: TermType): boolean {
  return tokens.some((token) => token.lineIndex < TITLE_LINE_COUNT && hasType(token, type));
}

/** A consent form or a referral names a procedure that has not been performed. */
function hasOtherDocumentTitle({ tokens, lines }: SourceDocument): boolean {
  return lines.slice(0, TITLE_LINE_COUNT).some((line) => {
    const words = sliceSpan(tokens, line.cells[0] ?? line);
    // "Žiadanka" before a date or a number is a field of the report.
    const next = line.cells[1] && tokens[line.cells[1].start];
    const isField =
      next !== undefined && next.kind !== 'word' && next.lineIndex > 1 && !isUpperCase(words[0]);
    const isHeading =
      !isField &&
      !isListMarker(words, 0) &&
      !isNarrative(words) &&
      !words.some((word) => hasKey(word, ':', '.') || word.kind === 'number');
    return isHeading && includesType(words.slice(0, 3), 'otherDocument');
  });
}

/** Returns whether `pair` is a field that only a finished procedure has: its end, or who did it. */
function isOutcomeField(tokens: Token[], { label, valueSpans: [value] }: Pair): boolean {
  const first = value && tokens[value.start];
  if (hasType(label, 'planned')) return false;
  if (hasType(label, 'duration', 'end') && !label.hasUnknownWord)
    return hasType(label, 'procedure') && first?.kind === 'number';
  return (
    hasType(first, 'title') &&
    sliceSpan(tokens, label).some(
      (word) => hasType(word, 'performed', 'operator') && hasEnding(word, 'pastTense'),
    )
  );
}

/**
 * Returns whether a printed text is about a performed procedure. With a low `procedureScore`, its
 * labels or staff must show that, because a laboratory result has a date and a diagnosis too.
 */
export function isProcedureRecord(
  document: SourceDocument,
  procedureScore: number,
  assignments: Assignment[],
): boolean {
  const hasOutcomeField = document.pairs.some((pair) => isOutcomeField(document.tokens, pair));
  const accompaniesSpecimen = hasTitleTerm(document, 'pathology');
  if (hasOtherDocumentTitle(document) && !hasOutcomeField && !accompaniesSpecimen) return false;
  const hasLabel = (...types: TermType[]): boolean =>
    document.pairs.some(
      ({ label }) => hasType(label, ...types) && !hasType(label, 'planned', 'past'),
    );
  const weakCues = [
    procedureScore >= MIN_WEAK_PROCEDURE_SCORE,
    assignments.some(({ duty }) => duty === 'operator' || duty === 'performed'),
    hasLabel('diagnosis', 'indication'),
  ];
  return (
    procedureScore >= MIN_CONFIDENCE ||
    hasLabel('procedure', 'operator', 'postoperative') ||
    (weakCues.filter(Boolean).length >= MIN_WEAK_CUE_COUNT &&
      !hasTitleTerm(document, 'otherDocument'))
  );
}
