import type { Lexicon } from '../../lexicon/lexicon';
import { alignSequences } from '../../pairs/alignSequences';
import { findLabels } from '../../pairs/findLabels';
import { splitLines } from '../../pairs/lines';
import { isAligned, MAX_COLUMN_COUNT } from '../../pairs/tables';
import { hasType, isDateOrTime, isLowerCase, MID_LINE, type Token } from '../../token';
import { continuesLabel, isFieldValue, scoreContinuation } from './scoreContinuation';
import { splitSegments, type Segment } from './segments';
import { splitMergedColumns } from './splitMergedColumns';

/** Two adjacent lines. */
interface Rows {
  upperRow: Segment[];
  lowerRow: Segment[];
}

const POSITION_SCORES = { sameColumn: 8, sameEdge: 1, unknown: 0, otherColumn: -8 };
/** `rebuildPageText` writes an indent of any depth as this many spaces. */
const INDENT_WIDTH = 4;
/** A longer text without a gap spans the columns. */
const MAX_CELL_LENGTH = 45;

function getFirstToken(segment: Segment | undefined): Token | undefined {
  return segment?.label[0] ?? segment?.value[0];
}

function getColumn(segment: Segment | undefined): number {
  return getFirstToken(segment)?.column ?? 0;
}

function isDirectlyBelow(upper: Segment, lower: Segment): boolean {
  return [upper.label[0], upper.value[0]].some((token) => isAligned(token, getFirstToken(lower)));
}

/** Returns whether the character positions of `lowerRow` show its columns. */
function isPadded({ upperRow, lowerRow }: Rows): boolean {
  return (
    getColumn(lowerRow.at(-1)) > INDENT_WIDTH &&
    lowerRow.every(
      (lower) => lower.followsGap && upperRow.some((upper) => isDirectlyBelow(upper, lower)),
    )
  );
}

/** Scores the evidence that `upper` and `lower` are in one column. */
function scorePosition(upper: Segment, lower: Segment, rows: Rows): number {
  const { sameColumn, sameEdge, unknown, otherColumn } = POSITION_SCORES;
  if (isPadded(rows)) return isDirectlyBelow(upper, lower) ? sameColumn : otherColumn;
  // A label and the value beside it are one column.
  const [uppers = [], lowers = []] = [rows.upperRow, rows.lowerRow].map((row) =>
    row.filter(({ partner }) => partner !== 'right'),
  );
  const [upperIndex, lowerIndex] = [uppers.indexOf(upper), lowers.indexOf(lower)];
  if (uppers.length === lowers.length && lowers.every(({ followsGap }) => followsGap))
    return upperIndex === lowerIndex ? sameColumn : unknown;
  const isIndentedBelowMargin = getColumn(lower) >= INDENT_WIDTH && upper.value[0]?.column === 0;
  if (upperIndex === 0 && (lowerIndex > 0 || isIndentedBelowMargin)) return otherColumn;
  const edgeIndex = getColumn(lower) === 0 ? 0 : 1;
  return uppers.length === 2 && upperIndex === edgeIndex ? sameEdge : unknown;
}

/** Returns whether `lowerRow` as a whole looks like the second line of a table row. */
function isWrappedRow(rows: Rows): boolean {
  const { upperRow, lowerRow } = rows;
  const isIndented = getColumn(lowerRow[0]) > 0;
  const hasLowerCase = lowerRow.some(({ value }) =>
    lowerRow.length < upperRow.length ? value.some(isLowerCase) : isLowerCase(value[0]),
  );
  const isInTable =
    upperRow.every((upper) => upper.isInTable) &&
    lowerRow.every(({ label, value }) => label.length === 0 && !hasType(value[0], 'title'));
  return isIndented
    ? isInTable || isPadded(rows)
    : isInTable && lowerRow.length > 1 && hasLowerCase;
}

/** The rest of a wrapped label starts no field, so the text beside it can be wrapped too. */
function markWrappedLabels({ upperRow, lowerRow }: Rows): void {
  lowerRow.forEach((lower, index) => {
    const next = lowerRow[index + 1];
    if (!upperRow.some((upper) => upper.partner === 'right' && continuesLabel(upper, lower)))
      return;
    lower.partner = 'right';
    if (next?.partner === 'left') next.partner = undefined;
  });
}

