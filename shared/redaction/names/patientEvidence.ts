import { endsValue } from '../parsing/neighbours';
import { endsItem, findContentWord, readAdjacentWords, startsSentence } from '../parsing/phrases';
import {
  isFollowedByColon,
  isLowerCase,
  isUpperCase,
  joinTokens,
  readTokens,
  takeTokens,
  type Token,
} from '../parsing/tokens';
import { isListedIn } from '../parsing/vocabulary';
import {
  isAbbreviation,
  isClinicalWord,
  isInitial,
  isPossibleProperNoun,
  isUnknownWord,
  isUnlistedWord,
} from '../parsing/wordClasses';
import { NAME_NOUNS } from '../vocabulary/labels';
import {
  AGE_ADJECTIVES,
  AGE_UNITS,
  DEMOGRAPHIC_WORDS,
  NUMBER_WORDS,
  UNITS,
} from '../vocabulary/numbers';
import { ORDINARY_WORDS } from '../vocabulary/ordinaryWords';
import {
  DATIVE_SURNAMES,
  NAMING_PHRASES,
  OPERATING_VERBS,
  PATIENT_PREDICATES,
  PATIENT_PREFIXES,
  PATIENT_WORDS,
  RELATIVES,
  SALUTATIONS,
  SIBLINGS,
  SURGEON_HONORIFICS,
} from '../vocabulary/people';
import type { NameCandidate } from './nameCandidates';
import {
  hasHonorific,
  hasNameShape,
  isFullName,
  isPerson,
  isPlausibleFullName,
} from './nameShapes';
import { precedesStaffCue } from './staffEvidence';
import { isClinicalTerm, isInstitutionName } from './termEvidence';

const MAX_OBJECT_DISTANCE = 4;

/** Matches a word before a predicate or an age that only a person can have. */
const PERSONAL_DESCRIPTION =
  /^\S+ (is an? |underwent |tolerated the|\d\d[MF]\b|\(\d\d? ?(r|let|y))/i;

/** Matches `Oláhovej som robil`, but not `robil som Kováčovi asistenta`. */
export function isDativeObject({ first, last }: NameCandidate): boolean {
  if (!DATIVE_SURNAMES.hasWord(last) || !isPossibleProperNoun(last)) return false;
  const verb = [findContentWord(last, 'next'), findContentWord(first, 'previous')].find(
    OPERATING_VERBS.hasWord,
  );
  const objects = readAdjacentWords(last, 'next', MAX_OBJECT_DISTANCE);
  return verb !== undefined && !objects.some(({ key }) => key.startsWith('asist'));
}

/** `PATIENT TOLERATED …` also starts with a label, so upper case needs more evidence. */
export function isNameFieldValue(name: NameCandidate): boolean {
  const { field, previous, gap, isCellStart } = name.start;
  if (field?.kind !== 'name') return false;
  // The cell beside or below a heading can be another heading.
  const isHeading =
    isCellStart &&
    !gap.includes(':') &&
    name.tokens.length === 1 &&
    ORDINARY_WORDS.hasWord(name.first);
  if (isHeading || (isCellStart && name.tokens.every(isClinicalWord))) return false;
  if (gap === ' ' && !isFollowedByColon(field.last) && isInstitutionName(name)) return false;
  if (gap === ' ' && name.first.label && name.first.next?.label) return false;
  if (previous?.field === field)
    return (
      isFollowedByColon(field.last) &&
      name.titles.length === 0 &&
      (hasNameShape(name) || isPlausibleFullName(name))
    );
  return (
    /[:=_-]|\.\./.test(gap) ||
    isCellStart ||
    !name.tokens.every(isUpperCase) ||
    !isUpperCase(field.first) ||
    NAME_NOUNS.hasWord(field.last) ||
    hasNameShape(name) ||
    (name.tokens.every(isPossibleProperNoun) && endsValue(name.last))
  );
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
    // In upper-case text, a word of four letters need not be an abbreviation: `BABY BOY VANG`.
    const isShortName =
      start.text.length === 4 &&
      !isLowerCase(start.previous) &&
      endsItem(start) &&
      isUnknownWord(start);
    return isApposition && (tokens.length > 1 || !isAbbreviation(start) || isShortName);
  }
  return /^\.?\s$/.test(start.gap) || tokens.length === 2 || isApposition;
}

/** Matches ` (otec)`, `, father.` and `, sestra pacienta`, but not `, mother Jane present`. */
function precedesRelationship({ last: { next } }: NameCandidate): boolean {
  if (!next || !/^( \(|, | [–-] )$/.test(next.gap) || isFollowedByColon(next)) return false;
  if (next.next?.gap !== ' ') return RELATIVES.hasWord(next);
  return isListedIn(next, RELATIVES, SIBLINGS) && PATIENT_WORDS.hasWord(next.next);
}

/** Matches `, 67 rokov`, `is a 54-year-old`, `(54)`, `, female`, `'s wife` and `was admitted`. */
function precedesPatientCue({ last }: NameCandidate): boolean {
  const word = last.next?.isLineStart ? undefined : (findContentWord(last, 'next') ?? last.next);
  if (!word) return false;
  if (word.gap === "'" && RELATIVES.hasWord(word.next)) return true;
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

/** British surgeons are Mr or Miss, whereas a bare `pán` or `paní` is never a doctor. */
export function hasLayHonorific(name: NameCandidate): boolean {
  return hasHonorific(name) && !name.titles.some(SURGEON_HONORIFICS.hasWord);
}

/** Matches `Xiaoming Zhao is a 54-year-old`, in which neither word is a known name. */
export function isDescribedAsPatient(name: NameCandidate): boolean {
  const isSubject = !isClinicalTerm(name) || name.last.next?.key === 'is';
  const isUnlisted = isUnlistedWord(name.first) && !isAbbreviation(name.first);
  const couldBePerson =
    hasHonorific(name) ||
    hasNameShape(name) ||
    (isUnlisted && PERSONAL_DESCRIPTION.test(joinTokens(readTokens(name.last, 4)))) ||
    ((name.tokens.length === 2 || isPlausibleFullName(name)) && isSubject);
  return couldBePerson && precedesPatientCue(name);
}

export function isDescribedAsRelative(name: NameCandidate): boolean {
  return precedesRelationship(name) && (isPerson(name) || name.tokens.every(isPossibleProperNoun));
}

/** Matches `dcéra MUDr. Eva Malá`, but not `my partner Dr. Reed`. */
export function isTitledRelative({ start, titles }: NameCandidate): boolean {
  const followsRelationship = RELATIVES.hasWord(start.previous) && /^(:? | \()$/.test(start.gap);
  const isColleague = start.previous?.previous?.key === 'my';
  return titles.length > 0 && start.isCapitalized && followsRelationship && !isColleague;
}

export function followsSalutation({ start, titles }: NameCandidate): boolean {
  return SALUTATIONS.hasWord(start.previous) && (titles.length > 0 || isUnknownWord(start));
}
