import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

export async function openExport(page: Page) {
  await page.getByTestId('tab-profile').click();
  await page.getByTestId('button-open-export').click();
}

export async function selectRoleFilter(page: Page, role: string) {
  await page.getByTestId('screen-export').getByTestId('chip-filter-role').click();
  await page.getByTestId(`option-${role}`).click();
  await page.getByTestId('button-apply-filter').click();
}

/** Presses a button and returns the text of the file that is then shared. */
export async function downloadExport(page: Page, buttonTestId = 'button-export') {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId(buttonTestId).click(),
  ]);
  return readFile(await download.path(), 'utf8');
}
