import { foldOcrConfusions, normalizeText } from '@shared/text';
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
  previous?: Token;
  next?: Token;
  /** For the start of a cell, the start of the cell in the same column of the adjacent line. */
  above?: Token;
  below?: Token;
  /** The label that this token is part of. */
  label?: Label;
  /** The label whose value this token is part of. */
  field?: Label;
  identifier?: IdentifierKind;
  nameRole?: NameRole;
}

const PLACEHOLDER_TEXTS: string[] = Object.values(PLACEHOLDERS);
const PLACEHOLDER = PLACEHOLDER_TEXTS.join('|').replace(/[[\]]/g, '\\$&');
const LETTER = '[A-Za-zÀ-ÖØ-öø-ʯΆ-ӿḀ-ỿ]';
const WORD_END = `(?!${LETTER}|\\d)`;
const SPELLED_WORD = `(?:(?:${LETTER} ){3,30}|(?:[A-Z]-){2,30})${LETTER}${WORD_END}`;
const HYPHENATED_WORD = `${LETTER}{2,30}-\\r?\\n {0,40}[a-zß-ž]{2,30}${WORD_END}(?!:)`;
/** A wrong encoding leaves these in place of an accented letter: `Mu?oz`, `NovÃ¡k`. */
const DAMAGED_LETTER = `[?\\ufffd\\u00a1-\\u00a8\\u00ad\\u00b1-\\u00b3\\u00ba-\\u00bf™]{1,2}(?=[a-zÃ-Å])`;
/** OCR has lost a space before the last character of `PatientJ` and of `Date1`. */
const MISSING_SPACE = `(?<=[a-zà-ÿčěľňřšťůž]{3})(?:(?!Dr\\b|I[a-zà-ž]{0,3}${WORD_END})[A-ZÁ-ÝČĎĽŇŘŠŤŽ]${LETTER}|(?<=${LETTER}{4})\\d[\\d./]\\S)`;
const WORD = `(?:${LETTER}|\\d)(?:(?!${MISSING_SPACE})(?:${LETTER}|\\d|${DAMAGED_LETTER})){0,200}(?:['’]${LETTER}{3,})?`;
const TOKEN = new RegExp(`${PLACEHOLDER}|${SPELLED_WORD}|${HYPHENATED_WORD}|${WORD}|$`, 'g');

/** Also matches `d'Souza`, the Irish `hAodha`, and an `O` or `I` misread as `0` or `l`. */
const CAPITALIZED_WORD = /^0|^([dl]['’]|[hlt])?\p{Lu}/u;

/** Returns `text` without case, accents, punctuation, spaces and OCR confusions. */
export function createKey(text: string): string {
  return foldOcrConfusions(normalizeText(text).replace(/[ .'’/-]/g, ''));
}

export function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

function getTokenType(text: string): Token['type'] {
  if (text === '') return 'end';
  if (text.startsWith('[')) return 'placeholder';
  return countDigits(text) * 2 >= text.length ? 'number' : 'word';
}

/** Restores a lost space, and unifies line ends, spaces and the spacing of a comma. */
function normalizeGap(rawGap: string): string {
  if (rawGap === '' || rawGap === ' ') return ' ';
  return rawGap
    .replace(/[\u00a0\u2009\u202f]/g, ' ')
    .replace(/^ ?(\r\n?|\n) *$/, '\n')
    .replace(/\r\n?/g, '\n')
    .replace(/^ , ?$/, ', ');
}

function linkColumns(tokens: Token[]): void {
  let upperCells: Token[] = [];
  let cells: Token[] = [];
  for (const token of tokens.filter(({ isCellStart, type }) => isCellStart && type !== 'end')) {
    if (token.isLineStart) [upperCells, cells] = [cells, []];
    // Borders also delimit empty cells.
    const borderCount = token.gap.slice(token.gap.lastIndexOf('\n') + 1).split(/[|│;]/).length - 1;
    const columnIndex = token.isLineStart
      ? borderCount
      : cells.length - 1 + Math.max(borderCount, 1);
    cells[columnIndex] = token;
    token.above = upperCells[columnIndex];
    if (token.above) token.above.below = token;
  }
}

/** Splits `text` into a doubly linked list. Joining each token's `rawGap` and `text` restores it. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  let offset = 0;
  for (const { 0: tokenText, index } of text.matchAll(TOKEN)) {
    const previous = tokens.at(-1);
    const rawGap = text.slice(offset, index);
    const type = getTokenType(tokenText);
    const gap = previous && type !== 'end' ? normalizeGap(rawGap) : rawGap;
    const isLineStart = !previous || gap.includes('\n');
    const token: Token = {
      text: tokenText,
      rawGap,
      gap,
      key: type === 'word' ? createKey(tokenText) : '#',
      type,
      isCapitalized: type === 'word' && CAPITALIZED_WORD.test(tokenText),
      isLineStart,
      isCellStart: isLineStart || /\s\s|[\t|│]|^;+$/.test(gap),
      previous,
    };
    if (previous) previous.next = token;
    tokens.push(token);
    offset = index + tokenText.length;
  }
  linkColumns(tokens);
  return tokens;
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

export function hasDigit({ text }: Token): boolean {
  return /\d/.test(text);
}

/** Also accepts the `=` of an exported `key=value` pair. */
export function isFollowedByColon({ next }: Token): boolean {
  return next !== undefined && /^([ .)#_]*:|=$)/.test(next.gap);
}

export function markTokens(tokens: Token[], kind: IdentifierKind): void {
  for (const token of tokens.filter(isUnredacted)) token.identifier = kind;
}
