import { hasKey, hasType, joinTokens, type Token } from './token';
import type { TermType } from './vocabulary/types';

/** A range of token indexes; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

type TokenPredicate = (token: Token, index: number) => boolean;

const MAX_SENTENCE_LENGTH = 40;

/**
 * Returns the end of the run of matching tokens that begins at `start`. `maxCount` bounds every
 * scan, which keeps extraction linear on repetitive input.
 */
export function skipForward(
  tokens: Token[],
  start: number,
  maxCount: number,
  matches: TokenPredicate,
): number {
  for (let index = start; ; index++) {
    const token = tokens[index];
    if (!token || index - start >= maxCount || !matches(token, index)) return index;
  }
}

/** Returns the start of the run of at most `maxCount` matching tokens that ends at `end`. */
export function skipBackward(
  tokens: Token[],
  end: number,
  maxCount: number,
  matches: TokenPredicate,
): number {
  for (let index = end; ; index--) {
    const token = tokens[index - 1];
    if (!token || end - index >= maxCount || !matches(token, index - 1)) return index;
  }
}

/** Returns `index`, or the next index when the token at `index` has one of `keys`. */
export function skipKey(tokens: Token[], index: number, ...keys: string[]): number {
  return hasKey(tokens[index], ...keys) ? index + 1 : index;
}

/** Returns the index before `index`, passing over one token that has `keyOrType`. */
export function findIndexBefore(
  tokens: Token[],
  index: number,
  keyOrType: ',' | ':' | TermType,
): number {
  const previous = tokens[index - 1];
  const isSkipped =
    keyOrType === ',' || keyOrType === ':'
      ? hasKey(previous, keyOrType)
      : hasType(previous, keyOrType);
  return index - (isSkipped ? 2 : 1);
}

export function sliceSpan(tokens: Token[], span: Span): Token[] {
  return tokens.slice(Math.max(0, span.start), span.end);
}

/** Splits `span` before each token for which `startsPart` holds. */
export function splitSpan(tokens: Token[], span: Span, startsPart: TokenPredicate): Span[] {
  const parts: Span[] = [];
  for (let start = span.start; start < span.end;) {
    const end = skipForward(
      tokens,
      start + 1,
      span.end - start - 1,
      (token, index) => !startsPart(token, index),
    );
    parts.push({ start, end });
    start = end;
  }
  return parts;
}

/** Returns the non-overlapping spans that `parseAt` finds, from left to right. */
export function scanSpans<Match extends Span>(
  tokens: Token[],
  parseAt: (index: number, previousEnd: number) => Match | undefined,
): Match[] {
  const matches: Match[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const match = parseAt(index, matches.at(-1)?.end ?? 0);
    if (!match) continue;
    matches.push(match);
    index = Math.max(index, match.end - 1);
  }
  return matches;
}

/** Returns a map from each token index that `spans` cover to its span. */
export function indexSpans<Item extends Span>(spans: Item[]): Map<number, Item> {
  const spansByIndex = new Map<number, Item>();
  for (const span of spans) {
    for (let index = span.start; index < span.end; index++) spansByIndex.set(index, span);
  }
  return spansByIndex;
}

/** Replaces the tokens of each of the ordered `matches` with one token that has its `properties`. */
export function mergeSpans(
  tokens: Token[],
  matches: (Span & { properties: Partial<Token> })[],
): Token[] {
  const merged: (Token | undefined)[] = [...tokens];
  for (const match of matches) {
    const parts = sliceSpan(tokens, match);
    const key = parts.map((part) => part.key).join(' ');
    merged.fill(undefined, match.start, match.end);
    merged[match.start] = parts[0] && {
      ...parts[0],
      text: joinTokens(parts),
      key,
      ...match.properties,
    };
  }
  return merged.filter((token) => token !== undefined);
}

export function findLines(tokens: Token[]): Span[] {
  return splitSpan(tokens, { start: 0, end: tokens.length }, ({ startsLine }) => startsLine);
}

/** Returns the start of the line that holds `index`, going back at most `maxCount` tokens. */
export function findLineStart(tokens: Token[], index: number, maxCount: number): number {
  return skipBackward(tokens, index, maxCount, (_, previous) => !tokens[previous + 1]?.startsLine);
}

export function containsSpan(outer: Span | undefined, inner: Span): boolean {
  return outer !== undefined && inner.start >= outer.start && inner.end <= outer.end;
}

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

/** Returns whether a sentence or the value of a label starts at `index`. */
export function startsSentenceOrValue(tokens: Token[], index: number): boolean {
  return index === 0 || startsSentence(tokens, index) || tokens[index - 1]?.key === ':';
}
