// Includes NUL and unpaired surrogates, which SQLite drivers do not return unchanged.
const COMBINING_AND_INVISIBLE_CHARACTERS = /[\u0300-\u036f\0\p{Cf}\p{Cs}]/gu;

/** Returns `text` in lower case, without accents or invisible characters, with single spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_AND_INVISIBLE_CHARACTERS, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the normalized runs of letters and digits in `text`. */
export function splitWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns `text` with its first character in upper case. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the trimmed, non-empty entries of the comma-separated `list`. */
export function splitCommaList(list: string): string[] {
  return list
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean);
}
