import type { SourceDocument } from '../pairs/findPairs';
import { hasType, skipBackward, skipForward, type Span, type Token } from '../token';
import type { TermType } from '../vocabulary/types';

const MAX_SENTENCE_LENGTH = 40;

export function isOnSameLine(tokens: Token[], first: Span, second: Span | undefined): boolean {
  return second !== undefined && tokens[first.start]?.lineIndex === tokens[second.start]?.lineIndex;
}

function startsSentence(tokens: Token[], index: number): boolean {
  return tokens[index - 1]?.key === '.' || tokens[index]?.startsBlock === true;
}

/** Returns the sentence around `span`. */
export function findSentence(tokens: Token[], span: Span): Span {
  return {
    start: skipBackward(
      tokens,
      span.start,
      MAX_SENTENCE_LENGTH,
      (_, index) => !startsSentence(tokens, index + 1),
    ),
    end: skipForward(
      tokens,
      span.end,
      MAX_SENTENCE_LENGTH,
      (_, index) => !startsSentence(tokens, index),
    ),
  };
}

export function containsSpan(outer: Span | undefined, inner: Span): boolean {
  return outer !== undefined && inner.start >= outer.start && inner.end <= outer.end;
}

/** Scans the whole document, so it must not be called once for each mention. */
export function containsTerm({ tokens }: SourceDocument, ...types: TermType[]): boolean {
  return tokens.some((token) => hasType(token, ...types));
}
