import { hasType, isNumericDate, sliceSpan, type Span, type Token } from '../token';
import type { Label } from './label';
import { startsWithLabel, type Line } from './lines';

/** A label with the first line of its value. */
export interface Cell {
  label: Label;
  value: Span;
  /** The position of the line of `value` among the lines that are not blank. */
  rowIndex: number;
}

const MAX_COLUMN_COUNT = 12;
const MAX_ROW_COUNT = 12;

function isHeaderRow(tokens: Token[], line: Line): boolean {
  const { cells, labels } = line;
  if (labels.length < 2 || cells.length > MAX_COLUMN_COUNT) return false;
  const isLabelCell = cells.map((cell) =>
    labels.some((label) => label.start === cell.start && label.end === cell.end),
  );
  const alternatesWithValues = isLabelCell.every((isLabel, index) => index % 2 === 0 || !isLabel);
  const hasValue = sliceSpan(tokens, line).some(
    (token) => token.kind === 'placeholder' || /^\d+[.:/]\d/.test(token.key),
  );
  return (
    !alternatesWithValues && !hasValue && isLabelCell.filter(Boolean).length * 2 >= cells.length
  );
}

function findNearestCell(tokens: Token[], cells: Span[], target: Span): Span | undefined {
  const measureOffset = (cell: Span): number =>
    Math.abs((tokens[cell.start]?.column ?? 0) - (tokens[target.start]?.column ?? 0));
  return cells.toSorted((first, second) => measureOffset(first) - measureOffset(second))[0];
}

function findCellBelow(tokens: Token[], header: Line, row: Line, label: Label): Span | undefined {
  if (row.cells.length === header.cells.length) {
    return row.cells[header.cells.findIndex((cell) => cell.start === label.start)];
  }
  const cell = findNearestCell(tokens, row.cells, label);
  return cell && findNearestCell(tokens, header.cells, cell)?.start === label.start
    ? cell
    : undefined;
}

/** Returns the index of the row to read. In a log of dated rows, it is the last that is no plan. */
function findCurrentRowIndex(tokens: Token[], lines: Line[], firstIndex: number): number {
  const rows = lines.slice(firstIndex, firstIndex + MAX_ROW_COUNT);
  const endOffset = rows.findIndex(
    (row) =>
      row.cells.length !== rows[0]?.cells.length ||
      startsWithLabel(row) ||
      !sliceSpan(tokens, row).some(isNumericDate),
  );
  const offset = rows
    .slice(0, endOffset === -1 ? undefined : endOffset)
    .findLastIndex(
      (row) =>
        !sliceSpan(tokens, row).some((token) => hasType(token, 'planned', 'past', 'otherOccasion')),
    );
  return firstIndex + Math.max(0, offset);
}

/** Pairs a row of column headings at `headerIndex` with a row below it. */
export function readHeaderRow(tokens: Token[], lines: Line[], headerIndex: number): Cell[] {
  const header = lines[headerIndex];
  if (!header || !isHeaderRow(tokens, header)) return [];
  const rowIndex = findCurrentRowIndex(tokens, lines, headerIndex + 1);
  const row = lines[rowIndex];
  if (!row || row.cells.length < 2) return [];
  if (startsWithLabel(row) && row.labels[0]?.isDelimited) return [];
  return header.labels.flatMap((label) => {
    const value = findCellBelow(tokens, header, row, label);
    return value ? [{ label, value, rowIndex }] : [];
  });
}
