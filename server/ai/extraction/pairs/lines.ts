import { findLines, splitSpan, type Span } from '../span';
import type { Token } from '../token';
import type { Label } from './label';

export interface Line extends Span {
  cells: Span[];
  labels: Label[];
}

/** Returns the lines that are not blank. `labels` is in reading order. */
export function splitLines(tokens: Token[], labels: Label[]): Line[] {
  let labelIndex = 0;
  return findLines(tokens).map(({ start, end }) => {
    const firstLabelIndex = labelIndex;
    while ((labels[labelIndex]?.start ?? end) < end) labelIndex += 1;
    const cells = splitSpan(tokens, { start, end }, (token) => token.startsCell);
    return { start, end, cells, labels: labels.slice(firstLabelIndex, labelIndex) };
  });
}

export function startsWithLabel(line: Line): boolean {
  return line.labels[0]?.start === line.start;
}
