import { removeFieldNumbers } from './removeFieldNumbers';

const SOAP_SECTION = /^ {0,4}([SOAPZ])(?:[:/)] ?| [-:] | {2,})/gm;
const MIN_SOAP_SECTION_COUNT = 3;
const PAGE_MARKS = [
  /\b(?:page|strana|str\.?|list|p\.) ?\d\d? ?(?:\/|of|ze?) ?\d\d?\b/i,
  /^\W{0,40}(?:(?:page|strana|str\.) ?\d|- ?\d ?-|\d ?\/ ?\d|continued\b.*|pokračov[aá]n.*)\W{0,40}$/i,
  /\bP\. ?0\d\d?\b|\] ?\S{0,40} {3,40}\d\/\d$/,
];
/** A blank line, or the patient's name and number at the top of a page. */
const RUNNING_HEADER = /^(?:[\s,/.()-]|\[[A-Z]+\])*$/;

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
