import { flattenLayout } from './flattenLayout';
import { COLUMN_GAP, applyRepairs, type Repair } from './repairs';

const ICD_CODE = /^[OI]\d\d(?:\.\d{1,2})?\.?$/;

function repairDigits(run: string): string {
  if (!/\d/.test(run) || ICD_CODE.test(run) || /^\d+\.l\.?$|\.I+\./.test(run)) return run;
  return run.replace(/[Oo]/g, '0').replace(/[lI]/g, '1');
}

const TYPOGRAPHY_REPAIRS: Repair[] = [
  [/\r\n?|[\f\v\u2028\u2029]/g, () => '\n'],
  [/(?<= )\|(?=\. ?(?:dx|sin)\b)/g, () => 'l'],
  [/[\t|│¦]/g, () => COLUMN_GAP],
  [/[^\S\n]/g, () => ' '],
  [/(?!\n)\p{C}/gu, () => ''],
  [/[‘’´`]/g, () => "'"],
  [/[‐‑‒–—−→]|--?>/g, () => '-'],
  [/\(s\)|(?<=\p{L}l)\/a\b/giu, () => ''],
  [/(?<=\d)h(?=\d)/g, () => ' h '],
  [/(?<=\b(?:\d?\d:|[0-2]\d)[0-5]\d)\/(?=(?:\d?\d:|[0-2]\d)[0-5]\d\b)/g, () => ' / '],
];

/** Transcription services deliver notes with commas in place of line breaks. */
const LINE_BREAK_REPAIRS: Repair[] = [
  [/(?<=[:.],\d\d?\.)\n/g, () => ' '],
  [/(?<=^[A-Z][A-Z &()-]{5,60}),(?=[A-Z])|(?<=\.),(?=[b-h]\. )/g, () => '\n'],
  [/: {0,4},/g, () => ':\n'],
  [
    /(?<=[A-Z]{5}) ?, ?(?=1\. )|(?<=DIAGNOS[EI]S|PROCEDURES?|OPERATIONS?|PERFORMED|ANESTHESIA),(?=\S)/g,
    () => ':\n',
  ],
  [
    /(?<=[a-z\d)]\.? {0,2}),(?=\d\d?\. |[A-Z][A-Z ]{5,40}[:,])|(?<=\. {0,2}),(?=[A-Z][A-Za-z ]|\d\d?\. )/g,
    () => '\n',
  ],
];

const OCR_REPAIRS: Repair[] = [
  // Letter spacing: "V ý k o n".
  [/(?<!\S)(?:[\p{L}.] ){3,40}[\p{L}.:]:?(?!\S)/gu, (word) => word.replaceAll(' ', '')],
  // Dot leaders, rules and emphasis.
  [/\.{3,}|\.\.(?= ?:)|_{2,}|[-=]{3,}|\*{2,}/g, () => COLUMN_GAP],
  [/(?<=\p{Ll}{2})-\n {0,40}(?=\p{Ll}{2})/gu, () => ''],
  [/(?<=\p{Ll}{2}-)\n {0,40}(?=\p{Lu}\p{Ll}{1,20}(?![\p{L}:]))/gu, () => ''],
  // A date that wraps after its day or month.
  [/(?<=[ .]\d\d?\.)\n(?=(?:\p{Ll}{3,9} |\d\d?\. ?)?20\d\d[ ,.)])/gu, () => ' '],
  // The letter of an ICD code: "l63.4".
  [/(?<= )l(?=\d\d\.\d\d? \p{L}{4})/gu, () => 'I'],
  // Letters read for digits: "2O26", "l5".
  [/(?<![\p{L}\d.:/])[\dOolI][\dOolI.:/]{1,18}(?![\p{L}\d])/gu, repairDigits],
  [/(?<=\b[A-Z]\d\d\.\d?)O\b/g, () => '0'],
  // Digits read for letters: "k1inika", "Hospita1", "1.dx.", "0peratér".
  [/(?<=\p{L})1(?=\p{Ll}{2})|(?<=\p{Ll}{2})1(?=\p{Ll})|(?<=\p{L}{3}[ael])1\b/gu, () => 'l'],
  [/\b[1I](?=\. ?(?:dx|sin)\b)/g, () => 'l'],
  [/(?<=\p{Lu})(?<!\d[a-d]?N)0(?=\p{Lu})|(?<![\p{L}\d.,:/-])0(?=\p{L}{4})/gu, () => 'O'],
  [/(?<=\p{L})0(?=\p{Ll}{2})|(?<=\p{Ll}{2})0(?=\p{Ll})/gu, () => 'o'],
  [/(?<=\p{Ll}{2})6(?=\p{Ll}{2})/gu, () => 'ó'],
  [/(?<=: {1,3})[01](?=\d\d\.\d \p{Lu}\p{Ll}{3})/gu, (digit) => (digit === '0' ? 'O' : 'I')],
  // Similar glyphs: "disIocation", "CIosed", "lll. st.", "vl'avo", "Dg,:".
  [/(?<=\p{L}\p{Ll})(?<!Ma?c)I(?![\p{Lu}\d])|(?<=\b[A-HJ-NP-Z])I(?=\p{Ll}{2})/gu, () => 'l'],
  [/(?<=\b[Dd])l(?=agn)/g, () => 'i'],
  [/(?<= )(?:lll?|l[VX]|Vlll?)(?=[., ])/g, (numeral) => numeral.replaceAll('l', 'I')],
  [/l'(?=[aou]\p{Ll})/gu, () => 'ľ'],
  [/(?<=\p{L}),(?=:)/gu, () => '.'],
  [/(?<=\p{L}) (?=\.:)/gu, () => ''],
  [/(?<=\bMUD[rR]),(?= \p{Lu}\p{Ll})/gu, () => '.'],
  [/(?<!\p{L})rn(?=\p{Ll})|rn(?=[bp])(?<= \p{Ll}{3,20})/gu, () => 'm'],
];

/** "11. 3. 2026", "2. 5, 2024" and "17 / 11 / 26" become one token. */
const DATE_REPAIRS: Repair[] = [
  // The formats of exported records: "2026-03-16T08:35", "20260316", "16MAR2026".
  [/(?<=\d{4}-\d\d-\d\d)T(?=\d\d:)/g, () => ' '],
  [/\b(20[1-3]\d)(0[1-9]|1[0-2])([0-3]\d)\b/g, (_, year, month, day) => `${year}-${month}-${day}`],
  [/\b(\d\d)([A-Za-z]{3})(20\d\d)\b/g, (_, day, month, year) => `${day} ${month} ${year}`],
  [
    /(?<![\d.,:/-])\d\d? ?([/-]) ?\d\d? ?\1 ?(?:20)?\d\d(?![\d:/-])/g,
    (date) => date.replaceAll(' ', ''),
  ],
  [
    /(?<![\d.,])(\d\d?) ?[.,] ?(\d\d?)(?: ?[.,] ?| )((?:19|20)\d\d)\b/g,
    (_, day, month, year) => `${day}.${month}.${year}`,
  ],
  [
    /\b(\d\d?)\. (\d\d?)\. (\d\d)(?=$| {2}|,| \d\d?:)/gm,
    (_, day, month, year) => `${day}.${month}.${year}`,
  ],
];

/** Returns `text` with uniform typography and, when `isOcrOutput`, without typical OCR damage. */
export function repairText(text: string, isOcrOutput: boolean): string {
  const composed = text
    .normalize('NFC')
    .replace(/[ﬀ-ﬆ]/g, (ligature) => ligature.normalize('NFKC'));
  const uniform = applyRepairs(composed, TYPOGRAPHY_REPAIRS);
  if (!isOcrOutput) return applyRepairs(uniform, DATE_REPAIRS);
  return applyRepairs(flattenLayout(uniform), [
    ...LINE_BREAK_REPAIRS,
    ...OCR_REPAIRS,
    ...DATE_REPAIRS,
  ]);
}
