import type { WordBox } from '@/services/types';

const MIN_WORD_CHARACTER_COUNT = 16;
const MIN_PLAUSIBLE_SHARE = 0.55;

const SURROUNDING_PUNCTUATION = /^[("„]|[).,:;"“]{1,12}$/g;
const REGULAR_CASE_WORD = /^(\p{Lu}{4,}|\p{L}\p{Ll}{3,})$/u;
const TRIPLED_LETTER = /(.)\1\1/i;
const NUMBER = /^\d[\d.,:/-]+$/;

function countCharacters(texts: string[]): number {
  return texts.reduce((sum, text) => sum + text.length, 0);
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
  return (
    wordCharacterCount >= MIN_WORD_CHARACTER_COUNT &&
    wordCharacterCount + numberCharacterCount >= MIN_PLAUSIBLE_SHARE * countCharacters(texts)
  );
}
