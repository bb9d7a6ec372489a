import { TEXT_LIMITS } from '@shared/entry';
import { capitalizeText } from '@shared/text';
import { mergeListedPhrases, type PhraseMention } from '../mentions/clinicalPhrases';
import type { Mentions } from '../mentions/findMentions';
import { isProcedureHead } from '../mentions/phraseBounds';
import type { Pair, SourceDocument } from '../pairs/findPairs';
import type { Label } from '../pairs/label';
import { joinItems } from '../pairs/valueItems';
import { hasType, isUpperCase, joinTokens, sliceSpan, type Span, type Token } from '../token';
import type { Candidate } from '../types';
import { containsTerm, findSentence, isShortNote } from './context';
import { applyCorrections } from './corrections';
import { isDocumentTitle, isHeading, isStandalonePhrase, isUnknownLabelValue } from './headings';
import { readClinicalItems, refersToPrecedingValue } from './labelledText';
import { isStatedAsPerformed, precedesReason } from './performedCues';
import {
  findIntroducer,
  isGenericPhrase,
  isLogLine,
  isNonCurrent,
  listPrecedingWords,
  toCandidate,
} from './phraseCues';
import { selectBest } from '../rankCandidates';
import { describesCourse } from './procedureRecord';
import { isTitle } from '../mentions/people';
import { hasFirstPersonSubject } from './signatures';

const SCORES = {
  performedLabel: 0.97,
  label: 0.95,
  conversion: 0.9,
  spokenLabel: 0.88,
  performedToday: 0.84,
  performedVerb: 0.82,
  unknownNameUnderLabel: 0.8,
  otherLabel: 0.78,
  heading: 0.76,
  ownAction: 0.74,
  performedSentence: 0.72,
  documentTitle: 0.71,
  spokenMention: 0.7,
  anaesthesiaLabel: 0.68,
  describedAction: 0.66,
  performedStep: 0.64,
  standalone: 0.635,
  unknownLabel: 0.63,
  datedMention: 0.62,
  unknownName: 0.61,
  bestAvailable: 0.6,
  shortNoteMention: 0.55,
  narrativeMention: 0.45,
  none: 0,
};
/** Subtracted from the score of a phrase that is less likely than others to be the main one. */
const PENALTIES = {
  genericTerm: 0.25,
  ancillary: 0.18,
  unspecific: 0.14,
  step: 0.07,
  reason: 0.06,
  generic: 0.04,
  anaesthetic: 0.02,
};

const MIN_NAME_LENGTH = 9;
/** For each word of a printed phrase: of two names with equal evidence, the fuller is the main one. */
const WORD_BONUS = 0.001;
const MAX_BONUS_WORD_COUNT = 3;
const MAX_CONVERSION_LENGTH = 4;
const ADJECTIVE_ENDING = /[áéý]$/;

function scoreLabel(label: Label, value: Token[]): number {
  if (hasType(label, 'planned', 'past')) return SCORES.none;
  if (hasType(label, 'otherEvent') && label.category !== 'procedure') {
    return value.some((token) => hasType(token, 'anaestheticProcedure', 'ancillary'))
      ? SCORES.anaesthesiaLabel
      : SCORES.none;
  }
  const isProcedureLabel = label.category === 'procedure' && hasType(label, 'procedure');
  const isExact =
    isProcedureLabel && !label.hasUnknownWord && !hasType(label, 'secondary', 'otherEvent');
  if (!value.some(isProcedureHead)) {
    const isName = value.some(
      (token) =>
        token.kind === 'word' &&
        token.key.length > 2 &&
        !ADJECTIVE_ENDING.test(token.text) &&
        !hasType(token, 'urgency', 'hourUnit', 'minuteUnit', 'start', 'end'),
    );
    const isQuantity =
      value[0]?.kind === 'number' || hasType(value[0], 'title', 'from', 'start', 'time');
    // One ordinary word is more often the heading of the next column.
    const isStrayWord =
      value.length === 1 && !isUpperCase(value[0]) && (value[0]?.key.length ?? 0) < MIN_NAME_LENGTH;
    return isExact && label.isDelimited && isName && !isQuantity && !isStrayWord
      ? SCORES.unknownNameUnderLabel
      : SCORES.none;
  }
  if (value.every((token) => token.kind !== 'word' || hasType(token, 'start', 'end')) && !isExact)
    return SCORES.none;
  const headIndex = value.findIndex(isProcedureHead);
  const isSentence = value
    .slice(1, headIndex)
    .some((token) => hasType(token, 'performed') && !hasType(token, 'actionVerb'));
  if (isSentence || (hasType(value.at(-1), 'document') && !label.isDelimited))
    return SCORES.shortNoteMention;
  if (!isExact) return SCORES.otherLabel;
  return hasType(label, 'performed') ? SCORES.performedLabel : SCORES.label;
}

