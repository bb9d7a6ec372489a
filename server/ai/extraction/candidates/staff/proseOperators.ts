import type { Role } from '@shared/entry';
import { containsCueWord, hasCue } from '../../lexicon/cues';
import type { PersonMention } from '../../mentions/people/personNames';
import type { SourceDocument } from '../../pairs/findPairs';
import { containsSpan, findSentence, skipBackward, sliceSpan, type Span } from '../../span';
import {
  hasOpenParenthesis,
  hasType,
  includesType,
  isTitleCase,
  isUnknownWord,
  type Token,
} from '../../token';
import type { TermType } from '../../vocabulary/types';
import { hasEnding, isProcedureHead } from '../../wordClasses';
import type { Assignment, StaffDocument } from './duty';
import { hasFirstPersonSubject, isSpeakerName } from './firstPerson';

const SCORES = {
  agent: 0.8,
  companion: 0.72,
  procedureSentence: 0.68,
  step: 0.6,
  otherPerson: 0.4,
};
const MAX_REMARK_LENGTH = 6;
const MAX_LINK_COUNT = 3;
const MAX_AGENT_DISTANCE = 4;
const COLLEAGUE_CUES: TermType[] = [
  'companion',
  'assistant',
  'observer',
  'agentMarker',
  'seniorDoctor',
  'doctor',
];
const PROCEDURE_REFERENCES: TermType[] = [
  'stopWord',
  'narrative',
  'article',
  'procedure',
  'method',
];
const OTHER_AGENTS: TermType[] = ['title', 'anaesthetist', 'assistedBy', 'patient', 'otherStaff'];

/** Returns the word that introduces `person`: "with" in "with the Dr Cho". */
function findPersonIntroducer(tokens: Token[], person: Span): Token | undefined {
  const isSkipped = (token: Token): boolean =>
    hasType(token, 'copula', 'firstPersonAuxiliary') && !hasType(token, 'seniorDoctor');
  return tokens[skipBackward(tokens, person.start, MAX_LINK_COUNT, isSkipped) - 1];
}

function isIntroducedAsColleague(tokens: Token[], person: Span): boolean {
  return (
    hasType(findPersonIntroducer(tokens, person), ...COLLEAGUE_CUES) ||
    hasType(tokens[person.start - 2], 'assistant')
  );
}

/** Unless she is introduced as a colleague, "Mrs Hargreaves" may be the patient. */
function mayBePatient(tokens: Token[], person: Span): boolean {
  return hasType(tokens[person.start], 'civilTitle') && !isIntroducedAsColleague(tokens, person);
}

/** "Performed on 6 May by Dr Cho", "This was done by our registrar, Dr Cho". */
function isPassiveAgent(tokens: Token[], person: Span, isInProcedureSentence: boolean): boolean {
  const preceding = tokens.slice(findSentence(tokens, person).start, person.start);
  const precedesParticiple = (index: number): boolean =>
    hasType(preceding[index + 1], 'performed') && !hasType(preceding[index + 1], 'actionVerb');
  const clauseStart = preceding.findLastIndex(
    (word, index) =>
      hasType(word, 'conjunction') ||
      (isInProcedureSentence && word.key === ',' && precedesParticiple(index)),
  );
  const clause = preceding.slice(clauseStart + 1);
  const verbIndex = clause.findIndex((word) => hasType(word, 'performed'));
  return (
    verbIndex !== -1 &&
    clause.slice(0, verbIndex).every((word) => hasType(word, ...PROCEDURE_REFERENCES)) &&
    clause
      .slice(verbIndex)
      .slice(-MAX_AGENT_DISTANCE)
      .some((word) => hasType(word, 'agentMarker')) &&
    !includesType(clause, ...OTHER_AGENTS)
  );
}

