import type { Mentions } from '../mentions/findMentions';
import type { SourceDocument } from '../pairs/findPairs';
import { hasType, indexSpans, skipForward, type Token } from '../token';
import { getDuty, getRank, type Assignment } from './duty';
import {
  findSubject,
  isDutyWord,
  isLink,
  resolveCorrectedName,
  type SearchState,
  type Subject,
} from './dutySubjects';

const MAX_COMPLEMENT_DISTANCE = 5;

function findComplementIndex(tokens: Token[], cueIndex: number): number {
  return skipForward(
    tokens,
    cueIndex + 1,
    MAX_COMPLEMENT_DISTANCE,
    (token) => isLink(token) || hasType(token, 'firstPersonAuxiliary'),
  );
}

/** The verb in "robil som prvú asistenciu" states no duty of its own, nor does "operating time". */
function statesDuty({ tokens, labelsByIndex }: SourceDocument, index: number): boolean {
  if (!isDutyWord(tokens[index]) || labelsByIndex.get(index)?.label.category === 'staff')
    return false;
  const complement = tokens[findComplementIndex(tokens, index)];
  const isLightVerb = getDuty(tokens[index]) === 'performed' && hasType(complement, 'dutyNoun');
  return !isLightVerb && !hasType(tokens[index + 1], 'time');
}

/** "first assistant", "asistoval som ako prvý". */
function findRank(tokens: Token[], cueIndex: number): number | undefined {
  const nearby = tokens.slice(Math.max(0, cueIndex - 1), findComplementIndex(tokens, cueIndex));
  return getRank(nearby.find((token) => token.isOrdinal));
}

/** Returns the index after "operoval som to ja". */
function skipOwnPronouns(tokens: Token[], cueIndex: number): number {
  if (!hasType(tokens[cueIndex + 1], 'firstPersonAuxiliary')) return cueIndex + 1;
  return skipForward(
    tokens,
    cueIndex + 2,
    2,
    (token, index) =>
      token.key === 'to' ||
      (hasType(token, 'firstPerson') && !hasType(tokens[index + 1], 'firstPersonAuxiliary')),
  );
}

function describeSubject(subject: Subject | undefined): Pick<Assignment, 'name' | 'speaker'> {
  if (typeof subject === 'object') return { name: subject.name };
  if (subject === 'unnamed') return {};
  return { speaker: subject ? 'stated' : 'implied' };
}

/** Returns who each duty word in running text refers to: "operoval primár Vlk", "I assisted". */
export function findStatedDuties(document: SourceDocument, mentions: Mentions): Assignment[] {
  const { tokens } = document;
  const state: SearchState = {
    document,
    mentions,
    peopleByIndex: indexSpans(mentions.people),
    claimedEnd: 0,
  };
  return tokens.flatMap((token, start): Assignment[] => {
    const duty = getDuty(token);
    if (!duty || start < state.claimedEnd || !statesDuty(document, start)) return [];
    const found = findSubject(state, start);
    const subject = typeof found === 'object' ? resolveCorrectedName(state, found) : found;
    state.claimedEnd = Math.max(
      skipOwnPronouns(tokens, start),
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
}
