import type { Mentions } from '../mentions/findMentions';
import type { TimeMention } from '../mentions/times';
import { hasCue } from '../mentions/timingCues';
import type { SourceDocument } from '../pairs/findPairs';
import {
  hasType,
  isClauseSeparator,
  isUpperCase,
  skipBackward,
  skipForward,
  splitSpan,
  type Span,
  type Token,
} from '../token';
import { createContext, getContext, type Context } from './context';
import { isCorrection } from './corrections';

/** A time of day with the words that say what happened at it. */
export interface TimedEvent extends TimeMention {
  context: Context;
}

const MAX_DATE_LENGTH = 5;
const MAX_EXPLANATION_LENGTH = 8;
const MAX_LOG_LINE_LENGTH = 18;
const MAX_BOUNDARY_CLAUSE_LENGTH = 3;
const MAX_INITIALS_LENGTH = 3;

/** Returns the start of the date and the preposition that may precede `time`. */
function findStampStart(tokens: Token[], { reservedIndexes }: Mentions, time: Span): number {
  return skipBackward(
    tokens,
    time.start,
    MAX_DATE_LENGTH,
    (token, index) =>
      !tokens[index + 1]?.startsLine &&
      (hasType(token, 'at') || token.key === '[' || reservedIndexes.get(index) === 'date'),
  );
}

/** Returns the times that open two or more lines in a row and are followed by text. */
function findLogTimes(tokens: Token[], mentions: Mentions): Set<TimeMention> {
  const times = mentions.times.filter((time) => {
    const next = tokens[skipForward(tokens, time.end, 1, ({ kind }) => kind === 'punctuation')];
    const start = findStampStart(tokens, mentions, time);
    const continuesLine =
      !tokens[start]?.startsBlock && hasType(tokens[start - 1], 'start', 'end', 'at');
    const opensLine = tokens[start]?.startsLine && !continuesLine;
    return (
      opensLine &&
      next !== undefined &&
      next.kind !== 'number' &&
      !next.startsLine &&
      !isClauseSeparator(tokens[time.end])
    );
  });
  return new Set(times.length > 2 ? times : []);
}

/** Returns the clauses between `time` and the next time on its line, without the author's initials. */
function listFollowingClauses(
  tokens: Token[],
  { reservedIndexes }: Mentions,
  time: Span,
): Token[][] {
  const start = skipForward(
    tokens,
    time.end,
    1,
    (token, index) =>
      isUpperCase(token) &&
      token.key.length <= MAX_INITIALS_LENGTH &&
      !hasType(token, 'start', 'end', 'otherEvent') &&
      tokens[index + 1]?.startsCell === true,
  );
  const end = skipForward(
    tokens,
    start,
    MAX_LOG_LINE_LENGTH,
    (token, index) => !token.startsLine && reservedIndexes.get(index) !== 'time',
  );
  return splitSpan(tokens, { start, end }, (_, index) => isClauseSeparator(tokens[index - 1])).map(
    (clause) => {
      const maxCount = Math.min(MAX_EXPLANATION_LENGTH, clause.end - clause.start);
      return tokens.slice(
        clause.start,
        skipForward(
          tokens,
          clause.start,
          maxCount,
          (token) => token.kind !== 'number' && !isClauseSeparator(token),
        ),
      );
    },
  );
}

/** Prefers "koniec výkonu" in the log line "14:14 kanyla fixovaná, koniec výkonu". */
function getLogContext(clauses: Token[][]): Context {
  const boundary = clauses
    .map((words) => createContext(words.slice(0, MAX_BOUNDARY_CLAUSE_LENGTH)))
    .find(
      (context) =>
        hasType(context, 'start', 'end') &&
        (hasType(context, 'procedure') || context.words.length === 1),
    );
  return boundary ?? createContext(clauses[0] ?? []);
}

/** A time that opens its clause is explained by what follows: "at 09:48 knife to skin". */
function getTimeContext(document: SourceDocument, mentions: Mentions, time: TimeMention): Context {
  const { tokens, kind, language } = document;
  const context = getContext(document, mentions, time);
  const start = findStampStart(tokens, mentions, time);
  // A Slovak or Czech verb can follow its time anywhere in a sentence: "sme o 23.20 začali".
  const hasFreeOrder =
    kind === 'voice' || (language !== 'en' && hasType(tokens[time.start - 1], 'at'));
  const opensClause =
    hasFreeOrder || tokens[start]?.startsBlock || isClauseSeparator(tokens[start - 1]);
  if (!opensClause || hasType(context, 'start', 'end', 'otherEvent', 'from', 'until'))
    return context;
  const clauses = listFollowingClauses(tokens, mentions, time);
  const { words } = tokens[start]?.startsLine
    ? getLogContext(clauses)
    : { words: clauses[0] ?? [] };
  const isNextLabel =
    !tokens[start]?.startsLine && words.some(({ key }, index) => key === ':' && index > 0);
  return isNextLabel ? context : createContext([...context.words, ...words], context.label);
}

/** In print, "at 12 o'clock" is a position, and "2019" is a year unless a cue makes it a time. */
function isPrintedTime(tokens: Token[], { reservedIndexes }: Mentions, event: TimedEvent): boolean {
  const { start, end, minutes, isTwelveHour, context } = event;
  const key = tokens[start]?.key ?? '';
  if (/\d[:.,]\d\d/.test(key)) return true;
  if (!/^\d{4}$/.test(key)) {
    if (minutes % 60 !== 0 && hasType(context, 'start', 'end')) return true;
    return !isTwelveHour && !(/^\d+$/.test(key) && end === start + 1);
  }
  // Both numbers of "21 JUL 26 0912-0956" follow the date.
  const rangeStart = tokens[start - 1]?.key === '-' ? start - 2 : start;
  return (
    end > start + 1 ||
    key.startsWith('0') ||
    tokens[rangeStart]?.key.startsWith('0') ||
    reservedIndexes.get(rangeStart - 1) === 'date' ||
    hasType(context, 'time', 'start', 'end', 'at', 'from', 'until', 'procedure', 'duration') ||
    context.words.some((word) => hasCue(word, 'removal'))
  );
}

/** Returns the times of day in reading order, without those that a speaker corrects. */
export function listTimedEvents(document: SourceDocument, mentions: Mentions): TimedEvent[] {
  const { tokens, kind } = document;
  const logTimes = findLogTimes(tokens, mentions);
  const events: TimedEvent[] = [];
  for (const time of mentions.times) {
    const isLogged = logTimes.has(time);
    const context = isLogged
      ? getLogContext(listFollowingClauses(tokens, mentions, time))
      : getTimeContext(document, mentions, time);
    const event = { ...time, context };
    if (kind === 'scan' && !isPrintedTime(tokens, mentions, event)) continue;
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
