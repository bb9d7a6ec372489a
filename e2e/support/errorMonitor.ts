import type { BrowserContext, ConsoleMessage } from '@playwright/test';
import { INJECTED_FAULT_MESSAGE } from '@dev/browser/fakeSettings';
import type { ExportedPreview } from '@dev/testing/exportedPreview';

export interface ErrorMonitor {
  /** Console errors, uncaught errors and requests to other origins, in order of occurrence. */
  errors: string[];
  /** Declares that requests whose URL contains `urlPart` may fail or get an error status. */
  allowNetworkFailure(urlPart: string): void;
}

export function monitorErrors(context: BrowserContext, preview: ExportedPreview): ErrorMonitor {
  const allowedOrigins = [preview.url, preview.apiServer.url];
  const errors: string[] = [];
  const allowedUrlParts: string[] = [];

  function isAllowedNetworkFailure(message: ConsoleMessage) {
    return (
      message.text().startsWith('Failed to load resource') &&
      allowedUrlParts.some((urlPart) => message.location().url.includes(urlPart))
    );
  }

  context.on('console', (message) => {
    if (message.type() !== 'error' || isAllowedNetworkFailure(message)) return;
    if (message.text().includes(INJECTED_FAULT_MESSAGE)) return;
    errors.push(`Console error: ${message.text()} (${message.location().url})`);
  });
  context.on('weberror', (webError) => {
    const { stack, message } = webError.error();
    errors.push(`Uncaught error: ${stack || message}`);
  });
  context.on('request', (request) => {
    const { origin, href } = new URL(request.url());
    if (!allowedOrigins.includes(origin)) errors.push(`Request to another origin: ${href}`);
  });

  return { errors, allowNetworkFailure: (urlPart) => void allowedUrlParts.push(urlPart) };
}
