import { expect, it } from 'vitest';
import { extractValues } from './extractValues';

it.each([
  [
    'two columns of labels above their values',
    'DIAGNOSIS:     SURGEON:\nLeft chronic subdural     Ann Lee, MD\nhematoma.     ASSISTANT:\nOPERATION:     Tom Cho, MD\nBurr hole evacuation of     EBL:\nthe hematoma.     30 mL',
    {
      diagnosis: 'Left chronic subdural hematoma',
      procedure: 'Burr hole evacuation of the hematoma',
      operator: 'Ann Lee',
    },
  ],
  [
    'table cells that wrap onto a shorter row',
    'Dátum    Výkon    Indikácia    Lekár    Min.\n3.3.2026    Punkčná biopsia    Zhoršenie funkcie    MUDr. Peter    20\nobličky    štepu    Zaťko',
    {
      procedure: 'Punkčná biopsia obličky',
      diagnosis: 'Zhoršenie funkcie štepu',
      operator: 'MUDr. Peter Zaťko',
      durationMin: 20,
    },
  ],
  [
    'a table with single spaces',
    'Výkon: Cirkumcízia\nAsistent Operatér\nMUDr. Vlk MUDr. Kos\nDátum Začiatok Koniec\n3.3.2026 12:05 12:45',
    { operator: 'MUDr. Kos', date: '2026-03-03', durationMin: 40 },
  ],
  [
    'a row with an empty cell',
    'Date    Diagnosis    Procedure    Surgeon\n13.3.2026  Circumcision  Dr Lee',
    { diagnosis: undefined, procedure: 'Circumcision', operator: 'Dr Lee' },
  ],
  [
    'a label that wraps beside its value',
    'Výkon    Omentektómia\nPooperačná    Pseudomyxóm\ndiagnóza    peritonea',
    { diagnosis: 'Pseudomyxóm peritonea' },
  ],
  [
    'captions below their values',
    'Phimosis\n(diagnosis)\nCircumcision\n(operation)\nDr Cho    Dr Lee\n(anaesthetist)    (surgeon)',
    { diagnosis: 'Phimosis', procedure: 'Circumcision', operator: 'Dr Lee' },
  ],
  [
    'a name and a duration that wrap in a narrow column',
    'Výkon: Cirkumcízia\nOperatér: MUDr. Radim\nKološ, asistoval MUDr. Vlk\nTrvanie: 1 h\n15 min',
    { operator: 'MUDr. Radim Kološ', durationMin: 75 },
  ],
  [
    'the row of the procedure in a table of times',
    'Výkon: Cirkumcízia\nÚsek    Začiatok    Koniec\nPobyt    07:35    10:20\nOperácia    08:20    09:00',
    { durationMin: 40 },
  ],
])('reads %s', (_, text, expected) => {
  expect(extractValues('scan', text, expected)).toEqual(expected);
});

it('takes no operator from the first value below a block of labels', () => {
  const text = 'Výkon: Cirkumcízia\nPacient\nOddelenie\nPoisťovňa\nOperatér\nKrejčí Miroslav';
  expect(extractValues('scan', text, { operator: undefined })).toEqual({ operator: undefined });
});
