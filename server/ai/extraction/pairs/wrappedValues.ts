import { isAdjective, isPossessive } from '../morphology/adjectives';
import { sliceSpan, type Span } from '../span';
import {
  hasType,
  includesKey,
  includesType,
  isCapitalizedUnknownWord,
  isDateOrTime,
  isIcdCode,
  isLowerCase,
  isRomanOrdinal,
  isUpperCase,
  type Token,
} from '../token';
import { isIncomplete, isNarrative, isProse } from '../wordClasses';
import { namesTerm, type LabelCategory } from './label';
import { startsWithLabel, type Line } from './lines';
import { isAligned, type LabelledCell } from './tables';
import { isListMarker } from './valueItems';

const MAX_WRAPPED_LINE_COUNT = 12;
const MAX_FRAGMENT_LENGTH = 8;

function continuesValue(
  value: Token[],
  fragment: Token[],
  category: LabelCategory,
  precedesLabel: boolean,
): boolean {
  const [first, last] = [fragment[0], value.at(-1)];
  if (!first || !last || includesType(fragment, 'title')) return false;
  // A checked procedure below the diagnosis is rewritten as a bullet.
  const isProcedureOption =
    category === 'diagnosis' &&
    first.key === '-' &&
    !namesTerm(fragment, category) &&
    namesTerm(fragment, 'procedure');
  if (isProcedureOption && !isListMarker(value, 0)) return false;
  if (isListMarker(fragment, 0) || isIcdCode(first)) return first.lineIndex - last.lineIndex <= 2;
  const maxLineDistance = isIncomplete(value) ? 2 : 1;
  if (first.lineIndex - last.lineIndex > maxLineDistance || isDateOrTime(first)) return false;
  if (isIncomplete(value) || (hasType(fragment.at(-1), 'laterality') && fragment.length <= 2))
    return true;
  const isCroppedProse = first.isCropped && fragment.length > MAX_FRAGMENT_LENGTH;
  if (isCroppedProse || fragment.some(isDateOrTime)) return false;
  // "III. stupňa", "Meckelovho divertikula"
  const startsWithAttribute =
    (isRomanOrdinal(first) || isPossessive(first.text)) &&
    isLowerCase(fragment[1]) &&
    !isProse(fragment);
  if ((isLowerCase(first) || startsWithAttribute) && last.key !== '.') return true;
  if (isNarrative(fragment) || includesType(fragment, 'document', 'institution')) return false;
  const isIndented = first.column > 0 && isAligned(first, value[0]);
  if (!value[0]?.startsLine && isIndented) return true;
  if (fragment.length > MAX_FRAGMENT_LENGTH) return false;
  const isUpperCaseWrap = isUpperCase(last) && isUpperCase(first);
  if (isUpperCaseWrap && (isAdjective(last.text) || hasType(first, 'conjunction'))) return true;
  if ((fragment.at(-1)?.key === '.') !== (last.key === '.')) return false;

  return (
    precedesLabel &&
    (namesTerm(fragment, category) || isUpperCaseWrap || hasType(fragment.at(-1), 'laterality'))
  );
}

function continuesStaff(value: Token[], fragment: Token[]): boolean {
  const [last, [first, ...others]] = [value.at(-1), fragment];
  const isSurname =
    hasType(value.at(-2), 'title') &&
    [last, first].every(isCapitalizedUnknownWord) &&
    others.every(
      (token) => token.key === ',' || token.separator === '-' || hasType(token, 'degree'),
    );
  const isList = last?.key === ',' || (isListMarker(value, 0) && isListMarker(fragment, 0));
  const endsWithTitle = hasType(last, 'title') && hasType(value[0], 'title');
  return fragment.length <= 2 * MAX_FRAGMENT_LENGTH && (endsWithTitle || isSurname || isList);
}

/** Returns the value of `cell` followed by the lines without columns onto which it wraps. */
export function collectWrappedValue(tokens: Token[], lines: Line[], cell: LabelledCell): Span[] {
  const nextLines = lines.slice(cell.rowIndex + 1, cell.rowIndex + MAX_WRAPPED_LINE_COUNT);
  const spans = [cell.value];
  for (const [offset, line] of nextLines.entries()) {
    const fragment = { start: line.start, end: line.labels[0]?.start ?? line.end };
    // A code or a list marker may stand apart from its item.
    const hasMarker = !/^\p{L}{3}/u.test(tokens[line.start]?.key ?? '');
    const hasColumns = tokens
      .slice(line.start + (hasMarker ? 2 : 1), fragment.end)
      .some(({ startsCell }) => startsCell);
    if (fragment.start === fragment.end || hasColumns || tokens[line.start]?.isSideColumn) break;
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
      tokens[line.start]?.followsFullLine === true &&
      !includesKey(value, '.') &&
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
