import { parseMonthName } from '@shared/date';
import { isBareLabel } from './separateColumns';

/** "4.", "(4)", "04", "B4" or "5.4", with the first word after it. */
const FIELD_NUMBER =
  /(?<!\S)([([]?)([A-HQ]|\d\.|)(\d\d?)([.)\]] {0,3}| {1,3})(?=(\p{L}[\p{L}-]{1,24}))/gu;
const MIN_NUMBERED_LABEL_COUNT = 4;
const SOAP_SECTION = /^ {0,4}([SOAPZ])(?:[:/)] ?| [-:] | {2,})/gm;
const MIN_SOAP_SECTION_COUNT = 3;
const PAGE_MARKS = [
  /\b(?:page|strana|str\.?|list|p\.) ?\d\d? ?(?:\/|of|ze?) ?\d\d?\b/i,
  /^\W{0,40}(?:(?:page|strana|str\.) ?\d|- ?\d ?-|\d ?\/ ?\d|continued\b.*|pokračov[aá]n.*)\W{0,40}$/i,
  /\bP\. ?0\d\d?\b|\] ?\S{0,40} {3,40}\d\/\d$/,
];
/** A blank line, or the patient's name and number at the top of a page. */
const RUNNING_HEADER = /^(?:[\s,/.()-]|\[[A-Z]+\])*$/;

/** Removes the numbers of a form's fields, so that each label starts its cell: "4. Operation". */
function removeFieldNumbers(text: string): string {
  const matches = Array.from(text.matchAll(FIELD_NUMBER));
  const getStyle = ([, opening, section = '', , closing = '']: string[]): string =>
    `${opening}${section.length}${closing.trim()}`;
  const labelled = matches.filter(([, , , , , word = '']) => isBareLabel(word));
  const numbersByStyle = new Map<string, Set<string>>();
  for (const match of labelled) {
    const style = getStyle(match);
    numbersByStyle.set(
      style,
      (numbersByStyle.get(style) ?? new Set()).add(`${match[2]}${match[3]}`),
    );
  }
  const getCode = (match: string[], step: number): string =>
    `${getStyle(match)} ${match[2]}${Number(match[3]) + step}`;
  const codes = new Set(matches.map((match) => getCode(match, 0)));
  const isNumberedForm = (match: string[]): boolean =>
    (numbersByStyle.get(getStyle(match))?.size ?? 0) >= MIN_NUMBERED_LABEL_COUNT;
  let matchIndex = 0;
  let previousNumber = 0;
  return text.replace(FIELD_NUMBER, (number) => {
    const match = matches[matchIndex++];
    if (!match || !isNumberedForm(match)) return number;
    const word = match[5] ?? '';
    const isCapitalized = /^\p{Lu}/u.test(word);
    const preceding = text.slice(Math.max(0, match.index - 2), match.index);
    const startsCell = /(?:^|\n ?| {2})$/.test(preceding);
    const clues = [
      isBareLabel(word),
      isCapitalized,
      startsCell,
      codes.has(getCode(match, -1)),
      codes.has(getCode(match, 1)),
    ];
    if (
      clues.filter(Boolean).length < 3 ||
      (preceding === ': ' && !isBareLabel(word)) ||
      parseMonthName(word.toLowerCase()) !== null
    )
      return number;
    // A number out of sequence is in a second column.
    const isInSequence = Number(match[3]) - previousNumber <= 2;
    previousNumber = Number(match[3]);
    return startsCell || !isInSequence ? '' : '\n';
  });
}

/** Removes the page numbers and fax lines that interrupt a sentence or a value. */
function removePageBreaks(text: string): string {
  const lines: string[] = [];
  let pending: string[] = [];
  const isPageMark = (line: string): boolean => PAGE_MARKS.some((mark) => mark.test(line));
  for (const line of text.split('\n')) {
    if (isPageMark(line) || RUNNING_HEADER.test(line)) {
      pending.push(line);
      continue;
    }
    const isInterrupted =
      lines.length > 1 &&
      /[\p{L},]$/u.test(lines.at(-1) ?? '') &&
      !/^\p{Lu}[^:]{0,30}:/u.test(line);
    if (pending.length > 0 && !(isInterrupted && pending.some(isPageMark)))
      lines.push(pending.join('\n'));
    lines.push(line);
    pending = [];
  }
  return [...lines, ...pending].join('\n');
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
  return labelAssessment(removeFieldNumbers(removePageBreaks(text)));
}
