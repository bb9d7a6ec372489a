import type { Role } from '@shared/entry';
import { PLACEHOLDERS } from '@shared/redaction';
import { splitWords } from '@shared/text';
import { isTitle, type PersonMention, type PersonName } from '../../mentions/people/personNames';
import { getValueTokens, type SourceDocument } from '../../pairs/findPairs';
import { containsSpan, findSentence, sliceSpan, type Span } from '../../span';
import { hasType, includesType } from '../../token';
import type { Candidate } from '../../types';
import { isProcedureHead } from '../../wordClasses';
import { applyCorrections } from '../spokenCorrections';
import type { ProcedureDocument } from '../types';
import { isNamed, type Assignment, type Duty, type StaffDocument } from './duty';
import { isFirstPersonAccount, isSpeakerName } from './firstPerson';
import { findOperatorByInitials } from './initials';
import { completeName, countPeople, getSurname, isNonMedicalName } from './names';
import { calculateScoreLimit, scoreSpokenPerson, scoreWrittenPerson } from './proseOperators';
import { findStandaloneDoctors, followsAgentVerb, selectSignature } from './signatures';

const STATED_OPERATOR_SCORE = 0.85;
const DUTY_SCORES: Record<Assignment['source'], Partial<Record<Duty, number>>> = {
  label: {
    operator: 0.95,
    performed: 0.9,
    examiner: 0.88,
    doctor: 0.74,
    team: 0.7,
    documentEvent: 0.62,
  },
  sentence: { operator: STATED_OPERATOR_SCORE, performed: 0.8 },
};
/** The surgeon who is named on the record of a nerve block did not perform the block. */
const ANAESTHETIC_DUTY_SCORES: Partial<Record<Duty, number>> = {
  anaesthetist: 0.78,
  operator: 0.76,
};
const SCORES = {
  amendment: 0.96,
  ownName: 0.8,
  narrator: 0.75,
  initials: 0.7,
  signature: 0.64,
  agentVerb: 0.61,
};
/** A nurse or an engineer is the operator only when a label says so and no doctor is named. */
const NON_MEDICAL_PENALTY = 0.28;
/** One word, or capitals without a title, may be the text of a neighbouring cell. */
const BARE_NAME_PENALTY = 0.06;
const MAX_AMENDMENT_LENGTH = 30;
const MAX_TEAM_LINE_DISTANCE = 2;

type ScoredName = PersonName & Span & { score: number; isUnreliable?: boolean };

function scoreNames(score: number, ...people: ((PersonName & Span) | undefined)[]): ScoredName[] {
  return people.flatMap((person) => (person ? { ...person, score } : []));
}

/** Returns whether operator labels in separate parts of a form name different people. */
function hasConflictingOperators({ tokens }: SourceDocument, assignments: Assignment[]): boolean {
  const [first, second] = assignments.filter(
    ({ duty, source }) => duty === 'operator' && source === 'label',
  );
  const [firstLabel, secondLabel] = [first, second].map(
    (span) => span && sliceSpan(tokens, span).find((token) => hasType(token, 'operator')),
  );
  if (!firstLabel || firstLabel.key !== secondLabel?.key) return false;
  const [words = [], otherWords = []] = [first, second].map((assignment) =>
    splitWords(assignment?.name ?? ''),
  );
  const isSamePerson =
    words.includes(otherWords.at(-1) ?? '') || otherWords.includes(words.at(-1) ?? '');
  return (
    !isSamePerson && Math.abs(secondLabel.lineIndex - firstLabel.lineIndex) > MAX_TEAM_LINE_DISTANCE
  );
}

/** A form whose operator field holds something other than a name is not signed in place of it. */
function hasFilledOperatorField({ tokens, pairs }: SourceDocument): boolean {
  return pairs.some((pair) => {
    if (pair.label.category !== 'staff' || !hasType(pair.label, 'operator')) return false;
    const value = getValueTokens(tokens, pair);
    if (includesType(value, 'firstPerson', 'signatureReference')) return false;
    return tokens[pair.label.end - 1]?.key === ':'
      ? value.length > 0
      : pair.label.isDelimited && value.some(({ text }) => text === PLACEHOLDERS.name);
  });
}

function calculateNamePenalty({ kind }: SourceDocument, person: PersonName, score: number): number {
  if (isNonMedicalName(person)) return NON_MEDICAL_PENALTY;
  const isBareName = /^\S+$|^[\p{Lu} ]+$/u.test(person.name) && !person.words.some(isTitle);
  return kind === 'scan' && score > STATED_OPERATOR_SCORE && isBareName ? BARE_NAME_PENALTY : 0;
}

function isAnaestheticProcedure({ tokens, procedure }: ProcedureDocument): boolean {
  const words = procedure ? sliceSpan(tokens, procedure) : [];
  const head = words.find((word) => isProcedureHead(word) && !hasType(word, 'procedure'));
  return hasType(head, 'anaestheticProcedure');
}

