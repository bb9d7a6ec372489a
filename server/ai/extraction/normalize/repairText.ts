type Repair = [pattern: RegExp, replace: (match: string, ...groups: string[]) => string];

const COLUMN_GAP = '   ';
const ICD_CODE = /^[OI]\d\d(?:\.\d{1,2})?\.?$/;

function repairDigits(run: string): string {
  if (!/\d/.test(run) || ICD_CODE.test(run) || /^\d+\.?l\.?$|\.I+\./.test(run)) return run;
  return run.replace(/[Oo]/g, '0').replace(/[lI]/g, '1');
}

const TYPOGRAPHY_REPAIRS: Repair[] = [
  [/\r\n?|[\f\v\u2028\u2029]/g, () => '\n'],
  [/[\t|│¦]/g, () => COLUMN_GAP],
  [/[^\S\n]/g, () => ' '],
  [/(?!\n)\p{C}/gu, () => ''],
  [/[‘’´`]/g, () => "'"],
  [/[‐‑‒–—−]/g, () => '-'],
  [/\(s\)|(?<=\p{L}l)\/a\b/giu, () => ''],
  [/(?<=\d)h(?=\d)/g, () => ' h '],
];

const OCR_REPAIRS: Repair[] = [
  // Letter spacing: "V ý k o n".
  [/(?<!\S)(?:[\p{L}.] ){3,40}[\p{L}.:]:?(?!\S)/gu, (word) => word.replaceAll(' ', '')],
  // Dot leaders, rules and emphasis.
  [/\.{3,}|_{2,}|[-=]{3,}|\*{2,}/g, () => COLUMN_GAP],
  [/(?<=\p{Ll}{2})-\n {0,40}(?=\p{Ll}{2})/gu, () => ''],
  // Letters read for digits: "2O26", "l5".
  [/(?<![\p{L}\d.:/])[\dOolI][\dOolI.:/]{1,18}(?![\p{L}\d])/gu, repairDigits],
  [/(?<=\b[A-Z]\d\d\.\d?)O\b/g, () => '0'],
  // Digits read for letters: "k1inika", "Hospita1", "1.dx.", "0peratér".
  [/(?<=\p{L})1(?=\p{Ll}{2})|(?<=\p{Ll}{2})1(?=\p{Ll})|(?<=\p{L}{3}[ael])1\b/gu, () => 'l'],
  [/\b[1I](?=\. ?(?:dx|sin)\b)/g, () => 'l'],
  [/(?<=\p{Lu})0(?=\p{Lu})|(?<![\p{L}\d.,:/-])0(?=\p{L}{4})/gu, () => 'O'],
  [/(?<=\p{L})0(?=\p{Ll}{2})|(?<=\p{Ll}{2})0(?=\p{Ll})/gu, () => 'o'],
  [/(?<!\p{L})rn(?=\p{Ll})/gu, () => 'm'],
];

/** "11. 3. 2026" and "2. 5, 2024" become one token. */
const DATE_REPAIRS: Repair[] = [
  [
    /(?<![\d.,])(\d\d?) ?[.,] ?(\d\d?)(?: ?[.,] ?| )((?:19|20)\d\d)\b/g,
    (_, day, month, year) => `${day}.${month}.${year}`,
  ],
  [
    /\b(\d\d?)\. (\d\d?)\. (\d\d)(?=$| {2}|,)/gm,
    (_, day, month, year) => `${day}.${month}.${year}`,
  ],
];

/** Returns `text` with uniform typography and, when `isOcrOutput`, without typical OCR damage. */
export function repairText(text: string, isOcrOutput: boolean): string {
  return [...TYPOGRAPHY_REPAIRS, ...(isOcrOutput ? OCR_REPAIRS : []), ...DATE_REPAIRS].reduce(
    (repaired, [pattern, replace]) => repaired.replace(pattern, replace),
    text.normalize('NFC').replace(/[ﬀ-ﬆ]/g, (ligature) => ligature.normalize('NFKC')),
  );
}
