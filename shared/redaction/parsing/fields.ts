import { isFollowedByColon, takeTokens, type FieldKind, type Label, type Token } from './tokens';

/** A label can head a whole narrative; only its beginning counts as the value. */
const MAX_VALUE_TOKEN_COUNT = 16;

type Cell = Token[];
type Row = Cell[];

function splitRows(tokens: Token[]): Row[] {
  const rows: Row[] = [];
  for (const token of tokens.slice(0, -1)) {
    if (token.isLineStart) rows.push([]);
    if (token.isCellStart) rows.at(-1)?.push([]);
    rows.at(-1)?.at(-1)?.push(token);
  }
  return rows;
}

/** Returns the label of a cell that holds nothing else, apart from an ordinal as in `1. asistent`. */
function getCellLabel(cell: Cell | undefined): Label | undefined {
  const words = cell?.filter((token, index) => index > 0 || !/^\d(st|nd|rd)?$/.test(token.text));
  return words?.every((token) => token.label) ? words[0]?.label : undefined;
}

/** Without a colon or a number after it, a label's word can be part of a value: `Mr Ward`. */
export function startsField({ label }: Token): boolean {
  return (
    label !== undefined && (isFollowedByColon(label.last) || label.last.next?.type === 'number')
  );
}

function assignValue(label: Label | undefined, first: Token | undefined): void {
  if (!label) return;
  const value = takeTokens(first, MAX_VALUE_TOKEN_COUNT, (token, index) => {
    const isWrapped = token.isLineStart && token.gap.startsWith(',') && !token.label;
    return !startsField(token) && (index === 0 || !token.isCellStart || isWrapped);
  });
  for (const token of value) token.field = label;
}

/** In prose, a line break can separate the label of a number or an address from its value. */
function canWrapValue({ kind, first, last }: Label): boolean {
  const isInProse = !first.isCellStart && !isFollowedByColon(last);
  return isInProse && ['id', 'phone', 'birthDate', 'address'].includes(kind);
}

function assignInlineValues(row: Row): void {
  for (const token of row.flat()) {
    if (token.label?.last === token && (!token.next?.isLineStart || canWrapValue(token.label))) {
      if (!token.field || token.label.kind !== 'other') assignValue(token.label, token.next);
    }
  }
}

function isHeaderRow(row: Row): boolean {
  const labels = row.map(getCellLabel);
  const labelCount = labels.filter(Boolean).length;
  return labelCount >= 2 && (labelCount * 2 > row.length || Boolean(labels[0] && labels[1]));
}

/** When the cell counts differ, only the first column and the protection of staff are reliable. */
function assignColumnValues(headerRow: Row, valueRow: Row): void {
  headerRow.map(getCellLabel).forEach((label, index) => {
    if (headerRow.length === valueRow.length || index === 0 || label?.kind === 'staff') {
      assignValue(label, valueRow[index]?.[0]);
    }
  });
}

function isLabelRow([cell, ...otherCells]: Row): boolean {
  const last = cell?.at(-1);
  if (!last || otherCells.length > 0) return false;
  return getCellLabel(cell) !== undefined || isFollowedByColon(last);
}

/**
 * Sets `Token.field` for three layouts: a value after its label, a row of values under a row of
 * labels, and a block of value lines after a block of one or more label lines.
 */
export function assignFields(tokens: Token[]): void {
  const rows = splitRows(tokens);
  let blockLabels: (Label | undefined)[] = [];
  rows.forEach((row, rowIndex) => {
    if (isLabelRow(row)) {
      blockLabels.push(getCellLabel(row[0]));
    } else {
      blockLabels.forEach((label, index) => assignValue(label, rows[rowIndex + index]?.[0]?.[0]));
      blockLabels = [];
    }
    if (isHeaderRow(row)) assignColumnValues(row, rows[rowIndex + 1] ?? []);
    else assignInlineValues(row);
  });
}

/** Returns the first token of each value whose label is of `kind`. */
export function findValueStarts(tokens: Token[], kind: FieldKind): Token[] {
  return tokens.filter(({ field, previous }) => field?.kind === kind && previous?.field !== field);
}

/** Returns true when a label directly before or above `token` says that it is not patient data. */
export function hasNonPatientLabel({ field, previous }: Token): boolean {
  if (field?.kind === 'other') return previous?.field !== field;
  return field?.kind === 'clinical' || field?.kind === 'staff';
}
