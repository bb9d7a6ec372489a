import { containsCueWord, hasCue } from '../../../lexicon/cues';
import type { AnnotatedDocument } from '../../../mentions/findMentions';
import { createPerson, isTitle, type PersonMention } from '../../../mentions/people/personNames';
import type { SourceDocument } from '../../../pairs/findPairs';
import { indexSpans, skipBackward, skipForward, sliceSpan } from '../../../span';
import { hasType, isCapitalizedUnknownWord, isUnknownWord, type Token } from '../../../token';
import { isCorrection } from '../../spokenCorrections';
import { getDuty, getRank, type Assignment } from '../duty';
import {
  findComplementIndex,
  findFirstTeamMember,
  isDutyWord,
  isTrailingFirstPerson,
} from './dutyCues';
import { findSubject, type SearchState, type Subject } from './dutySubjects';

const MAX_RETRACTION_LENGTH = 8;
const MAX_OBJECT_DISTANCE = 14;

/** The verb in "robil som prvú asistenciu" states no duty of its own, nor does "operating time". */
function statesDuty({ tokens, labelsByIndex }: SourceDocument, index: number): boolean {
  const label = labelsByIndex.get(index)?.label;
  // The value of "Team" or "Provedeno" can be running text.
  const isListed =
    label?.category === 'staff' &&
    (index < label.end || !['team', 'performed'].includes(getDuty(label) ?? ''));
  if (!isDutyWord(tokens[index]) || isListed) return false;
  const complement = tokens[findComplementIndex(tokens, index)];
  const isLightVerb = getDuty(tokens[index]) === 'performed' && hasType(complement, 'dutyNoun');
  return !isLightVerb && !hasType(tokens[index + 1], 'time');
}

/** "Narkózu viedol dr. Kos", but "pôrod viedla dr. Malá". */
function leadsAnaesthesia(tokens: Token[], index: number): boolean {
  if (!hasCue(tokens[index], 'leadingVerb')) return false;
  // A remark or a relative pronoun can separate the verb from its object.
  const followsAside =
    tokens[index - 1]?.key === ')' || hasCue(tokens[index - 1], 'relativePronoun');
  const start = skipBackward(
    tokens,
    index,
    MAX_OBJECT_DISTANCE,
    ({ key }) => key !== '.' && (key !== ',' || followsAside),
  );
  return tokens.slice(start, index).some((token) => containsCueWord(token, 'anaesthesia'));
}

/** "first assistant", "asistoval som ako prvý". */
function findRank(tokens: Token[], cueIndex: number): number | undefined {
  const nearby = sliceSpan(tokens, {
    start: cueIndex - 1,
    end: findComplementIndex(tokens, cueIndex),
  });
  return getRank(nearby.find((token) => token.isOrdinal));
}

/** Returns the index after "operoval som to ja" or "operatér ja". */
function skipOwnPronouns(tokens: Token[], cueIndex: number, subject: Subject | undefined): number {
  const next = tokens[cueIndex + 1];
  if (subject === 'speaker' && isTrailingFirstPerson(next)) return cueIndex + 2;
  if (!hasType(next, 'firstPersonAuxiliary')) return cueIndex + 1;
  return skipForward(
    tokens,
    cueIndex + 2,
    2,
    (token, index) =>
      hasCue(token, 'objectPronoun') ||
      (hasType(token, 'firstPerson') && !hasType(tokens[index + 1], 'firstPersonAuxiliary')),
  );
}

/** Follows "Dr Dawson, no, not Dawson, Dr Rahman" to the name that the speaker means. */
function resolveCorrectedName(
  { document, peopleByIndex }: SearchState,
  person: PersonMention,
): PersonMention {
  const { tokens } = document;
  const surname = tokens[person.end - 1]?.key;
  const index = skipForward(
    tokens,
    person.end,
    10,
    (token) =>
      token.key === surname || !(isTitle(token) || isUnknownWord(token) || isDutyWord(token)),
  );
  const isBareName =
    isCapitalizedUnknownWord(tokens[index]) && !document.reservedIndexes.has(index);
  const next = isBareName
    ? createPerson(document, { start: index, end: index + 1 })
    : peopleByIndex.get(index);
  return next && isCorrection(document, person, next) ? next : person;
}

/** "Operoval jsem, teda ne, operoval doktor Vaculík" retracts the first statement. */
function isRetracted(
  document: SourceDocument,
  assignment: Assignment,
  next: Assignment | undefined,
): boolean {
  return (
    next?.duty === assignment.duty &&
    (next.name === undefined) !== (assignment.name === undefined) &&
    next.start - assignment.end <= MAX_RETRACTION_LENGTH &&
    isCorrection(document, assignment, next)
  );
}

function describeSubject(
  subject: Subject | undefined,
): Pick<Assignment, 'name' | 'words' | 'speaker'> {
  if (typeof subject === 'object') return { name: subject.name, words: subject.words };
  if (subject === 'unnamed') return {};
  return { speaker: subject ? 'stated' : 'implied' };
}

/** Returns who each duty word in running text refers to: "operoval primár Vlk", "I assisted". */
export function findStatedDuties(document: AnnotatedDocument): Assignment[] {
  const { tokens } = document;
  const state: SearchState = {
    document,
    peopleByIndex: indexSpans(document.people),
    consumedEnd: 0,
  };
  const assignments = tokens.flatMap((token, start): Assignment[] => {
    const operator =
      hasCue(token, 'operatorAbbreviation') && findFirstTeamMember(tokens, start + 1);
    if (operator)
      return [{ ...createPerson(document, operator), duty: 'operator', source: 'sentence' }];
    const duty = leadsAnaesthesia(tokens, start) ? 'anaesthetist' : getDuty(token);
    if (!duty || start < state.consumedEnd || !statesDuty(document, start)) return [];
    const found = findSubject(state, start);
    const subject = typeof found === 'object' ? resolveCorrectedName(state, found) : found;
    state.consumedEnd = Math.max(
      skipOwnPronouns(tokens, start, subject),
      typeof subject === 'object' ? subject.end : 0,
    );
    return [
      {
        start,
        end: start + 1,
        duty,
        rank: findRank(tokens, start),
        source: 'sentence',
        ...describeSubject(subject),
      },
    ];
  });
  return assignments.filter(
    (assignment, index) => !isRetracted(document, assignment, assignments[index + 1]),
  );
}
