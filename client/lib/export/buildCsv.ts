import Papa from 'papaparse';
import { i18n } from '@/lib/i18n';
import { mapInSlices, type FractionListener } from '@/lib/mapInSlices';
import type { Entry } from '@shared/entry';
import { formatShortNotice } from '@shared/notice';
import type { Locale } from '@shared/profile';
import { CSV_FIELDS, escapeCsvText } from './csvFormat';
import { getRoleLabels } from './roleLabels';

// Excel reads UTF-8 only after a byte order mark, and ignores the mark when a `sep=` line follows.
// The delimiter must therefore be the list separator of the reader's region.
const BYTE_ORDER_MARK = '\ufeff';
const DELIMITERS: Record<Locale, string> = { sk: ';', cs: ';', en: ',' };

export async function buildCsv(
  entries: readonly Entry[],
  locale: Locale,
  onProgress: FractionListener,
): Promise<string> {
  const t = i18n.getFixedT(locale);
  const roleLabels = getRoleLabels(t);

  function formatRow(cells: string[]): string {
    return `${Papa.unparse([cells], { delimiter: DELIMITERS[locale], quotes: true })}\r\n`;
  }

  function formatCell(entry: Entry, field: (typeof CSV_FIELDS)[number]): string {
    if (field === 'role') return roleLabels[entry.role];
    if (field === 'date' || field === 'durationMin') return String(entry[field] ?? '');
    return escapeCsvText(entry[field] ?? '');
  }

  // The notice heads an empty last column, where it disturbs neither sorting nor row counts.
  const headings = CSV_FIELDS.map((field) => t(`dataExport.columns.${field}`));
  const rows = await mapInSlices(
    entries,
    (entry) => formatRow([...CSV_FIELDS.map((field) => formatCell(entry, field)), '']),
    onProgress,
  );
  return BYTE_ORDER_MARK + formatRow([...headings, formatShortNotice(locale)]) + rows.join('');
}
