import { waitForDelay } from './waitForDelay';

export const SLICE_DURATION_MS = 30;

/** Receives the completed fraction, from 0 to 1. It can throw to stop the work. */
export type FractionListener = (fraction: number) => void;

/** `items.map(mapItem)` that yields to the event loop regularly, so that the UI stays responsive. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  onProgress?: FractionListener,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartTime = performance.now();
  for (const item of items) {
    results.push(mapItem(item, results.length));
    if (performance.now() - sliceStartTime < SLICE_DURATION_MS) continue;
    onProgress?.(results.length / items.length);
    await waitForDelay(0);
    sliceStartTime = performance.now();
  }
  onProgress?.(1);
  return results;
}
