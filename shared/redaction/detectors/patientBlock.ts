import { findDateTokens, readDate } from '../parsing/dates';
import { continuesNumber, readCode } from '../parsing/digits';
import { hasNonPatientLabel } from '../parsing/fields';
import { isUnambiguousGivenName } from '../parsing/inflection';
import {
  findAdjacentIdentifier,
  findCellIdentifier,
  findSurroundingIdentifiers,
} from '../parsing/neighbours';
import { readItem, startsItem } from '../parsing/phrases';
import { readHouseNumber, readStreet } from '../parsing/streets';
import {
  hasDigit,
  isFollowedByColon,
  isLowerCase,
  isNumber,
  isUnredacted,
  markTokens,
  type Token,
} from '../parsing/tokens';
import { readLocality } from '../parsing/toponyms';
import { isListedIn } from '../parsing/vocabulary';
import {
  isAbbreviation,
  isClinicalWord,
  isNameShaped,
  isUnknownFullWord,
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
import { ORDINARY_WORDS } from '../vocabulary/ordinaryWords';

const MIN_DIGIT_COUNT = 5;
const MAX_ITEM_TOKEN_COUNT = 7;
const MAX_LOWER_CASE_WORD_COUNT = 2;
const LIST_SEPARATOR = /^,\s?$/;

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

function isAssigned(token: Token): boolean {
  return token.nameRole === 'staff' || hasNonPatientLabel(token) || !isUnredacted(token);
}

/** Reads an item that consists of a proper noun and at most a house number. */
function readProperNounItem(first: Token): Token[] {
  if (!startsItem(first) || isLowerCase(first) || continuesNumber(first)) return [];
  const item = readItem(first, MAX_ITEM_TOKEN_COUNT);
  const words = item.filter(({ type }) => type === 'word');
  const numberStart = item.find(isNumber);
  const isProperNoun =
    item.length === words.length + readHouseNumber(numberStart).length &&
    words.filter(isLowerCase).length <= MAX_LOWER_CASE_WORD_COUNT &&
    !isLowerCase(item.at(-1)) &&
    words.some(
      (word) =>
        word.isCapitalized &&
        word.text.length > 2 &&
        !hasDigit(word) &&
        (!isAbbreviation(word) || STREET_SUFFIXES.hasWord(word)),
    );
  const isCandidate = (token: Token): boolean =>
    !isAssigned(token) &&
    !token.label &&
    token.nameRole !== 'probableStaff' &&
    token.nameRole !== 'term' &&
    !isFollowedByColon(token);
  return isProperNoun && item.every(isCandidate) ? item : [];
}

function isPossibleItemWord(token: Token): boolean {
  if (token.type === 'number' || FUNCTION_WORDS.hasWord(token) || isUnlistedWord(token))
    return true;
  return isListedIn(token, EPONYMS, STREET_SUFFIXES, LOCALITY_QUALIFIERS);
}

function isSingleWordNameCell(cellStart: Token | undefined): boolean {
  return cellStart?.identifier === 'name' && cellStart.next?.isCellStart === true;
}

function adjoinsAddress(first: Token, { next }: Token): boolean {
  const nextPart = ORIGIN_PHRASES.hasWord(next) ? next?.next : next;
  return (
    (first.previous?.identifier === 'address' && LIST_SEPARATOR.test(first.gap)) ||
    (nextPart?.identifier === 'address' && LIST_SEPARATOR.test(next?.gap ?? ''))
  );
}

/** Above or below the identifiers, words are a heading unless a town or a name fits there. */
function isHeading(item: Token[], first: Token, last: Token): boolean {
  const isOnSameLine =
    findAdjacentIdentifier(first, 'previous', 0) ?? findAdjacentIdentifier(last, 'next', 0);
  const continuesAddress = findCellIdentifier(first.above)?.identifier === 'address';
  const verticalNeighbours = [first.above, first.below];
  const isBetweenIdentifiers = verticalNeighbours.every((cell) => cell?.identifier);
  const isWrappedCell =
    first.isLineStart && / {3}$/.test(first.rawGap) && first.below?.identifier === 'id';
  const completesName = verticalNeighbours.some(isSingleWordNameCell) || isWrappedCell;
  if (isOnSameLine || continuesAddress || isBetweenIdentifiers || completesName) return false;
  const words = item.filter((word) => !isListedIn(word, STREET_SUFFIXES, LOCALITY_QUALIFIERS));
  if (words.some(ORDINARY_WORDS.hasWord)) return !item.some(hasDigit);
  const startsList =
    last.next?.gap === ', ' && last.next.isCapitalized && isUnknownFullWord(last.next);
  return (
    first === last &&
    !startsList &&
    !isNameShaped(first) &&
    !(first.isLineStart && first.next?.isLineStart)
  );
}

function isNameItem(item: Token[], first: Token, { next }: Token): boolean {
  if (item.some(isNumber)) return false;
  const precedesName = next?.identifier === 'name' && next.gap === ', ';
  const continuesNameField = first.field?.kind === 'name' && first.previous?.identifier === 'name';
  return (
    item.some(isUnambiguousGivenName) ||
    precedesName ||
    continuesNameField ||
    isSingleWordNameCell(first.above)
  );
}

/** A proper noun beside an identifier is a name or a part of the address. */
function markProperNounItem(first: Token): void {
  const item = readProperNounItem(first);
  const last = item.at(-1);
  if (!last || findSurroundingIdentifiers(first, last).length === 0) return;
  if (adjoinsAddress(first, last)) {
    if (!item.every(isClinicalWord) && !item.some(INSTITUTIONS.hasWord))
      markTokens(item, 'address');
    return;
  }
  if (!item.every(isPossibleItemWord) || isHeading(item, first, last)) return;
  const isStreet = item.length > 1 && STREET_SUFFIXES.hasWord(last);
  if (!isStreet && !item.some((word) => word.isCapitalized && isUnknownFullWord(word))) return;
  markTokens(item, !isStreet && isNameItem(item, first, last) ? 'name' : 'address');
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
    // An unlabelled, unredacted date ends the block: the description of the procedure follows.
    if (dateTokens.has(token) && !token.field) distance = Infinity;
    if (distance < MAX_DISTANCE && !token.label && !isAssigned(token) && !dateTokens.has(token))
      markDetail(token);
    markProperNounItem(token);
    distance = token.identifier ? 0 : distance + 1;
  }
  [...tokens].reverse().forEach(markProperNounItem);
}
