import { readDate } from '../parsing/dates';
import { endsValue, findAdjacentIdentifier } from '../parsing/neighbors';
import { isFollowedByColon, isUpperCase, takeTokens, type Token } from '../parsing/tokens';
import { EPONYMS, EPONYM_NOUNS, EPONYM_PREFIXES, INSTITUTIONS } from '../vocabulary/eponyms';
import { AGE_UNITS, DEMOGRAPHIC_WORDS, NUMBER_WORDS, UNITS } from '../vocabulary/numbers';
import {
  ABBREVIATIONS,
  ACTIVITY_VERBS,
  AUXILIARY_WORDS,
  COURTESY_TITLES,
  DATIVE_SURNAMES,
  MEDICAL_TITLES,
  NAMING_PHRASES,
  OPERATING_VERBS,
  PATIENT_PREDICATES,
  PATIENT_PREFIXES,
  PATIENT_WORDS,
  RELATIVES,
  SPEAKER_CONJUNCTIONS,
  STAFF_ROLES,
  STAFF_VERBS,
} from '../vocabulary/people';
import { isGivenName } from './inflection';
import type { NameCandidate } from './nameCandidates';
import { hasNameShape, isFullName } from './nameShapes';
import {
  isAbbreviation,
  isInitial,
  isPossibleProperNoun,
  isTitle,
  startsQualification,
} from './nameWords';

const MAX_AUXILIARY_COUNT = 4;

function startsSentence({ gap, previous, isCellStart, isCapitalized }: Token): boolean {
  const isAbbreviated =
    previous && (isTitle(previous) || isInitial(previous) || ABBREVIATIONS.hasWord(previous));
  const isAfterStop = /[.!?;]/.test(gap) && !gap.includes(':') && !isAbbreviated;
  return isAfterStop || (isCellStart && isCapitalized && previous?.isCapitalized !== false);
}

/** Returns the nearest token of the same sentence that is not an auxiliary word. */
function findContentWord(token: Token, direction: 'next' | 'previous'): Token | undefined {
  return takeTokens(
    token[direction],
    MAX_AUXILIARY_COUNT + 1,
    (word) => !startsSentence(direction === 'next' ? word : (word.next ?? word)),
    direction,
  ).find((word) => !AUXILIARY_WORDS.hasWord(word));
}

/** Matches `Oláhovej som robil`, but not `robil som Kováčovi asistenta`. */
export function isDativeObject({ first, last }: NameCandidate): boolean {
  if (!DATIVE_SURNAMES.hasWord(last) || !isPossibleProperNoun(last)) return false;
  const verb = [findContentWord(last, 'next'), findContentWord(first, 'previous')].find(
    OPERATING_VERBS.hasWord,
  );
  const objects = takeTokens(last.next, MAX_AUXILIARY_COUNT, ({ gap }) => gap === ' ');
  return verb !== undefined && !objects.some(({ key }) => key.startsWith('asist'));
}

/** `PATIENT TOLERATED …` also starts with a label, so upper case needs more evidence. */
export function isNameFieldValue(name: NameCandidate): boolean {
  const { field, previous, gap, isCellStart } = name.start;
  if (field?.kind !== 'name') return false;
  if (previous?.field === field)
    return isFollowedByColon(field.last) && name.titles.length === 0 && hasNameShape(name);
  return (
    /[:=_-]|\.\./.test(gap) ||
    isCellStart ||
    !name.tokens.every(isUpperCase) ||
    hasNameShape(name) ||
    (name.tokens.every(isPossibleProperNoun) && endsValue(name.last))
  );
}

export function hasStaffTitle({ titles, last: { next } }: NameCandidate): boolean {
  return titles.some(MEDICAL_TITLES.hasWord) || (!next?.isLineStart && startsQualification(next));
}

export function followsPatientCue(name: NameCandidate): boolean {
  const { start, titles, tokens } = name;
  if (startsSentence(start)) return false;
  if (PATIENT_PREFIXES.hasPhraseEndingAt(start.previous)) {
    return titles.length > 0 || isFullName(name);
  }
  const hasCue =
    PATIENT_WORDS.hasWord(start.previous) || NAMING_PHRASES.hasPhraseEndingAt(start.previous);
  if (!hasCue || titles.length > 0 || hasNameShape(name)) return hasCue;
  const isApposition = tokens.every(isPossibleProperNoun) && !precedesStaffCue(name);
  if (tokens.every((token) => isUpperCase(token) || isInitial(token))) {
    return isApposition && (tokens.length > 1 || !isAbbreviation(start));
  }
  return /^\.?\s$/.test(start.gap) || tokens.length === 2 || isApposition;
}

export function followsStaffCue({ start }: NameCandidate): boolean {
  const word = findContentWord(start, 'previous');
  return STAFF_ROLES.hasWord(word) || STAFF_VERBS.hasWord(word);
}

export function adjoinsActivityVerb({ start, last }: NameCandidate): boolean {
  return [findContentWord(start, 'previous'), findContentWord(last, 'next')].some(
    ACTIVITY_VERBS.hasWord,
  );
}

