import { TEXT_LIMITS } from '@shared/entry';
import { capitalizeText } from '@shared/text';
import { mergeListedPhrases, type PhraseMention } from '../../mentions/clinical/findPhrases';
import type { AnnotatedDocument } from '../../mentions/findMentions';
import type { Pair, SourceDocument } from '../../pairs/findPairs';
import type { Label } from '../../pairs/label';
import { joinItems } from '../../pairs/valueItems';
import { findSentence, type Span } from '../../span';
import {
  hasType,
  includesType,
  isLowerCase,
  isUpperCase,
  joinTokens,
  type Token,
} from '../../token';
import type { Candidate } from '../../types';
import { hasEnding, isProcedureHead } from '../../wordClasses';
import { applyCorrections } from '../spokenCorrections';
import { isOtherLabel, readClinicalItems, refersToPrecedingValue } from './labelledValues';
import {
  findPhraseIntroducer,
  isGenericPhrase,
  listPrecedingWords,
  toCandidate,
} from './phraseContext';
import { listProcedureEvidence, PROCEDURE_CUES } from './procedureCues';
import { isNonCurrent } from './procedureStatus';
import { scoreByCues } from './scoreByCues';

const SCORES = {
  performedLabel: 0.97,
  label: 0.95,
  conversion: 0.9,
  spokenLabel: 0.88,
  performedToday: 0.84,
  performedVerb: 0.82,
  unknownNameUnderLabel: 0.8,
  otherLabel: 0.78,
  anaesthesiaLabel: 0.72,
  spokenMention: 0.7,
  describedAction: 0.66,
  unknownName: 0.61,
  none: 0,
};
/** Subtracted from the score of a spoken phrase that is unlikely to be the main procedure. */
const PENALTIES = {
  genericTerm: 0.25,
  ancillary: 0.18,
  unspecific: 0.14,
  reason: 0.06,
  onlyAction: 0.04,
  anaesthetic: 0.02,
};

const MIN_NAME_LENGTH = 9;
const MAX_CONVERSION_LENGTH = 4;

/** Returns whether `value` may name a procedure that the vocabulary lacks. */
function isUnknownName(value: Token[]): boolean {
  const [first] = value;
  const isQuantity = first?.kind === 'number' || hasType(first, 'title', 'from', 'start', 'time');
  // One ordinary word is more often the heading of the next column.
  const isStrayWord =
    value.length === 1 && !isUpperCase(first) && (first?.key.length ?? 0) < MIN_NAME_LENGTH;
  const hasNoun = value.some(
    (word) => word.kind === 'word' && !hasEnding(word, 'nominativeAdjective'),
  );
  return hasNoun && !isQuantity && !isStrayWord && !isOtherLabel(value);
}

