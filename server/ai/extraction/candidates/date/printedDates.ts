import { addDays, type LocalDate } from '@shared/date';
import { hasCue } from '../../lexicon/cues';
import { parseDateAt } from '../../mentions/timing/findDates';
import { MINUTES_PER_DAY, type TimeMention } from '../../mentions/timing/findTimes';
import { findIndexBefore, indexSpans, skipForward, type Span } from '../../span';
import { hasType, includesType, type Token } from '../../token';
import { isTimingLink, type TimingContext } from '../timingContext';
import type { ProcedureDocument } from '../types';
import { collectDateEvidence } from './dateEvidence';
import { findLatestCompleteDate, inferDateOrder, readDate, type DateReading } from './dateReadings';
import { classifyDate, type DateSubject } from './dateSubjects';

export interface PrintedDate extends DateReading {
  subject: DateSubject;
  context: TimingContext;
  /** The value is counted from the document's own date: "yesterday", "on Tuesday". */
  isRelative: boolean;
  /** The date has a time of day that is close to the start of the procedure. */
  isNearStart?: boolean;
}

/** The subjects that tell when the text was written, the most direct first. */
const WRITING_DATE_SUBJECTS: DateSubject[] = [
  'dateLabel',
  'entry',
  'letter',
  'header',
  'signature',
  'documentEvent',
  'unknownCaption',
];
const MAX_OPENING_LENGTH = 25;
const MAX_NEAR_START_MINUTES = 150;
const MAX_OVERNIGHT_MINUTES = 6 * 60;

/** The discharge sheet of a day case, which gives the hour of the arrival, is no letter. */
function isLetter(document: ProcedureDocument): boolean {
  const isDayCase = document.times.some(({ start }) =>
    document.tokens
      .slice(start - 2, start)
      .some(
        (token) => hasType(token, 'arrival') && document.reservedIndexes.get(start - 1) !== 'date',
      ),
  );
  return !isDayCase && includesType(document.tokens, 'letter', 'dischargeSummary');
}

/** Returns the indexes at which the time of `date` may be: "14.7. 23:20", "23:20 on the 14th". */
function listTimeIndexes(tokens: Token[], date: Span): number[] {
  const nextIndex = skipForward(
    tokens,
    date.end,
    2,
    (token) => isTimingLink(token) && token.key !== '.',
  );
  const cueIndex = findIndexBefore(tokens, date.start, 'article');
  // A date that has its own line heads the entry on the next one.
  const isSeparate = tokens[nextIndex]?.startsLine && !tokens[date.start]?.startsLine;
  return [
    isSeparate ? [] : nextIndex,
    hasCue(tokens[cueIndex], 'datePreposition') ? cueIndex - 1 : [],
  ].flat();
}

/** Moves a timestamp that midnight separates from `startTime` to the day of the start. */
function alignWithStart(date: PrintedDate, time: TimeMention, startTime: TimeMention): PrintedDate {
  if (time === startTime)
    return date.subject === 'procedureLabel' ? date : { ...date, subject: 'start' };
  const difference = time.minutes - startTime.minutes;
  const dayOffset = Math.round(difference / MINUTES_PER_DAY);
  const distance = Math.abs(difference - dayOffset * MINUTES_PER_DAY);
  const value = addDays(date.value, distance > MAX_OVERNIGHT_MINUTES ? 0 : dayOffset);
  return { ...date, value, isNearStart: distance <= MAX_NEAR_START_MINUTES };
}

/** Returns the date of `subject` with the lowest `getRank`. */
function selectLowest(
  dates: PrintedDate[],
  subject: DateSubject,
  getRank: (date: PrintedDate) => number,
): PrintedDate | undefined {
  const subjectDates = dates.filter((date) => date.subject === subject);
  return subjectDates.sort((first, second) => getRank(first) - getRank(second))[0];
}

/** Of a log's entries, the last before `end` holds the procedure. */
function markOtherEntries(dates: PrintedDate[], end: number): PrintedDate[] {
  const entry = selectLowest(dates, 'entry', ({ start }) => (start < end ? -start : start));
  return dates.map((date) =>
    date.subject === 'entry' && date !== entry ? { ...date, subject: 'otherEntry' } : date,
  );
}

/** Of the dates in the sentence of `procedure`, the nearest to it is its own. */
function markSentenceDetails(dates: PrintedDate[], procedure: Span): PrintedDate[] {
  const nearest = selectLowest(dates, 'procedureSentence', ({ start, end }) =>
    Math.max(start - procedure.end, procedure.start - end),
  );
  return dates.map((date) =>
    date.subject === nearest?.subject && date !== nearest
      ? { ...date, subject: 'narrative' }
      : date,
  );
}

/** Returns the document's own date. A sentence gives it only at the very start of the text. */
function findWritingDate(dates: PrintedDate[]): PrintedDate | undefined {
  const subject = WRITING_DATE_SUBJECTS.find((item) => dates.some((date) => date.subject === item));
  // A text is dictated before it is signed, and a letter is written after the events in it.
  const direction = subject === 'documentEvent' ? 1 : -1;
  if (subject) return selectLowest(dates, subject, ({ value }) => direction * Date.parse(value));
  return dates.findLast(
    (date) =>
      date.subject === 'narrative' &&
      date.start < MAX_OPENING_LENGTH &&
      !hasType(date.context, 'performed', 'ancillary', 'condition'),
  );
}

/** Returns the value and the subject of each date in a scanned document, in reading order. */
export function listPrintedDates(
  document: ProcedureDocument,
  startTime?: TimeMention,
): PrintedDate[] {
  const { procedure } = document;
  const [order, isInLetter] = [inferDateOrder(document, document.dates), isLetter(document)];
  // The page may be scanned years later, so a missing year and "today" refer to its own dates.
  const resolveDates = (isRelative: boolean, referenceDate: LocalDate): PrintedDate[] =>
    document.dates.flatMap(({ start, form }) => {
      if (['relative', 'weekday'].includes(form) !== isRelative) return [];
      const date = parseDateAt({ ...document, referenceDate }, start);
      const reading = date && readDate(date, order, document.referenceDate);
      if (!reading) return [];
      const evidence = collectDateEvidence(document, date);
      const subject = classifyDate(evidence, isInLetter || isRelative);
      return { ...reading, subject, context: evidence.context, isRelative };
    });

  const absoluteDates = markOtherEntries(
    resolveDates(false, findLatestCompleteDate(document.dates, document.referenceDate)),
    Math.min(procedure?.start ?? 0, startTime?.start ?? Infinity),
  );
  const writingDate = findWritingDate(
    absoluteDates.filter((date) => !date.isUnreliable && date.value <= document.referenceDate),
  );
  const dates = [...absoluteDates, ...(writingDate ? resolveDates(true, writingDate.value) : [])];
  const timesByIndex = indexSpans(document.times);
  return (procedure ? markSentenceDetails(dates, procedure) : dates)
    .sort((first, second) => first.start - second.start)
    .map((date) => {
      const [time] = listTimeIndexes(document.tokens, date).flatMap(
        (index) => timesByIndex.get(index) ?? [],
      );
      return time && startTime ? alignWithStart(date, time, startTime) : date;
    });
}
