import { normalizeText } from '@shared/text';

const HOUR_UNIT = '(?:h|hrs?|hours?|hod|hodin[auy]?)\\.?';
const MINUTE_UNIT = "(?:m|mins?|minutes?|minut[auy]?|['′’])\\.?";
const MINUTES = new RegExp(`^(\\d{1,5})(?:[.,]0{1,2})? ?(?:${MINUTE_UNIT})?$`);
const CLOCK_NOTATION = new RegExp(`^(\\d{1,2}):([0-5]\\d)(?::[0-5]\\d)? ?(?:${HOUR_UNIT})?$`);
const HOURS_AND_MINUTES = new RegExp(
  `^(\\d{1,2}) ?${HOUR_UNIT}(?:,? ?(?:a |and )?([0-5]?\\d) ?(?:${MINUTE_UNIT})?)?$`,
);
const DECIMAL_HOURS = new RegExp(`^(\\d{0,2})[.,](\\d{1,2}) ?${HOUR_UNIT}$`);

/** `1.30 h` is written both for 90 minutes and for 78. */
const AMBIGUOUS_FRACTIONS = ['05', '10', '15', '20', '30', '35', '40', '45', '55'];

/**
 * Parses a whole value such as `90`, `1:30`, `1h30`, `1,5 h`, `45 min` or `2 hod.` into whole
 * minutes. Returns null for anything else, the ambiguous `1.5` and `1.30 h` included. The caller
 * checks the range.
 */
export function parseDuration(text: string): number | null {
  const value = normalizeText(text);
  const minutes = MINUTES.exec(value);
  if (minutes) return Number(minutes[1]);
  const compound = CLOCK_NOTATION.exec(value) ?? HOURS_AND_MINUTES.exec(value);
  if (compound) return Number(compound[1]) * 60 + Number(compound[2] ?? 0);
  const [, hours, fraction] = DECIMAL_HOURS.exec(value) ?? [];
  if (fraction === undefined || AMBIGUOUS_FRACTIONS.includes(fraction)) return null;
  return Math.round(Number(`${hours}.${fraction}`) * 60);
}
