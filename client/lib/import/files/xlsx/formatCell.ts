import { DAY_MS, MINUTES_PER_DAY, addDays, type LocalDate } from '@shared/date';
import { decodeString } from './strings';

/** A date cell with a serial number up to this one is a time of day or an elapsed time. */
const MAX_TIME_SERIAL = 1000;

/** The serial number of 31 December 9999. Excel shows no date for a larger one. */
const MAX_DATE_SERIAL = 2_958_465;

const ISO_DATE_TIME = /^(\d{4}-\d\d-\d\d)?T?(\d\d:\d\d(?::[\d.]+)?)?Z?$/;

export interface CellContext {
  sharedStrings: string[];
  /** By style index. */
  dateStyles: boolean[];
  dateEpoch: LocalDate;
}

/** The attributes of a `<c>` element. */
export interface CellFormat {
  type: string;
  styleIndex: number;
}

function formatTime(minuteCount: number): string {
  return `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`;
}

function formatSerialNumber(serialNumber: number, dateEpoch: LocalDate): string {
  const minuteCount = Math.floor(Math.round((serialNumber * DAY_MS) / 1000) / 60);
  const dayCount = Math.floor(minuteCount / MINUTES_PER_DAY);
  if (dayCount <= MAX_TIME_SERIAL) return formatTime(minuteCount);
  const date = addDays(dateEpoch, dayCount);
  const minuteOfDay = minuteCount % MINUTES_PER_DAY;
  return minuteOfDay === 0 ? date : `${date} ${formatTime(minuteOfDay)}`;
}

/** Strict Open XML stores dates and times as ISO 8601 text. */
function formatIsoDate(text: string, dateEpoch: LocalDate): string {
  const [match, date = dateEpoch, time = '00:00'] = ISO_DATE_TIME.exec(text) ?? [];
  const serialNumber = (Date.parse(`${date}T${time}Z`) - Date.parse(dateEpoch)) / DAY_MS;
  return match && serialNumber >= 0 ? formatSerialNumber(serialNumber, dateEpoch) : text;
}

function formatNumber(text: string, styleIndex: number, context: CellContext): string {
  const number = Number(text);
  if (!Number.isFinite(number)) return decodeString(text);
  if (context.dateStyles[styleIndex] && number <= MAX_DATE_SERIAL) {
    return formatSerialNumber(number, context.dateEpoch);
  }
  // Excel shows 15 significant digits, which hides the rounding errors of formulas.
  return String(Number(number.toPrecision(15)));
}

/** Converts the stored `value` of a cell to the text of a `SheetRow`. A formula error is empty. */
export function formatCell(
  value: string,
  { type, styleIndex }: CellFormat,
  context: CellContext,
): string {
  const text = value.trim();
  if (text === '' || type === 'e') return '';
  if (type === 'n') return formatNumber(text, styleIndex, context);
  if (type === 'd') return formatIsoDate(text, context.dateEpoch);
  if (type === 'b') return String(text === '1' || text === 'true');
  if (type !== 's') return decodeString(text);
  const sharedString = context.sharedStrings[Number(text)];
  if (sharedString === undefined) throw new Error(`The workbook has no shared string ${text}.`);
  return sharedString;
}
