import { repairDigits } from '@shared/text';
import { applyRepairs, COLUMN_GAP, insertWords, type Repair } from './repairs';

const ICD_CODE = /^[OI]\d\d(?:\.\d{1,2})?\.?$/;

/** An ICD code, a Roman month and the "l." of a side are not misread digits. */
function repairNumber(run: string): string {
  const hasOwnLetters = ICD_CODE.test(run) || /^\d+\.l\.?$|\.I+\./.test(run);
  return /\d/.test(run) && !hasOwnLetters ? repairDigits(run) : run;
}

/** "V ý k o n", or "D o b a   3 4   m i n" with its wider gaps between words. */
function removeLetterSpacing(run: string): string {
  const isSpaced = /\p{L} (?:[\p{L}.] ){2}[\p{L}:]|\p{Lu} \p{Ll} \p{Ll}|\d \d [.:/] \d/u.test(run);
  return isSpaced ? run.replace(/ +/g, (gap) => (gap.length > 1 ? ' ' : '')) : run;
}

const OCR_REPAIRS: Repair[] = [
  // One digit in each box of a form: "2 7 0 1 2 0 2 6", "0 7 0".
  [
    /(?<![\d.,] {0,3})(?:\d {1,8}){4}2 {1,3}0(?: {1,3}\d){2}(?!\d)/g,
    (run) => run.replaceAll(' ', '').replace(/(..)(..)/, '$1.$2.'),
  ],
  [
    insertWords(
      /(?<=<minuteUnit>[.):]{0,2} {1,9})\d {1,3}\d {1,3}\d(?!\d)|(?<= )[01] {1,3}\d {1,3}\d(?= {1,6}<minuteUnit>)/g,
    ),
    (run) => run.replaceAll(' ', ''),
  ],
  [
    /(?<![\d.,] {0,3})([0-3]) (\d) {1,3}([01]) (\d) {1,3}(2) (\d)(?! {0,3}\d\b|\d)/g,
    (run) => run.replaceAll(' ', '').replace(/(..)(..)/, '$1.$2.'),
  ],
  [/(?<!\S)\S(?: {1,3}\S:?(?!\S)){2,120}/g, removeLetterSpacing],
  // Dot leaders, rules and emphasis.
  [
    /\.(?:[, ]{0,2}\.){2,80}|\.\.(?= ?:)|(?<=\p{Lu})\.\.|(?<=\p{Ll})\.\.(?=\d)|_{2,}|[-=]{3,}|\*{2,}/gu,
    () => COLUMN_GAP,
  ],
  // The line on which a value is written: "_8.05_", "..23.25..". Inside a word, a column's name.
  [/(?<=[\p{L}\d])_(?=\p{L})/gu, () => ' '],
  [/_|(?<=^| )\.\.(?=\S)|(?<=\d)\.\.(?= |$)/gm, () => ''],
  // The frame of a stamp.
  [/^ {0,40}[/\\] (.{3,60}) [/\\]$/gm, (_, line = '') => line],
  // A handwritten signature.
  [/(?<!\S)\S{0,8}~~\S{0,8}(?!\S)/g, () => ''],
  [/\b0(?=[FN] |'[A-Z][a-z])/g, () => 'O'],
  // A DICOM name: "NOVAK^JAN^MUDr.".
  [
    /(?<!\p{L})([\p{L}-]{2,30})\^(\p{L}{1,20})(?:\^{1,3}(\p{L}{2,4})\.?)?/gu,
    (_, surname, givenName, title = '') => `${title} ${givenName} ${surname}`.trim(),
  ],
  [/(?<=\p{L}{3}:)(?=[\dOl][\dOl.])/gu, () => ' '],
  // Lost spaces: "DrPell", "MUDr.JanaMalá", "start13:48".
  [
    insertWords(
      /(?<=\b<title>)(?=\p{Lu}[\p{Ll}.])(?!<degreeSuffix>\b)|(?<=\p{Ll}{2})(?=\d\d?[:./]\d\d?[\d./])/gu,
    ),
    () => ' ',
  ],
  [
    insertWords(/(?<=<doctorTitle>\.? ?\p{Lu}\p{Ll}{2,12})(?<!<surnamePrefix>)(?=\p{Lu}\p{Ll})/gu),
    () => ' ',
  ],
  // A Roman month: "8.V11.2026".
  [
    /(?<=\d\. ?)(?:[1l][VX]|[VX][1lI]{1,3})(?=\. ?(?:2[0O])?\d\d)/g,
    (month) => month.replace(/[1l]/g, 'I'),
  ],
  // The letter of an ICD code: "l63.4".
  [/(?<= )l(?=\d\d\.\d\d? \p{L}{4})/gu, () => 'I'],
  // Letters read for digits: "2O26", "l5".
  [/(?:(?<![\p{L}\d.:/])|(?<=\p{Ll}{2}\.))[\dOolI][\dOolI.:/]{1,18}(?![\p{L}\d])/gu, repairNumber],
  [
    insertWords(
      /(?<![\p{L}\d])(?:[\dSB]{1,2}:[\dSB]{2}|[\dSB]{1,2}([./])[\dSB]{1,2}\1(?:20)?2[\dSB]|[\dSB]{2,3}(?= ?<minuteUnit>))(?![\dSB])/gu,
    ),
    repairDigits,
  ],
  [insertWords(/(?<=\d)[Ol](?= ?<minuteUnit>)/g), repairDigits],
  [/(?<=\b[A-Z]\d\d\.\d?)O\b|(?<=\b[A-Z]\d)O(?=\.\d)/g, () => '0'],
  // Digits read for letters: "k1inika", "Hospita1", "1.dx.", "0peratér".
  [/(?<=\p{L}[cčdmnrsštzž])1(?=[cčdkmnrsštvzž])/gu, () => 'i'],
  [/(?<=\p{L})1(?=\p{Ll}{2})|(?<=\p{Ll}{2})1(?=\p{Ll})|(?<=\p{L}{3}[aeil])1\b/gu, () => 'l'],
  [insertWords(/\b[1I](?=\. ?<side>\b)/g), () => 'l'],
  [/(?<=\p{L}\p{Ll})11(?=\p{Ll})/gu, () => 'll'],
  [/(?<=\p{Lu})l(?=\p{Lu}{2})|(?<=\p{Lu}{3})1(?=\p{Lu}{2})/gu, () => 'I'],
  [/(?<=\p{Lu})(?<!\d[a-d]?N)0(?=\p{Lu})|(?<![\p{L}\d.,:/-])0(?=\p{L}{4})/gu, () => 'O'],
  [/(?<=\p{L})0(?=\p{Ll}{2})|(?<=\p{Ll}{2})0(?=\p{Ll})/gu, () => 'o'],
  [/(?<=^| {2})5(?=[ut]\p{Ll}{3})/gmu, () => 'S'],
  [/(?<=\p{Lu}{4})0\b/gu, () => 'O'],
  [/(?<=: {1,3})[01](?=\d\d\.\d \p{Lu}\p{Ll}{3})/gu, (digit) => (digit === '0' ? 'O' : 'I')],
  // Similar glyphs: "disIocation", "CIosed", "lll. st.", "vl'avo", "Dg,:".
  [
    insertWords(
      /(?<=\p{L}\p{Ll})(?<!<surnamePrefix>)I(?![\p{Lu}\d])|(?<=\b[A-HJ-NP-Z])I(?=\p{Ll}{2})/gu,
    ),
    () => 'l',
  ],
  [/(?<![\p{L}'])l(?=[nms][bcdfgjptv]\p{Ll}{3})|(?<=\d\. )l(?=\. 20\d\d)/gu, () => 'I'],
  [/(?<= )(?:lll?|l[VX]|Vlll?)(?=[., ])/g, (numeral) => numeral.replaceAll('l', 'I')],
  [/(?:l|(?<=\p{Ll})1)'(?=[aou]\p{Ll}|(?<=\p{Ll}..)a\b)/gu, () => 'ľ'],
  [/(?<=\p{L}),(?=:)/gu, () => '.'],
  [insertWords(/(?<=\b<medicalTitle>),(?= \p{Lu}\p{Ll})/gu), () => '.'],
  [/(?<!\p{L})rn(?=\p{Ll})|rn(?=[bp])(?<= \p{Ll}{3,20})/gu, () => 'm'],
];

/** For a page on which OCR lost many spaces: "Výkon:CystoskopieDélka:8min". */
const SPACING_REPAIRS: Repair[] = [
  [
    insertWords(
      /(?<=\p{Ll}{2}[,.]?)(?<!\b<surnamePrefix>)(?=\p{Lu})|(?<=\p{L},)(?=\p{L})|(?<=\p{Ll}{3})(?=\d)/gu,
    ),
    () => ' ',
  ],
];

const MIN_LOST_SPACE_COUNT = 4;

function hasLostSpaces(text: string): boolean {
  return (text.match(/\p{L}[,:]\p{L}/gu)?.length ?? 0) >= MIN_LOST_SPACE_COUNT;
}

export function repairOcrDamage(text: string): string {
  const repaired = applyRepairs(text, OCR_REPAIRS);
  return hasLostSpaces(repaired) ? applyRepairs(repaired, SPACING_REPAIRS) : repaired;
}
