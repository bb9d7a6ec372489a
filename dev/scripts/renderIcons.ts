import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MARK_STITCH_PATH, MARK_TALLY_PATH } from '@/constants/mark';
import { THEME_COLORS, type ThemeColors } from '@/constants/theme';
import { launchChromium } from '@dev/testing/chromium';
import { REPOSITORY_ROOT } from '../../scripts/expoCli';

const MARK_SIZE = 48;
const IMAGE_SIZE_PX = 1024;

interface IconDesign {
  colors: ThemeColors;
  /** The side of the image, in units of the mark's grid. */
  canvasSize: number;
  /** Without it, the background is transparent. */
  backgroundRadius?: number;
}

const { dark, light } = THEME_COLORS;
const FAVICON_DESIGN: IconDesign = { colors: dark, canvasSize: 56, backgroundRadius: 12 };
const DESIGN_BY_FILE_NAME: Record<string, IconDesign> = {
  'icon.png': { colors: dark, canvasSize: 62, backgroundRadius: 0 },
  // Launchers may crop everything outside the central 61%.
  'adaptive-icon.png': { colors: dark, canvasSize: 96 },
  'splash-dark.png': { colors: dark, canvasSize: MARK_SIZE },
  'splash-light.png': { colors: light, canvasSize: MARK_SIZE },
};

/** The gap around the stitch is a mask, so that it stays transparent in Android's themed icon. */
function createIconSvg({ colors, canvasSize, backgroundRadius }: IconDesign): string {
  const offset = (canvasSize - MARK_SIZE) / 2;
  const backgroundColor = backgroundRadius === undefined ? 'none' : colors.background;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${canvasSize} ${canvasSize}">
  <rect width="100%" height="100%" rx="${backgroundRadius ?? 0}" fill="${backgroundColor}"/>
  <g transform="translate(${offset} ${offset})" fill="none" stroke-width="4" stroke-linecap="round">
    <mask id="gap" maskUnits="userSpaceOnUse">
      <rect width="${MARK_SIZE}" height="${MARK_SIZE}" fill="white"/>
      <path d="${MARK_STITCH_PATH}" stroke="black" stroke-width="9"/>
    </mask>
    <path d="${MARK_TALLY_PATH}" stroke="${colors.text}" mask="url(#gap)"/>
    <path d="${MARK_STITCH_PATH}" stroke="${colors.accent}"/>
  </g>
</svg>
`;
}

async function renderIcons(): Promise<void> {
  const faviconPath = path.join(REPOSITORY_ROOT, 'dev/browser/public/favicon.svg');
  await writeFile(faviconPath, createIconSvg(FAVICON_DESIGN));

  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const [fileName, design] of Object.entries(DESIGN_BY_FILE_NAME)) {
    await page.setContent(`<body style="margin: 0">${createIconSvg(design)}</body>`);
    const outputPath = path.join(REPOSITORY_ROOT, 'assets', fileName);
    await page.screenshot({ path: outputPath, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
