import { distance } from 'fastest-levenshtein';
import type { Lexicon } from '../lexicon/lexicon';
import {
  hasType,
  isCapitalized,
  isLowerCase,
  isUnknownWord,
  isUpperCase,
  mergeSpans,
  type Token,
} from '../token';
import type { TermType } from '../vocabulary/types';

const MIN_FUZZY_LENGTH = 5;
const MIN_TWO_EDIT_LENGTH = 8;
const MAX_LABEL_WORD_COUNT = 3;
const MIN_SPOKEN_ACRONYM_LENGTH = 3;

/** Replaces "rn" with the "m" that OCR misread, where that makes an unknown word a known one. */
export function repairMisreadWords(tokens: Token[], { phrases }: Lexicon): Token[] {
  return tokens.map((token) => {
    const key = token.key.replace('rn', 'm');
    const isMisread = key !== token.key && !phrases.hasWord(token.key) && phrases.hasWord(key);
    return isMisread ? { ...token, key, text: token.text.replace('rn', 'm') } : token;
  });
}

/** Merges the longest vocabulary phrase at each position into one token with its types. */
export function tagPhrases(tokens: Token[], { phrases }: Lexicon): Token[] {
  const matches = phrases.findMatches(tokens);
  return mergeSpans(
    tokens,
    matches.map(({ start, end, types }) => ({ start, end, properties: { types } })),
  );
}

/** Tags the catalog's acronyms. A transcript may have them in lower case. */
export function tagAcronyms(tokens: Token[], lexicon: Lexicon, isSpeech: boolean): Token[] {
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
    /^\d+[.:/]\d/.test(next?.key ?? '');
  return (precedesValue && !next?.startsLine) || (hasType(next, 'procedure') && isLowerCase(next));
}

/** Gives an unknown word in the position of a label the types of the label word it resembles. */
export function tagDamagedLabels(tokens: Token[], lexicon: Lexicon): Token[] {
  const typesByKey = new Map<string, TermType[]>();
  return tokens.map((token, index) => {
    if (!isUnknownWord(token) || !isInLabelPosition(tokens, index)) return token;
    const types = typesByKey.get(token.key) ?? findSimilarLabelTypes(token.key, lexicon);
    typesByKey.set(token.key, types);
    return { ...token, types };
  });
}
