import { readFileSync } from 'node:fs';
import { ERROR_STATUS_BY_CODE } from '@shared/api';
import {
  BLANK_PHOTO,
  OCR_TIMEOUT,
  muteMicrophone,
  pickPhotos,
  recordAudio,
} from '../capture/captureActions';
import { getSamplePhotoPath } from '../support';
import { expect, test } from './fixtures';

test('scan', async ({ page, device, openAccount, captureScreen }) => {
  await openAccount({ usage: { scans: 3 } });
  await page.getByTestId('button-add-scan').click();
  await expect(page.getByTestId('button-take-photo')).toBeEnabled();
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await captureScreen('scan');

  await pickPhotos(page, BLANK_PHOTO);
  await expect(page.getByTestId('state-unreadable')).toBeVisible();
  await captureScreen('scan-unreadable');

  await page.getByTestId('button-retake').click();
  await page.getByTestId('button-multi-page').click();
  await page.getByTestId('button-take-photo').click();
  await expect(page.getByTestId('button-submit-pages')).toBeVisible(OCR_TIMEOUT);
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await captureScreen('scan-next-page');

  device.allowNetworkFailure('/ai/scan');
  await page.route('**/ai/scan', () => {});
  await page.getByTestId('button-submit-pages').click();
  await expect(page.getByTestId('stage-structuring-active')).toBeVisible();
  await captureScreen('scan-processing');
});

test('scan with an unreadable page', async ({ page, openAccount, captureScreen }) => {
  await openAccount();
  await page.getByTestId('button-add-scan').click();
  const buffer = readFileSync(getSamplePhotoPath('sk'));
  await pickPhotos(page, [{ name: 'page.jpg', mimeType: 'image/jpeg', buffer }, BLANK_PHOTO]);
  await expect(page.getByTestId('note-skipped-photos')).toBeVisible(OCR_TIMEOUT);
  await captureScreen('scan-skipped-page');
});

test('dictation', async ({ page, openAccount, captureScreen }) => {
  await openAccount();
  await page.getByTestId('button-add-voice').click();
  await expect(page.getByTestId('button-start-recording')).toBeEnabled();
  await captureScreen('dictate');
  await recordAudio(page, 4);
  await captureScreen('dictate-recording');

  await page.getByTestId('button-discard-recording').click();
  await page.getByTestId('button-dialog-confirm').click();
  await muteMicrophone(page);
  await recordAudio(page, 1);
  await page.getByTestId('button-stop-recording').click();
  await expect(page.getByTestId('state-silent')).toBeVisible();
  await captureScreen('dictate-silent');
});

test('capture queue', async ({ page, device, openAccount, captureScreen }) => {
  async function submitDictation(expectedTestId: string) {
    await page.getByTestId('button-add').click();
    await page.getByTestId('button-add-voice').click();
    await recordAudio(page, 2);
    await page.getByTestId('button-stop-recording').click();
    await expect(page.getByTestId(expectedTestId)).toBeVisible();
  }

  await openAccount({ entries: [{}] });
  await submitDictation('screen-review');
  await page.reload();
  device.allowNetworkFailure('/ai/voice');
  for (const [code, state] of [
    ['no_procedure_found', 'failed'],
    ['quota_exceeded', 'over-quota'],
    ['service_unavailable', 'queued'],
  ] as const) {
    await page.route('**/ai/voice?*', (route) =>
      route.fulfill({
        status: ERROR_STATUS_BY_CODE[code],
        json: { error: { code, message: code } },
      }),
    );
    await submitDictation(`state-${state}`);
    await captureScreen(`capture-${state}`);
    await page.getByTestId('button-close').click();
  }
  await captureScreen('capture-banners');
  await page.getByTestId('banner-failed-capture').scrollIntoViewIfNeeded();
  await captureScreen('capture-banners-end');
});

test.describe('without permissions', () => {
  test.use({ permissions: [] });

  test('denied and missing devices', async ({ page, openAccount, captureScreen }) => {
    await openAccount();
    for (const [kind, name] of [
      ['scan', 'scan-denied'],
      ['voice', 'dictate-denied'],
    ] as const) {
      await page.getByTestId(`button-add-${kind}`).click();
      await expect(page.getByTestId('state-denied')).toBeVisible();
      await captureScreen(name);
      await page.getByTestId('button-close').click();
    }
    await page.evaluate(() => void (navigator.mediaDevices.enumerateDevices = async () => []));
    await page.getByTestId('button-add-scan').click();
    await expect(page.getByTestId('state-unavailable')).toBeVisible();
    await captureScreen('scan-no-camera');
  });
});
