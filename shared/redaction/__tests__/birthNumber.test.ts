import { expect, it } from 'vitest';
import { hasBirthNumber, removeBirthNumbers } from '..';

it.each([
  ['Novák 550312/6148, bez komplikácií', 'Novák […], bez komplikácií'],
  ['856120 / 1234 a 475412/093', '[…] a […]'],
  ['7801233540', '[…]'],
  ['780123 3540', '[…]'],
  ['r.č. 5503126149', 'r.č. […]'],
  ['Rodné číslo: 475412093', 'Rodné číslo: […]'],
  ['RČ550312/6148', 'RČ[…]'],
])('removes the birth number from %j', (text, expected) => {
  expect(hasBirthNumber(text)).toBe(true);
  expect(removeBirthNumbers(text)).toBe(expected);
});

it.each([
  'protokol 2026/0412',
  'tel. 0905123456, 601123456, +420601123456',
  'LOT 240312/1234',
  'šarža: 240312/1234',
  '123456/7890',
  '7801233541',
  '780123/354',
  '12. 3. 2026 08:35, TK 120/80',
])('keeps %j', (text) => {
  expect(hasBirthNumber(text)).toBe(false);
  expect(removeBirthNumbers(text)).toBe(text);
});
