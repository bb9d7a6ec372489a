import { isGivenName } from '@shared/redaction';
import {
  hasType,
  isCapitalized,
  isNumericDate,
  joinTokens,
  sliceSpan,
  type Span,
  type Token,
} from '../token';
import type { Line } from './lines';
import { isListMarker } from './valueItems';

/** Returns whether `line` holds the wrapped text of several cells of `row`. */
export function continuesRow(tokens: Token[], row: Line, line: Line): boolean {
  const words = sliceSpan(tokens, line);
  const isAligned = line.cells.every((cell) => findAlignedCell(tokens, row.cells.slice(1), cell));
  return (
    (line.cells.length > 1 || isAligned) &&
    line.cells.length <= row.cells.length &&
    !line.labels.some((label) => label.isDelimited && isCapitalized(tokens[label.start])) &&
    !words.some(
      (word) =>
        isNumericDate(word) ||
        (/^\d+:\d/.test(word.key) && tokens[row.end - 1]?.key !== '-') ||
        hasType(word, 'title'),
    ) &&
    (/^20\d\d$/.test(words[0]?.key ?? '') ||
      (!isListMarker(words, 0) && words[0]?.kind !== 'number'))
  );
}

export function findAlignedCell(tokens: Token[], cells: Span[], target: Span): Span | undefined {
  const column = tokens[target.start]?.column ?? 0;
  return cells.find(({ start }) => Math.abs((tokens[start]?.column ?? 0) - column) <= 1);
}

/** Returns the cell of `line` that continues `value`. Without alignment, the longest cells wrap. */
export function findWrappedCell(
  tokens: Token[],
  row: Line,
  value: Span,
  line: Line,
): Span | undefined {
  if (line.cells.every((cell) => findAlignedCell(tokens, row.cells, cell)))
    return findAlignedCell(tokens, line.cells, value);
  const hasPlaceholder = (cell: Span): boolean => tokens[cell.start]?.kind === 'placeholder';
  const measureText = (cell: Span): number => {
    const words = sliceSpan(tokens, cell);
    const lacksSurname =
      hasType(words.at(-1), 'title') ||
      (hasType(words.at(-2), 'title') && isGivenName(words.at(-1)));
    if (lacksSurname) return Infinity;
    return hasType(words[0], 'title') || !words.some(({ kind }) => kind === 'word')
      ? 0
      : joinTokens(words).length;
  };
  const fragments = line.cells.filter((cell) => !hasPlaceholder(cell));
  const wrappingCells = row.cells
    .filter((cell) => !hasPlaceholder(cell))
    .toSorted((first, second) => measureText(second) - measureText(first))
    .slice(0, fragments.length)
    .sort((first, second) => first.start - second.start);
  return fragments[wrappingCells.findIndex(({ start }) => start === value.start)];
}
