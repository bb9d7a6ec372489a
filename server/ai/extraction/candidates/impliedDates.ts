import { addDays, type LocalDate } from '@shared/date';
import { hasType, sliceSpan, type Span, type Token } from '../token';
import { findSentence } from './context';
import type { PrintedDate } from './printedDates';
import { hasCue } from '../mentions/timingCues';

const RECENT_DAY_COUNT = 7;

export function isRecent(date: LocalDate, referenceDate: LocalDate): boolean {
  return date > addDays(referenceDate, -RECENT_DAY_COUNT);
}

export function datesClinicalEvent({ subject, context }: PrintedDate): boolean {
  return (
    !['print', 'documentEvent', 'signature'].includes(subject) &&
    !hasType(context, 'planned', 'past')
  );
}

/** Returns the only day of the past week on which the text puts any clinical event. */
export function findOnlyRecentDate(
  dates: PrintedDate[],
  referenceDate: LocalDate,
): PrintedDate | undefined {
  const recentDates = dates.filter(
    (date) => !date.isUnreliable && isRecent(date.value, referenceDate) && datesClinicalEvent(date),
  );
  const isOnlyDay = new Set(recentDates.map(({ value }) => value)).size === 1;
  return isOnlyDay && !recentDates.some(({ context }) => hasType(context, 'departure'))
    ? recentDates[0]
    : undefined;
}

/** Returns the day of a stay that began and ended on it. */
export function findDayCaseDate(tokens: Token[], dates: PrintedDate[]): PrintedDate | undefined {
  const [arrival, departure] = (['arrival', 'departure'] as const).map((type) =>
    dates.find(({ context }) => hasType(context, type)),
  );
  const leftSameDay = tokens.some(
    (token, index) =>
      hasType(token, 'departure') &&
      tokens.slice(index, index + 4).some((word) => hasType(word, 'sameDay')),
  );
  return leftSameDay || arrival?.value === departure?.value ? arrival : undefined;
}

/** Returns the date to which "the same night" in the sentence of `procedure` refers. */
export function findSameDayDate(
  tokens: Token[],
  dates: PrintedDate[],
  procedure: Span | undefined,
): PrintedDate | undefined {
  const sentence = procedure && findSentence(tokens, procedure);
  const cue =
    sentence && sliceSpan(tokens, sentence).find((word) => hasType(word, 'sameDay', 'nextDay'));
  if (!cue) return undefined;
  const earlierDates = dates.filter(({ start }) => start < sentence.end);
  const refersToArrival =
    hasCue(cue, 'arrivalReference') || hasType(tokens[tokens.indexOf(cue) + 2], 'arrival');
  const date = refersToArrival
    ? (earlierDates.findLast(({ context }) => hasType(context, 'arrival')) ??
      earlierDates.find(({ subject, context }) => subject === 'period' || hasType(context, 'from')))
    : earlierDates.at(-1);
  return date && { ...date, value: addDays(date.value, hasType(cue, 'nextDay') ? 1 : 0) };
}
