import { RAW_WORDS } from '../../vocabulary/spellings';

export type Repair = [pattern: RegExp, replace: (match: string, ...groups: string[]) => string];

export const COLUMN_GAP = '   ';

export function applyRepairs(text: string, repairs: Repair[]): string {
  return repairs.reduce((repaired, [pattern, replace]) => repaired.replace(pattern, replace), text);
}

/** Replaces each `<name>` in `pattern` with the alternatives of `RAW_WORDS[name]`. */
export function insertWords({ source, flags }: RegExp): RegExp {
  const expanded = source.replace(/<(\w+)>/g, (_, name: string) => {
    if (!(name in RAW_WORDS)) throw new Error(`RAW_WORDS has no entry "${name}".`);
    return `(?:${RAW_WORDS[name as keyof typeof RAW_WORDS]})`;
  });
  return new RegExp(expanded, flags);
}
