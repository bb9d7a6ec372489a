import {
  getUnambiguousDate,
  parseClockTime,
  parseDate,
  parseDuration,
  type LocalDate,
} from '@shared/date';

const MINUTES_PER_DAY = 24 * 60;
const MAX_VALUE_TOKEN_COUNT = 4;
const TOKEN_SEPARATOR = /[\s()|;–]+|(?<=\D):|(?<=:\d\d)-/;

/** Returns the values that `parseValue` finds in `text`, taking the longest match at each token. */
function scanValues<Value>(text: string, parseValue: (phrase: string) => Value | null): Value[] {
  const tokens = text.split(TOKEN_SEPARATOR).filter(Boolean);
  const values: Value[] = [];
  for (let index = 0; index < tokens.length; index += 1) {
    for (let tokenCount = MAX_VALUE_TOKEN_COUNT; tokenCount > 0; tokenCount -= 1) {
      const phrase = tokens.slice(index, index + tokenCount).join(' ');
      const value = /\d/.test(phrase) ? parseValue(phrase.replace(/[.,]$/, '')) : null;
      if (value === null) continue;
      values.push(value);
      index += tokenCount - 1;
      break;
    }
  }
  return values;
}

/** Returns the dates in `text` that have only one reading. */
export function findStatedDates(text: string): LocalDate[] {
  return scanValues(text, parseDate).flatMap((date) => getUnambiguousDate(date) ?? []);
}

/** Returns the durations with a unit in `text`, and the minutes between consecutive clock times. */
export function findStatedDurations(text: string): number[] {
  const durations = scanValues(text, (phrase) =>
    /\p{L}/u.test(phrase) ? parseDuration(phrase) : null,
  );
  const intervals = scanValues(text, parseClockTime).flatMap((startTime, index, times) => {
    const endTime = times[index + 1];
    return endTime === undefined ? [] : (endTime - startTime + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  });
  return [...durations, ...intervals];
}
