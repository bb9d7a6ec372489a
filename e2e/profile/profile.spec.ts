import { addEntry, expect, signIn, test } from '../support';

test('edits the profile, and applies language and theme at once', async ({ page, openAccount }) => {
  await openAccount();
  await page.getByTestId('tab-profile').click();
  await page.getByTestId('button-edit-profile').click();
  await page.getByTestId('input-display-name').fill('MUDr. Eva Malá');
  await page.getByTestId('button-choose-specialty').click();
  await page.getByTestId('option-urology').click();
  await page.getByTestId('button-back').click();
  await page.getByTestId('button-dialog-cancel').click();
  await page.getByTestId('button-save-profile').click();
  await expect(page.getByTestId('button-edit-profile')).toContainText('MUDr. Eva Malá');

  await page.getByTestId('button-appearance').click();
  await page.getByTestId('option-dark').click();
  await page.getByTestId('button-language').click();
  await page.getByTestId('option-sk').click();
  await expect(page.getByTestId('button-edit-profile')).toContainText('Urológia');

  await page.reload();
  await expect(page.getByTestId('tab-logbook')).toHaveText('Denník');
  await expect(page.getByTestId('screen-logbook')).toHaveCSS('background-color', 'rgb(11, 16, 20)');
});

test('regression (Session): signing out states the pending count, and the next account sees nothing', async ({
  page,
  device,
  openAccount,
  createAccount,
  getSignInCode,
}) => {
  await openAccount({ entries: [{}] });
  const secondAccount = await createAccount();
  await device.goOffline();
  await addEntry(page, { procedure: 'Chest drain' });

  await page.getByTestId('tab-profile').click();
  await expect(page.getByTestId('button-open-sync')).toContainText('1 change waiting');
  await page.getByTestId('button-sign-out').click();
  await expect(page.getByTestId('dialog')).toContainText('1 unsynced record');
  await page.getByTestId('button-dialog-confirm').click();
  await expect(page.getByTestId('screen-welcome')).toBeVisible();

  await device.goOnline();
  await signIn(page, secondAccount.email, getSignInCode);
  await expect(page.getByTestId('state-empty-logbook')).toBeVisible();
});

test('the app lock hides the logbook until the user is authenticated', async ({
  page,
  device,
  openAccount,
}) => {
  await openAccount({ entries: [{}] });
  await page.getByTestId('tab-profile').click();
  await page.getByTestId('button-app-lock').click();
  await page.getByTestId('button-dialog-confirm').click();
  await expect(page.getByTestId('button-app-lock')).toContainText('On');

  await device.setFake('deviceAuthentication', 'refused');
  await page.reload();
  await page.getByTestId('button-unlock').click();
  await expect(page.getByTestId('row-entry')).toBeAttached();
  await expect(page.getByRole('button', { name: /Appendectomy/ })).toHaveCount(0);

  await device.setFake('deviceAuthentication', 'accepted');
  await page.getByTestId('button-unlock').click();
  await expect(page.getByRole('button', { name: /Appendectomy/ })).toBeVisible();
});

test('deleting offline erases nothing; a deletion elsewhere erases this device', async ({
  page,
  device,
  openAccount,
}) => {
  const account = await openAccount({ entries: [{}] });
  await device.goOffline();
  await page.getByTestId('tab-profile').click();
  await page.getByTestId('button-delete-account').click();
  await page.getByTestId('input-deletion-confirmation').fill('DELETE');
  await page.getByTestId('button-confirm-deletion').click();
  await expect(page.getByTestId('banner-deletion-failed')).toContainText('Nothing was erased');
  await page.reload();
  await expect(page.getByTestId('row-entry')).toHaveCount(1);

  await account.api.requestApi('DELETE', '/account');
  await device.goOnline();
  await expect(page.getByTestId('banner-account-deleted')).toBeVisible();
});
