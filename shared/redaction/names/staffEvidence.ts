import { isGivenName, isUnambiguousGivenName } from '../parsing/inflection';
import {
  findContentWord,
  readAdjacentWords,
  readLineContext,
  startsSentence,
} from '../parsing/phrases';
import {
  isFollowedByColon,
  isNumber,
  isTitleCase,
  isUnredacted,
  readCell,
  takeTokens,
  type Token,
} from '../parsing/tokens';
import { isListedIn } from '../parsing/vocabulary';
import { isInitial, isTitle, isUnknownFullWord, startsQualification } from '../parsing/wordClasses';
import { FUNCTION_WORDS } from '../vocabulary/commonWords';
import { DOCUMENT_NOUNS, LOGIN_LABELS } from '../vocabulary/labels';
import {
  ACTIVITY_VERBS,
  COMPANION_PREPOSITIONS,
  COURTESY_TITLES,
  DATIVE_SURNAMES,
  MEDICAL_TITLES,
  NAME_CONJUNCTIONS,
  OPERATOR_CUES,
  PATIENT_PREDICATES,
  PRACTICE_NOUNS,
  ROLE_ABBREVIATIONS,
  SHORT_NAMES,
  SIBLINGS,
  SIGNATURE_WORDS,
  SPEAKER_CONJUNCTIONS,
  STAFF_PREPOSITIONS,
  STAFF_ROLES,
  STAFF_VERBS,
  SURGEON_HONORIFICS,
} from '../vocabulary/people';
import type { NameCandidate } from './nameCandidates';
import { isOneWord } from './nameShapes';

const MAX_LINE_TOKEN_COUNT = 8;
const MAX_PRECEDING_DISTANCE = 6;
const MAX_FOLLOWING_DISTANCE = 2;

/** In `Mr Quill. RN Cottle`, the qualification is the title of the next name. */
export function hasStaffTitle({ titles, last: { next } }: NameCandidate): boolean {
  if (titles.some(MEDICAL_TITLES.hasWord)) return true;
  if (!next || next.isLineStart || !startsQualification(next)) return false;
  const [word] = readAdjacentWords(next, 'next', 1);
  return !(startsSentence(next) && word?.isCapitalized && isUnknownFullWord(word));
}

/** Matches `Přihlášen: MUDr. Kubalová` in the menu bar of a hospital system. */
export function isStaffLogin(name: NameCandidate): boolean {
  return LOGIN_LABELS.hasPhraseEndingAt(name.start.field?.last) && hasStaffTitle(name);
}

/** Returns true when the line that `last` ends has one cell, so that its sentence can wrap. */
function endsProseLine(last: Token): boolean {
  const cell = takeTokens(
    last,
    MAX_LINE_TOKEN_COUNT,
    (token, index) => index === 0 || !token.next?.isCellStart,
    'previous',
  );
  const first = cell.at(-1) ?? last;
  const isHeading =
    cell.length <= 2 &&
    first.isCapitalized &&
    last.next?.gap === '\n' &&
    !FUNCTION_WORDS.hasWord(first);
  return (first.isLineStart || !first.isCellStart) && !isHeading;
}

export function followsStaffCue({ start }: NameCandidate): boolean {
  const word = findContentWord(start, 'previous');
  if (!isListedIn(word, STAFF_ROLES, STAFF_VERBS)) return false;
  return !start.isLineStart || endsProseLine(start.previous ?? start);
}

/**
 * Matches `(s. Hůlková)` and `u sestry Mráčkové`, but not the word after `30 s.`, `a. s.` or
 * `the lab.`, nor the patient's sister in `u sestry Jany`.
 */
export function followsAmbiguousRole(name: NameCandidate): boolean {
  const { gap, previous: role } = name.start;
  if (!role || role.isCapitalized || !isOneWord(name) || isGivenName(name.first)) return false;
  if (SIBLINGS.hasWord(role)) return /^\s$/.test(gap) && DATIVE_SURNAMES.hasWord(name.first);
  if (!ROLE_ABBREVIATIONS.hasWord(role) || !/^\. ?$/.test(gap)) return false;
  if (role.gap === ' ') return role.text === 's' && !isNumber(role.previous);
  return !(/^\. ?$/.test(role.gap) && role.previous?.text.length === 1) && role.gap !== "'";
}

