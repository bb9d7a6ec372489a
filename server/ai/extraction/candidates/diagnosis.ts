import { TEXT_LIMITS } from '@shared/entry';
import { capitalizeText } from '@shared/text';
import type { Mentions } from '../mentions/findMentions';
import { isConditionHead, isProcedureHead } from '../mentions/phraseBounds';
import type { SourceDocument } from '../pairs/findPairs';
import type { Label } from '../pairs/label';
import { isIcdCode, isProse, joinItems } from '../pairs/valueItems';
import { hasType, isClauseSeparator, sliceSpan, type Span, type Token } from '../token';
import type { Candidate } from '../types';
import { containsSpan, findSentence } from './context';
import { applyCorrections } from './corrections';
import { findTreatedConditions, findUnknownConditions, isDiagnosisCue } from './conditionPhrases';
import { isHeading, isUnknownLabelValue } from './headings';
import { lacksNoun, readClinicalItems, refersToPrecedingValue } from './labelledText';
import {
  findIntroducer,
  isGenericPhrase,
  isLogLine,
  listPrecedingWords,
  toCandidate,
} from './phraseCues';

const SCORES = {
  postoperativeLabel: 0.97,
  operativeLabel: 0.95,
  conclusionLabel: 0.93,
  label: 0.92,
  preoperativeLabel: 0.88,
  indicationLabel: 0.85,
  reasonForProcedure: 0.82,
  reasonInSentence: 0.78,
  reason: 0.76,
  icdCode: 0.74,
  complaintLabel: 0.73,
  unknownReason: 0.72,
  presentation: 0.7,
  spokenMention: 0.68,
  otherLabel: 0.65,
  heading: 0.64,
  finding: 0.635,
  treatedCondition: 0.62,
  unknownLabel: 0.61,
  earlyReason: 0.63,
  standalone: 0.62,
  incidental: 0.61,
  earlyMention: 0.6,
  narrativeMention: 0.4,
  none: 0,
};
/** Further from the procedure, a speaker is describing its course. */
const MAX_SPOKEN_DISTANCE = 45;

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

