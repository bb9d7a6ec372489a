import { expect, pressAddAction, test } from '../support';
import { BLANK_PHOTO, OCR_TIMEOUT, collectUploads, pickPhotos } from './captureActions';
import { renderPhoto } from './photos';

const REPORT = `OPERATION NOTE
Procedure: Laparoscopic appendectomy
Surgeon: Dr Emma Carter`;

test('a blank photo among others is named, and the fifth page ends the scan', async ({
  page,
  openAccount,
}) => {
  const photo = await renderPhoto(REPORT);
  const account = await openAccount();
  const uploads = collectUploads(page);
  await pressAddAction(page, 'scan');

  await pickPhotos(page, [photo, BLANK_PHOTO, photo, photo, photo]);
  await expect(page.getByTestId('note-skipped-photos')).toContainText('photo 2.', OCR_TIMEOUT);
  await expect(page.getByTestId('button-submit-pages')).toHaveText('Use 4 pages');
  expect(uploads).toEqual([]);
  await pickPhotos(page, photo);

  await expect(page.getByTestId('input-role-warning')).toContainText('Add your name', OCR_TIMEOUT);
  await expect(page.getByTestId('input-date-warning')).toBeVisible();
  await expect(page.getByTestId('button-yesterday')).toBeVisible();
  expect(uploads.map((upload) => upload.postData()?.match(/Carter/g)?.length)).toEqual([5]);
  expect(await account.api.exportData()).toMatchObject({ entries: [], usage: [{ scans: 1 }] });
});

test('the stages are shown, and Cancel during the upload leaves no capture', async ({
  page,
  device,
  openAccount,
}) => {
  await openAccount();
  device.allowNetworkFailure('/ai/scan');
  await page.route('**/ai/scan', () => {});
  await pressAddAction(page, 'scan');

  await pickPhotos(page, await renderPhoto(REPORT));
  await expect(page.getByTestId('stage-structuring-active')).toBeVisible(OCR_TIMEOUT);
  await expect(page.getByTestId(/^stage-(reading|redacting)-done$/)).toHaveCount(2);
  await page.getByTestId('button-cancel-capture').click();
  await page.getByTestId('button-dialog-confirm').click();

  await expect(page.getByText('10 of 10 free scans left this month')).toBeVisible();
  await page.getByTestId('button-close').click();
  await expect(page.getByTestId('state-empty-logbook')).toBeVisible();
  await expect(page.getByTestId('banner-queued-captures')).toHaveCount(0);
});

test('a page without a procedure costs no scan, and a queued last scan brings the Paywall', async ({
  page,
  device,
  openAccount,
}) => {
  await openAccount({ usage: { scans: 9 } });
  device.allowNetworkFailure('/ai/scan');
  await pressAddAction(page, 'scan');

  await pickPhotos(
    page,
    await renderPhoto('CANTEEN MENU\nTomato soup with bread\nAll meals come with a drink.'),
  );
  await expect(page.getByTestId('state-failed')).toContainText('No procedure found', OCR_TIMEOUT);
  await page.getByTestId('button-retake').click();
  await expect(page.getByText('1 of 10 free scans left this month')).toBeVisible();

  await device.goOffline();
  await pickPhotos(page, await renderPhoto(REPORT));
  await page.getByTestId('button-done').click(OCR_TIMEOUT);
  await pressAddAction(page, 'scan');
  await expect(page.getByTestId('screen-paywall')).toBeVisible();
  await expect(page.getByTestId('screen-scan')).toHaveCount(0);
});
