import { expect, test } from '../support';

test('acceptance 8: a fourth milestone on the free plan opens the Paywall', async ({
  page,
  openAccount,
}) => {
  await openAccount({ milestones: [{}, {}, {}] });
  await page.getByTestId('tab-progress').click();

  await page.getByTestId('button-new-milestone').click();
  await expect(page.getByTestId('paywall-reason-milestones')).toBeVisible();
  await page.getByTestId('button-close').click();
  await expect(page.getByTestId('screen-progress')).toBeVisible();

  await page.getByTestId('button-new-milestone').click();
  await page.getByTestId('button-purchase').click();
  await expect(page.getByTestId('screen-milestone-form')).toBeVisible();
});
