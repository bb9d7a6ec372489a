import { readDate } from '../parsing/dates';
import { continuesNumber, isQuantity } from '../parsing/digits';
import { findValueStarts, hasNonPatientLabel } from '../parsing/fields';
import { startsField } from '../parsing/labels';
import { endsValue } from '../parsing/neighbours';
import { startsItem } from '../parsing/phrases';
import { readStreet } from '../parsing/streets';
import {
  hasDigit,
  isFollowedByColon,
  isNumber,
  isUnredacted,
  joinTokens,
  markTokens,
  takeTokens,
  type Token,
} from '../parsing/tokens';
import { readLocality } from '../parsing/toponyms';
import { isListedIn } from '../parsing/vocabulary';
import { isInitial, isVerbBeforeValue } from '../parsing/wordClasses';
import { ADDRESS_CONNECTORS, STREET_NOUNS, STREET_SUFFIXES } from '../vocabulary/addresses';
import { COMMON_WORDS } from '../vocabulary/commonWords';
import { ORDINARY_WORDS } from '../vocabulary/ordinaryWords';
import { MEDICAL_TITLES, STAFF_ROLES } from '../vocabulary/people';

const MAX_ADDRESS_TOKEN_COUNT = 16;
const MAX_CONTINUATION_COUNT = 3;
const MAX_LEADING_NUMBER_COUNT = 4;

const POSTCODE_FORMATS = [
  /(^\d{3} |, ?\d{3} ?|\d \d{3} )\d\d,? \p{Lu}\p{L}{2}|\p{L}{3},? \d{3} \d\d$/u, // Slovakia, Czechia
  /\b[A-Z]{1,2}[\dOl][A-Z\dl]?( [\dOl]|(?<=\d)\d)(?!ST|ND|RD|TH|FR|X)[ABD-HJLNP-UW-Z]{2}\b/, // United Kingdom
  /\b[a-z]{1,2}\d\d? \d(?!st|nd|rd|th|fr|[cm][mlg])[abd-hjlnp-uw-z]{2}\b/, // the same in lower case
  /, [A-Z]{2} \d{5}\b/, // United States
  /\b[AC-FHKNPRTV-Y]\d[\dW] (?![A-Z]\d{3})[AC-FHKNPRTV-Y](?=[A-Z]*\d)[\dAC-FHKNPRTV-Y]{3}\b/, // Ireland, unless two ICD codes
];
const BRITISH_POSTCODE_END = /^\d[A-Z]{2}$/i;

function endsSentence({ gap, previous }: Token): boolean {
  const isAbbreviation = (previous?.text.length ?? 0) <= 3 && previous?.type === 'word';
  return /[;()]/.test(gap) || (gap.includes('.') && !isAbbreviation);
}

function isAddressPart(token: Token): boolean {
  if (token.type === 'number') return !isQuantity(token) && !readDate(token);
  if (BRITISH_POSTCODE_END.test(token.text)) return true;
  if (isListedIn(token, STREET_NOUNS, STREET_SUFFIXES)) return true;
  if (ADDRESS_CONNECTORS.hasWord(token)) {
    return token.next?.isCapitalized === true || /^[cp]$/.test(token.key);
  }
  return (
    token.isCapitalized &&
    !isListedIn(token, MEDICAL_TITLES, COMMON_WORDS) &&
    !(STAFF_ROLES.hasWord(token) && token.next !== undefined && isInitial(token.next)) &&
    !isVerbBeforeValue(token)
  );
}

function readUnlabelledTokens(
  first: Token | undefined,
  predicate: (token: Token) => boolean,
): Token[] {
  return takeTokens(
    first,
    MAX_ADDRESS_TOKEN_COUNT,
    (token, index) =>
      (index === 0 || !token.isCellStart) &&
      isUnredacted(token) &&
      (!startsField(token) || STREET_NOUNS.hasWord(token)) &&
      !isFollowedByColon(token) &&
      predicate(token),
  );
}

function readAddressParts(first: Token | undefined): Token[] {
  return readUnlabelledTokens(
    first,
    (token) => isAddressPart(token) && (token === first || !endsSentence(token)),
  );
}

