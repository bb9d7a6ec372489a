import type { ParsedDate } from '@shared/date';
import type { ColumnMapping, ColumnTarget } from '../columns/mapping';
import type { ImportSettings, Question, RowLocation, Table } from '../types';
import type { Rejection } from './Rejection';

export interface DataRow {
  location: RowLocation;
  /** With ditto marks resolved. */
  cells: string[];
  /** The nearest date cell above, unless a heading, separator or total lies between. */
  previousDateText: string;
  /** Set when the cells cannot be trusted to be one case in the mapped columns. */
  rejection: Rejection | null;
}

export interface TableInput extends ImportSettings {
  table: Table;
  /** Memoized, so that the dates are parsed while the rows are selected in slices. */
  parseDateCell: (text: string) => ParsedDate | null;
}

/** A reader sees all rows first, because a date order or a unit belongs to the whole column. */
export interface ReaderInput extends TableInput {
  rows: DataRow[];
}

export interface FieldReader<Value> {
  readValue: (row: DataRow) => Value | Rejection;
  questions: Question[];
}

export function listDistinctCells(
  rows: DataRow[],
  mapping: ColumnMapping,
  target: ColumnTarget,
): string[] {
  const columnIndex = mapping.indexOf(target);
  return [...new Set(rows.map(({ cells }) => cells[columnIndex] ?? ''))];
}

export function getHeading({ columns }: Table, columnIndex: number): string {
  return columns.find(({ index }) => index === columnIndex)?.heading ?? '';
}
