import { expect, expectAccessible, test } from '../support';

test('the trial continues with the dictation that reached the limit', async ({
  page,
  openAccount,
}) => {
  await openAccount({ usage: { voice: 10 } });
  await page.getByTestId('button-add-voice').click();
  await expect(page.getByTestId('paywall-reason-voice')).toContainText('They reset on 1 ');
  await expectAccessible(page);

  await page.getByTestId('button-purchase').click();
  await page.getByTestId('screen-dictate').getByTestId('button-close').click();
  await page.getByTestId('tab-profile').click();
  await expect(page.getByTestId('card-plan-trial')).toContainText('14 days left');
});

test('at the limit, manual entry is one tap away', async ({ page, openAccount }) => {
  await openAccount({ usage: { scans: 10 } });
  await page.getByTestId('button-add-scan').click();
  await page.getByTestId('button-paywall-manual').click();
  await expect(page.getByTestId('input-procedure')).toBeVisible();
});

test('an expired plan is renewed after a refused purchase', async ({
  page,
  device,
  openAccount,
}) => {
  await openAccount({ entitlement: 'expired' });
  await page.getByTestId('tab-profile').click();
  await expect(page.getByTestId('card-plan-expired')).toContainText('Premium ended on');

  await device.setFake('billingScenario', 'refusedPurchase');
  await page.getByTestId('button-upgrade').click();
  await page.getByTestId('option-premium_yearly').click();
  await page.getByTestId('button-purchase').click();
  await expect(page.getByTestId('banner-purchase-failure')).toContainText('haven’t been charged');

  await device.setFake('billingScenario', 'normal');
  await page.getByTestId('button-purchase').click();
  await expect(page.getByTestId('card-plan-active')).toBeVisible();
  await expect(page.getByTestId('button-manage-subscription')).toBeVisible();
});

test('a slow restore stays busy until it finds the subscription', async ({
  page,
  device,
  openAccount,
}) => {
  const account = await openAccount();
  await page.getByTestId('tab-profile').click();
  await page.getByTestId('button-upgrade').click();
  await page.getByTestId('button-restore').click();
  await expect(page.getByTestId('banner-purchase-failure')).toContainText('No active subscription');

  await account.setEntitlement('active');
  await device.setFake('billingScenario', 'slowRestore');
  await page.getByTestId('button-restore').click();
  await expect(page.getByTestId('button-restore')).toHaveAttribute('aria-busy', 'true');
  await expect(page.getByTestId('card-plan-active')).toBeVisible();
});
