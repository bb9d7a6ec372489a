import { isPossessive } from '../../morphology/adjectives';
import { FIELD_TYPES, isLabelKeyword, isLabelWord } from '../../pairs/label';
import { findLines, sliceSpan } from '../../span';
import {
  hasKey,
  hasOpenParenthesis,
  hasType,
  includesKey,
  isLowerCase,
  isTitleCase,
  isUpperCase,
  type Token,
} from '../../token';
import { isClinicalWord, isConnective, isNarrative } from '../../wordClasses';

/** On a page with this many lines of several fields, OCR has lost the gap between two columns. */
const MIN_MERGED_LINE_COUNT = 3;
const MAX_LINE_LENGTH = 20;
const MIN_UPPER_CASE_LENGTH = 4;
const GRADE = /^(?:[a-d]\d?|[ivx]+[a-c]?)$/;

/** Returns whether a field can end before `line[index]`. */
function followsValue(line: Token[], index: number): boolean {
  const [before, previous, token] = [line.slice(0, index), line[index - 1], line[index]];
  if (!previous || token?.separator !== ' ' || token.startsCell) return false;
  const isAttached =
    hasKey(previous, '.', ':', '-', '/') ||
    previous.isOrdinal ||
    hasType(previous, 'title', 'attribution');
  const cell = before.slice(before.findLastIndex(({ startsCell }) => startsCell));
  return !isAttached && !cell.every(isLabelWord) && !hasOpenParenthesis(before);
}

/** "Konec" in "zubu 38 Konec 15:45", or "LOT" in "coiling LOT 8821". */
function startsKnownLabel(line: Token[], index: number): boolean {
  const [previous, token] = [line[index - 1], line[index]];
  if (!token || !previous) return false;
  // A table cell that fills its column leaves no gap.
  if (countCells(line) > 3 && isTitleCase(token) && hasType(token, 'procedureName'))
    return isLowerCase(previous) && !isConnective(previous);
  if (hasType(token, 'stickerLabel')) return !isLowerCase(token);
  const hasLabel =
    isLabelWord(line[0]) || (isLowerCase(line[0]) && !includesKey(line.slice(0, index), '.'));
  const isClinical =
    isClinicalWord(token) &&
    !hasType(token, 'diagnosis') &&
    !(hasType(token, 'procedure') && !isTitleCase(previous));
  const hasDistinctCase = isUpperCase(token)
    ? !isUpperCase(previous) && token.key.length >= MIN_UPPER_CASE_LENGTH
    : isTitleCase(token) &&
      (!isTitleCase(previous) ||
        (hasLabel && hasType(token, ...FIELD_TYPES, 'otherLabel', 'performed')));
  const hasValue = line[index + 1]?.startsCell === false;
  const isPlausible = hasLabel
    ? hasValue || hasType(token, 'diagnosis', 'procedure')
    : hasValue && !isConnective(previous);
  return (
    isLabelKeyword(token) &&
    !isClinical &&
    hasDistinctCase &&
    isPlausible &&
    !(isLabelWord(previous) && !isLowerCase(previous))
  );
}

/** "Infection" in "Pancreatic mass Infection risk No", but no eponym: "hlezna Weber B". */
function startsUnknownField(line: Token[], index: number): boolean {
  const [previous, token, next] = [line[index - 1], line[index], line[index + 1]];
  const isEponym =
    hasType(token, 'modifier', 'procedureName', 'title') ||
    isPossessive(token?.text ?? '') ||
    hasType(next, 'eponymHead', 'procedureName', 'procedureAction', 'condition') ||
    GRADE.test(next?.key ?? '');
  return isTitleCase(token) && isLowerCase(previous) && next?.separator === ' ' && !isEponym;
}

function markFields(line: Token[], startsField: typeof startsKnownLabel): Token[] {
  if (line.length > MAX_LINE_LENGTH) return line;
  const marked = [...line];
  for (const [index, token] of line.entries()) {
    if (token.kind === 'word' && isNarrative([token])) break;
    if (startsField(marked, index) && followsValue(marked, index))
      marked[index] = { ...token, startsCell: true, startsBlock: true };
  }
  return marked;
}

function countCells(line: Token[] | undefined): number {
  return line?.filter(({ startsCell }) => startsCell).length ?? 0;
}

function hasSecondField(line: Token[]): boolean {
  return countCells(line) > 1 || line.filter(({ key }) => key === ':').length > 1;
}

/** Starts a cell at each field that follows another one after a single space. */
export function separateFields(tokens: Token[]): Token[] {
  const lines = findLines(tokens).map((line) => sliceSpan(tokens, line));
  const marked = lines.map((line) => markFields(line, startsKnownLabel));
  const mergedLines = marked.filter(
    (line, index) => countCells(lines[index]) === 1 && hasSecondField(line),
  );
  if (mergedLines.length < MIN_MERGED_LINE_COUNT) return marked.flat();
  return marked.flatMap((line) => {
    const isProse = includesKey(line.slice(0, -1), '.');
    return isProse || hasSecondField(line) ? line : markFields(line, startsUnknownField);
  });
}
