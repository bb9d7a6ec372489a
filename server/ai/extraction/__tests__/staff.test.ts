import { expect, it } from 'vitest';
import { extractValues } from './extractValues';

const SLOVAK = 'Dg.: Akútna apendicitída\nVýkon: Apendektómia\n\n';
const ENGLISH = 'Diagnosis: Acute appendicitis\nProcedure: Appendicectomy\n\n';

it.each([
  ['a duty in a numbered team', `${SLOVAK}Tím:\n5.1 operatér MUDr. Vlk`, 'MUDr. Vlk'],
  ['an abbreviated duty in prose', `${SLOVAK}Rana bola zašitá. Op. MUDr. Vlk.`, 'MUDr. Vlk'],
  ['a name in lower case', `${SLOVAK}operater dr zubal`, 'dr zubal'],
  ['joined titles', `${SLOVAK}Operatér: MUDr. et MDDr. Vlk`, 'MUDr. et MDDr. Vlk'],
  ['a military rank', `${ENGLISH}Surgeon: Maj Gurung`, 'Maj Gurung'],
  ['a staff code before the name', `${SLOVAK}Operatér: [ID] MUDr. Vlk`, 'MUDr. Vlk'],
  ['a grade before the name', `${ENGLISH}Operator: SpR Reed`, 'Reed'],
  ['a bare agent label', `${ENGLISH}By: Dr Reed`, 'Dr Reed'],
  ['a table of names and duties', `${SLOVAK}Vlk L.\toperatér\nSuchá M.\tsestra`, 'Vlk L.'],
  ['a duty after a bare name', `${ENGLISH}Reed (surgeon), Smith (assistant)`, 'Reed'],
  ["a colleague's duty", `${SLOVAK}Operoval prof. Vlk s dr. Hricom ako asistentom`, 'prof. Vlk'],
  ['a remark on the anaesthesia', `${SLOVAK}Operatér: prim. Vlk, parabulb. anest.`, 'prim. Vlk'],
  ['a wrapped surname', `${ENGLISH}Operator: Dr Nana\nOsei\nWard: 4`, 'Dr Nana Osei'],
  [
    'a wrapped surname before a label',
    `${SLOVAK}Lekár: MUDr. Eva\nHricová Sestra: Bendová`,
    'MUDr. Eva Hricová',
  ],
  [
    'a resident before the attending',
    `${ENGLISH}Resident surgeon: Dr Cho\nAttending surgeon: Dr Reed`,
    'Dr Reed',
  ],
  ['a wrapped surname without a label', `Bed 4 Surgeon Dr Tom\nReed\n${ENGLISH}`, 'Dr Tom Reed'],
  ['a resident alone', `${ENGLISH}Resident surgeon: Dr Cho`, 'Dr Cho'],
  ['a signature above another name', `${ENGLISH}Mr S Reed\nRegistrar to Miss Holroyd`, 'Mr S Reed'],
  ['a signature after a paragraph', `${ENGLISH}He was stable. K. Reed, bleep 4417`, 'K. Reed'],
  [
    'no name from an earlier remark',
    'Po pôrode (12.7., dr. Vlk) vykonaná apendektómia.',
    undefined,
  ],
])('reads the operator from %s', (_, text, operator) => {
  expect(extractValues('scan', text, { operator })).toEqual({ operator });
});

it.each([
  [
    'Apendektómia, operoval doktor Sokol, vlastne nie, operovala doktorka Malá.',
    { operator: 'Malá' },
  ],
  ['Asistovala jsem profesoru Janouškovi při apendektomii.', { operator: 'Janoušek' }],
  ['apendektómia robil to ďurkovský ja prvý asistent', { operator: 'Ďurkovský' }],
  [
    'It was inflamed so Hargreaves did an appendicectomy and I assisted',
    { operator: 'Hargreaves' },
  ],
  ['I assisted with an appendicectomy and Hargreaves did well', { operator: undefined }],
  ['lateral canthotomy by me in resus', { role: 'operator' }],
  ['Primář mě včera nechal odoperovat apendektomii.', { role: 'operator' }],
])('reads the dictation %j', (text, expected) => {
  expect(extractValues('voice', text, expected)).toEqual(expected);
});
