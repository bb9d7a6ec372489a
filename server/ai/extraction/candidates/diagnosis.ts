import { TEXT_LIMITS } from '@shared/entry';
import { capitalizeText } from '@shared/text';
import { createPhrase, type PhraseMention } from '../mentions/clinicalPhrases';
import type { Mentions } from '../mentions/findMentions';
import { isConditionHead, isProcedureHead } from '../mentions/phraseBounds';
import type { SourceDocument } from '../pairs/findPairs';
import type { Label } from '../pairs/label';
import { isIcdCode, joinItems } from '../pairs/valueItems';
import {
  hasType,
  isLowerCase,
  isUnknownWord,
  isUpperCase,
  scanSpans,
  skipForward,
  sliceSpan,
  type Span,
  type Token,
} from '../token';
import type { Candidate } from '../types';
import { findSentence } from './context';
import { applyCorrections } from './corrections';
import { readClinicalItems, refersToPrecedingValue } from './labelledText';
import { findIntroducer, listPrecedingWords, toCandidate } from './phraseCues';

const SCORES = {
  postoperativeLabel: 0.97,
  conclusionLabel: 0.93,
  label: 0.92,
  preoperativeLabel: 0.88,
  indicationLabel: 0.85,
  reasonForProcedure: 0.82,
  reason: 0.76,
  unknownReason: 0.72,
  presentation: 0.7,
  spokenMention: 0.68,
  otherLabel: 0.65,
  treatedCondition: 0.62,
  narrativeMention: 0.4,
  none: 0,
};
const MAX_UNKNOWN_NAME_LENGTH = 4;
const MIN_UNKNOWN_TERM_LENGTH = 6;

function scoreDiagnosisLabel(label: Pick<Label, 'types'>): number {
  if (hasType(label, 'preoperative')) return SCORES.preoperativeLabel;
  if (hasType(label, 'diagnosis')) {
    return hasType(label, 'postoperative', 'procedure') ? SCORES.postoperativeLabel : SCORES.label;
  }
  return hasType(label, 'indication') ? SCORES.indicationLabel : SCORES.conclusionLabel;
}

function scorePair(label: Label, value: Token[]): number {
  if (hasType(label, 'secondary', 'past')) return SCORES.narrativeMention;
  const namesCondition = value.some((token) => isConditionHead(token) || isIcdCode(token));
  if (namesCondition) return scoreDiagnosisLabel(label);
  if (!label.isDelimited && !hasType(label, 'diagnosis')) return SCORES.none;
  // A conclusion without a condition reports the outcome: "Successful PCI".
  if (!hasType(label, 'diagnosis', 'indication')) {
    return value.some((token) => hasType(token, 'procedureName', 'procedure', 'emptyValue'))
      ? SCORES.none
      : SCORES.otherLabel;
  }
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
      const value = capitalizeText(joinItems(items, TEXT_LIMITS.diagnosis));
      return items.length > 0
        ? [{ start, end, value, score: scorePair(pair.label, items.flat()) }]
        : [];
    });
}

function isDiagnosisCue(token: Token | undefined): boolean {
  return hasType(token, 'diagnosis', 'indication', 'conclusion');
}

/** Returns the phrases outside the vocabulary that follow "diagnosis", or a procedure and "for". */
function findUnknownConditions(
  document: SourceDocument,
  mentions: Mentions,
  procedureEnds: Set<number>,
): PhraseMention[] {
  const { tokens, language } = document;
  const { reservedIndexes } = mentions;
  return scanSpans(tokens, (cueIndex) => {
    const isReason = hasType(tokens[cueIndex], 'reason') && procedureEnds.has(cueIndex);
    if (
      !isReason &&
      !(
        document.kind === 'voice' &&
        (isDiagnosisCue(tokens[cueIndex]) || hasType(tokens[cueIndex], 'suspicion'))
      )
    )
      return undefined;
    const start = skipForward(
      tokens,
      cueIndex + 1,
      2,
      (token) => [':', ','].includes(token.key) || hasType(token, 'copula', 'suspicion'),
    );
    const end = skipForward(
      tokens,
      start,
      MAX_UNKNOWN_NAME_LENGTH,
      (token, index) =>
        !reservedIndexes.has(index) &&
        (isLowerCase(token) || isUpperCase(token) || !isReason) &&
        (isUnknownWord(token) || hasType(token, 'modifier', 'laterality', 'urgency')),
    );
    const hasTerm = tokens
      .slice(start, end)
      .some(
        (token) =>
          isUnknownWord(token) &&
          (!isReason || isUpperCase(token) || token.key.length >= MIN_UNKNOWN_TERM_LENGTH),
      );
    return hasTerm && !isConditionHead(tokens[end])
      ? createPhrase({ ...document, reservedIndexes }, language === 'en' ? end - 1 : start, start)
      : undefined;
  });
}

