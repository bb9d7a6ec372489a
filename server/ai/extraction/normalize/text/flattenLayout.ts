import { applyRepairs, COLUMN_GAP, type Repair } from './repairs';

const CHECKBOX = /(\[[ xX✓✔_]?\]|\([ xX]\)|[☐□☒☑⊠■])/;
const CHECKED_BOX = /[xX✓✔☒☑⊠■]/;
const OPTION_END = / {2}|$/;
const MIN_RECORD_FIELD_COUNT = 4;

/** "DG_TEXT", "procedureName" and "ASIST1" become separate words. */
function splitIdentifier(identifier: string): string {
  return identifier.replace(/_|(?<=\p{Ll}{2})(?=\p{Lu}\p{Ll})|(?<=\p{L}{4})(?=\d$)/gu, ' ');
}

const MARKUP_REPAIRS: Repair[] = [
  [/(?<=[^\s:]) [•·] /g, () => COLUMN_GAP],
  [/(?<=^\p{Lu}[\p{L} ]{2,40})\?(?= |$)/gmu, () => ':'],
  [
    /(?<=^ ?| {2}|; ?)(\p{L}[\p{L}\d_]{1,40})(?:=|(?=:))/gmu,
    (match, key = '') => splitIdentifier(key) + (match.endsWith('=') ? ': ' : ''),
  ],
  [/^ ?(?:==|##|--|>>)[=#-]{0,40} ?(\p{L}[^=#\n]{1,60}?)[ =#<-]{0,40}$/gmu, (_, text = '') => text],
];

/** Returns `line` with only its checked options, or nothing when no text remains. */
function resolveCheckboxes(line: string): string[] {
  const [prefix = '', ...parts] = line.split(CHECKBOX);
  if (parts.length === 0) return [line];
  const boxes = parts.filter((_, index) => index % 2 === 0);
  const texts = parts.filter((_, index) => index % 2 === 1).map((text) => text.trim());
  // In "Side: left ☐ right ☒", each box follows its option.
  const followsOption = texts.at(-1) === '' && /[^:]$/.test(prefix.trim());
  const labelEnd = followsOption ? prefix.lastIndexOf(':') + 1 : prefix.length;
  if (followsOption) texts.unshift(prefix.slice(labelEnd).trim());
  const label = prefix.slice(0, labelEnd);
  let separator = label.trim() === '' ? '- ' : ' ';
  const options = boxes.map((box, index) => {
    const text = texts[index] ?? '';
    const optionEnd = text.search(OPTION_END);
    const option = CHECKED_BOX.test(box) ? separator + text.slice(0, optionEnd) : '';
    if (option !== '') separator = ', ';
    if (optionEnd < text.length) separator = COLUMN_GAP;
    return option + text.slice(optionEnd);
  });
  const resolved = label + options.join('');
  return resolved.trim() === '' ? [] : [resolved];
}

/** Semicolons separate fields in a CSV row, and in a line where a label or a date field follows one. */
function splitRecord(line: string): string {
  const fields = line.split(';');
  const isRecord =
    !line.includes('; ') || /; [\p{L}. ]{2,30}(?::|\d\d?[./]\d\d?[./]\d{2,4};)/u.test(line);
  return isRecord && fields.length >= MIN_RECORD_FIELD_COUNT ? fields.join(COLUMN_GAP) : line;
}

/** Rewrites checkboxes, database exports and markup as plain labels and values. */
export function flattenLayout(text: string): string {
  return applyRepairs(text, MARKUP_REPAIRS)
    .split('\n')
    .flatMap(resolveCheckboxes)
    .map(splitRecord)
    .join('\n');
}
