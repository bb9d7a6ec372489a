import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { rotateWordsUpright } from '..';
import { buildPageLayout } from '../pageLayout';
import { rebuildPageText } from '../pageText';
import { PAGE, createWordBoxes, createWordLines } from './fixtures';

const EXPECTED_TEXT = PAGE.replace(/ {2,}/g, '    ');

function rebuildText(words) {
  return rebuildPageText(buildPageLayout(words));
}

describe('rotateWordsUpright', () => {
  it.each([0, 9, 88, 100, 172, 180, 190, -93, 50, 210])(
    'restores a page turned by %d°',
    (degrees) => {
      const words = rotateWordsUpright(createWordLines(PAGE, { degrees }).reverse());
      expect(rebuildText(words)).toBe(EXPECTED_TEXT);
    },
  );

  it('leaves a page unchanged when no line has two words', () => {
    const lines = createWordLines('Dátum\nVýkon');
    expect(rotateWordsUpright(lines)).toEqual(lines.flat());
  });
});

describe('rebuildPageText', () => {
  it.each([0, 2, -5, 9, -14, 25, -38, 44])('restores a page turned by %d°', (degrees) => {
    const words = createWordBoxes(PAGE, { degrees }).sort((a, b) => a.text.length - b.text.length);
    expect(rebuildText(words)).toBe(EXPECTED_TEXT);
  });

  it.each([0.0002, -0.0002, 0.0004])('restores a page with a perspective of %d', (perspective) => {
    expect(rebuildText(createWordBoxes(PAGE, { degrees: 4, perspective }))).toBe(EXPECTED_TEXT);
  });

  it.each([
    ['an arch', (x) => -50 * Math.sin((Math.PI * x) / 850)],
    ['a raised right edge', (x) => -80 * (x / 850) ** 3],
    ['a vertical fold', (x) => 0.09 * Math.abs(x - 400)],
    ['a binding on the left', (x) => 50 * Math.exp(-x / 200)],
  ])('keeps the columns of a row together on a page with %s', (_shape, getOffset) => {
    expect(rebuildText(createWordBoxes(PAGE, { degrees: 3, getOffset }))).toBe(EXPECTED_TEXT);
  });

  it('keeps a column of single words apart', () => {
    const column = 'Dátum\nVýkon\nSála\nRola';
    expect(rebuildText(createWordBoxes(column))).toBe(column);
  });

  it('does not take double spacing for paragraphs', () => {
    const words = createWordBoxes(PAGE.replace(/\n+/g, '\n\n'));
    expect(rebuildText(words)).toBe(EXPECTED_TEXT.replace(/\n+/g, '\n'));
  });

  it('turns table borders into column gaps', () => {
    expect(rebuildText(createWordBoxes('| Dátum | Sála |'))).toBe('Dátum    Sála');
  });

  it('keeps each word exactly once, whatever the boxes', () => {
    const size = fc.nat(2000);
    const word = fc.record({
      text: fc.stringMatching(/^[a-z]{1,9}$/),
      left: size,
      top: size,
      width: size,
      height: size,
    });
    fc.assert(
      fc.property(fc.array(word), (words) => {
        const outputWords = rebuildText(words).match(/\S+/g) ?? [];
        expect(outputWords.sort()).toEqual(words.map(({ text }) => text).sort());
      }),
      { seed: 20260512 },
    );
  });
});
