const LINE_BREAK = /\r\n?|[\f\v\u2028\u2029]/g;
const SPECIAL_SPACE = /[\u00a0\u1680\u2000-\u200a\u202f\u205f\u3000]/g;
const INVISIBLE_CHARACTER = /(?![\n\t])\p{C}/gu;
const LIGATURE = /[\ufb00-\ufb06]/g;
const APOSTROPHE = /[‘’´`]/g;
const HYPHEN = /[\u2010-\u2012\u2212]/g;

/**
 * Returns `text` in NFC, without ligatures or invisible characters, and with ASCII line breaks,
 * spaces, apostrophes and hyphens. Tabs, en and em dashes and the number of spaces are kept.
 */
export function normalizeTypography(text: string): string {
  return text
    .replace(LINE_BREAK, '\n')
    .replace(SPECIAL_SPACE, ' ')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(LIGATURE, (ligature) => ligature.normalize('NFKC'))
    .normalize('NFC')
    .replace(APOSTROPHE, "'")
    .replace(HYPHEN, '-');
}
