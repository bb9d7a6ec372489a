import { startHttpServer } from '@server/http/httpServer';
import { expect, test } from '../support';

test('console errors, uncaught errors and other origins are reported', async ({
  page,
  device,
  errorMonitor,
}) => {
  const otherServer = await startHttpServer((_request, response) => response.end(), '127.0.0.1', 0);
  await device.openApp();
  device.allowNetworkFailure('/declared');

  await page.evaluate(async (otherPort) => {
    console.error('Logged');
    await fetch(`http://127.0.0.1:${otherPort}/`, { mode: 'no-cors' });
    await fetch('/declared');
    await fetch('/missing');
    void Promise.reject(new Error('Rejected'));
  }, otherServer.port);

  await expect
    .poll(() => errorMonitor.errors.toSorted())
    .toEqual([
      expect.stringMatching(/^Console error: Failed to load .*\/missing/),
      expect.stringMatching(/^Console error: Logged/),
      `Request to another origin: http://127.0.0.1:${otherServer.port}/`,
      expect.stringMatching(/^Uncaught error: Error: Rejected/),
    ]);
  errorMonitor.errors.length = 0;
  await otherServer.close();
});

test('an account is seeded on the server', async ({ createAccount }) => {
  const account = await createAccount({
    entries: Array(501).fill({}),
    milestones: [{ keywords: ['append'] }],
    entitlement: 'trial',
    usage: { scans: 10 },
  });
  const { entries, milestones, entitlement, usage } = await account.api.exportData();
  expect([entries.length, milestones.length]).toEqual([501, 1]);
  expect(entitlement.source).toBe('trial');
  expect(usage).toMatchObject([{ scans: 10, voice: 0 }]);
});

test('a second device goes offline alone, relaunches and syncs on reconnecting', async ({
  page,
  openAccount,
  createDevice,
}) => {
  const account = await openAccount();
  const secondDevice = await createDevice();
  await secondDevice.openApp(account);

  await secondDevice.goOffline();
  await secondDevice.page.reload();

  await expect(secondDevice.page.getByTestId('screen-logbook')).toBeVisible();
  expect(await secondDevice.page.evaluate(() => navigator.onLine)).toBe(false);
  expect(await page.evaluate(() => navigator.onLine)).toBe(true);
  const [response] = await Promise.all([
    secondDevice.page.waitForResponse('**/sync'),
    secondDevice.goOnline(),
  ]);
  expect(response.status()).toBe(200);
});

test.describe('with only the camera allowed', () => {
  test.use({ permissions: ['camera'] });

  test('the camera shows the portrait sample photo and the microphone is denied', async ({
    page,
    device,
  }) => {
    await device.openApp();
    const result = await page.evaluate(async () => {
      const video = document.createElement('video');
      video.srcObject = await navigator.mediaDevices.getUserMedia({ video: true });
      await video.play();
      const audioError = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(String);
      return { isPortrait: video.videoHeight > video.videoWidth, audioError };
    });
    expect(result).toEqual({
      isPortrait: true,
      audioError: expect.stringContaining('NotAllowedError'),
    });
  });
});
