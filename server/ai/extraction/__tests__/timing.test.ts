import { expect, it } from 'vitest';
import { REFERENCE_DATE, extractValues } from './extractValues';

const SLOVAK = 'Dg.: Akútna apendicitída\nVýkon: Apendektómia\n';
const ENGLISH = 'Diagnosis: Acute appendicitis\nProcedure: Appendectomy\n';

it.each([
  ['above a placeholder', `Sála 5\npondelok 16.3.2026\n[NAME], [ID]\n${SLOVAK}`],
  ['beside a placeholder', `Chirurgia\n[NAME], [ID], 16.3.2026\n${SLOVAK}`],
  ['under an unknown label in the header', `[NAME]\nSedenie: 16.3.2026\n${SLOVAK}`],
  ['of the progress note with the procedure', `[14.3.2026 8:20] TK\n[16.3.2026 9:12]\n${SLOVAK}`],
  [
    'with the times, not that of an audit line',
    `Založil 15.3.2026\nOperované 16.3.2026 od 8:47 do 9:55\n${SLOVAK}`,
  ],
  ['before its verb', 'Po príprave sme 16.3.2026 realizovali apendektómiu.'],
  ["beside another noun's date", '16.3.2026 podľa MMG z 6.3.2026 vykonaná mastektómia.'],
  ['of the arrival in theatre', `Príchod na sálu 16.3.2026 10:55\n${SLOVAK}`],
  ['in a timestamp', `Date: 2026-03-16T08:35\n${ENGLISH}`],
  ['without separators', `Date: 20260316\n${ENGLISH}`],
  ['with a joined month name', `Date: 16MAR2026\n${ENGLISH}`],
])('reads the date %s', (_, text) => {
  const expected = { date: '2026-03-16' };
  expect(extractValues('scan', text, expected)).toEqual(expected);
});

it.each([
  ['column headings', `Dátum\tOd\tDo\n16.3.2026\t14:00\t14:45\n${SLOVAK}`],
  ['a label with a Roman numeral', `${SLOVAK}VII. Čas: 8.25-9.10`],
  [
    'a label after a hyphenated word',
    'Začiatok: 19:00\nVýkon: Osteosyntéza K-drôtmi Koniec: 19:45',
  ],
  [
    'labels without a colon or a gap',
    'Diagnosis Acute appendicitis Start 15:00\nProcedure Open appendectomy Finish 15:45',
  ],
  ['a log', `${SLOVAK}\n13:00 začiatok výkonu\n13:45 drén č. 8 fixovaný, koniec výkonu`],
  ['a first step and the end', `${SLOVAK}\nPunkcia 9:00, koniec 9:45`],
  ['the line of the date', `Dátum: 16.3.2026 (45 min.)\n${SLOVAK}`],
  [
    "the operator's sentence",
    `${SLOVAK}\nVýkon v analgosedácii (operatér MUDr. Vlk, 45 minút) prebehol dobre.`,
  ],
  ['a range without colons after a date', `16 MAR 26  0900-0945\n${ENGLISH}`],
  ['a one-letter unit', `${ENGLISH}Op time 45m`],
])('reads the duration from %s', (_, text) => {
  const expected = { durationMin: 45 };
  expect(extractValues('scan', text, expected)).toEqual(expected);
});

it.each([
  `${SLOVAK}Th: umelé slzy á 1 hod.`,
  `${SLOVAK}• turniket 250 mmHg, 52 min`,
  `${SLOVAK}Liečba: Cefazolin 2 g, 30 min pred rezom`,
  `${ENGLISH}Management: lie flat, 4 hours`,
  `${ENGLISH}Pain duration 6 hours`,
  `${ENGLISH}Ablation time 12 min`,
  `${ENGLISH}\nHe was admitted on\n14 March 2026.`,
  `${ENGLISH}\nHe has a chest catheter placed on 14 March 2026.`,
])('takes no date or duration from another event in %j', (text) => {
  const expected = { diagnosis: expect.any(String), date: undefined, durationMin: undefined };
  expect(extractValues('scan', text, expected)).toEqual(expected);
});

it('infers the order of day and month from three dates of one month', () => {
  const text = `Created 01/03/2026\nVerified 09/03/2026\nSurgery date 02/03/2026\n${ENGLISH}`;
  const expected = { date: '2026-03-02' };
  expect(extractValues('scan', text, expected)).toEqual(expected);
});

it.each([
  ['Biopsy on the 2nd of March, and today I performed a mastectomy.', { date: REFERENCE_DATE }],
  ['Měl být včera Whipple, ale udělal jsem jen laparotomii.', { date: '2026-03-17' }],
  ['Apendektómia, dve hodiny dvadsať, oprava, dve hodiny štyridsať.', { durationMin: 160 }],
  ['Apendektómia, anestézia 70 minút, samotný výkon 45.', { durationMin: 45 }],
])('reads the dictation %j', (text, expected) => {
  expect(extractValues('voice', text, expected)).toEqual(expected);
});
