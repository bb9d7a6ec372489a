import { ROLES, type Role } from '@shared/entry';
import type { TimelineBucket } from '@shared/progress';
import type { ChartSize } from './chartSize';

const MAX_BAR_WIDTH = 32;
const BAR_WIDTH_RATIO = 0.78;
const SEGMENT_GAP = 1;
/** Keeps a single entry visible beside hundreds. */
const MIN_SEGMENT_HEIGHT = 2;
const MIN_SEGMENT_EXTENT = MIN_SEGMENT_HEIGHT + SEGMENT_GAP;

interface BarSegment {
  role: Role;
  y: number;
  height: number;
}

export interface StackedBar {
  bucket: TimelineBucket;
  centerX: number;
  topY: number;
  /** From the bottom up. A role without entries has none. */
  segments: BarSegment[];
}

export interface StackedBarLayout {
  /** The horizontal space of one bar and its margins. */
  columnWidth: number;
  barWidth: number;
  maxEntryCount: number;
  bars: StackedBar[];
}

function stackSegments(bucket: TimelineBucket, entryHeight: number, bottomY: number): BarSegment[] {
  let y = bottomY + SEGMENT_GAP;
  return ROLES.filter((role) => bucket.roleCounts[role] > 0).map((role) => {
    const extent = Math.max(MIN_SEGMENT_EXTENT, bucket.roleCounts[role] * entryHeight);
    y -= extent;
    return { role, y, height: extent - SEGMENT_GAP };
  });
}

export function calculateStackedBars(
  buckets: readonly TimelineBucket[],
  { width, height }: ChartSize,
): StackedBarLayout {
  const columnWidth = width / Math.max(1, buckets.length);
  const maxEntryCount = Math.max(0, ...buckets.map(({ entryCount }) => entryCount));
  // All segments of the tallest bar but one can be raised to the minimum.
  const usableHeight = height - (ROLES.length - 1) * MIN_SEGMENT_EXTENT;
  const entryHeight = usableHeight / Math.max(1, maxEntryCount);
  return {
    columnWidth,
    barWidth: Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO),
    maxEntryCount,
    bars: buckets.map((bucket, index) => {
      const segments = stackSegments(bucket, entryHeight, height);
      const topY = segments.at(-1)?.y ?? height;
      return { bucket, centerX: (index + 0.5) * columnWidth, topY, segments };
    }),
  };
}
