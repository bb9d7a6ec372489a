export const PREVIEW_CONFIG_FILE_NAME = 'preview-config.json';

/** Read at run time, because values inlined by the bundler go stale in its cache. */
export interface PreviewConfig {
  apiUrl: string;
  /** True when the API has no speech server and answers every recording with a sample. */
  isTranscriptSample: boolean;
  /** Loads the OCR engine at launch, so that a first scan works with the browser offline. */
  preloadsRecognizer: boolean;
}

export async function fetchPreviewConfig(): Promise<PreviewConfig> {
  const response = await fetch(`/${PREVIEW_CONFIG_FILE_NAME}`, { cache: 'no-store' });
  return (await response.json()) as PreviewConfig;
}
