import type { LocalDate } from '@shared/date';
import type { Entry, EntryFields, Role } from '@shared/entry';
import type { Milestone } from '@shared/milestone';
import type { ColumnMapping } from './columns/mapping';

export interface SheetRow {
  /** The number that a spreadsheet application shows beside the row. */
  rowNumber: number;
  /** Trimmed text. A date cell is `YYYY-MM-DD` or `YYYY-MM-DD H:MM`; a time cell is `H:MM`. */
  cells: string[];
  /** The cells whose text was copied from the top of a merged range. */
  mergedColumnIndexes?: number[];
}

/** `rows` omits empty rows. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

export interface Workbook {
  sheets: Sheet[];
  /** The day whose serial number is 0. */
  dateEpoch: LocalDate;
  /** True for the app's own CSV, whose cells are exact values. */
  isVerbatim: boolean;
}

export interface TableSheet extends Sheet {
  headerRow: SheetRow | null;
}

export interface Column {
  index: number;
  heading: string;
  /** A few distinct values; empty for patient data. */
  samples: string[];
  isPatientData: boolean;
}

/** One sheet, or several sheets with the same headings. */
export interface Table extends Workbook {
  sheets: TableSheet[];
  rowCount: number;
  columns: Column[];
  detectedMapping: ColumnMapping;
}

export interface ExportContent {
  entries: unknown[];
  milestones: unknown[];
}

/** The first of `tables` is the most likely logbook. */
export type ImportFile =
  { kind: 'spreadsheet'; tables: [Table, ...Table[]] } | { kind: 'export'; content: ExportContent };

export const ANSWER_OPTIONS = {
  dateOrder: ['dayFirst', 'monthFirst'],
  blankDates: ['copyPrevious', 'skip'],
  durationUnit: ['hours', 'minutes'],
  caseCounts: ['manyEntries', 'oneEntry'],
  similarEntries: ['add', 'skip'],
} as const;
export type QuestionName = keyof typeof ANSWER_OPTIONS;
export type Answers = { [Name in QuestionName]?: (typeof ANSWER_OPTIONS)[Name][number] };

/** An ambiguity in the file. It stays listed once answered, so that the answer can be changed. */
export interface Question {
  name: QuestionName;
  example: string;
}

export type RoleChoice = Role | 'skip';

/** A distinct value that determines the role of its rows. */
export interface RoleValue {
  key: string;
  /** Empty for rows that state no role. */
  label: string;
  rowCount: number;
  recognizedRole: Role | null;
}

/** Everything that the user can change. */
export interface ImportSettings {
  tableIndex: number;
  mapping: ColumnMapping;
  /** By `RoleValue.key`. */
  roleChoices: Record<string, RoleChoice>;
  answers: Answers;
}

export interface ImportContext {
  today: LocalDate;
  /** Identifies the user in columns that name the team. */
  displayName: string | null;
  /** Called regularly during a conversion. It throws to cancel it. */
  assertActive?: () => void;
}

export type RejectionCode =
  | 'unmapped_columns'
  | 'different_columns'
  | 'extra_cells'
  | 'missing_date'
  | 'invalid_date'
  | 'ambiguous_date'
  | 'ambiguous_year'
  | 'date_in_future'
  | 'date_too_early'
  | 'missing_procedure'
  | 'merged_procedure'
  | 'missing_role'
  | 'unknown_role'
  | 'ambiguous_role'
  | 'skipped_role'
  | 'invalid_duration'
  | 'ambiguous_duration'
  | 'invalid_count'
  | 'ambiguous_count'
  | 'too_long'
  | 'duplicate_row'
  | 'similar_entry'
  | 'invalid_entry'
  | 'invalid_milestone';

export interface RowLocation {
  /** In a JSON export, the record's position in its array, from 1. */
  rowNumber: number;
  /** Present when the table has several sheets. */
  sheetName?: string;
}

export interface RejectedRow extends RowLocation {
  code: RejectionCode;
  /** The text that caused the rejection, or that identifies the row. */
  value: string;
  needsAnswer: boolean;
}

export interface AcceptedRow {
  location: RowLocation;
  /** Complete only when it comes from a JSON export. */
  entry: EntryFields & Partial<Entry>;
}

export interface Conversion {
  acceptedRows: AcceptedRow[];
  rejectedRows: RejectedRow[];
  milestones: Milestone[];
  questions: Question[];
  roleValues: RoleValue[];
}
