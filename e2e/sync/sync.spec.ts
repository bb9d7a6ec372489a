import type { Page } from '@playwright/test';
import { addDays, getToday, toLocalNoon } from '@shared/date';
import { addEntry, expect, fillEntryForm, saveEntryForm, signIn, test } from '../support';

async function editDuration(page: Page, duration: string) {
  await page.getByTestId('row-entry').click();
  await page.getByTestId('button-edit-entry').click();
  await fillEntryForm(page, { duration });
  await saveEntryForm(page);
  await page.getByTestId('button-back').click();
  await expect(page.getByTestId('mark-pending')).toBeVisible();
}

test('two devices edit one entry offline and keep both versions', async ({
  page,
  device,
  openAccount,
  createDevice,
}) => {
  const account = await openAccount({ entries: [{ durationMin: 30 }] });
  const otherDevice = await createDevice();
  await otherDevice.openApp(account);
  await device.goOffline();
  await otherDevice.goOffline();
  await editDuration(otherDevice.page, '41');
  await editDuration(page, '52');

  await otherDevice.goOnline();
  await expect(otherDevice.page.getByTestId('mark-pending')).toBeHidden();
  await device.goOnline();
  await expect(page.getByTestId('mark-conflict')).toBeVisible();

  await page.getByTestId('button-resolve-sync').click();
  await page.getByTestId('row-conflict').click();
  await expect(page.getByTestId('card-version-current')).toContainText('52 min');
  await expect(page.getByTestId('card-version-other')).toContainText('41 min');
  await page.getByTestId('button-keep-both').click();
  await expect(page.getByTestId('state-sync-synced')).toBeVisible();

  await otherDevice.page.reload();
  await expect(otherDevice.page.getByTestId('row-entry')).toHaveCount(2);
  await expect(otherDevice.page.getByTestId('mark-conflict')).toBeHidden();
  const { entries } = await account.api.exportData();
  expect(entries.map((entry) => entry.durationMin).sort()).toEqual([41, 52]);
});

test('an entry from a wrong clock shows its reason and syncs once corrected', async ({
  page,
  openAccount,
}) => {
  await page.clock.install({ time: toLocalNoon(addDays(getToday(), 30)) });
  await openAccount();
  await addEntry(page, { procedure: 'Chest drain' });
  await expect(page.getByTestId('mark-rejected')).toBeVisible();

  await page.getByTestId('button-resolve-sync').click();
  await expect(page.getByTestId('row-rejected')).toContainText('can’t be in the future');
  await page.getByTestId('row-rejected').click();
  await fillEntryForm(page, { date: getToday() });
  await saveEntryForm(page);
  await expect(page.getByTestId('state-sync-synced')).toBeVisible();
});

test('an interrupted first sync shows neither Setup nor an empty logbook', async ({
  page,
  device,
  createAccount,
  getSignInCode,
}) => {
  const { email } = await createAccount({ entries: [{}, {}] });
  device.allowNetworkFailure('/sync');
  let isReachable = false;
  await page.route('**/sync', (route) => (isReachable ? route.continue() : route.abort()));
  await device.openApp();
  await signIn(page, email, getSignInCode);
  await expect(page.getByTestId('banner-first-sync')).toContainText('can’t be reached');
  await expect(page.getByTestId('state-empty-logbook')).toBeHidden();

  isReachable = true;
  await expect(page.getByTestId('row-entry')).toHaveCount(2);
  await expect(page.getByTestId('banner-first-sync')).toBeHidden();
});
