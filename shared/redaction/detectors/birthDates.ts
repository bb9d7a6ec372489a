import { repairDigits } from '@shared/text';
import {
  estimateDocumentYear,
  isFourDigitYear,
  isMonthName,
  isWellFormedDate,
  readDate,
} from '../parsing/dates';
import { continuesNumber, isQuantity } from '../parsing/digits';
import { findValueStarts, hasNonPatientLabel } from '../parsing/fields';
import {
  countDigits,
  joinTokens,
  markTokens,
  readTokens,
  takeTokens,
  type Token,
} from '../parsing/tokens';
import { DATE_CONNECTORS, LABEL_SUFFIXES, NUMBER_WORDS } from '../vocabulary/numbers';

const MAX_SPOKEN_TOKEN_COUNT = 9;

/** An unlabelled date this much older than the document is taken for a date of birth. */
const MIN_UNLABELLED_AGE_YEARS = 15;

/** A date this much older is a date of birth under any label, which may be shifted or cropped. */
const MIN_MISLABELLED_AGE_YEARS = 20;

const AGE_IN_PARENTHESES = /^\S+ \((aged? |vek |věk )?\d{1,3} ?(y|r|let|mo|mes|měs)/i;

function isDatePart(token: Token): boolean {
  return token.type === 'number' || NUMBER_WORDS.hasWord(token) || isMonthName(token);
}

/** Reads a year alone, a date in words, or a date whose separators OCR has lost. */
function readIrregularDate(first: Token): Token[] {
  const parts = takeTokens(first, MAX_SPOKEN_TOKEN_COUNT, (token, index) => {
    const followsYear = countDigits(token.previous?.text ?? '') >= 4 && /\s/.test(token.gap);
    if (index > 0 && (token.isCellStart || followsYear)) return false;
    const part = DATE_CONNECTORS.hasWord(token) ? token.next : token;
    return part !== undefined && isDatePart(part) && !isQuantity(part);
  });
  const isBirthNumber = countDigits(first.text) === 6 && first.next?.gap.includes('/');
  const isDate =
    parts.length > (first.type === 'word' ? 1 : 2) ||
    parts.some(({ text }) => countDigits(text) > 4 || /^(19|20)\d\d/.test(repairDigits(text)));
  return isDate && !isBirthNumber ? parts : [];
}

/** Matches `*1950` and `b. 1950`. */
function followsBirthSign({ gap, isLineStart, previous }: Token): boolean {
  if (previous?.text === 'b') return gap === '. ' && !previous.isLineStart;
  return /\* ?$/.test(gap) && !isLineStart;
}

export function markBirthDates(tokens: Token[]): void {
  const documentYear = estimateDocumentYear(tokens);
  for (const valueStart of findValueStarts(tokens, 'birthDate')) {
    const first = takeTokens(valueStart, 3, LABEL_SUFFIXES.hasWord).at(-1)?.next ?? valueStart;
    markTokens(readDate(first)?.tokens ?? readIrregularDate(first), 'birthDate');
  }
  for (const token of tokens) {
    const hasBirthSign = followsBirthSign(token);
    if (hasBirthSign && isFourDigitYear(token)) markTokens([token], 'birthDate');
    const date = readDate(token);
    if (!date || continuesNumber(token) || token.previous?.label?.kind === 'id') continue;
    const isLabelled = hasNonPatientLabel(token) && token.field?.kind !== 'staff';
    const minAgeYears = isLabelled ? MIN_MISLABELLED_AGE_YEARS : MIN_UNLABELLED_AGE_YEARS;
    const isOld = documentYear - date.year >= minAgeYears && isWellFormedDate(date);
    const hasAge = AGE_IN_PARENTHESES.test(joinTokens(readTokens(date.tokens.at(-1), 4)));
    if (hasBirthSign || isOld || (hasAge && !isLabelled)) markTokens(date.tokens, 'birthDate');
  }
}