function scoreAssignments(document: StaffDocument, assignments: Assignment[]): ScoredName[] {
  const isAnaesthetic = isAnaestheticProcedure(document);
  const isUnreliable = hasConflictingOperators(document, assignments);
  const amendmentIndex = document.tokens.findIndex((token) => hasType(token, 'clericalError'));
  return assignments.filter(isNamed).flatMap((assignment) => {
    const { duty, source } = assignment;
    const dutyScore =
      (isAnaesthetic ? ANAESTHETIC_DUTY_SCORES[duty] : undefined) ?? DUTY_SCORES[source][duty];
    if (!dutyScore) return [];
    const isWrittenSentence = document.kind === 'scan' && source === 'sentence';
    const maxScore = isWrittenSentence ? calculateScoreLimit(document, assignment) : 1;
    const isAmendment =
      amendmentIndex !== -1 &&
      dutyScore >= SCORES.ownName &&
      containsSpan(
        { start: amendmentIndex, end: amendmentIndex + MAX_AMENDMENT_LENGTH },
        assignment,
      );
    const score = Math.min(isAmendment ? SCORES.amendment : dutyScore, maxScore);
    return {
      ...assignment,
      score: score - calculateNamePenalty(document, assignment, score),
      isUnreliable: isUnreliable && !isAmendment,
    };
  });
}

function listUnassignedPeople({ people, assignments }: StaffDocument): PersonMention[] {
  const assignedSurnames = new Set(assignments.map(({ name }) => getSurname(name)));
  return people.filter(({ name }) => !assignedSurnames.has(getSurname(name)));
}

function scoreReportNames(document: StaffDocument): ScoredName[] {
  const { assignments, procedure } = document;
  const narrator = document.people.find(
    (person) =>
      isSpeakerName(document, person) && !hasType(person.words[0], 'civilTitle', 'otherStaff'),
  );
  const isFirstPerson = isFirstPersonAccount(document);
  // The ward doctor writes and signs a discharge summary.
  const isSummary = includesType(document.tokens, 'dischargeSummary');
  const isWardReport = isSummary && !isFirstPerson;
  const isSignedByOperator = !isWardReport && !hasFilledOperatorField(document);
  const isSoleAuthor =
    countPeople(document.people) === 1 && includesType(document.tokens, 'authorship');
  const eligible = assignments.filter(
    ({ duty }) =>
      (duty !== 'doctor' || !isWardReport) &&
      (duty !== 'documentEvent' || isFirstPerson || (isSignedByOperator && isSoleAuthor)),
  );
  const doctors = findStandaloneDoctors(document);

  const author = selectSignature(document, doctors) ?? narrator;
  const agent =
    procedure &&
    doctors.find(
      (doctor) =>
        followsAgentVerb(document.tokens, doctor) ||
        doctor.start === procedure.end ||
        (isFirstPerson && doctor.start === 0),
    );
  return [
    ...scoreAssignments(document, eligible),
    ...listUnassignedPeople(document).map((person) => ({
      ...person,
      score: scoreWrittenPerson(document, person),
    })),
    ...scoreNames(SCORES.narrator, isSummary ? undefined : narrator),
    ...scoreNames(SCORES.initials, findOperatorByInitials(document)),
    ...(isSignedByOperator
      ? [...scoreNames(SCORES.signature, author), ...scoreNames(SCORES.agentVerb, agent)]
      : []),
  ];
}

/** Returns separate lists, because a spoken correction replaces only a name of its own list. */
function scoreDictatedNames(document: StaffDocument, role: Role | undefined): ScoredName[][] {
  const unassigned = listUnassignedPeople(document);
  if (role === 'operator') {
    const speaker = unassigned.find((person) => isSpeakerName(document, person));
    return [scoreNames(SCORES.ownName, speaker)];
  }
  return [
    scoreAssignments(document, document.assignments),
    unassigned.map((person) => ({ ...person, score: scoreSpokenPerson(document, person, role) })),
  ];
}

function toNameCandidate({ start, end, name, score, isUnreliable }: ScoredName): Candidate<string> {
  return { start, end, value: name, score, isUnreliable };
}

export function collectOperators(
  procedureDocument: ProcedureDocument,
  assignments: Assignment[],
  role: Role | undefined,
): Candidate<string>[] {
  const { tokens, procedure } = procedureDocument;
  const procedureSentence =
    procedure && findSentence(tokens, { ...procedure, end: procedure.start + 1 });
  const document = { ...procedureDocument, assignments, procedureSentence };
  if (document.kind === 'voice')
    return scoreDictatedNames(document, role).flatMap((names) =>
      applyCorrections(document, names.map(toNameCandidate)),
    );
  const [best, ...others] = scoreReportNames(document).toSorted(
    (first, second) => second.score - first.score || first.start - second.start,
  );
  return best
    ? [{ ...best, name: completeName(document, best) }, ...others].map(toNameCandidate)
    : [];
}
