import { distance } from 'fastest-levenshtein';
import { hasCue } from '../lexicon/cues';
import type { Lexicon } from '../lexicon/lexicon';
import { mergeSpans } from '../span';
import {
  hasType,
  isCapitalized,
  isCompoundNumber,
  isUnknownWord,
  isUpperCase,
  type Token,
} from '../token';
import type { TermType } from '../vocabulary/types';
import { hasSpelling } from '../wordClasses';

const MIN_ABBREVIATION_LENGTH = 3;
const MIN_FUZZY_LENGTH = 5;
const MIN_TWO_EDIT_LENGTH = 8;
const MAX_LABEL_WORD_COUNT = 3;
const MIN_SPOKEN_ACRONYM_LENGTH = 3;
/** Merges the longest vocabulary phrase at each position into one token with its types. */
export function tagPhrases(tokens: Token[], { phrases }: Lexicon): Token[] {
  const matches = phrases.findMatches(tokens);
  return mergeSpans(
    tokens,
    matches.map(({ start, end, types }) => {
      const isPosterior = end === start + 1 && hasSpelling(tokens[start], 'posterior');
      return { start, end, properties: { types: isPosterior ? (['modifier'] as const) : types } };
    }),
  );
}

/** Tags the catalog's acronyms. A transcript may have them in lower case. */
export function tagAcronyms(tokens: Token[], lexicon: Lexicon, { isSpeech = false } = {}): Token[] {
  return tokens.map((token) => {
    if (!lexicon.procedureAcronyms.has(token.key)) return token;
    const isSpoken =
      isSpeech && isUnknownWord(token) && token.key.length >= MIN_SPOKEN_ACRONYM_LENGTH;
    if (!isSpoken && !/\p{Lu}{2}/u.test(token.text)) return token;
    const text = token.text === token.text.toLowerCase() ? token.text.toUpperCase() : token.text;
    return { ...token, text, types: [...token.types, 'procedureName'] };
  });
}

function findSimilarLabelTypes(key: string, { labelWords }: Lexicon): TermType[] {
  let best = { editCount: key.length >= MIN_TWO_EDIT_LENGTH ? 3 : 2, types: [] as TermType[] };
  for (const [word, types] of labelWords) {
    if (word.length < MIN_FUZZY_LENGTH || Math.abs(word.length - key.length) >= best.editCount)
      continue;

    const editCount = distance(key, word);
    if (editCount < best.editCount && (editCount < 2 || key[0] === word[0]))
      best = { editCount, types };
  }
  return best.types;
}

/** Returns the types that all label words starting with `key` share: "Indik." is an indication. */
function findAbbreviatedLabelTypes(key: string, { labelWords }: Lexicon): TermType[] {
  if (key.length < MIN_ABBREVIATION_LENGTH) return [];
  const [first = [], ...others] = [...labelWords].flatMap(([word, types]) =>
    word.startsWith(key) ? [types] : [],
  );
  return first.filter((type) => others.every((types) => types.includes(type)));
}

function inferLabelTypes(key: string, mayBeAbbreviated: boolean, lexicon: Lexicon): TermType[] {
  const types = mayBeAbbreviated ? findAbbreviatedLabelTypes(key, lexicon) : [];
  if (types.length > 0) return types;
  // "Chirurgie" is a department, not a misread "chirurg".
  return hasCue({ key }, 'specialty') ? [] : findSimilarLabelTypes(key, lexicon);
}

function isInLabelPosition(tokens: Token[], index: number): boolean {
  const following = tokens.slice(index + 1, index + 1 + MAX_LABEL_WORD_COUNT);
  const [next] = following;
  if (next?.key === ':' || (next?.key === ';' && tokens[index]?.startsCell)) return true;
  const startsCell = tokens[index]?.startsCell === true && tokens[index - 1]?.key !== ':';
  if (!startsCell && !hasType(tokens[index - 1], 'date', 'duration', 'start', 'end')) return false;
  const colonOffset = following.findIndex((token) => token.key === ':' || token.startsCell);
  if (following[colonOffset]?.key === ':') return true;
  const precedesValue =
    hasType(next, 'title') ||
    (isCapitalized(next) && !isUpperCase(tokens[index])) ||
    isCompoundNumber(next);
  return precedesValue && !next?.startsLine;
}

/** Tags an unknown word in the position of a label as the word that it abbreviates or resembles. */
export function tagUnknownLabels(tokens: Token[], lexicon: Lexicon): Token[] {
  const typesByKey = new Map<string, TermType[]>();
  return tokens.map((token, index) => {
    if (!isUnknownWord(token) || !isInLabelPosition(tokens, index)) return token;
    const mayBeAbbreviated = token.text.endsWith('.') || tokens[index + 1]?.key === ':';
    const cacheKey = `${token.key}${mayBeAbbreviated ? '.' : ''}`;
    const types = typesByKey.get(cacheKey) ?? inferLabelTypes(token.key, mayBeAbbreviated, lexicon);
    typesByKey.set(cacheKey, types);
    return { ...token, types };
  });
}