/** In "V CA (dr. Malá) provedena kardioverze", the name annotates the anaesthesia. */
function annotatesOtherEvent(
  tokens: Token[],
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

/** Scores a `person` whom a report names in a sentence, but without a duty. */
export function scoreWrittenPerson(document: StaffDocument, person: PersonMention): number {
  const { tokens, labelsByIndex, procedure, procedureSentence } = document;
  const introducer = findPersonIntroducer(tokens, person);
  const isInProcedureSentence = containsSpan(procedureSentence, person);
  if (annotatesOtherEvent(tokens, person, procedure)) return 0;
  if (mayBePatient(tokens, person) && introducer?.key !== '(') return 0;
  // In "Once Dr Cho had given propofol I performed", the author operates.
  if (isInProcedureSentence && hasFirstPersonSubject(document)) return 0;
  const followsAbbreviation =
    hasCue(introducer, 'operatorAbbreviation') &&
    !person.isOblique &&
    !tokens[person.start]?.startsLine;
  if (followsAbbreviation || isPassiveAgent(tokens, person, isInProcedureSentence))
    return SCORES.agent;

  const isListed = labelsByIndex.get(person.start)?.label.category === 'staff';
  if (!isInProcedureSentence || isListed) return 0;
  // "provedena dr. Kosem"
  const isInstrumentalAgent =
    hasEnding(tokens[person.end - 1], 'instrumental') &&
    !hasType(tokens[person.start - 2], 'companion') &&
    !hasType(introducer, 'companion', 'doctor', 'otherStaff', 'documentEvent', 'planned');
  const isObject =
    (person.isOblique && !isInstrumentalAgent) ||
    hasType(introducer, 'preposition', 'offset', 'reason');
  return isObject ? SCORES.otherPerson : SCORES.procedureSentence;
}

/** Scores a `person` whom a speaker with another `role` than the operator's names without a duty. */
export function scoreSpokenPerson(
  document: SourceDocument,
  person: PersonMention,
  role: Role | undefined,
): number {
  if (mayBePatient(document.tokens, person)) return 0;
  if (!role || isSpeakerName(document, person)) return SCORES.otherPerson;
  return isIntroducedAsColleague(document.tokens, person) || person.isOblique
    ? SCORES.companion
    : SCORES.procedureSentence;
}

/** Returns whether `subject` is "The cholecystectomy", after a `sentence` that names one. */
function repeatsProcedure(tokens: Token[], subject: Token[], sentence: Span | undefined): boolean {
  const words =
    sentence && hasCue(subject[0], 'definiteArticle') ? sliceSpan(tokens, sentence) : [];
  return subject.some(
    (head) => isProcedureHead(head) && words.some(({ key }) => key.endsWith(head.key)),
  );
}

/** Returns the start of the words that can be the subject of `verb`. */
function findSubjectStart(tokens: Token[], verb: Span): number {
  // In merged columns, only its capital marks the start of "Done by".
  if (isTitleCase(tokens[verb.start])) return verb.start;
  const maxCount = verb.start - findSentence(tokens, verb).start;
  return skipBackward(tokens, verb.start, maxCount, ({ key }) => key !== ';');
}

/**
 * Returns the upper limit of the score of a duty that a report states in a sentence. "The
 * intubation was performed by Dr Cho" does not name the operator of the whole procedure.
 */
export function calculateScoreLimit(document: StaffDocument, assignment: Assignment): number {
  const { tokens, reservedIndexes, procedureSentence } = document;
  const { start, end, duty } = assignment;
  const isInProcedureSentence = containsSpan(procedureSentence, assignment);
  if (isInProcedureSentence && (duty === 'operator' || !hasType(tokens[start], 'actionVerb')))
    return 1;
  const clauseStart = findSubjectStart(tokens, assignment);
  const subject = tokens
    .slice(clauseStart, start)
    .filter(
      (_, offset) => !['person', 'label'].includes(reservedIndexes.get(clauseStart + offset) ?? ''),
    );
  const annotatesOtherProcedure =
    hasOpenParenthesis(subject) &&
    subject.some((word) => hasType(word, 'procedureName') && !hasType(word, 'ancillary'));
  if (annotatesOtherProcedure || includesType(subject, 'past', 'planned')) return 0;
  if (isInProcedureSentence) return SCORES.step;
  const refersToProcedure =
    [...subject, ...tokens.slice(end, end + 2)].some((word) =>
      hasType(word, 'procedure', 'method'),
    ) || repeatsProcedure(tokens, subject, procedureSentence);
  const isStep =
    duty === 'performed' &&
    start > clauseStart &&
    (subject.some(isUnknownWord) || !refersToProcedure);
  if (!isStep) return 1;
  const isPassive = tokens
    .slice(start, end + 1)
    .some((word) => containsCueWord(word, 'passiveMarker'));
  const hasOtherSubject = subject.some(
    (word) =>
      isPassive || isProcedureHead(word) || hasType(word, 'otherEvent', 'ancillary', 'narrative'),
  );
  return hasOtherSubject ? 0 : SCORES.step;
}
