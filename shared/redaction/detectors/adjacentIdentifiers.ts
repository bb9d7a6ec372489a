import { estimateDocumentYear, readDate } from '../parsing/dates';
import { readCode } from '../parsing/digits';
import { hasNonPatientLabel } from '../parsing/fields';
import { findAdjacentIdentifier } from '../parsing/neighbors';
import { isUnredacted, joinTokens, markTokens, takeTokens, type Token } from '../parsing/tokens';
import { readStreetAddress } from './addresses';

const MIN_DIGIT_COUNT = 5;

/** A newer date beside a patient's name may be the date of the procedure. */
const MIN_AGE_YEARS = 2;

/** A street with its town counts even with this many other tokens, such as the insurer, between. */
const MAX_ADDRESS_DISTANCE = 10;
const HOUSE_NUMBER_AND_TOWN = /\d\w?, \p{Lu}\p{L}{2}/u;

function markAdjacentNumber(token: Token, maxBirthYear: number): void {
  const isBareYear = /^(19|20)\d\d$/.test(token.text) && token.previous?.identifier === 'name';
  const date =
    readDate(token) ?? (isBareYear ? { tokens: [token], year: Number(token.text) } : undefined);
  if (!date) markTokens(readCode(token, MIN_DIGIT_COUNT), 'id');
  else if (date.year <= maxBirthYear) markTokens(date.tokens, 'birthDate');
}

function markNearbyStreet(token: Token, isAdjacent: boolean): void {
  if (!isAdjacent && !token.isCellStart && !token.gap.includes(',')) return;
  const street = readStreetAddress(token);
  const isNearby =
    HOUSE_NUMBER_AND_TOWN.test(joinTokens(street)) &&
    takeTokens(token, MAX_ADDRESS_DISTANCE, () => true, 'previous').some(
      ({ identifier }) => identifier,
    );
  if (isAdjacent || isNearby) markTokens(street, 'address');
}

/** Marks unlabeled dates, numbers and streets that follow another identifier, as on a sticker. */
export function markAdjacentIdentifiers(tokens: Token[]): void {
  const maxBirthYear = estimateDocumentYear(tokens) - MIN_AGE_YEARS;
  const innerDateTokens = new Set(
    tokens.flatMap((token) => readDate(token)?.tokens.slice(1) ?? []),
  );
  for (const token of tokens) {
    if (!isUnredacted(token) || token.label || hasNonPatientLabel(token)) continue;
    if (innerDateTokens.has(token) && !token.previous?.identifier) continue;
    const isAdjacent = findAdjacentIdentifier(token, 'previous', 1) !== undefined;
    if (isAdjacent) markAdjacentNumber(token, maxBirthYear);
    markNearbyStreet(token, isAdjacent);
  }
}
