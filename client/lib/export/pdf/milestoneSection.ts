import type { CountedMilestone } from '@/lib/db';
import { ROLES } from '@shared/entry';
import { calculatePercentage } from '@shared/progress';
import { createCell, createRow, createTextRow, type Block } from './blocks';
import type { DocumentContext } from './documentContext';
import type { Section } from './paginateSections';
import { LINE_HEIGHT } from './stylesheet';

const NAME_COLUMN = { width: 304 };
const COUNT_COLUMN = { width: 66, isRightAligned: true };
const PROGRESS_COLUMN = { width: 116, isRightAligned: true };
const COLUMNS = [
  NAME_COLUMN,
  COUNT_COLUMN,
  COUNT_COLUMN,
  COUNT_COLUMN,
  COUNT_COLUMN,
  PROGRESS_COLUMN,
];
const BAR_WIDTH = 54;

function renderBar(percentage: number): string {
  return (
    `<svg class="bar" width="${BAR_WIDTH}" height="${LINE_HEIGHT}">` +
    `<rect y="4" width="100%" height="6" fill="#ccc"/><rect y="4" width="${percentage}%" height="6"/></svg>`
  );
}

function describeMilestone(
  { t, roleLabels, formatDate }: DocumentContext,
  { type, roles, dueDate }: CountedMilestone,
): string {
  const details = [
    t(`common.milestoneTypes.${type}`),
    roles.length < ROLES.length && roles.map((role) => roleLabels[role]).join(', '),
    dueDate &&
      t('dataExport.pdf.milestones.dueDate', { date: formatDate(dueDate) }).replaceAll(
        ' ',
        '\u00a0',
      ),
  ];
  return details.filter(Boolean).join(' · ');
}

function createMilestoneRow(context: DocumentContext, milestone: CountedMilestone): Block {
  const { name, initialCount, count, targetCount } = milestone;
  const percentage = calculatePercentage(count, targetCount);
  return createRow(COLUMNS, [
    [
      ...createCell(name, NAME_COLUMN),
      ...createCell(describeMilestone(context, milestone), NAME_COLUMN, 'detail'),
    ],
    [initialCount === 0 ? '–' : context.formatNumber(initialCount)],
    [context.formatNumber(count - initialCount)],
    createCell(context.formatNumber(count), COUNT_COLUMN, 'strong'),
    [context.formatNumber(targetCount)],
    [context.formatPercentage(percentage) + renderBar(percentage)],
  ]);
}

/** With a milestone filter, only that milestone is shown. */
export function createMilestoneSection(context: DocumentContext): Section {
  const { t, milestones, filter } = context;
  const headings = [
    t('dataExport.pdf.milestones.name'),
    t('dataExport.pdf.milestones.initialCount'),
    t('dataExport.pdf.milestones.loggedCount'),
    t('dataExport.pdf.total'),
    t('dataExport.pdf.milestones.target'),
    t('dataExport.pdf.milestones.progress'),
  ];
  return {
    title: t('dataExport.pdf.milestones.title'),
    description: t('dataExport.pdf.milestones.description'),
    headerRow: createTextRow(COLUMNS, headings, 'label', 'ruled'),
    blocks: milestones
      .filter(({ id }) => !filter.milestoneId || id === filter.milestoneId)
      .map((milestone) => createMilestoneRow(context, milestone)),
  };
}
