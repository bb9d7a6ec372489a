import { sliceSpan, type Span } from '../span';
import {
  hasType,
  includesKey,
  includesType,
  isCompoundNumber,
  isLowerCase,
  isNumericDate,
  type Token,
} from '../token';
import { alignSequences } from './alignSequences';
import { inferCategory, isClinicalCategory, type Label } from './label';
import { startsWithLabel, type Line } from './lines';

/** A label with the first line of its value. */
export interface LabelledCell {
  label: Label;
  value: Span;
  /** The position of the line of `value` among the lines that are not blank. */
  rowIndex: number;
}

const CELL_SCORES = { aligned: 2, match: 2, unknown: 1, mismatch: -2 };
export const MAX_COLUMN_COUNT = 12;
const MAX_ROW_COUNT = 12;
const MAX_HEADING_LENGTH = 3;

export function isAligned(first: Token | undefined, second: Token | undefined): boolean {
  return first !== undefined && second !== undefined && Math.abs(first.column - second.column) <= 1;
}

/** Returns whether the cell below `label` suits it, and the cell beside it does not. */
function hasValueBelow(tokens: Token[], lines: Line[], rowIndex: number, label: Label): boolean {
  const [line, nextLine] = [lines[rowIndex], lines[rowIndex + 1]];
  if (!line || line.cells.length !== nextLine?.cells.length || label.category === 'other')
    return false;
  const index = line.cells.findIndex(({ end }) => end === label.end);
  const [beside, below] = [line.cells[index + 1], nextLine.cells[index]];
  if (!beside || !below || isLowerCase(tokens[below.start]) || inferCategory(tokens, beside))
    return false;
  const isLabel = nextLine.labels.some(
    ({ start, isDelimited }) => isDelimited && start === below.start,
  );
  return !isLabel && inferCategory(tokens, below) === label.category;
}

/** Returns whether one of `cells` directly follows `label` and is a name that suits it. */
function hasValueBeside(tokens: Token[], cells: Span[], { end, category }: Label): boolean {
  if (category === 'other' || category === 'timing') return false;
  return cells.some(
    (cell) => cell.start === end && cell.end > end + 1 && inferCategory(tokens, cell) === category,
  );
}

/** A heading outside the vocabulary is short and looks like no value, or is one clinical term. */
function isUnknownHeading(tokens: Token[], cell: Span): boolean {
  const [length, category] = [cell.end - cell.start, inferCategory(tokens, cell)];
  return category ? length === 1 && isClinicalCategory(category) : length <= MAX_HEADING_LENGTH;
}

export function isHeaderRow(tokens: Token[], lines: Line[], rowIndex: number): boolean {
  const [line, nextLine] = [lines[rowIndex], lines[rowIndex + 1]];
  if (!line) return false;
  const { cells, labels } = line;
  if (labels.length === 0 || cells.length < 2 || cells.length > MAX_COLUMN_COUNT) return false;
  const isLabelCell = cells.map((cell) =>
    labels.some((label) => label.start === cell.start && label.end === cell.end),
  );
  const words = sliceSpan(tokens, line);
  if (words.some(isCompoundNumber)) return false;
  const valueCells = cells.filter((_, index) => !isLabelCell[index]);
  if (labels.some((label) => hasValueBeside(tokens, valueCells, label))) return false;
  if (
    nextLine?.labels.length === 0 &&
    labels.some((label) => hasValueBelow(tokens, lines, rowIndex, label))
  )
    return true;
  const looksLikeHeader =
    cells.length > 2 &&
    cells.length === nextLine?.cells.length &&
    !includesKey(words, ':') &&
    valueCells.every((cell) => isUnknownHeading(tokens, cell)) &&
    !nextLine.labels.some(({ isDelimited }) => isDelimited);
  const labelCount = cells.length - valueCells.length;
  const alternatesWithValues = isLabelCell.every((isLabel, index) => index % 2 === 0 || !isLabel);
  const placeholderCount = words.filter(({ kind }) => kind === 'placeholder').length;
  return (
    looksLikeHeader ||
    (labelCount >= 2 &&
      !alternatesWithValues &&
      placeholderCount < (labelCount > 3 ? 2 : 1) &&
      labelCount * 2 >= cells.length)
  );
}

function scoreCell(tokens: Token[], heading: Span | Label, cell: Span): number {
  const category = inferCategory(tokens, cell);
  const alignmentScore = isAligned(tokens[cell.start], tokens[heading.start])
    ? CELL_SCORES.aligned
    : 0;
  if (!category || !('category' in heading)) return alignmentScore + CELL_SCORES.unknown;
  if (heading.category === category) return alignmentScore + CELL_SCORES.match;
  return (
    alignmentScore + (heading.category === 'other' ? CELL_SCORES.unknown : CELL_SCORES.mismatch)
  );
}

/** Returns the index of the row to read. In a log of dated rows, it is the last performed procedure. */
function findCurrentRowIndex(tokens: Token[], lines: Line[], firstIndex: number): number {
  const rows = lines.slice(firstIndex, firstIndex + MAX_ROW_COUNT);
  const endOffset = rows.findIndex(
    (row) =>
      row.cells.length !== rows[0]?.cells.length ||
      startsWithLabel(row) ||
      !sliceSpan(tokens, row).some(isNumericDate),
  );
  const currentRows = rows
    .slice(0, endOffset === -1 ? undefined : endOffset)
    .filter((row) => !includesType(sliceSpan(tokens, row), 'planned', 'past', 'otherOccasion'));
  const mainRow = currentRows.findLast((row) =>
    sliceSpan(tokens, row).some(
      (token) =>
        hasType(token, 'procedureName', 'procedureAction') &&
        !hasType(token, 'ancillary', 'anaestheticProcedure'),
    ),
  );
  const selectedRow = mainRow ?? currentRows.at(-1);
  return firstIndex + (selectedRow ? rows.indexOf(selectedRow) : 0);
}

/** Pairs a row of column headings at `headerIndex` with a row below it. */
export function readHeaderRow(tokens: Token[], lines: Line[], headerIndex: number): LabelledCell[] {
  const header = lines[headerIndex];
  if (!header || !isHeaderRow(tokens, lines, headerIndex)) return [];
  const rowIndex = findCurrentRowIndex(tokens, lines, headerIndex + 1);
  const row = lines[rowIndex];
  if (!row || row.cells.length < 2) return [];
  if (startsWithLabel(row) && row.labels[0]?.isDelimited) return [];
  const headings = header.cells.map(
    (cell) => header.labels.find(({ start }) => start === cell.start) ?? cell,
  );
  const values =
    row.cells.length === headings.length
      ? row.cells
      : alignSequences(headings, row.cells.slice(0, MAX_COLUMN_COUNT), (heading, cell) =>
          scoreCell(tokens, heading, cell),
        );
  return header.labels.flatMap((label) => {
    const value = values[headings.indexOf(label)];
    return value ? [{ label, value, rowIndex }] : [];
  });
}
