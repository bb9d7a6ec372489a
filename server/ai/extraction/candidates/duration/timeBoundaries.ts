import { hasCue } from '../../lexicon/cues';
import { isOnSameLine, skipBackward } from '../../span';
import { hasType, type Token } from '../../token';
import { isTimingLink, namesOtherEvent } from '../timingContext';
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

function namesStep(word: Token | undefined): boolean {
  return (
    hasType(word, 'procedureName', 'procedureAction', 'anaestheticProcedure') &&
    !hasType(word, 'start', 'end')
  );
}

function getStatedSide({ context }: TimedEvent): Side | undefined {
  const side = context.types.findLast((type) => type === 'start' || type === 'end');
  // "Od: 9:58", "Výkon od 9:58"
  const isField = context.words.every(
    (word) => isTimingLink(word) || hasType(word, 'procedure', 'time'),
  );
  if (side || !isField || !(context.label || hasType(context, 'procedure', 'time'))) return side;
  const preposition = context.types.findLast((type) => type === 'from' || type === 'until');
  return preposition && (preposition === 'from' ? 'start' : 'end');
}

function getImpliedSide(tokens: Token[], { start }: TimedEvent): Side | undefined {
  const cue =
    tokens[
      skipBackward(tokens, start, 1, (token) => token.key === ':' || hasType(token, 'at')) - 1
    ];
  if (hasCue(cue, 'removal')) return 'end';
  return hasCue(cue, 'insertion') || hasType(cue, 'procedure') || namesStep(cue)
    ? 'start'
    : undefined;
}

function classifyBoundary(tokens: Token[], event: TimedEvent): Boundary | undefined {
  const { context } = event;
  if (namesOtherEvent(context)) return undefined;
  const side = getStatedSide(event);
  if (!side) {
    const impliedSide = getImpliedSide(tokens, event);
    return impliedSide && { ...event, side: impliedSide, rank: RANKS.implied };
  }
  if (hasType(context, 'document', 'documentEvent')) return undefined;
  if (hasType(context, 'procedure')) return { ...event, side, rank: RANKS.procedure };
  // "IVT started" counts only directly before an end.
  if (context.hasUnknownSubject) return { ...event, side, rank: RANKS.implied };
  const isQualified = context.hasUnknownWord || context.words.some(namesStep);
  return { ...event, side, rank: isQualified ? RANKS.qualified : RANKS.plain };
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

/** Returns the first start that an end follows closely. One of the two must be `statedBoundary`. */
function findAdjacentPair(boundaries: Boundary[], statedBoundary?: Boundary): Boundary[] {
  const index = boundaries.findIndex((start, startIndex) => {
    const end = boundaries[startIndex + 1];
    if (start.side !== 'start' || end?.side !== 'end') return false;
    // "Probe in 10:12, out 10:31" names an instrument. A bare "in" and "out" time the room.
    const isSupported = statedBoundary
      ? [start, end].includes(statedBoundary)
      : start.context.words.length > 1 && !hasType(start.context, 'time');
    return isSupported && end.start - start.end <= MAX_IMPLIED_DISTANCE;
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
  tokens: Token[],
  events: TimedEvent[],
): Partial<Record<Side, TimedEvent>> {
  const boundaries = events
    .filter((event, index) => !continuesOtherEvent(tokens, event, events[index - 1]))
    .flatMap((event) => classifyBoundary(tokens, event) ?? []);
  const starts = selectHighestRanked(boundaries, 'start');
  const [start] = starts;
  const ends = selectHighestRanked(boundaries, 'end');
  const end = ends.findLast((event) => isOnSameLine(tokens, event, start)) ?? ends.at(-1);
  const pair =
    start && end ? findInnerPair(starts, ends) : findAdjacentPair(boundaries, start ?? end);
  return { start: pair?.[0] ?? start, end: pair?.[1] ?? end };
}
