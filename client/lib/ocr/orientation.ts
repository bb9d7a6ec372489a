import type { WordBox } from '@/services/types';
import { calculateSum } from '@shared/statistics';

/** The words of one printed line, in reading order. */
type WordLine = readonly WordBox[];

/** Rotates every box by 90° clockwise around the origin. */
function rotateLines(lines: readonly WordLine[]): WordLine[] {
  return lines.map((line) =>
    line.map(({ text, left, top, width, height }) => ({
      text,
      left: -top - height,
      top: left,
      width: height,
      height: width,
    })),
  );
}

function getCenterX(word: WordBox | undefined): number {
  return word ? word.left + word.width / 2 : 0;
}

/** Sums how far each line's last word lies to the right of its first. */
function measureAdvance(lines: readonly WordLine[]): number {
  return calculateSum(lines, (line) => getCenterX(line.at(-1)) - getCenterX(line[0]));
}

/**
 * Returns the words of `lines`, rotated by the multiple of 90° at which the lines run from left to
 * right. Coordinates can become negative.
 */
export function rotateWordsUpright(lines: readonly WordLine[]): WordBox[] {
  let bestLines = lines;
  let rotatedLines = lines;
  for (let degrees = 90; degrees < 360; degrees += 90) {
    rotatedLines = rotateLines(rotatedLines);
    if (measureAdvance(rotatedLines) > measureAdvance(bestLines)) bestLines = rotatedLines;
  }
  return bestLines.flat();
}
