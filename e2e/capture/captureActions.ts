import type { FileChooser, Page, Request } from '@playwright/test';
import { expect } from '../support';

export const OCR_TIMEOUT = { timeout: 120_000 };

/** A grey square without text. */
export const BLANK_PHOTO = {
  name: 'blank.svg',
  mimeType: 'image/svg+xml',
  buffer: Buffer.from(
    '<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" style="background:#ccc"/>',
  ),
};

/** Returns a list that receives every later scan and voice upload of `page`. */
export function collectUploads(page: Page) {
  const uploads: Request[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().includes('/ai/')) uploads.push(request);
  });
  return uploads;
}

export async function pickPhotos(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByTestId('button-pick-photo').click();
  await (await fileChooser).setFiles(files);
}

/** Starts recording and returns once the timer has reached `seconds`. */
export async function recordAudio(page: Page, seconds: number) {
  async function readTimerSeconds() {
    const [minutePart, secondPart] = (await page.getByRole('timer').innerText()).split(':');
    return Number(minutePart) * 60 + Number(secondPart);
  }
  await page.getByTestId('button-start-recording').click();
  await expect.poll(readTimerSeconds, { timeout: 90_000 }).toBeGreaterThanOrEqual(seconds);
}

/** Mutes the recordings that start after this call. */
export function muteMicrophone(page: Page) {
  return page.evaluate(() => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      for (const track of stream.getAudioTracks()) track.enabled = false;
      return stream;
    };
  });
}

/** Moves the app to the background (`hidden`) or back to the foreground. */
export function setVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
