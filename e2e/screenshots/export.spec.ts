import { openExport, selectRoleFilter } from '../export/exportActions';
import { expect, test } from './fixtures';

test('export', async ({ page, device, openAccount, captureScreen }) => {
  await openAccount({ entries: Array(24).fill({}), milestones: [{}] });
  await openExport(page);
  await expect(page.getByTestId('option-format-pdf')).toContainText('Premium');
  await captureScreen('export');
  await page.route('**/export', () => {}, { times: 1 });
  await page.getByTestId('button-export').click();
  await captureScreen('export-progress');
  await page.getByTestId('button-cancel-export').click();

  await page.getByTestId('option-format-pdf').click();
  await page.getByTestId('note-export-hint').scrollIntoViewIfNeeded();
  await captureScreen('export-pdf');
  await selectRoleFilter(page, 'observer');
  await expect(page.getByTestId('button-export')).toBeDisabled();
  await captureScreen('export-no-matches');
  await selectRoleFilter(page, 'assist');
  await page.getByTestId('button-export').click();
  await page.getByTestId('button-purchase').click();
  await expect(page.getByTestId('sheet-missing-name')).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreen('export-missing-name');
  await page.getByTestId('button-close-sheet').click();

  await device.goOffline();
  await page.getByTestId('option-format-allData').click();
  await page.getByTestId('banner-export-offline').scrollIntoViewIfNeeded();
  await captureScreen('export-offline');
  await page.getByTestId('button-export').click();
  await expect(page.getByTestId('dialog')).toBeVisible();
  await captureScreen('export-device-only');
  await page.getByTestId('button-dialog-confirm').click();

  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('No space left on device');
    };
  });
  await page.getByTestId('button-export').click();
  await expect(page.getByTestId('banner-export-failed')).toBeVisible();
  await captureScreen('export-failed');
});
