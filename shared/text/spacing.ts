const MIN_DOUBLE_SPACED_LINE_COUNT = 4;
/** Below 1, because a letterhead is single-spaced and OCR measures distances inexactly. */
const MIN_DOUBLE_SPACED_SHARE = 0.75;

function isDoubleSpaced(lines: string[], textLineCount: number): boolean {
  const paragraphCount = lines.filter((line, index) => line && !lines[index - 1]).length;
  return (
    textLineCount >= MIN_DOUBLE_SPACED_LINE_COUNT &&
    paragraphCount > MIN_DOUBLE_SPACED_SHARE * textLineCount
  );
}

/** Removes the margins of `text` and, when it is double-spaced, its empty lines. */
export function normalizeSpacing(text: string): string {
  const lines = text.split('\n').map((line) => line.trimEnd());
  const textLines = lines.filter(Boolean);
  const marginWidth = textLines.reduce(
    (width, line) => Math.min(width, line.search(/\S/)),
    Infinity,
  );
  const pageLines = isDoubleSpaced(lines, textLines.length)
    ? textLines
    : lines.slice(lines.findIndex(Boolean), lines.findLastIndex(Boolean) + 1);
  return pageLines.map((line) => line.slice(marginWidth)).join('\n');
}
