import { parseDuration } from '@shared/date';
import type { AnnotatedDocument } from '../../mentions/findMentions';
import { MINUTES_PER_DAY } from '../../mentions/timing/findTimes';
import type { SourceDocument } from '../../pairs/findPairs';
import type { Label } from '../../pairs/label';
import { selectConfident } from '../../rankCandidates';
import { sliceSpan, type Span } from '../../span';
import { hasType, isCapitalized, type Token } from '../../token';
import type { Candidate } from '../../types';
import { applyCorrections } from '../spokenCorrections';
import { createTimingContext, findTimingContext } from '../timingContext';
import type { ProcedureDocument } from '../types';
import { isBareRange } from './collectIntervals';
import {
  classifyDuration,
  classifyDurationLabel,
  followsOtherEventOnLine,
  type DurationSubject,
} from './durationSubjects';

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
function isHoursAndMinutes(label: Label, [number, ...others]: Token[]): boolean {
  if (!number || others.slice(0, 3).some(({ kind }) => kind === 'number')) return false;
  // Without seconds, "Duration 00:38" may be the minutes and seconds of a fax.
  const isTransmission =
    /^00:\d\d$/.test(number.key) && !hasType(label, 'procedure') && others.length > 0;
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
function collectUnitlessDurations({ tokens, pairs }: SourceDocument): Candidate<number>[] {
  return pairs.flatMap(({ label, valueSpans: [span] }) => {
    const words = span ? sliceSpan(tokens, span) : [];
    const [number] = words;
    if (!span || number?.kind !== 'number' || hasType(label, 'date', 'start', 'end')) return [];
    const isDuration = number.key.includes(':')
      ? isHoursAndMinutes(label, words)
      : isMinuteCount(label, span, words);
    const value = isDuration ? parseDuration(number.key) : null;
    const context = createTimingContext([], { ...label, types: [...label.types, 'duration'] });
    return value === null
      ? []
      : { ...span, value, score: SCORES[classifyDurationLabel(context, 'scan')] };
  });
}

/** Returns the durations that running text writes like a time: "čistý čas 1:10 h". */
function collectClockNotations(document: AnnotatedDocument): Candidate<number>[] {
  return document.times.flatMap(({ start, end, minutes }) => {
    const [previous, number] = [document.tokens[start - 1], document.tokens[start]];
    if (!hasType(previous, 'duration') || !/^[0-5]:/.test(number?.key ?? '') || end === start + 1)
      return [];
    const subject = classifyDurationLabel(findTimingContext(document, { start, end }), 'scan');
    return { start, end, value: minutes, score: SCORES[subject] };
  });
}

/** Returns whether `duration` and `interval` claim to measure the same event. */
function isComparable(
  tokens: Token[],
  duration: Candidate<number>,
  interval: Candidate<number>,
): boolean {
  const distance = duration.start - interval.end;
  if (isBareRange(interval) && Math.abs(distance) > MAX_ADJACENT_DISTANCE) return false;
  if (duration.score === SCORES.procedure || distance === 0 || distance === 1) return true;
  return duration.score !== SCORES.standalone && !followsOtherEventOnLine(tokens, duration);
}

/** When the stated duration and the times disagree, every candidate is unreliable. */
export function collectDurations(
  document: ProcedureDocument,
  intervals: Candidate<number>[],
): Candidate<number>[] {
  const withUnit = document.durations
    .filter(({ minutes }) => minutes > 0 && minutes < MINUTES_PER_DAY)
    .map(({ minutes, ...span }) => ({
      ...span,
      value: Math.round(minutes),
      score: SCORES[classifyDuration(document, span)],
    }));
  const stated = [
    ...applyCorrections(document, withUnit),
    ...collectUnitlessDurations(document),
    ...collectClockNotations(document),
  ];
  const [duration, interval] = [stated, intervals].map(selectConfident);
  const isContradicted =
    duration &&
    interval &&
    Math.abs(duration.value - interval.value) > MAX_DISAGREEMENT_MINUTES &&
    isComparable(document.tokens, duration, interval);
  return [...stated, ...intervals].map((candidate) =>
    isContradicted ? { ...candidate, isUnreliable: true } : candidate,
  );
}
