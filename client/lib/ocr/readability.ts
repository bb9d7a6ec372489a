import type { WordBox } from '@/services/types';
import { calculateSum } from '@shared/statistics';

const MIN_WORD_CHARACTER_COUNT = 16;
const MIN_PLAUSIBLE_SHARE = 0.55;

/** Blur leaves bold labels legible and reduces the values to single marks. */
const MAX_FRAGMENT_SHARE = 0.25;

/** With this much legible text, single characters are more likely letter-spaced headings. */
const FULL_PAGE_CHARACTER_COUNT = 200;

const SURROUNDING_PUNCTUATION = /^[("„]|[).,:;"“]{1,12}$/g;
const REGULAR_CASE_WORD = /^(\p{Lu}{4,}|\p{L}\p{Ll}{3,})$/u;
const TRIPLED_LETTER = /(.)\1\1/i;
const NUMBER = /^\d[\d.,:/-]+$/;

function countCharacters(texts: string[]): number {
  return calculateSum(texts, (text) => text.length);
}

/**
 * Returns false for a blank, blurred or noisy photo. OCR reads those as nothing or as fragments,
 * whereas most characters of real text are in numbers and in words of four or more letters.
 */
export function isReadablePage(words: readonly WordBox[]): boolean {
  const texts = words.map(({ text }) => text.replace(SURROUNDING_PUNCTUATION, ''));
  const wordCharacterCount = countCharacters(
    texts.filter((text) => REGULAR_CASE_WORD.test(text) && !TRIPLED_LETTER.test(text)),
  );
  const numberCharacterCount = countCharacters(texts.filter((text) => NUMBER.test(text)));
  const fragmentCount = texts.filter((text) => /^\D?$/.test(text)).length;
  const isBlurred =
    wordCharacterCount < FULL_PAGE_CHARACTER_COUNT &&
    fragmentCount > MAX_FRAGMENT_SHARE * texts.length;
  return (
    !isBlurred &&
    wordCharacterCount >= MIN_WORD_CHARACTER_COUNT &&
    wordCharacterCount + numberCharacterCount >= MIN_PLAUSIBLE_SHARE * countCharacters(texts)
  );
}
