import { splitWords } from '@shared/text';
import { LEXICONS } from '../../lexicon/lexicon';
import { isLabelWord } from '../../pairs/label';

/** A line as its left and right cell. Either may be empty. */
type Row = [left: string, right: string];

/** Two spaces after punctuation are a typist's, not a gap. */
const CELL_GAP = /(?<![.,: ]) {2,}| {3,}/;
const FIELD = /^[^:]{0,30}\p{L}\.?:./u;
const TIMESTAMP = /^\d[\d.:/ ]{3,18}(?:[AP]M|[ap]m|h)?$/;
const MAX_LABEL_WORD_COUNT = 4;
const MIN_CONTENT_WORD_LENGTH = 5;
const MIN_WRAPPED_CELL_LENGTH = 14;
const MAX_LEFT_CELL_LENGTH = 36;

export function isBareLabel(cell: string): boolean {
  const words = splitWords(cell.replace(/\(.{0,30}\)$/, ''));
  const isKnown = (word: string): boolean =>
    [LEXICONS.sk, LEXICONS.en].some(({ phrases }) =>
      isLabelWord({ types: phrases.getTypes(word) }),
    );
  return (
    words.length > 0 &&
    words.length <= MAX_LABEL_WORD_COUNT &&
    (cell.endsWith(':') ||
      words.every(
        (word, index) =>
          isKnown(word) ||
          (index > 0 &&
            word.length < MIN_CONTENT_WORD_LENGTH &&
            !/\d/.test(word) &&
            words.length > 2),
      ))
  );
}

function startsField(cell: string): boolean {
  return FIELD.test(cell) || isBareLabel(cell);
}

function isLabelAndValue([left, right]: Row, index: number, rows: Row[]): boolean {
  if (isBareLabel(rows[index - 1]?.[1] ?? '')) return false;
  return (
    right !== '' &&
    (TIMESTAMP.test(left) ||
      /^\d[^:]{0,20}(?::\d\d)?$/.test(right) ||
      (isBareLabel(left) && !startsField(right)))
  );
}

function continuesCell(above: string, cell: string): boolean {
  return (
    above.length >= MIN_WRAPPED_CELL_LENGTH &&
    !above.endsWith('.') &&
    /^\p{Ll}/u.test(cell) &&
    !/\d[:.]\d\d/.test(cell.slice(0, MIN_WRAPPED_CELL_LENGTH)) &&
    !startsField(cell)
  );
}

/** Returns undefined for a line that has more than two cells or crosses both columns. */
function parseRow(line: string): Row | undefined {
  const [left = '', right = '', ...others] = line.trimEnd().split(CELL_GAP);
  // A lone wrapped word could belong to either column.
  const isLeftCell = left.length <= MAX_LEFT_CELL_LENGTH && /^[^\p{Ll}]/u.test(left);
  return others.length === 0 && (right !== '' || isLeftCell) ? [left.trim(), right] : undefined;
}

/** A wrapped line cannot continue the right column when the row above has no right cell. */
function isHangingIndent([left, right]: Row, rowAbove: Row | undefined): boolean {
  return left === '' && rowAbove?.[1] === '' && /^\p{Ll}/u.test(right);
}

/** Returns whether more cells of `rows` belong to the cell above them than to the one beside them. */
function hasColumnOrder(rows: Row[]): boolean {
  const downwardRows = rows.filter(([left, right], index) => {
    const [leftAbove = '', rightAbove = ''] = rows[index - 1] ?? [];
    if (right === '' || rightAbove === '' || isLabelAndValue([left, right], index, rows))
      return false;
    if (isBareLabel(rightAbove) && !startsField(right)) return true;
    return left !== '' && (continuesCell(leftAbove, left) || continuesCell(rightAbove, right));
  });
  return downwardRows.length > rows.filter(isLabelAndValue).length;
}

/** Puts the right column of each two-column passage below its left column. */
export function separateColumns(text: string): string {
  const lines = text.split('\n');
  const parsedRows = lines.map(parseRow);
  const passages: string[][] = [];
  for (let start = 0; start < lines.length;) {
    const rows: Row[] = [];
    let row = parsedRows[start]?.[1] ? parsedRows[start] : undefined;
    while (row && !isHangingIndent(row, rows.at(-1))) {
      rows.push(row);
      row = parsedRows[start + rows.length];
    }
    rows.length = rows.findLastIndex(([, right]) => right !== '') + 1;
    const end = start + Math.max(1, rows.length);
    passages.push(
      hasColumnOrder(rows)
        ? [...rows.map(([left]) => left), ...rows.map(([, right]) => right)].filter(Boolean)
        : lines.slice(start, end),
    );
    start = end;
  }
  return passages.flat().join('\n');
}
