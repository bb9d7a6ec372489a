import { MIN_CONFIDENCE } from '@shared/draft';
import type { PhraseMention } from '../../mentions/clinical/findPhrases';
import type { AnnotatedDocument } from '../../mentions/findMentions';
import type { Label } from '../../pairs/label';
import { selectBest } from '../../rankCandidates';
import { findSentence, sliceSpan } from '../../span';
import { hasType, includesType, isUnknownWord, type Token } from '../../token';
import type { Candidate } from '../../types';
import { isProse } from '../../wordClasses';
import { findPhraseIntroducer, toCandidate } from './phraseContext';
import { isHeading, isStandalonePhrase } from './phrasePosition';

/** A printed phrase that no label identifies, with the text around it. */
export interface PhraseEvidence {
  document: AnnotatedDocument;
  phrase: PhraseMention;
  wordCount: number;
  isLongest: boolean;
  first: Token | undefined;
  previous: Token | undefined;
  next: Token | undefined;
  introducer: Token | undefined;
  label: Label | undefined;
  sentence: Token[];
}

/** The points that each named cue adds to a phrase. A phrase needs zero points to fill a field. */
export type CueTable<Evidence> = Record<
  string,
  [points: number, holds: (evidence: Evidence) => boolean]
>;

const POINT_SCORE = 0.006;
/** Below the score of a label that names its field. */
const MAX_CUE_SCORE = 0.77;
/** With a smaller margin over a different phrase, the best one is unreliable. */
const MIN_POINT_MARGIN = 2;

/** The cues that count alike for a procedure and for a diagnosis. */
export const COMMON_CUES: CueTable<PhraseEvidence> = {
  threeWords: [3, ({ wordCount }) => wordCount >= 3],
  side: [3, ({ phrase }) => includesType(phrase.words, 'laterality')],
  standalone: [3, ({ document, phrase }) => isStandalonePhrase(document, phrase)],
  heading: [2, ({ document, phrase }) => isHeading(document, phrase)],
  longest: [2, ({ isLongest }) => isLongest],
  truncated: [
    -2,
    ({ next }) =>
      !next?.startsBlock && (isUnknownWord(next) || hasType(next, 'conjunction', 'offset')),
  ],
  quantity: [
    -2,
    ({ phrase, next }) =>
      [...phrase.words, next].some((word) => word?.kind === 'number' && !word.startsCell),
  ],
  laterListItem: [-3, ({ previous }) => /^(?:,|[2-9]\.)$/.test(previous?.text ?? '')],
  singleWord: [-4, ({ wordCount, isLongest }) => wordCount === 1 && !isLongest],
  letterhead: [-8, ({ sentence }) => includesType(sentence, 'institution') && !isProse(sentence)],
};

export function listPhraseEvidence(
  document: AnnotatedDocument,
  phrases: PhraseMention[],
): PhraseEvidence[] {
  const { tokens, labelsByIndex } = document;
  const maxLength = phrases.reduce((max, { wording }) => Math.max(max, wording.length), 0);
  return phrases.map((phrase) => ({
    document,
    phrase,
    wordCount: phrase.wording.split(' ').length,
    isLongest: phrase.wording.length === maxLength,
    first: tokens[phrase.start],
    previous: tokens[phrase.start - 1],
    next: tokens[phrase.end],
    introducer: findPhraseIntroducer(tokens, phrase),
    label: labelsByIndex.get(phrase.start)?.label,
    sentence: sliceSpan(tokens, findSentence(tokens, phrase)),
  }));
}

function isSameName(first: string, second: string): boolean {
  const [firstKey, secondKey] = [first.toLowerCase(), second.toLowerCase()];
  return firstKey.includes(secondKey) || secondKey.includes(firstKey);
}

/** Scores each phrase by the sum of its `cues`.  */
export function scoreByCues<Evidence extends PhraseEvidence>(
  cues: CueTable<Evidence>,
  evidenceList: Evidence[],
): Candidate<string>[] {
  const candidates = evidenceList.map((evidence) => {
    const points = Object.values(cues).reduce(
      (sum, [cuePoints, holds]) => sum + (holds(evidence) ? cuePoints : 0),
      0,
    );
    const score = Math.min(MAX_CUE_SCORE, MIN_CONFIDENCE + points * POINT_SCORE);
    return { ...toCandidate(evidence.phrase, score), points };
  });
  const best = selectBest(candidates);
  const isUnreliable = candidates.some(
    ({ value, points }) =>
      best && best.points - points < MIN_POINT_MARGIN && !isSameName(value, best.value),
  );
  return candidates.map((candidate) => ({ ...candidate, isUnreliable }));
}
