import { hasType, type Token } from '../token';
import { inferCategory, type Label } from './label';
import { startsWithLabel, type Line } from './lines';
import type { LabelledCell } from './tables';

const MAX_BLOCK_LENGTH = 30;
/** A title may pass for the first label, and an unknown label for the first value. */
const ROW_OFFSETS = [0, -1, 1, -2, 2];

function getSoleLabel(line: Line | undefined): Label | undefined {
  const label = line?.labels[0];
  return label?.start === line?.start && label?.end === line?.end ? label : undefined;
}

/** The line below a block of labels is the value of its first label, not of its last. */
export function endsLabelBlock(lines: Line[], rowIndex: number): boolean {
  return [1, 2, 3].every((distance) => getSoleLabel(lines[rowIndex - distance]));
}

/** Returns the labels of the block at `rowIndex`, with undefined for one that is not recognised. */
function listBlockLabels(tokens: Token[], lines: Line[], rowIndex: number): (Label | undefined)[] {
  const rows = lines.slice(rowIndex, rowIndex + MAX_BLOCK_LENGTH);
  const labels = rows.map(getSoleLabel);
  const labelCount = rows.findIndex((row, index) => {
    const isEnclosed =
      labels[index - 1] && labels[index + 1] && (labels[index - 2] ?? labels[index + 2]);
    return !labels[index] && !(isEnclosed && !inferCategory(tokens, row));
  });
  return labels.slice(0, Math.max(0, labelCount));
}

/** Returns the number of values that suit their label, less the number that suit another. */
function scoreAlignment(tokens: Token[], lines: Line[], cells: LabelledCell[]): number {
  return cells.reduce((score, { label, rowIndex }) => {
    const line = lines[rowIndex];
    if (!line || (startsWithLabel(line) && line.labels[0]?.isDelimited)) return score - 1;
    const category = inferCategory(tokens, line);
    if (!category || label.category === 'other' || hasType(label, 'otherEvent')) return score;
    return score + (category === label.category ? 1 : -1);
  }, 0);
}

/** Pairs a block of labels that starts at `rowIndex` with the block of values that follows it. */
export function readLabelBlock(tokens: Token[], lines: Line[], rowIndex: number): LabelledCell[] {
  if (!getSoleLabel(lines[rowIndex]) || getSoleLabel(lines[rowIndex - 1])) return [];
  const labels = listBlockLabels(tokens, lines, rowIndex);
  if (labels.length < 2) return [];
  let best: { cells: LabelledCell[]; score: number } = { cells: [], score: 1 };
  for (const offset of ROW_OFFSETS) {
    const cells = labels.flatMap((label, index) => {
      const valueIndex = rowIndex + labels.length + offset + index;
      const line = offset + index >= 0 ? lines[valueIndex] : undefined;
      return label && line
        ? [{ label, value: { start: line.start, end: line.end }, rowIndex: valueIndex }]
        : [];
    });
    const score = scoreAlignment(tokens, lines, cells);
    if (score > best.score) best = { cells, score };
  }
  return best.cells;
}
