import type { Unzipped } from 'fflate';
import { parseColumnName } from '../columns/columnNames';
import { ImportFileError } from '../ImportFileError';
import { readMarkup, WORKBOOK_PATH } from './xlsxArchive';

const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';
const NON_EMPTY_CELL = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>/]*>(?!<\/)/g;
const ROW_NUMBER_OVERFLOW = /\sr=["'][A-Z]*\d{8}/;
const ROOT_END_TAG = /sheet>\s*$/;
const RANGE = /^([A-Z]+)(\d+):[A-Z]+(\d+)$/;

/** The first column of a merged range. */
export interface MergedRange {
  columnIndex: number;
  firstRowNumber: number;
  lastRowNumber: number;
}

interface SheetSize {
  nonEmptyRowCount: number;
  /** The area from A1 to the last row and column that have a value. */
  cellCount: number;
}

/** What read-excel-file does not report, and the size that must be checked before it runs. */
export interface SheetLayout extends SheetSize {
  isHidden: boolean;
  mergedRanges: MergedRange[];
}

function findTags(markup: string, tagName: string): string[] {
  return markup.match(new RegExp(`<(?:\\w+:)?${tagName}\\s[^<]*`, 'g')) ?? [];
}

function getAttribute(tag: string, namePattern: string): string {
  return new RegExp(`\\s${namePattern}=(["'])(.*?)\\1`).exec(tag)?.[2] ?? '';
}

function measureSheet(markup: string): SheetSize {
  let nonEmptyRowCount = 0;
  let lastRowNumber = 0;
  let columnCount = 0;
  for (const [, columnName = '', rowText] of markup.matchAll(NON_EMPTY_CELL)) {
    if (Number(rowText) !== lastRowNumber) nonEmptyRowCount++;
    lastRowNumber = Number(rowText);
    columnCount = Math.max(columnCount, parseColumnName(columnName) + 1);
  }
  return { nonEmptyRowCount, cellCount: lastRowNumber * columnCount };
}

function listMergedRanges(markup: string): MergedRange[] {
  return findTags(markup, 'mergeCell').map((tag) => {
    const [, columnName = '', firstRow, lastRow] = RANGE.exec(getAttribute(tag, 'ref')) ?? [];
    return {
      columnIndex: parseColumnName(columnName),
      firstRowNumber: Number(firstRow),
      lastRowNumber: Number(lastRow),
    };
  });
}

/** Returns the layout of each sheet, in the workbook's order. */
export function readSheetLayouts(parts: Unzipped): SheetLayout[] {
  const targetsById = new Map(
    findTags(readMarkup(parts, RELATIONSHIPS_PATH), 'Relationship').map((tag) => [
      getAttribute(tag, 'Id'),
      getAttribute(tag, 'Target'),
    ]),
  );
  return findTags(readMarkup(parts, WORKBOOK_PATH), 'sheet').map((tag) => {
    const target = targetsById.get(getAttribute(tag, '\\w+:id')) ?? '';
    const markup = readMarkup(parts, target.startsWith('/') ? target.slice(1) : `xl/${target}`);
    const isTruncated = markup !== '' && !ROOT_END_TAG.test(markup.slice(-100));
    if (isTruncated || ROW_NUMBER_OVERFLOW.test(markup)) throw new ImportFileError('damaged_file');
    return {
      ...measureSheet(markup),
      isHidden: /hidden/i.test(getAttribute(tag, 'state')),
      mergedRanges: listMergedRanges(markup),
    };
  });
}
