import { EPONYMS } from '../vocabulary/eponyms';
import { PROCEDURE_DATE_LABELS } from '../vocabulary/labels';
import { COURTESY_TITLES, STAFF_ROLES } from '../vocabulary/people';
import { isGivenName } from './inflection';
import { inferLabel, startsField } from './labels';
import {
  countDigits,
  hasDigit,
  isFollowedByColon,
  isLowerCase,
  isPatientLabel,
  joinTokens,
  startsValue,
  takeTokens,
  type FieldKind,
  type Label,
  type Token,
} from './tokens';
import { isListedIn } from './vocabulary';
import { isTitle, isUnknownWord } from './wordClasses';

/** A label can head a whole narrative; only its beginning counts as the value. */
const MAX_VALUE_TOKEN_COUNT = 16;

const MIN_PROSE_WORD_COUNT = 4;
const MAX_BODY_ROW_COUNT = 12;
const MIN_TABLE_COLUMN_COUNT = 3;

type Cell = Token[];
type Row = Cell[];

/** Restores the cells of `Patient Surgeon`, a row of labels whose column gaps are lost. */
function splitMergedHeader(row: Row): Row {
  const tokens = row.flat();
  const isMerged = tokens.every(({ label }) => label?.first.isCapitalized);
  if (!isMerged) return row;
  const labelStarts = tokens.filter((token) => token.label?.first === token);
  return labelStarts.map((first) =>
    takeTokens(first, Infinity, ({ label }) => label === first.label),
  );
}

function splitRows(tokens: Token[]): Row[] {
  const rows: Row[] = [];
  for (const token of tokens.slice(0, -1)) {
    if (token.isLineStart) rows.push([]);
    if (token.isCellStart) rows.at(-1)?.push([]);
    rows.at(-1)?.at(-1)?.push(token);
  }
  return rows.map(splitMergedHeader);
}

/** Returns the label of a cell that holds nothing else, apart from an ordinal as in `1. asistent`. */
function getCellLabel(cell: Cell | undefined): Label | undefined {
  const words = cell?.filter((token, index) => index > 0 || !/^\d(st|nd|rd)?$/.test(token.text));
  return words?.every((token) => token.label) ? words[0]?.label : undefined;
}

/** A list of colleagues ends where prose begins. */
function endsStaffList({ previous }: Token): boolean {
  const isProse = (word: Token): boolean =>
    isLowerCase(word) && !word.label && !isTitle(word) && !STAFF_ROLES.hasWord(word);
  return (
    takeTokens(previous, MIN_PROSE_WORD_COUNT, isProse, 'previous').length === MIN_PROSE_WORD_COUNT
  );
}

