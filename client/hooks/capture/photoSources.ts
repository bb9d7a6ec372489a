import type { CameraView } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Photo } from '@/lib/capture';
import { waitForDelay } from '@/lib/waitForDelay';

/** A limit on the area keeps the text of a long, narrow screenshot legible too. */
const MAX_PIXEL_COUNT = 1500 * 2000;
const JPEG_QUALITY = 0.92;
const MAX_SHUTTER_ATTEMPT_COUNT = 25;
const SHUTTER_RETRY_DELAY_MS = 200;

/** Retries while the camera has no frame, which can be the case after `onCameraReady`. */
export async function takePhoto(camera: CameraView): Promise<Photo> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await camera.takePictureAsync({
        quality: JPEG_QUALITY,
        imageType: 'jpg',
        shutterSound: false,
      });
    } catch (error) {
      const isStarting = (error as { code?: string }).code === 'ERR_CAMERA_NOT_READY';
      if (!isStarting || attemptCount === MAX_SHUTTER_ATTEMPT_COUNT) throw error;
      await waitForDelay(SHUTTER_RETRY_DELAY_MS);
    }
  }
}

/** Returns cache copies of the chosen photos. Not every picker enforces `selectionLimit`. */
export async function pickPhotos(selectionLimit: number): Promise<Photo[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: selectionLimit > 1,
    orderedSelection: true,
    selectionLimit,
  });
  return assets ?? [];
}

/** Also re-encodes a photo that is small enough, which applies its EXIF orientation. */
export async function resizePhoto(
  { uri, width, height }: Photo,
  rotationDegrees: number,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const scale = Math.sqrt(MAX_PIXEL_COUNT / (width * height));
  if (scale < 1) context.resize({ width: Math.round(width * scale) });
  if (rotationDegrees !== 0) context.rotate(rotationDegrees);
  const image = await context.renderAsync().finally(() => context.release());
  const copy = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return copy.uri;
}