/** Matches `Mr Coker's clinic` and `Miss Penhaligon, Consultant`. */
export function isTitledSurgeon({ titles, last: { next } }: NameCandidate): boolean {
  if (!next || !titles.some(SURGEON_HONORIFICS.hasWord)) return false;
  if (next.gap === ', ') return next.text === 'Consultant' && /^(\.|$)/.test(next.next?.gap ?? '');
  // A patient has a `clinic appointment` and a `list of medicines`.
  const [noun, nextWord] = readAdjacentWords(next, 'next', 2);
  const endsPhrase = !nextWord || (FUNCTION_WORDS.hasWord(nextWord) && nextWord.key !== 'of');
  return next.gap === "'" && PRACTICE_NOUNS.hasWord(noun) && endsPhrase;
}

/** A verb with a capital letter after a name starts another cell: `Packie Done on …`. */
export function adjoinsActivityVerb({ start, last }: NameCandidate): boolean {
  const nextWord = findContentWord(last, 'next');
  return (
    ACTIVITY_VERBS.hasWord(findContentWord(start, 'previous')) ||
    (nextWord !== undefined && !isTitleCase(nextWord) && ACTIVITY_VERBS.hasWord(nextWord))
  );
}

/** A role or a verb after a name describes it, unless it introduces the next person. */
export function precedesStaffCue({ start, last }: NameCandidate): boolean {
  const word = findContentWord(last, 'next');
  if (SPEAKER_CONJUNCTIONS.hasPhraseStartingAt(last.next)) return true;
  if (STAFF_VERBS.hasWord(word))
    return word?.next?.key !== 'by' && !PATIENT_PREDICATES.hasPhraseStartingAt(last.next);
  if (start.isLineStart && startsQualification(last.next)) return true;
  const signature = takeTokens(
    last.next,
    3,
    (token, index) =>
      (token.isCapitalized ||
        (index < 2 && last.next?.gap !== ' ' && !FUNCTION_WORDS.hasWord(token))) &&
      isUnredacted(token) &&
      !isFollowedByColon(token),
  );
  const role = [word, ...signature].find(STAFF_ROLES.hasWord);
  if (!role || isFollowedByColon(role) || DOCUMENT_NOUNS.hasWord(role.next)) return false;
  if (last.next?.isLineStart && role.isCapitalized && !start.isCellStart) return false;
  const subject = findContentWord(role, 'next');
  return !(isListedIn(subject, MEDICAL_TITLES, COURTESY_TITLES) || isGivenName(subject));
}

/** Matches a name that stands alone at the end of the text. */
export function isSignature({ first, last }: NameCandidate): boolean {
  const standsAlone = first.isLineStart || (first.gap.includes('.') && startsSentence(first));
  return first.previous !== undefined && standsAlone && last.next?.type === 'end';
}

/** The subject after a Slovak or Czech verb in the past tense did the work: `šil Mihok`. */
export function followsVerb({ first }: NameCandidate): boolean {
  const verb = findContentWord(first, 'previous');
  return verb !== undefined && /(oval|[^aeo]il|[drz]al)[ai]?$/.test(verb.text);
}

function isStaffWord(token: Token): boolean {
  return (
    token.nameRole === 'staff' ||
    isListedIn(token, STAFF_ROLES, MEDICAL_TITLES) ||
    startsQualification(token)
  );
}

/** Matches a cell that holds only a role, whose name stands above or below it. */
function isRoleCell(cellStart: Token | undefined): boolean {
  return (
    isListedIn(cellStart, STAFF_ROLES, STAFF_VERBS) &&
    cellStart?.next?.isCellStart === true &&
    !isFollowedByColon(cellStart)
  );
}

