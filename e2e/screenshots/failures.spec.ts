import { pressAddAction } from '../support';
import { expect, test } from './fixtures';

test('read errors and a crash', async ({ page, device, openAccount, captureScreen }) => {
  async function captureAndRetry(testId: string, name: string) {
    await expect(page.getByTestId(testId)).toBeVisible();
    await captureScreen(name);
    await device.setFake('fault', 'none');
    await page.getByTestId('button-retry').click();
    await expect(page.getByTestId(testId)).toBeHidden();
  }

  await openAccount({ entries: [{}] });
  // The reads that follow the first sync must finish before the fault begins.
  await page.getByTestId('input-search').fill('app');
  await expect(page.getByTestId('text-match-count')).toBeVisible();
  await device.setFake('fault', 'databaseRead');
  await page.getByTestId('row-entry').click();
  await captureAndRetry('state-read-error', 'read-error');
  await page.getByTestId('button-back').click();

  await device.setFake('fault', 'databaseRead');
  await page.getByTestId('input-search').fill('append');
  await captureAndRetry('state-read-error', 'logbook-read-error');

  await device.setFake('fault', 'datePickerRender');
  await pressAddAction(page, 'manual');
  await page.getByTestId('input-date').click();
  await captureAndRetry('screen-crash', 'crash');
  await expect(page.getByTestId('row-entry')).toHaveCount(1);
});
