import { expect, it } from 'vitest';
import { extractValues } from './extractValues';

const CZECH = 'Dg.: Akutní apendicitida\nVýkon: Apendektomie\nRána byla zašita po vrstvách.\n';
const ENGLISH = 'Diagnosis: Acute appendicitis\nProcedure: Appendicectomy\nThe wound was closed.\n';

it.each([
  ['a surname that is a label word', `${ENGLISH}Dr Catriona Ward, FRCS`, 'Dr Catriona Ward'],
  ['a job title below an untitled name', `${ENGLISH}Alan Reed\nSurgical Registrar`, 'Alan Reed'],
  ['a surname in slashes', `${CZECH}/Koutecký/`, 'Koutecký'],
  ['a countersignature', `${ENGLISH}Signed: Dr Reed\nCountersigned: Dr Cho`, 'Dr Reed'],
  ['a reference to the stamp', `${ENGLISH}Surgeon: See stamp\nMr Alan Reed`, 'Mr Alan Reed'],
  ['the only author', `${ENGLISH}Dictated by Alan Reed, MD`, 'Alan Reed'],
  ['a surname below a particle', `${ENGLISH}Miss Ann Van der\nBerg FRCS`, 'Miss Ann Van der Berg'],
  ['a legend', `${ENGLISH}Operator: AR\nKey: AR = Dr A. Reed, BC = Dr B. Cho`, 'Dr A. Reed'],
  ['a label after the name', `${ENGLISH}Surgeon: Mr Reed Theatre 4`, 'Mr Reed'],
  ['a booked surgeon', `${ENGLISH}Booked surgeon: Mr Cho\nActual surgeon: Mr Reed`, 'Mr Reed'],
  ['a surname that ends like a case', `${CZECH}MUDr. Ahmed Salem`, 'MUDr. Ahmed Salem'],
  ['abbreviated duties', `${CZECH}Bez komplikací (op. Koutný, as. Malinová, 75 min).`, 'Koutný'],
  [
    'captions',
    `${CZECH}MUDr. Jan Vlk      MUDr. Eva Malá\nanesteziolog      operatér`,
    'MUDr. Eva Malá',
  ],
  [
    'an anaesthetist in a relative clause',
    `${CZECH}Narkóza, kterou vedl dr. Kos, byla klidná.\nMUDr. Jan Vlk`,
    'MUDr. Jan Vlk',
  ],
  [
    'an amendment',
    `Surgeon: Dr Cho\n${ENGLISH}That name was entered in error. The operation was performed by Dr Reed.`,
    'Dr Reed',
  ],
  [
    'signed log entries',
    '07:10 Bolesti trvají. /MUDr. Kos/\n09:00 Provedena apendektomie. /MUDr. Vlk/\n15:00 Bez potíží. /MUDr. Kos/',
    'MUDr. Vlk',
  ],
  ['a department', `${ENGLISH}Performed by: Interventional Radiology`, undefined],
  ['a relative', `${ENGLISH}Mrs Ann Cho (daughter)`, undefined],
  ['an earlier surgeon', `${ENGLISH}Previous surgeon: Mr Cho`, undefined],
  ['a redacted surname', `${CZECH}Provedl: MUDr. Tomáš\n[NAME], EBIR`, undefined],
])('decides the operator given %s', (_, text, operator) => {
  expect(extractValues('scan', text, { operator })).toEqual({ operator });
});

it('takes no surname from the patient column of the next row', () => {
  const text = `${ENGLISH}23/10/25   [NAME]      Pain         Appendicectomy         Dr P.\n           Hargan      at night     with lavage`;
  expect(extractValues('scan', text, { operator: '' }).operator ?? '').not.toContain('Hargan');
});

it('lists no job title among the assistants', () => {
  const text = `${ENGLISH}Surgeon: Mr Reed, Consultant Breast Surgeon\nAssistant: Dr Cho, Pain Medicine`;
  const expected = { assistants: ['Dr Cho'] };
  expect(extractValues('scan', text, expected)).toEqual(expected);
});
