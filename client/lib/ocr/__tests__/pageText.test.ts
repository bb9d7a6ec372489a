import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isReadablePage, rebuildPageText, rotateWordsUpright } from '..';

const PAGE = `Nemocnica Javorová Dolina, chirurgická klinika

Pacient: Tomáš Vrbovský                      Rodné číslo: 880314/7265
Dátum: 12. 5. 2026                           Trvanie: 45 min
Operatér:                                    MUDr. Kováčová
Výkon: Laparoskopická apendektómia a
          drenáž malej panvy

V celkovej anestézii zakladáme kapnoperitoneum a zavádzame tri porty.
Apendix je zhrubnutý, s fibrínovým náletom, bez známok perforácie.
Strana 1`;
const EXPECTED_TEXT = PAGE.replace(/ {2,}/g, '    ');

function createWordLines(text, { degrees = 0, perspective = 0, getOffset = (_x) => 0 } = {}) {
  const [sine, cosine] = [Math.sin, Math.cos].map((ratio) => ratio((degrees * Math.PI) / 180));
  const transformPoint = (x, flatY) => {
    const y = flatY + getOffset(x);
    const scale = 1 / (1 + perspective * x);
    return [(x * cosine - y * sine) * scale, (x * sine + y * cosine) * scale];
  };
  return text.split('\n').map((line, lineIndex) =>
    [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const corners = [index, index + word.length].flatMap((column) =>
        [0, 22].map((offset) => transformPoint(column * 12, lineIndex * 38 + offset)),
      );
      const [xs, ys] = [0, 1].map((axis) => corners.map((corner) => corner[axis]));
      const [left, top] = [Math.min(...xs), Math.min(...ys)];
      return {
        text: word,
        left,
        top,
        width: Math.max(...xs) - left,
        height: Math.max(...ys) - top,
      };
    }),
  );
}

function createWordBoxes(text, options?) {
  return createWordLines(text, options).flat();
}

describe('rotateWordsUpright', () => {
  it.each([0, 9, 88, 100, 172, 180, 190, -93, 50, 210])(
    'restores a page turned by %d°',
    (degrees) => {
      const words = rotateWordsUpright(createWordLines(PAGE, { degrees }).reverse());
      expect(rebuildPageText(words)).toBe(EXPECTED_TEXT);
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
    expect(rebuildPageText(words)).toBe(EXPECTED_TEXT);
  });

  it.each([0.0002, -0.0002, 0.0004])('restores a page with a perspective of %d', (perspective) => {
    expect(rebuildPageText(createWordBoxes(PAGE, { degrees: 4, perspective }))).toBe(EXPECTED_TEXT);
  });

  it.each([
    ['an arch', (x) => -50 * Math.sin((Math.PI * x) / 850)],
    ['a raised right edge', (x) => -80 * (x / 850) ** 3],
    ['a vertical fold', (x) => 0.09 * Math.abs(x - 400)],
    ['a binding on the left', (x) => 50 * Math.exp(-x / 200)],
  ])('keeps the columns of a row together on a page with %s', (_shape, getOffset) => {
    expect(rebuildPageText(createWordBoxes(PAGE, { degrees: 3, getOffset }))).toBe(EXPECTED_TEXT);
  });

  it('keeps a column of single words apart', () => {
    const column = 'Dátum\nVýkon\nSála\nRola';
    expect(rebuildPageText(createWordBoxes(column))).toBe(column);
  });

  it('turns table borders into column gaps', () => {
    expect(rebuildPageText(createWordBoxes('| Dátum | Sála |'))).toBe('Dátum    Sála');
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
        const outputWords = rebuildPageText(words).match(/\S+/g) ?? [];
        expect(outputWords.sort()).toEqual(words.map(({ text }) => text).sort());
      }),
      { seed: 20260512 },
    );
  });
});

describe('isReadablePage', () => {
  it.each([
    PAGE,
    '12.5.2026 Appendectomy Dr Novak',
    'Dat.výk.:27.01.26 Dg.:Apendicitida Výkon:Apendektomie Oper.:MUDr.Nedvídek',
    'DAT_OPER=26.05.2026 VYKON_TEXT=Thymektomie OPERATER=Horn|SAL=R1',
    'Provedeno..........17.2.2026 Intervence.........Ablace',
    '"Procedure" "Laparoscopic appendectomy" "Surgeon" "Carter"',
  ])('accepts text %#', (text) => {
    expect(isReadablePage(createWordBoxes(text))).toBe(true);
  });

  it.each([
    '',
    'Strana 1',
    'OPERAČNY PROTOKOL Pacient k Rodné Čislo Operačny vyhon k ka k Operatér © R Asistent »',
    '"NIA 09 VYNVAOAHNASHO "Z Od "8 dd SVA "S 06/1S 08 31777 "IVOaN "HOLOW FO Id "LIZOd VIDYTNWLLS',
    'NOONE pn MO o eo RR RR IR Rn RD eeee sRRa ae vr ve oken —- sene i oo nasa',
  ])('rejects %j', (text) => {
    expect(isReadablePage(createWordBoxes(text))).toBe(false);
  });
});
