export function calculateSum<Item>(
  items: readonly Item[],
  getValue: (item: Item, index: number) => number,
): number {
  return items.reduce((sum, item, index) => sum + getValue(item, index), 0);
}

/** Returns the middle member of `values`, or the upper of the two middle ones. */
export function calculateMedian(values: readonly number[]): number {
  const median = [...values].sort((left, right) => left - right)[Math.floor(values.length / 2)];
  if (median === undefined) throw new Error('calculateMedian needs at least one value.');
  return median;
}
