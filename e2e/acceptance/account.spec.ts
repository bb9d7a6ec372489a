import type { Page } from '@playwright/test';
import { createEmail, expect, expectAccessible, signIn, test } from '../support';

async function completeSetup(page: Page) {
  for (const testId of ['input-accept-terms', 'option-general_surgery', 'input-stage-trainee']) {
    await expect(page.getByTestId(testId)).not.toBeChecked();
    await expect(page.getByTestId('button-continue')).toBeDisabled();
    await page.getByTestId(testId).click();
    await page.getByTestId('button-continue').click();
  }
}

test('acceptance 1: Setup needs the terms, then shows an empty Logbook with three add options', async ({
  page,
  device,
  getSignInCode,
}) => {
  await device.openApp();
  await signIn(page, createEmail(), getSignInCode);

  await completeSetup(page);

  await expect(page.getByRole('heading', { name: 'No entries yet' })).toBeVisible();
  for (const name of [/^Scan/, /^Dictate/, /^Add manually/]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  await expectAccessible(page);
});

test('acceptance 12: after deleting the account, signing in shows a fresh Setup and no entries', async ({
  page,
  device,
  openAccount,
  getSignInCode,
}) => {
  const { email } = await openAccount({ entries: [{}], milestones: [{}] });
  device.allowNetworkFailure('/sync');
  await expect(page.getByTestId('row-entry')).toHaveCount(1);

  await page.getByTestId('tab-profile').click();
  await page.getByTestId('button-delete-account').click();
  await expect(page.getByTestId('button-confirm-deletion')).toBeDisabled();
  await page.getByTestId('input-deletion-confirmation').fill('delete ');
  await page.getByTestId('button-confirm-deletion').click();
  await expect(page.getByTestId('banner-account-deleted')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);

  await signIn(page, email, getSignInCode);
  await completeSetup(page);
  await expect(page.getByRole('heading', { name: 'No entries yet' })).toBeVisible();
});
