import type { Role } from '@shared/entry';
import { splitWords } from '@shared/text';
import type { Mentions } from '../mentions/findMentions';
import type { PersonMention } from '../mentions/people';
import type { SourceDocument } from '../pairs/findPairs';
import { hasType, isUnknownWord, skipBackward, sliceSpan, type Span } from '../token';
import type { Candidate } from '../types';
import { containsSpan, containsTerm, findSentence } from './context';
import { applyCorrections } from './corrections';
import type { Assignment, Duty } from './duty';

/** What the other fields say about who operated. */
export interface OperatorEvidence {
  assignments: Assignment[];
  role: Role | undefined;
  procedure: Span | undefined;
  isAnaesthetic: boolean;
}

const DUTY_SCORES: Record<Assignment['source'], Partial<Record<Duty, number>>> = {
  label: { operator: 0.95, performed: 0.9, doctor: 0.74, team: 0.7, signature: 0.64 },
  sentence: { operator: 0.85, performed: 0.8 },
};
/** The surgeon who is named on the record of a nerve block did not perform the block. */
const ANAESTHETIC_DUTY_SCORES: Partial<Record<Duty, number>> = {
  anaesthetist: 0.78,
  operator: 0.76,
};
const SCORES = {
  assistants: 0.85,
  ownName: 0.8,
  abbreviatedOperator: 0.8,
  companion: 0.72,
  procedureSentence: 0.68,
  otherPerson: 0.4,
};
const MAX_ASSISTANT_COUNT = 8;
const MAX_REMARK_LENGTH = 6;
const MAX_TEAM_LINE_DISTANCE = 2;

function toCandidate({ start, end, name }: PersonMention, score: number): Candidate<string> {
  return { start, end, value: name, score };
}

/** "Tu doktorka Jurčová", "surgeon myself, Dr Lindgren". */
function isSpeakerName({ tokens }: SourceDocument, person: PersonMention): boolean {
  const index = skipBackward(tokens, person.start, 1, (token) => token.key === ',') - 1;
  return (
    hasType(tokens[index], 'selfIntroduction', 'firstPerson') || tokens[person.end]?.key === 'here'
  );
}

function scorePersonWithoutDuty(
  document: SourceDocument,
  person: PersonMention,
  role: Role | undefined,
  sentence: Span | undefined,
): number {
  const { tokens, kind, labelsByIndex } = document;
  const introducer =
    tokens[
      skipBackward(
        tokens,
        person.start,
        3,
        (token) =>
          hasType(token, 'copula', 'firstPersonAuxiliary') && !hasType(token, 'seniorDoctor'),
      ) - 1
    ];
  const isIntroduced =
    hasType(
      introducer,
      'companion',
      'assistant',
      'observer',
      'agentMarker',
      'seniorDoctor',
      'doctor',
    ) || hasType(tokens[person.start - 2], 'assistant');
  const isAttribution = kind === 'scan' && introducer?.key === '(';
  // Without such a cue, "Mrs Hargreaves" may be the patient.
  if (hasType(tokens[person.start], 'civilTitle') && !isIntroduced && !isAttribution) return 0;
  if (kind === 'scan') {
    if (introducer?.key === 'op' && !person.isOblique && !tokens[person.start]?.startsLine)
      return SCORES.abbreviatedOperator;
    const isListed = labelsByIndex.get(person.start)?.label.category === 'staff';
    return containsSpan(sentence, person) && !isListed ? SCORES.procedureSentence : 0;
  }
  if (!role || isSpeakerName(document, person)) return SCORES.otherPerson;
  return isIntroduced || person.isOblique ? SCORES.companion : SCORES.procedureSentence;
}

/**
 * A signature names the operator only when it is the only one, on a form with no such field. A
 * letter must also report the procedure in the first person.
 */
function canUseSignature(
  document: SourceDocument,
  assignments: Assignment[],
  procedureSentence: Span | undefined,
): boolean {
  const names = new Set(
    assignments.filter(({ duty }) => duty === 'signature').map(({ name }) => name),
  );
  const hasOperatorField = document.pairs.some(
    ({ label }) =>
      label.category === 'staff' &&
      hasType(label, 'operator') &&
      document.tokens[label.end - 1]?.key === ':',
  );
  const isFirstPerson =
    procedureSentence !== undefined &&
    sliceSpan(document.tokens, procedureSentence).some((token) =>
      hasType(token, 'firstPerson', 'firstPersonAuxiliary', 'pluralAuxiliary'),
    );
  return (
    names.size === 1 && !hasOperatorField && (isFirstPerson || !containsTerm(document, 'letter'))
  );
}

