import type { AnnotatedDocument } from '../../mentions/findMentions';
import {
  STAFF_TYPES,
  type PersonMention,
  type PersonName,
} from '../../mentions/people/personNames';
import type { SourceDocument } from '../../pairs/findPairs';
import {
  containsSpan,
  findSentence,
  skipBackward,
  skipForward,
  sliceSpan,
  type Span,
} from '../../span';
import { hasType, includesType, isLowerCase, isUnknownWord, type Token } from '../../token';
import type { TermType } from '../../vocabulary/types';
import { hasEnding, isProse } from '../../wordClasses';
import type { ProcedureDocument } from '../types';
import { isNamed, type Assignment, type StaffDocument } from './duty';
import { countPeople, getSurname, isNonMedicalName } from './names';

type Signature = PersonName & Span;

const LETTERHEAD_LINE_COUNT = 3;
const FOOTER_LINE_COUNT = 4;
const MAX_SIGNATURE_LENGTH = 6;
const MIN_LOG_ENTRY_COUNT = 2;
const OTHER_DUTIES: TermType[] = [
  'otherStaff',
  'anaesthetist',
  'supervisor',
  'assistant',
  'observer',
];
/** Before a name, these say that the text is about that person, not by them. */
const REFERENCE_CUES: TermType[] = [
  ...OTHER_DUTIES,
  'otherParty',
  'countersignature',
  'seniorDoctor',
  'documentEvent',
  'otherEvent',
  'patient',
  'planned',
  'past',
  'stopWord',
];

/** Returns the other words of the sentence of `person`. A short cell is a sentence of its own. */
function getSurroundingWords(tokens: Token[], person: Span): [before: Token[], after: Token[]] {
  const { start, end } = findSentence(tokens, person);
  const cellEnd = skipForward(
    tokens,
    person.end,
    MAX_SIGNATURE_LENGTH + 1,
    ({ startsCell, key }) => !startsCell && key !== '/',
  );
  const startsCell = tokens[person.start]?.startsCell || tokens[person.start - 1]?.key === '/';
  return startsCell && cellEnd - person.end <= MAX_SIGNATURE_LENGTH
    ? [[], tokens.slice(person.end, cellEnd)]
    : [tokens.slice(start, person.start), tokens.slice(person.end, end)];
}

function isProseWord(word: Token | undefined): boolean {
  return isLowerCase(word) && !hasType(word, 'degree', ...STAFF_TYPES);
}

/** Returns whether `person` is named outside a sentence, and without a duty that excludes operating. */
function isStandaloneName(
  { tokens, labelsByIndex }: SourceDocument,
  person: PersonMention,
): boolean {
  const [before, after] = getSurroundingWords(tokens, person);
  const words = [...before, ...after];

  const isInSentence = isProse(words) || (after.at(-1)?.key === '.' && words.some(isProseWord));
  const isObject = person.isOblique || hasType(tokens[person.start - 1], 'preposition', 'reason');
  const isAddressee = before.some((word) => hasType(word, 'letter') && !hasType(word, 'closing'));
  const hasOtherDuty =
    [labelsByIndex.get(person.start)?.label, ...before].some(
      (cue) => hasType(cue, ...REFERENCE_CUES) && !hasType(cue, 'signature'),
    ) || includesType(after, ...OTHER_DUTIES, 'otherParty', 'nonMedicalDegree');
  return !isInSentence && !isObject && !isAddressee && !hasOtherDuty;
}