function hasPostcode(parts: Token[]): boolean {
  const text = joinTokens(parts);
  return POSTCODE_FORMATS.some((format) => format.test(text));
}

function hasStreetNoun(parts: Token[]): boolean {
  return parts.length > 2 && parts.slice(0, 2).some(STREET_NOUNS.hasWord) && parts.some(isNumber);
}

/** A form's value fills its cell. In prose, the address ends where the sentence goes on. */
function readLabelledAddress(first: Token): Token[] {
  if (readDate(first)) return [];
  if (first.gap.includes(':') && !first.isLineStart) return readUnlabelledTokens(first, () => true);
  const parts = readAddressParts(first);
  const street = readStreet(first)?.tokens ?? [];
  if (street.length > parts.length) return street;
  if (parts.length > 0)
    return parts.some(isNumber) || !COMMON_WORDS.hasWord(first.previous) ? parts : [];
  const words = readUnlabelledTokens(
    first,
    (token) => token.type === 'word' && !COMMON_WORDS.hasWord(token),
  );
  const numberParts = readAddressParts(words.at(-1)?.next);
  return words.length <= 2 && isNumber(numberParts[0]) ? [...words, ...numberParts] : [];
}

/** Returns the following cells up to the one that holds the postcode, if there is one. */
function readContinuation(address: Token[]): Token[] {
  const continuation: Token[] = [];
  for (let count = 0; count < MAX_CONTINUATION_COUNT; count++) {
    const parts = readAddressParts((continuation.at(-1) ?? address.at(-1))?.next);
    continuation.push(...parts);
    if (hasPostcode(parts)) return continuation;
  }
  return [];
}

function markAddress(address: Token[]): void {
  markTokens([...address, ...readContinuation(address)], 'address');
}

/** Reads the town below a labelled address, whatever the other columns of its line hold. */
function readWrappedLocality(valueStart: Token): Token[] {
  if (!valueStart.identifier || !valueStart.field?.first.isCellStart) return [];
  const line = takeTokens(
    valueStart,
    2 * MAX_ADDRESS_TOKEN_COUNT,
    ({ isLineStart }, index) => index === 0 || !isLineStart,
  );
  const first = line.at(-1)?.next;
  const words = first && !first.field ? readLocality(first) : [];
  const last = words.at(-1);
  const isTown = last && endsValue(last) && !isFollowedByColon(last) && !last.next?.isTemporal;
  return isTown && !words.every(ORDINARY_WORDS.hasWord) ? words : [];
}

/** In the value of a procedure or a date, only a street with its town counts. */
function markStreet(first: Token): void {
  const street = readStreet(first);
  if (!street || (hasNonPatientLabel(first) && !street.hasTown)) return;
  if (street.isCertain || readContinuation(street.tokens).length > 0) markAddress(street.tokens);
}

/** A postcode or a noun such as `ulica` makes the whole clause an address. */
function markPostalClause(first: Token): void {
  if (!startsItem(first) && !hasDigit(first) && !STREET_NOUNS.hasWord(first)) return;
  if (continuesNumber(first)) return;
  // At most a house number and a postcode precede the first word of an address.
  const numbers = takeTokens(first, MAX_LEADING_NUMBER_COUNT + 1, ({ text }) => /^\d+$/.test(text));
  if (numbers.length > MAX_LEADING_NUMBER_COUNT) return;
  const parts = readAddressParts(first);
  if (!parts.some(({ text }) => /\D/.test(text))) return;
  // A leading clause without a number is the addressee, which the name detector needs unmarked.
  const commaIndex = parts.findIndex(({ gap }, index) => index > 0 && gap.includes(','));
  if (commaIndex > 1 && !parts.slice(0, commaIndex).some(isNumber)) return;
  if (hasPostcode(parts) || hasStreetNoun(parts)) markAddress(parts);
}

/** A hospital's address is marked too: nothing needs it, and it cannot be told from a patient's. */
export function markAddresses(tokens: Token[]): void {
  for (const valueStart of findValueStarts(tokens, 'address')) {
    markAddress(readLabelledAddress(valueStart));
    markTokens(readWrappedLocality(valueStart), 'address');
  }
  for (const token of tokens) {
    if (!hasNonPatientLabel(token)) markPostalClause(token);
    markStreet(token);
  }
}
