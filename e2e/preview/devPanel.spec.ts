import { SAMPLE_REPORTS } from '@dev/ocr/sampleReports';
import { expect, expectAccessible, test } from '../support';

test.use({ viewport: { width: 1280, height: 900 } });

test('the app is confined to a phone-sized frame beside the panel', async ({ page, device }) => {
  await device.openApp();
  const welcomeScreen = page.frameLocator('iframe').getByTestId('screen-welcome');
  expect(await welcomeScreen.evaluate(() => [innerWidth, innerHeight])).toEqual([390, 844]);
  await expect(page.getByText('Fake, a sample transcript')).toBeVisible();

  await page.getByRole('button', { name: 'Trial' }).click();
  await expect(page.getByRole('alert')).toHaveText('Sign in first.');
  await expectAccessible(page);
});

test("the panel shows and sets the account's plan", async ({ page, openAccount }) => {
  const account = await openAccount({ entitlement: 'expired' });
  await expect(page.getByRole('button', { name: 'Expired', pressed: true })).toBeVisible();

  await page.getByRole('button', { name: 'Trial' }).click();

  await expect(page.getByRole('button', { name: 'Trial', pressed: true })).toBeVisible();
  expect(await account.api.getEntitlement()).toMatchObject({ premium: true, source: 'trial' });
});

test('a sample photo is scanned without a file chooser', async ({ page, openAccount }) => {
  let fileChooserCount = 0;
  page.on('filechooser', () => fileChooserCount++);
  await openAccount();
  const app = page.frameLocator('iframe');
  await expect(app.getByTestId('button-add-scan')).toBeVisible();

  await page.getByRole('button', { name: 'Slovak' }).click();

  await expect(app.getByTestId('input-procedure')).toHaveValue(
    SAMPLE_REPORTS.sk.expected.procedure!,
    { timeout: 120_000 },
  );
  expect(fileChooserCount).toBe(0);
});
