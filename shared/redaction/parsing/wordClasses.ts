import { ORIGIN_PHRASES } from '../vocabulary/addresses';
import { COMMON_WORDS, FUNCTION_WORDS } from '../vocabulary/commonWords';
import { EPONYMS, EPONYM_NOUNS, EPONYM_PREFIXES } from '../vocabulary/eponyms';
import { isMedicalTerm } from '../vocabulary/medicalTerms';
import { NUMBER_WORDS, UNITS } from '../vocabulary/numbers';
import { ORDINARY_WORDS } from '../vocabulary/ordinaryWords';
import {
  ACTIVITY_VERBS,
  COURTESY_TITLES,
  INFANT_WORDS,
  MEDICAL_TITLES,
  NAMING_PHRASES,
  OPERATING_VERBS,
  PATIENT_WORDS,
  STAFF_QUALIFICATIONS,
  STAFF_ROLES,
  STAFF_VERBS,
  SURNAME_SHAPES,
} from '../vocabulary/people';
import { isMonthName, isMonthOfDate } from './dates';
import { isGivenName, isUnambiguousGivenName } from './inflection';
import { startsField } from './labels';
import { isUpperCase, type Token } from './tokens';
import { isListedIn, memoizeByText } from './vocabulary';

/** Four capitals with an accent are more often a word: `LÚKA`. */
const ABBREVIATION_SHAPE = /^(.{1,3}|\w{4})$/;

const NON_NAME_VOCABULARIES = [
  ACTIVITY_VERBS,
  COMMON_WORDS,
  EPONYM_PREFIXES,
  INFANT_WORDS,
  OPERATING_VERBS,
  ORIGIN_PHRASES,
  PATIENT_WORDS,
  STAFF_QUALIFICATIONS,
  STAFF_ROLES,
  STAFF_VERBS,
];

/** Endings of English, Latin and Slavic derived words, which few names have. */
const DERIVATIONAL_SUFFIX =
  /...(ed|ing|[st]ion|ment|ure|ive|ous|[^cnv]ic|[cinrt]al|ular|ary|[ae]nce|tio|alis|osus|[ae]ni[ea]|ní|os[tť]|[áéí]ci[aeu]|[aeknp]ce)$/i;

const PARTICIPLE_ENDING = /..([čjřšv]en[aoáéý]?|ovala?|ov[aá]n[aoáéý]?)$/i;

/** A word such as `Nurse` or `Major` is a title only before a name. */
export function isTitle(token: Token | undefined): boolean {
  if (!token || !(MEDICAL_TITLES.hasWord(token) || COURTESY_TITLES.hasWord(token))) return false;
  const { field, key, next, previous, text } = token;
  const endsName = !next || next.isCellStart || !/^\.? $/.test(next.gap) || startsField(next);
  const isInName = field?.kind === 'name' || (token.gap === ' ' && isGivenName(previous));
  const isSurname = isInName && endsName && text.length > 4 && !text.endsWith('Dr');
  const isTumourStage = key === 'mx' && /^[cp]?N[x0-3]$/i.test(previous?.text ?? '');
  // `Her sister` introduces a relative, not a nurse.
  return !isSurname && !isTumourStage && !NAMING_PHRASES.hasPhraseEndingAt(token);
}

/** A lone `M` is the patient's sex, although OCR folding gives it the key of `RN`. */
export function startsQualification(token: Token | undefined): boolean {
  if (token?.text === 'DO') return token.gap === ', ' && token.next?.gap !== ' ';
  if (token?.text.length !== 1) return STAFF_QUALIFICATIONS.hasWord(token);
  return (
    /^\. ?$/.test(token.next?.gap ?? '') &&
    token.next?.text.length === 1 &&
    (token.next.gap === '.' || !token.isCapitalized) &&
    STAFF_QUALIFICATIONS.hasPhraseEndingAt(token.next)
  );
}

export function isInitial({ text, isCapitalized }: Token): boolean {
  return text.length === 1 && isCapitalized;
}

export function isAbbreviation(token: Token): boolean {
  return ABBREVIATION_SHAPE.test(token.text) && (isUpperCase(token) || isInitial(token));
}

/** Returns true for a word that is not an identifier, a label, a title or a part of a date. */
export function isUnassignedWord(token: Token): boolean {
  const isLabel = token.label && (token.label.kind !== 'other' || startsField(token));
  const isValue = token.field?.kind === 'name' && !startsField(token) && token.isCapitalized;
  return (
    token.type === 'word' &&
    !token.identifier &&
    (!isLabel || isValue) &&
    !isTitle(token) &&
    !isMonthOfDate(token) &&
    !isVerbBeforeValue(token)
  );
}

/** Returns true for a word that is a name only in the position of one: `Mrs Child`. */
export const isNonNameWord = memoizeByText((word) => isListedIn(word, ...NON_NAME_VOCABULARIES));

const isTechnicalWord = memoizeByText(
  (word) => isMedicalTerm(word) || isMonthName(word) || isListedIn(word, NUMBER_WORDS, UNITS),
);

/** Returns true for a given name, and for a word that no vocabulary lists. */
export function isUnlistedWord(token: Token): boolean {
  if (!isUnassignedWord(token) || isNonNameWord(token)) return false;
  return !(token.label || isTechnicalWord(token)) || isUnambiguousGivenName(token);
}

export function isPossibleProperNoun(token: Token): boolean {
  return (
    isUnlistedWord(token) &&
    (!DERIVATIONAL_SUFFIX.test(token.text) || isUnambiguousGivenName(token))
  );
}

/** Returns true for a word that neither a vocabulary nor its form explains. */
export function isUnknownWord(token: Token): boolean {
  if (!isPossibleProperNoun(token)) return false;
  return !ORDINARY_WORDS.hasWord(token) || isUnambiguousGivenName(token);
}

export function isUnknownFullWord(token: Token): boolean {
  return !isAbbreviation(token) && isUnknownWord(token);
}

/** Returns true for a word of a procedure or a diagnosis, unless it is also a person's name. */
export function isClinicalWord(token: Token): boolean {
  if (token.label || EPONYMS.hasWord(token) || isUnambiguousGivenName(token)) return false;
  return (isMedicalTerm(token) && !FUNCTION_WORDS.hasWord(token)) || EPONYM_NOUNS.hasWord(token);
}

export function isNameShaped(token: Token): boolean {
  return isGivenName(token) || SURNAME_SHAPES.hasWord(token);
}

/** Matches `Zahájen 23:38` and `Šil MUDr. …`, where merged columns follow a name or an address. */
export function isVerbBeforeValue({ next, text }: Token): boolean {
  const precedesValue =
    next?.gap === ' ' && (next.isTemporal === true || MEDICAL_TITLES.hasWord(next));
  return precedesValue && PARTICIPLE_ENDING.test(text);
}
