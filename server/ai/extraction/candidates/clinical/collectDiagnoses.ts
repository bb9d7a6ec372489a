import { TEXT_LIMITS } from '@shared/entry';
import { capitalizeText } from '@shared/text';
import type { PhraseMention } from '../../mentions/clinical/findPhrases';
import type { AnnotatedDocument } from '../../mentions/findMentions';
import { DIAGNOSIS_LABEL_TYPES, type Label } from '../../pairs/label';
import { joinItems } from '../../pairs/valueItems';
import { sliceSpan, type Span } from '../../span';
import { hasType, includesType, isIcdCode, type Token } from '../../token';
import type { Candidate } from '../../types';
import { isConditionHead, isProcedureHead } from '../../wordClasses';
import { applyCorrections } from '../spokenCorrections';
import type { ProcedureDocument } from '../types';
import { DIAGNOSIS_CUES, listDiagnosisEvidence } from './diagnosisCues';
import { findTreatedConditions, findUnknownConditions } from './impliedConditions';
import { isOtherLabel, readClinicalItems, refersToPrecedingValue } from './labelledValues';
import {
  findPhraseIntroducer,
  isGenericPhrase,
  listPrecedingWords,
  toCandidate,
} from './phraseContext';
import { scoreByCues } from './scoreByCues';

const SCORES = {
  postoperativeLabel: 0.97,
  operativeLabel: 0.95,
  conclusionLabel: 0.93,
  label: 0.92,
  preoperativeLabel: 0.88,
  indicationLabel: 0.85,
  reasonForProcedure: 0.82,
  reason: 0.76,
  complaintLabel: 0.73,
  unknownReason: 0.72,
  presentation: 0.7,
  spokenMention: 0.68,
  otherLabel: 0.65,
  treatedCondition: 0.62,
  incidental: 0.61,
  narrativeMention: 0.4,
  none: 0,
};
/** Further from the procedure, a speaker is describing its course. */
const MAX_SPOKEN_DISTANCE = 45;
const MAX_REASON_DISTANCE = 3;
/** Puts "diagnosis" in a printed sentence below every label of a diagnosis. */
const INLINE_LABEL_PENALTY = 0.13;

function scoreDiagnosisLabel(label: Pick<Label, 'types'>): number {
  if (hasType(label, 'preoperative')) return SCORES.preoperativeLabel;
  if (hasType(label, 'diagnosis')) {
    if (hasType(label, 'postoperative')) return SCORES.postoperativeLabel;
    return hasType(label, 'procedure') ? SCORES.operativeLabel : SCORES.label;
  }
  if (hasType(label, 'postoperative')) return SCORES.label;
  if (hasType(label, 'indication')) return SCORES.indicationLabel;
  return hasType(label, 'complaint') ? SCORES.complaintLabel : SCORES.conclusionLabel;
}

/** Returns whether a conclusion names the disease, rather than the outcome: "Well, no haematoma". */
function namesDisease(value: Token[]): boolean {
  const namesBodyPart = includesType(value, 'modifier');
  const index = value.findIndex(
    (token) =>
      isIcdCode(token) ||
      (isConditionHead(token) && (namesBodyPart || !hasType(token, 'genericTerm'))),
  );
  const preceding = value.slice(0, Math.max(0, index));
  // In "nephrectomy for a tumour", the diagnosis is the phrase after "for".
  const isReason = includesType(preceding, 'reason') && preceding.some(isProcedureHead);
  return index !== -1 && !isReason && !includesType(preceding, 'negation');
}

function scoreLabelledValue(label: Label, value: Token[]): number {
  const [first] = value;
  // "dx." at the start of a wrapped line is "dexter".
  const isSide = hasType(label, 'laterality') && first?.kind === 'number';
  if (isSide || hasType(label, 'secondary', 'past')) return SCORES.narrativeMention;
  if (value.length === 1 && isIcdCode(first)) return SCORES.otherLabel;
  if (!hasType(label, 'diagnosis', 'indication', 'preoperative', 'postoperative')) {
    if (namesDisease(value)) return scoreDiagnosisLabel(label);
    const isOutcome =
      value.length === 1 || includesType(value, 'procedureName', 'procedure', 'emptyValue');
    return isOutcome || !label.isDelimited ? SCORES.none : SCORES.otherLabel;
  }
  if (value.some((token) => isConditionHead(token) || isIcdCode(token)))
    return scoreDiagnosisLabel(label);
  if (!label.isDelimited && !hasType(label, 'diagnosis')) return SCORES.none;
  const isStrayWord = value.length === 1 && /^\p{L}\p{Ll}{1,4}$/u.test(first?.text ?? '');
  if (isStrayWord || first?.key === '(' || isOtherLabel(value)) return SCORES.narrativeMention;
  return label.hasUnknownWord ? SCORES.otherLabel : scoreDiagnosisLabel(label);
}

