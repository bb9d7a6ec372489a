import readXlsxFile from 'read-excel-file/universal';
import { mapInSlices } from '@/lib/mapInSlices';
import { waitForDelay } from '@/lib/waitForDelay';
import type { LocalDate } from '@shared/date';
import { calculateSum } from '@shared/statistics';
import { ImportFileError } from '../ImportFileError';
import { MAX_CELL_COUNT, MAX_RAW_ROW_COUNT } from '../limits';
import type { Sheet, SheetRow, Workbook } from '../types';
import { DATE_EPOCH_1900, DATE_EPOCH_1904, formatCell } from './cells';
import { hasDateSystem1904, repackArchive, unpackArchive } from './xlsxArchive';
import { readSheetLayouts, type MergedRange, type SheetLayout } from './xlsxLayout';

function assertWorkbookSize(layouts: SheetLayout[]): void {
  const rowCount = calculateSum(layouts, (layout) => layout.nonEmptyRowCount);
  const cellCount = calculateSum(layouts, (layout) => layout.cellCount);
  if (rowCount > MAX_RAW_ROW_COUNT) throw new ImportFileError('too_many_rows');
  if (cellCount > MAX_CELL_COUNT) throw new ImportFileError('workbook_too_large');
}

function fillMergedRange(rowsByNumber: Map<number, SheetRow>, range: MergedRange): void {
  const { columnIndex, firstRowNumber, lastRowNumber } = range;
  const text = rowsByNumber.get(firstRowNumber)?.cells[columnIndex];
  if (!text) return;
  const endRowNumber = Math.min(lastRowNumber, firstRowNumber + MAX_RAW_ROW_COUNT);
  for (let rowNumber = firstRowNumber + 1; rowNumber <= endRowNumber; rowNumber++) {
    const row = rowsByNumber.get(rowNumber);
    if (!row) continue;
    row.cells[columnIndex] = text;
    (row.mergedColumnIndexes ??= []).push(columnIndex);
  }
}

async function createRows(
  data: unknown[][],
  mergedRanges: MergedRange[],
  dateEpoch: LocalDate,
): Promise<SheetRow[]> {
  const rowsByNumber = new Map<number, SheetRow>();
  await mapInSlices(data, (values, rowIndex) => {
    const cells = values.map((value) => formatCell(value, dateEpoch));
    if (cells.some(Boolean)) rowsByNumber.set(rowIndex + 1, { rowNumber: rowIndex + 1, cells });
  });
  await mapInSlices(mergedRanges, (range) => fillMergedRange(rowsByNumber, range));
  return [...rowsByNumber.values()];
}

/** Reads the visible sheets. `assertActive` is called between the steps, and throws to cancel. */
export async function readXlsx(bytes: Uint8Array, assertActive?: () => void): Promise<Workbook> {
  async function runStep<Result>(step: () => Result | Promise<Result>): Promise<Result> {
    const result = await step();
    await waitForDelay(0);
    assertActive?.();
    return result;
  }

  const parts = await runStep(() => unpackArchive(bytes));
  const layouts = await runStep(() => readSheetLayouts(parts));
  assertWorkbookSize(layouts);
  const dateEpoch = hasDateSystem1904(parts) ? DATE_EPOCH_1904 : DATE_EPOCH_1900;
  const archive = await runStep(() => repackArchive(parts));
  const parsedSheets = await runStep(() => readXlsxFile(archive));
  const sheets: Sheet[] = [];
  for (const [sheetIndex, { isHidden, mergedRanges }] of layouts.entries()) {
    const parsedSheet = parsedSheets[sheetIndex];
    // A chart sheet has no `data`.
    if (isHidden || !parsedSheet?.data) continue;
    const rows = await createRows(parsedSheet.data, mergedRanges, dateEpoch);
    sheets.push({ name: parsedSheet.sheet, rows });
  }
  return { sheets, dateEpoch, isVerbatim: false };
}
