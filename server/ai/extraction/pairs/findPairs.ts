import { indexSpans, skipForward, sliceSpan, type Span } from '../span';
import { hasKey, hasType, type Token } from '../token';
import type { NormalizedText } from '../types';
import { isConditionHead, isNarrative, isProcedureHead } from '../wordClasses';
import { findLabels } from './findLabels';
import { isClinicalCategory, isLabelKeyword, type Label, type LabelCategory } from './label';
import { endsLabelBlock, readLabelBlock } from './labelBlocks';
import { splitLines, startsWithLabel, type Line } from './lines';
import { readHeaderRow, type LabelledCell } from './tables';
import { collectWrappedValue } from './wrappedValues';

export interface Pair {
  label: Label;
  /** One span for each line of the value. */
  valueSpans: Span[];
}

/** The normalized text with its layout. */
export interface SourceDocument extends NormalizedText {
  lines: Line[];
  pairs: Pair[];
  /** The label of each token index that lies in a label or a value. */
  labelsByIndex: Map<number, { label: Label } & Span>;
}

/** A line with more labels is running text, whose values do not wrap. */
const MAX_WRAPPING_LABEL_COUNT = 4;
const MAX_VALUE_LENGTH = 400;
const MAX_NAME_LENGTH = 16;
const NEXT_FIELD_TYPES = [
  'operator',
  'assistant',
  'anaesthetist',
  'duration',
  'diagnosis',
] as const;

/** The second label has no colon in "Diagnóza Hematóm Sála 4" and in "Výkon: TURP, operatér Kos". */
function startsNextField(token: Token, previous: Token | undefined, label: Label): boolean {
  if (hasType(token, 'procedureName', 'procedureAction', 'condition', 'modifier')) return false;
  if (hasKey(previous, ',', ';', '/') && hasType(token, ...NEXT_FIELD_TYPES)) return true;

  return !label.isDelimited && /^\p{Lu}\p{Ll}{2}/u.test(token.text) && isLabelKeyword(token);
}

/** A value ends at a column gap, unless only a code or a title precedes the gap. */
function findValueEnd(tokens: Token[], label: Label, { start, end }: Span): number {
  if (label.category === 'timing' || label.category === 'staff') return end;
  const firstWordIndex = skipForward(
    tokens,
    start,
    end - start,
    (token) => !/^\p{L}{3}/u.test(token.key),
  );
  return skipForward(
    tokens,
    start,
    end - start,
    (token, index) =>
      index <= firstWordIndex ||
      !(token.startsCell || startsNextField(token, tokens[index - 1], label)),
  );
}

/** Pairs each label of a line with the text after it, or with the next line when there is none. */
function readInlineCells(tokens: Token[], lines: Line[], rowIndex: number): LabelledCell[] {
  const [line, nextLine] = lines.slice(rowIndex, rowIndex + 2);
  if (!line) return [];
  return line.labels.map((label, index) => {
    const isOpenField =
      tokens[label.end - 1]?.key === ':' &&
      (label.category === 'timing'
        ? nextLine?.cells.length === 1
        : line.labels[index - 1]?.end !== label.start && !tokens[line.end]?.isSideColumn);
    const isAbove =
      label.end === line.end &&
      !endsLabelBlock(lines, rowIndex) &&
      (index === 0 || isOpenField) &&
      nextLine &&
      !startsWithLabel(nextLine);
    const available = isAbove
      ? { start: nextLine.start, end: nextLine.labels[0]?.start ?? nextLine.end }
      : { start: label.end, end: line.labels[index + 1]?.start ?? line.end };
    const value = { start: available.start, end: findValueEnd(tokens, label, available) };
    return { label, value, rowIndex: isAbove ? rowIndex + 1 : rowIndex };
  });
}

/** "Performed" can head a procedure, and "Condition" a diagnosis. */
function resolveCategory(tokens: Token[], { label, value }: LabelledCell): LabelCategory {
  const end = skipForward(
    tokens,
    value.start,
    Math.min(MAX_NAME_LENGTH, value.end - value.start),
    ({ key }) => key !== '.' && key !== ',',
  );
  const words = tokens.slice(value.start, end);
  // "Pre: MUDr. Kos" names a recipient.
  if (hasType(words[0], 'title') && words[1]?.kind === 'word')
    return label.category === 'diagnosis' ? 'other' : label.category;
  if (isNarrative(words)) return label.category;
  const isVerb =
    label.category === 'staff' &&
    hasType(label, 'performed') &&
    !hasType(label, 'agentMarker', 'operator');
  if (isVerb && words.some(isProcedureHead)) return 'procedure';
  return label.category === 'other' && hasType(label, 'complaint') && words.some(isConditionHead)
    ? 'diagnosis'
    : label.category;
}

function pairLabels(tokens: Token[], lines: Line[]): Pair[] {
  const pairs = new Map<Label, Pair>();
  const addCells = (cells: LabelledCell[], canWrap: (cell: LabelledCell) => boolean): void => {
    for (const cell of cells.filter(({ label }) => !pairs.has(label))) {
      const label = { ...cell.label, category: resolveCategory(tokens, cell) };
      const ownsNextLine =
        canWrap(cell) || (label.category === 'procedure' && cell.label.category !== 'procedure');
      pairs.set(cell.label, {
        label,
        valueSpans: ownsNextLine
          ? collectWrappedValue(tokens, lines, { ...cell, label })
          : [cell.value],
      });
    }
  };
  lines.forEach(({ labels }, rowIndex) => {
    // Of the values on one line, only one wraps: the last procedure or diagnosis, or final staff.
    const wrappingLabel = labels
      .slice(labels.length > MAX_WRAPPING_LABEL_COUNT ? -1 : 0)
      .findLast(({ category }) => isClinicalCategory(category));
    const canWrap = ({ label }: LabelledCell): boolean =>
      label === wrappingLabel ||
      (!wrappingLabel && label.category === 'staff' && label === labels.at(-1));
    addCells(readLabelBlock(tokens, lines, rowIndex), () => false);
    addCells(readHeaderRow(tokens, lines, rowIndex), () => false);
    addCells(readInlineCells(tokens, lines, rowIndex), canWrap);
  });
  return [...pairs.values()];
}

/** Finds the label and value pairs. Speech has no layout: its labels are read as cue words. */
export function findPairs(text: NormalizedText): SourceDocument {
  const lines = splitLines(text.tokens, text.kind === 'scan' ? findLabels(text.tokens) : []);
  const pairs = pairLabels(text.tokens, lines);
  const labelsByIndex = indexSpans(
    pairs.flatMap(({ label, valueSpans }) =>
      [label, ...valueSpans].map(({ start, end }) => ({ start, end, label })),
    ),
  );
  return { ...text, lines, pairs, labelsByIndex };
}

export function getValueTokens(tokens: Token[], pair: Pair): Token[] {
  return pair.valueSpans.flatMap((span) => sliceSpan(tokens, span)).slice(0, MAX_VALUE_LENGTH);
}
