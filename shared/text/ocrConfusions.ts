/**
 * Maps the characters that OCR confuses (`0`/`o`, `1`/`l`/`i`, `5`/`s`, `rn`/`m`) to one form. The
 * result is only for comparison with another result. `word` must already be normalized.
 */
export function foldOcrConfusions(word: string): string {
  return word.replace(/0/g, 'o').replace(/[1l]/g, 'i').replace(/5/g, 's').replace(/rn/g, 'm');
}

/** Replaces the letters that OCR returns for digits. The length of `text` is preserved. */
export function repairDigits(text: string): string {
  return text
    .replace(/[OoQ]/g, '0')
    .replace(/[lIi]/g, '1')
    .replace(/S/g, '5')
    .replace(/B/g, '8')
    .replace(/Z/g, '2');
}
