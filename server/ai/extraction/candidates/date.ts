import { detectDateOrder, getUnambiguousDate, type DateOrder, type LocalDate } from '@shared/date';
import { EARLIEST_ENTRY_DATE } from '@shared/entry';
import { inferYear, type DateMention } from '../mentions/dateMention';
import type { Mentions } from '../mentions/findMentions';
import type { SourceDocument } from '../pairs/findPairs';
import { isNarrative } from '../pairs/valueItems';
import { hasType, sliceSpan, type Span, type Token } from '../token';
import type { Candidate } from '../types';
import type { TermType } from '../vocabulary/types';
import {
  containsSpan,
  findSentence,
  getContext,
  isLetter,
  isOtherEvent,
  type Context,
} from './context';
import { applyCorrections } from './corrections';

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
  signature: 0.62,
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
const STEM_LENGTH = 6;
const MIN_USAGE_DIFFERENCE = 2;

/** Returns the order shown by the other dates of the document, or else by its language. */
function inferDateOrder(
  { tokens, language }: SourceDocument,
  dates: DateMention[],
): DateOrder | null {
  if (language !== 'en') return 'dayFirst';
  const countUsages = (type: 'americanUsage' | 'britishUsage'): number =>
    new Set(tokens.filter((token) => hasType(token, type)).map((token) => token.key)).size;
  const difference = countUsages('americanUsage') - countUsages('britishUsage');
  const usualOrder = difference > 0 ? 'monthFirst' : 'dayFirst';
  const shownOrder = detectDateOrder(dates.map(({ readings }) => readings));
  return shownOrder ?? (Math.abs(difference) >= MIN_USAGE_DIFFERENCE ? usualOrder : null);
}

/** Returns the possible values of `mention`. More than one means that it is ambiguous. */
function listReadings(
  { readings }: DateMention,
  order: DateOrder | null,
  referenceDate: LocalDate,
): LocalDate[] {
  const date = getUnambiguousDate(readings) ?? (order && readings[order]);
  if (date) return [date];
  const dates = Object.values(readings).filter((reading) => reading !== null);
  const pastDates = dates.filter((reading) => reading <= referenceDate);
  return pastDates.length > 0 ? pastDates : dates;
}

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

function scorePrintedDate(
  { tokens, labelsByIndex }: SourceDocument,
  mention: Span,
  context: Context,
  { procedure, isInLetter }: DateEvidence,
): number {
  if (context.isLabelled ? isOtherEvent(context) : followsOtherEvent(context)) return SCORES.none;
  if (hasType(labelsByIndex.get(mention.start)?.label, 'past', 'planned')) return SCORES.none;
  if (hasType(context, 'documentEvent', 'from', 'until') && !hasType(context, 'procedure'))
    return SCORES.otherDate;
  if (hasType(context, 'end')) return SCORES.endLabel;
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
      ? SCORES.signature
      : SCORES.dateLabel;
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

/** A printed date without a year takes it from the document, which may be scanned years later. */
function anchorYear(mention: DateMention, documentDate: LocalDate | undefined): DateMention {
  const [, month, day] = (mention.readings.dayFirst ?? '').split('-').map(Number);
  if (mention.form !== 'withoutYear' || !documentDate || !month || !day) return mention;
  const date = inferYear(month, day, documentDate) ?? null;
  return { ...mention, readings: { dayFirst: date, monthFirst: date } };
}

/** "Today" in a printed document is not the day of the scan. */
function selectPrintedDates(dates: DateMention[]): DateMention[] {
  const completeDates = dates.filter(({ form }) => form === 'complete');
  const documentDate = completeDates
    .flatMap(({ readings }) => getUnambiguousDate(readings) ?? [])
    .sort()
    .at(-1);
  return dates
    .filter(({ form }) => form === 'complete' || form === 'withoutYear')
    .map((mention) => anchorYear(mention, documentDate));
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
  const isInLetter = isLetter(document);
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
