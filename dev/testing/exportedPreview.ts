import path from 'node:path';
import express from 'express';
import { PREVIEW_CONFIG_FILE_NAME, type PreviewConfig } from '@dev/browser/previewConfig';
import { BROWSER_PROJECT_DIRECTORY, copyVendorAssets } from '@dev/scripts/vendorAssets';
import { startHttpServer } from '@server/http/httpServer';
import { exportIfChanged } from '../../scripts/cachedExport';
import { startTestServer, type TestServer } from './testServer';

const OUTPUT_DIRECTORY = path.join(BROWSER_PROJECT_DIRECTORY, 'dist');

/** A page of the preview's origin on which storage can be prepared before the app starts. */
export const BLANK_PAGE_PATH = '/blank';

export interface ExportedPreview {
  url: string;
  apiServer: TestServer;
  close: () => Promise<void>;
}

/** Builds the browser preview in production mode, unminified so that stack traces are readable. */
export async function exportPreview(): Promise<void> {
  await copyVendorAssets();
  await exportIfChanged({
    projectDirectory: BROWSER_PROJECT_DIRECTORY,
    outputDirectory: OUTPUT_DIRECTORY,
    exportArguments: ['--platform', 'web', '--no-minify'],
    extraSourcePaths: ['dev/browser', 'dev/ocr', 'dev/FakeBilling.ts', 'dev/demoEmail.ts'],
  });
}

/** Serves the output of `exportPreview` with its own API, on free ports and a temporary database. */
export async function startExportedPreview(): Promise<ExportedPreview> {
  const apiServer = await startTestServer();
  const config: PreviewConfig = {
    apiUrl: apiServer.url,
    isTranscriptSample: true,
    preloadsRecognizer: false,
  };
  const app = express()
    .get(`/${PREVIEW_CONFIG_FILE_NAME}`, (_request, response) => void response.json(config))
    .get(
      BLANK_PAGE_PATH,
      (_request, response) => void response.send('<link rel="icon" href="data:,">'),
    )
    .use(express.static(OUTPUT_DIRECTORY));
  const fileServer = await startHttpServer(app, '127.0.0.1', 0);
  return {
    url: `http://127.0.0.1:${fileServer.port}`,
    apiServer,
    close: async () => void (await Promise.all([fileServer.close(), apiServer.close()])),
  };
}
