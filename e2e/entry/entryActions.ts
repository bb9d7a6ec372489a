import type { Page } from '@playwright/test';
import { pickPhotos } from '../capture/captureActions';
import { expect, getSamplePhotoPath, pressAddAction, type Account } from '../support';

/** Polls the entries that the server holds. */
export function expectServerEntries(account: Account) {
  return expect.poll(async () => (await account.api.exportData()).entries);
}

/** Scans the English sample photo, starting on Logbook. */
export async function openReview(page: Page) {
  await pressAddAction(page, 'scan');
  await pickPhotos(page, getSamplePhotoPath('en'));
  await expect(page.getByTestId('input-procedure')).toBeVisible({ timeout: 120_000 });
}