function assignValue(label: Label | undefined, first: Token | undefined): void {
  if (!label) return;
  const value = takeTokens(first, MAX_VALUE_TOKEN_COUNT, (token, index) => {
    const isWrapped = token.isLineStart && token.gap.startsWith(',') && !token.label;
    if (label.kind === 'staff' && index > 0 && endsStaffList(token)) return false;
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

function isHeadingWord(token: Token): boolean {
  if (isListedIn(token, COURTESY_TITLES, EPONYMS)) return false;
  return token.type === 'word' && !isUnknownWord(token) && !isGivenName(token);
}

function isHeaderRow(row: Row): boolean {
  const labels = row.map(getCellLabel);
  const labelCount = labels.filter(Boolean).length;
  const hasNoValue =
    row.length > MIN_TABLE_COLUMN_COUNT &&
    labels.some((label, index) => label && labels[index + 1]) &&
    !row.flat().some(hasDigit);
  return (
    labelCount >= 2 &&
    (labelCount * 2 > row.length || Boolean(labels[0] && labels[1]) || hasNoValue)
  );
}

/** Returns the rows of the table that the row at `headerIndex` heads. The first may be irregular. */
function readTableBody(rows: Row[], headerIndex: number): Row[] {
  const columnCount = rows[headerIndex]?.length ?? 0;
  const body = rows.slice(headerIndex + 1, headerIndex + 1 + MAX_BODY_ROW_COUNT);
  const endIndex = body.findIndex(
    (row, index) =>
      index > 0 &&
      (columnCount < MIN_TABLE_COLUMN_COUNT ||
        row.length !== columnCount ||
        row.some(([first]) => first?.label)),
  );
  return endIndex < 0 ? body : body.slice(0, endIndex);
}

/** Returns false when the form of `cell` contradicts `label`. */
function fitsLabel(label: Label | undefined, cell: Cell | undefined): boolean {
  if (!label || !cell) return true;
  if (['name', 'staff', 'clinical'].includes(label.kind)) {
    return (
      cell.some(({ text, type }) => type === 'word' && text.length > 1) ||
      (label.kind === 'clinical' && cell.length < 3 && countDigits(joinTokens(cell)) < 6)
    );
  }
  const needsDigit =
    ['id', 'birthDate'].includes(label.kind) || PROCEDURE_DATE_LABELS.hasPhraseEndingAt(label.last);
  return !needsDigit || cell.some(hasDigit);
}

/** When labels and values are out of step, only the first column and a colleague's are kept. */
function assignColumnValues(headerRow: Row, valueRow: Row): void {
  const labels = headerRow.map((cell) => getCellLabel(cell) ?? inferLabel(cell));
  const isAligned =
    headerRow.length === valueRow.length &&
    headerRow.every((cell, index) => fitsLabel(getCellLabel(cell), valueRow[index]));
  labels.forEach((label, index) => {
    if (isAligned || index === 0 || label?.kind === 'staff')
      assignValue(label, valueRow[index]?.[0]);
  });
}

/** When labels and values are out of step, only the patient's labels are kept, from both ends. */
function assignBlockValues(labels: (Label | undefined)[], valueRows: Row[]): void {
  const cells = valueRows.map(([cell]) => cell);
  const isAligned = labels.every((label, index) => fitsLabel(label, cells[index]));
  labels.forEach((label, index) => {
    if (isAligned) assignValue(label, cells[index]?.[0]);
    else if (
      isPatientLabel(label) &&
      (index === 0 || index === labels.length - 1) &&
      fitsLabel(label, cells[0])
    )
      assignValue(label, cells[0]?.[0]);
  });
}

/** Inside a block of labels, a short line of ordinary words is a label that no table lists. */
function isLabelRow([cell = [], ...otherCells]: Row, precedingLabelCount: number): boolean {
  const last = cell.at(-1);
  if (!last || otherCells.length > 0) return false;
  if (getCellLabel(cell) || isFollowedByColon(last)) return true;
  const isInBlock =
    precedingLabelCount >= 2 || (precedingLabelCount > 0 && inferLabel(cell)?.kind === 'id');
  return isInBlock && cell.length <= 3 && cell.every(isHeadingWord);
}

/** A label that has no value beside it heads the cell below, whatever the other columns hold. */
function assignValueBelow(cell: Cell): void {
  const label = getCellLabel(cell);
  const value = cell[0]?.below;
  if (!label || !value || value.field || value.label || label.kind === 'other') return;
  const { next } = label.last;
  if (next?.isLineStart || next?.label) assignValue(label, value);
}

/**
 * Sets `Token.field` for three layouts: a value after its label, a row of values under a row of
 * labels, and a block of value lines after a block of one or more label lines.
 */
export function assignFields(tokens: Token[]): void {
  const rows = splitRows(tokens);
  let blockLabels: (Label | undefined)[] = [];
  rows.forEach((row, rowIndex) => {
    if (isLabelRow(row, blockLabels.length)) {
      blockLabels.push(getCellLabel(row[0]));
    } else {
      assignBlockValues(blockLabels, rows.slice(rowIndex, rowIndex + blockLabels.length));
      blockLabels = [];
    }
    if (!isHeaderRow(row)) assignInlineValues(row);
    else for (const valueRow of readTableBody(rows, rowIndex)) assignColumnValues(row, valueRow);
  });
  rows
    .filter((row) => row.length > 1)
    .flat()
    .forEach(assignValueBelow);
}

/** Returns the first token of each value whose label is of `kind`. */
export function findValueStarts(tokens: Token[], kind: FieldKind): Token[] {
  return tokens.filter((token) => token.field?.kind === kind && startsValue(token));
}

/** Returns true when a label directly before or above `token` says that it is not patient data. */
export function hasNonPatientLabel(token: Token): boolean {
  const kind = token.field?.kind;
  return kind === 'clinical' || kind === 'staff' || (kind === 'other' && startsValue(token));
}
