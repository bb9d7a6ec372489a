import { splitSpan, type Span, type Token } from '../token';
import type { Label } from './label';

export interface Line extends Span {
  cells: Span[];
  labels: Label[];
}

/** Returns the lines that are not blank. */
export function splitLines(tokens: Token[], labels: Label[]): Line[] {
  const labelsByStart = new Map(labels.map((label) => [label.start, label]));
  return splitSpan(tokens, { start: 0, end: tokens.length }, (token) => token.startsLine).map(
    (span) => ({
      ...span,
      cells: splitSpan(tokens, span, (token) => token.startsCell),
      labels: Array.from({ length: span.end - span.start }).flatMap(
        (_, offset) => labelsByStart.get(span.start + offset) ?? [],
      ),
    }),
  );
}

export function startsWithLabel(line: Line): boolean {
  return line.labels[0]?.start === line.start;
}