/** A role or a verb after a name describes it, unless it introduces the next person. */
export function precedesStaffCue({ last }: NameCandidate): boolean {
  const word = findContentWord(last, 'next');
  if (SPEAKER_CONJUNCTIONS.hasPhraseStartingAt(last.next)) return true;
  if (STAFF_VERBS.hasWord(word))
    return word?.next?.key !== 'by' && !PATIENT_PREDICATES.hasPhraseStartingAt(last.next);
  const signature = takeTokens(
    last.next,
    3,
    (token) => token.isCapitalized && !isFollowedByColon(token),
  );
  const role = [word, ...signature].find(STAFF_ROLES.hasWord);
  if (!role || isFollowedByColon(role)) return false;
  const subject = findContentWord(role, 'next');
  return !(
    MEDICAL_TITLES.hasWord(subject) ||
    COURTESY_TITLES.hasWord(subject) ||
    isGivenName(subject)
  );
}

/** Matches `, 67 rokov`, `is a 54-year-old`, `(54)`, `, female`, `'s wife` and `was admitted`. */
export function precedesPatientCue({ last }: NameCandidate): boolean {
  const word = last.next?.isLineStart ? undefined : (findContentWord(last, 'next') ?? last.next);
  if (!word) return false;
  if (/^['’]$/.test(word.gap) && RELATIVES.hasWord(word.next)) return true;
  if (PATIENT_WORDS.hasWord(word)) return word.gap.includes('(');
  if (PATIENT_PREDICATES.hasPhraseStartingAt(word) || /^\d{1,3}(y|yo|r|M|F)$/.test(word.text))
    return true;
  if (DEMOGRAPHIC_WORDS.hasWord(word) && word.text.length > 2) return !startsSentence(word);
  const number = takeTokens(
    word,
    2,
    (token) => /^\d{1,3}$/.test(token.text) || NUMBER_WORDS.hasWord(token),
  );
  const unit = number.at(-1)?.next;
  if (!unit) return AGE_UNITS.hasWord(word) && word.text.length > 6;
  const isEnclosed = /[,(]/.test(word.gap) && /^(, |\))/.test(unit.gap) && !UNITS.hasWord(unit);
  return AGE_UNITS.hasWord(unit) || isEnclosed;
}

function isPersonalIdentifier(token: Token | undefined): boolean {
  return token?.identifier === 'id' || token?.identifier === 'birthDate';
}

/** A phone number or an address is weaker evidence than the others: a letterhead has them too. */
export function precedesIdentifier(name: NameCandidate): boolean {
  const { start, last, tokens, titles } = name;
  if (isFollowedByColon(last)) return false;
  const neighbor = findAdjacentIdentifier(last, 'next', 0);
  const date = last.next?.isLineStart === false ? readDate(last.next) : undefined;
  const isPersonal = isPersonalIdentifier(neighbor) || (date !== undefined && date.year < 2000);
  if (hasNameShape(name) || titles.length > 0) return isPersonal || neighbor !== undefined;
  return isPersonal && (tokens.length > 1 || (start.isCellStart && start.text.length > 3));
}

/** Matches a name after an identifier, or alone in its cell on the line above or below one. */
export function isNearIdentifier(name: NameCandidate): boolean {
  const { start, last, tokens } = name;
  const fillsCell =
    start.isCellStart && (tokens.length > 1 ? endsValue(last) : last.next?.gap !== ' ');
  const isName =
    tokens.length > 1 ||
    (fillsCell &&
      (hasNameShape(name) ||
        (isPossibleProperNoun(last) && last.text.length > 3 && !isAbbreviation(last))));
  if (!isName || isFollowedByColon(last)) return false;
  const maxLineBreakCount = fillsCell ? 1 : 0;
  return (
    isPersonalIdentifier(findAdjacentIdentifier(last, 'next', maxLineBreakCount)) ||
    isPersonalIdentifier(findAdjacentIdentifier(start, 'previous', maxLineBreakCount))
  );
}

/** Matches `podľa Lichtensteina`, `Hartmann's procedure` and `Ivor Lewis oesophagectomy`. */
export function isEponymUse(first: Token, last: Token): boolean {
  if (EPONYM_PREFIXES.hasWord(first.previous)) return true;
  const isPossessive = last.next?.key === 's' && /['’]/.test(last.next.gap);
  const noun = isPossessive ? last.next?.next : last.next;
  const hasNoun = noun?.gap === ' ' && EPONYM_NOUNS.hasWord(noun);
  const isClinical = first.field?.kind === 'clinical';
  const isSurnameOnly = first === last || last.gap === '-';
  if (!EPONYMS.hasWord(last)) return hasNoun && (isClinical || (isSurnameOnly && !isPossessive));
  return hasNoun || isClinical || first.gap === '-' || noun?.gap === '-';
}

/** Matches `Nemocnica Jána Reimana` and `John Radcliffe Hospital`. */
export function isInstitutionName({ start, last: { next } }: NameCandidate): boolean {
  return (
    (/^\.? $/.test(start.gap) && INSTITUTIONS.hasWord(start.previous)) ||
    (next?.gap === ' ' && INSTITUTIONS.hasWord(next) && next.label?.kind !== 'id')
  );
}
