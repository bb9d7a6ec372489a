import { isAdjective, isEnglishAdjective } from '../../morphology/adjectives';
import { isIncomplete } from '../../pairs/valueItems';
import { indexSpans, skipBackward, skipForward, sliceSpan, splitSpan, type Span } from '../../span';
import { hasType, isLowerCase, MID_LINE, type Token } from '../../token';
import type { ReservedIndexes } from '../../types';
import { isConditionHead, isProcedureHead, type PhraseContext } from './phraseWords';

const MAX_LINE_LENGTH = 50;
const MAX_WRAPPED_LINE_COUNT = 2;
const MAX_COLUMN_OFFSET = 2;
const MAX_NAME_LENGTH = 6;

/** Returns the cells of the line that holds the token at `index`. */
function listLineCells(tokens: Token[], index: number): Span[] {
  if (!tokens[index]) return [];
  const start = skipBackward(
    tokens,
    index,
    MAX_LINE_LENGTH,
    (_, previous) => !tokens[previous + 1]?.startsLine,
  );
  const end = skipForward(tokens, index + 1, MAX_LINE_LENGTH, (token) => !token.startsLine);
  return splitSpan(tokens, { start, end }, (token) => token.startsCell);
}

/** Returns whether `cell` ends in an adjective, whose noun must follow. */
export function endsInAdjective(
  { tokens, language, reservedIndexes }: PhraseContext,
  cell: Span,
): boolean {
  const last = tokens[cell.end - 1];
  if (!last || reservedIndexes.has(cell.end - 1) || isProcedureHead(last) || isConditionHead(last))
    return false;
  return language === 'en'
    ? hasType(last, 'modifier', 'laterality') ||
        isEnglishAdjective(last.key) ||
        last.key.endsWith('ed')
    : isAdjective(last.text);
}

/** Returns the cell of the line above (`step` -1) or below (1) whose text joins that of `cell`. */
function findAdjoiningCell(context: PhraseContext, cell: Span, step: -1 | 1): Span | undefined {
  const { tokens } = context;
  const cells = listLineCells(tokens, cell.start);
  const others = listLineCells(
    tokens,
    step < 0 ? (cells[0]?.start ?? 0) - 1 : (cells.at(-1)?.end ?? -1),
  );
  if (cells.length === 1 && others.length === 1) return undefined;
  const getOffset = ({ start }: Span): number =>
    Math.abs((tokens[start]?.column ?? 0) - (tokens[cell.start]?.column ?? 0));
  const [nearest] = others.toSorted((first, second) => getOffset(first) - getOffset(second));
  // Redaction shifts the columns, so two lines with as many cells are matched by cell index.
  const sameIndex =
    cells.length === others.length
      ? others[cells.findIndex(({ start }) => start === cell.start)]
      : undefined;
  const other = sameIndex ?? nearest;
  if (!other) return undefined;
  const [upper, lower] = step < 0 ? [other, cell] : [cell, other];
  // A cell with a number is a row of its own: "ligátor 6 kroužků".
  const isAligned =
    step > 0 &&
    getOffset(other) <= MAX_COLUMN_OFFSET &&
    !sliceSpan(tokens, other)
      .slice(0, MAX_NAME_LENGTH)
      .some(({ kind, separator }) => kind === 'number' && separator === ' ');
  const isContinued =
    isLowerCase(tokens[lower.start]) && (isAligned || endsInAdjective(context, upper));
  return isContinued || (step > 0 && isIncomplete(sliceSpan(tokens, upper))) ? other : undefined;
}

function listAdjoiningCells(
  context: PhraseContext,
  cell: Span,
  step: -1 | 1,
  maxCount = MAX_WRAPPED_LINE_COUNT,
): Span[] {
  const other = maxCount > 0 ? findAdjoiningCell(context, cell, step) : undefined;
  return other ? [other, ...listAdjoiningCells(context, other, step, maxCount - 1)] : [];
}

/**
 * Returns the wrapped text of the column around `headIndex` as one line, with the index in
 * `context.tokens` of each of its tokens, or undefined when the cell does not wrap.
 */
export function unwrapColumn(
  context: PhraseContext,
  headIndex: number,
): { column: PhraseContext; indexes: number[] } | undefined {
  const cell = listLineCells(context.tokens, headIndex).find(({ end }) => headIndex < end);
  if (!cell) return undefined;
  const cells = [
    ...listAdjoiningCells(context, cell, -1).reverse(),
    cell,
    ...listAdjoiningCells(context, cell, 1),
  ];
  if (cells.length === 1) return undefined;
  const indexes = [...indexSpans(cells).keys()];
  const tokens = cells
    .flatMap((span) => sliceSpan(context.tokens, span))
    .map((token, offset): Token =>
      offset > 0 && token.startsCell ? { ...token, ...MID_LINE, separator: ' ' } : token,
    );
  const reservedIndexes: ReservedIndexes = new Map();
  indexes.forEach((index, offset) => {
    const kind = context.reservedIndexes.get(index);
    if (kind) reservedIndexes.set(offset, kind);
  });
  return { column: { ...context, tokens, reservedIndexes }, indexes };
}
