import type { Mentions } from '../mentions/findMentions';
import { MINUTES_PER_HALF_DAY, type TimeMention } from '../mentions/times';
import type { SourceDocument } from '../pairs/findPairs';
import {
  hasType,
  isClauseSeparator,
  skipBackward,
  skipForward,
  type Span,
  type Token,
} from '../token';
import type { Candidate } from '../types';
import {
  containsSpan,
  findSentence,
  getContext,
  isOtherEvent,
  startsWithUnknownSubject,
  type Context,
} from './context';
import { isCorrection } from './corrections';
import { isInOperatingClause } from './dateCues';

interface TimedEvent extends TimeMention {
  context: Context;
}

const SCORES = { procedureTimes: 0.9, genericTimes: 0.8, bareRange: 0.7, none: 0 };
const MAX_RANGE_GAP = 4;
const MAX_EXPLANATION_LENGTH = 8;
const MAX_LOG_LINE_LENGTH = 16;
/** A longer interval that passes midnight or noon more probably comes from a misread time. */
const MAX_WRAPPED_MINUTES = 10 * 60;

function createInterval(start: TimedEvent, end: TimedEvent, score: number): Candidate<number> {
  const minutesPerDay = 2 * MINUTES_PER_HALF_DAY;
  const period = start.isTwelveHour || end.isTwelveHour ? MINUTES_PER_HALF_DAY : minutesPerDay;
  const difference = end.minutes - start.minutes;
  const value = (difference + 2 * minutesPerDay) % period;
  return {
    start: start.start,
    end: end.end,
    value,
    score,
    isUnreliable: difference < 0 && value > MAX_WRAPPED_MINUTES,
  };
}

/** Returns whether nothing but their form says that the times of `interval` are the procedure's. */
export function isBareRange(interval: Candidate<number>): boolean {
  return interval.score <= SCORES.bareRange;
}

function getBoundary({ context }: TimedEvent): 'start' | 'end' | undefined {
  const type =
    context.types.findLast((candidate) => candidate === 'start' || candidate === 'end') ??
    (context.isLabelled
      ? context.types.findLast((candidate) => candidate === 'from' || candidate === 'until')
      : undefined);
  if (!type) return undefined;
  return type === 'start' || type === 'from' ? 'start' : 'end';
}

