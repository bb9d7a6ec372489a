import type { Point } from '@/lib/ocr';
import { launchChromium } from '@dev/testing/chromium';
import { REPORT_CSS, formatReportHtml } from './reportHtml';

/** The size to which the app scales a 3:4 photo before recognition. */
const PHOTO_SIZE = { width: 1500, height: 2000 };
const JPEG_QUALITY = 62;

export interface PhotoConditions {
  fontFamily: string;
  /** Rotation within the image plane. */
  skewDegrees: number;
  /** Rotations about the horizontal and vertical axes, which cause perspective. */
  pitchDegrees: number;
  yawDegrees: number;
  shadowDirectionDegrees: number;
  shadowOpacity: number;
  /** The standard deviation of the focus blur. */
  blurPixels: number;
  /** How far the image moves during the exposure. */
  motionPixels?: Point;
}

export interface PhotoRenderer {
  /** Returns a JPEG of `text` printed on a sheet that lies on a desk. */
  renderPhoto(text: string, conditions: PhotoConditions): Promise<Buffer>;
  close(): Promise<void>;
}

/** Returns the same conditions for the same `photoIndex`. The cycles have coprime lengths. */
export function getPhotoConditions(photoIndex: number): PhotoConditions {
  const selectValue = <Value>(values: [Value, ...Value[]]): Value =>
    values[photoIndex % values.length] ?? values[0];
  return {
    fontFamily: selectValue(['Arial, sans-serif', '"Times New Roman", serif']),
    skewDegrees: selectValue([-2, 3, -4, 1, 4.5, -3, 2]),
    pitchDegrees: selectValue([4, -3, 7, 2, -5]),
    yawDegrees: selectValue([-3, 4, 1]),
    shadowDirectionDegrees: (photoIndex * 67 + 120) % 360,
    shadowOpacity: 0.25 + (photoIndex % 11) * 0.02,
    blurPixels: 0.4 + (photoIndex % 13) * 0.04,
  };
}

/** Returns SVG filter primitives that average 16 copies of the image, spread along `motion`. */
function formatMotionBlur(motion: Point): string {
  const primitives = [2, 4, 8, 16].map(
    (divisor) => `<feOffset result="previous"/>
      <feOffset dx="${motion.x / divisor}" dy="${motion.y / divisor}"/>
      <feComposite in2="previous" operator="arithmetic" k2="0.5" k3="0.5"/>`,
  );
  return primitives.join('');
}

function formatPhotoHtml(text: string, conditions: PhotoConditions): string {
  const { motionPixels } = conditions;
  return `<!doctype html><meta charset="utf-8"><style>
    ${REPORT_CSS}
    body { margin: 0; height: 100vh; overflow: hidden; background: linear-gradient(#8b7a68, #6f6152); }
    main {
      position: absolute; left: 115px; top: 102px; width: 1270px; height: 1796px;
      box-sizing: border-box; padding: 100px 85px; background: #f6f3ec; color: #23242a;
      font: 26px/1.35 ${conditions.fontFamily}; box-shadow: 8px 14px 30px #0006;
      filter: blur(${conditions.blurPixels}px) ${motionPixels ? 'url(#motion)' : ''};
      transform: perspective(3000px) rotateX(${conditions.pitchDegrees}deg)
        rotateY(${conditions.yawDegrees}deg) rotate(${conditions.skewDegrees}deg);
    }
    aside, svg { position: absolute; inset: 0; width: 100%; height: 100%; }
    aside {
      background: radial-gradient(#0000 55%, #0003),
        linear-gradient(${conditions.shadowDirectionDegrees}deg,
          #0000 48%, rgb(20 18 30 / ${conditions.shadowOpacity}) 60%);
    }
    </style><main>${formatReportHtml(text)}</main><aside></aside>
    <svg opacity="0.1">
      <filter id="noise"><feTurbulence type="fractalNoise" baseFrequency="0.7"/></filter>
      ${motionPixels ? `<filter id="motion">${formatMotionBlur(motionPixels)}</filter>` : ''}
      <rect width="100%" height="100%" filter="url(#noise)"/>
    </svg>`;
}

/** Starts a headless Chromium that draws reports as skewed, shadowed, slightly blurred photos. */
export async function createPhotoRenderer(): Promise<PhotoRenderer> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: PHOTO_SIZE });
  return {
    async renderPhoto(text, conditions) {
      await page.setContent(formatPhotoHtml(text, conditions));
      return page.screenshot({ type: 'jpeg', quality: JPEG_QUALITY });
    },
    close: () => browser.close(),
  };
}
