import type { Role } from '@shared/entry';
import { splitWords } from '@shared/text';
import type { Mentions } from '../mentions/findMentions';
import type { PersonMention } from '../mentions/people';
import type { SourceDocument } from '../pairs/findPairs';
import {
  hasOpenParenthesis,
  hasType,
  isLowerCase,
  isUnknownWord,
  skipBackward,
  sliceSpan,
  type Span,
  type Token,
} from '../token';
import type { Candidate } from '../types';
import { containsSpan, containsTerm, findSentence } from './context';
import { applyCorrections } from './corrections';
import type { Assignment, Duty } from './duty';
import { isProcedureHead } from '../mentions/phraseBounds';
import { findSoleDoctor } from './soleDoctor';
import {
  getSurname,
  isFirstPersonAccount,
  hasOperatorField,
  selectSignature,
  isNonMedicalName,
  hasFirstPersonSubject,
} from './signatures';

/** What the other fields say about who operated. */
export interface OperatorEvidence {
  assignments: Assignment[];
  role: Role | undefined;
  procedure: Span | undefined;
  isAnaesthetic: boolean;
}

const DUTY_SCORES: Record<Assignment['source'], Partial<Record<Duty, number>>> = {
  label: {
    operator: 0.95,
    performed: 0.9,
    doctor: 0.74,
    team: 0.7,
    signature: 0.64,
    documentEvent: 0.62,
  },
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

  narrator: 0.63,
  soleDoctor: 0.61,
  step: 0.6,
  otherPerson: 0.4,
};
/** A nurse or an engineer is the operator only when a label says so and no doctor is named. */

const NON_MEDICAL_PENALTY = 0.28;
/** One word, or capitals without a title, may be the text of a neighbouring cell. */
const BARE_NAME_PENALTY = 0.06;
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

/** Matches the `words` before the name in "Performed on 6 May by" and "This was done by our registrar,". */
function isAgentOfProcedure(words: Token[]): boolean {
  const verbIndex = words.findIndex((word) => hasType(word, 'performed'));
  return (
    verbIndex !== -1 &&
    words
      .slice(0, verbIndex)
      .every((word) => hasType(word, 'stopWord', 'narrative', 'article', 'procedure', 'method')) &&
    words
      .slice(verbIndex)
      .slice(-4)
      .some((word) => hasType(word, 'agentMarker')) &&
    !words.some((word) =>
      hasType(word, 'title', 'anaesthetist', 'assistedBy', 'patient', 'otherStaff'),
    )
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
    const preceding = tokens.slice(findSentence(tokens, person).start, person.start);
    if (
      isAgentOfProcedure(
        preceding.slice(
          preceding.findLastIndex(
            (word, index) =>
              hasType(word, 'conjunction') ||
              (word.key === ',' &&
                hasType(preceding[index + 1], 'performed') &&
                !hasType(preceding[index + 1], 'actionVerb') &&
                containsSpan(sentence, person)),
          ) + 1,
        ),
      )
    )
      return SCORES.abbreviatedOperator;
    if (
      !containsSpan(sentence, person) ||
      isListed ||
      (hasType(introducer, 'companion') &&
        introducer?.key === 'with' &&
        isLowerCase(tokens[person.end]) &&
        !hasType(tokens[person.end], 'preposition', 'reason'))
    )
      return 0;
    const isInstrumental =
      /(?:[oe]m|ym|ou)$/.test(tokens[person.end - 1]?.key ?? '') &&
      !hasType(introducer, 'companion');
    return (person.isOblique && !isInstrumental) ||
      hasType(introducer, 'preposition', 'offset', 'reason')
      ? SCORES.otherPerson
      : SCORES.procedureSentence;
  }
  if (!role || isSpeakerName(document, person)) return SCORES.otherPerson;
  return isIntroduced || person.isOblique ? SCORES.companion : SCORES.procedureSentence;
}

