import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createPhotoRenderer, type PhotoConditions } from './photoRenderer';
import { SAMPLE_REPORTS } from './sampleReports';

const OUTPUT_DIRECTORY = path.join(__dirname, '../browser/public');

const CONDITIONS: PhotoConditions = {
  fontFamily: 'Arial, sans-serif',
  skewDegrees: -1.6,
  pitchDegrees: 3,
  yawDegrees: -2,
  shadowDirectionDegrees: 155,
  shadowOpacity: 0.14,
  blurPixels: 0.4,
};

async function renderSamples(): Promise<void> {
  const renderer = await createPhotoRenderer();
  try {
    for (const { photoPath, text } of Object.values(SAMPLE_REPORTS)) {
      const photo = await renderer.renderPhoto(text, CONDITIONS);
      await writeFile(path.join(OUTPUT_DIRECTORY, photoPath), photo);
    }
  } finally {
    await renderer.close();
  }
}

void renderSamples();