function scoreLabelledValue(label: Label, value: Token[]): number {
  if (hasType(label, 'planned', 'past')) return SCORES.none;
  if (hasType(label, 'otherEvent') && label.category !== 'procedure')
    return includesType(value, 'anaestheticProcedure', 'ancillary')
      ? SCORES.anaesthesiaLabel
      : SCORES.none;
  const isProcedureLabel = label.category === 'procedure' && hasType(label, 'procedure');
  const isExact =
    isProcedureLabel && !label.hasUnknownWord && !hasType(label, 'secondary', 'otherEvent');
  const headIndex = value.findIndex(isProcedureHead);
  if (headIndex === -1)
    return isExact && label.isDelimited && isUnknownName(value)
      ? SCORES.unknownNameUnderLabel
      : SCORES.none;
  const isTiming =
    !isExact && value.every((token) => token.kind !== 'word' || hasType(token, 'start', 'end'));
  const isSentence = value
    .slice(1, headIndex)
    .some((token) => hasType(token, 'performed') && !hasType(token, 'actionVerb'));
  const isTitle = hasType(value.at(-1), 'document') && !label.isDelimited;
  const isAdverbial = isLowerCase(value[0]) && hasType(value[0], 'until', 'from');
  if (isTiming || isSentence || isTitle || isAdverbial) return SCORES.none;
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

function collectLabelledProcedures(document: AnnotatedDocument): Candidate<string>[] {
  const isAnaesthesiaRecord = includesType(document.tokens, 'anaesthesiaRecord');
  const pairs = document.pairs.filter((pair) => canHoldProcedure(pair, isAnaesthesiaRecord));
  return pairs.flatMap((pair, index) => {
    const source = refersToPrecedingValue(document, pair) ? pairs[index - 1] : pair;
    const items = source ? readClinicalItems(document, source, isProcedureHead) : [];
    const [first] = items;
    if (!first) return [];
    const valueStart = pair.valueSpans[0]?.start ?? pair.label.end;
    const span = findSentence(document.tokens, { start: valueStart, end: valueStart + 1 });
    const value = capitalizeText(joinItems(items, TEXT_LIMITS.procedure));
    return [{ ...span, value, score: scoreLabelledValue(pair.label, first) }];
  });
}

function scoreSpokenProcedure(document: AnnotatedDocument, phrase: Span): number {
  const words = listPrecedingWords(document, phrase);
  if (includesType(words, 'conversion', 'outcome')) return SCORES.conversion;
  if (hasType(findPhraseIntroducer(document.tokens, phrase), 'procedure'))
    return SCORES.spokenLabel;
  const hasVerb = includesType(words, 'performed', 'operator', 'assistant', 'observer');
  if (hasVerb && includesType(words, 'today')) return SCORES.performedToday;
  // Speakers name the procedure first, and its steps afterwards.
  return hasVerb || phrase === document.procedures[0] ? SCORES.performedVerb : SCORES.spokenMention;
}

function calculatePenalty({ tokens }: SourceDocument, phrase: PhraseMention): number {
  const heads = phrase.words.filter(isProcedureHead);

  if (isGenericPhrase(phrase)) return PENALTIES.genericTerm;
  if (heads.every((head) => hasType(head, 'ancillary'))) return PENALTIES.ancillary;
  if (heads.every((head) => hasType(head, 'procedure'))) return PENALTIES.unspecific;
  if (hasType(findPhraseIntroducer(tokens, phrase), 'reason')) return PENALTIES.reason;
  if (hasType(heads[0], 'anaestheticProcedure')) return PENALTIES.anaesthetic;
  return includesType(heads, 'procedureName') ? 0 : PENALTIES.onlyAction;
}

/** "A lap chole, but we converted to open" names no second procedure, so both parts are kept. */
function collectConversion({ tokens, procedures }: AnnotatedDocument): Candidate<string>[] {
  const last = procedures.at(-1);
  const start = tokens.findLastIndex((token) => hasType(token, 'conversion'));
  if (!last || start < last.end || hasType(tokens[start - 1], 'negation')) return [];
  const offset = tokens
    .slice(start, start + MAX_CONVERSION_LENGTH)
    .findIndex((token) => hasType(token, 'modifier'));
  const words = tokens.slice(start, start + Math.max(0, offset) + 1);
  return [
    toCandidate({ ...last, wording: `${last.wording}, ${joinTokens(words)}` }, SCORES.conversion),
  ];
}

function collectSpokenProcedures(document: AnnotatedDocument): Candidate<string>[] {
  const createCandidate = (phrase: PhraseMention, score: number): Candidate<string> =>
    toCandidate(phrase, isNonCurrent(document, phrase) ? SCORES.none : score);
  const phrases = document.procedures.map((phrase) =>
    createCandidate(
      phrase,
      scoreSpokenProcedure(document, phrase) - calculatePenalty(document, phrase),
    ),
  );
  return [
    ...applyCorrections(document, phrases),
    ...collectConversion(document),
    ...document.describedActions.map((phrase) => createCandidate(phrase, SCORES.describedAction)),
    ...document.unknownProcedures.map((phrase) => createCandidate(phrase, SCORES.unknownName)),
  ];
}

export function collectProcedures(document: AnnotatedDocument): Candidate<string>[] {
  if (document.kind === 'voice') return collectSpokenProcedures(document);
  const phrases = mergeListedPhrases(document.tokens, document.procedures).filter(
    (phrase) => !isGenericPhrase(phrase) && !isNonCurrent(document, phrase),
  );
  return [
    ...collectLabelledProcedures(document),
    ...scoreByCues(PROCEDURE_CUES, listProcedureEvidence(document, phrases)),
  ];
}
