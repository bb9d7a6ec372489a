import type { WordBox } from '@/services/types';
import { calculateSum } from '@shared/statistics';

const MIN_WORD_CHARACTER_COUNT = 16;
const MIN_PLAUSIBLE_SHARE = 0.5;

/** Text that is read upside down is mostly capitals, many of which pass as words. */
const MIN_PLAUSIBLE_SHARE_IF_INVERTED = 0.7;

/** Blur leaves bold labels legible and reduces the values to single marks. */
const MAX_FRAGMENT_SHARE = 0.25;

/** With this much legible text, single characters are more likely letter-spaced headings. */
const FULL_PAGE_CHARACTER_COUNT = 200;

/** One box can hold several, as in `Dg.:Appendicitis` or `Date.....3.1.2026`. */
const TOKEN = /[\p{L}\d]+/gu;
const REGULAR_CASE_WORD = /^(\p{Lu}{4,}|\p{L}\p{Ll}{3,})$/u;
const TRIPLED_LETTER = /(.)\1\1/i;
const NUMBER = /^\d{2,}$/;
const FRAGMENT = /^[("„]?\D?[).,:;"“]{0,12}$/;

/** Upside down, the period, comma or colon after a word is read as a mark before it. */
const LEADING_MARK = /^["'“”:][\p{L}\d]/u;
const TRAILING_MARK = /[\p{L}\d][.,:"'“”](?!\d)/u;

function countCharacters(texts: string[]): number {
  return calculateSum(texts, (text) => text.length);
}

/**
 * Returns false for a blank, blurred, noisy or misread photo. OCR reads those as nothing or as
 * fragments, whereas real text is mostly numbers and words of four or more letters.
 */
export function isReadablePage(words: readonly WordBox[]): boolean {
  const countBoxes = (pattern: RegExp): number =>
    words.filter(({ text }) => pattern.test(text)).length;
  const tokens = words.flatMap(({ text }) => text.match(TOKEN) ?? []);
  const wordCharacterCount = countCharacters(
    tokens.filter((token) => REGULAR_CASE_WORD.test(token) && !TRIPLED_LETTER.test(token)),
  );
  const numberCharacterCount = countCharacters(tokens.filter((token) => NUMBER.test(token)));
  const isBlurred =
    wordCharacterCount < FULL_PAGE_CHARACTER_COUNT &&
    countBoxes(FRAGMENT) > MAX_FRAGMENT_SHARE * words.length;
  const mayBeInverted = 2 * countBoxes(LEADING_MARK) > countBoxes(TRAILING_MARK);
  const minShare = mayBeInverted ? MIN_PLAUSIBLE_SHARE_IF_INVERTED : MIN_PLAUSIBLE_SHARE;
  return (
    !isBlurred &&
    wordCharacterCount >= MIN_WORD_CHARACTER_COUNT &&
    wordCharacterCount + numberCharacterCount >= minShare * countCharacters(tokens)
  );
}
