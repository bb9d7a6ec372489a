import { normalizeSpacing, normalizeTypography } from '@shared/text';
import { alignBorderedTables } from './alignBorderedTables';
import { flattenLayout } from './flattenLayout';
import { labelAssessment } from './labelAssessment';
import { repairOcrDamage } from './ocrRepairs';
import { removeFieldNumbers } from './removeFieldNumbers';
import { applyRepairs, COLUMN_GAP, insertWords, type Repair } from './repairs';
import { separateColumns } from './separateColumns';

const TYPOGRAPHY_REPAIRS: Repair[] = [
  [
    insertWords(/(?<= )\|(?=\. ?<side>\b)|(?<= \p{Ll}{1,12})\|(?=\p{Ll}{1,12}[ ,.\n])/gu),
    () => 'l',
  ],
  [/[│¦]/g, () => '|'],
  [/\t/g, () => COLUMN_GAP],
  [/[–—→]|--?>/g, () => '-'],
  [/\(s\)|(?<=\p{L}l)\/a\b/giu, () => ''],
  [/(?<=\d)h(?=\d)|(?<=\b\d)H(?=\d\d)/g, () => ' h '],
  [insertWords(/\[(<minuteUnit>)\.?\]/g), (_, unit) => `(${unit})`],
  [/(?<=\d\.\d{2,4})\/(?=\d\d?:\d\d)/g, () => ' '],
  [
    insertWords(/(?<![\d/])(?:(\d) )?([13])\/([24])(?= ?<hourUnit>)/g),
    (_, whole = '0', numerator, denominator) =>
      String(Number(whole) + Number(numerator) / Number(denominator)),
  ],
  [/(?<=\b(?:\d?\d:|[0-2]\d)[0-5]\d)\/(?=(?:\d?\d:|[0-2]\d)[0-5]\d\b)/g, () => ' / '],
];

/** Transcription services deliver notes with commas in place of line breaks. */
const LINE_BREAK_REPAIRS: Repair[] = [
  [/(?<=[:.],\d\d?\.)\n/g, () => ' '],
  [/(?<=^[A-Z][A-Z &()-]{5,60}),(?=[A-Z])|(?<=\.),(?=[b-h]\. )/g, () => '\n'],
  [/: {0,4},/g, () => ':\n'],
  [insertWords(/(?<=[A-Z]{5}) ?, ?(?=1\. )|(?<=<transcribedHeading>),(?=\S)/g), () => ':\n'],
  [
    /(?<=[a-z\d)]\.? {0,2}),(?=\d\d?\. |[A-Z][A-Z ]{5,40}[:,])|(?<=\. {0,2}),(?=[A-Z][A-Za-z ]|\d\d?\. )/g,
    () => '\n',
  ],
];

const WRAP_REPAIRS: Repair[] = [
  [
    /(?<=\p{Ll}{2})-\n {0,40}(?=\p{Ll}{2})(?!.{1,40} {3})|(?<=\p{Lu}{3})-\n(?=\p{Lu}{2})/gu,
    () => '',
  ],
  [/(?<=\p{Ll}{2}-)\n {0,40}(?=\p{Lu}\p{Ll}{1,20}(?![\p{L}:]))/gu, () => ''],
  // A date that wraps after its day or month.
  [/(?<=[ .]\d\d?\.)\n(?=(?:(?:\p{Ll}{3,9}|\p{Lu}{3,9}) |\d\d?\. ?)?20\d\d[ ,.)])/gu, () => ' '],
];

/** "11. 3. 2026", "2. 5, 2024" and "17 / 11 / 26" become one token. */
const DATE_REPAIRS: Repair[] = [
  // "16 March '26"
  [insertWords(/(?<=\d<ordinalSuffix>? [A-Z][A-Za-z]{2,8} )'(?=\d\d\b)/g), () => '20'],
  // The formats of exported records: "2026-03-16T08:35", "20260316", "16MAR2026".
  [/(?<=\d{4}-\d\d-\d\d)T(?=\d\d:)/g, () => ' '],
  [/\b(20[1-3]\d)(0[1-9]|1[0-2])([0-3]\d)\b/g, (_, year, month, day) => `${year}-${month}-${day}`],
  [
    insertWords(
      /(?<=\d\.?)(?=\p{L}{4,9} ?20\d\d\b)(?!<ordinalSuffix>)|(?<=\d\.? ?\p{L}{4,9})(?=20\d\d\b)|(?<=<weekday>)(?=\d)/gu,
    ),
    () => ' ',
  ],
  [/\b(\d\d)([A-Za-z]{3})((?:20)?\d\d)\b/g, (_, day, month, year) => `${day} ${month} ${year}`],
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
  const uniform = applyRepairs(normalizeTypography(text), TYPOGRAPHY_REPAIRS);
  if (!isOcrOutput) return applyRepairs(uniform, DATE_REPAIRS);
  const page = alignBorderedTables(normalizeSpacing(uniform));
  const lines = applyRepairs(flattenLayout(page), LINE_BREAK_REPAIRS);
  const labelled = labelAssessment(removeFieldNumbers(repairOcrDamage(lines)));
  return applyRepairs(separateColumns(labelled), [...WRAP_REPAIRS, ...DATE_REPAIRS]);
}