function collectLabelledDiagnoses(document: AnnotatedDocument): Candidate<string>[] {
  return document.pairs
    .filter(
      (pair) => pair.label.category === 'diagnosis' && !refersToPrecedingValue(document, pair),
    )
    .flatMap((pair) => {
      const items = readClinicalItems(document, pair, isConditionHead);
      const { start, end } = pair.label;
      // In a coded list, the other diseases of the patient follow the main diagnosis.
      const isCodedList = items.every(([first]) => isIcdCode(first) && first?.startsLine === true);
      const value = capitalizeText(
        joinItems(isCodedList ? items.slice(0, 1) : items, TEXT_LIMITS.diagnosis),
      );
      return items.length > 0
        ? [{ start, end, value, score: scoreLabelledValue(pair.label, items.flat()) }]
        : [];
    });
}

function scoreSpokenDiagnosis(introducer: Token | undefined, words: Token[]): number {
  if (hasType(introducer, 'offset')) return SCORES.narrativeMention;
  if (hasType(introducer, 'reason')) return SCORES.reason;
  if (hasType(words.find(isConditionHead), 'incidental')) return SCORES.incidental;
  return hasType(introducer, 'presentation') ? SCORES.presentation : SCORES.spokenMention;
}

/** Returns the last words before `phrase`, past the comma of a transcript's "diagnosis, hernia". */
function listCueWords(document: AnnotatedDocument, phrase: Span): Token[] {
  return findPhraseIntroducer(document.tokens, phrase)?.key === ','
    ? sliceSpan(document.tokens, { start: phrase.start - 2, end: phrase.start })
    : listPrecedingWords(document, phrase).slice(-3);
}

/** Returns whether `phrase` is denied, past, secondary, or too general to be a diagnosis. */
function isExcluded(document: AnnotatedDocument, phrase: PhraseMention): boolean {
  const introducer = findPhraseIntroducer(document.tokens, phrase);
  return (
    (isGenericPhrase(phrase) && !hasType(introducer, 'reason', 'diagnosis')) ||
    hasType(introducer, 'negation') ||
    includesType(listCueWords(document, phrase), 'past') ||
    hasType(document.labelsByIndex.get(phrase.start)?.label, 'planned', 'secondary')
  );
}

/** Scores the words that introduce `phrase`. In print, anything weaker is left to the cue table. */
function scorePhrase(document: ProcedureDocument, phrase: PhraseMention): number {
  const { tokens, kind, labelsByIndex, procedure } = document;
  if (isExcluded(document, phrase)) return SCORES.none;
  const cueWords = listCueWords(document, phrase);
  const isLabelled = labelsByIndex.get(phrase.start)?.label.category === 'diagnosis';
  if (includesType(cueWords, ...DIAGNOSIS_LABEL_TYPES) && !isLabelled) {
    const score = scoreDiagnosisLabel({ types: cueWords.flatMap((word) => word.types) });
    return kind === 'voice' ? score : score - INLINE_LABEL_PENALTY;
  }
  const introducer = findPhraseIntroducer(tokens, phrase);
  const distance = procedure ? phrase.start - procedure.end : 0;
  if (hasType(introducer, 'reason') && distance > 0 && distance <= MAX_REASON_DISTANCE)
    return phrase.words.some(isConditionHead) ? SCORES.reasonForProcedure : SCORES.unknownReason;
  return kind === 'voice' && distance <= MAX_SPOKEN_DISTANCE
    ? scoreSpokenDiagnosis(introducer, phrase.words)
    : SCORES.narrativeMention;
}

export function collectDiagnoses(document: ProcedureDocument): Candidate<string>[] {
  const phrases = [...document.conditions, ...findUnknownConditions(document)];
  const introduced = phrases.map((phrase) => toCandidate(phrase, scorePhrase(document, phrase)));
  const printed = document.conditions.filter(
    (phrase) => document.kind === 'scan' && !isExcluded(document, phrase),
  );
  return [
    ...collectLabelledDiagnoses(document),
    ...applyCorrections(document, introduced),
    ...scoreByCues(DIAGNOSIS_CUES, listDiagnosisEvidence(document, printed)),
    ...findTreatedConditions(document).map((phrase) =>
      toCandidate(phrase, SCORES.treatedCondition),
    ),
  ];
}
