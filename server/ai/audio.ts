import { BufferSource, Input, MP4, WAVE, WEBM, type InputFormat } from 'mediabunny';
import { ApiError } from '@server/http/errors';
import { MAX_AUDIO_SECONDS, type AudioMimeType } from '@shared/api';

export interface Audio {
  bytes: Uint8Array;
  mimeType: AudioMimeType;
}

const CONTAINER_FORMATS: Record<AudioMimeType, InputFormat> = {
  'audio/mp4': MP4,
  'audio/webm': WEBM,
  'audio/wav': WAVE,
};

/**
 * Returns the seconds up to the last packet, or 0 when there is no readable audio track. The header
 * is not used, because a streaming recorder writes no duration into it.
 */
async function measureDuration({ bytes, mimeType }: Audio): Promise<number> {
  let input: Input | undefined;
  try {
    input = new Input({ source: new BufferSource(bytes), formats: [CONTAINER_FORMATS[mimeType]] });
    const track = await input.getPrimaryAudioTrack();
    return (await track?.computeDuration()) ?? 0;
  } catch {
    return 0;
  } finally {
    input?.dispose();
  }
}

/** Throws `unsupported_audio` or `payload_too_large`. Reads the container without decoding it. */
export async function validateAudio(audio: Audio): Promise<void> {
  const durationSeconds = await measureDuration(audio);
  if (!(durationSeconds > 0)) {
    throw new ApiError('unsupported_audio', `body: has no readable ${audio.mimeType} track`);
  }
  if (durationSeconds > MAX_AUDIO_SECONDS) {
    throw new ApiError(
      'payload_too_large',
      `body: duration of ${Math.ceil(durationSeconds)} s exceeds the limit of ${MAX_AUDIO_SECONDS} s`,
    );
  }
}
