import {
  ADDRESS_CONNECTORS,
  LOCALITY_QUALIFIERS,
  STREET_NOUNS,
  STREET_SUFFIXES,
} from '../vocabulary/addresses';
import { INSTITUTIONS } from '../vocabulary/eponyms';
import { readDate } from './dates';
import { isFollowedByColon, isTitleCase, isUnredacted, takeTokens, type Token } from './tokens';
import { isAbbreviation, isNonNameWord, isPossibleProperNoun, isTitle } from './wordClasses';

export const MAX_TOPONYM_WORD_COUNT = 6;
const MAX_LOCALITY_COUNT = 3;

/** Without its full stop, `nám.` is a pronoun. `cesta` needs a town's adjective. */
export function isStreetNoun(token: Token): boolean {
  return (
    STREET_NOUNS.hasWord(token) ||
    (token.key === 'cesta' && /[sc]k[aá]$/i.test(token.previous?.text ?? '')) ||
    (token.key === 'nam' && token.next?.gap[0] === '.')
  );
}

export function isStreetSuffix(token: Token): boolean {
  return token.isCapitalized && STREET_SUFFIXES.hasWord(token);
}

function isGenericToponymWord(token: Token): boolean {
  return ADDRESS_CONNECTORS.hasWord(token) || isStreetNoun(token) || isStreetSuffix(token);
}

function isLocalityWord(token: Token): boolean {
  return (
    LOCALITY_QUALIFIERS.hasWord(token) ||
    (token.gap === '-' && token.type === 'word') ||
    isPossibleProperNoun(token)
  );
}

/** Reads the name of a street or a town, with its connectors and abbreviations. */
export function readToponym(
  first: Token | undefined,
  isNameWord: (token: Token) => boolean,
): Token[] {
  return takeTokens(first, MAX_TOPONYM_WORD_COUNT, (token, index) => {
    const followsAbbreviation = /^\. ?$/.test(token.gap) && (token.previous?.text.length ?? 0) <= 4;
    const isJoined = index === 0 || followsAbbreviation || /^[ '-]$/.test(token.gap);
    if (!isJoined || !isUnredacted(token) || token.nameRole === 'staff' || isFollowedByColon(token))
      return false;
    return isGenericToponymWord(token) || isNameWord(token);
  });
}

export function hasProperNoun(words: Token[]): boolean {
  const isSignificant = (word: Token): boolean =>
    word.text.length > 2 && !isAbbreviation(word) && !ADDRESS_CONNECTORS.hasWord(word);
  return (
    words.some(({ isCapitalized }) => isCapitalized) &&
    words.some((word) => isSignificant(word) || isStreetNoun(word))
  );
}

export function trimLowerCaseEnd(words: Token[]): Token[] {
  const lastIndex = words.findLastIndex(({ isCapitalized, gap }) => isCapitalized || gap === '-');
  return words.slice(0, lastIndex + 1);
}

export function endsClause({ next }: Token): boolean {
  if (next?.gap !== ' ' || next.label || !isUnredacted(next)) return true;
  // Merged columns leave the start of another cell, in `Cavan Done by`.
  return (
    isTitle(next) ||
    (isTitleCase(next) && isNonNameWord(next) && !INSTITUTIONS.hasWord(next)) ||
    readDate(next) !== undefined
  );
}

/** Reads a proper noun such as `Nové Mesto nad Váhom`. */
export function readLocality(first: Token | undefined): Token[] {
  const words = first?.isCapitalized ? trimLowerCaseEnd(readToponym(first, isLocalityWord)) : [];
  return hasProperNoun(words) ? words : [];
}

export function appendLocalities(street: Token[]): Token[] {
  const address = [...street];
  for (let count = 0; count < MAX_LOCALITY_COUNT; count++) {
    const next = address.at(-1)?.next;
    const words = /^(,\s| )$/.test(next?.gap ?? '') ? readLocality(next) : [];
    if (words.slice(-1).some(endsClause)) address.push(...words);
  }
  return address;
}
