import { TEXT_LIMITS } from '@shared/entry';
import { capitalizeText } from '@shared/text';
import type { PhraseMention } from '../../mentions/clinical/findPhrases';
import { isConditionHead, isProcedureHead } from '../../mentions/clinical/phraseWords';
import type { Mentions } from '../../mentions/findMentions';
import type { SourceDocument } from '../../pairs/findPairs';
import type { Label } from '../../pairs/label';
import { isIcdCode, joinItems } from '../../pairs/valueItems';
import { sliceSpan, type Span } from '../../span';
import { hasType, includesType, type Token } from '../../token';
import type { Candidate } from '../../types';
import { applyCorrections } from '../spokenCorrections';
import { DIAGNOSIS_CUES, listDiagnosisEvidence } from './diagnosisCues';
import { findTreatedConditions, findUnknownConditions, isDiagnosisCue } from './impliedConditions';
import { isOtherLabel, readClinicalItems, refersToPrecedingValue } from './labelledValues';
import { findIntroducer, isGenericPhrase, listPrecedingWords, toCandidate } from './phraseContext';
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

function scorePair(label: Label, value: Token[]): number {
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

function collectLabelled(document: SourceDocument, mentions: Mentions): Candidate<string>[] {
  return document.pairs
    .filter(
      (pair) => pair.label.category === 'diagnosis' && !refersToPrecedingValue(document, pair),
    )
    .flatMap((pair) => {
      const items = readClinicalItems(document, mentions, pair, isConditionHead);
      const { start, end } = pair.label;
      // In a coded list, the other diseases of the patient follow the main diagnosis.
      const isCodedList = items.every(([first]) => isIcdCode(first) && first?.startsLine === true);
      const value = capitalizeText(
        joinItems(isCodedList ? items.slice(0, 1) : items, TEXT_LIMITS.diagnosis),
      );
      return items.length > 0
        ? [{ start, end, value, score: scorePair(pair.label, items.flat()) }]
        : [];
    });
}

function scoreSpokenPhrase(introducer: Token | undefined, words: Token[]): number {
  if (hasType(introducer, 'offset')) return SCORES.narrativeMention;
  if (hasType(introducer, 'reason')) return SCORES.reason;
  if (hasType(words.find(isConditionHead), 'incidental')) return SCORES.incidental;
  return hasType(introducer, 'presentation') ? SCORES.presentation : SCORES.spokenMention;
}

/** Returns the last words before `phrase`, past the comma of a transcript's "diagnosis, hernia". */
function listCueWords(document: SourceDocument, mentions: Mentions, phrase: Span): Token[] {
  return findIntroducer(document.tokens, phrase)?.key === ','
    ? sliceSpan(document.tokens, { start: phrase.start - 2, end: phrase.start })
    : listPrecedingWords(document, mentions, phrase).slice(-3);
}

/** Returns whether `phrase` is denied, past, secondary, or too general to be a diagnosis. */
function isExcluded(document: SourceDocument, mentions: Mentions, phrase: PhraseMention): boolean {
  const introducer = findIntroducer(document.tokens, phrase);
  return (
    (isGenericPhrase(phrase) && !hasType(introducer, 'reason', 'diagnosis')) ||
    hasType(introducer, 'negation') ||
    includesType(listCueWords(document, mentions, phrase), 'past') ||
    hasType(document.labelsByIndex.get(phrase.start)?.label, 'planned', 'secondary')
  );
}

/** Scores the words that introduce `phrase`. In print, anything weaker is left to the cue table. */
function scorePhrase(
  document: SourceDocument,
  mentions: Mentions,
  phrase: PhraseMention,
  procedure: Span | undefined,
): number {
  const { tokens, kind, labelsByIndex } = document;
  if (isExcluded(document, mentions, phrase)) return SCORES.none;
  const cueWords = listCueWords(document, mentions, phrase);
  const isLabelled = labelsByIndex.get(phrase.start)?.label.category === 'diagnosis';
  if (cueWords.some(isDiagnosisCue) && !isLabelled) {
    const score = scoreDiagnosisLabel({ types: cueWords.flatMap((word) => word.types) });
    return kind === 'voice' ? score : score - INLINE_LABEL_PENALTY;
  }
  const introducer = findIntroducer(tokens, phrase);
  const distance = procedure ? phrase.start - procedure.end : 0;
  if (hasType(introducer, 'reason') && distance > 0 && distance <= MAX_REASON_DISTANCE)
    return phrase.words.some(isConditionHead) ? SCORES.reasonForProcedure : SCORES.unknownReason;
  return kind === 'voice' && distance <= MAX_SPOKEN_DISTANCE
    ? scoreSpokenPhrase(introducer, phrase.words)
    : SCORES.narrativeMention;
}

/** `procedure` is the span of the chosen procedure: the reason given for it is its diagnosis. */
export function collectDiagnoses(
  document: SourceDocument,
  mentions: Mentions,
  procedure: Span | undefined,
): Candidate<string>[] {
  const phrases = [...mentions.conditions, ...findUnknownConditions(document, mentions)];
  const introduced = phrases.map((phrase) =>
    toCandidate(phrase, scorePhrase(document, mentions, phrase, procedure)),
  );
  const printed = mentions.conditions.filter(
    (phrase) => document.kind === 'scan' && !isExcluded(document, mentions, phrase),
  );
  return [
    ...collectLabelled(document, mentions),
    ...applyCorrections(document, introduced),
    ...scoreByCues(DIAGNOSIS_CUES, listDiagnosisEvidence(document, mentions, printed, procedure)),
    ...findTreatedConditions(document, mentions).map((phrase) =>
      toCandidate(phrase, SCORES.treatedCondition),
    ),
  ];
}
