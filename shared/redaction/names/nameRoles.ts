import { joinTokens, takeTokens, type Token } from '../parsing/tokens';
import { isMedicalTerm } from '../vocabulary/medicalTerms';
import {
  COMPANION_PREPOSITIONS,
  HONORIFICS,
  NAME_CONJUNCTIONS,
  STAFF_PREPOSITIONS,
  SURGEON_HONORIFICS,
} from '../vocabulary/people';
import { isNearIdentifier, precedesIdentifier, startsInlineSticker } from './identifierEvidence';
import { isUnambiguousGivenName } from './inflection';
import type { NameCandidate } from './nameCandidates';
import {
  adjoinsActivityVerb,
  followsPatientCue,
  followsStaffCue,
  hasStaffTitle,
  isDativeObject,
  isEponymUse,
  isInstitutionName,
  isNameFieldValue,
  precedesPatientCue,
  precedesRelationship,
  precedesStaffCue,
} from './nameEvidence';
import { hasNameShape, isFullName, isStandaloneName, isUnexplainedName } from './nameShapes';
import { isAbbreviation, isInitial, isPossibleProperNoun, isUnlistedWord } from './nameWords';

/** An `unknown` name stays, unless it turns out to be a mention of the patient. */
type NameRole = 'patient' | 'probablePatient' | 'staff' | 'unknown';

/** What the names earlier in the text have established. */
interface KnownNames {
  /** Once the patient is certain, a name without other evidence is more likely a colleague's. */
  isPatientFound: boolean;
  patientTokens: Token[];
  staffKeys: Set<string>;
}

