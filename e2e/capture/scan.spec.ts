import { expect, getSamplePhotoPath, test } from '../support';
import {
  BLANK_PHOTO,
  OCR_TIMEOUT,
  collectUploads,
  pickPhotos,
  setVisibility,
} from './captureActions';
import { renderPhoto, transformPhoto } from './photos';

const FIRST_PAGE = `Nemocnice Podhoří
OPERAČNÍ PROTOKOL

Pacient: Bohumil Křivánek
Datum operace: 9. 2. 2026
Diagnóza: Tříselná kýla vpravo
Výkon: Plastika tříselné kýly
Operatér: MUDr. Jana Veselá`;

const SECOND_PAGE = `Rána uzavřena po vrstvách, pan Křivánek předán na oddělení.

Délka operace: 70 min`;

test('two gallery pages, one sideways, are one scan whose entry survives a reload', async ({
  page,
  openAccount,
}) => {
  const sidewaysPhoto = await transformPhoto(page, await renderPhoto(FIRST_PAGE), { degrees: 270 });
  const photos = [sidewaysPhoto, await renderPhoto(SECOND_PAGE)];
  await openAccount();
  const uploads = collectUploads(page);

  await page.getByTestId('button-add-scan').click();
  await pickPhotos(page, photos);
  await expect(page.getByTestId('input-procedure')).toHaveValue(
    'Plastika tříselné kýly',
    OCR_TIMEOUT,
  );
  await expect(page.getByTestId('input-date')).toContainText('9 Feb 2026');
  await page.getByTestId('button-save-entry').click();
  await expect(page.getByTestId('row-entry')).toBeVisible();
  await page.reload();

  await expect(page.getByTestId('row-entry')).toContainText('Plastika tříselné kýly');
  await expect(page.getByTestId('row-entry')).toContainText('1 h 10 min');
  await expect(page.getByTestId('banner-drafts')).toHaveCount(0);
  expect(uploads).toHaveLength(1);
  expect(uploads[0]?.postData()).not.toMatch(/ivánek|IMG_0042/);
  await page.getByTestId('button-add').click();
  await page.getByTestId('button-add-scan').click();
  await expect(page.getByText('9 of 10 free scans left this month')).toBeVisible();
});

test('an offline scan survives a reload and ends in a draft that waits for review', async ({
  page,
  device,
  openAccount,
}) => {
  await openAccount();
  await page.getByTestId('button-add-scan').click();
  await device.goOffline();

  await pickPhotos(page, getSamplePhotoPath('sk'));
  await expect(page.getByTestId('state-queued')).toContainText(
    'Will process when online',
    OCR_TIMEOUT,
  );
  await page.reload();
  await expect(page.getByTestId('banner-queued-captures')).toContainText(
    /Will process when online.*2[34] h left/,
  );
  await device.goOnline();

  await page.getByTestId('button-review-draft').click();
  await expect(page.getByTestId('input-procedure')).toHaveValue(/ektómia/);
  await page.getByTestId('button-save-entry').click();
  await expect(page.getByTestId('row-entry')).toHaveCount(1);
  await expect(page.getByTestId('banner-drafts')).toHaveCount(0);
});

test('unreadable, damaged and surplus photos give advice and upload nothing', async ({
  page,
  openAccount,
}) => {
  await openAccount();
  const uploads = collectUploads(page);
  await page.getByTestId('button-add-scan').click();

  await pickPhotos(page, BLANK_PHOTO);
  await expect(page.getByTestId('state-unreadable')).toContainText('good light', OCR_TIMEOUT);
  await pickPhotos(page, { ...BLANK_PHOTO, buffer: Buffer.from('damaged') });
  await expect(page.getByTestId('state-unsupported')).toBeVisible();
  await pickPhotos(page, Array(6).fill(BLANK_PHOTO));
  await expect(page.getByTestId('state-too_many_pages')).toBeVisible();
  await page.getByTestId('button-retake').click();

  await expect(page.getByTestId('button-take-photo')).toBeEnabled();
  expect(uploads).toEqual([]);
});

test('a cancelled or retaken page is left out of a scan of several pages', async ({
  page,
  openAccount,
}) => {
  await openAccount();
  const uploads = collectUploads(page);
  await page.getByTestId('button-add-scan').click();
  await page.getByTestId('button-multi-page').click();

  // Holds the first recognition, so that it cannot finish before Cancel is pressed.
  let releaseRecognizer = () => {};
  const recognizerReleased = new Promise<void>((resolve) => (releaseRecognizer = resolve));
  await page.context().route('**/tesseract/worker.min.js', async (route) => {
    await recognizerReleased;
    await route.continue();
  });
  await pickPhotos(page, BLANK_PHOTO);
  await page.getByTestId('button-cancel-capture').click();
  releaseRecognizer();

  await pickPhotos(page, await renderPhoto(SECOND_PAGE));
  await page.getByRole('button', { name: 'Retake page 1' }).click(OCR_TIMEOUT);
  await page.getByTestId('button-take-photo').click();
  await expect(page.getByText('Fit page 2 in the frame')).toBeVisible(OCR_TIMEOUT);
  await page.getByTestId('button-close').click();
  await page.getByRole('button', { name: 'Keep' }).click();
  await page.getByRole('button', { name: 'Use 1 page' }).click();

  await expect(page.getByTestId('screen-review')).toBeVisible();
  expect(uploads).toHaveLength(1);
  expect(uploads[0]?.postData()).not.toContain('70 min');
});

test.describe('without permissions', () => {
  test.use({ permissions: [] });

  test('a denied camera offers alternatives, and opens on return from Settings', async ({
    page,
    context,
    openAccount,
  }) => {
    await openAccount();
    await page.getByTestId('button-add-scan').click();

    await expect(page.getByTestId('state-denied')).toContainText('needs the camera');
    for (const name of ['Open Settings', 'Choose from gallery', 'Add manually']) {
      await expect(page.getByTestId('screen-scan').getByRole('button', { name })).toBeVisible();
    }
    await setVisibility(page, 'hidden');
    await context.grantPermissions(['camera']);
    await setVisibility(page, 'visible');

    await expect(page.getByTestId('button-take-photo')).toBeEnabled();
  });
});
