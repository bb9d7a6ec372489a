import { countDaysBetween, type LocalDate } from '@shared/date';
import { EARLIEST_ENTRY_DATE } from '@shared/entry';
import type { AnnotatedDocument } from '../../mentions/findMentions';
import type { TimeMention } from '../../mentions/timing/findTimes';
import { sliceSpan } from '../../span';
import { hasType } from '../../token';
import type { Candidate } from '../../types';
import type { ProcedureDocument } from '../types';
import { SUBJECT_SCORES, type DateSubject } from './dateSubjects';
import {
  findDayCaseDate,
  findOnlyRecentDate,
  findSameDayDate,
  followsPostoperativeDay,
  isRecent,
} from './impliedDates';
import { listPrintedDates, type PrintedDate } from './printedDates';
import { collectSpokenDates } from './spokenDates';

/** The scores of dates that follow from another date. The others are in `SUBJECT_SCORES`. */
const SCORES = {
  /** "Yesterday I performed" outranks the "Date" of the note, from which it is counted. */
  relativeProcedureDay: 0.86,
  relativeDay: 0.73,
  nearStart: 0.67,
  dayCase: 0.65,
  onlyRecentDate: 0.6,
};
const FIELD_SUBJECTS: DateSubject[] = ['procedureLabel', 'performedLabel', 'start', 'dateLabel'];
/** A weakly supported date that is older than the latest event by more days is history. */
const MAX_WEAK_DATE_AGE = 14;

/** No weaker date stands in for a procedure date that is printed but illegible. */
function hasIllegibleDate({ tokens, pairs, reservedIndexes }: AnnotatedDocument): boolean {
  return pairs.some(({ label, valueSpans: [span] }) => {
    if (!span || !hasType(label, 'date') || !hasType(label, 'procedure')) return false;
    const value = sliceSpan(tokens, span);
    const hasDate = value.some((_, offset) => reservedIndexes.get(span.start + offset) === 'date');
    return label.isDelimited && value.length > 0 && !hasDate;
  });
}

function scorePrintedDate(date: PrintedDate, latestDate: LocalDate, today: LocalDate): number {
  const { subject, value } = date;
  const score = SUBJECT_SCORES[subject];
  if (date.isRelative && score >= SUBJECT_SCORES.procedureWord) return SCORES.relativeProcedureDay;
  if (date.isRelative) return score >= SUBJECT_SCORES.attendance ? SCORES.relativeDay : 0;
  const isHistory =
    (score < SUBJECT_SCORES.procedureWord &&
      countDaysBetween(value, latestDate) > MAX_WEAK_DATE_AGE) ||
    (subject === 'unknownCaption' && !isRecent(value, today));
  if (isHistory) return Math.min(score, SUBJECT_SCORES.narrative);
  return date.isNearStart && subject !== 'print' ? Math.max(score, SCORES.nearStart) : score;
}

/** `startTime` is the time at which the procedure began. */
export function collectDates(
  document: ProcedureDocument,
  startTime?: TimeMention,
): Candidate<LocalDate>[] {
  const { tokens, kind, referenceDate } = document;
  if (kind === 'voice') return collectSpokenDates(document);
  // Only a date field makes a future date a misreading of the procedure's.
  const dates = listPrintedDates(document, startTime).filter(
    (date) => date.value <= referenceDate || FIELD_SUBJECTS.includes(date.subject),
  );
  const events = dates.filter(({ subject }) => !['print', 'documentEvent'].includes(subject));
  const latestDate = events.reduce(
    (latest, { value }) => (value > latest ? value : latest),
    EARLIEST_ENTRY_DATE,
  );
  const implied: [PrintedDate | undefined, score: number][] = [
    [findSameDayDate(document, dates), SCORES.relativeDay],
    [findDayCaseDate(tokens, dates), SCORES.dayCase],
    [startTime && findOnlyRecentDate(events, referenceDate), SCORES.onlyRecentDate],
  ];
  const isLaterNote = followsPostoperativeDay(document) && !dates.some((date) => date.isRelative);
  const minScore = isLaterNote || hasIllegibleDate(document) ? SUBJECT_SCORES.procedureSentence : 0;
  return [
    ...dates.map((date) => ({ ...date, score: scorePrintedDate(date, latestDate, referenceDate) })),
    ...implied.flatMap(([date, score]) => (date ? { ...date, score } : [])),
  ].map((date) =>
    date.score < minScore || date.value > referenceDate ? { ...date, isUnreliable: true } : date,
  );
}
