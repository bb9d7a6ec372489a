import { PLACEHOLDERS, type IdentifierKind } from '../placeholders';

/** `clinical` fields hold a procedure or diagnosis; `other` fields hold dates, times and the rest. */
export type FieldKind = IdentifierKind | 'staff' | 'clinical' | 'other';

export type Direction = 'next' | 'previous';

export interface Label {
  kind: FieldKind;
  first: Token;
  last: Token;
}

/**
 * What a run of capitalized words stands for, which decides what can remove it:
 * - `patient`: the patient or a relative. Removed with all its mentions.
 * - `unexplained`: no evidence either way. Its unknown words are removed.
 * - `doubtful`: weak evidence for a colleague or a term. Removed only beside an identifier.
 * - `probableStaff`, `term`: removed only as a mention of the patient.
 * - `staff`: removed only as a mention of the patient's full name.
 */
export type NameRole = 'patient' | 'staff' | 'probableStaff' | 'term' | 'doubtful' | 'unexplained';

/** A word, a number or a placeholder. A word that is hyphenated across lines is one token. */
export interface Token {
  text: string;
  /** The spaces and punctuation between the previous token and this one. */
  rawGap: string;
  /** `rawGap` in its standard form; see `normalizeGap`. */
  gap: string;
  /** The form for vocabulary look-up; see `createKey`. */
  key: string;
  /** A `number` has at least as many digits as letters. `end` is the empty last token. */
  type: 'word' | 'number' | 'placeholder' | 'end';
  isCapitalized: boolean;
  isLineStart: boolean;
  /** True at the start of a line, and after a wide gap, a table border or the `;` of an export. */
  isCellStart: boolean;
  /** The results of `memoizeByText` predicates, shared by all tokens with the same text. */
  predicateResults: (boolean | undefined)[];
  previous?: Token;
  next?: Token;
  /** For the start of a cell, the start of the cell in the same column of the adjacent line. */
  above?: Token;
  below?: Token;
  /** The label that this token is part of. */
  label?: Label;
  /** The label whose value this token is part of. */
  field?: Label;
  /** True in an unmistakable date or clock time, which only a date of birth can replace. */
  isTemporal?: boolean;
  identifier?: IdentifierKind;
  nameRole?: NameRole;
}

/** Returns at most `maxCount` consecutive tokens, starting at `first`, that satisfy `predicate`. */
export function takeTokens(
  first: Token | undefined,
  maxCount: number,
  predicate: (token: Token, index: number) => boolean,
  direction: Direction | 'above' = 'next',
): Token[] {
  const tokens: Token[] = [];
  for (let token = first; token && tokens.length < maxCount; token = token[direction]) {
    if (token.type === 'end' || !predicate(token, tokens.length)) break;
    tokens.push(token);
  }
  return tokens;
}

/** Returns at most `maxCount` consecutive tokens, starting at `first`. */
export function readTokens(
  first: Token | undefined,
  maxCount: number,
  direction?: Direction | 'above',
): Token[] {
  return takeTokens(first, maxCount, () => true, direction);
}

/** Returns `first` and the following tokens that satisfy `continuesRun`, at most `maxCount`. */
export function readRun(
  first: Token | undefined,
  maxCount: number,
  continuesRun: (token: Token) => boolean,
): Token[] {
  return takeTokens(first, maxCount, (token) => token === first || continuesRun(token));
}

/** Returns at most `maxCount` tokens from `first` to the end of its cell. */
export function readCell(first: Token | undefined, maxCount: number): Token[] {
  return readRun(first, maxCount, ({ isCellStart }) => !isCellStart);
}

/** Returns the token whose `gap` a walk in `direction` crosses to reach `token`. */
export function getLaterToken(token: Token, direction: Direction): Token {
  return direction === 'next' ? token : (token.next ?? token);
}

/** Returns the text of `tokens` with the gaps between them. */
export function joinTokens(tokens: Token[]): string {
  return tokens.map((token, index) => (index === 0 ? '' : token.gap) + token.text).join('');
}

/** Returns the leading members of `tokens` whose joined text matches `pattern`, anchored by `^`. */
export function matchTokens(tokens: Token[], pattern: RegExp, text = joinTokens(tokens)): Token[] {
  let remainingLength = pattern.exec(text)?.[0].length ?? 0;
  return tokens.filter((token, index) => {
    remainingLength -= token.text.length + (index === 0 ? 0 : token.gap.length);
    return remainingLength >= 0;
  });
}

export function isUnredacted(token: Token): boolean {
  return token.type !== 'placeholder' && !token.identifier;
}

export function isUpperCase({ text }: Token): boolean {
  return text.length > 1 && text === text.toUpperCase();
}

export function isTitleCase(token: Token): boolean {
  return token.isCapitalized && token.text !== token.text.toUpperCase();
}

export function isLowerCase(token: Token | undefined): boolean {
  return token?.type === 'word' && !token.isCapitalized;
}

export function isNumber(token: Token | undefined): boolean {
  return token?.type === 'number';
}

export function hasDigit({ text }: Token): boolean {
  return /\d/.test(text);
}

/** Also accepts the `=` of an exported `key=value` pair. */
export function isFollowedByColon({ next }: Token): boolean {
  return next !== undefined && /^([ .)#_]*:|=$)/.test(next.gap);
}

/** Returns true for the first token of a label's value. */
export function startsValue({ field, previous }: Token): boolean {
  return field !== undefined && previous?.field !== field;
}

export function markTokens(tokens: Token[], kind: IdentifierKind): void {
  for (const token of tokens) {
    if (isUnredacted(token) && (!token.isTemporal || kind === 'birthDate')) token.identifier = kind;
  }
}

export function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

export function isPatientLabel(label: Label | undefined): boolean {
  return label !== undefined && label.kind in PLACEHOLDERS;
}
