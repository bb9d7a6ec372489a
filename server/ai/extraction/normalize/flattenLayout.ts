import { applyRepairs, COLUMN_GAP, type Repair } from './repairs';

const CHECKBOX = /(\[[ xX✓✔_]?\]|\([ xX]\)|[☐□☒☑⊠■])/;
const CHECKED_BOX = /[xX✓✔☒☑⊠■]/;
const OPTION_END = / {2}|$/;
const CSV_HEADER_AND_ROW =
  /^(?:"?\p{L}[\p{L}\d_ ]{0,30}"?,){3,12}"?\p{L}[\p{L}\d_ ]{0,30}"?\n.{1,400}$/gmu;
/** A comma outside quotation marks. */
const CSV_SEPARATOR = /,(?=(?:[^"]*"[^"]*")*[^"]*$)/;
const MIN_RECORD_FIELD_COUNT = 4;

/** "DG_TEXT", "procedureName" and "ASIST1" become separate words. */
function splitIdentifier(identifier: string): string {
  return identifier.replace(/_|(?<=\p{Ll}{2})(?=\p{Lu}\p{Ll})|(?<=\p{L}{4})(?=\d$)/gu, ' ');
}

const MARKUP_REPAIRS: Repair[] = [
  // Longer than any placeholder, or not in ASCII capitals.
  [/^\[(?![A-Z]{2,7}\])(\p{L}[\p{L} ]{2,30})\]:?/gmu, (_, label) => `${label}:`],
  [/^> /gm, () => ''],
  [/^"(.{1,40}";".{0,400})"$/gm, (_, fields = '') => fields.replaceAll('";"', COLUMN_GAP)],
  [/(?<=[^\s:]) [•·] /g, () => COLUMN_GAP],
  [/(?<=^\p{Lu}[\p{L} ]{2,40})\?(?= |$)/gmu, () => ':'],
  [/<(\w{2,40})>([^<\n]{0,300})<\/\1>/g, (_, key, value) => `${key}: ${value}${COLUMN_GAP}`],
  [
    /"([\p{L}\d_ ]{2,40})": ?(?:"([^"\n]{0,300})",?)?/gu,
    (_, key, value = '') => `${COLUMN_GAP}${key}: ${value}`,
  ],
  [/(?<=^\p{L}[\p{L}\d_]{1,40}=.{1,200}[^\s;]) (?=\p{L}[\p{L}\d_]{1,40}=)/gmu, () => COLUMN_GAP],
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

/** Turns a comma-separated header and a row of as many values into a table. */
function splitCsvRows(text: string): string {
  return text.replace(CSV_HEADER_AND_ROW, (rows) => {
    const cells = rows.split('\n').map((row) => row.split(CSV_SEPARATOR));
    if (cells[0]?.length !== cells[1]?.length) return rows;
    return cells.map((row) => row.join(COLUMN_GAP).replaceAll('"', '')).join('\n');
  });
}

/** Rewrites checkboxes, database exports and markup as plain labels and values. */
export function flattenLayout(text: string): string {
  return applyRepairs(splitCsvRows(text), MARKUP_REPAIRS)
    .split('\n')
    .flatMap(resolveCheckboxes)
    .map(splitRecord)
    .join('\n');
}
