import type { PhraseMention } from '../../mentions/clinical/findPhrases';
import { isProcedureHead } from '../../mentions/clinical/phraseWords';
import type { Mentions } from '../../mentions/findMentions';
import type { SourceDocument } from '../../pairs/findPairs';
import { isProse } from '../../pairs/valueItems';
import { hasType, includesType, isSentenceStart, type Token } from '../../token';
import { hasTitleTerm } from '../procedureRecord';
import { listPrecedingWords } from './phraseContext';
import { isUnknownLabelValue } from './phrasePosition';
import { isStatedAsPerformed } from './procedureStatus';
import { COMMON_CUES, listEvidence, type CueTable, type PhraseEvidence } from './scoreByCues';

interface ProcedureEvidence extends PhraseEvidence {
  heads: Token[];
  isFirst: boolean;
  isPerformed: boolean;
  /** Another phrase, such as the title, has the same head. */
  isRepeated: boolean;
  /** A condition in the text shares a word with the phrase, usually the organ. */
  matchesCondition: boolean;

  hasOtherTitle: boolean;
}

const STEM_LENGTH = 6;
const MIN_STEM_LENGTH = 3;

export const PROCEDURE_CUES: CueTable<ProcedureEvidence> = {
  ...COMMON_CUES,
  anyPhrase: [-5, () => true],
  statedAsPerformed: [5, ({ isPerformed }) => isPerformed],
  afterTime: [
    3,
    ({ mentions, phrase }) => mentions.reservedIndexes.get(phrase.start - 1) === 'time',
  ],
  aboutThisCase: [
    2,
    ({ sentence, label }) =>
      includesType(sentence, 'today', 'firstPerson', 'firstPersonAuxiliary', 'conclusion') ||
      hasType(label, 'conclusion'),
  ],
  verbInClause: [
    3,
    ({ document, mentions, phrase }) =>
      includesType(listPrecedingWords(document, mentions, phrase), 'performed', 'operator'),
  ],
  objectOfVerb: [
    4,
    ({ introducer }) => hasType(introducer, 'performed') && !hasType(introducer, 'actionVerb'),
  ],
  reasonInSentence: [
    3,
    ({ sentence }) => includesType(sentence, 'reason') && includesType(sentence, 'condition'),
  ],
  unknownLabel: [4, ({ document, phrase }) => isUnknownLabelValue(document, phrase)],
  procedureLabel: [
    4,
    ({ label, introducer }) =>
      label?.category === 'procedure' || hasType(introducer, 'procedure', 'method'),
  ],
  capitalInSentence: [
    2,
    ({ document, phrase, first }) =>
      /^\p{Lu}\p{Ll}/u.test(first?.text ?? '') && !isSentenceStart(document.tokens, phrase.start),
  ],
  fiveWords: [3, ({ wordCount }) => wordCount >= 5],
  compoundName: [2, ({ heads }) => heads.some(({ key }) => key.includes(' '))],
  endsCell: [2, ({ next }) => next?.startsCell ?? true],
  first: [2, ({ isFirst }) => isFirst],
  repeated: [2, ({ isRepeated }) => isRepeated],
  matchesCondition: [2, ({ matchesCondition }) => matchesCondition],
  besidePatientData: [-2, ({ sentence }) => sentence.some(({ kind }) => kind === 'placeholder')],
  inProse: [-2, ({ sentence }) => isProse(sentence)],
  onlyAction: [-3, ({ heads }) => !includesType(heads, 'procedureName', 'anaestheticProcedure')],
  accessory: [-3, ({ heads }) => hasType(heads[0], 'step', 'ancillary', 'anaestheticProcedure')],
  // "HSIL z biopsie" gives the source of the diagnosis.
  afterPreposition: [
    -5,
    ({ introducer, first }) =>
      hasType(introducer, 'preposition', 'at') && !first?.startsBlock && introducer?.key !== 'of',
  ],

  noCondition: [
    -8,
    ({ mentions, isPerformed }) => mentions.conditions.length === 0 && !isPerformed,
  ],
  otherDocument: [-5, ({ hasOtherTitle }) => hasOtherTitle],
};

/** Returns the distinct beginnings of the content `words`, which all their case forms share. */
function listStems(words: Token[]): string[] {
  const keys = words
    .filter((word) => !hasType(word, 'laterality', 'preposition', 'conjunction', 'article'))
    .flatMap(({ key }) => key.split(' '))
    .filter((key) => key.length >= MIN_STEM_LENGTH);
  return [...new Set(keys.map((key) => key.slice(0, STEM_LENGTH)))];
}

function countStems(phrases: PhraseMention[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const stem of phrases.flatMap(({ words }) => listStems(words)))
    counts.set(stem, (counts.get(stem) ?? 0) + 1);
  return counts;
}

export function listProcedureEvidence(
  document: SourceDocument,
  mentions: Mentions,
  phrases: PhraseMention[],
): ProcedureEvidence[] {
  const stemCounts = countStems(phrases);
  const conditionStemCounts = countStems(mentions.conditions);

  const hasOtherTitle = hasTitleTerm(document, 'otherDocument');
  return listEvidence(document, mentions, phrases).map((evidence, index) => {
    const { words } = evidence.phrase;
    const heads = words.filter(isProcedureHead);
    const isRepeated = listStems(heads).some((stem) => (stemCounts.get(stem) ?? 0) > 1);
    const matchesCondition = listStems(words).some((stem) => conditionStemCounts.has(stem));
    return {
      ...evidence,
      heads,
      isFirst: index === 0,
      isPerformed: isStatedAsPerformed(document, mentions, evidence.phrase),
      isRepeated,
      matchesCondition,
      hasOtherTitle,
    };
  });
}
