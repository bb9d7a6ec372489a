import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from './limits';

const MESSAGES = {
  empty_file: 'The file has no rows.',
  file_too_large: `The file is larger than ${MAX_FILE_MEGABYTES} MB.`,
  too_many_rows: `The file has more than ${MAX_ROW_COUNT} rows.`,
  workbook_too_large: 'The workbook is too large once unpacked. Copy its rows to a new workbook.',
  unsupported_encoding: 'The text encoding is not UTF-8. Save the file as CSV UTF-8 or XLSX.',
  unsupported_format: 'The file is not XLSX, CSV or a Sutura JSON export. Save it as XLSX.',
  password_protected: 'The workbook is encrypted. Save a copy without a password.',
  invalid_quotes: 'A quotation mark is not closed or not escaped.',
  newer_export: 'The formatVersion of the export is newer than this app supports.',
  damaged_file: 'The file is damaged or incomplete.',
};

export type FileErrorCode = keyof typeof MESSAGES;

/** A reason why nothing can be imported from a file. */
export class ImportFileError extends Error {
  override name = 'ImportFileError';
  readonly code: FileErrorCode;
  readonly rowNumber: number | undefined;

  constructor(code: FileErrorCode, options: ErrorOptions & { rowNumber?: number } = {}) {
    const { rowNumber } = options;
    super(rowNumber ? `Row ${rowNumber}: ${MESSAGES[code]}` : MESSAGES[code], options);
    this.code = code;
    this.rowNumber = rowNumber;
  }
}

/** Treats any other failure, such as a parser's, as a damaged file. */
export function toImportFileError(error: unknown): ImportFileError {
  if (error instanceof ImportFileError) return error;
  return new ImportFileError('damaged_file', { cause: error });
}
