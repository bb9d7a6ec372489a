import type { WordBox } from '@/services/types';
import { calculateMedian } from '@shared/statistics';

/** The tangent of about 17°. */
const MAX_SLOPE = 0.3;
const MAX_SLOPE_CHANGE = 0.1;
const COARSE_STEP = 0.01;
const FINE_STEP = 0.004;

/** A word on the straightened page. */
export interface AlignedWord {
  text: string;
  left: number;
  right: number;
  centerY: number;
  height: number;
}

/** Under perspective the rows converge, so their slope changes linearly down the page. */
interface Skew {
  slope: number;
  slopeChangePerPixel: number;
}

interface Point {
  x: number;
  y: number;
}

function getSlopeAt({ y }: Point, skew: Skew): number {
  return skew.slope + skew.slopeChangePerPixel * y;
}

function projectPoint(point: Point, skew: Skew): number {
  return point.y - getSlopeAt(point, skew) * point.x;
}

/** Counts the pairs of points that `skew` puts on one row, weighted by how exactly it does. */
function scoreSkew(points: Point[], skew: Skew, tolerance: number): number {
  const offsets = points.map((point) => projectPoint(point, skew)).sort((a, b) => a - b);
  let score = 0;
  let windowStart = 0;
  let windowSum = 0;
  offsets.forEach((offset, index) => {
    while ((offsets[windowStart] ?? offset) < offset - tolerance) {
      windowSum -= offsets[windowStart++] ?? 0;
    }
    score += (index - windowStart) * (tolerance - offset) + windowSum;
    windowSum += offset;
  });
  return score;
}

/** Returns 0, then ever larger multiples of `step` of both signs, so that a tie favors no change. */
function listSteps(limit: number, step: number): number[] {
  const length = 2 * Math.round(limit / step) + 1;
  return Array.from({ length }, (_, index) => Math.ceil(index / 2) * step * (-1) ** index);
}

function selectBestSkew(candidates: Skew[], points: Point[], tolerance: number): Skew {
  const scores = candidates.map((skew) => scoreSkew(points, skew, tolerance));
  return candidates[scores.indexOf(Math.max(...scores))] ?? { slope: 0, slopeChangePerPixel: 0 };
}

function estimateSkew(points: Point[], characterWidth: number): Skew {
  const coarseSkew = selectBestSkew(
    listSteps(MAX_SLOPE, COARSE_STEP).map((slope) => ({ slope, slopeChangePerPixel: 0 })),
    points,
    characterWidth,
  );
  const pageSize = 2 * Math.max(1, ...points.map(({ x, y }) => Math.hypot(x, y)));
  const candidates = listSteps(2 * COARSE_STEP, FINE_STEP).flatMap((correction) =>
    listSteps(MAX_SLOPE_CHANGE, COARSE_STEP).map((slopeChange) => ({
      slope: coarseSkew.slope + correction,
      slopeChangePerPixel: slopeChange / pageSize,
    })),
  );
  return selectBestSkew(candidates, points, characterWidth);
}

/** Removes rotation and mild perspective from `words`, which must not be empty. */
export function alignWords(words: readonly WordBox[]): AlignedWord[] {
  const originX = calculateMedian(words.map(({ left }) => left));
  const originY = calculateMedian(words.map(({ top }) => top));
  const getCenter = ({ left, top, width, height }: WordBox): Point => ({
    x: left + width / 2 - originX,
    y: top + height / 2 - originY,
  });
  const characterWidth = calculateMedian(words.map(({ width, text }) => width / text.length));
  const skew = estimateSkew(words.map(getCenter), characterWidth);

  return words.map((word) => {
    const center = getCenter(word);
    const centerX = center.x + skew.slope * center.y;
    // The axis-aligned box of a slanted word is taller than the word.
    const slantHeight = Math.abs(getSlopeAt(center, skew)) * word.width;
    return {
      text: word.text,
      left: centerX - word.width / 2,
      right: centerX + word.width / 2,
      centerY: projectPoint(center, skew),
      height: Math.max(1, word.height - slantHeight),
    };
  });
}
