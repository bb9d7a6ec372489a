import { DEMO_EMAIL } from '@dev/demoEmail';
import { seedDemoAccount } from '@dev/server/demoAccount';
import { expect, test } from '../support';

test.use({ viewport: { width: 1280, height: 900 } });

test('the demo account opens through the emailed code', async ({ page, device, preview }) => {
  await seedDemoAccount(preview.apiServer.dependencies);
  await device.openApp();
  const app = page.frameLocator('iframe');

  await page.getByRole('button', { name: 'Open demo account' }).click();

  await expect(app.getByTestId('button-add')).toBeVisible();
  expect(preview.apiServer.smtpSink.findMessage(DEMO_EMAIL)).toBeDefined();
});

test('the panel shows the newest code and enters it', async ({
  page,
  device,
  createAccount,
  getSignInCode,
}) => {
  const { email } = await createAccount();
  await device.openApp();
  const app = page.frameLocator('iframe');
  await app.getByTestId('input-email').fill(email);
  await app.getByTestId('button-send-code').click();

  await page.getByRole('button', { name: await getSignInCode(email) }).click();

  await expect(app.getByTestId('screen-logbook')).toBeVisible();
});
