import { expect, type Page } from '@playwright/test';
import type { LocalDate } from '@shared/date';
import type { Role } from '@shared/entry';

/** Each text member is typed into `input-<member>`. */
interface EntryInput {
  procedure?: string;
  date?: LocalDate;
  role?: Role;
  duration?: string;
  diagnosis?: string;
  operator?: string;
  supervisor?: string;
  setting?: string;
  notes?: string;
}

/** Presses an add action on Logbook, in the speed dial or in the empty state. */
export async function pressAddAction(page: Page, action: 'scan' | 'voice' | 'manual') {
  const firstRow = page.getByTestId('screen-logbook').getByTestId('row-entry').first();
  await expect(firstRow.or(page.getByTestId('state-empty-logbook'))).toBeVisible();
  if (await firstRow.isVisible()) await page.getByTestId('button-add').click();
  await page.getByTestId(`button-add-${action}`).click();
}

export async function openEntryForm(page: Page) {
  await pressAddAction(page, 'manual');
  await expect(page.getByTestId('input-procedure')).toBeVisible();
}

export async function fillEntryForm(page: Page, { date, role, ...texts }: EntryInput) {
  for (const [name, text] of Object.entries(texts)) {
    await page.getByTestId(`input-${name}`).fill(text);
    await page.getByTestId(`input-${name}`).blur();
  }
  if (role) await page.getByTestId(`input-role-${role}`).click();
  if (date) {
    await page.getByTestId('input-date').click();
    await page.getByTestId('input-date-picker').fill(date);
    await page.getByTestId('button-confirm-date').click();
  }
}

/** Saves the entry form or Review, and waits until it has closed. */
export async function saveEntryForm(page: Page) {
  await page.getByTestId('button-save-entry').click();
  await expect(page.getByTestId('button-save-entry')).toBeHidden();
}

/** Adds a manual entry, starting and ending on Logbook. */
export async function addEntry(page: Page, input: EntryInput = {}) {
  await openEntryForm(page);
  await fillEntryForm(page, { procedure: 'Appendectomy', ...input });
  await saveEntryForm(page);
}
