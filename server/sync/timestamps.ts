/** Compares instants, because ISO strings with different offsets or precision do not sort. */
export function isLater(timestamp: string, otherTimestamp: string): boolean {
  return Date.parse(timestamp) > Date.parse(otherTimestamp);
}
