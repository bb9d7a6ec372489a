import { mapInSlices, type FractionListener } from '@/lib/mapInSlices';
import { addToGroup } from '@shared/collections';
import { ROLES, type Entry } from '@shared/entry';
import { normalizeText } from '@shared/text';
import { createCell, createRow, createTextRow, type Block } from './blocks';
import type { DocumentContext } from './documentContext';
import type { Section } from './paginateSections';

const PROCEDURE_COLUMN = { width: 320 };
const ROLE_COLUMN = { width: 76, isRightAligned: true };
const TOTAL_COLUMN = { width: 60, isRightAligned: true };
const COLUMNS = [PROCEDURE_COLUMN, ...ROLES.map(() => ROLE_COLUMN), TOTAL_COLUMN];

/** Returns the groups by descending size, and then by key. */
function sortGroups(groups: Map<string, Entry[]>): [key: string, entries: Entry[]][] {
  return [...groups].sort(
    ([leftKey, left], [rightKey, right]) =>
      right.length - left.length || (leftKey < rightKey ? -1 : 1),
  );
}

function findCommonSpelling(entries: readonly Entry[]): string {
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) addToGroup(groups, entry.procedure, entry);
  return [...groups].reduce((best, group) => (group[1].length > best[1].length ? group : best))[0];
}

function formatRoleCounts({ formatNumber }: DocumentContext, entries: readonly Entry[]): string[] {
  const roleCounts = ROLES.map((role) => entries.filter((entry) => entry.role === role).length);
  return roleCounts.map((count) => (count === 0 ? '–' : formatNumber(count)));
}

function createProcedureRow(context: DocumentContext, entries: readonly Entry[]): Block {
  return createRow(COLUMNS, [
    createCell(findCommonSpelling(entries), PROCEDURE_COLUMN),
    ...formatRoleCounts(context, entries).map((text) => [text]),
    createCell(context.formatNumber(entries.length), TOTAL_COLUMN, 'strong'),
  ]);
}

/** Counts procedures by role. Spellings that differ only in case, accents or spaces share a row. */
export async function createSummarySection(
  context: DocumentContext,
  onProgress: FractionListener,
): Promise<Section> {
  const { t, entries, roleLabels } = context;
  const groups = new Map<string, Entry[]>();
  await mapInSlices(
    entries,
    (entry) => addToGroup(groups, normalizeText(entry.procedure).replaceAll(' ', ''), entry),
    (fraction) => onProgress(fraction / 2),
  );
  const rows = await mapInSlices(
    sortGroups(groups),
    ([, group]) => createProcedureRow(context, group),
    (fraction) => onProgress((1 + fraction) / 2),
  );
  const totalLabel = t('dataExport.pdf.total');
  const headings = [t('dataExport.columns.procedure'), ...Object.values(roleLabels), totalLabel];
  const totalTexts = [
    totalLabel,
    ...formatRoleCounts(context, entries),
    context.formatNumber(entries.length),
  ];
  return {
    title: t('dataExport.pdf.summary'),
    headerRow: createTextRow(COLUMNS, headings, 'label', 'ruled'),
    blocks: rows.length > 0 ? [...rows, createTextRow(COLUMNS, totalTexts, 'strong', 'total')] : [],
  };
}
