import { createDemoLogbook, generateEntries } from '@dev/sampleData';
import { getToday } from '@shared/date';
import { createStaleWrite, syncFromOtherDevice } from '../sync/conflictSeed';
import { expect, test } from './fixtures';

test('empty logbook', async ({ page, openAccount, captureScreen }) => {
  await openAccount();
  await expect(page.getByTestId('state-empty-logbook')).toBeVisible();
  await captureScreen('logbook-empty');
});

test('logbook and filters', async ({ page, device, language, openAccount, captureScreen }) => {
  const demo = createDemoLogbook(getToday());
  const entries =
    language === 'en'
      ? demo.entries
      : generateEntries({
          count: 231,
          seed: 3,
          endDate: getToday(),
          monthCount: 12,
          locale: language,
        });
  await openAccount({ ...demo, entries });
  await expect(page.getByTestId('row-entry').first()).toBeVisible();
  await captureScreen('logbook');

  await page.getByTestId('button-add').click();
  await captureScreen('logbook-speed-dial');
  await page.keyboard.press('Escape');

  await page.getByTestId('chip-filter-role').click();
  await page.getByTestId('option-first_assist').click();
  await captureScreen('logbook-filter-role');
  await page.getByTestId('button-apply-filter').click();

  await page.getByTestId('chip-filter-dates').click();
  await page.getByTestId('chip-range-lastMonth').click();
  await captureScreen('logbook-filter-dates');
  await page.getByTestId('button-apply-filter').click();

  await page.getByTestId('input-search').fill('xyz');
  await expect(page.getByTestId('state-no-match')).toBeVisible();
  await captureScreen('logbook-no-match');

  await page.getByTestId('button-show-all').click();
  await device.goOffline();
  await expect(page.getByTestId('banner-offline')).toBeVisible();
  await captureScreen('logbook-offline');
});

test('sync and conflicts', async ({ page, device, language, createAccount, captureScreen }) => {
  const account = await createAccount({
    entries: generateEntries({
      count: 5,
      seed: 3,
      endDate: getToday(),
      monthCount: 1,
      locale: language,
    }),
    milestones: [{ name: 'APPE', wholeWordKeywords: ['APPE'] }],
  });
  await syncFromOtherDevice(account, {
    entries: [createStaleWrite(account.entries[0], { durationMin: 77, role: 'observer' })],
    milestones: [createStaleWrite(account.milestones[0], { targetCount: 25 })],
  });
  await device.openApp(account);
  await expect(page.getByTestId('button-resolve-sync')).toBeVisible();
  await captureScreen('logbook-conflict');

  await page.getByTestId('button-resolve-sync').click();
  await expect(page.getByTestId('row-conflict')).toHaveCount(2);
  await captureScreen('sync-conflicts');

  for (const [name, title] of [
    ['entry', account.entries[0].procedure],
    ['milestone', /APPE/],
  ]) {
    await page.getByTestId('row-conflict').filter({ hasText: title }).click();
    await expect(page.getByTestId('card-version-other')).toBeVisible();
    await captureScreen(`conflict-${name}`);
    await page.getByTestId('button-keep-current').click();
  }
  await expect(page.getByTestId('state-sync-synced')).toBeVisible();
  await captureScreen('sync');
});
