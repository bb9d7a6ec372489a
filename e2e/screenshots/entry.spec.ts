import { generateEntries, generateMilestones } from '@dev/sampleData';
import { addDays, getToday } from '@shared/date';
import type { Locale } from '@shared/profile';
import { expectServerEntries, openReview } from '../entry/entryActions';
import { addEntry, fillEntryForm, openEntryForm, saveEntryForm } from '../support';
import { expect, test } from './fixtures';

function createSeed(locale: Locale) {
  const options = { seed: 1, endDate: addDays(getToday(), -1), locale };
  return {
    entries: generateEntries({ ...options, count: 60, monthCount: 6 }),
    milestones: generateMilestones({ ...options, count: 40 }),
  };
}

test('entry form and detail', async ({ page, device, openAccount, captureScreen, language }) => {
  await openAccount(createSeed(language));
  await openEntryForm(page);
  await expect(page.getByTestId('button-recent-procedure').first()).toBeVisible();
  await captureScreen('entry-form-empty');

  await fillEntryForm(page, { duration: '0', date: addDays(getToday(), 1) });
  await page.getByTestId('button-save-entry').click();
  await captureScreen('entry-form-errors');

  await page.getByTestId('button-today').click();
  await fillEntryForm(page, { duration: '1:10', role: 'operator', notes: '780123/3540' });
  await page.getByTestId('input-procedure').fill('lap');
  await expect(page.getByTestId('button-suggestion').first()).toBeVisible();
  await captureScreen('entry-form-suggestions');
  await page.getByTestId('button-suggestion').first().click();
  await page.getByTestId('input-diagnosis').click();
  await page.getByTestId('button-suggestion').first().click();
  await page.getByTestId('input-setting').click();
  await captureScreen('entry-form-milestones');
  await page.getByTestId('button-suggestion').first().click();
  await page.getByTestId('button-tag-milestone').click();
  await captureScreen('entry-form-tags');

  await device.openApp();
  await expect(page.getByTestId('banner-unfinished-entry')).toBeVisible();
  await captureScreen('entry-unfinished');
  await page.getByTestId('button-continue-entry').click();
  await device.goOffline();
  await page.getByTestId('button-save-entry').click();
  await captureScreen('entry-birth-number');
  await page.getByTestId('button-dialog-confirm').click();
  await expect(page.getByTestId('toast-xp')).toBeVisible();
  await captureScreen('entry-saved');

  await page
    .getByTestId('row-entry')
    .filter({ has: page.getByTestId('mark-pending') })
    .click();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreen('entry-detail');
  await page.getByTestId('button-delete-entry').scrollIntoViewIfNeeded();
  await captureScreen('entry-detail-offline');
});

test('rejected entry', async ({ page, openAccount, captureScreen }) => {
  await page.clock.install({ time: new Date(`${addDays(getToday(), 365)}T12:00`) });
  await openAccount();
  await addEntry(page);
  await page.getByTestId('row-entry').click();
  await expect(page.getByTestId('banner-entry-rejected')).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreen('entry-detail-rejected');
});

test('review', async ({ page, openAccount, captureScreen, language }) => {
  const account = await openAccount(createSeed(language));
  await account.setAi({ mode: 'fixed' });
  await openReview(page);
  await captureScreen('review');
  await page.getByTestId('button-sent-text').click();
  await captureScreen('review-sent-text');
  await page.getByTestId('button-close-sheet').click();
  await page.getByTestId('button-discard-draft').scrollIntoViewIfNeeded();
  await captureScreen('review-actions');
  await page.getByTestId('button-discard-draft').click();
  await page.getByTestId('button-dialog-confirm').click();

  const json = {
    procedure: 'Laparoscopic cholecystectomy with cholangiography and umbilical hernia repair',
    role: 'first_assist',
    confidence: { procedure: 0.9, role: 0.9, date: 0.3 },
  };
  await page.route('**/ai/scan', (route) => route.fulfill({ json }));
  await openReview(page);
  await captureScreen('review-flagged');
});

test('entry changed on another device', async ({
  page,
  device,
  createDevice,
  openAccount,
  captureScreen,
}) => {
  const account = await openAccount({ entries: [{}] });
  const otherDevice = await createDevice();
  await otherDevice.openApp(account);
  await device.goOffline();
  for (const [index, editingPage] of [page, otherDevice.page].entries()) {
    await editingPage.getByTestId('row-entry').click();
    await editingPage.getByTestId('button-edit-entry').click();
    await fillEntryForm(editingPage, {
      notes: 'Retrocaecal, with dense adhesions. '.repeat(index + 2),
    });
    await saveEntryForm(editingPage);
  }
  await expectServerEntries(account).toMatchObject([{ notes: expect.any(String) }]);
  await device.goOnline();
  await expect(page.getByTestId('banner-entry-conflict')).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreen('entry-detail-conflict');

  await device.goOffline();
  await otherDevice.page.getByTestId('button-delete-entry').click();
  await otherDevice.page.getByTestId('button-dialog-confirm').click();
  await expectServerEntries(account).toEqual([]);
  await device.goOnline();
  await expect(page.getByTestId('state-not-found')).toBeVisible();
  await captureScreen('entry-detail-deleted');
});
