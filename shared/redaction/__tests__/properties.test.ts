import fc from 'fast-check';
import { expect, it } from 'vitest';
import { PLACEHOLDERS, redactPatientIdentifiers, removeBirthNumbers } from '..';

const OPTIONS = { seed: 20260312, numRuns: 500 };

const FRAGMENTS = `Pacient;Meno;Name;RČ;nar.;DOB;bytom;Adresa;Tel.;Operatér;Výkon;MUDr.;Mr;pani;Ján;
  Novák;NOVÁKOVÁ;Smith;novák;550312/6148;12. 3. 1955;3 May 2026;0905 123 456;Hlavná 12;Road;a@b.sk;
  45 min;assisted;a;*;(;)`.split(/;\s*/);

const reportText = fc
  .array(
    fc.tuple(
      fc.constantFrom(...FRAGMENTS, ...Object.values(PLACEHOLDERS)),
      fc.constantFrom(' ', ': ', ', ', '\n', '    ', ''),
    ),
    { maxLength: 40, size: 'max' },
  )
  .map((parts) => parts.flat().join(''));

const anyText = fc.oneof(reportText, fc.string({ unit: 'binary' }), fc.string({ size: 'medium' }));

it('is idempotent and never throws', () => {
  fc.assert(
    fc.property(anyText, (input) => {
      const { text } = redactPatientIdentifiers(input);
      expect(redactPatientIdentifiers(text)).toEqual({ text, redactionCount: 0 });
      expect(removeBirthNumbers(removeBirthNumbers(input))).toBe(removeBirthNumbers(input));
    }),
    OPTIONS,
  );
});

it('keeps every line break and column gap', () => {
  const listSeparators = (text) => text.match(/\n| {4}/g);
  fc.assert(
    fc.property(reportText, (input) => {
      expect(listSeparators(redactPatientIdentifiers(input).text)).toEqual(listSeparators(input));
    }),
    OPTIONS,
  );
});

it('removes a birth number in any context', () => {
  fc.assert(
    fc.property(reportText, reportText, (prefix, suffix) => {
      const { text } = redactPatientIdentifiers(`${prefix} 785123/9876 ${suffix}`);
      expect(text).not.toMatch(/785123|9876/);
    }),
    OPTIONS,
  );
});

it.each(['1 ', 'A', 'a.', ' ', 'Meno:\n', 'Mr Smith '])(
  'reaches the end of 100,000 characters of %j',
  (unit) => {
    const { text } = redactPatientIdentifiers(`${''.padEnd(100_000, unit)}\nRČ: 550312/6148`);
    expect(text.slice(-8)).toBe('RČ: [ID]');
  },
);
