export type Repair = [pattern: RegExp, replace: (match: string, ...groups: string[]) => string];

export const COLUMN_GAP = '   ';

export function applyRepairs(text: string, repairs: Repair[]): string {
  return repairs.reduce((repaired, [pattern, replace]) => repaired.replace(pattern, replace), text);
}
