import { parseDuration } from '@shared/date';
import { hasCue } from '../../lexicon/cues';
import { LEXICONS } from '../../lexicon/lexicon';
import { scanSpans, skipForward, skipKey, type Span } from '../../span';
import { hasType, isClauseSeparator, isOrdinalWord, type Token } from '../../token';
import type { ReservedIndexes } from '../../types';
import { MINUTE_ADJECTIVE } from '../../vocabulary/endings';

export interface DurationMention extends Span {
  minutes: number;
}

const MAX_ELISION_DISTANCE = 4;

function isMinuteUnit(token: Token | undefined): boolean {
  return hasType(token, 'minuteUnit') || (token?.key === "'" && token.separator === '');
}

/** Parses what follows the hours: "a pol", "and a quarter", "35 minutes", "dvacet". */
function parseRemainder(tokens: Token[], start: number): DurationMention | undefined {
  const index = skipForward(
    tokens,
    start,
    2,
    (token) => hasType(token, 'conjunction', 'article') || isClauseSeparator(token),
  );
  const [amount, unit] = [tokens[index], tokens[index + 1]];
  if (amount?.value === undefined || amount.value >= 60 || amount.startsCell) return undefined;
  if (isMinuteUnit(unit) || unit?.key === 'm')
    return { start, end: index + 2, minutes: amount.value };
  if (isClauseSeparator(tokens[start]) || isOrdinalWord(amount)) return undefined;
  if (amount.value < 1) return { start, end: index + 1, minutes: amount.value * 60 };
  return amount.value >= 5 ? { start, end: index + 1, minutes: amount.value } : undefined;
}

/** "2,5 hodiny", "half an hour", "three quarters of an hour", "hodinu". */
function parseHours(tokens: Token[], start: number): DurationMention | undefined {
  const first = tokens[start];
  if (hasType(first, 'oneHour')) return { start, end: start + 1, minutes: 60 };
  if (first?.value === undefined || first.isOrdinal) return undefined;
  const maxFillerCount = first.value < 1 ? 2 : 0;
  const unitIndex = skipForward(
    tokens,
    start + 1,
    maxFillerCount,
    (token) => hasType(token, 'article') || hasCue(token, 'genitiveMarker'),
  );
  if (!hasType(tokens[unitIndex], 'hourUnit')) return undefined;
  const minutes = /^[\d.,]+$/.test(first.key) ? parseDuration(`${first.key} h`) : first.value * 60;
  return minutes === null ? undefined : { start, end: unitIndex + 1, minutes };
}

function parseDurationAt(tokens: Token[], start: number): DurationMention | undefined {
  const first = tokens[start];
  if (hasType(first, 'halfHour')) return { start, end: start + 1, minutes: 30 };
  if (hasType(first, 'quarterHour')) return { start, end: start + 1, minutes: 15 };
  const unitIndex = skipKey(tokens, start + 1, '-');
  // Without a label, "45m" may be a distance or a patient's age and sex.
  const isLabelled = [1, 2].some((offset) => hasType(tokens[start - offset], 'time', 'duration'));
  const hasUnit =
    isMinuteUnit(tokens[unitIndex]) || (tokens[unitIndex]?.text === 'm' && isLabelled);
  if (first?.value !== undefined && hasUnit) {
    return { start, end: unitIndex + 1, minutes: first.value };
  }
  const hours = parseHours(tokens, start);
  const remainder = hours && parseRemainder(tokens, hours.end);
  return remainder
    ? { start, end: remainder.end, minutes: hours.minutes + remainder.minutes }
    : hours;
}

/** "dvadsaťpäťminútový", "osmdesátiminutový". */
function parseMinuteAdjective(tokens: Token[], start: number): DurationMention | undefined {
  const [, numeral = ''] = MINUTE_ADJECTIVE.exec(tokens[start]?.key ?? '') ?? [];
  const minutes = LEXICONS.sk.numberWords.get(numeral)?.value;
  return minutes ? { start, end: start + 1, minutes } : undefined;
}

/** "anestézia 70 minút, samotný výkon 45" repeats the unit that ends at `previousEnd`. */
function parseElidedMinutes(
  tokens: Token[],
  start: number,
  previousEnd: number,
): DurationMention | undefined {
  const [minutes, next] = [tokens[start]?.value, tokens[start + 1]];
  const isElided =
    start - previousEnd <= MAX_ELISION_DISTANCE &&
    isMinuteUnit(tokens[previousEnd - 1]) &&
    hasType(tokens[start - 1], 'procedure', 'duration') &&
    (!next || isClauseSeparator(next));
  return minutes && isElided ? { start, end: start + 1, minutes } : undefined;
}

/** Returns the durations with a unit that start outside `reservedIndexes`. */
export function findDurations(
  tokens: Token[],
  reservedIndexes: ReservedIndexes,
): DurationMention[] {
  return scanSpans(tokens, (start, previousEnd) =>
    reservedIndexes.has(start)
      ? undefined
      : (parseDurationAt(tokens, start) ??
        parseMinuteAdjective(tokens, start) ??
        parseElidedMinutes(tokens, start, previousEnd)),
  );
}
