import { expect, fillEntryForm, saveEntryForm, test } from '../support';
import { expectServerEntries, openReview } from './entryActions';

test('regression (Navigation): the draft survives the Paywall and leaving Review', async ({
  page,
  openAccount,
}) => {
  const account = await openAccount({ entries: [{ date: '2024-05-02' }] });
  await account.setAi({ mode: 'fixed' });
  await openReview(page);

  await test.step('marks the fields and shows the sent text', async () => {
    await expect(page.getByTestId('notice-review')).toContainText('Not a medical device');
    await expect(page.getByTestId('input-diagnosis')).toHaveValue('');
    await expect(page.getByTestId('input-diagnosis-warning')).toContainText('left empty');
    await expect(page.getByTestId('input-role-warning')).toContainText('usual role');
    await expect(page.getByTestId('warning-duplicate')).toBeVisible();
    await page.getByTestId('button-sent-text').click();
    await expect(page.getByTestId('text-sent')).toContainText('[NAME]');
    await page.getByTestId('button-close-sheet').click();
  });

  await test.step('leaving saves nothing and keeps the draft', async () => {
    await page.getByTestId('button-close').click();
    await expect(page.getByTestId('row-entry')).toHaveCount(1);
    await page.getByTestId('button-review-draft').click();
  });

  await test.step('a touch clears only that highlight', async () => {
    await expect(page.getByTestId('input-operator-highlight')).toHaveText('From scan');
    await page.getByTestId('input-operator').click();
    await expect(page.getByTestId('input-operator-highlight')).toBeHidden();
    await expect(page.getByTestId('input-date-highlight')).toBeVisible();
    await fillEntryForm(page, { duration: '50' });
  });

  await test.step('the Paywall leads back to the same form', async () => {
    await expect(page.getByTestId('button-review-premium')).toContainText('9 of 10 free scans');
    await page.getByTestId('button-review-premium').click();
    await page.getByTestId('screen-paywall').getByTestId('button-close').click();
    await expect(page.getByTestId('input-duration')).toHaveValue('50 min');
    await expect(page.getByTestId('input-procedure-highlight')).toBeVisible();
  });

  await saveEntryForm(page);
  await expect(page.getByTestId('screen-logbook')).toBeVisible();
  await expect(page.getByTestId('banner-drafts')).toHaveCount(0);
  await expectServerEntries(account).toContainEqual(
    expect.objectContaining({
      source: 'scan',
      durationMin: 50,
      aiFields: ['procedure', 'date', 'operatorName'],
    }),
  );
});
