import { mapInSlices } from '@/lib/mapInSlices';

/** Small enough for a chunk of compressed XML, which inflates about tenfold. */
const CHUNK_BYTE_COUNT = 4096;

/** Maps consecutive chunks of `bytes`, at least one, and yields to the event loop regularly. */
export function mapByteChunks<Result>(
  bytes: Uint8Array,
  mapChunk: (chunk: Uint8Array, isLast: boolean) => Result,
  assertActive?: () => void,
): Promise<Result[]> {
  const length = Math.max(1, Math.ceil(bytes.length / CHUNK_BYTE_COUNT));
  const chunks = Array.from({ length }, (_, index) =>
    bytes.subarray(index * CHUNK_BYTE_COUNT, (index + 1) * CHUNK_BYTE_COUNT),
  );
  return mapInSlices(chunks, (chunk, index) => mapChunk(chunk, index === length - 1), assertActive);
}
