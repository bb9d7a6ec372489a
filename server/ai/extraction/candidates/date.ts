import { countDaysBetween, type LocalDate } from '@shared/date';
import { EARLIEST_ENTRY_DATE } from '@shared/entry';
import type { Mentions } from '../mentions/findMentions';
import type { TimeMention } from '../mentions/times';
import type { SourceDocument } from '../pairs/findPairs';
import { hasType, sliceSpan, type Span } from '../token';
import type { Candidate } from '../types';
import { containsTerm, getContext } from './context';
import { applyCorrections } from './corrections';
import { listPrintedDates, type PrintedDate } from './printedDates';
import { inferDateOrder, readDate } from './dateReadings';
import type { DateSubject } from './dateSubjects';
import {
  datesClinicalEvent,
  findDayCaseDate,
  findOnlyRecentDate,
  findSameDayDate,
  isRecent,
} from './impliedDates';
import { scoreSpokenDate } from './spokenDates';

/** How strongly each subject indicates the day of the procedure. */
const SUBJECT_SCORES: Record<DateSubject, number> = {
  amendment: 0.97,
  procedureLabel: 0.96,
  start: 0.92,
  procedureSentence: 0.89,
  performedLabel: 0.88,
  procedureRow: 0.87,
  dateLabel: 0.85,
  operatingClause: 0.75,
  unknownDateLabel: 0.74,
  entry: 0.72,
  header: 0.7,
  sameDayEvent: 0.68,
  end: 0.66,
  attendance: 0.65,

  signature: 0.62,
  unknownCaption: 0.62,
  request: 0.61,
  letter: 0.4,
  documentEvent: 0.4,
  otherEntry: 0.4,
  narrative: 0.4,
  period: 0.3,
  print: 0.3,
  otherEvent: 0,
};
/** The scores of dates that follow from another date. */
const IMPLIED_SCORES = {
  relativeProcedureDay: 0.86,
  relativeDay: 0.73,
  nearStart: 0.67,
  dayCase: 0.65,
  onlyRecentDate: 0.6,
};
/** A weakly supported date that precedes the document's latest by more days belongs to the history. */
const MAX_WEAK_DATE_AGE = 14;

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

/** Returns whether a weakly supported `date` is too old to be the procedure's. */
function isHistory(
  { subject, value }: PrintedDate,
  latestDate: LocalDate,
  referenceDate: LocalDate,
): boolean {
  if (subject === 'unknownCaption') return value < latestDate || !isRecent(value, referenceDate);
  const isWeak = SUBJECT_SCORES[subject] < SUBJECT_SCORES.entry || subject === 'unknownDateLabel';
  return isWeak && countDaysBetween(value, latestDate) > MAX_WEAK_DATE_AGE;
}

function scorePrintedDate(
  date: PrintedDate,
  latestDate: LocalDate,
  referenceDate: LocalDate,
): number {
  const subjectScore = SUBJECT_SCORES[date.subject];
  if (date.isRelative) {
    // "Yesterday I performed" outranks the "Date" of the note, from which it is counted.
    if (subjectScore >= SUBJECT_SCORES.operatingClause) return IMPLIED_SCORES.relativeProcedureDay;
    return subjectScore >= SUBJECT_SCORES.attendance ? IMPLIED_SCORES.relativeDay : 0;
  }
  const score = isHistory(date, latestDate, referenceDate)
    ? Math.min(subjectScore, SUBJECT_SCORES.narrative)
    : subjectScore;
  const isConcurrent =
    date.isNearStart && date.subject !== 'print' && countDaysBetween(date.value, latestDate) <= 1;
  return isConcurrent ? Math.max(score, IMPLIED_SCORES.nearStart) : score;
}

function collectPrintedDates(
  document: SourceDocument,
  mentions: Mentions,
  procedure: Span | undefined,
  startTime: TimeMention | undefined,
): Candidate<LocalDate>[] {
  const { tokens, referenceDate } = document;
  const isLetter = containsTerm(document, 'letter', 'dischargeSummary');
  // Only a date field makes a future date a misreading of the procedure's.
  const dates = listPrintedDates({ document, mentions, procedure, isLetter }, startTime).filter(
    ({ value, subject }) =>
      value <= referenceDate || SUBJECT_SCORES[subject] >= SUBJECT_SCORES.dateLabel,
  );
  const latestDate =
    dates
      .filter(datesClinicalEvent)
      .map(({ value }) => value)
      .sort()
      .at(-1) ?? EARLIEST_ENTRY_DATE;
  const implied: [PrintedDate | undefined, score: number][] = [
    [findSameDayDate(tokens, dates, procedure), IMPLIED_SCORES.relativeDay],
    [findDayCaseDate(tokens, dates), IMPLIED_SCORES.dayCase],
    [startTime && findOnlyRecentDate(dates, referenceDate), IMPLIED_SCORES.onlyRecentDate],
  ];
  const minReliableScore = hasIllegibleDate(document, mentions)
    ? SUBJECT_SCORES.procedureSentence
    : 0;
  return [
    ...dates.map((date) => ({ ...date, score: scorePrintedDate(date, latestDate, referenceDate) })),
    ...implied.flatMap(([date, score]) => (date ? { ...date, score } : [])),
  ].map((date) => ({ ...date, isUnreliable: date.isUnreliable || date.score < minReliableScore }));
}

function collectSpokenDates(document: SourceDocument, mentions: Mentions): Candidate<LocalDate>[] {
  const order = inferDateOrder(document, mentions.dates);
  const candidates = mentions.dates.flatMap((date) => {
    const reading = readDate(date, order, document.referenceDate);
    const score = scoreSpokenDate(document.tokens, date, getContext(document, mentions, date));
    return reading ? { ...reading, score } : [];
  });
  return applyCorrections(document, candidates);
}

/** `procedure` is the span of the chosen procedure, and `startTime` the time at which it began. */
export function collectDates(
  document: SourceDocument,
  mentions: Mentions,
  procedure: Span | undefined,
  startTime: TimeMention | undefined,
): Candidate<LocalDate>[] {
  const candidates =
    document.kind === 'scan'
      ? collectPrintedDates(document, mentions, procedure, startTime)
      : collectSpokenDates(document, mentions);
  return candidates.map((date) => {
    const isOutOfRange = date.value > document.referenceDate || date.value < EARLIEST_ENTRY_DATE;
    return isOutOfRange ? { ...date, isUnreliable: true } : date;
  });
}
