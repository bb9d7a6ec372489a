import { calculateSum } from '@shared/statistics';
import { hasColumnGap, type PageLayout } from './pageLayout';
import type { TextRow } from './rows';
import trigramTable from './trigramTable.json';
import { listWordTrigrams } from './trigrams';

// Names, brands, a stamp and handwriting stay within the sum of these two allowances.
const ALLOWED_DEFECT_COUNT = 4;
const ALLOWED_DEFECT_SHARE = 0.06;

// Lengths in text heights.
const MIN_WORD_HEIGHT = 0.5;
const COLUMN_TOLERANCE = 0.5;

/** A row without a word or number is usually the sheet's edge or a signature. */
const WORD_OR_NUMBER = /\p{L}{4}|\d\d/u;
const ALPHANUMERIC = /[\p{L}\d]/u;

/** A symbol, or a letter that is not a word in Slovak, Czech or English. */
const STRAY_CHARACTER = /^(?![aikosuvxz])[\p{L}©®«»„“*]$/iu;

/** The characters that follow each pair of characters in Slovak, Czech and English reports. */
const SUCCESSORS_BY_BIGRAM: Record<string, string> = trigramTable;

function isKnownTrigram(trigram: string): boolean {
  return SUCCESSORS_BY_BIGRAM[trigram.slice(0, 2)]?.includes(trigram.charAt(2)) ?? false;
}

function countGarbledWords(text: string): number {
  return listWordTrigrams(text).filter((trigrams) => !trigrams.every(isKnownTrigram)).length;
}

/** Skips a unit after a number and the letters of a letter-spaced heading. */
function countStrayCharacters({ words }: TextRow): number {
  return words.filter(({ text }, index) => {
    const [previous = '', next = ''] = [words[index - 1]?.text, words[index + 1]?.text];
    return STRAY_CHARACTER.test(text) && !/\d$/.test(previous) && (previous + next).length > 2;
  }).length;
}

/** Counts the gaps that lost words leave in a sentence. A column's gap recurs in another row. */
function countSentenceGaps({ rows, textHeight }: PageLayout): number {
  const gaps = rows.flatMap(({ words }) =>
    words.flatMap((word, index) => {
      const previous = words[index - 1];
      return previous && hasColumnGap(previous, word, textHeight) ? [{ previous, word }] : [];
    }),
  );
  const countGapsAt = (left: number): number =>
    gaps.filter(({ word }) => Math.abs(word.left - left) <= COLUMN_TOLERANCE * textHeight).length;
  return gaps.filter(
    ({ previous, word }) =>
      /^\p{Ll}[^:]*$/u.test(word.text) &&
      !previous.text.endsWith(':') &&
      countGapsAt(word.left) === 1,
  ).length;
}

/** Returns true if the page has more garbled, lost and partly read words than a sharp photo gives. */
export function hasManyMisreadWords({ rows: allRows, textHeight }: PageLayout): boolean {
  const rows = allRows.filter(({ words }) => words.some(({ text }) => WORD_OR_NUMBER.test(text)));
  const words = rows.flatMap((row) => row.words).filter(({ text }) => ALPHANUMERIC.test(text));
  const defectCount =
    countGarbledWords(words.map(({ text }) => text).join(' ')) +
    calculateSum(rows, countStrayCharacters) +
    countSentenceGaps({ rows, textHeight }) +
    words.filter(({ height }) => height < MIN_WORD_HEIGHT * textHeight).length;
  return defectCount > ALLOWED_DEFECT_COUNT + ALLOWED_DEFECT_SHARE * words.length;
}
