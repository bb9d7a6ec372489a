import { findDateTokens, readDate } from '../parsing/dates';
import { continuesNumber, readCode } from '../parsing/digits';
import { hasNonPatientLabel } from '../parsing/fields';
import { isUnambiguousGivenName } from '../parsing/inflection';
import { findAdjacentIdentifier, findSurroundingIdentifiers } from '../parsing/neighbours';
import { endsItem, startsItem } from '../parsing/phrases';
import { readHouseNumber, readLocality, readStreet } from '../parsing/streets';
import {
  hasDigit,
  isFollowedByColon,
  isLowerCase,
  isUnredacted,
  markTokens,
  takeTokens,
  type Token,
} from '../parsing/tokens';
import {
  isAbbreviation,
  isClinicalWord,
  isUnknownWord,
  isUnlistedWord,
} from '../parsing/wordClasses';
import {
  LOCALITY_QUALIFIERS,
  LOCATION_PREPOSITIONS,
  ORIGIN_PHRASES,
  STREET_SUFFIXES,
} from '../vocabulary/addresses';
import { FUNCTION_WORDS } from '../vocabulary/commonWords';
import { EPONYMS, INSTITUTIONS } from '../vocabulary/eponyms';

const MIN_DIGIT_COUNT = 5;
const MAX_ITEM_TOKEN_COUNT = 7;
const MAX_LOWER_CASE_WORD_COUNT = 2;

/** The block ends this many tokens, such as the insurer and the ward, after its last identifier. */
const MAX_DISTANCE = 12;

/** A bare preposition counts only directly after an identifier: `nar. 1950 v`, `Mr Quill of`. */
function followsOriginPhrase({ previous }: Token): boolean {
  const followsIdentifier =
    previous?.previous?.identifier !== undefined && /^\)?,? $/.test(previous.gap);
  return (
    ORIGIN_PHRASES.hasPhraseEndingAt(previous) ||
    (followsIdentifier && LOCATION_PREPOSITIONS.hasWord(previous))
  );
}

function isClaimed(token: Token): boolean {
  return token.nameRole === 'staff' || hasNonPatientLabel(token) || !isUnredacted(token);
}

/** Reads an item that consists of a proper noun and at most a house number. */
function readProperNounItem(first: Token): Token[] {
  if (!startsItem(first) || isLowerCase(first) || continuesNumber(first)) return [];
  const item = takeTokens(
    first,
    MAX_ITEM_TOKEN_COUNT + 1,
    (token, index) =>
      index === 0 ||
      continuesNumber(token) ||
      !(endsItem(token.previous ?? token) || readDate(token)),
  );
  const words = item.filter(({ type }) => type === 'word');
  const numberStart = item.find(({ type }) => type === 'number');
  const isProperNoun =
    item.length <= MAX_ITEM_TOKEN_COUNT &&
    item.length === words.length + readHouseNumber(numberStart).length &&
    words.filter(isLowerCase).length <= MAX_LOWER_CASE_WORD_COUNT &&
    !isLowerCase(item.at(-1)) &&
    words.some(
      (word) =>
        word.isCapitalized && word.text.length > 2 && !isAbbreviation(word) && !hasDigit(word),
    );
  const isFree = (token: Token): boolean =>
    !isClaimed(token) &&
    !token.label &&
    token.nameRole !== 'probableStaff' &&
    token.nameRole !== 'term' &&
    !isFollowedByColon(token);
  return isProperNoun && item.every(isFree) ? item : [];
}

function isPossibleItemWord(token: Token): boolean {
  if (token.type === 'number' || FUNCTION_WORDS.hasWord(token) || isUnlistedWord(token))
    return true;
  return [EPONYMS, STREET_SUFFIXES, LOCALITY_QUALIFIERS].some((words) => words.hasWord(token));
}

/** A proper noun beside an identifier is a name or a part of the address. */
function markProperNounItem(first: Token): void {
  const item = readProperNounItem(first);
  const last = item.at(-1);
  if (!last) return;
  const neighbours = findSurroundingIdentifiers(first, last);
  const continuesAddress =
    (first.previous?.identifier === 'address' && /^,\s?$/.test(first.gap)) ||
    (last.next?.identifier === 'address' && /^,\s?$/.test(last.next.gap));
  if (
    continuesAddress
      ? item.every(isClinicalWord) || item.some(INSTITUTIONS.hasWord)
      : !item.every(isPossibleItemWord)
  )
    return;
  const isStreet = item.length > 1 && STREET_SUFFIXES.hasWord(last);
  const isUnknown = item.some((word) => word.isCapitalized && isUnknownWord(word));
  if (neighbours.length === 0 || !(continuesAddress || isStreet || isUnknown)) return;
  if (item.some(isLowerCase) && last.type === 'number' && !continuesAddress && first.isLineStart)
    return;
  const isName =
    first.below?.identifier === 'name' ||
    (item.length > 1 && item.some(isUnambiguousGivenName) && !item.some(hasDigit));
  markTokens(item, isName && !isStreet ? 'name' : 'address');
}

function markDetail(token: Token): void {
  const precedesDate = token.next !== undefined && readDate(token.next) !== undefined;
  if (findAdjacentIdentifier(token, 'previous', 1) && !precedesDate) {
    markTokens(readCode(token, MIN_DIGIT_COUNT), 'id');
  }
  markTokens(readStreet(token)?.tokens ?? [], 'address');
  if (followsOriginPhrase(token)) markTokens(readLocality(token), 'address');
}

/** Marks the unlabelled numbers, streets and proper nouns that stand among the identifiers. */
export function markPatientBlock(tokens: Token[]): void {
  const dateTokens = findDateTokens(tokens);
  let distance = Infinity;
  for (const token of tokens) {
    // An unlabelled date that stays starts the account of the procedure.
    if (dateTokens.has(token) && !token.field) distance = Infinity;
    if (distance < MAX_DISTANCE && !token.label && !isClaimed(token) && !dateTokens.has(token))
      markDetail(token);
    markProperNounItem(token);
    distance = token.identifier ? 0 : distance + 1;
  }
  [...tokens].reverse().forEach(markProperNounItem);
}
