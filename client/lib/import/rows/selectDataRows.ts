import { mapInSlices } from '@/lib/mapInSlices';
import { parseMonthName } from '@shared/date';
import { calculateMedian } from '@shared/statistics';
import { splitWords } from '@shared/text';
import { matchHeading } from '../columns/headings';
import { getCell, hasRequiredColumns, type ColumnMapping } from '../columns/mapping';
import { memoizeParser } from '../memoizeParser';
import type { SheetRow, TableSheet } from '../types';
import type { DataRow, TableInput } from './fieldReader';
import { Rejection } from './Rejection';

const DITTO_MARK = /^([-–—] ?)?(["“”„〃]|''|,,|\|\||\/\/|d[ei]?tto\.?)( ?[-–—])?$|^-(ii|ll)-$/i;
const SUMMARY_WORD =
  /^(spolu|celk(om|em|ovy)|(medzi|mezi)?so?ucet|suma?|(sub)?totals?|grand|pr(ie|u)mer|average|rok|year|mesiac|mesic|month)$/;
const SUMMARY_QUALIFIER =
  /^(\d+|za|for|of|in|pocet|number|count|vykon(y|ov|u)|operaci[ie]?|cases|procedures|operations|min|h)$/;

/** `LIS` is both a procedure and a Czech month. */
const ABBREVIATION_LENGTH = 3;

/** Whether a row without a date is a month or year separator, a total, or only a row counter. */
function isSummaryRow(cells: string[], mapping: ColumnMapping): boolean {
  const procedure = getCell(cells, mapping, 'procedure');
  if (procedure.length === ABBREVIATION_LENGTH) return false;
  const words = splitWords(cells.join(' ')).filter((word) => !SUMMARY_QUALIFIER.test(word));
  if (words.length === 0) return procedure === '';
  return words.every((word) => SUMMARY_WORD.test(word) || parseMonthName(word) !== null);
}

/** An unquoted delimiter in a CSV value shifts the following cells past the last heading. */
function hasExtraCells(cells: string[], headingCount: number, usualCellCount: number): boolean {
  return (
    cells.length > Math.max(headingCount, usualCellCount) || cells.slice(headingCount).some(Boolean)
  );
}

function resolveDittoMarks(cells: string[], previousCells: string[]): string[] {
  return cells.map((cell, index) => (DITTO_MARK.test(cell) ? (previousCells[index] ?? '') : cell));
}

/** Returns a function to call on each row of `sheet` in order. It gives null for a row to ignore. */
function createRowSelector(
  { table, mapping, parseDateCell }: TableInput,
  { name, rows, headerRow }: TableSheet,
): (row: SheetRow) => DataRow | null {
  const getTarget = memoizeParser((cell) => matchHeading(cell)?.target ?? null);
  const usualCellCount = calculateMedian(rows.map(({ cells }) => cells.length));
  const headingCount = headerRow?.cells.length ?? usualCellCount;
  const headerRowNumber = headerRow?.rowNumber ?? 0;
  const sheetName = table.sheets.length > 1 ? name : undefined;
  let previousCells: string[] = [];
  let previousDateText = '';
  let hasOtherColumns = false;

  function differsFromHeader(cells: string[]): boolean {
    return mapping.some(
      (target, index) =>
        target && getTarget(cells[index] ?? '') !== getTarget(headerRow?.cells[index] ?? ''),
    );
  }

  function findRejection({ cells, mergedColumnIndexes }: SheetRow): Rejection | null {
    if (hasOtherColumns) return new Rejection('different_columns');
    if (hasExtraCells(cells, headingCount, usualCellCount)) return new Rejection('extra_cells');
    if (!mergedColumnIndexes?.includes(mapping.indexOf('procedure'))) return null;
    return new Rejection('merged_procedure', getCell(cells, mapping, 'procedure'));
  }

  return (row) => {
    const { rowNumber } = row;
    const hasDate = parseDateCell(getCell(row.cells, mapping, 'date')) !== null;
    const isCase = hasDate && getCell(row.cells, mapping, 'procedure') !== '';
    if (rowNumber <= headerRowNumber && !isCase) return null;
    const isHeader = !hasDate && hasRequiredColumns(row.cells.map(getTarget));
    if (isHeader && rowNumber > headerRowNumber + 1) hasOtherColumns = differsFromHeader(row.cells);
    if (isHeader || (!hasDate && isSummaryRow(row.cells, mapping))) {
      previousDateText = '';
      return null;
    }
    const cells = table.isVerbatim ? row.cells : resolveDittoMarks(row.cells, previousCells);
    const location = { rowNumber, sheetName };
    const dataRow = { location, cells, previousDateText, rejection: findRejection(row) };
    previousCells = cells;
    previousDateText = getCell(cells, mapping, 'date') || previousDateText;
    return dataRow;
  };
}

/** Returns the rows of `table` other than titles, headings, separators and totals. */
export async function selectDataRows(
  input: TableInput,
  assertActive?: () => void,
): Promise<DataRow[]> {
  const rowsBySheet: (DataRow | null)[][] = [];
  for (const sheet of input.table.sheets) {
    const selectRow = createRowSelector(input, sheet);
    rowsBySheet.push(await mapInSlices(sheet.rows, selectRow, assertActive));
  }
  return rowsBySheet.flat().filter((row) => row !== null);
}
