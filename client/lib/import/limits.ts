const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_ROW_COUNT = 50_000;

/** Stops a reader before it is known which rows are titles, headings or totals. */
export const MAX_RAW_ROW_COUNT = MAX_ROW_COUNT + 1000;
export const MAX_UNPACKED_BYTES = 100 * BYTES_PER_MEGABYTE;

/** The XLSX parser allocates the whole rectangle from A1 to a sheet's last value. */
export const MAX_CELL_COUNT = 10_000_000;

/** Columns further right are ignored. */
export const MAX_COLUMN_COUNT = 200;