/** "The intubation was performed by Dr Cho" does not name the operator of the whole procedure. */
function isAboutStep(
  { tokens, kind }: SourceDocument,
  mentions: Mentions,
  assignment: Assignment,
  procedureSentence: Span | undefined,
): boolean {
  if (
    kind !== 'scan' ||
    assignment.source !== 'sentence' ||
    containsSpan(procedureSentence, assignment)
  )
    return false;
  const maxCount = assignment.start - findSentence(tokens, assignment).start;
  const start = skipBackward(tokens, assignment.start, maxCount, ({ key }) => key !== ';');
  const subject = tokens
    .slice(start, assignment.start)
    .filter((_, offset) => mentions.reservedIndexes.get(start + offset) !== 'person');
  if (subject.some((word) => hasType(word, 'past'))) return true;
  const namesProcedure = [...subject, ...tokens.slice(assignment.end, assignment.end + 2)].some(
    (word) => hasType(word, 'procedure', 'method'),
  );
  return (
    assignment.duty === 'performed' &&
    assignment.start > start &&
    (subject.some(isUnknownWord) || !namesProcedure)
  );
}

/** In "V CA (dr. Malá) provedena kardioverze", the name annotates the anaesthesia. */
function annotatesOtherEvent(
  { tokens }: SourceDocument,
  { start }: Span,
  procedure: Span | undefined,
): boolean {
  const remarkStart = skipBackward(
    tokens,
    start,
    MAX_REMARK_LENGTH,
    ({ key }) => key !== '(' && key !== ')',
  );
  return tokens[remarkStart - 1]?.key === '(' && start < (procedure?.start ?? 0);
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

export function collectOperators(
  document: SourceDocument,
  mentions: Mentions,
  evidence: OperatorEvidence,
): Candidate<string>[] {
  const { assignments, role, procedure, isAnaesthetic } = evidence;
  const assignedNames = new Set(assignments.map(({ name }) => name));
  const people = mentions.people.filter(({ name }) => !assignedNames.has(name));
  if (role === 'operator') {
    return people
      .filter((person) => isSpeakerName(document, person))
      .map((person) => toCandidate(person, SCORES.ownName));
  }

  const sentence =
    procedure && findSentence(document.tokens, { ...procedure, end: procedure.start + 1 });
  // The ward doctor writes and signs a discharge summary.
  const excludedDuties: Duty[] = containsTerm(document, 'dischargeSummary')
    ? ['doctor', 'signature']
    : [];
  if (!canUseSignature(document, assignments, sentence)) excludedDuties.push('signature');
  const isUnreliable = hasConflictingOperators(document, assignments);
  const assigned = assignments
    .filter((assignment) => !isAboutStep(document, mentions, assignment, sentence))
    .flatMap(({ start, end, name, duty, source }) => {
      const score =
        (isAnaesthetic ? ANAESTHETIC_DUTY_SCORES[duty] : undefined) ?? DUTY_SCORES[source][duty];
      return name && score && !excludedDuties.includes(duty)
        ? [{ start, end, value: name, score, isUnreliable }]
        : [];
    });
  const unassigned = people
    .filter((person) => !annotatesOtherEvent(document, person, procedure))
    .map((person) => toCandidate(person, scorePersonWithoutDuty(document, person, role, sentence)));
  return [...applyCorrections(document, assigned), ...applyCorrections(document, unassigned)];
}

/** Returns one candidate: the named assistants by rank, then in the order of the text. */
export function collectAssistants(assignments: Assignment[]): Candidate<string[]>[] {
  const assistants = assignments
    .filter(({ duty, name }) => duty === 'assistant' && name)
    .toSorted((first, second) => (first.rank ?? 1) - (second.rank ?? 1));
  const [first] = assistants;
  if (!first) return [];
  const names = new Set(
    assistants.filter(({ source }) => source === first.source).flatMap(({ name }) => name ?? []),
  );
  return [
    {
      start: first.start,
      end: first.end,
      value: [...names].slice(0, MAX_ASSISTANT_COUNT),
      score: SCORES.assistants,
    },
  ];
}
