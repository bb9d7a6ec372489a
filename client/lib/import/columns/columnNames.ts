const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns 0 for `A` and 26 for `AA`. */
export function parseColumnName(name: string): number {
  let columnNumber = 0;
  for (const letter of name) {
    columnNumber = columnNumber * LETTERS.length + LETTERS.indexOf(letter) + 1;
  }
  return columnNumber - 1;
}

export function formatColumnName(columnIndex: number): string {
  if (columnIndex < 0) return '';
  const prefix = formatColumnName(Math.floor(columnIndex / LETTERS.length) - 1);
  return prefix + LETTERS.charAt(columnIndex % LETTERS.length);
}
