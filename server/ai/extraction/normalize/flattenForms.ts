import { capitalizeText } from '@shared/text';
import { CELL_GAP } from './repairs';
import { isBareLabel } from './separateColumns';

const FIELD_NUMBER =
  /(?<=^ {0,4}| {2})(?:\d\d?[.)]?|\d\.\d\d?|[A-H]\d\d?\.?) {1,3}(?=(\p{Lu}[^:\n\d]{1,45}?)([:;]| {2}|$))/gmu;
const MIN_NUMBERED_FIELD_COUNT = 4;
const CAPTION = /^\((\p{L}[\p{L} .,/-]{2,40})\)$/u;
const MIN_CAPTION_LINE_COUNT = 3;
const SOAP_SECTION = /^ {0,4}([SOAPZ])(?:[:/)] ?| [-:] | {2,})/gm;
const MIN_SOAP_SECTION_COUNT = 3;

/** Removes the numbers of a form's fields, so that each label starts its cell: "4. Operation". */
function removeFieldNumbers(text: string): string {
  let fieldCount = 0;
  const unnumbered = text.replace(FIELD_NUMBER, (number, label: string, delimiter: string) => {
    if (delimiter === '' && !isBareLabel(label)) return number;
    fieldCount += 1;
    return '';
  });
  return fieldCount >= MIN_NUMBERED_FIELD_COUNT ? unnumbered : text;
}

function parseCaption(cell: string): string {
  return CAPTION.exec(cell)?.[1] ?? cell;
}

/** A caption is in parentheses or, in a row of several, in lower case. */
function isCaptionLine(line: string): boolean {
  const cells = line.trim().split(CELL_GAP);
  return (
    cells.every((cell) => CAPTION.test(cell)) ||
    (cells.length > 1 &&
      !/[\p{Lu}\d]/u.test(line) &&
      cells.filter(isBareLabel).length > cells.length / 2)
  );
}

/** Turns each caption that is printed below its value into a label: "(surgeon)". */
function moveCaptions(text: string): string {
  const lines: string[] = [];
  for (const line of text.split('\n')) {
    const captions = line.trim().split(CELL_GAP).map(parseCaption);
    const above = lines.at(-1)?.trim() ?? '';
    const values = above.split(CELL_GAP);
    const isCaptioned =
      isCaptionLine(line) && captions.length === values.length && /^[^:]+$/.test(above);
    if (isCaptioned)
      lines.splice(
        -1,
        1,
        ...captions.map((caption, index) => `${capitalizeText(caption)}: ${values[index]}`),
      );
    else lines.push(line);
  }
  return lines.join('\n');
}

/** Spells out the assessment of a note with the sections "S", "O", "A" and "P". */
function labelAssessment(text: string): string {
  if ((text.match(SOAP_SECTION)?.length ?? 0) < MIN_SOAP_SECTION_COUNT) return text;
  return text.replace(SOAP_SECTION, (_, initial: string) =>
    'AZ'.includes(initial) ? 'Assessment: ' : `${initial}: `,
  );
}

/** Rewrites the conventions of paper forms as plain labels and values. */
export function flattenForms(text: string): string {
  const hasCaptions =
    text.split('\n').filter(isCaptionLine).length >= MIN_CAPTION_LINE_COUNT &&
    /\p{Lu}\p{Ll}/u.test(text);
  return labelAssessment(removeFieldNumbers(hasCaptions ? moveCaptions(text) : text));
}
