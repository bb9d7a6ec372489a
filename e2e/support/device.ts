import { expect, type Page, type Response } from '@playwright/test';
import { writeStoredSession } from '@/lib/session/storedSession';
import type { SecretStore } from '@/services/types';
import { getFakeSettingKey, type FakeSettings } from '@dev/browser/fakeSettings';
import { PRINT_FRAME_ID } from '@dev/browser/services/fileExporter';
import { DATABASE_MARKER_KEY, getSecretKey } from '@dev/browser/storageKeys';
import { BLANK_PAGE_PATH, type ExportedPreview } from '@dev/testing/exportedPreview';
import type { Account } from './account';
import type { ErrorMonitor } from './errorMonitor';

const LOADED_TEST_IDS = ['screen-welcome', 'screen-setup', 'state-empty-logbook', 'row-entry'];
// On a wide window, the screen is inside the preview's frame.
const LOADED_SCREEN_SELECTOR = [
  'iframe',
  ...LOADED_TEST_IDS.map((testId) => `[data-testid="${testId}"]`),
].join();

/** One installation of the app: a browser context with its own storage and connectivity. */
export class Device {
  constructor(
    readonly page: Page,
    private readonly preview: ExportedPreview,
    private readonly errorMonitor: ErrorMonitor,
  ) {}

  /** Launches the app. With `account`, it is signed in and has completed its first sync. */
  async openApp(account?: Pick<Account, 'email'>) {
    if (account) await this.storeSession(account.email);
    await Promise.all([
      account && this.page.waitForResponse(isLastSyncReply, { timeout: 120_000 }),
      this.page.goto(this.preview.url),
    ]);
    await expect(this.page.locator(LOADED_SCREEN_SELECTOR).first()).toBeVisible();
    await expect(this.page.getByTestId('banner-first-sync')).toBeHidden();
  }

  /** Declares that requests whose URL contains `urlPart` may fail or get an error status. */
  allowNetworkFailure(urlPart: string) {
    this.errorMonitor.allowNetworkFailure(urlPart);
  }

  /** The app's own files stay available, as on a phone, so reloading and OCR work offline. */
  async goOffline() {
    this.allowNetworkFailure(this.preview.apiServer.url);
    // Chromium does not count a page served by a route as being on loopback.
    await this.page.context().grantPermissions(['local-network-access']);
    await this.page.context().route(`${this.preview.url}/**`, async (route) => {
      await route.fulfill({ response: await route.fetch() });
    });
    await this.page.context().setOffline(true);
  }

  async goOnline() {
    await this.page.context().setOffline(false);
  }

  /** Sets how a fake service answers. Call it after `openApp`. */
  async setFake<Name extends keyof FakeSettings>(name: Name, value: FakeSettings[Name]) {
    await this.setStorageItem(getFakeSettingKey(name), value);
  }

  /** Waits for a PDF export and returns the HTML that was printed. */
  async getPrintedHtml() {
    const frame = this.page.locator(`#${PRINT_FRAME_ID}`);
    return frame.evaluate((element: HTMLIFrameElement) => element.srcdoc);
  }

  /** Stores a new server session as sign-in does. The app then syncs into an empty database. */
  private async storeSession(email: string) {
    const { user, ...tokens } = await this.preview.apiServer.signIn(email);
    await this.page.goto(this.preview.url + BLANK_PAGE_PATH);
    const setSecret: SecretStore['setSecret'] = (name, value) =>
      this.setStorageItem(getSecretKey(name), value);
    await writeStoredSession({ setSecret } as SecretStore, { status: 'active', user, tokens });
    await this.setStorageItem(DATABASE_MARKER_KEY, 'true');
  }

  private setStorageItem(key: string, value: string) {
    return this.page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });
  }
}

async function isLastSyncReply(response: Response) {
  if (!response.url().endsWith('/sync') || response.status() !== 200) return false;
  return !(await response.json()).hasMore;
}
