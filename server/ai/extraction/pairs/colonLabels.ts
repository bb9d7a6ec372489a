import { skipBackward } from '../span';
import {
  hasType,
  isCapitalized,
  isLowerCase,
  isTitleCase,
  isUnknownWord,
  type Token,
} from '../token';
import {
  createLabel,
  isLabelPart,
  isRank,
  MAX_LABEL_LENGTH,
  MAX_REMARK_LENGTH,
  type Label,
} from './label';

const MAX_UNKNOWN_LABEL_LENGTH = 3;

/** Like `skipBackward`, but stops at the start of the cell. */
function skipBackwardInCell(
  tokens: Token[],
  end: number,
  matches: (token: Token) => boolean,
): number {
  return skipBackward(
    tokens,
    end,
    MAX_LABEL_LENGTH,
    (token, index) => !tokens[index + 1]?.startsCell && matches(token),
  );
}

/** Returns the index of the "(" of a remark that ends at `end`, or else `end`. */
function skipRemarkBackward(tokens: Token[], end: number): number {
  if (tokens[end - 1]?.key !== ')') return end;
  const start = skipBackward(tokens, end, MAX_REMARK_LENGTH, (token) => token.key !== '(') - 1;
  return tokens[start]?.key === '(' ? start : end;
}

/** Returns the start of a label that follows the value of another one without a column gap. */
function findEmbeddedLabelStart(tokens: Token[], end: number): number {
  const knownStart = skipBackwardInCell(tokens, end, isLabelPart);
  const capitalOffset = tokens.slice(knownStart, end).findIndex((token) => !isLowerCase(token));
  if (capitalOffset !== -1) return knownStart + capitalOffset;
  const start = skipBackward(tokens, end, MAX_UNKNOWN_LABEL_LENGTH - 1, isLowerCase) - 1;
  const isValue = tokens[start - 1]?.key === ':' || hasType(tokens[start - 1], 'title');
  if (knownStart === end && isCapitalized(tokens[start]) && !isValue) return start;
  return Math.min(knownStart, end - 1);
}

/** "Malá" below "MUDr." or "MUDr. Eva". */
function isWrappedSurname(tokens: Token[], index: number): boolean {
  // An English label can have two capitalized words, but no accents.
  const followsGivenName =
    hasType(tokens[index - 2], 'title') && /\P{ASCII}/u.test(tokens[index]?.text ?? '');
  return isUnknownWord(tokens[index]) && (followsGivenName || hasType(tokens[index - 1], 'title'));
}

export function parseLabelBeforeColon(
  tokens: Token[],
  colonIndex: number,
  minStart: number,
): Label | undefined {
  if (tokens[colonIndex]?.key !== ':' || tokens[colonIndex].startsLine) return undefined;
  // A colon inside a remark: "(h:mm)".
  if (tokens[colonIndex + 1]?.separator === '' && tokens[colonIndex + 2]?.key === ')')
    return undefined;
  const end = skipRemarkBackward(tokens, colonIndex);
  const runStart = skipBackwardInCell(
    tokens,
    end,
    (token) =>
      isLabelPart(token) ||
      isRank(token) ||
      (/^\p{L}/u.test(token.text) && !hasType(token, 'title')),
  );
  if (runStart === end) return undefined;
  const [first, preceding] = [tokens[runStart], tokens[runStart - 1]?.key];
  // The wrapped value of the left column precedes the label in "z bukální sliznice Tel.:".
  const followsWrappedValue =
    (isLowerCase(first) || isWrappedSurname(tokens, runStart)) &&
    tokens.slice(runStart + 1, end).some(isTitleCase);
  const startsSegment =
    first?.startsLine || (first?.startsCell && preceding !== ':') || preceding === '.';
  const start =
    startsSegment && !followsWrappedValue ? runStart : findEmbeddedLabelStart(tokens, end);
  return createLabel(
    tokens,
    { start: Math.max(start, runStart, minStart), end: colonIndex + 1 },
    true,
  );
}
