import { addDays, type LocalDate } from '@shared/date';
import { hasCue } from '../../lexicon/cues';
import { findSentence, sliceSpan } from '../../span';
import { hasType, includesType, type Token } from '../../token';
import type { ProcedureDocument } from '../types';
import type { PrintedDate } from './printedDates';

const RECENT_DAY_COUNT = 7;

export function isRecent(date: LocalDate, referenceDate: LocalDate): boolean {
  return date > addDays(referenceDate, -RECENT_DAY_COUNT);
}

/** Returns whether "post-op day 2" or "2. pooperačný deň" introduces the procedure. */
export function followsPostoperativeDay({ tokens, procedure }: ProcedureDocument): boolean {
  if (!procedure) return false;
  return tokens
    .slice(0, findSentence(tokens, procedure).end)
    .some(
      (token, index) =>
        hasType(token, 'postoperative') &&
        hasCue(tokens[index + 1], 'singleDay') &&
        [2, -1, -2].some((offset) => (tokens[index + offset]?.value ?? 0) > 0) &&
        tokens[index + 2]?.value !== 0,
    );
}

/** Returns the only day of the past week on which the text puts any clinical event. */
export function findOnlyRecentDate(
  dates: PrintedDate[],
  referenceDate: LocalDate,
): PrintedDate | undefined {
  const recentDates = dates.filter((date) => isRecent(date.value, referenceDate));
  const isOnlyDay = new Set(recentDates.map(({ value }) => value)).size === 1;
  const isOtherDay = recentDates.some(({ context }) =>
    hasType(context, 'departure', 'planned', 'past'),
  );
  return isOnlyDay && !isOtherDay ? recentDates[0] : undefined;
}

/** Returns the day of a stay that began and ended on it. */
export function findDayCaseDate(tokens: Token[], dates: PrintedDate[]): PrintedDate | undefined {
  const [arrival, departure] = (['arrival', 'departure'] as const).map((type) =>
    dates.find(({ context }) => hasType(context, type)),
  );
  const leftSameDay = tokens.some(
    (token, index) =>
      hasType(token, 'departure') && includesType(tokens.slice(index, index + 4), 'sameDay'),
  );
  return leftSameDay || arrival?.value === departure?.value ? arrival : undefined;
}

/** Returns the date to which "the same night" in the sentence of `procedure` refers. */
export function findSameDayDate(
  { tokens, procedure }: ProcedureDocument,
  dates: PrintedDate[],
): PrintedDate | undefined {
  const sentence = procedure && findSentence(tokens, procedure);
  const cue =
    sentence && sliceSpan(tokens, sentence).find((word) => hasType(word, 'sameDay', 'nextDay'));
  if (!cue) return undefined;
  const earlierDates = dates.filter(({ start }) => start < sentence.end);
  const date = hasCue(cue, 'arrivalReference')
    ? (earlierDates.findLast(({ context }) => hasType(context, 'arrival')) ??
      earlierDates.find(({ subject }) => subject === 'period'))
    : earlierDates.at(-1);
  return date && { ...date, value: addDays(date.value, hasType(cue, 'nextDay') ? 1 : 0) };
}
