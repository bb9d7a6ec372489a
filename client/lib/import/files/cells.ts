import type { LocalDate } from '@shared/date';

/** The day whose serial number is 0 in each of Excel's date systems. */
export const DATE_EPOCH_1900: LocalDate = '1899-12-30';
export const DATE_EPOCH_1904: LocalDate = '1904-01-01';

const FORMULA_ERROR = /^#(N\/A|DIV\/0!|[\p{Lu}_]+[!?])$/u;

/** Removes the differences between texts that look the same, and empties a formula error. */
export function normalizeCell(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200b\ufeff\0]/g, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/\r\n?/g, '\n')
    .trim()
    .replace(FORMULA_ERROR, '');
}
