import { skipBackward, sliceSpan, type Span } from '../span';
import { hasType, includesType, isUnknownWord, type Token } from '../token';
import type { Candidate, NormalizedText } from '../types';

const MAX_CORRECTION_LENGTH = 10;

function isContentWord(token: Token): boolean {
  return (
    isUnknownWord(token) || hasType(token, 'procedureName', 'condition', 'otherEvent', 'otherLabel')
  );
}

/** Returns whether the speaker replaces `previous` with `next`: "today, no, sorry, yesterday". */
export function isCorrection(
  { tokens, kind }: NormalizedText,
  previous: Span,
  next: Span,
): boolean {
  if (kind !== 'voice') return false;
  const repeatedKeys = sliceSpan(tokens, previous).map((token) => token.key);
  const maxCount = Math.min(MAX_CORRECTION_LENGTH, next.start - previous.end);
  const start = skipBackward(
    tokens,
    next.start,
    maxCount,
    (token) => !isContentWord(token) || repeatedKeys.includes(token.key),
  );
  const words = tokens.slice(start, next.start).filter((token) => token.kind !== 'punctuation');
  if (includesType(words, 'correction')) return true;
  return start === previous.end && includesType(words.slice(0, 3), 'weakCorrection');
}

/** Removes each candidate that the speaker corrects. Its replacement inherits its score. */
export function applyCorrections<Item extends Candidate<unknown>>(
  text: NormalizedText,
  candidates: Item[],
): Item[] {
  const remaining: Item[] = [];
  for (const candidate of candidates.toSorted((first, second) => first.start - second.start)) {
    const previous = remaining.at(-1);
    if (previous && isCorrection(text, previous, candidate)) {
      remaining.splice(-1, 1, { ...candidate, score: Math.max(previous.score, candidate.score) });
    } else {
      remaining.push(candidate);
    }
  }
  return remaining;
}
