import { hasCue } from '../../lexicon/cues';
import type { PhraseMention } from '../../mentions/clinical/findPhrases';
import type { AnnotatedDocument } from '../../mentions/findMentions';
import { listStems } from '../../morphology/stems';
import { startsSentenceOrValue } from '../../span';
import { hasType, includesType, isTitleCase, type Token } from '../../token';
import { isProcedureHead, isProse } from '../../wordClasses';
import { hasTitleTerm } from '../procedureRecord';
import { listPrecedingWords } from './phraseContext';
import { isUnknownLabelValue } from './phrasePosition';
import { isStatedAsPerformed } from './procedureStatus';
import { COMMON_CUES, listPhraseEvidence, type CueTable, type PhraseEvidence } from './scoreByCues';

interface ProcedureEvidence extends PhraseEvidence {
  heads: Token[];
  isFirst: boolean;
  isPerformed: boolean;
  /** Another phrase, such as the title, has the same head. */
  isRepeated: boolean;
  /** A condition in the text shares a word with the phrase, usually the organ. */
  matchesCondition: boolean;
  /** The title is that of a document that records no procedure. */
  hasOtherTitle: boolean;
}

export const PROCEDURE_CUES: CueTable<ProcedureEvidence> = {
  ...COMMON_CUES,
  anyPhrase: [-5, () => true],
  statedAsPerformed: [5, ({ isPerformed }) => isPerformed],
  afterTime: [
    3,
    ({ document, phrase }) => document.reservedIndexes.get(phrase.start - 1) === 'time',
  ],
  aboutThisCase: [
    2,
    ({ sentence, label }) =>
      includesType(sentence, 'today', 'firstPerson', 'firstPersonAuxiliary', 'conclusion') ||
      hasType(label, 'conclusion'),
  ],
  verbInClause: [
    3,
    ({ document, phrase }) =>
      includesType(listPrecedingWords(document, phrase), 'performed', 'operator'),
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
      isTitleCase(first) && !startsSentenceOrValue(document.tokens, phrase.start),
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
      hasType(introducer, 'preposition', 'at') &&
      !first?.startsBlock &&
      !hasCue(introducer, 'genitiveMarker'),
  ],

  noCondition: [
    -8,
    ({ document, isPerformed }) => document.conditions.length === 0 && !isPerformed,
  ],
  otherDocument: [-5, ({ hasOtherTitle }) => hasOtherTitle],
};

function countStems(phrases: PhraseMention[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const stem of phrases.flatMap(({ words }) => listStems(words)))
    counts.set(stem, (counts.get(stem) ?? 0) + 1);
  return counts;
}

export function listProcedureEvidence(
  document: AnnotatedDocument,
  phrases: PhraseMention[],
): ProcedureEvidence[] {
  const stemCounts = countStems(phrases);
  const conditionStemCounts = countStems(document.conditions);

  const hasOtherTitle = hasTitleTerm(document, 'otherDocument');
  return listPhraseEvidence(document, phrases).map((evidence, index) => {
    const { words } = evidence.phrase;
    const heads = words.filter(isProcedureHead);
    const isRepeated = listStems(heads).some((stem) => (stemCounts.get(stem) ?? 0) > 1);
    const matchesCondition = listStems(words).some((stem) => conditionStemCounts.has(stem));
    return {
      ...evidence,
      heads,
      isFirst: index === 0,
      isPerformed: isStatedAsPerformed(document, evidence.phrase),
      isRepeated,
      matchesCondition,
      hasOtherTitle,
    };
  });
}
