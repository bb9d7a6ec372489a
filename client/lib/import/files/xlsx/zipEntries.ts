import { strFromU8 } from 'fflate';

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const DIRECTORY_HEADER_LENGTH = 46;
const LOCAL_HEADER_LENGTH = 30;

export interface ZipEntry {
  path: string;
  /** A view of the archive's bytes. */
  data: Uint8Array;
  isCompressed: boolean;
  /** The uncompressed size that the archive declares. */
  byteCount: number;
}

function findEndRecord(view: DataView): number {
  const lastOffset = view.byteLength - END_RECORD_LENGTH;
  for (let offset = lastOffset; offset >= Math.max(0, lastOffset - MAX_COMMENT_LENGTH); offset--) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) return offset;
  }
  throw new Error('The archive has no end of central directory record.');
}

/** Of a 64-bit field, only the low half is read: the file size limit keeps the high half zero. */
function findDirectory(view: DataView): { entryCount: number; offset: number } {
  const endOffset = findEndRecord(view);
  const locatorOffset = endOffset - ZIP64_LOCATOR_LENGTH;
  if (locatorOffset < 0 || view.getUint32(locatorOffset, true) !== ZIP64_LOCATOR_SIGNATURE) {
    const entryCount = view.getUint16(endOffset + 10, true);
    return { entryCount, offset: view.getUint32(endOffset + 16, true) };
  }
  const recordOffset = view.getUint32(locatorOffset + 8, true);
  const entryCount = view.getUint32(recordOffset + 32, true);
  return { entryCount, offset: view.getUint32(recordOffset + 48, true) };
}

/** Replaces each placeholder in `values` with the next value of the Zip64 extra field. */
function resolveZip64Values(view: DataView, extraOffset: number, values: number[]): number[] {
  if (!values.includes(ZIP64_PLACEHOLDER)) return values;
  let offset = extraOffset;
  while (view.getUint16(offset, true) !== ZIP64_FIELD_ID) {
    offset += 4 + view.getUint16(offset + 2, true);
  }
  let valueIndex = 0;
  return values.map((value) =>
    value === ZIP64_PLACEHOLDER ? view.getUint32(offset + 4 + 8 * valueIndex++, true) : value,
  );
}

/**
 * Lists the central directory of `bytes` without inflating anything. fflate's `unzipSync` inflates
 * an entry in one call, and its streaming `Unzip` can take compressed data for the next header.
 */
export function listZipEntries(bytes: Uint8Array): ZipEntry[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const readLength = (offset: number): number => view.getUint16(offset, true);
  const directory = findDirectory(view);
  const entries: ZipEntry[] = [];
  let { offset } = directory;
  while (entries.length < directory.entryCount) {
    const pathOffset = offset + DIRECTORY_HEADER_LENGTH;
    const extraOffset = pathOffset + readLength(offset + 28);
    const [byteCount = 0, dataLength = 0, headerOffset = 0] = resolveZip64Values(
      view,
      extraOffset,
      [24, 20, 42].map((fieldOffset) => view.getUint32(offset + fieldOffset, true)),
    );
    const variableLength = readLength(headerOffset + 26) + readLength(headerOffset + 28);
    const dataOffset = headerOffset + LOCAL_HEADER_LENGTH + variableLength;
    entries.push({
      path: strFromU8(bytes.subarray(pathOffset, extraOffset)),
      data: bytes.subarray(dataOffset, dataOffset + dataLength),
      isCompressed: view.getUint16(offset + 10, true) !== 0,
      byteCount,
    });
    offset = extraOffset + readLength(offset + 30) + readLength(offset + 32);
  }
  return entries;
}
