import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { normalizeSpacing, normalizeTypography, repairDigits, splitCommaList } from '..';

describe('normalizeSpacing', () => {
  it.each([
    ['\n  a \n    b\n\n  c\n\n', 'a\n  b\n\nc'],
    ['a\n\nb\n\nc\n \nd', 'a\nb\nc\nd'],
    ['a\nb\n\nc\nd\n\ne', 'a\nb\n\nc\nd\n\ne'],
    [' \n', ''],
  ])('turns %j into %j', (text, expected) => {
    expect(normalizeSpacing(text)).toBe(expected);
  });
});

describe('normalizeTypography', () => {
  it.each([
    ['a\r\nb\rc\fd\u2028e', 'a\nb\nc\nd\ne'],
    ['550312\u00a0/\u20096148', '550312 / 6148'],
    ['\ufeffNo\u00adv\u200bák\u200e', 'Novák'],
    ['Nova\u200d\u0301k', 'Novák'],
    ['Gri\ufb03ths', 'Griffiths'],
    ['O’Neill O´Hara', "O'Neill O'Hara"],
    ['Shah\u2011Rana', 'Shah-Rana'],
    ['a\tb   c – d', 'a\tb   c – d'],
  ])('converts %j to %j', (text, expectedText) => {
    expect(normalizeTypography(text)).toBe(expectedText);
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }).map(normalizeTypography), (text) => {
        expect(normalizeTypography(text)).toBe(text);
      }),
      { seed: 1 },
    );
  });
});

it('repairs the letters that OCR returns for digits', () => {
  expect(repairDigits('S5O3lZ/6I4B')).toBe('550312/6148');
});

it('splits a comma list that spans lines', () => {
  expect(splitCommaList('first name,\n  surname, ')).toEqual(['first name', 'surname']);
});
