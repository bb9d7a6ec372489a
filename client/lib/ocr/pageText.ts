import { normalizeSpacing } from '@shared/text';
import { hasColumnGap, type PageLayout } from './pageLayout';
import type { TextRow } from './rows';

const COLUMN_GAP = '    ';

// Distances in text heights.
const MIN_INDENT = 4;
const MIN_PARAGRAPH_DISTANCE = 2.9;

/** Returns the lower quartile of the rows' left edges. The minimum can be a speck beside the sheet. */
function estimateMargin(rows: TextRow[]): number {
  const edges = rows.map(({ left }) => left).sort((first, second) => first - second);
  return edges[Math.floor((edges.length - 1) / 4)] ?? 0;
}

function formatRow({ words }: TextRow, textHeight: number): string {
  return words
    .map((word, index) => {
      const previous = words[index - 1];
      if (!previous) return word.text;
      return (hasColumnGap(previous, word, textHeight) ? COLUMN_GAP : ' ') + word.text;
    })
    .join('');
}

/**
 * Returns the text of a page in reading order, one printed row per line. A gap between columns
 * and a deep indent become four spaces, and a gap between paragraphs an empty line.
 */
export function rebuildPageText({ rows, textHeight }: PageLayout): string {
  const margin = estimateMargin(rows);
  const lines = rows.map((row, index) => {
    const distance = row.centerY - (rows[index - 1] ?? row).centerY;
    const separator = distance >= MIN_PARAGRAPH_DISTANCE * textHeight ? '\n' : '';
    const indent = row.left - margin >= MIN_INDENT * textHeight ? COLUMN_GAP : '';
    return separator + indent + formatRow(row, textHeight);
  });
  return normalizeSpacing(lines.join('\n'));
}
