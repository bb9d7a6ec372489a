import writeXlsxFile, { type Cell, type SheetData } from 'write-excel-file/node';
import { MINUTES_PER_DAY, type LocalDate } from '@shared/date';

export function createDateCell(date: LocalDate, rowSpan?: number): Cell {
  return { value: new Date(date), format: 'd.m.yyyy', rowSpan };
}

export function createTimeCell(minuteCount: number): Cell {
  return { value: minuteCount / MINUTES_PER_DAY, format: 'h:mm' };
}

/** Returns an XLSX file with the rows of each named sheet. */
export function createWorkbook(sheets: Record<string, SheetData>): Promise<Buffer> {
  return writeXlsxFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}
