import { addDays, getToday } from '@shared/date';
import { addEntry, expect, fillEntryForm, openEntryForm, saveEntryForm, test } from '../support';
import { expectServerEntries } from './entryActions';

test('validates on blur and on save, and asks before a changed form is left', async ({
  page,
  openAccount,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openAccount();
  await openEntryForm(page);
  await page.getByTestId('input-duration').fill('1441');
  await page.getByTestId('input-role-operator').click({ delay: 100 });
  await expect(page.getByTestId('input-duration-error')).toBeVisible();
  await expect(page.getByTestId('input-role-operator')).toBeChecked();

  await fillEntryForm(page, { notes: 'Uneventful' });
  await expect(page.getByTestId('input-procedure')).not.toBeInViewport();
  await page.getByTestId('button-save-entry').click();
  await expect(page.getByTestId('input-procedure-error')).toBeInViewport();

  await page.getByTestId('button-close').click();
  await page.getByTestId('button-dialog-cancel').click();
  await expect(page.getByTestId('input-notes')).toHaveValue('Uneventful');
  await page.getByTestId('button-close').click();
  await page.getByTestId('button-dialog-confirm').click();
  await expect(page.getByText('No entries yet')).toBeVisible();
  await expect(page.getByTestId('banner-unfinished-entry')).toHaveCount(0);
});

test('regression (Entry): a double tap on Save stores one entry and goes back one step', async ({
  page,
  openAccount,
}) => {
  const account = await openAccount();
  await openEntryForm(page);
  await fillEntryForm(page, { procedure: 'Appendectomy' });
  await page.getByTestId('button-save-entry').dblclick();

  await page.getByTestId('row-entry').click();
  await page.getByTestId('button-edit-entry').click();
  await fillEntryForm(page, { duration: '1,5 h', supervisor: 'Dr Kováč' });
  await page.getByTestId('button-save-entry').dblclick({ delay: 100 });

  await expect(page.getByTestId('text-durationMin')).toBeVisible();
  await expect(page.getByTestId('text-durationMin')).toHaveText('1 h 30 min');
  await expectServerEntries(account).toMatchObject([
    { durationMin: 90, supervisorName: 'Dr Kováč' },
  ]);
});

test('regression (Entry): a form left open overnight keeps its date', async ({
  page,
  openAccount,
}) => {
  const yesterday = addDays(getToday(), -1);
  await page.clock.install({ time: new Date(`${yesterday}T23:30`) });
  const account = await openAccount();
  await openEntryForm(page);
  await fillEntryForm(page, { procedure: 'Appendectomy' });
  await expect(page.getByTestId('button-today')).toBeChecked();

  await page.clock.fastForward('08:00:00');

  await expect(page.getByTestId('button-yesterday')).toBeChecked();
  await saveEntryForm(page);
  await expectServerEntries(account).toMatchObject([{ date: yesterday }]);
});

test('regression (Entry): the save is reported as done when haptics and sync fail', async ({
  page,
  device,
  openAccount,
}) => {
  await openAccount();
  await page.evaluate(() => {
    navigator.vibrate = () => {
      document.body.dataset.hapticFailed = 'true';
      throw new Error('Vibration is unavailable.');
    };
  });
  device.allowNetworkFailure('/sync');
  await page.route('**/sync', (route) => route.abort());

  await addEntry(page);

  await expect(page.getByTestId('toast')).toContainText('Entry saved');
  await expect(page.locator('body')).toHaveAttribute('data-haptic-failed');
  await expect(page.getByTestId('mark-pending')).toBeVisible();
});

test('previews milestone counts, with a manual tag and a removed match among 40', async ({
  page,
  openAccount,
}) => {
  await openAccount({
    milestones: [
      { name: 'Appendectomy', keywords: ['appendectomy'], initialCount: 17, targetCount: 25 },
      { name: 'Resections', keywords: ['ectomy'], targetCount: 50 },
      ...Array.from({ length: 38 }, (_, index) => ({ name: `Portfolio ${index + 1}` })),
    ],
  });
  const getChip = (name: string) => page.getByTestId('chip-milestone').filter({ hasText: name });
  await openEntryForm(page);
  await fillEntryForm(page, { procedure: 'Open appendectomy' });
  await expect(getChip('Appendectomy')).toContainText('17 → 18 of 25');
  await getChip('Resections').click();
  await expect(getChip('Resections')).not.toBeChecked();
  await page.getByTestId('button-tag-milestone').click();
  await page.getByTestId('input-milestone-search').fill('folio 38');
  await page.getByTestId('option-milestone').click();
  await page.getByTestId('button-confirm-tags').click();
  await saveEntryForm(page);
  await expect(page.getByTestId('toast')).toContainText('17 → 18 of 25');

  await page.getByTestId('row-entry').click();
  await expect(page.getByTestId('row-entry-milestone')).toHaveText([
    /Appendectomy18 of 25$/,
    /Portfolio 381 of 10Tagged by you/,
  ]);
  await page.getByTestId('button-edit-entry').click();
  await expect(getChip('Appendectomy')).toHaveAccessibleName('Appendectomy 18 of 25');
  await fillEntryForm(page, { procedure: 'Laparotomy' });
  await expect(getChip('Appendectomy')).toContainText('18 → 17 of 25');
});

test('deletes after a confirmation, and another device shows that the entry is gone', async ({
  page,
  openAccount,
  createDevice,
}) => {
  const account = await openAccount({ entries: [{}] });
  const otherDevice = await createDevice();
  await otherDevice.openApp(account);
  await otherDevice.page.getByTestId('row-entry').click();
  await otherDevice.goOffline();

  await page.getByTestId('row-entry').click();
  await page.getByTestId('button-delete-entry').click();
  await page.getByTestId('button-dialog-cancel').click();
  await page.getByTestId('button-delete-entry').click();
  await page.getByTestId('button-dialog-confirm').click();

  await expect(page.getByText('No entries yet')).toBeVisible();
  await expectServerEntries(account).toEqual([]);
  await otherDevice.goOnline();
  await expect(otherDevice.page.getByTestId('state-not-found')).toBeVisible();
});

test('a rejected entry shows its reason and syncs once corrected', async ({
  page,
  openAccount,
}) => {
  await page.clock.install({ time: new Date(`${addDays(getToday(), 365)}T12:00`) });
  await openAccount();
  await addEntry(page);
  await page.getByTestId('row-entry').click();
  await expect(page.getByTestId('banner-entry-rejected')).toContainText('can’t be in the future');

  await page.getByTestId('button-correct-entry').click();
  await fillEntryForm(page, { date: getToday() });
  await saveEntryForm(page);

  await expect(page.getByTestId('text-sync-state')).toHaveText('Synced');
});
