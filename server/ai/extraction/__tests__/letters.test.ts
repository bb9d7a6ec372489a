import { expect, it } from 'vitest';
import { extractValues } from './extractValues';

const createLetter = (body, signature = 'Dr Ann Lee') =>
  `13 March 2026\nDear Dr Cho,\n${body}\nKind regards\n${signature}`;

it.each([
  ['today', createLetter('Today I performed a circumcision.'), '2026-03-13'],
  ['yesterday', createLetter('Yesterday I performed a circumcision.'), '2026-03-12'],
  [
    'the same night',
    createLetter('He came in on 9 March 2026. That same night we performed an appendicectomy.'),
    '2026-03-09',
  ],
  [
    'a day case',
    'Príchod: 3.3.2026 07:30    Odchod: 3.3.2026 14:10\nVýkon: Cirkumcízia',
    '2026-03-03',
  ],
  [
    'a stay of several days',
    'Prijatý: 3.3.2026    Prepustený: 6.3.2026\nVýkon: Cirkumcízia',
    undefined,
  ],
  [
    'a note written after midnight',
    '14.3.2026 01:30\nVýkon: Apendektómia\nRez 23:40, sutúra 00:25',
    '2026-03-13',
  ],
  ['a specimen form', 'Výkon: Excízia névu\nDátum odberu: 3.3.2026', '2026-03-03'],
  [
    'only a fax header',
    '13/03/2026 08:14    FAX [PHONE]    P.1\nProcedure: Circumcision',
    undefined,
  ],
])('dates the procedure given %s', (_, text, date) => {
  expect(extractValues('scan', text, { date })).toEqual({ date });
});

it.each([
  [
    'an untitled signature',
    createLetter('I performed a circumcision.', 'Rupert Ellingham'),
    'Rupert Ellingham',
  ],
  [
    'a colleague as the subject',
    createLetter('My fellow, Mr Cole, performed a circumcision.'),
    'Mr Cole',
  ],
  [
    'a colleague in a subordinate clause',
    createLetter('Once Dr Rao had given propofol I performed a cardioversion.'),
    'Dr Ann Lee',
  ],
  [
    'a narrator',
    'This is Dr. Ann Lee dictating a note to Dr. Cho.\nI performed a left femoral embolectomy.',
    'Dr. Ann Lee',
  ],
  [
    'an anaesthetist who led',
    'Dnes som vykonal cirkumcíziu.\nNarkózu viedol dr. Vlk.\nS pozdravom\nMUDr. Ján Kos',
    'MUDr. Ján Kos',
  ],
  [
    'only a recipient',
    'PROCEDURE: Circumcision.\nANESTHESIA: Local.\nPLAN: F/u w/ Dr. Cho in clinic.',
    undefined,
  ],
])('names the operator given %s', (_, text, operator) => {
  expect(extractValues('scan', text, { operator })).toEqual({ operator });
});

it.each([
  [
    'an answered referral',
    'ŽIADANKA O KONZÍLIUM\nVýkon: Epicystostómia\nVykonal: MUDr. Kos',
    'Epicystostómia',
  ],
  [
    'a histology request',
    'Žiadanka o histologické vyšetrenie\nVýkon: Excízia névu',
    'Excízia névu',
  ],
  [
    'an invitation',
    'Dear Mrs [NAME]\nPlease come to our talk about gastric bypass in the library.',
    undefined,
  ],
])('decides whether %s records a procedure', (_, text, procedure) => {
  expect(extractValues('scan', text, { procedure })).toEqual({ procedure });
});
