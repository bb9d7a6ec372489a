import escapeHtml from 'escape-html';
import { mapInSlices, type FractionListener } from '@/lib/mapInSlices';
import { toLocalDate } from '@shared/date';
import { formatShortNotice } from '@shared/notice';
import type { LogbookSnapshot } from '../readLogbook';
import {
  createCell,
  createParagraph,
  createRow,
  createSignatureFields,
  joinBlocks,
  type Block,
} from './blocks';
import { createDocumentContext, type DocumentContext, type PdfOptions } from './documentContext';
import { createEntrySection } from './entrySection';
import { createMilestoneSection } from './milestoneSection';
import { paginateSections, type Section } from './paginateSections';
import { CONTENT_HEIGHT, CONTENT_WIDTH, STYLESHEET } from './stylesheet';
import { createSummarySection } from './summarySection';
import { createTitleSection } from './titleSection';

const NAME_COLUMN = { width: CONTENT_WIDTH / 2 };
const TITLE_COLUMN = { ...NAME_COLUMN, isRightAligned: true };
const PAGE_NUMBER_COLUMN = { width: 100, isRightAligned: true };
const NOTICE_COLUMN = { width: CONTENT_WIDTH - PAGE_NUMBER_COLUMN.width };

/** An extract states its scope on every page, since each page is signed separately. */
function createPageHeader(context: DocumentContext): Block {
  const { t, profile, title, isExtract, scopeText, formatDate, now } = context;
  const issueText = t('dataExport.pdf.issuedOn', { date: formatDate(toLocalDate(now)) });
  const nameCell = profile.displayName
    ? createCell(profile.displayName, NAME_COLUMN, 'strong')
    : createCell(`${t('dataExport.pdf.doctor')}:`, NAME_COLUMN, 'detail');
  const titleCell = [
    ...createCell(`${title} · ${issueText}`, TITLE_COLUMN, 'detail'),
    ...createCell(isExtract ? scopeText : null, TITLE_COLUMN, 'label'),
  ];
  return createRow([NAME_COLUMN, TITLE_COLUMN], [nameCell, titleCell]);
}

/** `pageLabel` is never wrapped, so the height does not depend on it. */
function createPageFooter({ t, locale }: DocumentContext, pageLabel: string): Block {
  return joinBlocks([
    createSignatureFields(108, [
      { label: t('dataExport.columns.date'), width: 116 },
      { label: t('dataExport.pdf.supervisorSignature'), width: 290 },
      { label: t('dataExport.pdf.stamp'), width: 238, isStamp: true },
    ]),
    createRow(
      [NOTICE_COLUMN, PAGE_NUMBER_COLUMN],
      [createCell(formatShortNotice(locale), NOTICE_COLUMN, 'detail'), [escapeHtml(pageLabel)]],
      'plain',
    ),
  ]);
}

function createDeclarationSection({ t, entries, formatNumber }: DocumentContext): Section {
  const selectedCount = formatNumber(entries.length);
  const declaration = joinBlocks([
    createParagraph(t('dataExport.pdf.declaration.text')),
    createParagraph(t('dataExport.pdf.declaration.count', { selectedCount }), 'strong'),
    createSignatureFields(72, [
      { label: t('dataExport.pdf.declaration.placeAndDate'), width: 238 },
      { label: t('dataExport.pdf.declaration.signature'), width: 238 },
    ]),
  ]);
  return { title: t('dataExport.pdf.declaration.title'), blocks: [declaration] };
}

function renderPages(
  context: DocumentContext,
  sections: Section[],
  onProgress: FractionListener,
): Promise<string[]> {
  const { t } = context;
  const header = createPageHeader(context);
  const bodyHeight = CONTENT_HEIGHT - header.height - createPageFooter(context, '').height;
  const pages = paginateSections(sections, bodyHeight, t('dataExport.pdf.continued'));

  function renderPage(blocks: Block[], index: number): string {
    const label = t('dataExport.pdf.pageNumber', {
      pageNumber: index + 1,
      pageCount: pages.length,
    });
    const body = `<div class="content" style="height:${bodyHeight}px">${joinBlocks(blocks).html}</div>`;
    return `<section class="page">${header.html}${body}${createPageFooter(context, label).html}</section>`;
  }

  return mapInSlices(pages, renderPage, onProgress);
}

/** Returns the logbook as a self-contained HTML document of A4 pages. */
export async function buildPrintDocument(
  logbook: LogbookSnapshot,
  options: PdfOptions,
  onProgress: FractionListener,
): Promise<string> {
  const context = createDocumentContext(logbook, options);
  const sections = [
    createTitleSection(context),
    await createSummarySection(context, (fraction) => onProgress(0.2 * fraction)),
    createMilestoneSection(context),
    await createEntrySection(context, (fraction) => onProgress(0.2 + 0.6 * fraction)),
    createDeclarationSection(context),
  ];
  const pages = await renderPages(context, sections, (fraction) =>
    onProgress(0.8 + 0.2 * fraction),
  );
  const title = [context.title, logbook.profile.displayName].filter(Boolean).join(' – ');
  return `<!doctype html><html lang="${options.locale}"><head><meta charset="utf-8">
<title>${escapeHtml(title)}</title><style>${STYLESHEET}</style></head><body>${pages.join('')}</body></html>`;
}
