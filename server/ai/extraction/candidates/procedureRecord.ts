import type { SourceDocument } from '../pairs/findPairs';
import { isNarrative } from '../pairs/valueItems';
import { hasType, isUpperCase, sliceSpan } from '../token';

const TITLE_LINE_COUNT = 5;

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
      !isNarrative(words) &&
      !words.some((word) => [':', '.'].includes(word.key) || word.kind === 'number');
    return isHeading && words.slice(0, 3).some((word) => hasType(word, 'otherDocument'));
  });
}

/**
 * Returns whether the text is about a performed procedure. Without `hasProcedureEvidence` its
 * labels must show that, because a laboratory result has a date and a diagnosis too.
 */
export function isProcedureRecord(
  document: SourceDocument,
  hasProcedureEvidence: boolean,
): boolean {
  const { tokens, pairs, kind } = document;
  if (kind === 'voice')
    return hasProcedureEvidence || tokens.some((token) => hasType(token, 'diagnosis'));
  if (hasOtherDocumentTitle(document)) return false;
  return (
    hasProcedureEvidence ||
    pairs.some(
      ({ label }) =>
        hasType(label, 'procedure', 'operator', 'postoperative') &&
        !hasType(label, 'planned', 'past'),
    )
  );
}
