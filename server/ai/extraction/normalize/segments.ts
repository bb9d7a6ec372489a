import { createLabel, isLabelWord, type Label, type LabelCategory } from '../pairs/label';
import { startsWithLabel, type Line } from '../pairs/lines';
import { hasValueBelow, isHeaderRow, readHeaderRow } from '../pairs/tables';
import {
  getEndColumn,
  isCapitalized,
  isLowerCase,
  isNumericDate,
  joinTokens,
  sliceSpan,
  splitSpan,
  type Span,
  type Token,
} from '../token';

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

function followsGap(tokens: Token[], index: number): boolean {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  return (
    !previous ||
    !token ||
    token.startsLine ||
    (token.startsCell && token.column > getEndColumn(previous) + 1)
  );
}

/** Splits the line at `rowIndex` at each column gap and before each label. */
export function splitSegments(tokens: Token[], lines: Line[], rowIndex: number): Segment[] {
  const line = lines[rowIndex];
  if (!line) return [];
  const labelsByStart = new Map(
    line.labels
      .filter(
        ({ start }) =>
          !isNumericDate(tokens[line.start]) ||
          line.cells.length < 4 ||
          !isLowerCase(tokens[start]),
      )
      .map((label) => [label.start, label]),
  );
  const nextLine = lines[rowIndex + 1];
  const isHeader =
    isHeaderRow(tokens, lines, rowIndex) && (line.cells.length > 2 || nextLine?.cells.length !== 1);
  const labelBelow = nextLine && startsWithLabel(nextLine) ? nextLine.labels[0] : undefined;
  const hasLabelRestBelow =
    labelBelow &&
    isLowerCase(tokens[labelBelow.start]) &&
    tokens[labelBelow.end - 1]?.key === ':' &&
    isCapitalized(tokens[line.start]);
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
    return hasNoNeighbour || hasValueBelow(tokens, lines, rowIndex, label) ? 'below' : 'right';
  };
  const segments: Segment[] = [];
  const spans = splitSpan(
    tokens,
    line,
    (token, index) => token.startsCell || labelsByStart.has(index),
  );
  for (const span of spans) {
    const previous = segments.at(-1);
    // "Druh" is no label until "zákroku" follows below it.
    const isLabelStart =
      span.start === line.start &&
      span.end < line.end &&
      (sliceSpan(tokens, span).every(isLabelWord) ||
        (hasLabelRestBelow && span.end === span.start + 1));
    const label =
      labelsByStart.get(span.start) ?? (isLabelStart ? createLabel(tokens, span, true) : undefined);
    const heading = tableCells.find(({ value }) => value.start === span.start)?.label;
    const valueStart = Math.min(label?.end ?? span.start, span.end);
    const partner = locatePartner(span, label, previous);
    segments.push({
      label: tokens.slice(span.start, valueStart),
      value: tokens.slice(valueStart, span.end),
      category: (partner === 'left' ? previous : (label ?? heading))?.category,
      partner,
      isInTable: tableCells.length > 0 && line.cells.length > 2,
      followsGap: followsGap(tokens, span.start),
      lineLengths: [joinTokens(sliceSpan(tokens, span)).length],
    });
  }
  return segments;
}
