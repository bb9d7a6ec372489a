import type { WordBox } from '@/services/types';
import { calculateMedian } from '@shared/statistics';
import { alignWords } from './alignWords';
import type { AlignedWord } from './chains';

/** How far a word's center can be from its row's, in text heights. */
const MAX_ROW_DISTANCE = 0.65;

/** The share of a new word in its row's position, which lets a row follow a curled page. */
const NEW_WORD_WEIGHT = 0.4;

export interface TextRow {
  /** From left to right. */
  words: AlignedWord[];
  left: number;
  right: number;
  centerY: number;
}

function findNearestRow(
  rows: TextRow[],
  word: AlignedWord,
  maxDistance: number,
): TextRow | undefined {
  const getDistance = (row: TextRow): number => Math.abs(row.centerY - word.centerY);
  return rows
    .filter((row) => getDistance(row) <= maxDistance)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** Groups upright `words`, which must not be empty, into rows from top to bottom. */
export function groupRows(words: readonly WordBox[]): TextRow[] {
  const alignedWords = alignWords(words).sort((first, second) => first.left - second.left);
  const textHeight = calculateMedian(alignedWords.map(({ height }) => height));
  const rows: TextRow[] = [];
  for (const word of alignedWords) {
    const row = findNearestRow(rows, word, MAX_ROW_DISTANCE * textHeight);
    if (!row) {
      rows.push({ words: [word], left: word.left, right: word.right, centerY: word.centerY });
      continue;
    }
    row.words.push(word);
    row.right = word.right;
    const isPunctuation = word.height < textHeight / 2;
    if (!isPunctuation) row.centerY += NEW_WORD_WEIGHT * (word.centerY - row.centerY);
  }
  return rows.sort((first, second) => first.centerY - second.centerY);
}
