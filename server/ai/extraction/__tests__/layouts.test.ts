import { expect, it } from 'vitest';
import { extractValues } from './extractValues';

const ENGLISH_VALUES = { diagnosis: 'Phimosis', procedure: 'Circumcision' };
const SLOVAK_VALUES = { diagnosis: 'Fimóza', procedure: 'Cirkumcízia' };

it.each([
  [
    'checkboxes in a line',
    'Dg.: ☐ balanitída  ☒ fimóza\nVýkon: ☐ frenulotómia  ☒ cirkumcízia',
    SLOVAK_VALUES,
  ],
  [
    'checkboxes in a list',
    'Diagnosis: Phimosis\nProcedure\n[ ] Meatotomy\n[x] Circumcision\n[ ] Cystoscopy',
    ENGLISH_VALUES,
  ],
  [
    'checkboxes after their options',
    'Diagnosis: Balanitis ☐ Phimosis ☒\nProcedure: Circumcision ☒ Meatotomy ☐',
    ENGLISH_VALUES,
  ],
  ['no unchecked option', 'Procedure: [ ] Meatotomy [ ] Circumcision', { procedure: undefined }],
  [
    'a final checkbox without text',
    'Procedure: ☐ Meatotomy ☒ Circumcision ☐',
    { procedure: 'Circumcision' },
  ],
  ['a database export', 'DG_TEXT=fimóza\nVYKON_TEXT=cirkumcízia', SLOVAK_VALUES],
  [
    'JSON',
    '{"diagnosis": "Phimosis", "procedureName": "Circumcision", "ward": "B"}',
    ENGLISH_VALUES,
  ],
  ['XML', '<Diagnosis>Phimosis</Diagnosis>\n<Procedure>Circumcision</Procedure>', ENGLISH_VALUES],
  ['decorated headings', '== Diagnóza ==\nFimóza\n## Výkon\nCirkumcízia', SLOVAK_VALUES],
  [
    'a record with semicolons',
    'izba 4; dg.: fimóza; výkon: cirkumcízia; koža Vicryl; poučený',
    SLOVAK_VALUES,
  ],
  ['a further field after a comma', 'Dg.: fimóza\nVýkon: cirkumcízia, operatér Kos', SLOVAK_VALUES],
  ['labels without capitals or colons', 'urológia\ndg fimóza\nvykon cirkumcízia', SLOVAK_VALUES],
  [
    'a value that wraps beside a second column',
    'Výkon: Plastika štěpem Pojišťovna: 201\nze sliznice Pokoj: 7',
    { procedure: 'Plastika štěpem ze sliznice' },
  ],
  [
    'confused I, l and i',
    'Dlagnosis: Patellar disIocation\nProcedure: CIosed reductlon',
    { diagnosis: 'Patellar dislocation', procedure: 'Closed reduction' },
  ],
  [
    'numbered fields',
    '1 Date  3.3.2026\n2 Ward  B\n3 Diagnosis  Phimosis\n4 Operation  Circumcision',
    ENGLISH_VALUES,
  ],
  ['split label words', 'Diagnos is: Phimosis\nProceclure: Circumcision', ENGLISH_VALUES],
  [
    'the last performed row of a log',
    'Date  Procedure  Surgeon\n2.2.2026  Meatotomy  Dr Lee\n3.3.2026  Circumcision  Dr Cho\n4.4.2026  Cystoscopy  planned',
    { procedure: 'Circumcision', date: '2026-03-03' },
  ],
  ['questions as labels', 'Aký výkon? Cirkumcízia\nAká bola diagnóza? Fimóza', SLOVAK_VALUES],
])('reads %s', (_, text, expected) => {
  expect(extractValues('scan', text, expected)).toEqual(expected);
});
