import Papa, { type ParseConfig, type Parser, type ParseStepResult } from 'papaparse';
import { unescapeCsvText } from '@/lib/export/csvFormat';
import { SLICE_DURATION_MS } from '@/lib/mapInSlices';
import { waitForDelay } from '@/lib/waitForDelay';
import { SHORT_NOTICE } from '@shared/notice';
import { countKnownHeadings } from '../columns/headings';
import { ImportFileError } from '../ImportFileError';
import { MAX_RAW_ROW_COUNT } from '../limits';
import type { SheetRow, Workbook } from '../types';
import { DATE_EPOCH_1900, normalizeCell } from './cells';

const DELIMITERS = [';', '\t', ',', '|'];
const SAMPLE_LENGTH = 50_000;
const SAMPLE_ROW_COUNT = 100;

/** The height of an Excel sheet. It bounds a file of empty rows. */
const MAX_ROW_NUMBER = 1_048_576;

/** Excel hides this first line, so it has no row number. */
const DELIMITER_DIRECTIVE = /^"?sep=(.)"?[;,\t]*(?:\r\n|\r|\n)/i;

/** Papa's own guess needs rows of equal length, which title rows and decimal commas defeat. */
function detectDelimiter(sample: string): string | undefined {
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(sample, { delimiter, preview: SAMPLE_ROW_COUNT }).data;
    const splitRows = rows.filter((cells) => cells.length > 1);
    const headingCount = Math.max(0, ...splitRows.map(countKnownHeadings));
    return { delimiter, headingCount, rowCount: splitRows.length };
  });
  return candidates.sort(
    (left, right) => right.headingCount - left.headingCount || right.rowCount - left.rowCount,
  )[0]?.delimiter;
}

/** Splitting at `\n` also reads CRLF and mixed line endings, because cells are trimmed. */
function detectNewline(sample: string): '\r' | '\n' {
  return Papa.parse(sample, { preview: 1 }).meta.linebreak === '\r' ? '\r' : '\n';
}

/** Papa keeps the quotes of a value that follows a space, as in `a, "b"`. */
function removePaddedQuotes(cell: string): string {
  return /^ +"(.*)"\s*$/.exec(cell)?.[1]?.replaceAll('""', '"') ?? cell;
}

function hasExportNotice(text: string): boolean {
  return Object.values(SHORT_NOTICE).some(({ body }) => text.includes(body));
}

/** Calls `visitRow` for each row of `text`, and yields to the event loop regularly. */
async function visitRows(
  text: string,
  config: Pick<ParseConfig, 'delimiter' | 'newline'>,
  visitRow: (result: ParseStepResult<string[]>) => void,
): Promise<void> {
  const pausedParsers: Parser[] = [];
  let sliceStartTime = performance.now();
  Papa.parse<string[]>(text, {
    ...config,
    // Fast mode splits the whole text before the first step, and so before any limit applies.
    fastMode: false,
    step(result, parser) {
      visitRow(result);
      if (performance.now() - sliceStartTime < SLICE_DURATION_MS) return;
      parser.pause();
      pausedParsers.push(parser);
    },
  });
  while (pausedParsers.length > 0) {
    await waitForDelay(0);
    sliceStartTime = performance.now();
    pausedParsers.pop()?.resume();
  }
}

export async function readCsv(fileText: string, assertActive?: () => void): Promise<Workbook> {
  const directive = DELIMITER_DIRECTIVE.exec(fileText);
  const text = fileText.slice(directive?.[0].length);
  const sample = text.slice(0, SAMPLE_LENGTH);
  const delimiter = directive?.[1] ?? detectDelimiter(sample);
  const isVerbatim = hasExportNotice(text);
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  await visitRows(text, { delimiter, newline: detectNewline(sample) }, ({ data, errors }) => {
    assertActive?.();
    rowNumber++;
    if (errors.length > 0) throw new ImportFileError('invalid_quotes', { rowNumber });
    const cells = data.map((cell) =>
      unescapeCsvText(isVerbatim ? cell.trim() : normalizeCell(removePaddedQuotes(cell))),
    );
    if (cells.some(Boolean)) rows.push({ rowNumber, cells });
    if (rows.length > MAX_RAW_ROW_COUNT || rowNumber > MAX_ROW_NUMBER + 1) {
      throw new ImportFileError('too_many_rows');
    }
  });
  return { sheets: [{ name: '', rows }], dateEpoch: DATE_EPOCH_1900, isVerbatim };
}
