import { mapInSlices } from '@/lib/mapInSlices';
import { ImportFileError } from '../../ImportFileError';
import { MAX_RAW_ROW_COUNT } from '../../limits';
import type { Sheet, SheetRow, Workbook } from '../../types';
import { openArchive } from './archive';
import { readDateStyles } from './dateStyles';
import { readManifest } from './manifest';
import { createSheetHandler, padRow, type MergedRange } from './sheetHandler';
import { readSharedStrings } from './strings';

function fillMergedRange(rowsByNumber: Map<number, SheetRow>, range: MergedRange): void {
  const { columnIndex, firstRowNumber, lastRowNumber } = range;
  const text = rowsByNumber.get(firstRowNumber)?.cells[columnIndex];
  if (!text) return;
  const rowCount = Math.min(lastRowNumber - firstRowNumber, MAX_RAW_ROW_COUNT);
  for (let rowOffset = 1; rowOffset <= rowCount; rowOffset++) {
    const row = rowsByNumber.get(firstRowNumber + rowOffset);
    if (!row) continue;
    row.cells[columnIndex] = text;
    (row.mergedColumnIndexes ??= []).push(columnIndex);
  }
}

/** Reads the visible sheets. All rows of a sheet have the same number of cells. */
export async function readXlsx(bytes: Uint8Array, assertActive?: () => void): Promise<Workbook> {
  const archive = openArchive(bytes, assertActive);
  const manifest = await readManifest(archive);
  const context = {
    sharedStrings: await readSharedStrings(archive, manifest.sharedStringsPath),
    dateStyles: await readDateStyles(archive, manifest.stylesPath),
    dateEpoch: manifest.dateEpoch,
  };
  let totalRowCount = 0;

  async function readRows(path: string): Promise<SheetRow[]> {
    const rowsByNumber = new Map<number, SheetRow>();
    const mergedRanges: MergedRange[] = [];
    let columnCount = 0;
    const handler = createSheetHandler(context, {
      onRow(row) {
        if (++totalRowCount > MAX_RAW_ROW_COUNT) throw new ImportFileError('too_many_rows');
        rowsByNumber.set(row.rowNumber, row);
        columnCount = Math.max(columnCount, row.cells.length);
      },
      onMergedRange: (range) => mergedRanges.push(range),
    });
    await archive.parsePart(path, handler);
    const rows = [...rowsByNumber.values()];
    await mapInSlices(rows, (row) => padRow(row, columnCount), assertActive);
    await mapInSlices(mergedRanges, (range) => fillMergedRange(rowsByNumber, range), assertActive);
    return rows;
  }

  const sheets: Sheet[] = [];
  for (const { name, path } of manifest.sheets) sheets.push({ name, rows: await readRows(path) });
  return { sheets, dateEpoch: manifest.dateEpoch, isVerbatim: false };
}
