import type { WordBox } from '@/services/types';
import { calculateMedian } from '@shared/statistics';
import { findChains, type AlignedWord } from './chains';
import { estimateRowAngle, rotatePoint, type Point } from './rotation';
import { findRowY, fitWarp, type Warp, type WarpSample } from './warp';

// Lengths in character widths.
const USUAL_WORD_HEIGHT = 1.8;
const CENTER_DEVIATION = 0.22;
const MIN_TEXT_WIDTH = 40;

/** Each pass straightens the page enough for the next to link words across a wider gap. */
const MAX_GAP_BY_PASS = [2, 2, 12, Infinity];

/** The distance over which a row's slope is measured, as a share of the text's width. */
const SLOPE_INTERVAL = 0.06;

function getCenter({ left, top, width, height }: WordBox): Point {
  return { x: left + width / 2, y: top + height / 2 };
}

function measureCharacterWidth(words: readonly Pick<WordBox, 'text' | 'width'>[]): number {
  return Math.max(1, calculateMedian(words.map(({ width, text }) => width / text.length)));
}

/**
 * Returns the size of the word at `angleRadians` whose axis-aligned box is `box`. Toward 45° the
 * box no longer determines it, and `usualHeight` takes over.
 */
function measureWord(box: WordBox, angleRadians: number, usualHeight: number): WordBox {
  const sine = Math.abs(Math.sin(angleRadians));
  const cosine = Math.abs(Math.cos(angleRadians));
  const determinant = cosine ** 2 - sine ** 2;
  const priorWeight = sine ** 2 / 4;
  const height =
    (determinant * (box.height * cosine - box.width * sine) + priorWeight * usualHeight) /
    (determinant ** 2 + priorWeight);
  const width = box.width * cosine + box.height * sine - 2 * sine * cosine * height;
  return { ...box, width: Math.max(1, width), height: Math.max(1, height) };
}

/** No row is steeper than the diagonals of its words' boxes. */
function estimatePageAngle(words: readonly WordBox[], characterWidth: number): number {
  const medianWidth = calculateMedian(words.map(({ width }) => width));
  const longWords = words.filter(({ width }) => width >= medianWidth);
  const maxAngle = calculateMedian(longWords.map(({ width, height }) => Math.atan2(height, width)));
  return estimateRowAngle(words.map(getCenter), characterWidth, maxAngle);
}

/** Removes rotation of up to 45°, perspective and curl from `words`, which must not be empty. */
export function alignWords(words: readonly WordBox[]): AlignedWord[] {
  const boxCharacterWidth = measureCharacterWidth(words);
  const pageAngle = estimatePageAngle(words, boxCharacterWidth);
  const characterWidth = measureCharacterWidth(
    words.map((box) => measureWord(box, pageAngle, USUAL_WORD_HEIGHT * boxCharacterWidth)),
  );
  const centers = words.map((box) => ({ box, ...rotatePoint(getCenter(box), pageAngle) }));
  const minX = Math.min(...centers.map(({ x }) => x));
  const maxX = Math.max(...centers.map(({ x }) => x));
  const origin = { x: (minX + maxX) / 2, y: calculateMedian(centers.map(({ y }) => y)) };
  const textWidth = Math.max(MIN_TEXT_WIDTH * characterWidth, maxX - minX);

  function removeWarp(warp: Warp): (AlignedWord & WarpSample)[] {
    return centers.map(({ box, ...center }) => {
      const x = (center.x - origin.x) / textWidth;
      const y = (center.y - origin.y) / textWidth;
      const rowY = findRowY(warp, { x, y });
      const rise = warp(x + SLOPE_INTERVAL / 2, rowY) - warp(x - SLOPE_INTERVAL / 2, rowY);
      const angle = pageAngle + Math.atan2(rise, SLOPE_INTERVAL);
      const { text, width, height } = measureWord(box, angle, USUAL_WORD_HEIGHT * characterWidth);
      const left = center.x - width / 2;
      return { text, left, right: left + width, centerY: rowY * textWidth, height, x, y, rowY };
    });
  }

  const noise = (CENTER_DEVIATION * characterWidth) / textWidth;
  let alignedWords = removeWarp(() => 0);
  for (const maxGap of MAX_GAP_BY_PASS) {
    alignedWords = removeWarp(fitWarp(findChains(alignedWords, characterWidth, maxGap), noise));
  }
  return alignedWords;
}
