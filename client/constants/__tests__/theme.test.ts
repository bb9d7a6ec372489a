import { describe, expect, it } from 'vitest';
import { THEME_COLORS } from '../theme';

const TEXT_COLOR_NAMES = [
  'text',
  'textSecondary',
  'accent',
  'warning',
  'success',
  'error',
  'info',
  'roleFirstAssist',
  'roleAssist',
  'roleObserver',
];

const parseChannels = (hex) => [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16));

function calculateLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [foreground, background].map(
    (channels) => calculateLuminance(channels) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.entries(THEME_COLORS))('%s theme', (_scheme, colors) => {
  it.each(TEXT_COLOR_NAMES)('%s has WCAG AA contrast on backgrounds and on its tint', (name) => {
    const foreground = parseChannels(colors[name]);
    const backgrounds = [
      colors.background,
      colors.surface,
      colors.surfaceRaised,
      colors.highlight,
    ].map(parseChannels);
    const tints = backgrounds
      .slice(0, 2)
      .map((channels) => channels.map((value, index) => value * 0.88 + foreground[index] * 0.12));
    for (const background of [...backgrounds, ...tints]) {
      expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
    }
  });
});
