import type { FilteredExportFile } from '@shared/api';
import type { Locale } from '@shared/profile';

export const EXPORT_FORMATS = ['allData', 'pdf', 'csv', 'json'] as const;
/** `allData` is free and ignores the filter; the other formats need Premium. */
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** An omitted or empty member does not restrict the export. */
export type ExportFilter = Partial<FilteredExportFile['filter']>;

export interface ExportRequest {
  format: ExportFormat;
  filter: ExportFilter;
  /** The document's language. */
  locale: Locale;
  /** Applies to the PDF. The data formats always have the notes. */
  includesNotes: boolean;
}

export type ExportStage = 'reading' | 'downloading' | 'building' | 'sharing';

export interface ExportProgress {
  stage: ExportStage;
  /** Of the whole export, from 0 to 100. */
  percentage: number;
}

export interface ExportFile {
  format: ExportFormat;
  fileName: string;
  /** The file's text, or for a PDF the HTML to print. */
  content: string;
  /** True for `allData` when the server's data could not be fetched. */
  lacksServerData: boolean;
}
