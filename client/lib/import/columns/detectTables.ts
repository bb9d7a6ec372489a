import { parseDate } from '@shared/date';
import { normalizeText } from '@shared/text';
import { MAX_COLUMN_COUNT } from '../limits';
import type { SheetRow, Table, TableSheet, Workbook } from '../types';
import { detectColumns } from './detectColumns';
import { countKnownHeadings, matchHeading } from './headings';
import { hasRequiredColumns } from './mapping';

const HEADER_SEARCH_ROW_COUNT = 100;

function listTexts({ cells }: SheetRow): string[] {
  return cells.slice(0, MAX_COLUMN_COUNT).filter(Boolean);
}

function hasRequiredHeadings(row: SheetRow): boolean {
  return hasRequiredColumns(listTexts(row).map((text) => matchHeading(text)?.target ?? null));
}

/** Prefers a row that names the date and procedure columns, then any row above the first date. */
function findHeaderRow(sheetRows: SheetRow[]): SheetRow | null {
  const rows = sheetRows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .filter((row) => listTexts(row).length > 1);
  // The second row of a header with merged cells can be the more specific one.
  const headerIndex = Math.max(0, rows.findIndex(hasRequiredHeadings));
  const recognizedRows = rows.slice(headerIndex, headerIndex + 2).filter(hasRequiredHeadings);
  const firstDateIndex = rows.findIndex((row) => listTexts(row).some(parseDate));
  const leadingRows = rows.slice(0, firstDateIndex === -1 ? 1 : firstDateIndex);
  const [headerRow] = (recognizedRows.length > 0 ? recognizedRows : leadingRows).sort(
    (left, right) =>
      countKnownHeadings(right.cells) - countKnownHeadings(left.cells) ||
      listTexts(right).length - listTexts(left).length,
  );
  return headerRow ?? null;
}

function createTable(workbook: Workbook, sheets: TableSheet[]): Table {
  const dataRows = sheets.flatMap(({ rows, headerRow }) =>
    rows.filter(({ rowNumber }) => rowNumber > (headerRow?.rowNumber ?? 0)),
  );
  const headings = sheets[0]?.headerRow?.cells ?? [];
  return { ...workbook, sheets, rowCount: dataRows.length, ...detectColumns(headings, dataRows) };
}

/**
 * Groups the sheets that have the same headings, such as one per year. Sheets without a role stay
 * apart, since they can be one per role.
 */
function groupSheets(tables: Table[]): TableSheet[][] {
  const groups = new Map<string, TableSheet[]>();
  for (const { sheets, columns, detectedMapping } of tables) {
    const hasRoles = detectedMapping.includes('role') || detectedMapping.includes('roleMark');
    if (!hasRoles || !hasRequiredColumns(detectedMapping)) continue;
    const key = JSON.stringify(
      columns.flatMap(({ index, heading }) => (heading ? [index, normalizeText(heading)] : [])),
    );
    groups.set(key, [...(groups.get(key) ?? []), ...sheets]);
  }
  return [...groups.values()].filter((sheets) => sheets.length > 1);
}

/** Returns the tables that have rows, the most likely logbook first. */
export function detectTables(workbook: Workbook): Table[] {
  const sheetTables = workbook.sheets
    .map((sheet) => createTable(workbook, [{ ...sheet, headerRow: findHeaderRow(sheet.rows) }]))
    .filter(({ rowCount }) => rowCount > 0);
  const groupTables = groupSheets(sheetTables).map((sheets) => createTable(workbook, sheets));
  return [...groupTables, ...sheetTables].sort(
    (left, right) =>
      Number(hasRequiredColumns(right.detectedMapping)) -
        Number(hasRequiredColumns(left.detectedMapping)) || right.rowCount - left.rowCount,
  );
}

/** Returns the names of the sheets that look like a logbook and are not part of `selectedTable`. */
export function listOmittedSheetNames(tables: Table[], selectedTable: Table): string[] {
  const sheets = tables
    .filter(({ detectedMapping }) => hasRequiredColumns(detectedMapping))
    .flatMap((table) => table.sheets)
    .filter((sheet) => !selectedTable.sheets.includes(sheet));
  return [...new Set(sheets)].map(({ name }) => name);
}
