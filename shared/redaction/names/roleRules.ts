import { hasNonPatientLabel } from '../parsing/fields';
import { findAdjacentIdentifier, precedesBirthData } from '../parsing/neighbours';
import { fillsItem } from '../parsing/phrases';
import { isLowerCase, type NameRole } from '../parsing/tokens';
import { FUNCTION_WORDS } from '../vocabulary/commonWords';
import { PERSONAL_PREDICATES } from '../vocabulary/people';
import {
  isNearIdentifier,
  isPersonalIdentifier,
  isSubjectOfBirthDate,
  precedesIdentifier,
  startsMisplacedSticker,
} from './identifierEvidence';
import type { NameCandidate } from './nameCandidates';
import {
  hasHonorific,
  hasNameShape,
  hasRegistryFormat,
  isFullName,
  isPerson,
  isStandaloneName,
} from './nameShapes';
import {
  followsPatientCue,
  hasLayHonorific,
  isDativeObject,
  isDescribedAsPatient,
  isDescribedAsRelative,
  isNameFieldValue,
  isTitledRelative,
} from './patientEvidence';
import {
  adjoinsActivityVerb,
  completesStaffName,
  continuesStaffList,
  followsAmbiguousRole,
  followsSignatureLabel,
  followsStaffCue,
  followsStaffPreposition,
  followsVerb,
  hasStaffTitle,
  isAmongStaff,
  isSignature,
  isStaffLogin,
  isTitledSurgeon,
  isWrappedStaffSurname,
  precedesMedicalTitle,
  precedesStaffCue,
  startsWithInitial,
} from './staffEvidence';
import {
  continuesClinicalField,
  isCapitalizedByPosition,
  isClinicalTerm,
  isEponymUse,
  isInClinicalPhrase,
  isInstitutionName,
  isModifier,
  isUnknownLabel,
} from './termEvidence';

/** What the names that already have a role have established. */
export interface KnownNames {
  /** True once a label or a sticker has given the patient's name. */
  isPatientFound: boolean;
  /** True once any evidence has given the name of the patient or of a relative. */
  isLayPersonFound: boolean;
  /** Once the operator is named, no name without evidence has to stay. */
  isOperatorFound: boolean;
  staffKeys: Set<string>;
}

type NamePredicate = (name: NameCandidate, known: KnownNames) => boolean;
type RoleRule = [NamePredicate, NameRole];

/** The patient can be a doctor, but a later `Name: Dr …` belongs to a signature. */
export function isLabelledPatient(name: NameCandidate, { isPatientFound }: KnownNames): boolean {
  return isNameFieldValue(name) && (!hasStaffTitle(name) || !isPatientFound);
}

/** Outranks a title or an empty label at the end of the line above. */
function startsPatientLine(name: NameCandidate, { isPatientFound }: KnownNames): boolean {
  const { start, first, last } = name;
  if (isPatientFound) return first.isLineStart && precedesBirthData(last);
  if (first.isLineStart) return precedesIdentifier(name);
  const startsLine = start.isLineStart && hasHonorific(name) && !hasStaffTitle(name);
  return startsLine && isPersonalIdentifier(findAdjacentIdentifier(last, 'next', 1));
}

function startsFirstSticker(name: NameCandidate, { isPatientFound }: KnownNames): boolean {
  return !isPatientFound && startsMisplacedSticker(name);
}

function isOnPatientSticker(name: NameCandidate, { isPatientFound }: KnownNames): boolean {
  if (isClinicalTerm(name)) return false;
  const isPlausible = !isPatientFound || hasNameShape(name);
  // After the patient's name, one more word before a number is its label.
  if (precedesIdentifier(name))
    return isPlausible || name.start !== name.last || name.last.next?.gap !== ' ';
  return isPlausible && isNearIdentifier(name) && !precedesStaffCue(name);
}

/** Once the patient is known, another `Mr` is a surgeon, unless he does what a patient does. */
function isOtherTitledPerson(name: NameCandidate, known: KnownNames): boolean {
  const { start, last, titles } = name;
  if (titles.length === 0 || PERSONAL_PREDICATES.hasPhraseStartingAt(last.next)) return false;
  const isObject =
    isLowerCase(start.previous) && start.gap === ' ' && !FUNCTION_WORDS.hasWord(start.previous);
  const standsAlone = fillsItem(start, last);
  return (
    (known.isPatientFound && !(isObject && hasHonorific(name))) ||
    (known.isLayPersonFound && standsAlone)
  );
}

