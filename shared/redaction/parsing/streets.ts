import { repairDigits } from '@shared/text';
import {
  ADDRESS_CONNECTORS,
  HOUSE_NUMBER_PREFIXES,
  LOCALITY_QUALIFIERS,
  STREET_PREPOSITIONS,
} from '../vocabulary/addresses';
import { isMedicalTerm } from '../vocabulary/medicalTerms';
import { UNITS } from '../vocabulary/numbers';
import { ORDINARY_WORDS } from '../vocabulary/ordinaryWords';
import { isMonthName, readDate } from './dates';
import { isGivenName } from './inflection';
import { endsItem, startsItem } from './phrases';
import {
  isLowerCase,
  isTitleCase,
  isUnredacted,
  isUpperCase,
  takeTokens,
  type Token,
} from './tokens';
import {
  MAX_TOPONYM_WORD_COUNT,
  appendLocalities,
  endsClause,
  hasProperNoun,
  isStreetNoun,
  isStreetSuffix,
  readToponym,
  trimLowerCaseEnd,
} from './toponyms';
import { isListedIn } from './vocabulary';
import {
  isClinicalWord,
  isNonNameWord,
  isPossibleProperNoun,
  isTitle,
  isUnassignedWord,
  isUnknownFullWord,
  isUnknownWord,
  isUnlistedWord,
} from './wordClasses';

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

/** Beside a house number a medical word counts too: `Krátka 4`, `Nemocniční 12`. */
function isStreetNameWord(token: Token): boolean {
  if (!isUnassignedWord(token) || token.label || isMonthName(token)) return false;
  const isStreetForm =
    STREET_NAME_ENDING.test(token.text) || ADDRESS_CONNECTORS.hasWord(token.previous);
  return !isNonNameWord(token) || (token.isCapitalized && isStreetForm);
}

/** Before a suffix, any capitalized word or ordinal counts: `Hospital Lane`, `W 63rd Street`. */
function canPrecedeSuffix({ isCapitalized, text }: Token): boolean {
  return isCapitalized || /^\d+(st|nd|rd|th)$/.test(text);
}

export function readHouseNumber(first: Token | undefined): Token[] {
  if (first?.type !== 'number' || !HOUSE_NUMBER.test(first.text) || readDate(first)) return [];
  const parts = takeTokens(first, 2, (token, index) => index === 0 || token.gap === '/');
  const next = parts.at(-1)?.next;
  if (!next || next.isCellStart) return parts;
  const isLongerNumber = next.type === 'number' && /^([,:/+–-]|\. ?)$/.test(next.gap);
  const hasUnit = UNITS.hasWord(next) || /^ ?['%°]/.test(next.gap);
  const isOrdinal = next.gap === '. ' && isLowerCase(next) && !next.label;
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

function hasStreetEnding(word: Token): boolean {
  return STREET_NAME_ENDING.test(word.text) && !isMedicalTerm(word);
}

function isOrdinaryWord(word: Token): boolean {
  return ORDINARY_WORDS.hasWord(word) || isNonNameWord(word);
}

function canBeInToponym(word: Token): boolean {
  return !isOrdinaryWord(word) || isListedIn(word, ADDRESS_CONNECTORS, LOCALITY_QUALIFIERS);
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
  const isConfirmed = hasTown && (parts.some(isToponym) || STREET_PREPOSITIONS.hasWord(parts[0]));
  return { tokens, hasTown, isCertain: isCertain || isConfirmed };
}

function precedesNumber(first: Token): boolean {
  const words = takeTokens(
    first.next,
    MAX_TOPONYM_WORD_COUNT,
    ({ type, isCellStart }) => type === 'word' && !isCellStart,
  );
  return (words.at(-1) ?? first).next?.type === 'number';
}

/** Matches the words from `first` to `last` in `Na Vyhliadke 3` and `Štúrova 41`. */
function hasStreetForm(first: Token, last: Token, numberEnd: Token): boolean {
  const hasPreposition =
    first !== last && first.isCapitalized && STREET_PREPOSITIONS.hasWord(first);
  if (hasPreposition && isTitleCase(last) && !isOrdinaryWord(last)) return true;
  const isDelimited = (hasPreposition || first.gap === ' (') && endsItem(numberEnd);
  if (isDelimited && isUpperCase(last) && isUnknownFullWord(last)) return true;
  if (!hasStreetEnding(last)) return false;
  const isCapitalizedInProse = isTitleCase(last) && isLowerCase(last.previous);
  return startsItem(last) || (isCapitalizedInProse && endsItem(numberEnd) && isUnknownWord(last));
}

/** Reads `Agátový rad 3, Nitra`. */
function readNameAndNumber(first: Token): Street | undefined {
  if ((isLowerCase(first) && !isStreetNoun(first)) || !precedesNumber(first)) return undefined;
  const words = readStreetName(first);
  const last = words.at(-1);
  if (!last?.next) return undefined;
  const isJoined = /^\.? $/.test(last.next.gap) || /^[IVX]+\/$/.test(last.text + last.next.gap);
  const number = isJoined ? readHouseNumber(last.next) : [];
  const end = number.at(-1);
  if (!end) return undefined;
  const isCertain = words.some(isStreetNoun) || hasStreetForm(first, last, end);
  const street = createStreet([...words, ...number], isCertain);
  if (street.isCertain) return street;
  const isListItem =
    startsItem(first) &&
    !first.isLineStart &&
    first.previous?.identifier !== undefined &&
    (first.gap === ', ' ? isPossibleProperNoun : isUnknownWord)(last);
  const isProbable = isListItem || hasStreetEnding(last);
  if (!isProbable && !street.hasTown && !words.some(canBeInToponym)) return undefined;
  const isClockTime = !isProbable && CLOCK_TIME.test(repairDigits(end.text));
  return street.tokens.at(-1) !== end || (endsClause(end) && !isClockTime) ? street : undefined;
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
  if (isCertain) return createStreet([...number, ...words], true);
  if (number.length > 1 || !words.some(isUnknownWord) || !words.slice(-1).some(endsClause))
    return undefined;
  const isIntroduced =
    HOUSE_NUMBER_PREFIXES.hasPhraseEndingAt(first.previous) &&
    words.length > 1 &&
    words.every((word) => word.gap === ' ' && canBeInToponym(word)) &&
    isUnknownWord(start);
  return isIntroduced || hasProperNoun(words)
    ? createStreet([...number, ...words], isIntroduced)
    : undefined;
}

/** Reads `Cloonbrack House, Ballymahon`. */
function readHouseName(first: Token): Street | undefined {
  const { isCapitalized, next } = first;
  const isHouse =
    isCapitalized && next?.gap === ' ' && isStreetSuffix(next) && next.next?.gap === ', ';
  if (!isHouse || isGivenName(first) || isTitle(first.previous)) return undefined;
  return isUnlistedWord(first) && !isOrdinaryWord(first)
    ? createStreet([first, next], false)
    : undefined;
}

/** Reads a proper noun with a house number, in either order, or the name of a house. */
export function readStreet(first: Token): Street | undefined {
  if (!isUnredacted(first)) return undefined;
  return readNameAndNumber(first) ?? readNumberAndName(first) ?? readHouseName(first);
}
