import { MINUTES_PER_DAY, addDays, type LocalDate } from '@shared/date';

/** The day whose serial number is 0 in each of Excel's date systems. */
export const DATE_EPOCH_1900: LocalDate = '1899-12-30';
export const DATE_EPOCH_1904: LocalDate = '1904-01-01';

/** A date cell with a serial number up to this one is a time of day or an elapsed time. */
const MAX_TIME_SERIAL = 1000;

const FORMULA_ERROR = /^#(N\/A|DIV\/0!|[\p{Lu}_]+[!?])$/u;

/** Removes the differences between texts that look the same, and empties a formula error. */
export function normalizeCell(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200b\ufeff\0]/g, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/\r\n?/g, '\n')
    .trim()
    .replace(FORMULA_ERROR, '');
}

function formatTime(minuteCount: number): string {
  return `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`;
}

function formatDateCell(instant: Date, dateEpoch: LocalDate): string {
  const secondCount = Math.round((instant.getTime() - Date.parse(DATE_EPOCH_1900)) / 1000);
  const minuteCount = Math.floor(secondCount / 60);
  const serialNumber = Math.floor(minuteCount / MINUTES_PER_DAY);
  if (serialNumber <= MAX_TIME_SERIAL) return formatTime(minuteCount);
  const date = addDays(dateEpoch, serialNumber);
  const minuteOfDay = minuteCount % MINUTES_PER_DAY;
  return minuteOfDay === 0 ? date : `${date} ${formatTime(minuteOfDay)}`;
}

/** Converts an XLSX cell to text. A Date `value` holds its serial number in the 1900 system. */
export function formatCell(value: unknown, dateEpoch: LocalDate): string {
  if (value === null) return '';
  if (value instanceof Date) return formatDateCell(value, dateEpoch);
  // Excel shows 15 significant digits, which hides the rounding errors of formulas.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return normalizeCell(String(value));
}
