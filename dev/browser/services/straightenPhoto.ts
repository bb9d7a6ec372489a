import { estimateRowAngle, rotatePoint, type Point } from '@/lib/ocr';
import { calculateMedian } from '@shared/statistics';

/** Ink is found on a copy of this width. The lengths below are pixels of that copy. */
const SAMPLE_WIDTH = 750;
const STROKE_DISTANCE = 2;
const ROW_TOLERANCE = 2;
const STRIP_WIDTH = 90;
const STRIP_STEP = 30;

/** Smaller deviations are left to Tesseract, because resampling blurs the text. */
const MIN_CURL = 6;
const MIN_ANGLE_RADIANS = 0.09;

const MAX_STRIP_ANGLE_RADIANS = 0.2;
const MIN_HALF_STRIP_POINT_COUNT = 75;
const MAX_PAGE_POINT_COUNT = 2500;
const MAX_POINT_COUNT = 30_000;
const MAX_INK_BRIGHTNESS = 0.8;
const MAX_INK_SHARE = 0.15;

function createContext(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error(`A canvas of ${width} × ${height} pixels has no 2D context.`);
  context.imageSmoothingQuality = 'high';
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  return context;
}

/** Returns the pixels of vertical strokes, from the center. Shadows and edges have none. */
function findInkPoints(image: ImageBitmap): Point[] {
  const height = Math.ceil((image.height * SAMPLE_WIDTH) / image.width);
  const context = createContext(SAMPLE_WIDTH, height);
  context.drawImage(image, 0, 0, SAMPLE_WIDTH, height);
  const { data } = context.getImageData(0, 0, SAMPLE_WIDTH, height);
  const getGreen = (x: number, y: number): number => data[4 * (y * SAMPLE_WIDTH + x) + 1] ?? 0;
  const points: Point[] = [];
  for (let y = 0; y < height; y++) {
    for (let x = STROKE_DISTANCE; x < SAMPLE_WIDTH - STROKE_DISTANCE; x++) {
      const paper = Math.min(getGreen(x - STROKE_DISTANCE, y), getGreen(x + STROKE_DISTANCE, y));
      if (getGreen(x, y) >= MAX_INK_BRIGHTNESS * paper) continue;
      points.push({ x: x - SAMPLE_WIDTH / 2, y: y - height / 2 });
    }
  }
  return points;
}

function samplePoints(points: Point[], maxCount: number): Point[] {
  const step = Math.ceil(points.length / maxCount);
  return points.filter((_, index) => index % step === 0);
}

/** Returns the slope of the rows around `centerX`, or 0 where the ink does not span the strip. */
function measureSlope(points: Point[], centerX: number): number {
  const strip = points.filter(({ x }) => Math.abs(x - centerX) < STRIP_WIDTH / 2);
  const leftCount = strip.filter(({ x }) => x < centerX).length;
  if (Math.min(leftCount, strip.length - leftCount) < MIN_HALF_STRIP_POINT_COUNT) return 0;
  return Math.tan(estimateRowAngle(strip, ROW_TOLERANCE, MAX_STRIP_ANGLE_RADIANS));
}

/** Returns, for each of `columnCount` columns, how far the rows of `points` have descended. */
function measureRowOffsets(points: Point[], columnCount: number): number[] {
  const slopes = Array.from({ length: Math.ceil(columnCount / STRIP_STEP) }, (_, index) =>
    measureSlope(points, (index + 0.5) * STRIP_STEP - columnCount / 2),
  );
  const smoothSlopes = slopes.map((slope, index) =>
    calculateMedian([slopes[index - 1] ?? 0, slope, slopes[index + 1] ?? 0]),
  );
  let offset = 0;
  return Array.from(
    { length: columnCount },
    (_, columnIndex) => (offset += smoothSlopes[Math.floor(columnIndex / STRIP_STEP)] ?? 0),
  );
}

function rotateImage(image: ImageBitmap, angleRadians: number): OffscreenCanvas {
  const sine = Math.abs(Math.sin(angleRadians));
  const cosine = Math.cos(angleRadians);
  const width = Math.round(image.width * cosine + image.height * sine);
  const height = Math.round(image.width * sine + image.height * cosine);
  const context = createContext(width, height);
  context.translate(width / 2, height / 2);
  context.rotate(-angleRadians);
  context.drawImage(image, -image.width / 2, -image.height / 2);
  return context.canvas;
}

/**
 * Makes the rows of `photo` level and straight, since Tesseract misreads any others. Returns null
 * for a texture that is denser than any text, on which Tesseract would spend minutes.
 */
export async function straightenPhoto(photo: Blob): Promise<Blob | null> {
  const image = await createImageBitmap(photo);
  const scale = image.width / SAMPLE_WIDTH;
  const inkPoints = findInkPoints(image);
  if (inkPoints.length * scale ** 2 > MAX_INK_SHARE * image.width * image.height) return null;
  const points = samplePoints(inkPoints, MAX_POINT_COUNT);
  const angle = estimateRowAngle(
    samplePoints(points, MAX_PAGE_POINT_COUNT),
    ROW_TOLERANCE,
    Math.PI / 4,
  );
  const canvas = rotateImage(image, angle);
  const levelPoints = points.map((point) => rotatePoint(point, angle));
  const offsets = measureRowOffsets(levelPoints, Math.ceil(canvas.width / scale));
  const curl = Math.max(...offsets) - Math.min(...offsets);
  if (Math.abs(angle) < MIN_ANGLE_RADIANS && curl < MIN_CURL) return photo;

  const { width, height } = canvas;
  const context = createContext(width, height + Math.ceil(curl * scale));
  const maxOffset = Math.max(...offsets);
  for (let x = 0; x < width; x++) {
    const top = (maxOffset - (offsets[Math.floor(x / scale)] ?? 0)) * scale;
    context.drawImage(canvas, x, 0, 1, height, x, Math.round(top), 1, height);
  }
  return context.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
}
