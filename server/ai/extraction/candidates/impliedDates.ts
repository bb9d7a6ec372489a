import { addDays, type LocalDate } from '@shared/date';
import type { SourceDocument } from '../pairs/findPairs';
import type { Candidate } from '../types';
import { hasType, sliceSpan, type Span, type Token } from '../token';
import { containsSpan, findSentence, type Context } from './context';
import { MIN_CONFIDENCE } from '@shared/draft';
import { selectConfident } from '../rankCandidates';
import { isDictationDate, isInNarrative } from './dateCues';

export interface DateCandidate extends Candidate<LocalDate> {
  context: Context;
}

const RECENT_DAY_COUNT = 7;

/** Returns how many days before the document's own date a word such as "yesterday" puts the procedure. */
function findStatedDayOffset(tokens: Token[], procedure: Span | undefined): number | undefined {
  const procedureSentence = procedure && findSentence(tokens, procedure);
  const cue = tokens.find((token, start) => {
    if (!hasType(token, 'today', 'yesterday')) return false;
    const span = { start, end: start + 1 };
    const words = sliceSpan(tokens, findSentence(tokens, span));
    return (
      !words.some((word) => hasType(word, 'planned', 'ago')) &&
      !hasType(tokens[start - 1], 'otherEvent') &&
      (containsSpan(procedureSentence, span) ||
        words.some((word) => hasType(word, 'performed', 'operator', 'theatre', 'attendance')))
    );
  });
  return cue && (hasType(cue, 'today') ? 0 : 1);
}

/** Returns the day that "today" or "yesterday" means in a dated letter or note. */
export function resolveRelativeDay(
  { tokens }: SourceDocument,
  dates: DateCandidate[],
  procedure: Span | undefined,
): DateCandidate | undefined {
  const datelines = dates
    .filter(
      (date) =>
        !date.isUnreliable &&
        date.score > 0 &&
        (date.score >= MIN_CONFIDENCE ||
          !isInNarrative(tokens, date) ||
          isDictationDate(tokens, date)) &&
        !hasType(
          date.context,
          'from',
          'until',
          'start',
          'end',
          'procedureName',
          'ancillary',
          'otherStaff',
        ),
    )
    .toSorted((first, second) => first.value.localeCompare(second.value));
  const documentDate = selectConfident(datelines) ?? datelines[0];
  const dayOffset = findStatedDayOffset(tokens, procedure);
  return documentDate && dayOffset !== undefined
    ? { ...documentDate, value: addDays(documentDate.value, -dayOffset) }
    : undefined;
}

/** Returns the only day of the past week on which the text puts any clinical event. */
export function findOnlyRecentDate(
  dates: DateCandidate[],
  referenceDate: LocalDate,
): DateCandidate | undefined {
  const recentDates = dates.filter(
    ({ value, context, isUnreliable, start }) =>
      !isUnreliable &&
      start > 0 &&
      value >= addDays(referenceDate, -RECENT_DAY_COUNT) &&
      !hasType(context, 'documentEvent', 'planned', 'past'),
  );
  return new Set(recentDates.map(({ value }) => value)).size === 1 &&
    !recentDates.some(({ context }) => hasType(context, 'departure'))
    ? recentDates[0]
    : undefined;
}

/** Returns the day of a stay that began and ended on it. */
export function findDayCaseDate(
  tokens: Token[],
  dates: DateCandidate[],
): DateCandidate | undefined {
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
  dates: DateCandidate[],
  procedure: Span | undefined,
): DateCandidate | undefined {
  const sentence = procedure && findSentence(tokens, procedure);
  const cue =
    sentence && sliceSpan(tokens, sentence).find((word) => hasType(word, 'sameDay', 'nextDay'));
  const refersToArrival = /prij|admission/.test(cue?.key ?? '');
  const date =
    cue &&
    dates.findLast(
      ({ start, context }) =>
        start < sentence.end &&
        (!refersToArrival ||
          hasType(context, 'arrival') ||
          (hasType(context, 'from') && !hasType(context, 'until'))),
    );
  return date && { ...date, value: addDays(date.value, hasType(cue, 'nextDay') ? 1 : 0) };
}
