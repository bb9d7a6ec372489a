import { includesCue } from '../../lexicon/cues';
import type { AnnotatedDocument } from '../../mentions/findMentions';
import type { TimeMention } from '../../mentions/timing/findTimes';
import { skipBackward, skipForward, sliceSpan, splitSpan, type Span } from '../../span';
import { hasType, isClauseSeparator, isUnknownWord, type Token } from '../../token';
import { isCorrection } from '../spokenCorrections';
import { createTimingContext, findTimingContext, type TimingContext } from '../timingContext';

/** A time of day with the words that say what happened at it. */
export interface TimedEvent extends TimeMention {
  context: TimingContext;
}

const MAX_DATE_LENGTH = 5;
const MAX_EXPLANATION_LENGTH = 8;
const MIN_LOG_LINE_COUNT = 3;
const MAX_LOG_LINE_LENGTH = 18;
const MAX_BOUNDARY_CLAUSE_LENGTH = 3;

/** Returns whether only a date or a preposition stands before `time` on its line. */
function opensLine({ tokens, reservedIndexes }: AnnotatedDocument, time: Span): boolean {
  const isPrefix = (token: Token, index: number): boolean =>
    !tokens[index + 1]?.startsLine &&
    (hasType(token, 'at') || reservedIndexes.get(index) === 'date');
  return tokens[skipBackward(tokens, time.start, MAX_DATE_LENGTH, isPrefix)]?.startsLine === true;
}

/** Returns the times that open a line of text, if there are enough of them for a log. */
function findLogTimes(document: AnnotatedDocument): Set<TimeMention> {
  const times = document.times.filter(
    (time) => opensLine(document, time) && !document.tokens[time.end]?.startsLine,
  );
  return new Set(times.length >= MIN_LOG_LINE_COUNT ? times : []);
}

/** Returns the words of each clause after `time` on its line, without the author's initials. */
function listFollowingClauses(tokens: Token[], time: Span): Token[][] {
  const hasInitials = isUnknownWord(tokens[time.end]) && tokens[time.end + 1]?.startsCell;
  const start = time.end + (hasInitials ? 1 : 0);
  const end = skipForward(tokens, start, MAX_LOG_LINE_LENGTH, (token) => !token.startsLine);
  const isWord = (token: Token): boolean => token.kind !== 'number' && !isClauseSeparator(token);
  return splitSpan(tokens, { start, end }, (_, index) => isClauseSeparator(tokens[index - 1]))
    .map((clause) => sliceSpan(tokens, clause))
    .map((words) => words.slice(0, skipForward(words, 0, MAX_EXPLANATION_LENGTH, isWord)));
}

/** Prefers "koniec výkonu" in the log line "14:14 kanyla fixovaná, koniec výkonu". */
function getLogContext(clauses: Token[][]): TimingContext {
  const boundary = clauses
    .map((words) => createTimingContext(words.slice(0, MAX_BOUNDARY_CLAUSE_LENGTH)))
    .find((context) => hasType(context, 'start', 'end') && hasType(context, 'procedure'));
  return boundary ?? createTimingContext(clauses[0] ?? []);
}

/** A time that opens its clause is explained by what follows: "at 09:48 knife to skin". */
function getTimeContext(document: AnnotatedDocument, time: TimeMention): TimingContext {
  const { tokens, language } = document;
  const context = findTimingContext(document, time);
  if (hasType(context, 'start', 'end', 'otherEvent', 'from', 'until')) return context;
  // A Slovak or Czech verb can follow its time anywhere in a sentence: "sme o 23.20 začali".
  const opensClause =
    hasType(tokens[time.start - 1], 'at') && (language !== 'en' || context.words.length === 1);
  if (!opensClause && !opensLine(document, time)) return context;
  const clauses = listFollowingClauses(tokens, time);
  const { words } = getLogContext(opensClause ? clauses.slice(0, 1) : clauses);
  return createTimingContext([...context.words, ...words], context.label);
}

/** In print, "at 12 o'clock" is a position, and "2019" is a year unless a cue makes it a time. */
function isPrintedTime(tokens: Token[], event: TimedEvent): boolean {
  const { start, end, minutes, isTwelveHour, context } = event;
  const key = tokens[start]?.key ?? '';
  if (/\d[:.,]\d\d/.test(key)) return true;
  if (!/^\d{4}$/.test(key)) return end > start + 1 && (!isTwelveHour || minutes % 60 !== 0);
  const rangeStart = tokens[start - 1]?.key === '-' ? start - 2 : start;
  return (
    tokens[rangeStart]?.key.startsWith('0') ||
    hasType(context, 'time', 'start', 'end', 'at', 'from', 'until', 'procedure', 'duration') ||
    includesCue(context.words, 'removal')
  );
}

/** Returns the times of day in reading order, without those that a speaker corrects. */
export function listTimedEvents(document: AnnotatedDocument): TimedEvent[] {
  const { tokens, kind } = document;
  const logTimes = findLogTimes(document);
  const events: TimedEvent[] = [];
  for (const time of document.times) {
    const isLogged = logTimes.has(time);
    const context = isLogged
      ? getLogContext(listFollowingClauses(tokens, time))
      : getTimeContext(document, time);
    const event = { ...time, context };
    if (kind === 'scan' && !isPrintedTime(tokens, event)) continue;
    const previous = events.at(-1);
    if (
      previous &&
      !hasType(context, 'start', 'end', 'until') &&
      isCorrection(document, previous, time)
    )
      events.splice(-1, 1, { ...time, start: previous.start, context: previous.context });
    else events.push(event);
  }
  return events;
}
