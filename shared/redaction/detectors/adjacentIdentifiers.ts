import { findLatestYear, readDate } from '../parsing/dates';
import { readCode } from '../parsing/digits';
import { hasNonPatientLabel } from '../parsing/fields';
import { findAdjacentIdentifier } from '../parsing/neighbors';
import { isUnredacted, markTokens, type Token } from '../parsing/tokens';
import { readStreetAddress } from './addresses';

const MIN_DIGIT_COUNT = 5;

/** A newer date beside a patient's name may be the date of the procedure. */
const MIN_AGE_YEARS = 2;

/** Decides when the text has no newer date to compare with. */
const LATEST_ASSUMED_BIRTH_YEAR = 2015;

/** Marks unlabeled dates, numbers and streets that follow another identifier, as on a sticker. */
export function markAdjacentIdentifiers(tokens: Token[]): void {
  const maxBirthYear = Math.max(findLatestYear(tokens) - MIN_AGE_YEARS, LATEST_ASSUMED_BIRTH_YEAR);
  const dateTokens = new Set<Token>();
  for (const token of tokens) {
    if (!isUnredacted(token) || token.label || dateTokens.has(token)) continue;
    const date = readDate(token);
    date?.tokens.forEach((part) => dateTokens.add(part));
    if (hasNonPatientLabel(token) || !findAdjacentIdentifier(token, 'previous', 1)) continue;
    if (!date) {
      markTokens(readCode(token, MIN_DIGIT_COUNT), 'id');
      markTokens(readStreetAddress(token), 'address');
    } else if (date.year <= maxBirthYear) {
      markTokens(date.tokens, 'birthDate');
    }
  }
}