function canHoldProcedure({ label }: Pair, isAnaesthesiaRecord: boolean): boolean {
  if (label.category === 'procedure') return true;
  if (label.category === 'timing') return false;
  const isNoteHeading = hasType(label, 'procedure') && hasType(label, 'document');
  return (
    isNoteHeading ||
    hasType(label, 'performed') ||
    (isAnaesthesiaRecord && hasType(label, 'otherEvent'))
  );
}

function collectLabelled(document: SourceDocument, mentions: Mentions): Candidate<string>[] {
  const isAnaesthesiaRecord = containsTerm(document, 'anaesthesiaRecord');
  const pairs = document.pairs.filter((pair) => canHoldProcedure(pair, isAnaesthesiaRecord));
  return pairs.flatMap((pair, index) => {
    const source = refersToPrecedingValue(document, pair) ? pairs[index - 1] : pair;
    const items = source ? readClinicalItems(document, mentions, source, isProcedureHead) : [];
    const [first] = items;
    if (!first) return [];
    const valueStart = pair.valueSpans[0]?.start ?? pair.label.end;
    const span = findSentence(document.tokens, { start: valueStart, end: valueStart + 1 });
    const value = capitalizeText(joinItems(items, TEXT_LIMITS.procedure));
    return [{ ...span, value, score: scoreLabel(pair.label, first) }];
  });
}

function scorePrintedPhrase(document: SourceDocument, mentions: Mentions, phrase: Span): number {
  const { tokens } = document;
  const isStep = sliceSpan(tokens, phrase)
    .filter(isProcedureHead)
    .every((head) => hasType(head, 'step'));
  if (isHeading(document, phrase) && !(isStep && !tokens[phrase.start]?.startsLine))
    return isDocumentTitle(document, phrase) ? SCORES.documentTitle : SCORES.heading;
  const sentence = findSentence(tokens, phrase);
  const words = sliceSpan(tokens, sentence);
  const isPerformed = isStatedAsPerformed(document, mentions, phrase);
  const isAboutCase = words.some(
    (word, offset) =>
      hasType(word, 'admission', 'today', 'conclusion') ||
      (mentions.reservedIndexes.get(sentence.start + offset) === 'date' && word.kind === 'number'),
  );
  if (hasFirstPersonSubject(document, phrase)) return SCORES.ownAction;
  if (isPerformed && isAboutCase) return SCORES.performedSentence;
  // Each step of a long narrative "was performed".
  if (!isShortNote(document)) return SCORES.narrativeMention;
  const hasReason = precedesReason(tokens, phrase);
  const hasAgent = hasType(tokens[phrase.end], 'agentMarker') && isTitle(tokens[phrase.end + 1]);
  if (
    (isPerformed && hasReason) ||
    (hasType(tokens[phrase.start - 1], 'procedure') && !tokens[phrase.start]?.startsLine)
  )
    return SCORES.performedSentence;
  if (hasAgent && words.every(({ kind }) => kind !== 'number')) return SCORES.datedMention;
  if (isPerformed || hasReason || isLogLine(document)) return SCORES.performedStep;
  if (isStandalonePhrase(document, phrase)) return SCORES.standalone;
  if (hasType(tokens[phrase.end], 'institution')) return SCORES.narrativeMention;
  if (isAboutCase && findIntroducer(tokens, phrase)?.key === 'had') return SCORES.datedMention;
  return isUnknownLabelValue(document, phrase) && !isAboutCase
    ? SCORES.unknownLabel
    : SCORES.shortNoteMention;
}

function scoreSpokenPhrase(document: SourceDocument, mentions: Mentions, phrase: Span): number {
  const words = listPrecedingWords(document, mentions, phrase);
  if (words.some((word) => hasType(word, 'conversion', 'outcome'))) return SCORES.conversion;
  if (hasType(findIntroducer(document.tokens, phrase), 'procedure')) return SCORES.spokenLabel;
  const hasVerb = words.some((word) =>
    hasType(word, 'performed', 'operator', 'assistant', 'observer'),
  );
  if (hasVerb && words.some((word) => hasType(word, 'today'))) return SCORES.performedToday;
  // Speakers name the procedure first, and its steps afterwards.
  return hasVerb || phrase === mentions.procedures[0] ? SCORES.performedVerb : SCORES.spokenMention;
}

