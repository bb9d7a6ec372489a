import { foldOcrConfusions, normalizeText } from '@shared/text';
import { PLACEHOLDERS } from '../placeholders';
import { linkColumns } from './columns';
import { countDigits, type Token } from './tokens';

/** The properties that depend only on a token's text. */
export type Lexeme = Pick<Token, 'key' | 'type' | 'isCapitalized' | 'predicateResults'>;

const PLACEHOLDER_TEXTS: string[] = Object.values(PLACEHOLDERS);
const PLACEHOLDER = PLACEHOLDER_TEXTS.join('|').replace(/[[\]]/g, '\\$&');
const LETTER = '[A-Za-zÀ-ÖØ-öø-ʯΆ-ӿḀ-ỿ]';
const WORD_END = `(?!${LETTER}|\\d)`;
const SPELLED_WORD = `(?:(?:${LETTER} ){3,30}|(?:[A-Z]-){2,30}|(?:${LETTER}\\|){2,30})${LETTER}${WORD_END}`;
const HYPHENATED_WORD = `${LETTER}{2,30}- {0,4}\\n {0,40}[a-zß-ž]{2,30}${WORD_END}(?!:)`;
/** A wrong encoding leaves these in place of an accented letter: `Mu?oz`, `MU?OZ`, `NovÃ¡k`. */
const DAMAGED_LETTER = `[?\\ufffd\\u00a1-\\u00a8\\u00b1-\\u00b3\\u00ba-\\u00bf™]{1,2}(?=[a-zÃ-Å])|(?<=[A-Z])[?\\ufffd]{1,2}(?=[A-Z]{2})`;
/** OCR has lost a space before the last character of `PatientJ`, `Date1` and `27L`. */
const MISSING_SPACE = `(?<=[a-zà-ÿčěľňřšťůž]{3})(?:(?!Dr\\b|I[a-zà-ž]{0,3}${WORD_END})[A-ZÁ-ÝČĎĽŇŘŠŤŽ]${LETTER}|(?<=${LETTER}{4})\\d[\\d./]\\S)|(?<=\\d)[A-Z][a-z]{3}|(?<=[a-z]{2}|\\d[a-z])\\d\\d?[.:]\\d|(?<=\\.202\\d)[a-z]`;
const WORD = `(?:${LETTER}|\\d)(?:(?!${MISSING_SPACE})(?:${LETTER}|\\d|${DAMAGED_LETTER})){0,200}(?:'${LETTER}{3,})?`;
const TOKEN = new RegExp(`${PLACEHOLDER}|${SPELLED_WORD}|${HYPHENATED_WORD}|${WORD}|$`, 'g');

const CELL_SEPARATOR = /\s\s|[\t|│]|^;+$/;

/** Also matches `d'Souza`, the Irish `hAodha`, and an `O` or `I` misread as `0` or `l`. */
const CAPITALIZED_WORD = /^0|^([dl]'|[hlt])?\p{Lu}/u;

/** Returns `text` without case, accents, punctuation, spaces and OCR confusions. */
export function createKey(text: string): string {
  return foldOcrConfusions(normalizeText(text).replace(/[ .'/|&-]/g, ''));
}

function getTokenType(text: string): Token['type'] {
  if (text === '') return 'end';
  if (text.startsWith('[')) return 'placeholder';
  return countDigits(text) * 2 >= text.length ? 'number' : 'word';
}

function createLexeme(text: string): Lexeme {
  const type = getTokenType(text);
  return {
    key: type === 'word' ? createKey(text) : '#',
    type,
    isCapitalized: type === 'word' && CAPITALIZED_WORD.test(text),
    predicateResults: [],
  };
}

/** Restores a lost space, and unifies the spacing of a line break and of a comma. */
function normalizeGap(rawGap: string): string {
  if (rawGap === '' || rawGap === ' ') return ' ';
  return rawGap.replace(/^(\S?) *\n *$/, '$1\n').replace(/^ , ?$/, ', ');
}

/**
 * Splits `text` into a doubly linked list. Joining each token's `rawGap` and `text` restores it.
 * `lexemeByText` is a cache that the passes of one redaction share.
 */
export function tokenizeText(text: string, lexemeByText: Map<string, Lexeme>): Token[] {
  const tokens: Token[] = [];
  let offset = 0;
  for (const { 0: tokenText, index } of text.matchAll(TOKEN)) {
    const previous = tokens.at(-1);
    const lexeme = lexemeByText.get(tokenText) ?? createLexeme(tokenText);
    lexemeByText.set(tokenText, lexeme);
    const { key, type, isCapitalized, predicateResults } = lexeme;
    const rawGap = text.slice(offset, index);
    // A form can have a box for each digit: `|7|6|5|`.
    const isBoxed = rawGap === '|' && /^\d\d$/.test(`${previous?.text}${tokenText}`);
    const gap = previous && type !== 'end' ? normalizeGap(isBoxed ? ' ' : rawGap) : rawGap;
    const isLineStart = !previous || gap.includes('\n');
    const isCellStart = isLineStart || CELL_SEPARATOR.test(gap);
    const token: Token = {
      text: tokenText,
      rawGap,
      gap,
      isLineStart,
      isCellStart,
      previous,
      key,
      type,
      isCapitalized,
      predicateResults,
      // Setting every property here gives all tokens one hidden class.
      next: undefined,
      above: undefined,
      below: undefined,
      label: undefined,
      field: undefined,
      isTemporal: false,
      identifier: undefined,
      nameRole: undefined,
    };
    if (previous) previous.next = token;
    tokens.push(token);
    offset = index + tokenText.length;
  }
  linkColumns(tokens);
  return tokens;
}
