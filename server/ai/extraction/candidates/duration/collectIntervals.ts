import type { AnnotatedDocument } from '../../mentions/findMentions';
import { MINUTES_PER_DAY, MINUTES_PER_HALF_DAY } from '../../mentions/timing/findTimes';
import type { SourceDocument } from '../../pairs/findPairs';
import { containsSpan, findSentence } from '../../span';
import { hasKey, hasType } from '../../token';
import type { Candidate } from '../../types';
import { namesOtherEvent } from '../timingContext';
import type { ProcedureDocument } from '../types';
import { findBoundaries } from './timeBoundaries';
import { listTimedEvents, type TimedEvent } from './timedEvents';

const SCORES = {
  procedureTimes: 0.9,
  genericTimes: 0.8,
  procedureSentence: 0.72,
  bareRange: 0.7,
  none: 0,
};
const MAX_RANGE_GAP = 4;
/** A longer interval that passes midnight or noon more probably comes from a misread time. */
const MAX_WRAPPED_MINUTES = 10 * 60;
const MAX_INTERVAL_MINUTES = 13 * 60;

function createInterval(start: TimedEvent, end: TimedEvent, score: number): Candidate<number> {
  const period = start.isTwelveHour || end.isTwelveHour ? MINUTES_PER_HALF_DAY : MINUTES_PER_DAY;
  const difference = end.minutes - start.minutes;
  const value = (difference + 2 * MINUTES_PER_DAY) % period;
  const isUnreliable = value > (difference < 0 ? MAX_WRAPPED_MINUTES : MAX_INTERVAL_MINUTES);
  return { start: start.start, end: end.end, value, score, isUnreliable };
}

/** Returns whether nothing but their form says that the times of `interval` are the procedure's. */
export function isBareRange(interval: Candidate<number>): boolean {
  return interval.score <= SCORES.procedureSentence;
}

/** "8:10 - 9:30", "od 8 do 10", or the only two times in the row of one label. */
function isRange(
  { tokens, labelsByIndex, reservedIndexes }: AnnotatedDocument,
  first: TimedEvent,
  second: TimedEvent,
): boolean {
  if (second.start - first.end > MAX_RANGE_GAP) return false;
  const [link, ...others] = tokens
    .slice(first.end, second.start)
    .filter(
      (token, offset) => token.key !== ':' && reservedIndexes.get(first.end + offset) !== 'date',
    );
  const { context } = first;
  if (!link) {
    const isSeries = [first.start - 1, second.end].some(
      (index) => reservedIndexes.get(index) === 'time',
    );
    const secondLabel = labelsByIndex.get(second.start)?.label;
    return (
      !isSeries &&
      (secondLabel
        ? secondLabel === context.label
        : hasType(context, 'time', 'until') && !tokens[second.start]?.startsLine)
    );
  }
  // "Start / end: 22:10 / 23:35"
  if (link.key === '/')
    return hasType(context, 'start', 'from') && hasType(context, 'end', 'until');
  const isBetween = hasType(link, 'conjunction') && hasType(context, 'from');
  return (
    others.every((token) => hasType(token, 'until', 'stopWord')) &&
    (hasKey(link, '-', '>') || hasType(link, 'until') || isBetween)
  );
}

/** "An incision was made from 3:00 to 6:00" */
function isClockPosition({ tokens, kind }: SourceDocument, ...range: TimedEvent[]): boolean {
  return (
    kind === 'scan' &&
    hasType(range[0]?.context, 'narrative') &&
    range.every(({ start, isTwelveHour }) => isTwelveHour && tokens[start]?.key.endsWith(':00'))
  );
}

function scoreRange(
  { kind }: SourceDocument,
  { context }: TimedEvent,
  isInProcedureSentence: boolean,
): number {
  if (namesOtherEvent(context)) return SCORES.none;
  const unexplainedScore = isInProcedureSentence ? SCORES.procedureSentence : SCORES.none;
  const measuresStay =
    kind === 'scan' &&
    hasType(context, 'theatre', 'attendance') &&
    !hasType(context, 'procedure', 'performed');
  if (measuresStay) return unexplainedScore;
  if (hasType(context, 'procedure', 'start', 'duration', 'performed')) return SCORES.procedureTimes;
  if (kind === 'voice' || context.types.at(-1) === 'time') return SCORES.genericTimes;
  const hasOtherSubject =
    (context.hasUnknownWord && !hasType(context, 'procedureName', 'procedureAction')) ||
    hasType(context, 'otherLabel', 'otherStaff');
  if (hasOtherSubject) return unexplainedScore;
  return hasType(context, 'time', 'date', 'from')
    ? SCORES.genericTimes
    : Math.max(SCORES.bareRange, unexplainedScore);
}

/** Returns the minutes between the times at which the procedure started and ended. */
export function collectIntervals(document: ProcedureDocument): Candidate<number>[] {
  const { tokens, kind, procedure } = document;
  const events = listTimedEvents(document);
  const sentence = procedure && findSentence(tokens, procedure);
  const isInProcedureSentence = (event: TimedEvent): boolean =>
    kind === 'scan' && containsSpan(sentence, event);
  const rangeEvents = new Set<TimedEvent>();
  const ranges = events.flatMap((event, index) => {
    const next = events[index + 1];
    if (!next || rangeEvents.has(event) || !isRange(document, event, next)) return [];
    rangeEvents.add(event).add(next);
    if (isClockPosition(document, event, next)) return [];
    return createInterval(event, next, scoreRange(document, event, isInProcedureSentence(event)));
  });

  const singleEvents = events.filter((event) => !rangeEvents.has(event));
  const { start: statedStart, end } = findBoundaries(tokens, singleEvents);
  // Without a stated start, the time "of the procedure" is its start.
  const start =
    statedStart ??
    singleEvents.find((event) => {
      const { context } = event;
      if (event.start >= (end?.start ?? 0) || namesOtherEvent(context)) return false;
      return context.label
        ? hasType(context, 'procedure') && hasType(context, 'time')
        : isInProcedureSentence(event);
    });
  return start && end ? [...ranges, createInterval(start, end, SCORES.procedureTimes)] : ranges;
}
