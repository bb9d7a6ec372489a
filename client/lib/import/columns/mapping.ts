/** `roleMark` is a column headed by a role, whose cells hold a tick or the names in that role. */
export const COLUMN_TARGETS = [
  'date',
  'procedure',
  'role',
  'diagnosis',
  'durationMin',
  'operatorName',
  'supervisorName',
  'setting',
  'notes',
  'startTime',
  'endTime',
  'caseCount',
  'roleMark',
] as const;
export type ColumnTarget = (typeof COLUMN_TARGETS)[number];

/** The target of each column by index, or null for a column that is not imported. */
export type ColumnMapping = readonly (ColumnTarget | null)[];

const REPEATABLE_TARGETS: ColumnMapping = ['notes', 'roleMark'];

/** Maps a column to `target`, and unmaps any other column that had it and cannot share it. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  target: ColumnTarget | null,
): ColumnMapping {
  return mapping.map((currentTarget, index) => {
    if (index === columnIndex) return target;
    return currentTarget === target && !REPEATABLE_TARGETS.includes(target) ? null : currentTarget;
  });
}

export function hasRequiredColumns(mapping: ColumnMapping): boolean {
  return mapping.includes('date') && mapping.includes('procedure');
}

/** Returns the cell of the first column mapped to `target`, or an empty string. */
export function getCell(cells: string[], mapping: ColumnMapping, target: ColumnTarget): string {
  return cells[mapping.indexOf(target)] ?? '';
}
