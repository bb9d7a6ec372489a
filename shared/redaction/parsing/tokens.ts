import { foldOcrConfusions, normalizeText } from '@shared/text';
import { PLACEHOLDERS, type IdentifierKind } from '../placeholders';

/** `clinical` fields hold a procedure or diagnosis; `other` fields hold dates, times and the rest. */
export type FieldKind = IdentifierKind | 'staff' | 'clinical' | 'other';

export interface Label {
  kind: FieldKind;
  first: Token;
  last: Token;
}

/** A word, a number or a placeholder. */
export interface Token {
  text: string;
  /** The spaces and punctuation between the previous token and this one. */
  gap: string;
  /** The form for vocabulary look-up; see `createKey`. */
  key: string;
  /** A `number` has at least as many digits as letters. `end` is the empty last token. */
  type: 'word' | 'number' | 'placeholder' | 'end';
  isCapitalized: boolean;
  isLineStart: boolean;
  /** True at the start of a line, and after a wide gap or a table border. */
  isCellStart: boolean;
  previous?: Token;
  next?: Token;
  /** The label that this token is part of. */
  label?: Label;
  /** The label whose value this token is part of. */
  field?: Label;
  identifier?: IdentifierKind;
  /** Protects a colleague's name from the rules that need no evidence. */
  isStaffName?: boolean;
}

const PLACEHOLDER_TEXTS: string[] = Object.values(PLACEHOLDERS);
const PLACEHOLDER = PLACEHOLDER_TEXTS.join('|').replace(/[[\]]/g, '\\$&');
const LETTER = 'A-Za-zÀ-ÖØ-öø-ɏЀ-ӿḀ-ỿ';
const LETTER_SPACED_WORD = `(?:[${LETTER}] ){3,30}[${LETTER}](?![${LETTER}\\d])`;
const WORD = `[${LETTER}\\d]+(?:['’][${LETTER}]{3,})?`;
const TOKEN = new RegExp(`${PLACEHOLDER}|${LETTER_SPACED_WORD}|${WORD}|$`, 'g');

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

/** Splits `text` into a doubly linked list. Joining each token's `gap` and `text` restores it. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  let offset = 0;
  for (const { 0: tokenText, index } of text.matchAll(TOKEN)) {
    const previous = tokens.at(-1);
    const gap = text.slice(offset, index);
    const type = getTokenType(tokenText);
    const isLineStart = !previous || /[\n\r]/.test(gap);
    const token: Token = {
      text: tokenText,
      gap,
      key: type === 'word' ? createKey(tokenText) : '#',
      type,
      isCapitalized: type === 'word' && CAPITALIZED_WORD.test(tokenText),
      isLineStart,
      isCellStart: isLineStart || /\s\s|[\t|]/.test(gap),
      previous,
    };
    if (previous) previous.next = token;
    tokens.push(token);
    offset = index + tokenText.length;
  }
  return tokens;
}

/** Returns at most `maxCount` consecutive tokens, starting at `first`, that satisfy `predicate`. */
export function takeTokens(
  first: Token | undefined,
  maxCount: number,
  predicate: (token: Token, index: number) => boolean,
  direction: 'next' | 'previous' = 'next',
): Token[] {
  const tokens: Token[] = [];
  for (let token = first; token && tokens.length < maxCount; token = token[direction]) {
    if (token.type === 'end' || !predicate(token, tokens.length)) break;
    tokens.push(token);
  }
  return tokens;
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

/** Also accepts the `=` of an exported `key=value` pair. */
export function isFollowedByColon({ next }: Token): boolean {
  return next !== undefined && /^([ .)#_]*:|=$)/.test(next.gap);
}

export function markTokens(tokens: Token[], kind: IdentifierKind): void {
  for (const token of tokens.filter(isUnredacted)) token.identifier = kind;
}
