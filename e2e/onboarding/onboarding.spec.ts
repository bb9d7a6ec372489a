import { SHORT_NOTICE } from '@shared/notice';
import { LOCALES, TERMS_VERSION } from '@shared/profile';
import { createEmail, expect, requestCode, test } from '../support';

for (const locale of LOCALES) {
  test.describe(`on a small phone in ${locale}`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    test('the notice needs no scrolling, and the documents open offline', async ({
      page,
      device,
    }) => {
      await device.openApp();
      await expect(page.getByTestId('notice-short')).toContainText(SHORT_NOTICE[locale].body);
      await expect(page.getByTestId('notice-short')).toBeInViewport({ ratio: 1 });

      await device.goOffline();
      await page.getByTestId('notice-short').click();
      await page.getByTestId('chip-privacy').click();
      await expect(page.getByTestId('screen-legal')).toContainText('ML Kit');
      await page.getByTestId('chip-terms').click();
      await expect(page.getByTestId('screen-legal')).toContainText(/14 (days|dní)/);
    });
  });
}

test('sign-in recovers from a wrong address and a wrong code', async ({
  page,
  device,
  createAccount,
  getSignInCode,
}) => {
  const { email } = await createAccount({ entries: [{}] });
  device.allowNetworkFailure('/auth/email/verify');
  await page.clock.install();
  await device.openApp();
  await page.getByTestId('input-email').fill('doctor@');
  await page.getByTestId('button-send-code').click();
  await expect(page.getByTestId('input-email-error')).toBeVisible();

  await requestCode(page, createEmail());
  await page.getByTestId('button-change-email').click();
  await requestCode(page, ` ${email.toUpperCase()} `);
  await page
    .getByTestId('input-code')
    .fill((await getSignInCode(email)) === '000000' ? '111111' : '000000');
  await expect(page.getByTestId('input-code-error')).toContainText('wrong or has expired');
  await expect(page.getByTestId('input-code')).toBeEmpty();

  await page.clock.fastForward(31_000);
  await page.getByTestId('button-resend-code').click();
  await expect(page.getByTestId('button-resend-code')).toBeDisabled();
  const code = await getSignInCode(email);
  await page.getByTestId('input-code').fill(`Code: ${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByTestId('row-entry')).toHaveCount(1);
});

test('Setup resumes after a restart and syncs every answer', async ({ page, openAccount }) => {
  const account = await openAccount({ profile: null });
  await page.getByTestId('input-accept-terms').click();
  await page.getByTestId('button-continue').click();
  await expect(page.getByTestId('setup-step-specialty')).toBeVisible();

  await page.reload();
  await page.getByTestId('input-specialty').fill('Expedition medicine');
  await page.getByTestId('option-free-text').click();
  await page.getByTestId('button-continue').click();
  await expect(page.getByTestId('input-default-role-assist')).toBeChecked();
  await page.getByTestId('input-stage-specialist').click();
  await page.getByTestId('input-display-name').fill('MUDr. Jana Nováková');
  await page.getByTestId('input-default-role-operator').click();
  await page.getByTestId('button-continue').click();

  await expect
    .poll(async () => (await account.api.exportData()).user)
    .toMatchObject({
      termsVersion: TERMS_VERSION,
      termsAcceptedAt: expect.any(String),
      specialty: 'Expedition medicine',
      stage: 'specialist',
      displayName: 'MUDr. Jana Nováková',
      defaultRole: 'operator',
    });
});

test('a new terms version is accepted again, without the other steps', async ({
  page,
  openAccount,
}) => {
  await openAccount({ profile: { termsVersion: TERMS_VERSION - 1 }, entries: [{}] });
  await expect(page.getByRole('heading', { name: 'The terms have changed' })).toBeVisible();
  await page.getByTestId('input-accept-terms').click();
  await page.getByTestId('button-continue').click();
  await expect(page.getByTestId('row-entry')).toHaveCount(1);
});
