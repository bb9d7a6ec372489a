import escapeHtml from 'escape-html';
import { MARK_STITCH_PATH, MARK_TALLY_PATH } from '@/constants/mark';
import { getSpecialtyName } from '@shared/catalog';
import { ROLES } from '@shared/entry';
import type { ExportFilter } from '../types';
import { createBlock, createCell, createRow, type Block } from './blocks';
import type { DocumentContext } from './documentContext';
import type { Section } from './paginateSections';
import { CONTENT_WIDTH, type FontName } from './stylesheet';

const LABEL_COLUMN = { width: 136 };
const VALUE_COLUMN = { width: CONTENT_WIDTH - LABEL_COLUMN.width };

const MARK_SVG = `<svg width="40" height="40" viewBox="0 0 48 48" fill="none" stroke-width="4" stroke-linecap="round">
<path d="${MARK_TALLY_PATH}" stroke="#000"/><path d="${MARK_STITCH_PATH}" stroke="#777"/></svg>`;

function createFieldRow(label: string, value: string | null, fontName?: FontName): Block {
  return createRow(
    [LABEL_COLUMN, VALUE_COLUMN],
    [createCell(label, LABEL_COLUMN, 'detail'), createCell(value, VALUE_COLUMN, fontName)],
  );
}

function describeDates(
  { t, formatDate }: DocumentContext,
  { startDate, endDate }: ExportFilter,
): string | null {
  if (startDate && startDate === endDate) return formatDate(startDate);
  if (startDate && endDate) return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  if (startDate) return t('dataExport.pdf.since', { date: formatDate(startDate) });
  return endDate ? t('dataExport.pdf.until', { date: formatDate(endDate) }) : null;
}

function createFilterRows(context: DocumentContext): Block[] {
  const { t, filter, milestones, roleLabels } = context;
  const descriptions = [
    ['dates', describeDates(context, filter)],
    ['role', filter.roles?.map((role) => roleLabels[role]).join(', ')],
    ['milestone', milestones.find(({ id }) => id === filter.milestoneId)?.name],
  ] as const;
  return descriptions.flatMap(([name, text]) =>
    text ? [createFieldRow(t(`dataExport.pdf.filters.${name}`), text)] : [],
  );
}

function createRoleTotals({ t, entries, roleLabels, formatNumber }: DocumentContext): Block {
  function renderTotal(label: string, count: number): string {
    return `<div><p class="detail">${escapeHtml(label)}</p><p class="count">${formatNumber(count)}</p></div>`;
  }
  const roleTotals = ROLES.map((role) =>
    renderTotal(roleLabels[role], entries.filter((entry) => entry.role === role).length),
  );
  const html = renderTotal(t('dataExport.pdf.total'), entries.length) + roleTotals.join('');
  return createBlock('totals', 80, html);
}

/** A profile field without a value leaves a line to be filled in by hand. */
export function createTitleSection(context: DocumentContext): Section {
  const { t, locale, title, profile, entries, scopeText, isExtract } = context;
  const specialtyName = profile.specialty && getSpecialtyName(profile.specialty, locale);
  const period = { startDate: entries[0]?.date, endDate: entries.at(-1)?.date };
  return {
    blocks: [
      createBlock('title', 88, `<h1>${escapeHtml(title)}</h1>${MARK_SVG}`),
      createFieldRow(t('dataExport.pdf.doctor'), profile.displayName, 'strong'),
      createFieldRow(t('profile.fields.specialty'), specialtyName),
      createFieldRow(t('profile.fields.workplace'), profile.workplace),
      createFieldRow(t('dataExport.pdf.period'), describeDates(context, period) ?? '–'),
      createFieldRow(t('dataExport.pdf.scope'), scopeText, isExtract ? 'strong' : 'body'),
      ...createFilterRows(context),
      createRoleTotals(context),
    ],
  };
}
