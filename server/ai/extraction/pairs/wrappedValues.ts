import { isAdjective } from '../morphology/adjectives';
import {
  hasType,
  isCapitalized,
  isLowerCase,
  isNumericDate,
  isUnknownWord,
  isUpperCase,
  sliceSpan,
  type Span,
  type Token,
} from '../token';
import type { LabelCategory } from './label';
import { startsWithLabel, type Line } from './lines';
import {
  isIcdCode,
  isIncomplete,
  isListMarker,
  isNarrative,
  isProse,
  namesTerm,
} from './valueItems';
import { type Cell } from './tables';

const MAX_WRAPPED_LINE_COUNT = 12;
const MAX_FRAGMENT_LENGTH = 8;

/** A line of results, codes or history is a note of its own: "iPSA 8,4, biopsie 12.1.2026". */
function isAnnotation(fragment: Token[]): boolean {
  const [first, second] = fragment;
  const isResultList = second?.kind === 'number' && fragment.some(({ key }) => key === ',');
  const isHistory = first?.key === '(' && hasType(second, 'past');
  const isTimed = fragment.some((token) => isNumericDate(token) || /^\d\d?:\d\d$/.test(token.key));
  return isResultList || isHistory || isTimed;
}

function continuesValue(
  value: Token[],
  fragment: Token[],
  category: LabelCategory,
  precedesLabel: boolean,
): boolean {
  const [first, last] = [fragment[0], value.at(-1)];
  if (
    !first ||
    !last ||
    (!isListMarker(fragment, 0) && fragment.some((token) => hasType(token, 'title')))
  )
    return false;
  // A checked procedure below the diagnosis is rewritten as a bullet.
  const isProcedureOption =
    category === 'diagnosis' &&
    first.key === '-' &&
    namesTerm(fragment, 'procedure') &&
    !namesTerm(fragment, 'diagnosis');
  if (isProcedureOption && !isListMarker(value, 0)) return false;
  if (isListMarker(fragment, 0) || isIcdCode(first)) return first.lineIndex - last.lineIndex <= 2;
  const maxLineDistance = isIncomplete(value) ? 2 : 1;
  if (
    first.lineIndex - last.lineIndex > maxLineDistance ||
    /^\d+[.:/]\d+[.:/]|^\d+:/.test(first.text)
  )
    return false;
  if (isIncomplete(value) || (hasType(fragment.at(-1), 'laterality') && fragment.length <= 2))
    return true;
  if (
    isAnnotation(fragment) ||
    (first.isCropped && (isProse(fragment) || fragment.length > MAX_FRAGMENT_LENGTH))
  )
    return false;
  // "III. stupňa", "Meckelovho divertikula"
  const startsWithAttribute =
    /^(?:[IV]+\.|\p{L}+ov(?:ho|ej|ou|[ay]))$/u.test(first.text) &&
    isLowerCase(fragment[1]) &&
    fragment.length <= MAX_FRAGMENT_LENGTH &&
    !isProse(fragment);
  if ((isLowerCase(first) || startsWithAttribute) && last.key !== '.') return true;
  if (isNarrative(fragment) || fragment.some((token) => hasType(token, 'document', 'institution')))
    return false;
  const lacksTerm =
    last.key !== '.' &&
    value.length <= MAX_FRAGMENT_LENGTH / 2 &&
    !value[0]?.startsLine &&
    !namesTerm(value, category) &&
    hasType(last, 'modifier', 'laterality');
  if (lacksTerm && namesTerm(fragment, category)) return true;
  const isIndented = first.column > 0 && Math.abs(first.column - (value[0]?.column ?? 0)) <= 1;
  if (isIndented && !value[0]?.startsLine) return true;
  if (fragment.length > MAX_FRAGMENT_LENGTH) return false;
  if ((fragment.at(-1)?.key === '.') !== (last.key === '.')) return false;

  const isUpperCaseWrap = isUpperCase(last) && isUpperCase(first);
  return precedesLabel
    ? namesTerm(fragment, category) || isUpperCaseWrap || hasType(fragment.at(-1), 'laterality')
    : isUpperCaseWrap && isAdjective(last.text);
}

function continuesStaff(value: Token[], fragment: Token[]): boolean {
  const endsWithTitle =
    hasType(value.at(-1), 'title') && (hasType(value[0], 'title') || value.length === 1);
  const lacksSurname =
    hasType(value.at(-2), 'title') && isUpperCase(fragment[0]) === isUpperCase(value.at(-1));
  const isSurname =
    ((fragment[0]?.column ?? 0) > 0 || lacksSurname) &&
    fragment[0]?.lineIndex === (value.at(-1)?.lineIndex ?? 0) + 1 &&
    [value.at(-1), fragment[0]].every((token) => isUnknownWord(token) && isCapitalized(token)) &&
    fragment
      .slice(1)
      .every(
        (token) =>
          token.kind === 'punctuation' || token.separator === '-' || hasType(token, 'degree'),
      ) &&
    fragment[1]?.key !== '.';
  const isList = isListMarker(value, 0) && isListMarker(fragment, 0);
  return (
    fragment.length <= 2 * MAX_FRAGMENT_LENGTH &&
    (endsWithTitle || isSurname || isList || value.at(-1)?.key === ',')
  );
}

/** Returns the value of `cell` followed by the lines onto which it wraps. A line without columns continues it only when `ownsNextLine` is set. */
export function collectWrappedValue(
  tokens: Token[],
  lines: Line[],
  cell: Cell,
  ownsNextLine: boolean,
): Span[] {
  const nextLines = lines.slice(cell.rowIndex + 1, cell.rowIndex + MAX_WRAPPED_LINE_COUNT);
  const spans = [cell.value];
  for (const [offset, line] of nextLines.entries()) {
    const fragment = { start: line.start, end: line.labels[0]?.start ?? line.end };
    // A code or a list marker may stand apart from its item.
    const hasMarker = !/^\p{L}{3}/u.test(tokens[line.start]?.key ?? '');
    const hasColumns = tokens
      .slice(line.start + (hasMarker ? 2 : 1), fragment.end)
      .some(({ startsCell }) => startsCell);
    if (hasColumns || tokens[line.start]?.isSideColumn) break;
    const isNextRow =
      cell.isInTable &&
      (sliceSpan(tokens, line).some(isNumericDate) || line.end - line.start > MAX_FRAGMENT_LENGTH);
    if (!ownsNextLine || fragment.start === fragment.end || isNextRow) break;
    const nextLine = nextLines[offset + 1];
    const precedesBlankLine =
      (tokens[line.end]?.lineIndex ?? 0) > (tokens[line.start]?.lineIndex ?? 0) + 1;
    const precedesLabel = !nextLine || startsWithLabel(nextLine) || precedesBlankLine;
    const value = sliceSpan(tokens, spans.at(-1) ?? cell.value);
    const continues = cell.label.category === 'staff' ? continuesStaff : continuesValue;
    // In a paragraph of fields, each value runs to its period.
    const isUnfinishedField =
      tokens[cell.label.start - 1]?.key === '.' &&
      !tokens[cell.label.start]?.startsCell &&
      spans.at(-1)?.end === line.start &&
      tokens[line.start]?.followsFullLine === true &&
      !value.some(({ key }) => key === '.') &&
      !value.at(-1)?.text.endsWith('.');
    if (
      !isUnfinishedField &&
      !continues(value, sliceSpan(tokens, fragment), cell.label.category, precedesLabel)
    )
      break;
    spans.push(fragment);
    if (fragment.end < line.end) break;
  }
  return spans;
}
