import type { LocalDate } from '@shared/date';
import { EARLIEST_ENTRY_DATE } from '@shared/entry';
import type { DateMention } from '../mentions/dateMention';
import type { Mentions } from '../mentions/findMentions';
import type { SourceDocument } from '../pairs/findPairs';
import { isLabelKeyword } from '../pairs/label';
import { isNarrative } from '../pairs/valueItems';
import { hasType, sliceSpan, type Span, type Token } from '../token';
import type { Candidate } from '../types';
import type { TermType } from '../vocabulary/types';
import {
  containsSpan,
  containsTerm,
  findSentence,
  getContext,
  isOtherEvent,
  type Context,
} from './context';
import { applyCorrections } from './corrections';
import { inferDateOrder, listReadings, selectPrintedDates } from './dateReadings';

interface DateEvidence {
  procedure: Span | undefined;
  isInLetter: boolean;
}

const SCORES = {
  procedureLabel: 0.96,
  startLabel: 0.92,
  spokenDate: 0.9,
  procedureSentence: 0.88,
  dateLabel: 0.85,
  spokenRelativeDay: 0.85,
  spokenWeekday: 0.8,
  procedureWord: 0.75,
  unlabelled: 0.7,
  endLabel: 0.66,
  documentDate: 0.62,
  otherDate: 0.4,
  none: 0,
};
const EVENT_TYPES: TermType[] = [
  'otherEvent',
  'planned',
  'past',
  'performed',
  'operator',
  'assistant',
];
const LETTERHEAD_LINE_COUNT = 3;
const STEM_LENGTH = 6;

/** In a sentence, the nearest cue before a date says what happened on it. */
function followsOtherEvent(context: Context): boolean {
  const cue = context.types.findLast((type) => EVENT_TYPES.includes(type));
  return cue !== undefined && isOtherEvent({ ...context, types: [cue] });
}

/** Returns whether `sentence` names a procedure that is not the one at `procedure`. */
function namesOtherProcedure(
  tokens: Token[],
  sentence: Span,
  procedure: Span | undefined,
): boolean {
  const listStems = (span: Span): string[] =>
    sliceSpan(tokens, span).flatMap((token) =>
      hasType(token, 'procedureName')
        ? token.key.split(' ').map((key) => key.slice(0, STEM_LENGTH))
        : [],
    );
  const [stems, ownStems] = [listStems(sentence), procedure ? listStems(procedure) : []];
  return stems.length > 0 && !stems.some((stem) => ownStems.includes(stem));
}

/** Returns whether `mention` dates the note itself: "ORL 15.6.2026", "Denní záznam - 6.8.2026". */
function isLetterheadDate(tokens: Token[], mention: Span, context: Context): boolean {
  const lineIndex = tokens[mention.start]?.lineIndex ?? 0;
  if (hasType(context, 'document', 'institution')) return lineIndex < LETTERHEAD_LINE_COUNT;
  return lineIndex === 0 && !isNarrative(sliceSpan(tokens, findSentence(tokens, mention)));
}

