import { expect, it } from 'vitest';
import { extractValues } from './extractValues';

const FIELDS = { date: 0, procedure: 0, diagnosis: 0, operator: 0, assistants: 0, durationMin: 0 };

it.each([
  [
    'Slovak prose',
    `Pre primárnu hyperparatyreózu jej 10. marca 2026 MUDr. Kornel Zboja za
asistencie MUDr. Sidora vykonal ľavú dolnú paratyreoidektómiu. Operácia
trvala 3/4 hod.`,
    'MUDr. Kornel Zboja',
  ],
  [
    'Czech prose',
    `Dne 11.3.2026 provedl MUDr. Doležel pro oboustranně odstáté boltce v místním
znecitlivění oboustrannou otoplastiku, výkon trval 75 minut.`,
    'MUDr. Doležel',
  ],
  [
    'an English letter with an untitled signature',
    `13 March 2026
Dear Dr Cho,
Yesterday I saw your patient with phimosis and under local anaesthetic I
performed a circumcision. It took 30 minutes.
Kind regards
Hilary Zielinski`,
    'Hilary Zielinski',
  ],
  [
    'a value that wraps before a conjunction',
    `Operatér: MUDr. Zboja
Výkon: ERCP s papilosfinkterotómiou
a extrakciou konkrementov
Papila pri divertikule, kanylácia vodičom. Choledochus má 14 mm.`,
    'MUDr. Zboja',
  ],
])('reads %s in upper case as in mixed case', (_name, text, expectedOperator) => {
  const mixedCaseValues = extractValues('scan', text, FIELDS);
  expect(mixedCaseValues.operator).toBe(expectedOperator);
  expect(JSON.stringify(Object.values(extractValues('scan', text.toUpperCase(), FIELDS)))).toBe(
    JSON.stringify(Object.values(mixedCaseValues), (_key, value) =>
      typeof value === 'string' ? value.toUpperCase() : value,
    ),
  );
});

it('keeps a mixed-case value of an upper-case report', () => {
  const text = `DNES SME PRE AKÚTNU APENDICITÍDU VYKONALI LAPAROSKOPICKÚ APENDEKTÓMIU.
OPERATÉR: MUDr. Zboja`;
  const expected = { procedure: 'LAPAROSKOPICKÁ APENDEKTÓMIA', operator: 'MUDr. Zboja' };
  expect(extractValues('scan', text, expected)).toEqual(expected);
});
