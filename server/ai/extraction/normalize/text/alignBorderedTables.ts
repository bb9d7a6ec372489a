import { COLUMN_GAP } from './repairs';

const BORDERED_ROWS = /^[^|\n]*\|.*(?:\n[^|\n]*\|.*)+/gm;
/** A border, or a letter that OCR read for one. */
const POSSIBLE_BORDER = /\||(?<=^| )[lI!](?= |$)/;
const DIGIT_BOXES = /(?<![\d.:/])\|?\d(?:\|{1,2}[\d.:]){1,12}(?![\d.:/])\|?|\|\d\|/g;
const BARCODE = /\|{3}[| ]{0,40}\|/g;
const MAX_COLUMN_WIDTH = 40;

/** A lone letter is a border when the row then has as many cells as one of its `neighbours`. */
function splitRow(row: string, neighbours: string[]): string[] {
  const cells = row.split(POSSIBLE_BORDER);
  const isRegular = neighbours.some(
    (other) => other.split(POSSIBLE_BORDER).length === cells.length,
  );
  return (isRegular ? cells : row.split('|')).map((cell) => cell.trim());
}

function alignRows(table: string): string {
  const rows = table
    .split('\n')
    .map((row, index, all) => splitRow(row, [all[index - 1] ?? '', all[index + 1] ?? '']));
  const widths: number[] = [];
  for (const cells of rows)
    cells.forEach(({ length }, index) => {
      widths[index] = Math.min(MAX_COLUMN_WIDTH, Math.max(widths[index] ?? 0, length));
    });
  const padCell = (cell: string, index: number): string =>
    widths[index] ? cell.padEnd(widths[index]) + COLUMN_GAP : '';
  // A blank line keeps a row with other columns from being read as wrapped text.
  return rows
    .map((cells, index) => {
      const startsTable =
        cells.length !== (rows[index - 1] ?? cells).length &&
        cells.slice(0, 2).some(Boolean) &&
        cells[0] === '';
      return (startsTable ? '\n' : '') + cells.map(padCell).join('').trimEnd();
    })
    .join('\n');
}

/** Replaces the borders of each table with padding, so that a cell keeps its column after empty ones. */
export function alignBorderedTables(text: string): string {
  return text
    .replace(DIGIT_BOXES, (boxes) => boxes.replaceAll('|', ' '))
    .replace(BARCODE, '')
    .replace(BORDERED_ROWS, alignRows)
    .replaceAll('|', COLUMN_GAP);
}
