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

/** The layout properties of a token that continues its cell. */
export const MID_LINE = { startsLine: false, startsCell: false, startsBlock: false };

export function hasType(
  subject: { types: readonly TermType[] } | undefined,
  ...types: readonly TermType[]
): boolean {
  return subject?.types.some((type) => types.includes(type)) ?? false;
}

export function includesType(words: (Token | undefined)[], ...types: readonly TermType[]): boolean {
  return words.some((word) => hasType(word, ...types));
}

export function hasKey(token: Token | undefined, ...keys: string[]): boolean {
  return token !== undefined && keys.includes(token.key);
}

export function includesKey(words: Token[], ...keys: string[]): boolean {
  return words.some(({ key }) => keys.includes(key));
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

export function isCapitalizedUnknownWord(token: Token | undefined): boolean {
  return isUnknownWord(token) && isCapitalized(token);
}

/** Matches "third" and "3rd", but not "3.", whose period may end a sentence. */
export function isOrdinalWord(token: Token | undefined): boolean {
  return token?.isOrdinal === true && !/^\d+$/.test(token.key);
}

export function isRomanOrdinal(token: Token | undefined): boolean {
  return /^[IVX]+\.$/.test(token?.text ?? '');
}

/** Matches digits around a separator: a date, a time, a decimal number or a ratio. */
export function isCompoundNumber(token: Token | undefined): boolean {
  return /^\d+[.:/-]\d/.test(token?.key ?? '');
}

export function isNumericDate(token: Token | undefined): boolean {
  return /^\d+[./]\d+[./]\d/.test(token?.key ?? '');
}

export function isDateOrTime(token: Token | undefined): boolean {
  return /^\d+(?:[./-]\d+[./-]|[:.]\d\d)/.test(token?.text ?? '');
}

export function getEndColumn(token: Token | undefined): number {
  return token ? token.column + token.text.length : 0;
}

export function isClauseSeparator(token: Token | undefined): boolean {
  return hasKey(token, '.', ',', ';', '!', '?');
}

export function hasOpenParenthesis(tokens: Token[]): boolean {
  return tokens.findLast(({ key }) => key === '(' || key === ')')?.key === '(';
}

export function joinTokens(tokens: Token[]): string {
  return tokens.map((token, index) => (index > 0 ? token.separator : '') + token.text).join('');
}

export function isIcdCode(token: Token | undefined): boolean {
  return /^[a-z]\d\d\b/.test(token?.key ?? '');
}
