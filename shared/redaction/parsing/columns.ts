import type { Token } from './tokens';

const CELL_BORDER = /[|│;]/;

/** A smaller indent is OCR noise, not an empty first cell. */
const MIN_INDENT = 3;

interface LineLayout {
  cellStarts: Token[];
  columnIndexByOffset: Map<number, number>;
}

function createLineLayout(): LineLayout {
  return { cellStarts: [], columnIndexByOffset: new Map() };
}

/** Sets `Token.above` and `Token.below`. Borders and indents account for empty cells. */
export function linkColumns(tokens: Token[]): void {
  let upperLine = createLineLayout();
  let line = createLineLayout();
  let offset = 0;
  for (const token of tokens.slice(0, -1)) {
    const gapInLine = token.rawGap.slice(token.rawGap.lastIndexOf('\n') + 1);
    if (token.isLineStart) [upperLine, line, offset] = [line, createLineLayout(), 0];
    offset += gapInLine.length;
    if (token.isCellStart) {
      const borderCount = gapInLine.split(CELL_BORDER).length - 1;
      const isIndented = offset >= MIN_INDENT && borderCount === 0;
      const indentIndex = isIndented ? upperLine.columnIndexByOffset.get(offset) : undefined;
      const columnIndex = token.isLineStart
        ? (indentIndex ?? borderCount)
        : line.cellStarts.length - 1 + Math.max(borderCount, 1);
      line.cellStarts[columnIndex] = token;
      line.columnIndexByOffset.set(offset, columnIndex);
      token.above = upperLine.cellStarts[columnIndex];
      if (token.above) token.above.below = token;
    }
    offset += token.text.length;
  }
}
