import type { TFunction } from 'i18next';
import { isFilterActive } from '@/lib/db';
import { getFormatters, type Formatters } from '@/lib/format/formatters';
import { i18n } from '@/lib/i18n';
import type { Locale } from '@shared/profile';
import type { LogbookSnapshot } from '../readLogbook';
import { getRoleLabels, type RoleLabels } from '../roleLabels';

export interface PdfOptions {
  locale: Locale;
  includesNotes: boolean;
  now: Date;
}

/** The data and language of one document. */
export interface DocumentContext extends LogbookSnapshot, PdfOptions, Formatters {
  t: TFunction;
  roleLabels: RoleLabels;
  /** True unless the document is known to list the whole logbook. */
  isExtract: boolean;
  title: string;
  /** States how much of the logbook is listed. */
  scopeText: string;
}

export function createDocumentContext(
  logbook: LogbookSnapshot,
  options: PdfOptions,
): DocumentContext {
  const t = i18n.getFixedT(options.locale);
  const formatters = getFormatters(options.locale);
  const isExtract = isFilterActive(logbook.filter) || logbook.isPullIncomplete;

  function describeScope({ entries, totalCount, isPullIncomplete }: LogbookSnapshot): string {
    if (isPullIncomplete) return t('dataExport.incomplete.fileWarning');
    return isExtract
      ? t('dataExport.pdf.extractScope', {
          selectedCount: formatters.formatNumber(entries.length),
          totalCount: formatters.formatNumber(totalCount),
        })
      : t('dataExport.pdf.completeScope', {
          entries: t('common.entryCount', { count: totalCount }),
        });
  }

  return {
    ...options,
    ...logbook,
    ...formatters,
    t,
    roleLabels: getRoleLabels(t),
    isExtract,
    title: t(isExtract ? 'dataExport.pdf.extractTitle' : 'dataExport.pdf.title'),
    scopeText: describeScope(logbook),
  };
}