function scorePair(label: Label, value: Token[]): number {
  // "dx." at the start of a wrapped line is "dexter".
  if (
    hasType(label, 'secondary', 'past') ||
    (hasType(label, 'laterality') && value[0]?.kind === 'number')
  )
    return SCORES.narrativeMention;
  // In "Conclusion: nephrectomy for a tumour", the diagnosis is the phrase after "for".
  const reasonIndex = value.findIndex((token) => hasType(token, 'reason'));
  const beforeReason = value.slice(0, Math.max(0, reasonIndex));
  if (
    hasType(label, 'conclusion') &&
    beforeReason.some(isProcedureHead) &&
    !beforeReason.some(isConditionHead)
  )
    return SCORES.none;
  const namesCondition = value.some((token) => isConditionHead(token) || isIcdCode(token));
  if (value.length === 1 && isIcdCode(value[0])) return SCORES.otherLabel;
  if (namesCondition) return scoreDiagnosisLabel(label);
  if (!label.isDelimited && !hasType(label, 'diagnosis')) return SCORES.none;
  // A conclusion without a condition reports the outcome: "Successful PCI".
  if (!hasType(label, 'diagnosis', 'indication')) {
    return value.length === 1 ||
      value.some((token) => hasType(token, 'procedureName', 'procedure', 'emptyValue'))
      ? SCORES.none
      : SCORES.otherLabel;
  }
  const isStrayWord = value.length === 1 && /^\p{L}\p{Ll}{1,4}$/u.test(value[0]?.text ?? '');
  if (isStrayWord || lacksNoun(value)) return SCORES.narrativeMention;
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

/** In the narrative of a report, "because of bleeding" explains a step, not the procedure. */
function isAboutCase({ tokens, labelsByIndex }: SourceDocument, phrase: Span): boolean {
  const sentence = findSentence(tokens, phrase);
  return (
    labelsByIndex.get(phrase.start)?.label.category === 'diagnosis' ||
    sliceSpan(tokens, { start: phrase.start - 3, end: phrase.start }).some(
      (word) => word.kind === 'placeholder' || hasType(word, 'patient'),
    ) ||
    sliceSpan(tokens, sentence).some((word) => hasType(word, 'admission'))
  );
}

/** A note without labels opens the line above or below its `procedure` with the diagnosis. */
function isBesideHeading(document: SourceDocument, phrase: Span, procedure: Span): boolean {
  const { tokens } = document;
  const isClause =
    tokens[phrase.start]?.startsLine === true && isClauseSeparator(tokens[phrase.end]);
  const isAdjacent =
    phrase.start === procedure.end || findSentence(tokens, phrase).end === procedure.start;
  return isClause && isAdjacent && isHeading(document, procedure);
}

function scorePrintedPhrase(
  document: SourceDocument,
  phrase: Span,
  procedure: Span | undefined,
): number {
  const { tokens } = document;
  const introducer = findIntroducer(tokens, phrase);
  if (hasType(introducer, 'reason')) {
    if (procedure && containsSpan(findSentence(tokens, phrase), procedure))
      return SCORES.reasonInSentence;
    if (isAboutCase(document, phrase)) return SCORES.reason;
  }
  if (hasType(introducer, 'presentation') && isAboutCase(document, phrase))
    return SCORES.presentation;
  const [first, next] = [tokens[phrase.start], tokens[phrase.end]];
  const label = document.labelsByIndex.get(phrase.start)?.label;
  const startsValue = label?.end === phrase.start;
  if (hasType(label, 'past')) return SCORES.narrativeMention;
  if ((first?.startsCell || startsValue) && isIcdCode(first)) return SCORES.icdCode;
  if (startsValue && hasType(label, 'complaint')) return SCORES.otherLabel;
  // Of the initials that head the sections of a note ("S:", "FH:"), only "A:" gives a diagnosis.
  const isSection = /^(?!a$).{1,3}$/.test(tokens[phrase.start - 2]?.key ?? '');
  if ((isUnknownLabelValue(document, phrase) && !isSection) || isLogLine(document))
    return SCORES.unknownLabel;
  if (procedure && isBesideHeading(document, phrase, procedure)) return SCORES.heading;
  // The first line names the service: "Trauma list".
  const fillsLine =
    first?.startsLine && first.lineIndex > 0 && (next?.startsLine || next?.key === '(');
  if (fillsLine && isHeading(document, phrase)) return SCORES.heading;
  const sentence = sliceSpan(tokens, findSentence(tokens, phrase));
  const isInLetterhead =
    (first?.lineIndex === 0 && !isProse(sentence)) ||
    (sentence.some((word) => hasType(word, 'institution')) && !isProse(sentence));
  if (
    !procedure ||
    isInLetterhead ||
    hasType(label, 'otherLabel') ||
    (hasType(sliceSpan(tokens, phrase).find(isConditionHead), 'incidental') &&
      !hasType(introducer, 'reason'))
  )
    return SCORES.narrativeMention;
  const precedesProcedure = phrase.start < procedure.start;
  if (
    precedesProcedure &&
    sliceSpan(tokens, { start: phrase.start - 2, end: phrase.start }).some((word) =>
      hasType(word, 'imaging'),
    )
  )
    return SCORES.finding;
  const explainsProcedure =
    hasType(introducer, 'reason') &&
    (introducer?.startsLine === true || sentence.some((word) => hasType(word, 'procedure')));
  if (explainsProcedure || (precedesProcedure && hasType(introducer, 'reason', 'presentation')))
    return SCORES.earlyReason;
  if (first?.startsBlock && next?.startsCell) return SCORES.standalone;
  return precedesProcedure ? SCORES.earlyMention : SCORES.narrativeMention;
}

function scorePhrase(
  document: SourceDocument,
  mentions: Mentions,
  phrase: Span,
  procedure: Span | undefined,
): number {
  const { tokens, kind, labelsByIndex } = document;
  const label = labelsByIndex.get(phrase.start)?.label;
  const introducer = findIntroducer(tokens, phrase);
  // A transcript has "diagnosis, appendicitis".
  const cues =
    introducer?.key === ','
      ? sliceSpan(tokens, { start: phrase.start - 2, end: phrase.start })
      : listPrecedingWords(document, mentions, phrase).slice(-3);
  const cueTypes = { types: cues.flatMap((word) => word.types) };
  if (
    (isGenericPhrase(tokens, phrase) && !hasType(introducer, 'reason', 'diagnosis')) ||
    hasType(introducer, 'negation') ||
    hasType(cueTypes, 'past') ||
    hasType(label, 'planned', 'secondary')
  )
    return SCORES.none;
  if (cues.some(isDiagnosisCue) && label?.category !== 'diagnosis') {
    return kind === 'voice' ? scoreDiagnosisLabel(cueTypes) : SCORES.reasonForProcedure;
  }
  const distance = procedure ? phrase.start - procedure.end : 0;
  if (hasType(introducer, 'reason') && distance > 0 && distance <= 3)
    return SCORES.reasonForProcedure;
  if (kind === 'voice')
    return distance > MAX_SPOKEN_DISTANCE
      ? SCORES.narrativeMention
      : scoreSpokenPhrase(introducer, sliceSpan(tokens, phrase));
  return scorePrintedPhrase(document, phrase, procedure);
}

/** `procedure` is the span of the chosen procedure: the reason given for it is its diagnosis. */
export function collectDiagnoses(
  document: SourceDocument,
  mentions: Mentions,
  procedure: Span | undefined,
): Candidate<string>[] {
  const known = mentions.conditions.map((phrase) =>
    toCandidate(phrase, scorePhrase(document, mentions, phrase, procedure)),
  );
  const unknown = findUnknownConditions(document, mentions).map((phrase) => {
    const score = scorePhrase(document, mentions, phrase, procedure);
    return toCandidate(phrase, score === SCORES.reasonForProcedure ? SCORES.unknownReason : score);
  });
  return [
    ...collectLabelled(document, mentions),
    ...applyCorrections(document, [...known, ...unknown]),
    ...findTreatedConditions(document, mentions).map((phrase) =>
      toCandidate(phrase, SCORES.treatedCondition),
    ),
  ];
}
