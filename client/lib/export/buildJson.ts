import { i18n } from '@/lib/i18n';
import { mapInSlices, type FractionListener } from '@/lib/mapInSlices';
import {
  EXPORT_FORMAT_VERSION,
  type DataExport,
  type FilteredExportFile,
  type FullExportFile,
  type LogbookExport,
} from '@shared/api';
import { formatShortNotice } from '@shared/notice';
import type { Locale } from '@shared/profile';
import { mergeExports } from './mergeExports';
import type { AccountSnapshot } from './readAccount';
import type { LogbookSnapshot } from './readLogbook';

interface JsonOptions {
  locale: Locale;
  now: Date;
}

function createLogbookExport(
  logbook: LogbookSnapshot,
  { locale, now }: JsonOptions,
): LogbookExport {
  return {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: now.toISOString(),
    notice: formatShortNotice(locale),
    milestones: logbook.milestones.map(({ count, ...milestone }) => milestone),
    entries: logbook.entries,
  };
}

export function createFilteredExport(
  logbook: LogbookSnapshot,
  options: JsonOptions,
): FilteredExportFile {
  const t = i18n.getFixedT(options.locale);
  return {
    ...createLogbookExport(logbook, options),
    scope: 'filtered',
    origin: 'device',
    warning: logbook.isPullIncomplete ? t('dataExport.incomplete.fileWarning') : null,
    filter: { startDate: null, endDate: null, roles: [], milestoneId: null, ...logbook.filter },
  };
}

/** `serverExport` is null when it could not be fetched. */
export function createFullExport(
  logbook: LogbookSnapshot,
  { data, changes }: AccountSnapshot,
  serverExport: DataExport | null,
  options: JsonOptions,
): FullExportFile {
  const deviceExport = { ...createLogbookExport(logbook, options), ...data };
  if (serverExport === null) {
    const reason = logbook.isPullIncomplete ? 'incomplete' : 'deviceOnly';
    const warning = i18n.getFixedT(options.locale)(`dataExport.${reason}.fileWarning`);
    return { scope: 'all', origin: 'device', warning, ...deviceExport };
  }
  return {
    scope: 'all',
    origin: 'server_and_device',
    warning: null,
    ...mergeExports(deviceExport, serverExport, changes),
    progress: logbook.isPullIncomplete ? serverExport.progress : data.progress,
  };
}

/** Returns indented JSON that ends with the entries, one per line. */
export async function buildJson(
  { formatVersion, milestones, entries, ...otherMembers }: LogbookExport,
  onProgress: FractionListener,
): Promise<string> {
  const head = JSON.stringify({ formatVersion, ...otherMembers, milestones, entries: [] }, null, 2);
  const lines = await mapInSlices(entries, (entry) => `\n    ${JSON.stringify(entry)}`, onProgress);
  return `${head.slice(0, head.lastIndexOf(']'))}${lines.join(',')}\n  ]\n}\n`;
}