function scorePrintedDate(
  { tokens, labelsByIndex }: SourceDocument,
  mention: Span,
  context: Context,
  { procedure, isInLetter }: DateEvidence,
): number {
  if (context.isLabelled ? isOtherEvent(context) : followsOtherEvent(context)) return SCORES.none;
  const label = labelsByIndex.get(mention.start)?.label;
  if (hasType(label, 'past', 'planned')) return SCORES.none;
  // "Biopsy date" on the note of an excision.
  if (
    label &&
    context.isLabelled &&
    !hasType(label, 'start', 'end') &&
    namesOtherProcedure(tokens, label, procedure)
  )
    return SCORES.otherDate;
  if (hasType(context, 'documentEvent', 'from', 'until') && !hasType(context, 'procedure'))
    return SCORES.otherDate;
  if (hasType(context, 'end') || hasType(tokens[mention.start - 1], 'until'))
    return SCORES.endLabel;
  if (hasType(context, 'start')) return SCORES.startLabel;
  const isDateLabel = hasType(context, 'date');
  const namesProcedure =
    hasType(context, 'procedure', 'performed') ||
    (isDateLabel && hasType(context, 'method', 'procedureName'));
  if (namesProcedure && context.isLabelled && (isDateLabel || !context.hasUnknownWord))
    return SCORES.procedureLabel;

  const sentence = findSentence(tokens, mention);
  if (procedure && containsSpan(findSentence(tokens, procedure), mention))
    return SCORES.procedureSentence;
  if (!context.isLabelled && namesOtherProcedure(tokens, sentence, procedure))
    return SCORES.otherDate;
  if (namesProcedure) return SCORES.procedureWord;
  if (isInLetter) return SCORES.otherDate;
  if (isDateLabel)
    return context.hasUnknownWord || hasType(context, 'document')
      ? SCORES.documentDate
      : SCORES.dateLabel;
  if (context.isLabelled && !isLabelKeyword(context)) return SCORES.otherDate;
  if (context.hasUnknownWord && isLetterheadDate(tokens, mention, context))
    return SCORES.documentDate;
  const isDateline =
    !isNarrative(sliceSpan(tokens, sentence)) &&
    !hasType(context, 'procedureName', 'modifier', 'diagnosis', 'indication', 'patient');
  return isDateline && !context.hasUnknownWord ? SCORES.unlabelled : SCORES.otherDate;
}

function scoreSpokenDate(
  { tokens }: SourceDocument,
  mention: DateMention,
  context: Context,
): number {
  const previous = tokens[mention.start - 1];
  const isDenied = hasType(previous, 'negation') && !hasType(previous, 'weakCorrection');
  if (isDenied || followsOtherEvent(context)) return SCORES.none;
  if (mention.form === 'weekday') return SCORES.spokenWeekday;
  return mention.form === 'relative' ? SCORES.spokenRelativeDay : SCORES.spokenDate;
}

/** No weaker date stands in for a procedure date that is printed but illegible. */
function hasIllegibleDate(
  { tokens, pairs }: SourceDocument,
  { reservedIndexes }: Mentions,
): boolean {
  return pairs.some(({ label, valueSpans: [span] }) => {
    if (!span || !hasType(label, 'date') || !hasType(label, 'procedure')) return false;
    const value = sliceSpan(tokens, span);
    const hasDate = value.some((_, offset) => reservedIndexes.get(span.start + offset) === 'date');
    return label.isDelimited && value.length > 0 && !hasDate;
  });
}

/** `procedure` is the span of the chosen procedure: a date in its sentence is its date. */
export function collectDates(
  document: SourceDocument,
  mentions: Mentions,
  procedure: Span | undefined,
): Candidate<LocalDate>[] {
  const { kind, referenceDate } = document;
  const dates = kind === 'scan' ? selectPrintedDates(mentions.dates) : mentions.dates;
  const order = inferDateOrder(document, dates);
  const isInLetter = containsTerm(document, 'letter', 'dischargeSummary');
  const minReliableScore = hasIllegibleDate(document, mentions) ? SCORES.procedureSentence : 0;
  const candidates = dates.flatMap((mention) => {
    const [value, alternative] = listReadings(mention, order, referenceDate);
    if (!value) return [];
    const context = getContext(document, mentions, mention);
    const score =
      kind === 'scan'
        ? scorePrintedDate(document, mention, context, { procedure, isInLetter })
        : scoreSpokenDate(document, mention, context);
    const isUnreliable =
      score < minReliableScore ||
      alternative !== undefined ||
      value > referenceDate ||
      value < EARLIEST_ENTRY_DATE;
    return [{ start: mention.start, end: mention.end, value, score, isUnreliable }];
  });
  return applyCorrections(document, candidates);
}
