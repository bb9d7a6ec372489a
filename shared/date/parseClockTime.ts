import { normalizeText } from '@shared/text';
import { MINUTES_PER_DAY } from './timeUnits';

const CLOCK_TIME = /^(\d{1,2})(?:[:.h]?(\d\d)(?::\d\d)?)? ?(?:([ap])\.? ?m|h|hod|hrs?)?\.?$/;

/**
 * Parses a whole value such as `8:35`, `08.35 h`, `0835`, `08:35:00` or `2 p.m.` into minutes
 * since midnight. Returns null for anything else, a bare hour included.
 */
export function parseClockTime(text: string): number | null {
  const [, hourText, minuteText, meridiem] = CLOCK_TIME.exec(normalizeText(text)) ?? [];
  if (minuteText === undefined && meridiem === undefined) return null;
  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  if (minute > 59 || hour * 60 + minute > MINUTES_PER_DAY) return null;
  if (meridiem === undefined || hour > 12) return (hour % 24) * 60 + minute;
  return ((hour % 12) + (meridiem === 'p' ? 12 : 0)) * 60 + minute;
}
