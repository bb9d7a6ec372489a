export const WAV_SAMPLE_RATE = 8000;

/** Returns 8-bit mono PCM. Each `sampleValue` gives distinct content. */
export function createWav(durationSeconds: number, sampleValue = 128): Buffer {
  const dataLength = durationSeconds * WAV_SAMPLE_RATE;
  const wav = Buffer.alloc(44 + dataLength, sampleValue);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(36 + dataLength, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(WAV_SAMPLE_RATE, 24);
  wav.writeUInt32LE(WAV_SAMPLE_RATE, 28);
  wav.writeUInt16LE(1, 32);
  wav.writeUInt16LE(8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataLength, 40);
  return wav;
}
