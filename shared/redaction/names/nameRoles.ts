import { isTitleCase, readTokens, type NameRole } from '../parsing/tokens';
import { isInitial, isUnknownWord } from '../parsing/wordClasses';
import { isInPatientBlock, precedesIdentifier } from './identifierEvidence';
import type { NameCandidate } from './nameCandidates';
import { hasHonorific, hasNameShape, isFullName, isPlausibleFullName } from './nameShapes';
import { followsSalutation } from './patientEvidence';
import {
  EVIDENCE_RULES,
  FALLBACK_RULES,
  OWN_NAME_PREDICATES,
  isLabelledPatient,
  type KnownNames,
} from './roleRules';
import {
  continuesStaffList,
  followsOperatorCue,
  followsStaffCue,
  hasStaffTitle,
  isStaffLogin,
  precedesStaffCue,
} from './staffEvidence';
import { isInstitutionName } from './termEvidence';

const MAX_LABEL_DISTANCE = 8;

function assignRole({ tokens }: NameCandidate, role: NameRole): void {
  for (const token of tokens) token.nameRole = role;
}

function applyEvidenceRules(name: NameCandidate, known: KnownNames): void {
  const [predicate, role] = EVIDENCE_RULES.find(([applies]) => applies(name, known)) ?? [];
  if (!predicate || !role) return;
  assignRole(name, role);
  const words = name.tokens.filter((token) => !isInitial(token));
  if (role === 'staff') {
    known.isOperatorFound ||= followsOperatorCue(name);
    for (const { key } of words) known.staffKeys.add(key);
  }
  // A heading or a label beside a number must not pass for the patient.
  if (role !== 'patient' || !(words.some(isUnknownWord) || name.titles.length > 0)) return;
  const isComplete =
    predicate === isLabelledPatient ||
    hasNameShape(name) ||
    (isPlausibleFullName(name) && (words.some(isTitleCase) || precedesIdentifier(name)));
  const isOwnName = OWN_NAME_PREDICATES.includes(predicate);
  known.isLayPersonFound ||= isComplete || !isOwnName;
  known.isPatientFound ||= isComplete && isOwnName;
}

/** Returns true when a title, or a cue on its own line, shows a colleague or an institution. */
function isAttributed(name: NameCandidate, known: KnownNames): boolean {
  const { start, last } = name;
  if (hasStaffTitle(name) || isInstitutionName(name) || precedesStaffCue(name)) return true;
  // Some labels are ambiguous: `RESIDENT: Otis Quill  MEDICARE ID: …`.
  const precedesPatientLabel = readTokens(last.next, MAX_LABEL_DISTANCE).some(
    ({ label }) => label?.kind === 'id' || label?.kind === 'birthDate',
  );
  const ownsIdentifiers =
    precedesPatientLabel && !known.isLayPersonFound && !followsOperatorCue(name);
  if (start.isLineStart || ownsIdentifiers) return false;
  return (
    followsStaffCue(name) || start.previous?.label?.kind === 'staff' || continuesStaffList(name)
  );
}

/**
 * Returns the likeliest patient when no rule has found one: a name beside the identifiers, or else
 * the user of a portal or the addressee of a letter, who can be a doctor.
 */
function findUnrecognizedPatient(
  candidates: NameCandidate[],
  known: KnownNames,
): NameCandidate | undefined {
  const patient = candidates.find((name) =>
    name.first.nameRole === 'patient'
      ? isFullName(name)
      : isInPatientBlock(name) && !isAttributed(name, known),
  );
  const isAddressee = (name: NameCandidate): boolean =>
    !known.isLayPersonFound && followsSalutation(name);
  return patient ?? candidates.find((name) => isStaffLogin(name) || isAddressee(name));
}

/**
 * Sets `Token.nameRole`. `isPatientFound` is true when an earlier redaction has already replaced
 * the patient's name.
 */
export function assignNameRoles(candidates: NameCandidate[], isPatientFound: boolean): void {
  const known: KnownNames = {
    isPatientFound,
    isLayPersonFound: isPatientFound,
    isOperatorFound: false,
    staffKeys: new Set(),
  };
  for (const name of candidates) applyEvidenceRules(name, known);
  const patient = known.isPatientFound ? undefined : findUnrecognizedPatient(candidates, known);
  if (patient) assignRole(patient, 'patient');
  known.isLayPersonFound ||= patient !== undefined && isFullName(patient);
  for (const name of candidates.filter(({ first }) => !first.nameRole)) {
    const role = FALLBACK_RULES.find(([applies]) => applies(name, known))?.[1] ?? 'unexplained';
    known.isLayPersonFound ||= role === 'patient' && (isFullName(name) || hasHonorific(name));
    assignRole(name, role);
  }
}
