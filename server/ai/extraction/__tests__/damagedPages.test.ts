import { expect, it } from 'vitest';
import { extractValues } from './extractValues';

const ENGLISH_VALUES = { diagnosis: 'Phimosis', procedure: 'Circumcision', operator: 'Dr Lee' };
const SLOVAK_VALUES = { diagnosis: 'Fimóza', procedure: 'Cirkumcízia', operator: 'MUDr. Kos' };

it.each([
  [
    'an English page without its left edge',
    'agnosis: Phimosis\nocedure: Circumcision\nrgeon: Dr Lee\nsistant: Dr Cho',
    ENGLISH_VALUES,
  ],
  [
    'a Slovak page without its left edge',
    'agnóza: Fimóza\nkon: Cirkumcízia\neratér: MUDr. Kos\nistent: MUDr. Vlk',
    SLOVAK_VALUES,
  ],
  [
    'letter-spaced words and digits',
    'Výkon: Cirkumcízia\nD á t u m   3 . 3 . 2 0 2 6\nT r v a n i e   3 4   m i n',
    { date: '2026-03-03', durationMin: 34 },
  ],
  [
    'digits in boxes',
    'Výkon: Cirkumcízia\nDátum výkonu |0|3|0|3|2|0|2|6|\nDĺžka výkonu v min |0|4|0|',
    { date: '2026-03-03', durationMin: 40 },
  ],
  [
    'labels without spaces',
    'Procedure:Circumcision\nSurgeon:DrLee\nKnifetoskin09:10   Surgeryend09:45',
    { operator: 'Dr Lee', durationMin: 35 },
  ],
  [
    'colons read as periods and semicolons',
    'Diagnóza. Fimóza\nVýkon; Cirkumcízia\nOperatér. MUDr. Kos',
    SLOVAK_VALUES,
  ],
  [
    'letters read for the digits of a time',
    'Procedure: Circumcision\nStart: 0B:1S\nEnd: 09:00',
    { durationMin: 45 },
  ],
  [
    'spaced dot leaders',
    'Diagnóza . . . . Fimóza\nVýkon . . . . . Cirkumcízia\nOperatér . . . . MUDr. Kos',
    SLOVAK_VALUES,
  ],
  [
    'values on underscores',
    'Dňa: _3_/_3_/_2026_\nVýkon: _Cirkumcízia_\nOd _8.05_ do _8.35_',
    { date: '2026-03-03', durationMin: 30 },
  ],
  ['a DICOM name', 'Procedure: Circumcision\nOperator: LEE^ANN', { operator: 'ANN LEE' }],
])('reads %s', (_, text, expected) => {
  expect(extractValues('scan', text, expected)).toEqual(expected);
});