function scorePhrase(
  document: SourceDocument,
  mentions: Mentions,
  phrase: Span,
  procedureEnds: Set<number>,
): number {
  const { tokens, kind, labelsByIndex } = document;
  const words = listPrecedingWords(document, mentions, phrase);
  const introducer = findIntroducer(tokens, phrase);
  const cues =
    tokens[phrase.start - 1]?.key === ','
      ? tokens.slice(Math.max(0, phrase.start - 2), phrase.start)
      : words.slice(-3);
  if (hasType(introducer, 'negation') || cues.some((word) => hasType(word, 'past')))
    return SCORES.none;
  if (
    cues.some(isDiagnosisCue) &&
    labelsByIndex.get(phrase.start)?.label.category !== 'diagnosis'
  ) {
    return kind === 'voice'
      ? scoreDiagnosisLabel({ types: cues.flatMap((word) => word.types) })
      : SCORES.reasonForProcedure;
  }
  const label = labelsByIndex.get(phrase.start)?.label;
  if (hasType(label, 'planned', 'secondary')) return SCORES.none;
  if (
    hasType(introducer, 'reason') &&
    procedureEnds.has(phrase.start - words.length) &&
    words.length <= 3
  )
    return SCORES.reasonForProcedure;
  if (kind === 'voice') {
    if (hasType(introducer, 'offset')) return SCORES.narrativeMention;
    if (hasType(introducer, 'reason')) return SCORES.reason;
    return hasType(introducer, 'presentation') ? SCORES.presentation : SCORES.spokenMention;
  }
  // In the narrative of a report, "because of bleeding" explains a step, not the procedure.
  const isAboutCase =
    label?.category === 'diagnosis' ||
    words.slice(-3).some((word) => word.kind === 'placeholder' || hasType(word, 'patient')) ||
    sliceSpan(tokens, findSentence(tokens, phrase)).some((word) => hasType(word, 'admission'));
  if (!isAboutCase) return SCORES.narrativeMention;
  if (hasType(introducer, 'reason')) return SCORES.reason;
  return hasType(introducer, 'presentation') ? SCORES.presentation : SCORES.narrativeMention;
}

/** Returns the described conditions inside spoken procedures: "drainage of a perianal abscess". */
function findTreatedConditions(document: SourceDocument, mentions: Mentions): PhraseMention[] {
  if (document.kind !== 'voice') return [];
  return mentions.procedures.flatMap((procedure) => {
    const tokens = sliceSpan(document.tokens, procedure);
    const headIndex = tokens.findIndex(isConditionHead);
    const procedureIndex = tokens.findLastIndex(isProcedureHead);
    if (headIndex <= procedureIndex) return [];
    const phrase = createPhrase(
      { ...document, tokens, reservedIndexes: new Map() },
      headIndex,
      procedureIndex + 1,
    );
    return phrase.start < headIndex ? [{ ...procedure, wording: phrase.wording }] : [];
  });
}

export function collectDiagnoses(
  document: SourceDocument,
  mentions: Mentions,
): Candidate<string>[] {
  const procedureEnds = new Set(mentions.procedures.map(({ end }) => end));
  const known = mentions.conditions.map((phrase) =>
    toCandidate(phrase, scorePhrase(document, mentions, phrase, procedureEnds)),
  );
  const unknown = findUnknownConditions(document, mentions, procedureEnds).map((phrase) => {
    const score = scorePhrase(document, mentions, phrase, procedureEnds);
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
