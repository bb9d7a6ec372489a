import { SAMPLE_REPORTS } from '@dev/ocr/sampleReports';
import { collectUploads, recordAudio } from '../capture/captureActions';
import { expect, test } from '../support';

test('acceptance 3: four taps turn a photographed report into an entry and count one scan', async ({
  page,
  openAccount,
}) => {
  const { expected, patientIdentifiers } = SAMPLE_REPORTS.en;
  const account = await openAccount({ entries: [{ procedure: 'Chest drain insertion' }] });
  const uploads = collectUploads(page);

  await page.getByTestId('button-add').click();
  await page.getByTestId('button-add-scan').click();
  await page.getByTestId('button-take-photo').click();
  await expect(page.getByTestId('screen-review')).toBeVisible({ timeout: 120_000 });
  await expect(page.getByTestId('input-procedure')).toHaveValue('Laparoscopic appendectomy');
  await expect(page.getByTestId('input-date')).toContainText('18 Mar 2026');
  await expect(page.getByTestId('input-procedure-highlight')).toBeVisible();
  await expect(page.getByTestId('input-date-highlight')).toBeVisible();
  await page.getByTestId('button-save-entry').click();

  await expect(page.getByTestId('row-entry')).toHaveCount(2);
  const { date, procedure, diagnosis, durationMin } = expected;
  await expect
    .poll(() => account.api.exportData())
    .toMatchObject({
      entries: expect.arrayContaining([
        expect.objectContaining({ date, procedure, diagnosis, durationMin, source: 'scan' }),
      ]),
      usage: [{ scans: 1 }],
    });
  expect(uploads).toHaveLength(1);
  const uploadedBody = uploads[0]?.postDataJSON();
  expect(Object.keys(uploadedBody).sort()).toEqual(['locale', 'referenceDate', 'text']);
  expect(uploadedBody.text).toContain('[NAME]');
  for (const identifier of patientIdentifiers) expect(uploadedBody.text).not.toContain(identifier);
});

test('acceptance 4: at the scan limit the Paywall appears and nothing is uploaded', async ({
  page,
  openAccount,
}) => {
  await openAccount({ usage: { scans: 10 } });
  const uploads = collectUploads(page);

  await page.getByTestId('button-add-scan').click();

  await expect(page.getByTestId('screen-paywall')).toBeVisible();
  await expect(page.getByTestId('screen-scan')).toHaveCount(0);
  await page.getByTestId('screen-paywall').getByTestId('button-close').click();
  await expect(page.getByTestId('state-empty-logbook')).toBeVisible();
  expect(uploads).toEqual([]);
});

test('acceptance 5: a 20-second dictation is reviewed and saved with the source voice', async ({
  page,
  openAccount,
}) => {
  const account = await openAccount();

  await page.getByTestId('button-add-voice').click();
  await expect(page.getByTestId('preview-sample-transcript')).toBeVisible();
  await recordAudio(page, 20);
  await page.getByTestId('button-stop-recording').click();

  await expect(page.getByTestId('input-procedure')).toHaveValue('Laparoscopic appendectomy');
  await expect(page.getByTestId('input-diagnosis')).toHaveValue('Acute appendicitis');
  await expect(page.getByTestId('input-procedure-highlight')).toHaveText('Dictated');
  await expect(page.getByTestId('preview-sample-transcript')).toBeVisible();
  await page.getByTestId('button-save-entry').click();
  await expect
    .poll(() => account.api.exportData())
    .toMatchObject({
      entries: [{ source: 'voice', durationMin: 45 }],
      usage: [{ scans: 0, voice: 1 }],
    });
});

test.describe('without permissions', () => {
  test.use({ permissions: [] });

  test('acceptance 6: a denied microphone is explained, with Settings and Add manually', async ({
    page,
    openAccount,
  }) => {
    await openAccount();

    await page.getByTestId('button-add-voice').click();

    await expect(page.getByText('Sutura needs the microphone')).toBeVisible();
    const settingsOpened = page.waitForEvent('dialog').then((dialog) => dialog.accept());
    await page.getByRole('button', { name: 'Open Settings' }).click();
    await settingsOpened;
    await page.getByTestId('button-enter-manually').click();
    await expect(page.getByTestId('screen-entry-form')).toBeVisible();
  });
});
