import { addDays, getToday } from '@shared/date';
import { addEntry, expect, fillEntryForm, openEntryForm, saveEntryForm, test } from '../support';

test('acceptance 2: tomorrow is refused; today saves the entry and gives 10 XP', async ({
  page,
  openAccount,
}) => {
  const account = await openAccount();
  await openEntryForm(page);
  await fillEntryForm(page, { procedure: 'Appendectomy', date: addDays(getToday(), 1) });
  await expect(page.getByTestId('input-date-error')).toHaveText('The date can’t be in the future.');
  await page.getByTestId('button-save-entry').click();
  await expect(page.getByTestId('input-date-error')).toBeVisible();

  await page.getByTestId('button-today').click();
  await expect(page.getByTestId('input-date-error')).toBeHidden();
  await saveEntryForm(page);

  await expect(page.getByTestId('toast-xp')).toHaveText('+10 XP');
  await expect(page.getByTestId('row-entry')).toContainText(['Appendectomy']);
  await expect
    .poll(() => account.api.exportData())
    .toMatchObject({ entries: [{ date: getToday(), source: 'manual' }], progress: { xp: 10 } });
});

test('acceptance 9: an offline entry is pending, then synced', async ({
  page,
  device,
  openAccount,
}) => {
  const account = await openAccount();
  await device.goOffline();
  await addEntry(page, { procedure: 'Chest drain insertion' });
  const row = page.getByTestId('row-entry');
  await expect(row.getByTestId('mark-pending')).toBeVisible();
  await row.click();
  await expect(page.getByTestId('text-sync-state')).toHaveText('Pending');

  await device.goOnline();

  await expect(page.getByTestId('text-sync-state')).toHaveText('Synced');
  await page.getByTestId('button-back').click();
  await expect(row).toBeVisible();
  await expect(row.getByTestId('mark-pending')).toHaveCount(0);
  expect((await account.api.exportData()).entries).toMatchObject([
    { procedure: 'Chest drain insertion' },
  ]);
});