/** Returns the segment of `upperRow` that each segment of `lowerRow` continues, if any. */
function findContinuedSegments(rows: Rows): (Segment | undefined)[] {
  const { upperRow, lowerRow } = rows;
  markWrappedLabels(rows);
  const isInWrappedRow = isWrappedRow(rows);
  const matches = alignSequences(
    upperRow,
    lowerRow,
    (upper, lower) =>
      scoreContinuation(upper, lower, isInWrappedRow) + scorePosition(upper, lower, rows),
  );
  const owners = lowerRow.map((lower) => {
    const upper = upperRow[matches.indexOf(lower)];
    return upper && scoreContinuation(upper, lower, isInWrappedRow) > 0 ? upper : undefined;
  });
  const hasFieldValue = lowerRow.some(
    (lower, index) => owners[index] && isFieldValue(owners[index], lower),
  );
  return hasFieldValue ? owners : [];
}

function appendSegment(upper: Segment, lower: Segment, { phrases }: Lexicon): void {
  const target = continuesLabel(upper, lower) ? upper.label : upper.value;
  const lineIndex = getFirstToken(upper)?.lineIndex ?? 0;
  [...lower.label, ...lower.value].forEach((word, index) => {
    const [stem, hyphen] = target.slice(-2);
    const isHyphenated =
      index === 0 && stem?.kind === 'word' && hyphen?.key === '-' && hyphen.separator === '';
    if (isHyphenated && isLowerCase(word)) {
      const key = stem.key + word.key;
      target.splice(-2, 2, {
        ...stem,
        key,
        text: stem.text + word.text,
        types: phrases.getTypes(key),
      });
      return;
    }
    const startsCell = target.length === 0;
    target.push({ ...word, ...MID_LINE, lineIndex, startsCell, startsBlock: startsCell });
  });
  upper.lineLengths = [Math.max(...upper.lineLengths), ...lower.lineLengths];
}

/** Returns the tokens of `segments` as one line. */
function createLine(segments: Segment[], isSideColumn: boolean): Token[] {
  const [first, ...others] = segments.flatMap(({ label, value }) => [...label, ...value]);
  const layout = isSideColumn && {
    startsLine: true,
    startsCell: true,
    startsBlock: true,
    isSideColumn,
  };
  return first ? [{ ...first, ...layout }, ...others] : [];
}

/** Moves the wrapped text of each table cell and page column to the end of its first line. */
export function joinWrappedCells(tokens: Token[], lexicon: Lexicon): Token[] {
  const lines = splitLines(tokens, findLabels(tokens));
  let upperRow: Segment[] = [];
  let followsColumns = false;
  const remainders = lines.map(({ start, cells }, rowIndex) => {
    const lowerRow = splitMergedColumns(upperRow, splitSegments(tokens, lines, rowIndex));
    // In running text, a label at the end of a line has its value on the next.
    const isRunningText = upperRow.at(-1)?.value.length === 0 && !upperRow.at(-1)?.followsGap;
    const isNarrow = (lowerRow[0]?.lineLengths[0] ?? 0) <= MAX_CELL_LENGTH;
    const hasGap = lowerRow.slice(1).some(({ followsGap }) => followsGap);
    const hasColumns =
      hasGap || (!isRunningText && (cells.length > 1 || (followsColumns && isNarrow)));
    const canContinue =
      hasColumns &&
      tokens[start]?.lineIndex === (tokens[start - 1]?.lineIndex ?? 0) + 1 &&
      Math.max(lowerRow.length, upperRow.length) <= MAX_COLUMN_COUNT &&
      !isDateOrTime(tokens[start]);
    const owners = canContinue ? findContinuedSegments({ upperRow, lowerRow }) : [];
    lowerRow.forEach(
      (lower, index) => owners[index] && appendSegment(owners[index], lower, lexicon),
    );
    upperRow = lowerRow.map((lower, index) => owners[index] ?? lower);
    followsColumns = lowerRow.length > 1 || owners.length > 0;
    return {
      segments: lowerRow.filter((_, index) => !owners[index]),
      isPartial: owners.length > 0,
    };
  });
  return remainders.flatMap(({ segments, isPartial }) => createLine(segments, isPartial));
}
