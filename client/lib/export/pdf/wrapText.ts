/**
 * Upper bounds, in em, of the regular glyph widths of Helvetica (iOS), Roboto (Android), and Arial
 * and Liberation Sans (desktop browsers). An accented letter that is absent has its base's width.
 */
const GLYPH_WIDTH_CLASSES: [width: number, characters: string][] = [
  [0.28, " \u00a0ijlI.,'’‘‚|"],
  [0.37, 'frt:;!()[]{}-·"“”„`'],
  [0.45, 'ľť/\\*°'],
  [0.53, 'cksvxyz'],
  [0.58, 'abdeghnopquL0123456789?_$€+<=>×'],
  [0.68, 'ABEFJKPSTVXYZď&#~–'],
  [0.73, 'CDHNRU'],
  [0.78, 'GOQw'],
  [0.89, 'mM%'],
  [0.95, 'W'],
];
const OTHER_LETTER_WIDTH = 1.1;
/** Covers emoji. */
const OTHER_SYMBOL_WIDTH = 1.5;
const BOLD_FACTOR = 1.07;
/** Allows for Android vendors that replace Roboto with a wider font. */
const SAFETY_FACTOR = 1.03;

/** White space other than a no-break space, and control characters. */
const BREAKING_SPACES = /(?:[^\S\u00a0]|\p{Cc})+/gu;
/** In Slovak and Czech, a one-letter preposition must not end a line. */
const WORD = /(?:[kosuvz] )?[^ ]+/gi;

export interface Font {
  size: number;
  isBold?: boolean;
}

const glyphWidths = new Map(
  GLYPH_WIDTH_CLASSES.flatMap(([width, characters]) =>
    [...characters].map((character) => [character, width] as const),
  ),
);

function estimateGlyphWidth(character: string): number {
  if (/\p{Mn}/u.test(character)) return 0;
  if (!/\p{L}/u.test(character)) return OTHER_SYMBOL_WIDTH;
  return glyphWidths.get(character.normalize('NFD').charAt(0)) ?? OTHER_LETTER_WIDTH;
}

function measureText(text: string): number {
  let textWidth = 0;
  for (const character of text) {
    let width = glyphWidths.get(character);
    if (width === undefined) glyphWidths.set(character, (width = estimateGlyphWidth(character)));
    textWidth += width;
  }
  return textWidth;
}

/**
 * Breaks `text` into lines that fit `width` in the print font of every platform. `width` and
 * `font.size` have the same unit. A word is broken only when it is wider than a line.
 */
export function wrapText(text: string, width: number, font: Font): string[] {
  const maxWidth = width / (font.size * SAFETY_FACTOR * (font.isBold ? BOLD_FACTOR : 1));
  const lines: string[] = [];
  let lineWidth = Infinity;

  function appendSegment(segment: string, segmentWidth: number, separator: string): void {
    lineWidth += measureText(separator) + segmentWidth;
    if (lineWidth <= maxWidth) {
      lines[lines.length - 1] += separator + segment;
    } else {
      lines.push(segment);
      lineWidth = segmentWidth;
    }
  }

  for (const word of text.normalize('NFC').replace(BREAKING_SPACES, ' ').match(WORD) ?? []) {
    const wordWidth = measureText(word);
    if (wordWidth <= maxWidth) {
      appendSegment(word, wordWidth, ' ');
      continue;
    }
    [...word].forEach((character, index) =>
      appendSegment(character, measureText(character), index === 0 ? ' ' : ''),
    );
  }
  return lines;
}
