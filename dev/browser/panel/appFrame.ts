import { waitForDelay } from '@/lib/waitForDelay';

export const APP_FRAME_ID = 'preview-app-frame';

const POLL_INTERVAL_MS = 100;
const ELEMENT_TIMEOUT_MS = 20_000;

/** Returns the window in which the app runs. The panel drives the app through it as a user would. */
export function getAppWindow(): Window & typeof globalThis {
  const appWindow = document.querySelector<HTMLIFrameElement>(`#${APP_FRAME_ID}`)?.contentWindow;
  if (!appWindow) throw new Error(`The frame #${APP_FRAME_ID} is not mounted.`);
  return appWindow as Window & typeof globalThis;
}

/** Returns the app's visible element whose test id is `testId`, or begins with it if it ends in `-`. */
export function findAppElement(testId: string): HTMLInputElement | undefined {
  const selector = `[data-testid${testId.endsWith('-') ? '^=' : '='}"${testId}"]`;
  return [...getAppWindow().document.querySelectorAll<HTMLInputElement>(selector)].find((element) =>
    element.checkVisibility(),
  );
}

export async function waitForAppElement(testId: string): Promise<HTMLInputElement> {
  for (let elapsedMs = 0; elapsedMs < ELEMENT_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    await waitForDelay(POLL_INTERVAL_MS);
    const element = findAppElement(testId);
    if (element && element.ariaDisabled !== 'true') return element;
  }
  throw new Error(`The app did not show "${testId}" within ${ELEMENT_TIMEOUT_MS} ms.`);
}

export async function fillAppInput(testId: string, text: string): Promise<void> {
  const input = await waitForAppElement(testId);
  // React ignores an input event after `input.value = text`; the prototype's setter is not tracked.
  Reflect.set(getAppWindow().HTMLInputElement.prototype, 'value', text, input);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

/** Presses `button` and answers the file chooser that it opens with `file`. */
export function chooseAppFile(button: HTMLElement, file: File): void {
  const { document: appDocument, HTMLInputElement, DataTransfer } = getAppWindow();

  function handleClick({ target }: Event): void {
    if (!(target instanceof HTMLInputElement) || target.type !== 'file') return;
    appDocument.removeEventListener('click', handleClick, { capture: true });
    // The picker's click event is not cancelable, but a disabled input opens no chooser.
    target.disabled = true;
    const transfer = new DataTransfer();
    transfer.items.add(file);
    target.files = transfer.files;
    target.dispatchEvent(new Event('change'));
  }

  const signal = AbortSignal.timeout(ELEMENT_TIMEOUT_MS);
  appDocument.addEventListener('click', handleClick, { capture: true, signal });
  button.click();
}
