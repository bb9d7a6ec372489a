import type { Page } from '@playwright/test';
import {
  createPhotoRenderer,
  getPhotoConditions,
  type PhotoConditions,
} from '@dev/ocr/photoRenderer';

export async function renderPhoto(text: string, conditions: Partial<PhotoConditions> = {}) {
  const renderer = await createPhotoRenderer();
  const buffer = await renderer
    .renderPhoto(text, { ...getPhotoConditions(0), ...conditions })
    .finally(renderer.close);
  return { name: 'IMG_0042.jpg', mimeType: 'image/jpeg', buffer };
}

/** Lowers the middle of `photo` by `curlPixels`, and rotates it by a multiple of 90 `degrees`. */
export async function transformPhoto(page: Page, photo, { degrees = 0, curlPixels = 0 }) {
  const dataUrl = await page.evaluate(
    async ({ base64, degrees, curlPixels }) => {
      const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
      await image.decode();
      const { width, height } = image;
      const size = degrees % 180 === 0 ? { width, height } : { width: height, height: width };
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      context?.translate(size.width / 2, size.height / 2);
      context?.rotate((degrees * Math.PI) / 180);
      for (let x = 0; x < width; x++) {
        const offset = curlPixels * Math.sin((Math.PI * x) / width);
        context?.drawImage(image, x, 0, 1, height, x - width / 2, offset - height / 2, 1, height);
      }
      return canvas.toDataURL('image/jpeg');
    },
    { base64: photo.buffer.toString('base64'), degrees, curlPixels },
  );
  return { ...photo, buffer: Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64') };
}
