import { createLabel, isLabelKeyword } from '../../pairs/label';
import { findLines, sliceSpan, splitSpan, type Span } from '../../span';
import {
  hasType,
  includesKey,
  isCapitalized,
  isCompoundNumber,
  isLowerCase,
  isTitleCase,
  isUpperCase,
  type Token,
} from '../../token';

const MAX_HEADER_LENGTH = 18;
const MIN_LABELLED_SHARE = 0.66;

/** A capital starts a heading, except in "Date of Surgery" or "Preoperative Diagnosis". */
function startsHeading(token: Token, previous: Token | undefined): boolean {
  const continuesHeading =
    hasType(previous, 'labelFiller') ||
    (hasType(previous, 'preoperative', 'postoperative', 'planned', 'secondary') &&
      /^\p{Lu}\S*$/u.test(previous?.text ?? '')) ||
    hasType(token, 'document');
  return (
    isCapitalized(token) &&
    token.separator === ' ' &&
    previous?.kind !== 'number' &&
    !continuesHeading
  );
}

/** Returns the headings of `line` if it is a table's header with single spaces between them. */
function splitHeadings(tokens: Token[], line: Span): Span[] {
  const words = sliceSpan(tokens, {
    ...line,
    end: Math.min(line.end, line.start + MAX_HEADER_LENGTH + 1),
  });
  const hasValue = words.some(
    (word, index) =>
      word.kind === 'placeholder' ||
      word.key === ':' ||
      isCompoundNumber(word) ||
      hasType(word, 'title', 'institution') ||
      (index > 0 && word.startsCell),
  );
  if (hasValue || words.length > MAX_HEADER_LENGTH || !isCapitalized(words[0])) return [];
  const headings = splitSpan(tokens, line, (token, index) =>
    startsHeading(token, tokens[index - 1]),
  );
  const labelCount = headings.filter((heading) =>
    sliceSpan(tokens, heading).some(isLabelKeyword),
  ).length;
  const minCount = words.every(isUpperCase) ? 3 : 2;
  return labelCount >= Math.max(minCount, MIN_LABELLED_SHARE * headings.length) ? headings : [];
}

function startsTableCell(token: Token, previous: Token | undefined): boolean {
  if (
    !previous ||
    token.separator !== ' ' ||
    previous.kind === 'punctuation' ||
    token.kind === 'punctuation'
  )
    return false;
  const isSelfContained = (word: Token): boolean =>
    word.kind === 'placeholder' || isCompoundNumber(word);
  if (isSelfContained(token) || isSelfContained(previous))
    return !isLowerCase(token) || token.key.length > 3;
  if (hasType(previous, 'title')) return false;
  return (
    hasType(token, 'title') ||
    (isLowerCase(previous) && isTitleCase(token) && !hasType(previous, 'preposition')) ||
    (token.kind === 'number' && isCapitalized(previous))
  );
}

/** Marks the cells of each table whose column gaps were read as single spaces. */
export function restoreColumnGaps(tokens: Token[]): Token[] {
  const lines = findLines(tokens);
  const cellStarts = new Set(
    lines.flatMap((line, lineIndex) => {
      const [headings, row] = [splitHeadings(tokens, line), lines[lineIndex + 1]];
      if (headings.length === 0 || !row || includesKey(sliceSpan(tokens, row), ':')) return [];
      const cells = splitSpan(tokens, row, (token, index) =>
        startsTableCell(token, tokens[index - 1]),
      );
      // `splitMergedColumns` can divide the row below "Diagnóza Výkon" by its words.
      const categories = new Set(headings.map((span) => createLabel(tokens, span, true).category));
      const isDivisible =
        headings.length === 2 && categories.has('diagnosis') && categories.has('procedure');
      return cells.length > 1 || isDivisible
        ? [...headings, ...cells].map(({ start }) => start)
        : [];
    }),
  );
  return tokens.map((token, index) =>
    cellStarts.has(index) ? { ...token, startsCell: true, startsBlock: true } : token,
  );
}
