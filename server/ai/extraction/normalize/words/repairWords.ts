import { parseMonthName } from '@shared/date';
import { hasCue } from '../../lexicon/cues';
import type { Lexicon } from '../../lexicon/lexicon';
import { toKey } from '../../lexicon/phraseList';
import { isLabelKeyword } from '../../pairs/label';
import { hasType, MID_LINE, type Token } from '../../token';
import { PREFIXED_WORD } from '../../vocabulary/endings';

const MAX_WORD_LENGTH = 30;
const MIN_PART_LENGTH = 3;
const LINK_LENGTH = 2;
const MIN_TERM_LENGTH = 5;
const MISREAD_GLYPHS: [misread: RegExp, glyph: string][] = [
  // "Pokorná" and "odborná" are not tumours in "-oma".
  [/rn(?!á$|(?<=^\p{Lu}.*)a$)/gu, 'm'],
  [/(?<=.{3})cl/g, 'd'],
  [/(?<=.{3}[cmstz])l(?=[aes]$|on$)|(?<=.{2})l(?=.{3})(?<=(?=.{7}).{3,})/g, 'i'],
  [/(?<=.{4})v$/g, 'y'],
  [/(?<=\p{L})[15680](?=\p{L}{2})|(?<=\p{L}{3})[15680]/gu, ''],
];
const LETTERS_BY_DIGIT: Record<string, string> = { 0: 'o', 1: 'il', 5: 's', 6: 'óe', 8: 'b' };

/** Returns the spellings of `word` with one of its `MISREAD_GLYPHS` replaced. */
function listRespellings(word: string): string[] {
  return MISREAD_GLYPHS.flatMap(([pattern, glyph]) =>
    Array.from(word.matchAll(pattern)).flatMap(({ 0: misread, index }) =>
      Array.from(LETTERS_BY_DIGIT[misread] ?? glyph, (letter) => {
        const replacement = /\p{Ll}/u.test(word) ? letter : letter.toUpperCase();
        return word.slice(0, index) + replacement + word.slice(index + misread.length);
      }),
    ),
  );
}

/** Replaces a glyph that OCR misread, where that makes an unknown word a known one. */
export function repairMisreadWords(tokens: Token[], { phrases }: Lexicon): Token[] {
  return tokens.map((token) => {
    const respellings = token.text.length > MAX_WORD_LENGTH ? [] : listRespellings(token.text);
    const isKnown = (key: string): boolean => phrases.hasWord(key) || parseMonthName(key) !== null;
    if (respellings.length === 0 || isKnown(token.key)) return token;
    const text = respellings.find((respelling) => isKnown(toKey(respelling)));
    return text ? { ...token, text, key: toKey(text) } : token;
  });
}

function isTermBoundary(first: string, second: string, { phrases }: Lexicon): boolean {
  return (
    Math.min(first.length, second.length) >= MIN_TERM_LENGTH &&
    hasType({ types: phrases.getListedTypes(second) }, 'laterality', 'condition') &&
    hasType({ types: phrases.getTypes(first) }, 'procedureName', 'procedureAction', 'condition')
  );
}

/** Returns the known words that form `key`, or nothing. A label may have a short word between two. */
function segmentKey(key: string, lexicon: Lexicon): string[] {
  const { phrases } = lexicon;
  if (key.length > MAX_WORD_LENGTH || key.length <= 2 * MIN_PART_LENGTH) return [];
  if (phrases.getListedTypes(key).length > 0 || PREFIXED_WORD.test(key)) return [];
  const isKeyword = (...keys: string[]): boolean =>
    isLabelKeyword({ types: phrases.getListedTypes(...keys) });
  for (let length = MIN_PART_LENGTH; length <= key.length - MIN_PART_LENGTH; length++) {
    const [first, rest] = [key.slice(0, length), key.slice(length)];
    const linkLength = hasCue({ key: rest.slice(0, LINK_LENGTH) }, 'labelLink') ? LINK_LENGTH : 0;
    const last = rest.slice(linkLength);
    const parts = [first, rest.slice(0, linkLength), last].filter(Boolean);
    const joinsKeywords = last.length >= MIN_PART_LENGTH && isKeyword(first) && isKeyword(last);
    if (joinsKeywords || isKeyword(...parts)) return parts;
    if (isTermBoundary(first, rest, lexicon)) return [first, rest];
  }
  return [];
}

/** Returns the keys of a label word and of the capitalized word that is merged with it. */
function splitAtCapital({ key, text }: Token, { phrases }: Lexicon): string[] | undefined {
  const length = /^\p{L}\p{Ll}{3,}(?=\p{Lu})/u.exec(text)?.[0].length;
  const isLabel = length && isLabelKeyword({ types: phrases.getTypes(key.slice(0, length)) });
  return isLabel ? [key.slice(0, length), key.slice(length)] : undefined;
}

/** Splits known words that OCR merged: "Surgerystart", "Knifetoskin", "drenážpravej". */
export function splitMergedWords(tokens: Token[], lexicon: Lexicon): Token[] {
  return tokens.flatMap((token): Token[] => {
    const keys =
      token.key.length === token.text.replace(/\.$/, '').length
        ? (splitAtCapital(token, lexicon) ??
          (token.text.endsWith('.') ? [] : segmentKey(token.key, lexicon)))
        : [];
    if (keys.length === 0) return [token];
    return keys.map((key, index) => {
      const offset = keys.slice(0, index).join('').length;
      const part = {
        ...token,
        key,
        text: token.text.slice(offset, index < keys.length - 1 ? offset + key.length : undefined),
      };
      return index === 0
        ? part
        : { ...part, ...MID_LINE, separator: ' ', column: token.column + offset };
    });
  });
}
