import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { PREVIEW_CONFIG_FILE_NAME, type PreviewConfig } from '@dev/browser/previewConfig';
import { printSignInCode, startDevServer } from '@dev/server/devServer';
import { runCommand } from '@server/command';
import { runMetro } from './metroServer';
import { requireFreePort } from './ports';
import { BROWSER_PROJECT_DIRECTORY, copyVendorAssets } from './vendorAssets';
import { DEMO_EMAIL } from '@dev/demoEmail';

const POLL_INTERVAL_MS = 250;

async function writePreviewConfig(apiUrl: string): Promise<void> {
  const aiReply = await fetch(`${apiUrl}/dev/ai`);
  const { isTranscriptSample } = (await aiReply.json()) as { isTranscriptSample: boolean };
  const config: PreviewConfig = {
    apiUrl,
    isTranscriptSample,
    preloadsRecognizer: true,
  };
  const configPath = path.join(BROWSER_PROJECT_DIRECTORY, 'public', PREVIEW_CONFIG_FILE_NAME);
  await writeFile(configPath, JSON.stringify(config));
}

async function waitForPage(url: string): Promise<string> {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response) return response.text();
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Prints `previewUrl` once Metro has built the bundle, before which the page would be blank. */
async function announcePreview(previewUrl: string, apiUrl: string): Promise<void> {
  const bundlePath = /<script src="([^"]+)"/.exec(await waitForPage(previewUrl))?.[1];
  if (bundlePath) await (await fetch(previewUrl + bundlePath)).arrayBuffer();
  console.log(`\nSutura is ready: ${previewUrl}`);
  console.log(`API: ${apiUrl}. Demo account: ${DEMO_EMAIL}. Ctrl-C stops everything.\n`);
}

runCommand(async () => {
  const metroPort = await requireFreePort('METRO_PORT');
  const apiServer = await startDevServer({
    port: await requireFreePort('PORT'),
    hasDemoAccount: true,
    onSignInCode: printSignInCode,
  });
  await Promise.all([copyVendorAssets(), writePreviewConfig(apiServer.url)]);
  console.log('Bundling the app. The first run takes about a minute…');
  // The announcement fails only when Metro has exited, which `runMetro` handles.
  announcePreview(`http://localhost:${metroPort}`, apiServer.url).catch(() => undefined);
  await runMetro(
    {
      projectDirectory: BROWSER_PROJECT_DIRECTORY,
      startArguments: ['--localhost', '--port', String(metroPort)],
      // Headless mode does not advertise the server on the local network.
      environment: { EXPO_UNSTABLE_HEADLESS: '1' },
    },
    apiServer,
  );
});
