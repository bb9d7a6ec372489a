import { isAdjective } from '../morphology/adjectives';
import { hasType, isLowerCase, isUpperCase, sliceSpan, type Span, type Token } from '../token';
import { startsWithLabel, type Line } from './lines';
import { isIcdCode, isIncomplete, isListMarker, isNarrative } from './valueItems';
import type { Cell } from './tables';

const MAX_WRAPPED_LINE_COUNT = 12;
const MAX_FRAGMENT_LENGTH = 8;

function continuesValue(value: Token[], fragment: Token[], precedesLabel: boolean): boolean {
  const [first, last] = [fragment[0], value.at(-1)];
  if (
    !first ||
    !last ||
    (!isListMarker(fragment, 0) && fragment.some((token) => hasType(token, 'title')))
  )
    return false;
  if (isListMarker(fragment, 0) || isIcdCode(first)) return first.lineIndex - last.lineIndex <= 2;
  const maxLineDistance = isIncomplete(value) ? 2 : 1;
  if (
    first.lineIndex - last.lineIndex > maxLineDistance ||
    /^\d+[.:/]\d+[.:/]|^\d+:/.test(first.text)
  )
    return false;
  if (isIncomplete(value) || (isLowerCase(first) && last.key !== '.')) return true;
  if (isNarrative(fragment) || fragment.some((token) => hasType(token, 'document', 'institution')))
    return false;
  const isIndented = first.column > 0 && Math.abs(first.column - (value[0]?.column ?? 0)) <= 1;
  if (isIndented && !value[0]?.startsLine) return true;
  if (fragment.length > MAX_FRAGMENT_LENGTH) return false;
  if ((fragment.at(-1)?.key === '.') !== (last.key === '.')) return false;
  const namesTerm = fragment.some((token) =>
    hasType(token, 'procedureName', 'procedureAction', 'condition'),
  );
  const isUpperCaseWrap = isUpperCase(last) && isUpperCase(first);
  return precedesLabel ? namesTerm || isUpperCaseWrap : isUpperCaseWrap && isAdjective(last.text);
}

function continuesStaff(value: Token[], fragment: Token[]): boolean {
  const endsWithTitle =
    hasType(value.at(-1), 'title') && (hasType(value[0], 'title') || value.length === 1);
  const isList = isListMarker(value, 0) && isListMarker(fragment, 0);
  return (
    fragment.length <= 2 * MAX_FRAGMENT_LENGTH &&
    (endsWithTitle || isList || value.at(-1)?.key === ',')
  );
}

/** Returns the part of `line` that can continue the value of `cell`. */
function findFragment(cell: Cell, valueLine: Line, line: Line): Span | undefined {
  const isTableRow = valueLine.labels.length === 0 && valueLine.cells.length > 1;
  if (isTableRow && line.cells.length === valueLine.cells.length && line.labels.length === 0) {
    const column = valueLine.cells.findIndex(
      ({ start, end }) => start === cell.value.start && end === cell.value.end,
    );
    if (column !== -1) return line.cells[column];
  }
  return startsWithLabel(line)
    ? undefined
    : { start: line.start, end: line.labels[0]?.start ?? line.end };
}

/** Returns the value of `cell` followed by the lines onto which it wraps. */
export function collectWrappedValue(tokens: Token[], lines: Line[], cell: Cell): Span[] {
  const [valueLine, ...nextLines] = lines.slice(
    cell.rowIndex,
    cell.rowIndex + MAX_WRAPPED_LINE_COUNT,
  );
  const spans = [cell.value];
  for (const [offset, line] of nextLines.entries()) {
    const fragment = valueLine && findFragment(cell, valueLine, line);
    if (!fragment) break;
    const nextLine = nextLines[offset + 1];
    const precedesBlankLine =
      (tokens[line.end]?.lineIndex ?? 0) > (tokens[line.start]?.lineIndex ?? 0) + 1;
    const precedesLabel = !nextLine || startsWithLabel(nextLine) || precedesBlankLine;
    const value = sliceSpan(tokens, spans.at(-1) ?? cell.value);
    const continues = cell.label.category === 'staff' ? continuesStaff : continuesValue;
    if (!continues(value, sliceSpan(tokens, fragment), precedesLabel)) break;
    spans.push(fragment);
  }
  return spans;
}
