import type { Locator } from '@playwright/test';
import { createDemoLogbook, generateEntries } from '@dev/sampleData';
import { addDays, getToday } from '@shared/date';
import { addEntry } from '../support';
import { expect, test } from './fixtures';

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('empty progress', async ({ page, openAccount, captureScreen }) => {
  await openAccount();
  await page.getByTestId('tab-progress').click();
  await expect(page.getByTestId('state-empty-milestones')).toBeVisible();
  await captureScreen('progress-empty');
});

test('progress and achievements', async ({ page, openAccount, captureScreen }) => {
  await openAccount(createDemoLogbook(getToday()));
  await page.getByTestId('tab-progress').click();
  await expect(page.getByTestId('card-overall')).toBeVisible();
  await expect(page.getByTestId('banner-first-sync')).toHaveCount(0);
  await captureScreen('progress');
  await scrollToTop(page.getByTestId('chip-type-all'));
  await captureScreen('progress-milestones');
  await scrollToTop(page.getByTestId('card-milestone').last());
  await captureScreen('progress-statistics');

  await page.getByTestId('card-milestone').filter({ hasText: 'Appendectomy' }).click();
  await expect(page.getByTestId('chart-curve')).toBeVisible();
  await captureScreen('milestone-on-track');
  await page.getByTestId('button-tag-entries').click();
  await page.getByTestId('screen-tag-entries').getByRole('checkbox').first().click();
  await captureScreen('milestone-tag-entries');
  await page.getByTestId('button-close').click();
  await page.getByTestId('button-dialog-confirm').click();
  await page.getByTestId('button-back').click();

  await page.getByTestId('button-achievements').click();
  await expect(page.getByTestId('card-level')).toBeVisible();
  await captureScreen('achievements');
  await page.getByTestId('badge-locked').first().click();
  await captureScreen('achievements-badge');
});

test('30-year career', async ({ page, language, openAccount, captureScreen }) => {
  const today = getToday();
  const milestonesByState = {
    overdue: {
      name: 'Major cases',
      matchesAnyProcedure: true,
      targetCount: 600,
      dueDate: addDays(today, -900),
    },
    empty: {
      name: 'Endoscopy',
      keywords: Array.from({ length: 100 }, (_, index) => `keyword ${index}`),
      initialCount: 12,
      targetCount: 50,
      dueDate: addDays(today, 200),
    },
    completed: { name: 'All cases', matchesAnyProcedure: true, targetCount: 300 },
  };
  await openAccount({
    entries: generateEntries({
      count: 400,
      seed: 1,
      endDate: today,
      monthCount: 360,
      locale: language,
    }),
    milestones: Object.values(milestonesByState),
  });
  await page.getByTestId('tab-progress').click();
  await expect(page.getByTestId('banner-first-sync')).toHaveCount(0);
  await page.getByTestId('chip-timeline-all').click();
  await page.getByTestId(`button-period-${parseInt(today, 10) - 8}`).click();
  await scrollToTop(page.getByTestId('card-timeline'));
  await captureScreen('progress-career');
  await page.getByTestId('button-show-period-entries').click();
  await expect(
    page.getByTestId('screen-period-entries').getByTestId('row-entry').first(),
  ).toBeVisible();
  await captureScreen('progress-period-entries');

  for (const [state, { name }] of Object.entries(milestonesByState)) {
    await page.getByTestId('button-back').click();
    await page.getByTestId('card-milestone').filter({ hasText: name }).click();
    await expect(page.getByTestId('chart-curve')).toBeVisible();
    await captureScreen(`milestone-${state}`);
  }
});

test('celebration offline', async ({ page, device, openAccount, captureScreen }) => {
  await openAccount({ milestones: [{ keywords: ['append'], initialCount: 9 }] });
  await expect(page.getByTestId('state-empty-logbook')).toBeVisible();
  await device.goOffline();
  await addEntry(page, { role: 'operator' });
  await expect(page.getByTestId('celebration')).toBeVisible();
  await captureScreen('achievements-celebration');
});