/** Matches the last name of `op. Mihok / an. Gero`, and a name in a row of colleagues. */
export function isAmongStaff({ start, last, titles }: NameCandidate): boolean {
  const followsColleague =
    start.previous?.nameRole === 'probableStaff' && start.isCellStart && !start.isLineStart;
  return (
    followsColleague ||
    isRoleCell(start.above) ||
    (titles.length > 0 && isRoleCell(start.below)) ||
    readLineContext(start, 'previous', MAX_PRECEDING_DISTANCE).some(isStaffWord) ||
    readLineContext(last, 'next', MAX_FOLLOWING_DISTANCE).some(
      (token) => isStaffWord(token) && !token.label && token.field?.kind !== 'staff',
    )
  );
}

/** Matches one word on the line or in the cell below `Dr Nana`. */
export function isWrappedStaffSurname(name: NameCandidate): boolean {
  const { first } = name;
  if (!first.isCellStart || !isOneWord(name)) return false;
  const cellAbove = readCell(first.above, MAX_PRECEDING_DISTANCE);
  const isIncompleteName = (token: Token | undefined): boolean =>
    token?.nameRole === 'staff' &&
    (token.previous?.nameRole !== 'staff' || /^-\s/.test(token.next?.gap ?? ''));
  return [first.previous, cellAbove.at(-1)].some(isIncompleteName);
}

/** Matches the surname below `MUDr. Tomáš` in a stamp, whose other columns hold numbers. */
export function completesStaffName(name: NameCandidate): boolean {
  const { above, isLineStart } = name.first;
  const givenName = readCell(above, MAX_PRECEDING_DISTANCE).at(-1);
  if (isLineStart || !givenName || !MEDICAL_TITLES.hasWord(above)) return false;
  return isTitle(givenName.previous) && isUnambiguousGivenName(givenName) && isOneWord(name);
}

/** Matches the second name of `Mr Grant and Miss Lee` and of `Mr Dawson, no, sorry, Mr Rahman`. */
export function continuesStaffList({ start }: NameCandidate): boolean {
  const isStaffName = ({ nameRole }: Token): boolean => nameRole === 'staff';
  const words = takeTokens(
    start.previous,
    5,
    (token) => isStaffName(token) || NAME_CONJUNCTIONS.hasWord(token),
    'previous',
  );
  const isJoined = words.some(NAME_CONJUNCTIONS.hasWord) || /^ ?[,/&+] ?$/.test(start.gap);
  return isJoined && words.some(isStaffName);
}

export function followsStaffPreposition({ start, titles }: NameCandidate): boolean {
  const { gap, previous } = start;
  if (gap.includes('.')) return false;
  return (
    STAFF_PREPOSITIONS.hasPhraseEndingAt(previous) ||
    (COMPANION_PREPOSITIONS.hasWord(previous) && !titles.some(SURGEON_HONORIFICS.hasWord))
  );
}

/** Colleagues sign as `J. Platt`, whereas a patient's name is printed in full or surname first. */
export function startsWithInitial({ first, last }: NameCandidate): boolean {
  return isInitial(first) && first !== last && !SHORT_NAMES.hasWord(first);
}

export function followsOperatorCue({ start }: NameCandidate): boolean {
  const cues = [start.field?.first, start.field?.last, findContentWord(start, 'previous')];
  return cues.some(OPERATOR_CUES.hasWord);
}

export function followsSignatureLabel({ start }: NameCandidate): boolean {
  return (
    [start.field?.first, findContentWord(start, 'previous')].some(SIGNATURE_WORDS.hasWord) &&
    !start.isLineStart
  );
}

/** Matches `Belianska Zdenka MUDr.`, the order of a database export. */
export function precedesMedicalTitle({ last: { next } }: NameCandidate): boolean {
  return (
    next !== undefined &&
    !next.isCellStart &&
    MEDICAL_TITLES.hasWord(next) &&
    /^\.?(\n|,|\s\s|$)/.test(next.next?.gap ?? '')
  );
}
