import type { TermType } from './vocabulary/types';

/** A word, number or punctuation mark, or a whole vocabulary phrase such as "knife to skin". */
export interface Token {
  kind: 'word' | 'number' | 'punctuation' | 'placeholder';
  text: string;
  /** `text` in lower case, without accents, apostrophes or a trailing period. */
  key: string;
  /** What stands between the preceding token and this one. */
  separator: '' | ' ' | '-';
  lineIndex: number;
  column: number;
  startsLine: boolean;
  /** The token starts a line, or follows a column gap or a table border. */
  startsCell: boolean;
  /** The token starts a cell, and does not continue a sentence from the line above. */
  startsBlock: boolean;
  /** The token starts a line, and would hardly have fitted on the line above. */
  followsFullLine?: boolean;
  /** The token starts a line whose first letters are cut off, so its case says nothing. */
  isCropped?: boolean;
  /** The token starts what is left of a line after `joinWrappedCells` moved its other cells. */
  isSideColumn?: boolean;
  types: readonly TermType[];
  /** The value of a number in digits or words. */
  value?: number;
  isOrdinal?: boolean;
}

/** A range of token indexes; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

type TokenPredicate = (token: Token, index: number) => boolean;

/** The layout properties of a token that continues its cell. */
export const MID_LINE = { startsLine: false, startsCell: false, startsBlock: false };

const CLAUSE_SEPARATORS = ['.', ',', ';', '!', '?'];

export function hasType(
  subject: { types: readonly TermType[] } | undefined,
  ...types: readonly TermType[]
): boolean {
  return subject?.types.some((type) => types.includes(type)) ?? false;
}

export function isUnknownWord(token: Token | undefined): boolean {
  return token?.kind === 'word' && token.types.length === 0;
}

export function isCapitalized(token: Token | undefined): boolean {
  return /^\p{Lu}/u.test(token?.text ?? '');
}

export function isLowerCase(token: Token | undefined): boolean {
  return /^\p{Ll}/u.test(token?.text ?? '');
}

export function isUpperCase(token: Token | undefined): boolean {
  return isCapitalized(token) && !/\p{Ll}/u.test(token?.text ?? '');
}

export function isTitleCase(token: Token | undefined): boolean {
  return /^\p{Lu}\p{Ll}/u.test(token?.text ?? '');
}

export function isNumericDate(token: Token | undefined): boolean {
  return /^\d+[./]\d+[./]\d/.test(token?.key ?? '');
}

export function getEndColumn(token: Token | undefined): number {
  return token ? token.column + token.text.length : 0;
}

export function isClauseSeparator(token: Token | undefined): boolean {
  return CLAUSE_SEPARATORS.includes(token?.key ?? '');
}

export function hasOpenParenthesis(tokens: Token[]): boolean {
  return tokens.findLast(({ key }) => key === '(' || key === ')')?.key === '(';
}

/** Excludes the "no" with which a speaker corrects the value before it. */
export function isDenial(token: Token | undefined): boolean {
  return hasType(token, 'negation') && !hasType(token, 'weakCorrection');
}

export function isSentenceStart(tokens: Token[], index: number): boolean {
  return tokens[index]?.startsBlock === true || ['.', ':'].includes(tokens[index - 1]?.key ?? '.');
}

/** Returns whether the token at `index` starts a line in the middle of a sentence. */
export function isWrappedLineStart(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  return token?.startsLine === true && !token.startsBlock && isLowerCase(tokens[index - 1]);
}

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

export function sliceSpan(tokens: Token[], span: Span): Token[] {
  return tokens.slice(Math.max(0, span.start), span.end);
}

export function joinTokens(tokens: Token[]): string {
  return tokens.map((token, index) => (index > 0 ? token.separator : '') + token.text).join('');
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

export function groupLines(tokens: Token[]): Token[][] {
  const lines = splitSpan(tokens, { start: 0, end: tokens.length }, ({ startsLine }) => startsLine);
  return lines.map((line) => sliceSpan(tokens, line));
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
