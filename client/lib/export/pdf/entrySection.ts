import { mapInSlices, type FractionListener } from '@/lib/mapInSlices';
import type { Entry } from '@shared/entry';
import { calculateSum } from '@shared/statistics';
import { createCell, createParagraph, createRow, type Block, type Cell } from './blocks';
import type { DocumentContext } from './documentContext';
import type { Section } from './paginateSections';
import type { FontName } from './stylesheet';

/** Number; date and duration; procedure and diagnosis; role and operator; supervisor and setting. */
const COLUMNS = [44, 90, 272, 122, 156].map((width) => ({ width }));
const PROCEDURE_COLUMN_INDEX = 2;
/** Notes start in the procedure column and extend over the columns after it. */
const NOTES_COLUMN = {
  width: calculateSum(COLUMNS.slice(PROCEDURE_COLUMN_INDEX), ({ width }) => width),
};

type CellTexts = [text: string, detail?: string | null];

function createCells(texts: CellTexts[], fontName?: FontName): Cell[] {
  return COLUMNS.map((column, index) => {
    const [text = null, detail = null] = texts[index] ?? [];
    return [...createCell(text, column, fontName), ...createCell(detail, column, 'detail')];
  });
}

/** Adds `notes` below the longest of `cells`. Its line breaks are kept, without empty lines. */
function appendNotes(cells: Cell[], notes: string): Cell[] {
  const lineCount = Math.max(...cells.map((lines) => lines.length));
  const noteLines = notes
    .split(/[\r\n]+/)
    .flatMap((text) => createCell(text, NOTES_COLUMN, 'note'));
  return cells.map((lines, index) =>
    index === PROCEDURE_COLUMN_INDEX
      ? [...lines, ...Array<string>(lineCount - lines.length).fill(''), ...noteLines]
      : lines,
  );
}

function createEntryRow(context: DocumentContext, entry: Entry, index: number): Block {
  const { formatDate, formatDuration, roleLabels, includesNotes } = context;
  const cells = createCells([
    [String(index + 1)],
    [formatDate(entry.date), entry.durationMin === null ? null : formatDuration(entry.durationMin)],
    [entry.procedure, entry.diagnosis],
    [roleLabels[entry.role], entry.operatorName],
    [entry.supervisorName ?? '–', entry.setting],
  ]);
  return createRow(COLUMNS, includesNotes && entry.notes ? appendNotes(cells, entry.notes) : cells);
}

export async function createEntrySection(
  context: DocumentContext,
  onProgress: FractionListener,
): Promise<Section> {
  const { t, entries } = context;
  const title = t('dataExport.pdf.list.title');
  if (entries.length === 0)
    return { title, blocks: [createParagraph(t('dataExport.pdf.list.empty'))] };
  const headings: CellTexts[] = [
    [t('dataExport.pdf.list.number')],
    [t('dataExport.columns.date'), t('entry.fields.durationMin')],
    [t('dataExport.columns.procedure'), t('dataExport.columns.diagnosis')],
    [t('dataExport.columns.role'), t('dataExport.columns.operatorName')],
    [t('dataExport.columns.supervisorName'), t('dataExport.columns.setting')],
  ];
  return {
    title,
    headerRow: createRow(COLUMNS, createCells(headings, 'label'), 'ruled'),
    blocks: await mapInSlices(
      entries,
      (entry, index) => createEntryRow(context, entry, index),
      onProgress,
    ),
  };
}
