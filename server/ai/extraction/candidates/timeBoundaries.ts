import { hasCue } from '../mentions/timingCues';
import type { SourceDocument } from '../pairs/findPairs';
import {
  hasType,
  isCapitalized,
  isLowerCase,
  isUnknownWord,
  skipBackward,
  type Token,
} from '../token';
import { isLinkToken, isOnSameLine, namesOtherEvent } from './context';
import type { TimedEvent } from './timedEvents';

type Side = 'start' | 'end';

interface Boundary extends TimedEvent {
  side: Side;
  rank: number;
}

/** How clearly the words at a time say that the procedure started or ended. */
const RANKS = {
  /** "Operation start" */
  procedure: 4,
  /** "Knife to skin" */
  plain: 3,
  /** "Dissection completed" */
  qualified: 2,
  /** "Puncture 9:12", "out 11:58". It counts only near a time of the other side. */
  implied: 1,
};
/** The token distance within which an implied boundary counts. */
const MAX_IMPLIED_DISTANCE = 12;

/** Returns whether `word` may name what started or ended. */
function isQualifier(word: Token): boolean {
  return (
    isUnknownWord(word) ||
    (hasType(word, 'procedureName', 'procedureAction', 'anaestheticProcedure') &&
      !hasType(word, 'start', 'end'))
  );
}

function getStatedSide({ context }: TimedEvent): Side | undefined {
  const side = context.types.findLast((type) => type === 'start' || type === 'end');
  // "Od: 9:58", "Výkon od 9:58"
  const isField = context.words.every(
    (word) => isLinkToken(word) || hasType(word, 'procedure', 'time'),
  );
  if (side || !isField || !(context.label || hasType(context, 'procedure', 'time'))) return side;
  const preposition = context.types.findLast((type) => type === 'from' || type === 'until');
  return preposition && (preposition === 'from' ? 'start' : 'end');
}

/** Returns the index of the word before the time of `event`. */
function findCueIndex(tokens: Token[], { start }: TimedEvent): number {
  return skipBackward(tokens, start, 1, (token) => token.key === ':' || hasType(token, 'at')) - 1;
}

function getImpliedSide(cue: Token | undefined): Side | undefined {
  if (hasCue(cue, 'removal')) return 'end';
  const namesStep =
    hasCue(cue, 'insertion') || hasType(cue, 'procedureName', 'procedureAction', 'procedure');
  return namesStep ? 'start' : undefined;
}

function classifyBoundary(
  { tokens, kind }: SourceDocument,
  event: TimedEvent,
): Boundary | undefined {
  const { context } = event;
  if (namesOtherEvent(context)) return undefined;
  const side = getStatedSide(event);
  const cueIndex = findCueIndex(tokens, event);
  if (!side) {
    const impliedSide = getImpliedSide(tokens[cueIndex]);
    return impliedSide && { ...event, side: impliedSide, rank: RANKS.implied };
  }
  if (hasType(context, 'document', 'documentEvent')) return undefined;
  if (hasType(context, 'procedure')) return { ...event, side, rank: RANKS.procedure };
  // The cue is independent of the words before it in "Tubus zavedený (začiatok)", and after another column.
  const isIndependent =
    tokens[cueIndex]?.key === ')'
      ? hasType(tokens[cueIndex - 1], side)
      : isCapitalized(tokens[cueIndex]) && isLowerCase(tokens[cueIndex - 1]);
  if (isIndependent) return { ...event, side, rank: RANKS.plain };
  const hasOtherSubject =
    kind === 'scan' &&
    (context.hasUnknownSubject ||
      (context.label?.hasUnknownWord && !hasType(context, 'otherLabel')));
  if (hasOtherSubject) return undefined;
  return {
    ...event,
    side,
    rank: context.words.some(isQualifier) ? RANKS.qualified : RANKS.plain,
  };
}

/** "Anaesthesia: start 8:00, end 9:30": the bare "end" belongs to the start before it. */
function continuesOtherEvent(
  tokens: Token[],
  event: TimedEvent,
  previous: TimedEvent | undefined,
): boolean {
  return (
    previous !== undefined &&
    namesOtherEvent(previous.context) &&
    getStatedSide(previous) === 'start' &&
    getStatedSide(event) === 'end' &&
    !hasType(event.context, 'procedure') &&
    isOnSameLine(tokens, previous, event)
  );
}

function selectHighestRanked(boundaries: Boundary[], side: Side): Boundary[] {
  const stated = boundaries.filter(
    (boundary) => boundary.side === side && boundary.rank > RANKS.implied,
  );
  const maxRank = stated.reduce((rank, boundary) => Math.max(rank, boundary.rank), 0);
  return stated.filter(({ rank }) => rank === maxRank);
}

/** Returns the first start that an end follows closely, of those pairs that include `statedBoundary`. */
function findAdjacentPair(
  boundaries: Boundary[],
  statedBoundary: Boundary | undefined,
): Boundary[] {
  const index = boundaries.findIndex((start, startIndex) => {
    const end = boundaries[startIndex + 1];
    if (
      start.side !== 'start' ||
      end?.side !== 'end' ||
      end.start - start.end > MAX_IMPLIED_DISTANCE
    )
      return false;
    if (statedBoundary) return statedBoundary === start || statedBoundary === end;
    // "Probe in 10:12, out 10:31" names an instrument. A bare "in" and "out" time the room.
    const [instrument, cue] = start.context.words.slice(-2);
    return (
      hasCue(cue, 'insertion') && (isUnknownWord(instrument) || hasType(instrument, 'modifier'))
    );
  });
  return index === -1 ? [] : boundaries.slice(index, index + 2);
}

/** Of two nested intervals with equal evidence, the outer one is the anaesthesia. */
function findInnerPair(starts: Boundary[], ends: Boundary[]): Boundary[] | undefined {
  if (starts.length !== 2 || ends.length !== 2) return undefined;
  const ordered = [...starts, ...ends].sort((first, second) => first.minutes - second.minutes);
  const hasSameCue = starts[0]?.context.types.join() === starts[1]?.context.types.join();
  return hasSameCue && ordered.slice(0, 2).every(({ side }) => side === 'start')
    ? ordered.slice(1, 3)
    : undefined;
}

/** Returns the `events` at which the procedure started and ended, as far as their words say so. */
export function findBoundaries(
  document: SourceDocument,
  events: TimedEvent[],
): Partial<Record<Side, TimedEvent>> {
  const { tokens } = document;
  const boundaries = events
    .filter((event, index) => !continuesOtherEvent(tokens, event, events[index - 1]))
    .flatMap((event) => classifyBoundary(document, event) ?? []);
  const starts = selectHighestRanked(boundaries, 'start');
  const [start] = starts;
  const ends = selectHighestRanked(boundaries, 'end');
  const end = ends.findLast((event) => isOnSameLine(tokens, event, start)) ?? ends.at(-1);
  const pair =
    start && end ? findInnerPair(starts, ends) : findAdjacentPair(boundaries, start ?? end);
  return { start: pair?.[0] ?? start, end: pair?.[1] ?? end };
}