/** Matches a word before a predicate or an age that only a person can have. */
const PERSONAL_DESCRIPTION = /^\S+ (is |underwent |tolerated the|\d\d[MF]\b|\(\d\d? ?(r|let|y))/i;

type NamePredicate = (name: NameCandidate, known: KnownNames) => boolean;

function hasHonorific({ titles }: NameCandidate): boolean {
  return titles.some(HONORIFICS.hasWord);
}

/** British surgeons are Mr or Miss, whereas a bare `pán` or `paní` is never a doctor. */
function hasLayHonorific(name: NameCandidate): boolean {
  return hasHonorific(name) && !name.titles.some(SURGEON_HONORIFICS.hasWord);
}

function isPerson(name: NameCandidate): boolean {
  return hasHonorific(name) || isFullName(name) || isUnexplainedName(name);
}

/** The patient can be a doctor, but a later `Name: Dr …` belongs to a signature. */
function isLabeledPatient(name: NameCandidate, { isPatientFound }: KnownNames): boolean {
  return isNameFieldValue(name) && (!hasStaffTitle(name) || !isPatientFound);
}

/** Outranks a title or an empty label at the end of the line above. */
function startsPatientLine(name: NameCandidate, { isPatientFound }: KnownNames): boolean {
  return !isPatientFound && name.first.isLineStart && precedesIdentifier(name);
}

function isNonPerson(name: NameCandidate): boolean {
  if (name.titles.length > 0) return false;
  return (
    isEponymUse(name.first, name.last) || (isInstitutionName(name) && !precedesIdentifier(name))
  );
}

function isClinicalTerm({ titles, first, tokens }: NameCandidate): boolean {
  const isMedical = tokens.every((token) => isMedicalTerm(token) && !isUnambiguousGivenName(token));
  return titles.length === 0 && (first.field?.kind === 'clinical' || isMedical);
}

function isOnPatientSticker(name: NameCandidate, { isPatientFound }: KnownNames): boolean {
  if (isClinicalTerm(name)) return false;
  const isPlausible = !isPatientFound || hasNameShape(name);
  return precedesIdentifier(name) || (isPlausible && isNearIdentifier(name));
}

/** Matches the second name of `Mr Grant and Miss Lee` and of `Mr Dawson, no, sorry, Mr Rahman`. */
function continuesStaffList({ start }: NameCandidate, { staffKeys }: KnownNames): boolean {
  const isStaffName = ({ key }: Token): boolean => staffKeys.has(key);
  const words = takeTokens(
    start.previous,
    5,
    (token) => isStaffName(token) || NAME_CONJUNCTIONS.hasWord(token),
    'previous',
  );
  const isJoined = words.some(NAME_CONJUNCTIONS.hasWord) || /^ ?[,/&+] ?$/.test(start.gap);
  return isJoined && words.some(isStaffName);
}

function isProbablyStaff(
  { start, first, last, titles }: NameCandidate,
  known: KnownNames,
): boolean {
  const isSubject = start === last && last.next?.gap === ' ' && /^\p{Ll}/u.test(last.next.text);
  const couldBeSignature =
    !isSubject && !start.field && (start.isCellStart || start.gap.includes(':'));
  const isAttribution =
    titles.length > 0 && start.gap.endsWith('(') && known.patientTokens.length > 0;
  return (
    isAttribution ||
    (known.isPatientFound && (couldBeSignature || titles.length > 0)) ||
    STAFF_PREPOSITIONS.hasWord(start.previous) ||
    (COMPANION_PREPOSITIONS.hasWord(start.previous) && !titles.some(SURGEON_HONORIFICS.hasWord)) ||
    isInitial(first) ||
    known.staffKeys.has(last.key)
  );
}

/** Matches `Xiaoming Zhao is a 54-year-old`, in which neither word is a known name. */
function isDescribedAsPatient(name: NameCandidate): boolean {
  const isSubject = !isClinicalTerm(name) || name.last.next?.key === 'is';
  const isUnknownWord = isUnlistedWord(name.first) && !isAbbreviation(name.first);
  const couldBePerson =
    hasHonorific(name) ||
    hasNameShape(name) ||
    (isUnknownWord &&
      PERSONAL_DESCRIPTION.test(joinTokens(takeTokens(name.last, 3, () => true)))) ||
    (name.tokens.length === 2 && isSubject);
  return couldBePerson && precedesPatientCue(name);
}

function isDescribedAsRelative(name: NameCandidate): boolean {
  return precedesRelationship(name) && (isPerson(name) || name.tokens.every(isPossibleProperNoun));
}

/** Ordered from the strongest evidence to the weakest. The first rule that applies decides. */
const ROLE_RULES: [NamePredicate, NameRole][] = [
  [isLabeledPatient, 'patient'],
  [startsPatientLine, 'patient'],
  [hasStaffTitle, 'staff'],
  [followsPatientCue, 'probablePatient'],
  [(name, known) => !known.isPatientFound && startsInlineSticker(name), 'patient'],
  [isDescribedAsRelative, 'probablePatient'],
  [({ first }) => first.field?.kind === 'staff', 'staff'],
  [hasLayHonorific, 'probablePatient'],
  [isDativeObject, 'probablePatient'],
  [isNonPerson, 'unknown'],
  [isOnPatientSticker, 'patient'],
  [followsStaffCue, 'staff'],
  [(name) => hasHonorific(name) && adjoinsActivityVerb(name), 'unknown'],
  [isDescribedAsPatient, 'probablePatient'],
  [isClinicalTerm, 'unknown'],
  [(name) => isPerson(name) && precedesStaffCue(name), 'staff'],
  [continuesStaffList, 'staff'],
  [(name, known) => adjoinsActivityVerb(name) || isProbablyStaff(name, known), 'unknown'],
  [isPerson, 'probablePatient'],
  [isStandaloneName, 'probablePatient'],
];

/**
 * Sets `Token.isStaffName` and returns the tokens that name the patient or a relative.
 * `isPatientFound` is true when an earlier redaction has already replaced the patient's name.
 */
export function classifyNames(candidates: NameCandidate[], isPatientFound: boolean): Token[] {
  const known: KnownNames = {
    isPatientFound,
    patientTokens: [],
    staffKeys: new Set(),
  };
  for (const name of candidates) {
    const role = ROLE_RULES.find(([applies]) => applies(name, known))?.[1];
    if (role === 'patient') known.isPatientFound = true;
    if (role === 'patient' || role === 'probablePatient') known.patientTokens.push(...name.tokens);
    if (role !== 'staff') continue;
    for (const token of name.tokens) {
      token.isStaffName = true;
      if (!isInitial(token)) known.staffKeys.add(token.key);
    }
  }
  return known.patientTokens;
}
