import { hasType, isNumericDate, sliceSpan, type Span, type Token } from '../token';
import { inferCategory, isLabelKeyword, type Label } from './label';
import { startsWithLabel, type Line } from './lines';
import { findAlignedCell } from './wrappedCells';

/** A label with the first line of its value. */
export interface Cell {
  label: Label;
  value: Span;
  /** The position of the line of `value` among the lines that are not blank. */
  rowIndex: number;
  /** The label is a column heading. */
  isInTable?: boolean;
}

interface Alignment {
  score: number;
  matches: (Span | undefined)[];
}

const CELL_SCORES = { aligned: 2, match: 2, unknown: 1, mismatch: -2 };
const EMPTY_ALIGNMENT: Alignment = { score: 0, matches: [] };
const MAX_COLUMN_COUNT = 12;
const MAX_ROW_COUNT = 12;
const MAX_HEADING_LENGTH = 3;

function isHeaderRow(tokens: Token[], line: Line, nextLine: Line | undefined): boolean {
  const { cells, labels } = line;
  if (labels.length === 0 || cells.length < 2 || cells.length > MAX_COLUMN_COUNT) return false;
  const isLabelCell = cells.map((cell) =>
    labels.some((label) => label.start === cell.start && label.end === cell.end),
  );
  const words = sliceSpan(tokens, line);
  if (words.some((token) => /^\d+[.:/]\d/.test(token.key))) return false;
  // Unknown headings are short, and look like no value.
  const looksLikeHeader =
    cells.length > 2 &&
    cells.length === nextLine?.cells.length &&
    !words.some(({ key }) => key === ':') &&
    cells.every(
      (cell, index) =>
        isLabelCell[index] ||
        (cell.end - cell.start <= MAX_HEADING_LENGTH &&
          [undefined, 'procedure', 'diagnosis'].includes(inferCategory(tokens, cell)) &&
          (cell.end - cell.start === 1 || !inferCategory(tokens, cell))),
    ) &&
    nextLine.labels.filter(({ isDelimited }) => isDelimited).length === 0;
  const hasValueBelow =
    cells.length === nextLine?.cells.length &&
    labels.some((label) => {
      const index = cells.findIndex(({ start, end }) => start === label.start && end === label.end);
      const [beside, below] = [cells[index + 1], nextLine.cells[index]];
      return (
        label.category !== 'other' &&
        beside &&
        below &&
        !inferCategory(tokens, beside) &&
        sliceSpan(tokens, beside).some(isLabelKeyword) &&
        inferCategory(tokens, below) === label.category
      );
    });
  const labelCount = isLabelCell.filter(Boolean).length;
  const alternatesWithValues = isLabelCell.every((isLabel, index) => index % 2 === 0 || !isLabel);
  const placeholderCount = words.filter(({ kind }) => kind === 'placeholder').length;
  return (
    looksLikeHeader ||
    hasValueBelow ||
    (labelCount >= 2 &&
      !alternatesWithValues &&
      placeholderCount < (labelCount > 3 ? 2 : 1) &&
      labelCount * 2 >= cells.length)
  );
}

function scoreCell(tokens: Token[], heading: Span | Label, cell: Span): number {
  const category = inferCategory(tokens, cell);
  const alignmentScore = findAlignedCell(tokens, [cell], heading) ? CELL_SCORES.aligned : 0;
  if (!category || !('category' in heading)) return alignmentScore + CELL_SCORES.unknown;
  if (heading.category === category) return alignmentScore + CELL_SCORES.match;
  return (
    alignmentScore + (heading.category === 'other' ? CELL_SCORES.unknown : CELL_SCORES.mismatch)
  );
}

/** Returns the cell below each of the `headings`, in the order-keeping match that fits best. */
function alignCells(
  tokens: Token[],
  headings: (Span | Label)[],
  cells: Span[],
): (Span | undefined)[] {
  if (cells.length === headings.length) return cells;
  // `alignments[count]` is the best match of the headings so far to the first `count` cells.
  let alignments: Alignment[] = Array.from({ length: cells.length + 1 }, () => EMPTY_ALIGNMENT);
  for (const heading of headings) {
    const previous = alignments;
    alignments = [];
    previous.forEach((skipped, count) => {
      const [cell, { score, matches } = EMPTY_ALIGNMENT] = [cells[count - 1], previous[count - 1]];
      const options = [
        { score: skipped.score, matches: [...skipped.matches, undefined] },
        ...alignments.slice(-1),
        ...(cell
          ? [{ score: score + scoreCell(tokens, heading, cell), matches: [...matches, cell] }]
          : []),
      ];
      alignments.push(
        options.reduce((best, option) => (option.score > best.score ? option : best)),
      );
    });
  }
  return alignments.at(-1)?.matches ?? [];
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
  if (!header || !isHeaderRow(tokens, header, lines[headerIndex + 1])) return [];
  const rowIndex = findCurrentRowIndex(tokens, lines, headerIndex + 1);
  const row = lines[rowIndex];
  if (!row || row.cells.length < 2) return [];
  if (startsWithLabel(row) && row.labels[0]?.isDelimited) return [];
  const headings = header.cells.map(
    (cell) => header.labels.find(({ start }) => start === cell.start) ?? cell,
  );
  const values = alignCells(tokens, headings, row.cells.slice(0, MAX_COLUMN_COUNT));
  return header.labels.flatMap((label) => {
    const value = values[headings.indexOf(label)];
    return value ? [{ label, value, rowIndex, isInTable: true }] : [];
  });
}
