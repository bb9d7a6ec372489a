import { parseColumnName } from '../../columns/columnNames';
import { MAX_COLUMN_COUNT } from '../../limits';
import type { SheetRow } from '../../types';
import { formatCell, type CellContext, type CellFormat } from './formatCell';
import { createTextCollector } from './strings';
import type { AttributeGetter, XmlHandler } from './xmlParser';

const COLUMN_NAME = /^[A-Z]+/;
const RANGE = /^([A-Z]+)(\d+):[A-Z]+(\d+)$/;

/** The first column of a merged range. */
export interface MergedRange {
  columnIndex: number;
  firstRowNumber: number;
  lastRowNumber: number;
}

interface SheetListener {
  /** Receives each row that has a value. Its `cells` end at the last one. */
  onRow(row: SheetRow): void;
  onMergedRange(range: MergedRange): void;
}

function parseMergedRange(reference: string): MergedRange {
  const [, columnName = '', firstRow, lastRow] = RANGE.exec(reference) ?? [];
  return {
    columnIndex: parseColumnName(columnName),
    firstRowNumber: Number(firstRow),
    lastRowNumber: Number(lastRow),
  };
}

/** Returns the 1-based position of a row or cell. Without a stated one, it follows the previous. */
function advancePosition(previousPosition: number, position = previousPosition + 1): number {
  if (position > previousPosition) return position;
  throw new Error(`Row or column ${position} follows ${previousPosition}.`);
}

export function padRow({ cells }: SheetRow, cellCount: number): void {
  while (cells.length < cellCount) cells.push('');
}

/** Returns a handler for the XML of one worksheet. */
export function createSheetHandler(context: CellContext, listener: SheetListener): XmlHandler {
  const collector = createTextCollector();
  let row: SheetRow = { rowNumber: 0, cells: [] };
  let columnNumber = 0;
  let format: CellFormat = { type: 'n', styleIndex: 0 };
  // The anchors of form controls also have `row` elements.
  let isInSheetData = false;

  function openRow(getAttribute: AttributeGetter): void {
    const statedNumber = getAttribute('r');
    const rowNumber = advancePosition(row.rowNumber, statedNumber ? +statedNumber : undefined);
    row = { rowNumber, cells: [] };
    columnNumber = 0;
  }

  function openCell(getAttribute: AttributeGetter): void {
    const columnName = COLUMN_NAME.exec(getAttribute('r')?.toUpperCase() ?? '')?.[0];
    const statedNumber = columnName ? parseColumnName(columnName) + 1 : undefined;
    columnNumber = advancePosition(columnNumber, statedNumber);
    format = { type: getAttribute('t') || 'n', styleIndex: Number(getAttribute('s') ?? 0) };
  }

  function closeCell(): void {
    const text = formatCell(collector.takeText(), format, context);
    if (text === '' || columnNumber > MAX_COLUMN_COUNT) return;
    padRow(row, columnNumber - 1);
    row.cells.push(text);
  }

  return {
    onOpenTag(name, getAttribute) {
      if (name === 'sheetData') isInSheetData = true;
      if (name === 'mergeCell') listener.onMergedRange(parseMergedRange(getAttribute('ref') ?? ''));
      if (!isInSheetData) return;
      collector.onOpenTag(name, getAttribute);
      if (name === 'row') openRow(getAttribute);
      if (name === 'c') openCell(getAttribute);
    },
    onCloseTag(name) {
      if (name === 'sheetData') isInSheetData = false;
      if (!isInSheetData) return;
      collector.onCloseTag(name);
      if (name === 'row' && row.cells.length > 0) listener.onRow(row);
      if (name === 'c') closeCell();
    },
    onText: collector.onText,
  };
}