function calculatePenalty({ tokens, kind }: SourceDocument, phrase: Span): number {
  const heads = sliceSpan(tokens, phrase).filter(isProcedureHead);
  const isTimingWord =
    phrase.end - phrase.start === 1 && hasType(heads[0], 'start', 'end', 'otherEvent');
  if (isGenericPhrase(tokens, phrase)) return PENALTIES.genericTerm;
  if (isTimingWord || heads.every((head) => hasType(head, 'ancillary'))) return PENALTIES.ancillary;
  if (heads.every((head) => hasType(head, 'procedure')) && kind === 'voice')
    return PENALTIES.unspecific;
  if (kind === 'scan' && heads.every((head) => hasType(head, 'step'))) return PENALTIES.step;
  const introducer = findIntroducer(tokens, phrase);
  // "HSIL z biopsie" gives the source of the diagnosis.
  const isSource = kind === 'scan' && hasType(introducer, 'preposition');
  const isPurpose =
    kind === 'scan' &&
    introducer?.key === 'for' &&
    sliceSpan(tokens, { start: phrase.start - 3, end: phrase.start }).some((word) =>
      hasType(word, 'theatre', 'afterNoon', 'beforeNoon'),
    );
  if (isSource || (hasType(introducer, 'reason') && !isPurpose)) return PENALTIES.reason;
  if (hasType(heads[0], 'anaestheticProcedure')) return PENALTIES.anaesthetic;
  return heads.some((head) => hasType(head, 'procedureName')) ? 0 : PENALTIES.generic;
}

function scorePhrase(document: SourceDocument, mentions: Mentions, phrase: PhraseMention): number {
  const label = document.labelsByIndex.get(phrase.start)?.label;
  const isInDiagnosis = label?.category === 'diagnosis' && !hasType(label, 'conclusion');
  if (isNonCurrent(document, mentions, phrase)) return SCORES.none;
  const scoreEvidence = document.kind === 'voice' ? scoreSpokenPhrase : scorePrintedPhrase;
  const score = scoreEvidence(document, mentions, phrase) - calculatePenalty(document, phrase);
  const wordCount = document.kind === 'scan' ? phrase.wording.split(' ').length : 0;
  return (
    score -
    (isInDiagnosis ? PENALTIES.reason : 0) +
    WORD_BONUS * Math.min(wordCount, MAX_BONUS_WORD_COUNT)
  );
}

/** "A lap chole, but we converted to open" names no second procedure, so both parts are kept. */
function collectConversion(
  { tokens, kind }: SourceDocument,
  { procedures }: Mentions,
): Candidate<string>[] {
  const last = procedures.at(-1);
  const start = tokens.findLastIndex((token) => hasType(token, 'conversion'));
  if (kind !== 'voice' || !last || start < last.end || hasType(tokens[start - 1], 'negation'))
    return [];
  const offset = tokens
    .slice(start, start + MAX_CONVERSION_LENGTH)
    .findIndex((token) => hasType(token, 'modifier'));
  const words = tokens.slice(start, start + Math.max(0, offset) + 1);
  return [
    toCandidate({ ...last, wording: `${last.wording}, ${joinTokens(words)}` }, SCORES.conversion),
  ];
}

/** Returns whether another of the `phrases` has the same kind of evidence as `best`. */
function hasRival(best: Candidate<string>, phrases: Candidate<string>[]): boolean {
  return phrases.some(
    ({ value, score }) => value !== best.value && best.score - score < PENALTIES.anaesthetic,
  );
}

export function collectProcedures(
  document: SourceDocument,
  mentions: Mentions,
): Candidate<string>[] {
  // After a comma, a speaker lists the steps of the procedure.
  const procedures =
    document.kind === 'scan'
      ? mergeListedPhrases(document.tokens, mentions.procedures)
      : mentions.procedures;
  const phrases = procedures.map((phrase) =>
    toCandidate(phrase, scorePhrase(document, mentions, phrase)),
  );
  const scoreCurrent = (items: PhraseMention[], score: number): Candidate<string>[] =>
    items.map((item) =>
      toCandidate(item, isNonCurrent(document, mentions, item) ? SCORES.none : score),
    );
  const candidates = [
    ...collectLabelled(document, mentions),
    ...applyCorrections(document, phrases),
    ...collectConversion(document, mentions),
    ...scoreCurrent(mentions.describedActions, SCORES.describedAction),
    ...scoreCurrent(mentions.unknownProcedures, SCORES.unknownName),
  ];
  // A short note on the course of a procedure names it, however weak the cues around the name.
  const best = selectBest(candidates);
  const isBestAvailable =
    best &&
    document.kind === 'scan' &&
    best.score > SCORES.shortNoteMention - PENALTIES.step &&
    describesCourse(document, mentions);
  return isBestAvailable
    ? [
        ...candidates,
        { ...best, score: SCORES.bestAvailable, isUnreliable: hasRival(best, phrases) },
      ]
    : candidates;
}