/** Returns the doctors that a report names on their own, as in a signature or a stamp. */
export function findStandaloneDoctors(document: StaffDocument): Signature[] {
  const { tokens, people, assignments } = document;
  // The job title below a signature says nothing about this procedure.
  const isJobTitle = ({ start, name }: Assignment): boolean =>
    tokens[start]?.startsCell === true &&
    tokens[skipBackward(tokens, start, 2, ({ kind }) => kind !== 'word') - 1]?.key ===
      getSurname(name);
  const otherSurnames = new Set(
    assignments
      .filter((assignment) => OTHER_DUTIES.includes(assignment.duty) && !isJobTitle(assignment))
      .map(({ name }) => getSurname(name)),
  );
  const labelled = assignments.filter(isNamed).filter(({ duty }) => duty === 'signature');
  return [...labelled, ...people.filter((person) => isStandaloneName(document, person))].filter(
    (doctor) => !isNonMedicalName(doctor) && !otherSurnames.has(getSurname(doctor.name)),
  );
}

/** "Needled by", "Punktovala": a verb outside the vocabulary that says what `doctor` did. */
export function followsAgentVerb(tokens: Token[], doctor: Span): boolean {
  const end = skipBackward(tokens, doctor.start, 1, ({ key }) => key === ':');
  if (tokens[end]?.startsLine) return false;
  const marker = hasType(tokens[end - 1], 'agentMarker') ? tokens[end - 1] : undefined;
  const verb = tokens[marker ? end - 2 : end - 1];
  return (
    marker?.startsCell === true ||
    hasType(verb, 'doctor', 'start', 'performed') ||
    (isUnknownWord(verb) && hasEnding(verb, 'thirdPersonVerb'))
  );
}

/** Returns the rest of the entry that holds `procedure`, if the document is a log of timed entries. */
function findLogEntry(
  { tokens, lines, reservedIndexes }: AnnotatedDocument,
  procedure: Span,
): Span | undefined {
  const entries = lines.filter(({ start }) =>
    ['date', 'time'].includes(reservedIndexes.get(start) ?? ''),
  );
  if (entries.length < MIN_LOG_ENTRY_COUNT || (entries[0]?.start ?? 0) > procedure.start)
    return undefined;
  return {
    start: procedure.end,
    end: entries.find(({ start }) => start > procedure.end)?.start ?? tokens.length,
  };
}

/** Returns the author's signature: the only one of `doctors` that remains as the criteria narrow. */
export function selectSignature(
  document: ProcedureDocument,
  doctors: Signature[],
): Signature | undefined {
  const { tokens, lines, procedure } = document;
  const logEntry = procedure && findLogEntry(document, procedure);
  const footer = lines[Math.max(Math.floor(lines.length / 2), lines.length - FOOTER_LINE_COUNT)];
  const bodyStart = Math.max(lines[LETTERHEAD_LINE_COUNT]?.start ?? 0, procedure?.start ?? 0);
  const isLabelled = (doctor: Signature): boolean => 'duty' in doctor;
  const isInLogEntry = (doctor: Span): boolean => containsSpan(logEntry, doctor);
  const isInFooter = (doctor: Signature): boolean =>
    isLabelled(doctor) || doctor.start >= (footer?.start ?? 0);
  // In a table, the column says what the doctor did.
  const isStamp = ({ start, end }: Span): boolean =>
    start >= bodyStart && (!tokens[end]?.startsCell || tokens[end].startsLine);
  const followsClosing = ({ start }: Span): boolean =>
    includesType(sliceSpan(tokens, { start: start - 2, end: start }), 'closing');
  const isCountersignature = (doctor: Signature): boolean =>
    [doctor.words, ...getSurroundingWords(tokens, doctor)]
      .flat()
      .some((word) => hasType(word, 'countersignature'));
  const criteria: ((doctor: Signature) => boolean)[] = [
    isInLogEntry,
    isInFooter,
    (doctor) => !isCountersignature(doctor),
    ({ start }) => tokens[start]?.startsCell === true,
    followsClosing,
    isLabelled,
  ];
  let signatures = doctors.filter((doctor) =>
    [isInLogEntry, isInFooter, isStamp].some((isMet) => isMet(doctor)),
  );
  for (const isMet of criteria) {
    if (signatures.some(isMet)) signatures = signatures.filter(isMet);
  }
  return countPeople(signatures) === 1 ? signatures[0] : undefined;
}
