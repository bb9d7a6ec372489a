import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect, type BrowserContext } from '@playwright/test';
import { startExportedPreview, type ExportedPreview } from '@dev/testing/exportedPreview';
import { createSeededAccount, type Account, type AccountSeed } from './account';
import { Device } from './device';
import { monitorErrors, type ErrorMonitor } from './errorMonitor';
import { createLaunchOptions, getSamplePhotoPath } from './launchOptions';

interface TestFixtures {
  /** Fails the test on any error in the default browser context. */
  errorMonitor: ErrorMonitor;
  /** The device behind `page`. */
  device: Device;
  /** Creates another device, with the same browser options and its own storage. */
  createDevice: () => Promise<Device>;
  createAccount: (seed?: AccountSeed) => Promise<Account>;
  /** Creates an account and opens the app on `page`, signed in to it. */
  openAccount: (seed?: AccountSeed) => Promise<Account>;
  /** Returns the newest code that was emailed to `email`, waiting for a first one. */
  getSignInCode: (email: string) => Promise<string>;
}

interface WorkerFixtures {
  preview: ExportedPreview;
  /** The JPEG that the camera shows. Set it with `test.use` at the top of a file. */
  cameraPhotoPath: string;
}

async function expectNoErrors(context: BrowserContext, { errors }: ErrorMonitor) {
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  expect.soft(errors, 'errors in the browser').toEqual([]);
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  cameraPhotoPath: [getSamplePhotoPath('en'), { scope: 'worker', option: true }],

  launchOptions: async ({ cameraPhotoPath }, provide) => {
    const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'sutura-e2e-'));
    await provide(createLaunchOptions(cameraPhotoPath, temporaryDirectory));
    rmSync(temporaryDirectory, { recursive: true });
  },

  preview: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const preview = await startExportedPreview();
      await provide(preview);
      await preview.close();
    },
    { scope: 'worker', auto: true },
  ],

  baseURL: ({ preview }, provide) => provide(preview.url),

  errorMonitor: [
    async ({ context, preview }, provide) => {
      const errorMonitor = monitorErrors(context, preview);
      await provide(errorMonitor);
      await expectNoErrors(context, errorMonitor);
    },
    { auto: true },
  ],

  device: ({ page, preview, errorMonitor }, provide) =>
    provide(new Device(page, preview, errorMonitor)),

  createDevice: async ({ browser, preview }, provide) => {
    const monitorByContext = new Map<BrowserContext, ErrorMonitor>();
    await provide(async () => {
      const context = await browser.newContext();
      const errorMonitor = monitorErrors(context, preview);
      monitorByContext.set(context, errorMonitor);
      return new Device(await context.newPage(), preview, errorMonitor);
    });
    for (const [context, errorMonitor] of monitorByContext) {
      await expectNoErrors(context, errorMonitor);
      await context.close();
    }
  },

  createAccount: ({ preview }, provide) =>
    provide((seed = {}) => createSeededAccount(preview.apiServer, seed)),

  openAccount: ({ createAccount, device }, provide) =>
    provide(async (seed) => {
      const account = await createAccount(seed);
      await device.openApp(account);
      return account;
    }),

  getSignInCode: ({ preview }, provide) =>
    provide(async (email) => {
      const findCode = () => preview.apiServer.smtpSink.findMessage(email)?.code ?? '';
      await expect.poll(findCode, `a sign-in code for ${email}`).not.toBe('');
      return findCode();
    }),
});
