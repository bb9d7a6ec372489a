import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { WAV_SAMPLE_RATE, createWav } from '@dev/testing/wav';

const DURATION_SECONDS = 20;
const SYLLABLES_PER_SECOND = 3.3;

/** Returns a WAV file of voiced syllables. Chromium's noise suppression removes a steady tone. */
function generateVoiceAudio(): Buffer {
  const wav = createWav(DURATION_SECONDS);
  const samples = wav.subarray(-DURATION_SECONDS * WAV_SAMPLE_RATE);
  let phase = 0;
  for (let sampleIndex = 0; sampleIndex < samples.length; sampleIndex++) {
    const seconds = sampleIndex / WAV_SAMPLE_RATE;
    const pitchHertz = 150 + 40 * Math.sin(5 * seconds);
    phase += (2 * Math.PI * pitchHertz) / WAV_SAMPLE_RATE;
    const vowel = Math.sin(phase) + Math.sin(2 * phase) / 2 + Math.sin(4 * phase) / 3;
    const envelope = Math.abs(Math.sin(Math.PI * SYLLABLES_PER_SECOND * seconds));
    samples[sampleIndex] = 128 + 50 * vowel * envelope;
  }
  return wav;
}

/** Returns the path of the file that it writes. */
export function writeVoiceAudio(outputDirectory: string) {
  const filePath = path.join(outputDirectory, 'microphone.wav');
  writeFileSync(filePath, generateVoiceAudio());
  return filePath;
}
