import { hasApiErrorCode, type ApiClient } from '@/lib/api';
import { isFilterActive, type LocalDatabase } from '@/lib/db';
import { i18n } from '@/lib/i18n';
import type { FractionListener } from '@/lib/mapInSlices';
import type { FileExporter } from '@/services/types';
import type { DataExport } from '@shared/api';
import { toLocalDate } from '@shared/date';
import { buildCsv } from './buildCsv';
import { buildJson, createFilteredExport, createFullExport } from './buildJson';
import { buildPrintDocument } from './pdf/buildPrintDocument';
import { readAccount } from './readAccount';
import { readLogbook } from './readLogbook';
import type { ExportFile, ExportFormat, ExportProgress, ExportRequest, ExportStage } from './types';

const STAGE_PERCENTAGES: Record<ExportStage, [start: number, end: number]> = {
  reading: [0, 30],
  downloading: [30, 40],
  building: [40, 90],
  sharing: [90, 100],
};

const FILE_EXTENSIONS: Record<ExportFormat, string> = {
  allData: 'json',
  pdf: 'pdf',
  csv: 'csv',
  json: 'json',
};

interface ExportSource {
  database: LocalDatabase;
  api: Pick<ApiClient, 'exportData'>;
}

interface ExportOptions {
  onProgress?: (progress: ExportProgress) => void;
  /** When it aborts, the export rejects at its next progress step. */
  signal?: AbortSignal;
}

type DatedRequest = ExportRequest & { now: Date };
type FileContent = Pick<ExportFile, 'content' | 'lacksServerData'>;

/** Reports the start of `stage` and returns the listener for its progress. */
function startStage(stage: ExportStage, { onProgress, signal }: ExportOptions): FractionListener {
  const [start, end] = STAGE_PERCENTAGES[stage];
  function reportFraction(fraction: number): void {
    if (signal?.aborted) throw new Error(`The export was aborted in stage "${stage}".`);
    onProgress?.({ stage, percentage: Math.round(start + (end - start) * fraction) });
  }
  reportFraction(0);
  return reportFraction;
}

/** Resolves to null on any failure that leaves the device's data fit for export. */
async function fetchServerExport(
  { api }: ExportSource,
  options: ExportOptions,
): Promise<DataExport | null> {
  startStage('downloading', options);
  try {
    return await api.exportData(options.signal);
  } catch (error) {
    if (hasApiErrorCode(error, 'cancelled', 'account_deleted')) throw error;
    return null;
  }
}

async function buildFullContent(
  source: ExportSource,
  request: DatedRequest,
  options: ExportOptions,
): Promise<FileContent> {
  // The device is read first, because the request can end the session and close the database.
  const { logbook, account } = await source.database.read(async (connection) => ({
    logbook: await readLogbook(connection, {}, startStage('reading', options)),
    account: await readAccount(connection, toLocalDate(request.now)),
  }));
  const serverExport = await fetchServerExport(source, options);
  const fullExport = createFullExport(logbook, account, serverExport, request);
  const content = await buildJson(fullExport, startStage('building', options));
  return { content, lacksServerData: serverExport === null };
}

async function buildFilteredContent(
  { database }: ExportSource,
  request: DatedRequest,
  options: ExportOptions,
): Promise<string> {
  const logbook = await database.read((connection) =>
    readLogbook(connection, request.filter, startStage('reading', options)),
  );
  const onProgress = startStage('building', options);
  if (request.format === 'pdf') return buildPrintDocument(logbook, request, onProgress);
  if (request.format === 'csv') return buildCsv(logbook.entries, request.locale, onProgress);
  return buildJson(createFilteredExport(logbook, request), onProgress);
}

function createFileName({ format, filter, locale, now }: DatedRequest): string {
  const scope = isFilterActive(filter) ? 'extract' : 'logbook';
  const t = i18n.getFixedT(locale);
  const baseName = t(`dataExport.fileNames.${format === 'allData' ? format : scope}`);
  return `sutura-${baseName}-${toLocalDate(now)}.${FILE_EXTENSIONS[format]}`;
}

export async function createExportFile(
  source: ExportSource,
  request: ExportRequest,
  options: ExportOptions = {},
): Promise<ExportFile> {
  const datedRequest = { ...request, now: new Date() };
  const file = { format: request.format, fileName: createFileName(datedRequest) };
  if (request.format === 'allData') {
    return { ...file, ...(await buildFullContent(source, datedRequest, options)) };
  }
  const content = await buildFilteredContent(source, datedRequest, options);
  return { ...file, content, lacksServerData: false };
}

export async function shareExportFile(
  fileExporter: FileExporter,
  { format, fileName, content }: ExportFile,
  options: ExportOptions,
): Promise<void> {
  startStage('sharing', options);
  if (format === 'pdf') return fileExporter.sharePdf({ fileName, html: content });
  const mimeType = format === 'csv' ? 'text/csv' : 'application/json';
  return fileExporter.shareTextFile({ fileName, mimeType, text: content });
}
