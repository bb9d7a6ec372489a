import type { WordBox } from '@/services/types';
import { calculateSum } from '@shared/statistics';
import { hasManyMisreadWords } from './misreadWords';
import { hasDate, hasDoctorName, hasProcedure, hasSentence } from './noteContent';
import { buildPageLayout } from './pageLayout';
import { rebuildPageText } from './pageText';

const MAX_SHORT_PAGE_WORD_COUNT = 50;
const MIN_WORD_CHARACTER_COUNT = 16;
const MIN_PLAUSIBLE_SHARE = 0.5;

/** Text that is read upside down is mostly capitals, many of which pass as words. */
const MIN_PLAUSIBLE_SHARE_IF_INVERTED = 0.7;

/** Blur leaves bold labels legible and reduces the values to single marks. */
const MAX_FRAGMENT_SHARE = 0.25;

/** Initials and one-letter prepositions can exceed that share of a very short note. */
const ALLOWED_FRAGMENT_COUNT = 3;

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

function countBoxes(words: readonly WordBox[], pattern: RegExp): number {
  return words.filter(({ text }) => pattern.test(text)).length;
}

function countWordCharacters(tokens: string[]): number {
  return countCharacters(
    tokens.filter((token) => REGULAR_CASE_WORD.test(token) && !TRIPLED_LETTER.test(token)),
  );
}

function isFragmented(words: readonly WordBox[], tokens: string[]): boolean {
  return (
    countWordCharacters(tokens) < FULL_PAGE_CHARACTER_COUNT &&
    countBoxes(words, FRAGMENT) >
      Math.max(ALLOWED_FRAGMENT_COUNT, MAX_FRAGMENT_SHARE * words.length)
  );
}

/** Unlike noise, real text is mostly numbers and words of four or more letters. */
function isPlausibleText(words: readonly WordBox[], tokens: string[]): boolean {
  const wordCharacterCount = countWordCharacters(tokens);
  const numberCharacterCount = countCharacters(tokens.filter((token) => NUMBER.test(token)));
  const mayBeInverted = 2 * countBoxes(words, LEADING_MARK) > countBoxes(words, TRAILING_MARK);
  const minShare = mayBeInverted ? MIN_PLAUSIBLE_SHARE_IF_INVERTED : MIN_PLAUSIBLE_SHARE;
  return (
    wordCharacterCount >= MIN_WORD_CHARACTER_COUNT &&
    wordCharacterCount + numberCharacterCount >= minShare * countCharacters(tokens)
  );
}

/** Blur can erase all but the headings, which only their content tells from a short note. */
function isReadableShortPage(text: string, pageIndex: number, isPlausible: boolean): boolean {
  if (pageIndex > 0) return isPlausible || hasDoctorName(text);
  if (isPlausible) return hasProcedure(text) || hasDate(text) || hasSentence(text);
  return hasProcedure(text) && hasDate(text);
}

/**
 * Returns the text of the page at `pageIndex` of a scan, or null for a blank, blurred or noisy
 * photo. Only words and boxes are judged, because the ML Kit binding reports no confidence.
 */
export function readPageText(words: readonly WordBox[], pageIndex = 0): string | null {
  const tokens = words.flatMap(({ text }) => text.match(TOKEN) ?? []);
  const isShort = words.length <= MAX_SHORT_PAGE_WORD_COUNT;
  const isPlausible = isPlausibleText(words, tokens);
  if (isFragmented(words, tokens) || (!isShort && !isPlausible)) return null;
  const layout = buildPageLayout(words);
  if (hasManyMisreadWords(layout)) return null;
  const text = rebuildPageText(layout);
  return !isShort || isReadableShortPage(text, pageIndex, isPlausible) ? text : null;
}
