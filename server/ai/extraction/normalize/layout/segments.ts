import { createLabel, isLabelWord, type Label, type LabelCategory } from '../../pairs/label';
import type { Line } from '../../pairs/lines';
import { isHeaderRow, readHeaderRow } from '../../pairs/tables';
import { sliceSpan, splitSpan, type Span } from '../../span';
import { getEndColumn, isCapitalized, isLowerCase, joinTokens, type Token } from '../../token';

/** The part of a line that lies in one column: a label, a value, or both. */
export interface Segment {
  label: Token[];
  value: Token[];
  /** The category of its own label, of the label to its left, or of its column heading. */
  category?: LabelCategory;
  /** Where the value of a label without one is, or the label of a value without one. */
  partner?: 'left' | 'right' | 'below' | 'tableRow';
  isInTable: boolean;
  /** It starts a line or follows several spaces. Any other boundary is inferred from the words. */
  followsGap: boolean;
  /** The length in characters of each line of the column so far. */
  lineLengths: number[];
}

/** Returns the labels of `line`, and a first cell that the line below may complete: "Druh", "zákroku". */
function indexLabels(tokens: Token[], line: Line): Map<number, Label> {
  const [cell = line] = line.cells;
  const words = sliceSpan(tokens, cell);
  const hasRestBelow = isLowerCase(tokens[line.end]) && tokens[line.end + 1]?.key === ':';
  const isLabelStart =
    words.every(isLabelWord) || (hasRestBelow && words.length === 1 && isCapitalized(words[0]));
  const partial = isLabelStart && cell.end < line.end ? [createLabel(tokens, cell, true)] : [];
  return new Map([...partial, ...line.labels].map((label) => [label.start, label]));
}

/** Splits the line at `rowIndex` at each column gap and before each label. */
export function splitSegments(tokens: Token[], lines: Line[], rowIndex: number): Segment[] {
  const [line, nextLine] = [lines[rowIndex], lines[rowIndex + 1]];
  if (!line) return [];
  const labelsByStart = indexLabels(tokens, line);
  const isHeader =
    isHeaderRow(tokens, lines, rowIndex) && (line.cells.length > 2 || nextLine?.cells.length !== 1);
  const tableCells = readHeaderRow(tokens, lines, rowIndex - 1);
  const locatePartner = (
    span: Span,
    label: Label | undefined,
    previous: Segment | undefined,
  ): Segment['partner'] => {
    if (isHeader) return 'tableRow';
    if (!label) return previous?.partner === 'right' ? 'left' : undefined;
    if (label.end !== span.end) return undefined;
    const hasNoNeighbour = label.end === line.end || labelsByStart.has(label.end);
    return hasNoNeighbour ? 'below' : 'right';
  };
  const segments: Segment[] = [];
  const spans = splitSpan(
    tokens,
    line,
    (token, index) => token.startsCell || labelsByStart.has(index),
  );
  for (const span of spans) {
    const previous = segments.at(-1);
    const label = labelsByStart.get(span.start);
    const gapWidth = (tokens[span.start]?.column ?? 0) - getEndColumn(tokens[span.start - 1]);
    const heading = tableCells.find(({ value }) => value.start === span.start)?.label;
    const valueStart = Math.min(label?.end ?? span.start, span.end);
    const partner = locatePartner(span, label, previous);
    segments.push({
      label: tokens.slice(span.start, valueStart),
      value: tokens.slice(valueStart, span.end),
      category: (partner === 'left' ? previous : (label ?? heading))?.category,
      partner,
      isInTable: tableCells.length > 0 && line.cells.length > 2,
      followsGap: !previous || (gapWidth > 1 && tokens[span.start]?.startsCell === true),
      lineLengths: [joinTokens(sliceSpan(tokens, span)).length],
    });
  }
  return segments;
}
