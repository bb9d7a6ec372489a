import { repairDigits } from '@shared/text';
import {
  ADDRESS_CONNECTORS,
  LOCALITY_QUALIFIERS,
  STREET_NOUNS,
  STREET_PREPOSITIONS,
  STREET_SUFFIXES,
} from '../vocabulary/addresses';
import { INSTITUTIONS } from '../vocabulary/eponyms';
import { isMedicalTerm } from '../vocabulary/medicalTerms';
import { UNITS } from '../vocabulary/numbers';
import { ORDINARY_WORDS } from '../vocabulary/ordinaryWords';
import { isMonthName, readDate } from './dates';
import { isGivenName } from './inflection';
import { endsItem, startsItem } from './phrases';
import {
  isFollowedByColon,
  isLowerCase,
  isTitleCase,
  isUnredacted,
  takeTokens,
  type Token,
} from './tokens';
import {
  isAbbreviation,
  isClinicalWord,
  isFreeWord,
  isPossibleProperNoun,
  isTitle,
  isUnknownWord,
  isVocabularyWord,
} from './wordClasses';

const MAX_WORD_COUNT = 6;
const MAX_LOCALITY_COUNT = 3;

/** Slovak and Czech streets are mostly possessives and adjectives: `Štúrova`, `Libušská`. */
const STREET_NAME_ENDING = /..(ov[aáo]|[sc]k[aá]|n[aáí]|[eé]ho)$/i;
const ADJECTIVE_ENDING = /([áéíý]|ých|ov[aoy]|[cs]k[ay])$/;
const GENITIVE_PLURAL_ENDING = /(ier|ýr|ník|án|din)(ov|ů)$/;
const HOUSE_NUMBER = /^[1-9l][\dOl]{0,4}[A-Za-e]?$/;
const CLOCK_TIME = /^([01]\d|2[0-3])[0-5]\d$/;

interface Street {
  /** The street, the house number and the localities after them. */
  tokens: Token[];
  hasTown: boolean;
  /** False for a shape such as `Lomnička 214`, which is too common to count without evidence. */
  isCertain: boolean;
}

/** Without its full stop, `nám.` is a pronoun. `cesta` needs a town's adjective. */
function isStreetNoun(token: Token): boolean {
  return (
    STREET_NOUNS.hasWord(token) ||
    (token.key === 'cesta' && /[sc]k[aá]$/i.test(token.previous?.text ?? '')) ||
    (token.key === 'nam' && token.next?.gap[0] === '.')
  );
}

function isStreetSuffix(token: Token): boolean {
  return token.isCapitalized && STREET_SUFFIXES.hasWord(token);
}

/** Beside a house number a medical word counts too: `Krátka 4`, `Nemocniční 12`. */
function isStreetNameWord(token: Token): boolean {
  if (!isFreeWord(token) || token.label || isMonthName(token)) return false;
  const isStreetForm =
    STREET_NAME_ENDING.test(token.text) || ADDRESS_CONNECTORS.hasWord(token.previous);
  return !isVocabularyWord(token) || (token.isCapitalized && isStreetForm);
}

/** Before a suffix, any capitalized word or ordinal counts: `Hospital Lane`, `W 63rd Street`. */
function canPrecedeSuffix({ isCapitalized, text }: Token): boolean {
  return isCapitalized || /^\d+(st|nd|rd|th)$/.test(text);
}

function isLocalityWord(token: Token): boolean {
  return (
    LOCALITY_QUALIFIERS.hasWord(token) ||
    (token.gap === '-' && token.type === 'word') ||
    isPossibleProperNoun(token)
  );
}

