import { skipForward } from '../span';
import { hasType, includesType, type Token } from '../token';
import { isProcedureHead } from '../wordClasses';

const SPOKEN_PUNCTUATION = [
  ['spokenComma', ','],
  ['spokenPeriod', '.'],
  ['spokenColon', ':'],
] as const;
const MAX_MARKER_LENGTH = 8;
const MAX_REPLACED_LENGTH = 3;

function convertSpokenPunctuation(token: Token): Token {
  const mark = SPOKEN_PUNCTUATION.find(([type]) => hasType(token, type))?.[1];
  if (!mark) return token;
  return { ...token, kind: 'punctuation', text: mark, key: mark, separator: '', types: [] };
}

/** Removes each hesitation with the commas around it. */
function removeHesitations(tokens: Token[]): Token[] {
  return tokens.filter((token, index) => {
    const neighbors = token.key === ',' ? [tokens[index - 1], tokens[index + 1]] : [token];
    return !includesType(neighbors, 'hesitation');
  });
}

function isCorrectionMarker(token: Token): boolean {
  return hasType(token, 'correction', 'weakCorrection');
}

function isSameWordClass(first: Token, second: Token): boolean {
  if (hasType(first, 'laterality')) return hasType(second, 'laterality');
  return first.kind === 'number' && second.kind === 'number';
}

/**
 * Applies the correction at `tokens[index]` to the end of `output`, if it corrects a number or a
 * side, and returns the index of the first token that it did not consume.
 */
function applyWordCorrection(tokens: Token[], index: number, output: Token[]): number {
  const markerEnd = skipForward(
    tokens,
    index,
    MAX_MARKER_LENGTH,
    (token) => token.kind === 'punctuation' || isCorrectionMarker(token),
  );
  const [replacement, next] = tokens.slice(markerEnd, markerEnd + 2);
  if (!replacement || !tokens.slice(index, markerEnd).some(isCorrectionMarker)) return index;
  const recent = output.slice(-MAX_REPLACED_LENGTH);
  const offset = recent.findLastIndex((token) => isSameWordClass(token, replacement));
  if (offset === -1) return index;
  const tail = recent.slice(offset + 1);
  const restatesTail = tail[0]?.key === next?.key;
  // "left blepharoplasty, sorry, left ptosis repair" replaces the whole procedure.
  const following = tokens.slice(markerEnd + 1, markerEnd + MAX_REPLACED_LENGTH);
  const namesProcedures = tail.some(isProcedureHead) && following.some(isProcedureHead);
  if (namesProcedures && !restatesTail && !hasType(next, 'conjunction', 'preposition'))
    return index;
  // "two hours twenty, sorry, two hours forty" replaces a whole duration, not one number.
  const hasUnit =
    tail.length > 0 ||
    recent.some((token) => hasType(token, 'hourUnit') && hasType(next, 'hourUnit'));
  if (hasUnit && !restatesTail && hasType(next, 'hourUnit', 'minuteUnit')) return index;
  output.splice(offset - recent.length, Infinity, replacement, ...(restatesTail ? [] : tail));
  return markerEnd + 1;
}

/** Removes hesitations, converts spoken punctuation, and applies "left, sorry, right". */
export function cleanSpeech(spokenTokens: Token[]): Token[] {
  const tokens = removeHesitations(spokenTokens).map(convertSpokenPunctuation);
  const output: Token[] = [];
  let nextIndex = 0;
  tokens.forEach((token, index) => {
    if (index < nextIndex) return;
    nextIndex = applyWordCorrection(tokens, index, output);
    if (nextIndex === index) output.push(token);
  });
  return output;
}
