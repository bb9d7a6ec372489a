import { readDate } from '../parsing/dates';
import { isQuantity } from '../parsing/digits';
import { findValueStarts, hasNonPatientLabel, startsField } from '../parsing/fields';
import {
  isFollowedByColon,
  isUnredacted,
  joinTokens,
  markTokens,
  takeTokens,
  type Token,
} from '../parsing/tokens';
import { ADDRESS_CONNECTORS, STREET_PREFIXES, STREET_SUFFIXES } from '../vocabulary/addresses';
import { COMMON_WORDS } from '../vocabulary/commonWords';
import { MEDICAL_TITLES } from '../vocabulary/people';

const MAX_ADDRESS_TOKEN_COUNT = 16;
const MAX_CONTINUATION_COUNT = 3;

const POSTCODE_FORMATS = [
  /(^\d{3} |, ?\d{3} ?|\d \d{3} )\d\d,? \p{Lu}\p{L}{2}|\p{L}{3},? \d{3} \d\d$/u, // Slovakia, Czechia
  /\b[A-Z]{1,2}[\dOl][A-Z\d]? [\dOl](?!ST|ND|RD|TH|FR)[ABD-HJLNP-UW-Z]{2}\b/, // United Kingdom
  /, [A-Z]{2} \d{5}\b/, // United States
];
const BRITISH_POSTCODE_END = /^\d[A-Z]{2}$/;
const STREET_WITH_NUMBER =
  /^(\d{1,2}\. ?)?\p{L}[\p{L}\d .-]{2,40} \d[\dOl]{0,3}(\/\w{1,4}|[a-z])?(,|$| \p{Lu}| \d{3})/u;
const NUMBER_WITH_STREET = /^\d{1,5}[a-z]?,? \p{Lu}\S+ \p{Lu}/u;

function endsSentence({ gap, previous }: Token): boolean {
  const isAbbreviation = (previous?.text.length ?? 0) <= 3 && previous?.type === 'word';
  return /[;()]/.test(gap) || (gap.includes('.') && !isAbbreviation);
}

function isAddressPart(token: Token): boolean {
  if (token.type === 'number') return !isQuantity(token) && !readDate(token);
  if (BRITISH_POSTCODE_END.test(token.text)) return true;
  if (STREET_PREFIXES.hasWord(token) || STREET_SUFFIXES.hasWord(token)) return true;
  if (ADDRESS_CONNECTORS.hasWord(token)) {
    return token.next?.isCapitalized === true || /^[cp]$/.test(token.key);
  }
  return token.isCapitalized && !MEDICAL_TITLES.hasWord(token) && !COMMON_WORDS.hasWord(token);
}

function readCell(first: Token | undefined, predicate: (token: Token) => boolean): Token[] {
  return takeTokens(
    first,
    MAX_ADDRESS_TOKEN_COUNT,
    (token, index) =>
      (index === 0 || !token.isCellStart) &&
      isUnredacted(token) &&
      !(startsField(token) && !STREET_PREFIXES.hasWord(token)) &&
      !isFollowedByColon(token) &&
      predicate(token),
  );
}

function readAddressParts(first: Token | undefined): Token[] {
  return readCell(
    first,
    (token) => isAddressPart(token) && (token === first || !endsSentence(token)),
  );
}

function hasPostcode(parts: Token[]): boolean {
  const text = joinTokens(parts);
  return POSTCODE_FORMATS.some((format) => format.test(text));
}

function hasNumber(parts: Token[]): boolean {
  return parts.some(({ type }) => type === 'number');
}

function hasStreetWord(parts: Token[]): boolean {
  const hasSuffix = parts
    .slice(2)
    .some((part) => part.isCapitalized && STREET_SUFFIXES.hasWord(part));
  return (
    (hasSuffix && NUMBER_WITH_STREET.test(joinTokens(parts))) ||
    (parts.length > 2 && parts.slice(0, 2).some(STREET_PREFIXES.hasWord) && hasNumber(parts))
  );
}

/** Reads a street with a house number. The shape is too common to count without other evidence. */
export function readStreetAddress(first: Token): Token[] {
  const parts = readAddressParts(first);
  const text = joinTokens(parts);
  return STREET_WITH_NUMBER.test(text) || NUMBER_WITH_STREET.test(text) ? parts : [];
}

/** A form's value fills its cell. In prose, the address ends where the sentence goes on. */
function readLabeledAddress(first: Token): Token[] {
  if (first.gap.includes(':') && !first.isLineStart) return readCell(first, () => true);
  const parts = readAddressParts(first);
  if (parts.length > 0)
    return hasNumber(parts) || !COMMON_WORDS.hasWord(first.previous) ? parts : [];
  const words = readCell(first, (token) => token.type === 'word' && !COMMON_WORDS.hasWord(token));
  const numberParts = readAddressParts(words.at(-1)?.next);
  return words.length <= 2 && numberParts[0]?.type === 'number' ? [...words, ...numberParts] : [];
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

/** A hospital's address is marked too: nothing needs it, and it cannot be told from a patient's. */
export function markAddresses(tokens: Token[]): void {
  findValueStarts(tokens, 'address').map(readLabeledAddress).forEach(markAddress);
  for (const token of tokens) {
    if (hasNonPatientLabel(token)) continue;
    const isClauseStart = token.isCellStart || token.gap.includes(',');
    if (!isClauseStart && token.type !== 'number' && !STREET_PREFIXES.hasWord(token)) continue;
    const parts = readAddressParts(token);
    if (!parts.some(({ type }) => type === 'word')) continue;
    // A leading clause without a number is the addressee, which the name detector needs unmarked.
    const commaIndex = parts.findIndex(({ gap }, index) => index > 0 && gap.includes(','));
    if (commaIndex > 1 && !hasNumber(parts.slice(0, commaIndex))) continue;
    const isAbovePostcode =
      hasNumber(parts) && readContinuation(readStreetAddress(token)).length > 0;
    if (hasPostcode(parts) || hasStreetWord(parts) || isAbovePostcode) markAddress(parts);
  }
}
