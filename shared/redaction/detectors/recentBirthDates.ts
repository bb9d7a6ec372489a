import { hasBirthNumber } from '../birthNumber';
import {
  estimateDocumentYear,
  isFourDigitYear,
  isWellFormedDate,
  readDate,
  type DateMatch,
} from '../parsing/dates';
import { continuesNumber } from '../parsing/digits';
import { findValueStarts, hasNonPatientLabel } from '../parsing/fields';
import { findAdjacentIdentifier, findSurroundingIdentifiers } from '../parsing/neighbours';
import { readLineContext, startsItem } from '../parsing/phrases';
import { readStreet } from '../parsing/streets';
import { isUnredacted, joinTokens, markTokens, type Token } from '../parsing/tokens';
import { isClinicalWord } from '../parsing/wordClasses';
import { PLACEHOLDERS } from '../placeholders';
import { PROCEDURE_DATE_LABELS } from '../vocabulary/labels';
import { DATE_PREPOSITIONS } from '../vocabulary/numbers';
import { INFANT_WORDS, PATIENT_WORDS } from '../vocabulary/people';

/** A newer date beside a patient's name may be the date of the procedure. */
const MIN_AGE_YEARS = 2;
const MAX_STICKER_DISTANCE = 5;

interface DocumentDates {
  year: number;
  /** False when neither a date of birth nor a birth number has been found. */
  hasBirthDate: boolean;
  hasProcedureDate: boolean;
  /** True when the text is about an infant, and one of its several dates can be the birth's. */
  hasInfantDates: boolean;
}

function isProcedureDate(valueStart: Token): boolean {
  const { field } = valueStart;
  return (
    field?.first.isCapitalized === true &&
    PROCEDURE_DATE_LABELS.hasPhraseEndingAt(field.last) &&
    readDate(valueStart) !== undefined
  );
}

function readDateOrYear(token: Token): DateMatch | undefined {
  const isBareYear =
    isFourDigitYear(token) && findAdjacentIdentifier(token, 'previous', 0)?.identifier === 'name';
  return (
    readDate(token) ?? (isBareYear ? { tokens: [token], year: Number(token.text) } : undefined)
  );
}

/** Matches `on 3 May 2019` and `LCHE 14.6.2019`. */
function isEventDate({ previous, isCellStart }: Token): boolean {
  if (!previous || isCellStart || !isUnredacted(previous)) return false;
  return DATE_PREPOSITIONS.hasWord(previous) || isClinicalWord(previous);
}

/** Matches `NICU` and the end of `4.1 kg`. */
function isInfantCue(token: Token): boolean {
  if (token.key !== 'kg') return INFANT_WORDS.hasPhraseStartingAt(token);
  const decimals = token.previous;
  return /^[.,]$/.test(decimals?.gap ?? '') && /^\d$/.test(decimals?.previous?.text ?? '');
}

function countDistinctDates(tokens: Token[]): number {
  const dates = tokens.flatMap((token) => (continuesNumber(token) ? [] : (readDate(token) ?? [])));
  return new Set(dates.filter(isWellFormedDate).map((date) => joinTokens(date.tokens))).size;
}

/** Matches a date whose line has a name or a number before it, or a number after it. */
function isOnSticker(first: Token, last: Token): boolean {
  const start = readLineContext(first, 'previous', MAX_STICKER_DISTANCE).at(-1) ?? first;
  const followsIdentifier =
    !start.isLineStart && ['name', 'id'].includes(start.previous?.identifier ?? '');
  const isBetweenIdentifiers = [first.above, first.below].every((cell) => cell?.identifier);
  const precedesNumber = findAdjacentIdentifier(last, 'next', 0)?.identifier === 'id';
  return followsIdentifier || isBetweenIdentifiers || precedesNumber;
}

/** The words of `twin B` and `baby girl` describe the patient instead. */
function followsUnlistedLabel(first: Token): boolean {
  const { gap, previous } = first;
  const isDescription = previous?.text.length === 1 || PATIENT_WORDS.hasWord(previous);
  return gap.includes(':') || !(startsItem(first) || isDescription);
}

function isBirthDate(first: Token, date: DateMatch, dates: DocumentDates): boolean {
  const ageYears = dates.year - date.year;
  if (ageYears < 0 || isEventDate(first)) return false;
  const last = date.tokens.at(-1) ?? first;
  const isUnlabelled = !followsUnlistedLabel(first);
  if (dates.hasInfantDates && (isUnlabelled || dates.hasProcedureDate) && isOnSticker(first, last))
    return true;
  const predecessor = findAdjacentIdentifier(first, 'previous', 1);
  if (!predecessor) {
    const isNearPatient = !dates.hasBirthDate && findSurroundingIdentifiers(first, last).length > 0;
    if (isNearPatient && dates.hasProcedureDate && startsItem(first)) return true;
    return (
      ageYears >= MIN_AGE_YEARS &&
      isWellFormedDate(date) &&
      (dates.hasProcedureDate || isNearPatient)
    );
  }
  const completesSticker = predecessor.identifier === 'id' && !dates.hasBirthDate;
  if (ageYears >= (completesSticker ? 1 : MIN_AGE_YEARS)) return true;
  // An unlisted label more often belongs to an admission or to the end of the procedure.
  if (!isUnlabelled) return dates.hasInfantDates && dates.hasProcedureDate;
  const { next } = last;
  if (!next || next.isLineStart) return dates.hasProcedureDate;
  const continuesSentence =
    next.gap === ' ' && !next.isCapitalized && !next.identifier && first.gap !== ', ';
  const precedesAddress = next.identifier === 'address' || readStreet(next) !== undefined;
  return (precedesAddress && !dates.hasBirthDate) || (dates.hasProcedureDate && !continuesSentence);
}

/** A child's date of birth is recent, so only its position or another date can reveal it. */
export function markRecentBirthDates(tokens: Token[]): void {
  const procedureDateStart = findValueStarts(tokens, 'other').find(isProcedureDate);
  const hasMarkedBirthDate = tokens.some(
    ({ identifier, text }) => identifier === 'birthDate' || text === PLACEHOLDERS.birthDate,
  );
  const dates = {
    year:
      (procedureDateStart && readDate(procedureDateStart)?.year) ?? estimateDocumentYear(tokens),
    hasBirthDate: hasMarkedBirthDate || hasBirthNumber(joinTokens(tokens)),
    hasProcedureDate: procedureDateStart !== undefined,
    hasInfantDates:
      !hasMarkedBirthDate && tokens.some(isInfantCue) && countDistinctDates(tokens) > 1,
  };
  let token = tokens[0];
  while (token) {
    const date = isUnredacted(token) && !continuesNumber(token) ? readDateOrYear(token) : undefined;
    if (date && !hasNonPatientLabel(token) && isBirthDate(token, date, dates)) {
      markTokens(date.tokens, 'birthDate');
      dates.hasInfantDates = false;
    }
    token = (date?.tokens.at(-1) ?? token).next;
  }
}