/** "8:10 - 9:30", "od 8 do 10", or two adjacent cells in the row of one label. */
function isRange(
  { tokens, labelsByIndex }: SourceDocument,
  mentions: Mentions,
  first: TimedEvent,
  second: TimedEvent,
): boolean {
  if (second.start - first.end > MAX_RANGE_GAP) return false;
  const [link, ...others] = tokens
    .slice(first.end, second.start)
    .filter(
      (token, offset) =>
        token.key !== ':' && mentions.reservedIndexes.get(first.end + offset) !== 'date',
    );
  if (!link)
    return (
      labelsByIndex.has(first.start) &&
      labelsByIndex.get(first.start) === labelsByIndex.get(second.start)
    );
  const isBetween = hasType(link, 'conjunction') && hasType(first.context, 'from');
  // "Start / end: 22:10 / 23:35"
  if (link.key === '/') return hasType(first.context, 'start') && hasType(first.context, 'end');
  return (
    others.every((token) => hasType(token, 'until', 'stopWord')) &&
    (link.key === '-' || hasType(link, 'until') || isBetween)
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

function scoreRange({ kind }: SourceDocument, { context }: TimedEvent): number {
  if (isOtherEvent(context) || (kind === 'scan' && context.types.at(-1) === 'theatre'))
    return SCORES.none;
  if (hasType(context, 'procedure', 'start', 'duration', 'performed')) return SCORES.procedureTimes;
  if (kind === 'voice' || hasType(context, 'operator') || context.types.at(-1) === 'time')
    return SCORES.genericTimes;
  if (context.hasUnknownWord && !hasType(context, 'procedureName')) return SCORES.none;
  if (hasType(context, 'otherLabel', 'otherStaff')) return SCORES.none;
  return hasType(context, 'time', 'date', 'from') ? SCORES.genericTimes : SCORES.bareRange;
}

/** Returns the index of "koniec výkonu" in the log line "14:14 kanyla fixovaná, koniec výkonu". */
function findLoggedBoundary(
  tokens: Token[],
  { reservedIndexes }: Mentions,
  time: TimeMention,
): number | undefined {
  if (!tokens[time.start]?.startsLine) return undefined;
  const namesBoundary = (index: number): boolean => {
    const words = tokens.slice(index, index + 3).filter(({ startsLine }) => !startsLine);
    return (
      isClauseSeparator(tokens[index - 1]) &&
      words[0] === tokens[index] &&
      !words.some(({ kind }) => kind === 'number') &&
      words.some((word) => hasType(word, 'start', 'end')) &&
      words.some((word) => hasType(word, 'procedure'))
    );
  };
  const index = skipForward(
    tokens,
    time.end,
    MAX_LOG_LINE_LENGTH,
    (token, tokenIndex) =>
      !token.startsLine && reservedIndexes.get(tokenIndex) !== 'time' && !namesBoundary(tokenIndex),
  );
  return namesBoundary(index) ? index : undefined;
}

/** A time that opens its clause is explained by what follows: "09:48 knife to skin". */
function getTimeContext(document: SourceDocument, mentions: Mentions, time: TimeMention): Context {
  const { tokens } = document;
  const context = getContext(document, mentions, time);
  const start = skipBackward(
    tokens,
    time.start,
    MAX_RANGE_GAP,
    (token, index) =>
      !tokens[index + 1]?.startsBlock &&
      (hasType(token, 'at') || mentions.reservedIndexes.get(index) === 'date'),
  );
  // A Slovak or Czech verb can follow its time anywhere in a sentence: "sme o 23.20 začali".
  const hasFreeOrder =
    document.kind === 'voice' ||
    (document.language !== 'en' && hasType(tokens[time.start - 1], 'at'));
  const opensClause =
    hasFreeOrder || tokens[start]?.startsBlock || isClauseSeparator(tokens[start - 1]);
  if (!opensClause || hasType(context, 'start', 'end', 'otherEvent', 'from', 'until'))
    return context;
  const wordsStart = findLoggedBoundary(tokens, mentions, time) ?? time.end;
  const end = skipForward(
    tokens,
    wordsStart,
    MAX_EXPLANATION_LENGTH,
    (token) => token.kind !== 'number' && !token.startsLine && !isClauseSeparator(token),
  );
  const words = tokens.slice(wordsStart, end);
  if (!tokens[start]?.startsLine && words.some(({ key }, index) => key === ':' && index > 0))
    return context;
  return {
    ...context,
    types: [...context.types, ...words.flatMap((word) => word.types)],
    hasUnknownSubject: context.hasUnknownSubject === true || startsWithUnknownSubject(words),
  };
}

/** Matches both numbers of "21 JUL 26 0912-0956". */
function isInDatedRange(tokens: Token[], { reservedIndexes }: Mentions, index: number): boolean {
  const start = tokens[index - 1]?.key === '-' ? index - 2 : index;
  return reservedIndexes.get(start - 1) === 'date' && tokens[start + 1]?.key === '-';
}

function listEvents(document: SourceDocument, mentions: Mentions): TimedEvent[] {
  const events: TimedEvent[] = [];
  for (const time of mentions.times) {
    const key = document.tokens[time.start]?.key ?? '';
    const context = getTimeContext(document, mentions, time);
    // In print, "at 12 o'clock" is a position, and "2019" is a year unless a label says otherwise.
    const isBareHour = time.isTwelveHour && !/\d[:.,]?\d\d/.test(key);
    const isBareNumber = /^\d+$/.test(key) && time.end - time.start === 1;
    const isTimed =
      key.length === 4 &&
      (hasType(context, 'time', 'start', 'end', 'at', 'from', 'until', 'procedure', 'duration') ||
        document.tokens[time.start - 1]?.key === 'out' ||
        isInDatedRange(document.tokens, mentions, time.start));
    if (document.kind === 'scan' && (isBareHour || (isBareNumber && !isTimed))) continue;
    const previous = events.at(-1);
    const isReplacement =
      previous &&
      !hasType(context, 'start', 'end', 'until') &&
      isCorrection(document, previous, time);
    if (isReplacement)
      events.splice(-1, 1, { ...time, start: previous.start, context: previous.context });
    else events.push({ ...time, context });
  }
  return events;
}

/** "Anaesthesia: start 8:00, end 9:30": the bare "end" belongs to the start before it. */
function selectProcedureEvents(
  { tokens, kind }: SourceDocument,
  events: TimedEvent[],
): TimedEvent[] {
  return events.filter((event, index) => {
    const previous = events[index - 1];
    const continuesOtherEvent =
      previous !== undefined &&
      isOtherEvent(previous.context) &&
      getBoundary(previous) === 'start' &&
      getBoundary(event) === 'end' &&
      !hasType(event.context, 'procedure') &&
      tokens[previous.start]?.lineIndex === tokens[event.start]?.lineIndex;
    const hasOtherSubject =
      kind === 'scan' && event.context.hasUnknownSubject && !hasType(event.context, 'procedure');
    return !isOtherEvent(event.context) && !continuesOtherEvent && !hasOtherSubject;
  });
}

/** Returns the events of the most specific kind: those that name the procedure, or nothing else. */
function selectMostSpecific(events: TimedEvent[]): TimedEvent[] {
  const tiers = [
    events.filter(({ context }) => hasType(context, 'procedure')),
    events.filter(
      ({ context }) =>
        !context.hasUnknownWord &&
        !(hasType(context, 'procedureName') && !context.isLabelled && !hasType(context, 'step')),
    ),
    events.filter(({ context }) => !context.hasUnknownWord),
    events.filter(({ context }) => !context.isLabelled || hasType(context, 'otherLabel')),
  ];
  return tiers.find((tier) => tier.length > 0) ?? [];
}

/** "Punkce 9:12, konec 9:53": a step that is timed beside the end is the start. */
function findFirstStep(
  { tokens }: SourceDocument,
  events: TimedEvent[],
  end: TimedEvent | undefined,
): TimedEvent | undefined {
  const step = end && events[events.indexOf(end) - 1];
  if (!step || getBoundary(step) || end.start - step.end > MAX_RANGE_GAP) return undefined;
  const word =
    tokens[
      skipBackward(tokens, step.start, 1, (token) => token.key === ':' || hasType(token, 'at')) - 1
    ];
  return hasType(word, 'procedureName', 'procedureAction', 'procedure') ? step : undefined;
}

/** "Needle in 11:22, out 11:58" */
function findElidedEnd(
  { tokens }: SourceDocument,
  events: TimedEvent[],
  start: TimedEvent | undefined,
): TimedEvent | undefined {
  const next = start && events[events.indexOf(start) + 1];
  return next &&
    /^(?:out|off|done)$/.test(
      tokens[skipBackward(tokens, next.start, 1, ({ key }) => key === ':') - 1]?.key ?? '',
    )
    ? next
    : undefined;
}

/** Returns the minutes between the times at which the procedure started and ended. */
export function collectIntervals(
  document: SourceDocument,
  mentions: Mentions,
  procedure: Span | undefined,
): Candidate<number>[] {
  const events = listEvents(document, mentions);
  const sentence = procedure && findSentence(document.tokens, procedure);
  const timesProcedure = (event: TimedEvent): boolean =>
    document.kind === 'scan' &&
    !isOtherEvent(event.context) &&
    (containsSpan(sentence, event) || isInOperatingClause(document.tokens, event));
  const rangeEvents = new Set<TimedEvent>();
  const ranges = events.flatMap((event, index) => {
    const next = events[index + 1];
    if (!next || rangeEvents.has(event) || !isRange(document, mentions, event, next)) return [];
    rangeEvents.add(event).add(next);
    return isClockPosition(document, event, next)
      ? []
      : [
          createInterval(
            event,
            next,
            Math.max(scoreRange(document, event), timesProcedure(event) ? SCORES.bareRange : 0),
          ),
        ];
  });
  const singleEvents = selectProcedureEvents(
    document,
    events.filter((event) => !rangeEvents.has(event)),
  );
  const [starts = [], ends = []] = ['start', 'end'].map((boundary) =>
    selectMostSpecific(singleEvents.filter((event) => getBoundary(event) === boundary)),
  );
  const end = ends.at(-1) ?? findElidedEnd(document, singleEvents, starts[0]);
  const start =
    starts[0] ??
    findFirstStep(document, singleEvents, end) ??
    singleEvents.find(
      (event) =>
        event.start < (end?.start ?? 0) &&
        (event.context.isLabelled
          ? hasType(event.context, 'procedure') && hasType(event.context, 'time')
          : timesProcedure(event)),
    );
  return start && end ? [...ranges, createInterval(start, end, SCORES.procedureTimes)] : ranges;
}
