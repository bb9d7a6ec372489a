import { getSecretKey } from '@dev/browser/storageKeys';
import { createEmail, requestCode, signIn } from '../support';
import { expect, test } from './fixtures';

test('welcome to setup', async ({ page, device, getSignInCode, captureScreen }) => {
  await device.openApp();
  await captureScreen('welcome');
  await page.getByTestId('notice-short').click();
  for (const document of ['notice', 'terms', 'privacy']) {
    await page.getByTestId(`chip-${document}`).click();
    await captureScreen(`legal-${document}`);
  }
  await page.getByTestId('button-back').click();
  await page.getByTestId('button-send-code').click();
  await captureScreen('welcome-error');

  const email = createEmail();
  await requestCode(page, email);
  await captureScreen('sign-in-code');
  await page.getByTestId('input-code').fill(await getSignInCode(email));
  const testIdByStep = {
    terms: 'input-accept-terms',
    specialty: 'option-general_surgery',
    stage: 'input-stage-trainee',
  };
  for (const [step, testId] of Object.entries(testIdByStep)) {
    await expect(page.getByTestId(`setup-step-${step}`)).toBeVisible();
    await captureScreen(`setup-${step}`);
    await page.getByTestId(testId).click();
    await page.getByTestId('button-continue').click();
  }
});

test('first sync and storage error', async ({
  page,
  device,
  createAccount,
  getSignInCode,
  captureScreen,
}) => {
  const { email } = await createAccount({ entries: [{}] });
  device.allowNetworkFailure('/sync');
  await page.route('**/sync', (route) => route.abort());
  await device.openApp();
  await signIn(page, email, getSignInCode);
  await expect(page.getByTestId('button-retry')).toBeVisible();
  await captureScreen('logbook-first-sync');

  await page.evaluate((key) => localStorage.setItem(key, '{'), getSecretKey('session'));
  await page.reload();
  await expect(page.getByTestId('screen-storage-error')).toBeVisible();
  await captureScreen('storage-error');
});
