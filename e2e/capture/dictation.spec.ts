import { expect, test, type Account } from '../support';
import { collectUploads, muteMicrophone, recordAudio, setVisibility } from './captureActions';

let account: Account;

test.beforeEach(async ({ page, openAccount }) => {
  await page.clock.install();
  account = await openAccount();
  await page.getByTestId('button-add-voice').click();
});

test('a discarded or silent recording is not uploaded', async ({ page }) => {
  const uploads = collectUploads(page);
  await recordAudio(page, 1);
  await page.getByTestId('button-discard-recording').click();
  await page.getByTestId('button-dialog-confirm').click();
  await expect(page.getByRole('timer')).toHaveText('0:00');

  await muteMicrophone(page);
  await recordAudio(page, 2);
  await page.getByTestId('button-stop-recording').click();
  await expect(page.getByTestId('state-silent')).toBeVisible();

  await page.getByTestId('button-retake').click();
  await recordAudio(page, 1);
  await page.getByTestId('button-close').click();
  await page.getByTestId('button-dialog-confirm').click();
  await expect(page.getByTestId('screen-dictate')).toHaveCount(0);
  expect(uploads).toEqual([]);
});

test('a recording warns near three minutes and stops by itself', async ({ page }) => {
  await recordAudio(page, 3);
  await page.clock.fastForward('02:38');
  await expect(page.getByTestId('tag-ending-soon')).toHaveText('Stops automatically at 3:00');
  await page.clock.fastForward('00:20');
  await expect(page.getByTestId('screen-review')).toBeVisible();
});

test('leaving the app keeps what was recorded', async ({ page }) => {
  await recordAudio(page, 3);
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await expect(page.getByTestId('input-procedure')).toHaveValue('Laparoscopic appendectomy');
});

test('a 503 keeps the dictation queued, and a 422 leaves a notice until dismissed', async ({
  page,
  device,
}) => {
  device.allowNetworkFailure('/ai/voice');
  await account.setAi({ mode: 'unavailable', transcript: 'It was a long day.' });
  await recordAudio(page, 3);
  await page.getByTestId('button-stop-recording').click();

  await expect(page.getByTestId('state-queued')).toContainText('Will process when online');
  await page.clock.fastForward('01:00');
  await expect(page.getByTestId('state-failed')).toContainText('No procedure found');
  await page.reload();
  await expect(page.getByTestId('banner-failed-capture')).toContainText(
    /Dictated.*Record again.*Add manually/,
  );
  await page.getByTestId('button-dismiss-capture').click();
  await expect(page.getByTestId('banner-failed-capture')).toHaveCount(0);
});

test('the preview marks a waiting dictation as a sample after a reload', async ({
  page,
  openAccount,
}) => {
  await openAccount();
  await page.getByTestId('button-add-voice').click();
  await recordAudio(page, 2);
  await page.getByTestId('button-stop-recording').click();
  await expect(page.getByTestId('screen-review')).toBeVisible();

  await page.reload();
  await expect(page.getByTestId('banner-drafts')).toBeVisible();
  await expect(page.getByTestId('preview-sample-transcript')).toBeHidden();
  await page.getByTestId('button-review-draft').click();

  await expect(page.getByTestId('preview-sample-transcript')).toBeVisible();
});
