import { hasBirthNumber } from '../birthNumber';
import { estimateDocumentYear, readDate, type DateMatch } from '../parsing/dates';
import { readCode } from '../parsing/digits';
import { findValueStarts, hasNonPatientLabel } from '../parsing/fields';
import { findAdjacentIdentifier } from '../parsing/neighbors';
import { readLocality, readStreet } from '../parsing/streets';
import { isUnredacted, joinTokens, markTokens, type Token } from '../parsing/tokens';
import { LOCATION_PREPOSITIONS, ORIGIN_PHRASES } from '../vocabulary/addresses';
import { PROCEDURE_DATE_LABELS } from '../vocabulary/labels';

const MIN_DIGIT_COUNT = 5;

/** A newer date beside a patient's name may be the date of the procedure. */
const MIN_AGE_YEARS = 2;

/** The block ends this many tokens, such as the insurer and the ward, after its last identifier. */
const MAX_DISTANCE = 12;

interface DocumentDates {
  latestYear: number;
  /** False when neither a date of birth nor a birth number has been found. */
  hasBirthDate: boolean;
  hasProcedureDate: boolean;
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
    /^(19|20)\d\d$/.test(token.text) &&
    findAdjacentIdentifier(token, 'previous', 0)?.identifier === 'name';
  return (
    readDate(token) ?? (isBareYear ? { tokens: [token], year: Number(token.text) } : undefined)
  );
}

/** A child's date of birth is recent, so only its position or another date can reveal it. */
function isBirthDate(date: DateMatch, neighbor: Token | undefined, dates: DocumentDates): boolean {
  const ageYears = dates.latestYear - date.year;
  if (!neighbor) return ageYears >= MIN_AGE_YEARS && dates.hasProcedureDate;
  const completesSticker = neighbor.identifier === 'id' && !dates.hasBirthDate;
  if (ageYears >= (completesSticker ? 1 : MIN_AGE_YEARS)) return true;
  const next = date.tokens.at(-1)?.next;
  if (!next || next.isLineStart) return dates.hasProcedureDate;
  const startsSentence = next.gap === ' ' && !next.isCapitalized && !next.identifier;
  const precedesAddress = next.identifier === 'address' || readStreet(next) !== undefined;
  return (precedesAddress && !dates.hasBirthDate) || (dates.hasProcedureDate && !startsSentence);
}

/** A word before a value, or an abbreviation before more words, is an unknown label instead. */
function endsListItem({ next }: Token): boolean {
  if (!next || next.type === 'end' || next.isLineStart) return true;
  return /[,;)|•·]/.test(next.gap) || (next.isCellStart && next.type === 'word');
}

/** A bare preposition counts only directly after an identifier: `nar. 1950 v`, `Mr Quill of`. */
function followsOriginPhrase({ previous }: Token): boolean {
  const followsIdentifier =
    previous?.previous?.identifier !== undefined && /^\)?,? $/.test(previous.gap);
  return (
    ORIGIN_PHRASES.hasPhraseEndingAt(previous) ||
    (followsIdentifier && LOCATION_PREPOSITIONS.hasWord(previous))
  );
}

function markLocality(token: Token, isAdjacent: boolean): void {
  const words = readLocality(token);
  const startsListItem = token.isCellStart || /[,:;/(^•·–-]/.test(token.gap);
  const isListItem = isAdjacent && startsListItem && words.slice(-1).some(endsListItem);
  const next = words.at(-1)?.next;
  const adjoinsAddress =
    (token.gap === ', ' &&
      token.previous?.identifier === 'address' &&
      next?.gap === ' ' &&
      next.type === 'word') ||
    (isAdjacent && next?.gap === ', ' && next.identifier === 'address');
  if (isListItem || adjoinsAddress || followsOriginPhrase(token)) markTokens(words, 'address');
}

function markDetail(token: Token, dates: DocumentDates): void {
  const neighbor = findAdjacentIdentifier(token, 'previous', 1);
  const date = readDateOrYear(token);
  if (date) {
    if (isBirthDate(date, neighbor, dates)) markTokens(date.tokens, 'birthDate');
    return;
  }
  const precedesDate = token.next !== undefined && readDate(token.next) !== undefined;
  if (neighbor && !precedesDate) markTokens(readCode(token, MIN_DIGIT_COUNT), 'id');
  markTokens(readStreet(token)?.tokens ?? [], 'address');
  markLocality(token, neighbor !== undefined);
}

/** Marks the unlabeled dates, numbers, streets and towns that closely follow an identifier. */
export function markPatientBlock(tokens: Token[]): void {
  const dates = {
    latestYear: estimateDocumentYear(tokens),
    hasBirthDate:
      tokens.some(({ identifier }) => identifier === 'birthDate') ||
      hasBirthNumber(joinTokens(tokens)),
    hasProcedureDate: findValueStarts(tokens, 'other').some(isProcedureDate),
  };
  const innerDateTokens = new Set(
    tokens.flatMap((token) => readDate(token)?.tokens.slice(1) ?? []),
  );
  let distance = Infinity;
  for (const token of tokens) {
    const isClaimed = token.label || token.isStaffName || hasNonPatientLabel(token);
    const isInsideDate = innerDateTokens.has(token) && !token.previous?.identifier;
    if (distance < MAX_DISTANCE && isUnredacted(token) && !isClaimed && !isInsideDate) {
      markDetail(token, dates);
      // An unlabeled date that stays starts the account of the procedure.
      if (readDate(token)) distance = Infinity;
    }
    distance = token.identifier ? 0 : distance + 1;
  }
}
