import { endsValue } from '../parsing/neighbors';
import { isFollowedByColon, isUpperCase, takeTokens, type Token } from '../parsing/tokens';
import { EPONYMS, EPONYM_NOUNS, EPONYM_PREFIXES, INSTITUTIONS } from '../vocabulary/eponyms';
import {
  AGE_ADJECTIVES,
  AGE_UNITS,
  DEMOGRAPHIC_WORDS,
  NUMBER_WORDS,
  UNITS,
} from '../vocabulary/numbers';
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
  SIBLINGS,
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
  isUnlistedWord,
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

function followsIntroduction(token: Token): boolean {
  const { gap, previous } = token;
  return (
    PATIENT_WORDS.hasWord(previous) ||
    NAMING_PHRASES.hasPhraseEndingAt(previous) ||
    (SIBLINGS.hasWord(previous) && gap === ' (') ||
    (AGE_ADJECTIVES.hasWord(previous) && gap === ' ' && isPossibleProperNoun(token))
  );
}

export function followsPatientCue(name: NameCandidate): boolean {
  const { start, titles, tokens } = name;
  if (startsSentence(start)) return false;
  if (PATIENT_PREFIXES.hasPhraseEndingAt(start.previous)) {
    return titles.length > 0 || isFullName(name);
  }
  const hasCue = followsIntroduction(start);
  if (!hasCue || titles.length > 0 || hasNameShape(name)) return hasCue;
  const isProperNoun = name.last.next?.identifier ? isUnlistedWord : isPossibleProperNoun;
  const isApposition = tokens.every(isProperNoun) && !precedesStaffCue(name);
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

/** Matches ` (otec)`, `, father.` and `, sestra pacienta`, but not `, mother Jane present`. */
export function precedesRelationship({ last: { next } }: NameCandidate): boolean {
  if (!next || !/^( \(|, | [–-] )$/.test(next.gap) || isFollowedByColon(next)) return false;
  if (next.next?.gap !== ' ') return RELATIVES.hasWord(next);
  return (RELATIVES.hasWord(next) || SIBLINGS.hasWord(next)) && PATIENT_WORDS.hasWord(next.next);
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
  const isInfantAge = word !== last.next && unit.next?.text.toLowerCase() === 'old';
  return AGE_UNITS.hasWord(unit) || isInfantAge || isEnclosed;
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