/** Reads the name of a street or a town, with its connectors and abbreviations. */
function readToponym(first: Token | undefined, isNameWord: (token: Token) => boolean): Token[] {
  return takeTokens(first, MAX_WORD_COUNT, (token, index) => {
    const followsAbbreviation = /^\. ?$/.test(token.gap) && (token.previous?.text.length ?? 0) <= 4;
    const isJoined = index === 0 || followsAbbreviation || /^[ '-]$/.test(token.gap);
    if (!isJoined || !isUnredacted(token) || token.nameRole === 'staff' || isFollowedByColon(token))
      return false;
    return [ADDRESS_CONNECTORS.hasWord, isStreetNoun, isStreetSuffix, isNameWord].some((matches) =>
      matches(token),
    );
  });
}

function hasProperNoun(words: Token[]): boolean {
  const isSignificant = (word: Token): boolean =>
    word.text.length > 2 && !isAbbreviation(word) && !ADDRESS_CONNECTORS.hasWord(word);
  return (
    words.some(({ isCapitalized }) => isCapitalized) &&
    words.some((word) => isSignificant(word) || isStreetNoun(word))
  );
}

function trimLowerCaseEnd(words: Token[]): Token[] {
  return words.slice(
    0,
    words.findLastIndex(({ isCapitalized, gap }) => isCapitalized || gap === '-') + 1,
  );
}

function endsClause({ next }: Token): boolean {
  if (next?.gap !== ' ' || next.label || !isUnredacted(next)) return true;
  // Merged columns leave the start of another cell, in `Cavan Done by`.
  return (
    isTitle(next) ||
    (isTitleCase(next) && isVocabularyWord(next) && !INSTITUTIONS.hasWord(next)) ||
    readDate(next) !== undefined
  );
}

/** Reads a proper noun such as `Nové Mesto nad Váhom`. */
export function readLocality(first: Token | undefined): Token[] {
  const words = first?.isCapitalized ? trimLowerCaseEnd(readToponym(first, isLocalityWord)) : [];
  return hasProperNoun(words) ? words : [];
}

function appendLocalities(street: Token[]): Token[] {
  const address = [...street];
  for (let count = 0; count < MAX_LOCALITY_COUNT; count++) {
    const next = address.at(-1)?.next;
    const words = /^(,\s| )$/.test(next?.gap ?? '') ? readLocality(next) : [];
    if (words.slice(-1).some(endsClause)) address.push(...words);
  }
  return address;
}

export function readHouseNumber(first: Token | undefined): Token[] {
  if (first?.type !== 'number' || !HOUSE_NUMBER.test(first.text) || readDate(first)) return [];
  const parts = takeTokens(first, 2, (token, index) => index === 0 || token.gap === '/');
  const next = parts.at(-1)?.next;
  if (!next || next.isCellStart) return parts;
  const isLongerNumber = next.type === 'number' && /^([,:/+–-]|\. ?)$/.test(next.gap);
  const hasUnit = UNITS.hasWord(next) || /^ ?['%°]/.test(next.gap);
  const isOrdinal = next.gap === '. ' && next.type === 'word' && !next.isCapitalized && !next.label;
  return isLongerNumber || isOrdinal || hasUnit || isMonthName(next) ? [] : parts;
}

/** Tells `Agátový rad`, `Pod hájom` and `Čsl. armády` from a sentence that ends in a number. */
function isStreetName(words: Token[]): boolean {
  const [first] = words;
  const last = words.at(-1);
  if (!first || !last || !hasProperNoun(words)) return false;
  if (words.some(isStreetNoun) || [first, last].some(ADDRESS_CONNECTORS.hasWord)) return true;
  return (
    last.isCapitalized ||
    last.gap === '. ' ||
    GENITIVE_PLURAL_ENDING.test(last.text) ||
    ADJECTIVE_ENDING.test(first.text)
  );
}

/** Streets are also named after anniversaries: `17. listopadu`. */
function readStreetName(first: Token): Token[] {
  const { next } = first;
  if (first.type === 'number') {
    return next?.gap === '. ' && isMonthName(next) && !readDate(first) ? [first, next] : [];
  }
  const words =
    first.isCapitalized || isStreetNoun(first) ? readToponym(first, isStreetNameWord) : [];
  return isStreetName(words) ? words : [];
}

/** In upper case, only the ending tells a street from any other unknown word. */
function isToponym(word: Token): boolean {
  return isUnknownWord(word) && (isTitleCase(word) || STREET_NAME_ENDING.test(word.text));
}

/** Returns the street `parts` with the localities after it. */
function createStreet(parts: Token[], isCertain: boolean): Street {
  const tokens = appendLocalities(parts);
  const town = tokens.slice(parts.length);
  const hasTown =
    town[0]?.gap === ', ' &&
    town.some((word) => word.text.length > 2 && isUnknownWord(word)) &&
    !parts.some(isClinicalWord);
  return {
    tokens,
    hasTown,
    isCertain:
      isCertain || (hasTown && (parts.some(isToponym) || STREET_PREPOSITIONS.hasWord(parts[0]))),
  };
}

function precedesNumber(first: Token): boolean {
  const words = takeTokens(
    first.next,
    MAX_WORD_COUNT,
    ({ type, isCellStart }) => type === 'word' && !isCellStart,
  );
  return (words.at(-1) ?? first).next?.type === 'number';
}

/** Reads `Agátový rad 3, Nitra`. */
function readNameAndNumber(first: Token): Street | undefined {
  if ((isLowerCase(first) && !isStreetNoun(first)) || !precedesNumber(first)) return undefined;
  const words = readStreetName(first);
  const last = words.at(-1);
  const number =
    /^\.? $/.test(last?.next?.gap ?? '') || /^[IVX]+\/$/.test(`${last?.text}${last?.next?.gap}`)
      ? readHouseNumber(last?.next)
      : [];
  const end = number.at(-1);
  if (!last || !end) return undefined;
  const hasStreetEnding = STREET_NAME_ENDING.test(last.text) && !isMedicalTerm(last);
  const hasPreposition =
    first !== last &&
    first.isCapitalized &&
    STREET_PREPOSITIONS.hasWord(first) &&
    isTitleCase(last) &&
    !ORDINARY_WORDS.hasWord(last) &&
    !isVocabularyWord(last);
  const isCapitalizedInProse =
    isTitleCase(last) && isLowerCase(last.previous) && endsItem(end) && isUnknownWord(last);
  const isCertain =
    words.some(isStreetNoun) ||
    hasPreposition ||
    (hasStreetEnding && (startsItem(last) || isCapitalizedInProse));
  const street = createStreet([...words, ...number], isCertain);
  const isListItem =
    startsItem(first) &&
    !first.isLineStart &&
    first.previous?.identifier !== undefined &&
    (first.gap === ', ' ? isPossibleProperNoun : isUnknownWord)(last);
  const isClockTime = !hasStreetEnding && !isListItem && CLOCK_TIME.test(repairDigits(end.text));
  const hasToponym =
    isListItem ||
    hasStreetEnding ||
    street.hasTown ||
    words.some(
      (word) =>
        !(ORDINARY_WORDS.hasWord(word) || isVocabularyWord(word)) ||
        ADDRESS_CONNECTORS.hasWord(word) ||
        LOCALITY_QUALIFIERS.hasWord(word),
    );
  const isPossible =
    hasToponym && (street.tokens.at(-1) !== end || (endsClause(end) && !isClockTime));
  return street.isCertain || isPossible ? street : undefined;
}

/** Reads `86 Dalmeny Loan`. */
function readNumberAndName(first: Token): Street | undefined {
  const number = /^[.,:/–-]$/.test(first.gap) ? [] : readHouseNumber(first);
  const start = number.at(-1)?.next;
  if (!start || !canPrecedeSuffix(start) || !/^,? $/.test(start.gap)) return undefined;
  const run = readToponym(start, canPrecedeSuffix);
  const suffixIndex = run.findLastIndex(isStreetSuffix);
  const isCertain = suffixIndex > 0;
  const words = isCertain
    ? run.slice(0, suffixIndex + 1)
    : trimLowerCaseEnd(readToponym(start, isStreetNameWord));
  const isPossible =
    number.length === 1 &&
    hasProperNoun(words) &&
    words.some(isUnknownWord) &&
    words.slice(-1).some(endsClause);
  return isCertain || isPossible ? createStreet([...number, ...words], isCertain) : undefined;
}

/** Reads `Cloonbrack House, Ballymahon`. */
function readHouseName(first: Token): Street | undefined {
  const { isCapitalized, next } = first;
  const isHouse =
    isCapitalized && next?.gap === ' ' && isStreetSuffix(next) && next.next?.gap === ', ';
  if (
    !isHouse ||
    !isUnknownWord(first) ||
    isGivenName(first) ||
    (first.previous && isTitle(first.previous))
  )
    return undefined;
  return createStreet([first, next], false);
}

/** Reads a proper noun with a house number, in either order, or the name of a house. */
export function readStreet(first: Token): Street | undefined {
  return isUnredacted(first)
    ? (readNameAndNumber(first) ?? readNumberAndName(first) ?? readHouseName(first))
    : undefined;
}
