export type Repair = [pattern: RegExp, replace: (match: string, ...groups: string[]) => string];

export const COLUMN_GAP = '   ';

/** Typists put two spaces after punctuation. */
export const CELL_GAP = /(?<![.,: ]) {2,}| {3,}/;

export function applyRepairs(text: string, repairs: Repair[]): string {
  return repairs.reduce((repaired, [pattern, replace]) => repaired.replace(pattern, replace), text);
}
