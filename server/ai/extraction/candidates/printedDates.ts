import { addDays, type LocalDate } from '@shared/date';
import { isRelativeDate } from '../mentions/dateMention';
import { parseDateAt } from '../mentions/dates';
import { MINUTES_PER_DAY, type TimeMention } from '../mentions/times';
import { hasType, indexSpans, type Span } from '../token';
import { type Context } from './context';
import { findStampTime } from './dateCues';
import { findLatestCompleteDate, inferDateOrder, readDate, type DateReading } from './dateReadings';
import { classifyDate, getDateContext, type DateScope, type DateSubject } from './dateSubjects';

export interface PrintedDate extends DateReading {
  subject: DateSubject;
  context: Context;
  /** The value is counted from the document's own date: "yesterday", "on Tuesday". */
  isRelative: boolean;
  /** The date has a time of day that is close to the start of the procedure. */
  isNearStart: boolean;
}

/** The subjects that tell when the text was written, the most direct first. */
const WRITING_DATE_SUBJECTS: DateSubject[] = [
  'dateLabel',
  'entry',
  'letter',
  'header',
  'unknownDateLabel',
  'signature',
  'documentEvent',
  'unknownCaption',
  'narrative',
];
const MAX_OPENING_LENGTH = 25;
const MAX_NEAR_START_MINUTES = 150;
const MAX_OVERNIGHT_MINUTES = 6 * 60;

/** Moves a timestamp that midnight separates from `startTime` to the day of the start. */
function alignWithStart(
  date: PrintedDate,
  stampTime: TimeMention,
  startTime: TimeMention,
): PrintedDate {
  if (stampTime === startTime)
    return date.subject === 'procedureLabel' ? date : { ...date, subject: 'start' };
  const difference = stampTime.minutes - startTime.minutes;
  const dayOffset = Math.round(difference / MINUTES_PER_DAY);
  const distance = Math.abs(difference - dayOffset * MINUTES_PER_DAY);
  if (distance > MAX_OVERNIGHT_MINUTES) return date;
  return {
    ...date,
    value: addDays(date.value, dayOffset),
    isNearStart: distance <= MAX_NEAR_START_MINUTES,
  };
}

/** Of the entries of a log, only the last before `end` holds the procedure. */
function selectEntry(dates: PrintedDate[], end: number): PrintedDate[] {
  const entries = dates.filter(({ subject }) => subject === 'entry');
  const ownEntry = entries.findLast(({ start }) => start < end) ?? entries[0];
  return dates.map((date) =>
    date.subject === 'entry' && date !== ownEntry ? { ...date, subject: 'otherEntry' } : date,
  );
}

/** Of several dates in the procedure's sentence, only the nearest to its name is its own. */
function selectSentenceDate(dates: PrintedDate[], procedure: Span | undefined): PrintedDate[] {
  if (!procedure) return dates;
  const measureDistance = ({ start, end }: Span): number =>
    Math.max(start - procedure.end, procedure.start - end);
  const [ownDate] = dates
    .filter(({ subject }) => subject === 'procedureSentence')
    .sort(
      (first, second) =>
        Number(first.isRelative) - Number(second.isRelative) ||
        measureDistance(first) - measureDistance(second),
    );
  return dates.map((date) =>
    date.subject === 'procedureSentence' && date !== ownDate
      ? { ...date, subject: 'narrative' }
      : date,
  );
}

function findWritingDate(dates: PrintedDate[], referenceDate: LocalDate): LocalDate | undefined {
  // Of the dates in sentences, only one that opens the text can be its own.
  const reliableDates = dates.filter(
    ({ subject, isUnreliable, value, start, context }) =>
      !isUnreliable &&
      value <= referenceDate &&
      (subject !== 'narrative' ||
        (start < MAX_OPENING_LENGTH && !hasType(context, 'performed', 'ancillary', 'condition'))),
  );
  return WRITING_DATE_SUBJECTS.flatMap((subject) => {
    const values = reliableDates
      .filter((date) => date.subject === subject)
      .map(({ value }) => value)
      .sort();
    // A text is dictated before it is signed, and a letter is written after the events in it.
    return values.at(subject === 'documentEvent' || subject === 'signature' ? 0 : -1) ?? [];
  })[0];
}

/** Returns the value and the subject of each date in a scanned document, in reading order. */
export function listPrintedDates(
  scope: DateScope,
  startTime: TimeMention | undefined,
): PrintedDate[] {
  const { document, mentions, procedure } = scope;
  const order = inferDateOrder(document, mentions.dates);
  // The page may be scanned years later, so a missing year and "today" refer to its own dates.
  const resolveDates = (isRelative: boolean, referenceDate: LocalDate): PrintedDate[] =>
    mentions.dates.flatMap((mention) => {
      if (isRelativeDate(mention) !== isRelative) return [];
      const date =
        mention.form === 'complete'
          ? mention
          : parseDateAt({ ...document, referenceDate }, mention.start);
      const reading = date && readDate(date, order, document.referenceDate);
      if (!reading) return [];
      const context = getDateContext(scope, date);
      return {
        ...reading,
        subject: classifyDate(scope, date, context),
        context,
        isRelative,
        isNearStart: false,
      };
    });

  const absoluteDates = selectEntry(
    resolveDates(false, findLatestCompleteDate(mentions.dates, document.referenceDate)),
    Math.min(procedure?.start ?? 0, startTime?.start ?? Infinity),
  );
  const writingDate = findWritingDate(absoluteDates, document.referenceDate);
  // A relative date cannot be a dateline.
  const relativeDates = (writingDate ? resolveDates(true, writingDate) : []).map(
    (date): PrintedDate =>
      WRITING_DATE_SUBJECTS.includes(date.subject) ? { ...date, subject: 'narrative' } : date,
  );
  const timesByIndex = indexSpans(mentions.times);
  return selectSentenceDate([...absoluteDates, ...relativeDates], procedure)
    .sort((first, second) => first.start - second.start)
    .map((date) => {
      const stampTime = findStampTime(document.tokens, timesByIndex, date);
      return stampTime && startTime ? alignWithStart(date, stampTime, startTime) : date;
    });
}
