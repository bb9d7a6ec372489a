import { detectDateOrder, getUnambiguousDate, type DateOrder, type LocalDate } from '@shared/date';
import { EARLIEST_ENTRY_DATE } from '@shared/entry';
import { inferYear, type DateMention } from '../mentions/dates';
import type { Mentions } from '../mentions/findMentions';
import type { SourceDocument } from '../pairs/findPairs';
import { hasType, type Span } from '../token';
import type { Candidate } from '../types';
import {
  containsSpan,
  findSentence,
  getContext,
  isLetter,
  isOtherEvent,
  type Context,
} from './context';
import { applyCorrections } from './corrections';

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

function scorePrintedDate(
  context: Context,
  isInProcedureSentence: boolean,
  isInLetter: boolean,
): number {
  if (isOtherEvent(context)) return SCORES.none;
  if (hasType(context, 'documentEvent', 'from', 'until') && !hasType(context, 'procedure'))
    return SCORES.otherDate;
  if (hasType(context, 'end')) return SCORES.endLabel;
  if (hasType(context, 'start')) return SCORES.startLabel;
  const namesProcedure =
    hasType(context, 'procedure', 'performed') ||
    (hasType(context, 'date') && hasType(context, 'method', 'procedureName'));
  if (namesProcedure && context.isLabelled && (!context.hasUnknownWord || hasType(context, 'date')))
    return SCORES.procedureLabel;
  if (isInProcedureSentence) return SCORES.procedureSentence;
  if (namesProcedure) return SCORES.procedureWord;
  if (isInLetter) return SCORES.otherDate;
  if (hasType(context, 'date'))
    return context.hasUnknownWord || hasType(context, 'document')
      ? SCORES.signature
      : SCORES.dateLabel;
  if (
    !context.hasUnknownWord &&
    !hasType(context, 'procedureName', 'diagnosis', 'indication', 'patient')
  )
    return SCORES.unlabelled;
  return SCORES.otherDate;
}

function scoreSpokenDate(
  { tokens }: SourceDocument,
  mention: DateMention,
  context: Context,
): number {
  const cue = context.types.findLast((type) =>
    [
      'otherEvent',
      'planned',
      'past',
      'performed',
      'operator',
      'assistant',
      'procedureName',
    ].includes(type),
  );
  const previous = tokens[mention.start - 1];
  const isDenied = hasType(previous, 'negation') && !hasType(previous, 'weakCorrection');
  if (isDenied || (cue && isOtherEvent({ ...context, types: [cue] }))) return SCORES.none;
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

/** `procedure` is the span of the chosen procedure: a date in its sentence is its date. */
export function collectDates(
  document: SourceDocument,
  mentions: Mentions,
  procedure: Span | undefined,
): Candidate<LocalDate>[] {
  const { tokens, kind, referenceDate } = document;
  const dates = kind === 'scan' ? selectPrintedDates(mentions.dates) : mentions.dates;
  const order = inferDateOrder(document, dates);
  const sentence = procedure && findSentence(tokens, procedure);
  const isInLetter = isLetter(document);
  const candidates = dates.flatMap((mention) => {
    const [value, alternative] = listReadings(mention, order, referenceDate);
    if (!value) return [];
    const context = getContext(document, mentions, mention);
    const score =
      kind === 'scan'
        ? scorePrintedDate(context, containsSpan(sentence, mention), isInLetter)
        : scoreSpokenDate(document, mention, context);
    const isUnreliable =
      alternative !== undefined || value > referenceDate || value < EARLIEST_ENTRY_DATE;
    return [{ start: mention.start, end: mention.end, value, score, isUnreliable }];
  });
  return applyCorrections(document, candidates);
}
