import { generateEntries } from '@dev/sampleData';
import { createProcedureMilestone } from '@shared/catalog';
import { getToday } from '@shared/date';
import { expect, test } from './fixtures';

test('milestone form and templates', async ({ page, language, openAccount, captureScreen }) => {
  await openAccount({
    entries: generateEntries({
      count: 200,
      seed: 3,
      endDate: getToday(),
      monthCount: 12,
      locale: language,
    }),
  });
  await page.getByTestId('tab-progress').click();
  await page.getByTestId('button-new-milestone').click();
  await page.getByTestId('button-open-templates').click();
  await captureScreen('milestone-templates');
  await page.getByTestId('button-template-cz_surgery_trunk').click();
  await expect(page.getByTestId('button-select-all')).toBeAttached();
  await captureScreen('milestone-template');
  await page.getByTestId('option-template-row').nth(1).click();
  await captureScreen('milestone-template-rows');
  await page.getByTestId('screen-milestone-template').getByTestId('button-back').click();
  await page.getByTestId('button-back').click();

  await captureScreen('milestone-form');
  await page.getByTestId('chip-milestone-procedure').first().click();
  await page.getByTestId('button-save-milestone').click();
  await expect(page.getByTestId('input-target-count-error')).toBeVisible();
  await captureScreen('milestone-form-error');
  await page.getByTestId('input-keyword').fill('LCHE');
  await page.getByTestId('button-add-suggested-keywords').scrollIntoViewIfNeeded();
  await captureScreen('milestone-form-keywords');
  await page.getByTestId('input-milestone-type').scrollIntoViewIfNeeded();
  await captureScreen('milestone-form-plan');
});

test('excluded words', async ({ page, language, openAccount, captureScreen }) => {
  const procedures = [
    'Hrudná drenáž',
    'Chest drain',
    'Zrušenie hrudnej drenáže',
    'Chest drain removal',
    'Pokus o drenáž hrudníka',
  ];
  await openAccount({
    entries: procedures.map((procedure) => ({ procedure })),
    milestones: [createProcedureMilestone('chest_drain_insertion', language)],
  });
  await page.getByTestId('tab-progress').click();
  await page.getByTestId('card-milestone').click();
  await page.getByTestId('list-excluded-keywords').scrollIntoViewIfNeeded();
  await captureScreen('milestone-detail-exclusions');
  await page.getByTestId('button-edit-milestone').click();
  await page.getByTestId('button-exclude-procedures').click();
  await page.getByTestId('chip-excluded-keyword').last().scrollIntoViewIfNeeded();
  await captureScreen('milestone-form-exclusions');
  await page.getByTestId('list-excluded-procedures').scrollIntoViewIfNeeded();
  await captureScreen('milestone-form-exclusions-preview');
});
