import type { CacheStorage } from '@/services/types';
import { deleteTemporaryFiles } from './deleteTemporaryFiles';
import type { CaptureContent } from './types';

/** Well below quiet speech: a false positive loses a dictation, and the server refuses noise. */
const SILENCE_THRESHOLD_DBFS = -50;
/** More than the taps on the record button produce. */
const MIN_AUDIBLE_SAMPLE_COUNT = 3;

interface Recording {
  uri: string;
  /** The input level in dBFS, sampled about ten times a second. */
  levels: number[];
}

/** Returns the audio of `recording`, or null when it is silent. Every path deletes its file. */
export async function readRecording(
  { uri, levels }: Recording,
  cacheStorage: CacheStorage,
): Promise<CaptureContent | null> {
  try {
    const audibleLevels = levels.filter((level) => level > SILENCE_THRESHOLD_DBFS);
    if (audibleLevels.length < MIN_AUDIBLE_SAMPLE_COUNT) return null;
    const mimeType = uri.endsWith('.m4a') ? 'audio/mp4' : 'audio/webm';
    return { kind: 'voice', audio: await cacheStorage.readBytes(uri), mimeType };
  } finally {
    await deleteTemporaryFiles(cacheStorage, [uri]);
  }
}