/** "The intubation was performed by Dr Cho" does not name the operator of the whole procedure. */
function getMaxScore(
  { tokens, kind }: SourceDocument,
  mentions: Mentions,
  assignment: Assignment,
  procedureSentence: Span | undefined,
): number {
  if (kind !== 'scan' || assignment.source !== 'sentence') return 1;
  const isInProcedureSentence = containsSpan(procedureSentence, assignment);
  if (
    isInProcedureSentence &&
    (assignment.duty === 'operator' || !hasType(tokens[assignment.start], 'actionVerb'))
  )
    return 1;
  const maxCount = assignment.start - findSentence(tokens, assignment).start;
  const start = skipBackward(tokens, assignment.start, maxCount, ({ key }) => key !== ';');
  const subject = tokens
    .slice(start, assignment.start)
    .filter(
      (_, offset) =>
        !['person', 'label'].includes(mentions.reservedIndexes.get(start + offset) ?? ''),
    );
  const annotatesOtherProcedure =
    hasOpenParenthesis(subject) && subject.some((word) => hasType(word, 'procedureName'));
  if (annotatesOtherProcedure || subject.some((word) => hasType(word, 'past', 'planned'))) return 0;
  if (isInProcedureSentence) return SCORES.step;
  const namesProcedure = [...subject, ...tokens.slice(assignment.end, assignment.end + 2)].some(
    (word) =>
      hasType(word, 'procedure', 'method') ||
      (isProcedureHead(word) &&
        subject[0]?.text === 'The' &&
        procedureSentence !== undefined &&
        sliceSpan(tokens, procedureSentence).some(({ key }) => key.endsWith(word.key))),
  );
  const isStep =
    assignment.duty === 'performed' &&
    assignment.start > start &&
    (subject.some(isUnknownWord) || !namesProcedure);
  if (!isStep) return 1;
  const hasOtherSubject = subject.some(
    (word) =>
      isProcedureHead(word) ||
      hasType(word, 'otherEvent', 'ancillary', 'narrative') ||
      hasType(tokens[assignment.end], 'agentMarker') ||
      / by$/.test(tokens[assignment.start]?.key ?? ''),
  );
  return hasOtherSubject ? 0 : SCORES.step;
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
  return (
    tokens[remarkStart - 1]?.key === '(' &&
    (start < (procedure?.start ?? 0) ||
      hasType(tokens[remarkStart - 2], 'underAnaesthesia', 'anaesthetist'))
  );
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

function calculateNamePenalty({ kind }: SourceDocument, name: string, score: number): number {
  if (isNonMedicalName(name)) return NON_MEDICAL_PENALTY;
  return kind === 'scan' && score > SCORES.assistants && /^\S+$|^[\p{Lu} ]+$/u.test(name)
    ? BARE_NAME_PENALTY
    : 0;
}

export function collectOperators(
  document: SourceDocument,
  mentions: Mentions,
  evidence: OperatorEvidence,
): Candidate<string>[] {
  const { assignments, role, procedure, isAnaesthetic } = evidence;
  const assignedSurnames = new Set(assignments.map(({ name }) => getSurname(name)));
  const people = mentions.people.filter(({ name }) => !assignedSurnames.has(getSurname(name)));
  if (role === 'operator') {
    return people
      .filter((person) => isSpeakerName(document, person))
      .map((person) => toCandidate(person, SCORES.ownName));
  }

  const sentence =
    procedure && findSentence(document.tokens, { ...procedure, end: procedure.start + 1 });
  const isFirstPerson = document.kind === 'scan' && isFirstPersonAccount(document, sentence);
  // The ward doctor writes and signs a discharge summary.
  const isWardReport = containsTerm(document, 'dischargeSummary') && !isFirstPerson;
  const excludedDuties: Duty[] = isWardReport ? ['doctor'] : [];
  if (isWardReport || hasOperatorField(document)) excludedDuties.push('signature');
  const signature = selectSignature(document, assignments);
  if (!isFirstPerson) excludedDuties.push('documentEvent');
  const isUnreliable = hasConflictingOperators(document, assignments);
  const assigned = assignments.flatMap((assignment) => {
    const { start, end, name, duty, source } = assignment;
    const dutyScore =
      (isAnaesthetic ? ANAESTHETIC_DUTY_SCORES[duty] : undefined) ?? DUTY_SCORES[source][duty];
    if (
      !name ||
      !dutyScore ||
      excludedDuties.includes(duty) ||
      (duty === 'signature' && assignment !== signature)
    )
      return [];
    const score = Math.min(dutyScore, getMaxScore(document, mentions, assignment, sentence));
    return [
      {
        start,
        end,
        value: name,
        score: score - calculateNamePenalty(document, name, score),
        isUnreliable,
      },
    ];
  });
  const narrators = isFirstPerson
    ? mentions.people.filter((person) => isSpeakerName(document, person))
    : [];
  const soleDoctor =
    document.kind === 'scan' && !excludedDuties.includes('signature')
      ? findSoleDoctor(document, people, procedure)
      : undefined;
  const unassigned = people
    .filter((person) => !annotatesOtherEvent(document, person, procedure))
    // In "Once Dr Cho had given propofol I performed", the author operates.
    .filter(
      (person) => !containsSpan(sentence, person) || !hasFirstPersonSubject(document, procedure),
    )
    .map((person) => toCandidate(person, scorePersonWithoutDuty(document, person, role, sentence)));
  return [
    ...applyCorrections(document, assigned),
    ...applyCorrections(document, unassigned),
    ...narrators.map((person) => toCandidate(person, SCORES.narrator)),
    ...(soleDoctor ? [toCandidate(soleDoctor, SCORES.soleDoctor)] : []),
  ];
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
