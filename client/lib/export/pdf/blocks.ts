import escapeHtml from 'escape-html';
import { calculateSum } from '@shared/statistics';
import {
  COLUMN_GAP,
  CONTENT_WIDTH,
  FONTS,
  LINE_HEIGHT,
  ROW_SPACING,
  type FontName,
} from './stylesheet';
import { wrapText } from './wrapText';

/** A row with more lines than this may continue on the next page. */
const MAX_UNSPLIT_LINE_COUNT = 12;
const MIN_SPLIT_LINE_COUNT = 3;

/** HTML whose height is fixed, whatever the font. */
export interface Block {
  html: string;
  height: number;
  /** Returns a head within `maxHeight` and the remainder, or null when too little would fit. */
  splitBlock?: (maxHeight: number) => [Block, Block] | null;
}

export interface Column {
  width: number;
  isRightAligned?: boolean;
}

/** The HTML of each line of a table cell. */
export type Cell = string[];

type RowVariant = 'normal' | 'ruled' | 'plain' | 'total';

export function createBlock(className: string, height: number, innerHtml: string): Block {
  return {
    height,
    html: `<div class="${className}" style="height:${height}px">${innerHtml}</div>`,
  };
}

export function joinBlocks(blocks: readonly Block[]): Block {
  return {
    html: blocks.map(({ html }) => html).join(''),
    height: calculateSum(blocks, ({ height }) => height),
  };
}

/** Wraps and escapes `text`. Every user-written text enters the document through this function. */
export function createCell(text: string | null, column: Column, fontName: FontName = 'body'): Cell {
  if (!text) return [];
  return wrapText(text, column.width - COLUMN_GAP, FONTS[fontName]).map((line) =>
    fontName === 'body' ? escapeHtml(line) : `<span class="${fontName}">${escapeHtml(line)}</span>`,
  );
}

function renderCell({ width, isRightAligned }: Column, lines: Cell = []): string {
  return `<p${isRightAligned ? ' class="right"' : ''} style="width:${width}px">${lines.join('\n')}</p>`;
}

export function createRow(
  columns: readonly Column[],
  cells: readonly Cell[],
  variant: RowVariant = 'normal',
): Block {
  const lineCount = Math.max(1, ...cells.map((lines) => lines.length));
  const cellsHtml = columns.map((column, index) => renderCell(column, cells[index])).join('');
  const block = createBlock(`row ${variant}`, lineCount * LINE_HEIGHT + ROW_SPACING, cellsHtml);
  if (lineCount <= MAX_UNSPLIT_LINE_COUNT) return block;
  return {
    ...block,
    splitBlock(maxHeight) {
      const headLineCount = Math.floor((maxHeight - ROW_SPACING) / LINE_HEIGHT);
      if (headLineCount < MIN_SPLIT_LINE_COUNT) return null;
      const headCells = cells.map((lines) => lines.slice(0, headLineCount));
      const tailCells = cells.map((lines) => lines.slice(headLineCount));
      return [createRow(columns, headCells, 'plain'), createRow(columns, tailCells, variant)];
    },
  };
}

/** A row with one text per column, all in one font. */
export function createTextRow(
  columns: readonly Column[],
  texts: readonly string[],
  fontName?: FontName,
  variant?: RowVariant,
): Block {
  const cells = columns.map((column, index) => createCell(texts[index] ?? null, column, fontName));
  return createRow(columns, cells, variant);
}

export function createParagraph(text: string, fontName?: FontName): Block {
  return createTextRow([{ width: CONTENT_WIDTH }], [text], fontName, 'plain');
}

interface SignatureField {
  label: string;
  width: number;
  /** Draws a box instead of a line. */
  isStamp?: boolean;
}

/** Labelled spaces to be filled in by hand. */
export function createSignatureFields(height: number, fields: readonly SignatureField[]): Block {
  const fieldsHtml = fields.map(
    ({ label, width, isStamp }) =>
      `<p class="detail${isStamp ? ' stamp' : ''}" style="width:${width}px">${escapeHtml(label)}</p>`,
  );
  return createBlock('signatures', height, fieldsHtml.join(''));
}