/** Once the patient is known, a name that starts a cell or a value is more likely a colleague's. */
function isPossibleSignature({ start, last }: NameCandidate, known: KnownNames): boolean {
  const isSubject = start === last && last.next?.gap === ' ' && isLowerCase(last.next);
  const isAmongWords = !start.isLineStart && start.previous?.type === 'word';
  const isValueStart =
    /:|\. ?\./.test(start.gap) || (start.isCellStart && (isAmongWords || !known.isOperatorFound));
  return known.isPatientFound && isValueStart && !isSubject && !start.field;
}

/** Restricts weak evidence against a person to texts that name the patient elsewhere. */
function requireKnownPatient(predicate: NamePredicate): NamePredicate {
  return (name, known) => (known.isLayPersonFound || !isPerson(name)) && predicate(name, known);
}

/** A name that one of these matches is the patient's own. */
export const OWN_NAME_PREDICATES = [
  isLabelledPatient,
  startsPatientLine,
  startsFirstSticker,
  isOnPatientSticker,
];

/** Rules on the words around a name, from the strongest to the weakest. The first match decides. */
export const EVIDENCE_RULES: RoleRule[] = [
  [isStaffLogin, 'probableStaff'],
  [isLabelledPatient, 'patient'],
  [startsPatientLine, 'patient'],
  [(name, known) => !known.isPatientFound && isSubjectOfBirthDate(name), 'patient'],
  [isTitledRelative, 'patient'],
  [hasStaffTitle, 'staff'],
  [(name, known) => known.isLayPersonFound && isTitledSurgeon(name), 'probableStaff'],
  [followsPatientCue, 'patient'],
  [startsFirstSticker, 'patient'],
  [isDescribedAsRelative, 'patient'],
  [followsSignatureLabel, 'probableStaff'],
  [({ first }) => first.field?.kind === 'staff', 'staff'],
  [hasLayHonorific, 'patient'],
  [(name, known) => known.isPatientFound && precedesMedicalTitle(name), 'probableStaff'],
  [isDativeObject, 'patient'],
  [({ first, last, titles }) => titles.length === 0 && isEponymUse(first, last), 'term'],
  [(name) => isInstitutionName(name) && !precedesIdentifier(name), 'doubtful'],
  [isOnPatientSticker, 'patient'],
  [followsStaffCue, 'staff'],
  [
    (name, known) => !known.isPatientFound && hasRegistryFormat(name) && !isInClinicalPhrase(name),
    'patient',
  ],
  [(name) => hasHonorific(name) && adjoinsActivityVerb(name), 'probableStaff'],
  [isDescribedAsPatient, 'patient'],
  [isClinicalTerm, 'doubtful'],
  [(name) => isPerson(name) && precedesStaffCue(name), 'staff'],
  [continuesStaffList, 'staff'],
];

/** Rules for the remaining names, which use what `EVIDENCE_RULES` have found in the whole text. */
export const FALLBACK_RULES: RoleRule[] = [
  [({ last }, { staffKeys }) => staffKeys.has(last.key), 'probableStaff'],
  [adjoinsActivityVerb, 'probableStaff'],
  [followsAmbiguousRole, 'probableStaff'],
  [(name, known) => known.isPatientFound && completesStaffName(name), 'probableStaff'],
  [
    (name, known) => followsStaffPreposition(name) && (isPerson(name) || !known.isOperatorFound),
    'probableStaff',
  ],
  [isOtherTitledPerson, 'doubtful'],
  [startsWithInitial, 'doubtful'],
  [requireKnownPatient(isAmongStaff), 'probableStaff'],
  [precedesStaffCue, 'probableStaff'],
  [(name) => !isPerson(name) && !hasNameShape(name) && isUnknownLabel(name), 'term'],
  [isPossibleSignature, 'doubtful'],
  [requireKnownPatient((name, known) => !known.isOperatorFound && isSignature(name)), 'doubtful'],
  [(name) => hasHonorific(name) || isFullName(name), 'patient'],
  [requireKnownPatient(isInClinicalPhrase), 'doubtful'],
  [
    (name, known) => !known.isLayPersonFound && (isPerson(name) || isStandaloneName(name)),
    'patient',
  ],
  [isWrappedStaffSurname, 'doubtful'],
  [followsVerb, 'probableStaff'],
  [({ first }) => hasNonPatientLabel(first), 'term'],
  [(name, known) => known.isLayPersonFound && isCapitalizedByPosition(name), 'doubtful'],
  [(name, known) => known.isLayPersonFound && continuesClinicalField(name), 'doubtful'],
  [isUnknownLabel, 'doubtful'],
  [isModifier, 'doubtful'],
];
