import escapeHtml from 'escape-html';

const CELL_SEPARATOR = /\s*\|\s*| {3,}/;
const LETTER_SPACED_TEXT = /^(\S {1,3}){4}/;
const LEADING_LABEL = /^([^:\d]{1,32}:)(?= |$)/;
const MAX_HEADING_LENGTH = 48;

/** Styles for the markup of `formatReportHtml`. */
export const REPORT_CSS = `
  p { margin: 0 0 0.3em; min-height: 0.6em; white-space: pre-wrap; }
  h1 { margin: 0 0 0.3em; font-size: 1.3em; white-space: pre-wrap; }
  hr { margin: 0.8em 0; border: 0; border-top: 2px solid #666; }
  .columns, .table { display: grid; grid-auto-flow: column; grid-auto-columns: 1fr; }
  .columns { column-gap: 2em; }
  .columns p { white-space: pre; }
  .table p { margin: 0; padding: 0.3em 0.8em; border: 1px solid #777; }
`;

function formatParagraph(text: string): string {
  return `<p>${escapeHtml(text).replace(LEADING_LABEL, '<b>$1</b>')}</p>`;
}

function formatLine(line: string, lineIndex: number): string {
  if (line === '---') return '<hr>';
  const cells = line.split(CELL_SEPARATOR).filter(Boolean);
  if (cells.length > 1 && !LETTER_SPACED_TEXT.test(line)) {
    const className = line.startsWith('|') ? 'table' : 'columns';
    return `<div class="${className}">${cells.map(formatParagraph).join('')}</div>`;
  }
  const isHeading =
    line.length <= MAX_HEADING_LENGTH && (lineIndex === 0 || /^\p{Lu}+ \p{Lu}+$/u.test(line));
  return isHeading ? `<h1>${escapeHtml(line)}</h1>` : formatParagraph(line);
}

/** Typesets plain report text: wide gaps become columns, `|` a table and `---` a rule. */
export function formatReportHtml(text: string): string {
  return text.split('\n').map(formatLine).join('');
}
