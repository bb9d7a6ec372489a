import type { PhraseMention } from '../../mentions/clinical/findPhrases';
import { containsSpan, findSentence, type Span } from '../../span';
import {
  hasType,
  includesType,
  isIcdCode,
  isLowerCase,
  isUnknownWord,
  type Token,
} from '../../token';
import { isConditionHead, isProse } from '../../wordClasses';
import type { ProcedureDocument } from '../types';
import { COMMON_CUES, listPhraseEvidence, type CueTable, type PhraseEvidence } from './scoreByCues';

interface DiagnosisEvidence extends PhraseEvidence {
  heads: Token[];
  procedure: Span | undefined;
  isLastBeforeProcedure: boolean;
}

export const DIAGNOSIS_CUES: CueTable<DiagnosisEvidence> = {
  ...COMMON_CUES,
  anyPhrase: [-3, () => true],
  afterColon: [4, ({ previous }) => previous?.key === ':'],
  afterKeyword: [4, ({ introducer }) => hasType(introducer, 'diagnosis', 'indication')],
  postoperative: [8, ({ introducer }) => hasType(introducer, 'postoperative')],
  afterReason: [4, ({ introducer }) => hasType(introducer, 'reason')],
  reasonForProcedure: [
    5,
    ({ introducer, document, phrase, procedure }) =>
      hasType(introducer, 'reason') &&
      procedure !== undefined &&
      containsSpan(findSentence(document.tokens, phrase), procedure),
  ],
  // "ide o", "confirms"
  afterFinding: [
    3,
    ({ introducer }) =>
      hasType(introducer, 'presentation', 'imaging') && !hasType(introducer, 'preposition'),
  ],
  aboutAdmission: [3, ({ sentence }) => includesType(sentence, 'admission')],
  lastBeforeProcedure: [4, ({ isLastBeforeProcedure }) => isLastBeforeProcedure],
  icdCode: [3, ({ phrase }) => phrase.words.some(isIcdCode)],
  premodifier: [
    3,
    ({ phrase, heads }) =>
      phrase.words[0] !== heads[0] || heads.some(({ key }) => key.includes(' ')),
  ],
  bodyPart: [2, ({ phrase }) => includesType(phrase.words, 'modifier')],
  startMissing: [
    -2,
    ({ first, previous }) => isLowerCase(first) && (first?.startsBlock || isUnknownWord(previous)),
  ],
  beforeComma: [-2, ({ next }) => next?.key === ','],
  inCourse: [
    -2,
    ({ phrase, procedure, sentence }) =>
      phrase.start > (procedure?.start ?? Infinity) && isProse(sentence),
  ],
  general: [-2, ({ heads }) => heads.every((head) => hasType(head, 'genericTerm', 'incidental'))],
  otherField: [-3, ({ label }) => hasType(label, 'otherLabel', 'otherEvent', 'past')],

  historySection: [
    -20,
    ({ document, phrase, previous }) =>
      previous?.key === ':' && hasType(document.tokens[phrase.start - 2], 'historySection'),
  ],
  noProcedure: [-5, ({ procedure }) => !procedure],
  symptom: [
    -6,
    ({ heads }) =>
      heads.every((head) => hasType(head, 'symptom', 'genericTerm')) &&
      includesType(heads, 'symptom'),
  ],
};

export function listDiagnosisEvidence(
  document: ProcedureDocument,
  phrases: PhraseMention[],
): DiagnosisEvidence[] {
  const { procedure } = document;
  const lastBeforeProcedure = procedure && phrases.findLast(({ start }) => start < procedure.start);
  return listPhraseEvidence(document, phrases).map((evidence) => ({
    ...evidence,
    heads: evidence.phrase.words.filter(isConditionHead),
    procedure,
    isLastBeforeProcedure: evidence.phrase === lastBeforeProcedure,
  }));
}
