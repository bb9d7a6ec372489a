import { cpSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import { SAMPLE_REPORTS } from '@dev/ocr/sampleReports';
import { BROWSER_PROJECT_DIRECTORY } from '@dev/scripts/vendorAssets';
import { findChromiumPath } from '@dev/testing/chromium';
import type { Locale } from '@shared/profile';
import { writeVoiceAudio } from './voiceAudio';

export function getSamplePhotoPath(locale: Locale) {
  return path.join(BROWSER_PROJECT_DIRECTORY, 'public', SAMPLE_REPORTS[locale].photoPath);
}

/** The camera shows the JPEG at `cameraPhotoPath`, and the microphone hears a voice. */
export function createLaunchOptions(
  cameraPhotoPath: string,
  temporaryDirectory: string,
): LaunchOptions {
  // Chromium goes by the extension, and a JPEG is an MJPEG video of one frame.
  const videoPath = path.join(temporaryDirectory, 'camera.mjpeg');
  cpSync(cameraPhotoPath, videoPath);
  return {
    executablePath: findChromiumPath(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
      `--use-file-for-fake-audio-capture=${writeVoiceAudio(temporaryDirectory)}`,
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--disable-gpu',
    ],
  };
}
