import { parseDuration } from '@shared/date';
import type { Mentions } from '../mentions/findMentions';
import { MINUTES_PER_DAY } from '../mentions/times';
import type { SourceDocument } from '../pairs/findPairs';
import type { Label } from '../pairs/label';
import { selectConfident } from '../rankCandidates';
import { hasType, isCapitalized, isUnknownWord, sliceSpan, type Span, type Token } from '../token';
import type { Candidate } from '../types';
import { createContext, getContext } from './context';
import { applyCorrections } from './corrections';
import {
  classifyDuration,
  classifyDurationLabel,
  followsOtherEventOnLine,
  type DurationSubject,
} from './durationSubjects';
import { isBareRange } from './timeIntervals';

const SCORES: Record<DurationSubject, number> = {
  procedure: 0.95,
  whole: 0.85,
  spokenMention: 0.7,
  spokenStep: 0.65,
  standalone: 0.62,
  unknown: 0.3,
  otherEvent: 0,
};
const MAX_DISAGREEMENT_MINUTES = 2;
const MAX_ADJACENT_DISTANCE = 8;

/** "Čas operácie: 1:25" is a duration, but "Čas operácie: 10:25" a time of day. */
function isHoursAndMinutes(tokens: Token[], label: Label, [number, ...others]: Token[]): boolean {
  const hasSecondTime = others
    .filter((token) => !hasType(token, 'hourUnit'))
    .slice(0, 2)
    .some(({ kind }) => kind === 'number');
  if (!number || hasSecondTime) return false;
  // The last line of a fax gives the minutes and seconds of its transmission.
  const isTransmission =
    number.key.startsWith('00:') &&
    number.lineIndex === tokens.at(-1)?.lineIndex &&
    !tokens[label.start]?.startsLine &&
    !hasType(label, 'procedure');
  if (hasType(label, 'duration')) return /^(?:\d|0[0-5]):/.test(number.key) && !isTransmission;
  return hasType(label, 'time') && hasType(label, 'procedure') && /^[0-5]:/.test(number.key);
}

/** "Trvanie (min): 45" and "Minutes 45" are durations, but "Výkon: 8612" is a code. */
function isMinuteCount(label: Label, value: Span, [number, next]: Token[]): boolean {
  const hasUnit = hasType(label, 'minuteUnit');
  // With the unit in the label, a capital letter may start the next field.
  if (next && !next.startsCell && !(hasUnit && isCapitalized(next))) return false;
  if (hasType(label, 'duration')) return true;
  const isUnitOnly =
    label.category === 'timing' && label.types.every((type) => type === 'minuteUnit');
  return (
    /^(?:0?[1-9]\d|[1-9]\d\d)$/.test(number?.key ?? '') &&
    (isUnitOnly ||
      (hasType(label, 'procedure') &&
        (hasUnit || hasType(label, 'time') || value.start > label.end)))
  );
}

/** Returns the values without a unit under a label: "Trvanie (min): 45", "Skin to skin 3:40". */
function collectUnitless({ tokens, pairs }: SourceDocument): Candidate<number>[] {
  return pairs.flatMap(({ label, valueSpans: [span] }) => {
    const words = span ? sliceSpan(tokens, span) : [];
    const [number] = words;
    if (!span || number?.kind !== 'number' || hasType(label, 'date', 'start', 'end')) return [];
    const isDuration = number.key.includes(':')
      ? isHoursAndMinutes(tokens, label, words)
      : isMinuteCount(label, span, words);
    const value = isDuration ? parseDuration(number.key) : null;
    const context = createContext([], { ...label, types: [...label.types, 'duration'] });
    return value === null
      ? []
      : { ...span, value, score: SCORES[classifyDurationLabel(context, 'scan')] };
  });
}

/** Returns the durations that running text writes like a time: "čistý čas 1:10 h". */
function collectClockNotations(document: SourceDocument, mentions: Mentions): Candidate<number>[] {
  return mentions.times.flatMap(({ start, end, minutes }) => {
    const [previous, number] = [document.tokens[start - 1], document.tokens[start]];
    if (!hasType(previous, 'duration') || !/^[0-5]:/.test(number?.key ?? '') || end === start + 1)
      return [];
    const subject = classifyDurationLabel(getContext(document, mentions, { start, end }), 'scan');
    return { start, end, value: minutes, score: SCORES[subject] };
  });
}

/** Returns whether `duration` and `interval` claim to measure the same event. */
function isComparable(
  { tokens, kind, labelsByIndex }: SourceDocument,
  duration: Candidate<number>,
  interval: Candidate<number>,
): boolean {
  const distance = duration.start - interval.end;
  if (isBareRange(interval) && Math.abs(distance) > MAX_ADJACENT_DISTANCE) return false;
  if (duration.score === SCORES.procedure || kind === 'voice') return true;
  if (duration.score === SCORES.standalone)
    return distance === 0 || (distance === 1 && !tokens[duration.start]?.startsCell);
  if (
    distance >= 0 &&
    distance <= MAX_ADJACENT_DISTANCE &&
    !tokens.slice(interval.end, duration.start).some(isUnknownWord)
  )
    return true;
  return !followsOtherEventOnLine(tokens, duration);
}

/** When the stated duration and the times disagree, every candidate is unreliable. */
export function collectDurations(
  document: SourceDocument,
  mentions: Mentions,
  procedure: Span | undefined,
  intervals: Candidate<number>[],
): Candidate<number>[] {
  const withUnit = mentions.durations
    .filter(({ minutes }) => minutes > 0 && minutes < MINUTES_PER_DAY)
    .map(({ minutes, ...span }) => ({
      ...span,
      value: Math.round(minutes),
      score: SCORES[classifyDuration(document, mentions, span, procedure)],
    }));
  const stated = [
    ...applyCorrections(document, withUnit),
    ...collectUnitless(document),
    ...collectClockNotations(document, mentions),
  ];
  const [duration, interval] = [stated, intervals].map(selectConfident);
  const isContradicted =
    duration &&
    interval &&
    Math.abs(duration.value - interval.value) > MAX_DISAGREEMENT_MINUTES &&
    isComparable(document, duration, interval);
  return [...stated, ...intervals].map((candidate) =>
    isContradicted ? { ...candidate, isUnreliable: true } : candidate,
  );
}
