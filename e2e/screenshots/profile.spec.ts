import { expect, test } from './fixtures';

test('profile', async ({ page, device, openAccount, captureScreen }) => {
  await openAccount({
    profile: { displayName: 'MUDr. Jana Nováková' },
    usage: { scans: 10, voice: 1 },
    milestones: [{}, {}],
  });
  await page.getByTestId('tab-profile').click();
  await expect(page.getByTestId('card-plan-free')).toBeVisible();
  await captureScreen('profile');
  await page.getByTestId('button-edit-profile').click();
  await captureScreen('profile-edit');
  await page.getByTestId('button-back').click();
  await page.getByTestId('button-language').click();
  await captureScreen('profile-language');
  await page.getByTestId('button-close-sheet').click();

  await page.getByTestId('tab-logbook').click();
  await page.getByTestId('button-add-scan').click();
  await expect(page.getByTestId('button-purchase')).toBeVisible();
  await captureScreen('paywall');
  await page.getByTestId('button-close').click();
  await page.getByTestId('tab-profile').click();
  await page.getByTestId('button-upgrade').click();
  await device.setFake('billingScenario', 'refusedPurchase');
  await page.getByTestId('button-purchase').click();
  await expect(page.getByTestId('banner-purchase-failure')).toBeVisible();
  await captureScreen('paywall-refused');
  await device.setFake('billingScenario', 'normal');
  await page.getByTestId('button-purchase').click();
  await expect(page.getByTestId('card-plan-trial')).toBeVisible();
  await captureScreen('profile-trial');

  await page.getByTestId('button-app-lock').click();
  await captureScreen('profile-app-lock');
  await page.getByTestId('button-dialog-confirm').click();
  await page.getByTestId('notice-short').scrollIntoViewIfNeeded();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreen('profile-bottom');

  await page.getByTestId('button-delete-account').click();
  await captureScreen('delete-account');

  await device.setFake('deviceAuthentication', 'refused');
  await page.reload();
  await expect(page.getByTestId('screen-app-lock')).toBeVisible();
  await captureScreen('app-lock');
});
