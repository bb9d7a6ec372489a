import type { WordBox } from '@/services/types';
import { calculateMedian } from '@shared/statistics';
import type { AlignedWord } from './chains';
import { groupRows, type TextRow } from './rows';

/** In text heights. */
const MIN_COLUMN_GAP = 1.4;

/** Table borders, rules and specks. */
const RULING = /^[|_—=~¦\s]*$/;

export interface PageLayout {
  rows: TextRow[];
  textHeight: number;
}

export function buildPageLayout(words: readonly WordBox[]): PageLayout {
  const textWords = words.filter(({ text }) => !RULING.test(text));
  if (textWords.length === 0) return { rows: [], textHeight: 0 };
  const rows = groupRows(textWords);
  const textHeight = calculateMedian(rows.flatMap((row) => row.words.map(({ height }) => height)));
  return { rows, textHeight };
}

export function hasColumnGap(
  previous: AlignedWord,
  word: AlignedWord,
  textHeight: number,
): boolean {
  const height = Math.max(textHeight, Math.min(word.height, previous.height));
  return word.left - previous.right >= MIN_COLUMN_GAP * height;
}
