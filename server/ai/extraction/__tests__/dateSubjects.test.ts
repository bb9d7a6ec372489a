import { expect, it } from 'vitest';
import { extractValues } from './extractValues';

const SLOVAK = 'Dg.: Akútna apendicitída\nVýkon: Apendektómia\nOperatér: MUDr. Kos\n';
const ENGLISH = 'Diagnosis: Acute appendicitis\nProcedure: Appendectomy\nSurgeon: Dr Hale\n';
const PERFORMED = 'I performed an appendectomy for acute appendicitis.';

function createLetter(sentence: string): string {
  return `Tuesday 17 March 2026\nDear Dr Fox,\n${sentence}\nYours sincerely`;
}

it.each([
  ['"yesterday" in a letter', createLetter(`Yesterday ${PERFORMED}`)],
  ['a weekday in a letter', createLetter(`On Monday ${PERFORMED}`)],
  ['a day of the month in a letter', createLetter(`On the 16th ${PERFORMED}`)],
  ['"yesterday" below a date field', `Date: 17/03/2026\nYesterday ${PERFORMED}`],
  ['an entry written after midnight', `17/03/2026 01:10\n${ENGLISH}Start 23:30 End 00:20`],
  ['an arrival before midnight', `Arrived 15/03/2026 23:10\n${ENGLISH}Start 00:30 End 01:20`],
  ['the two days of a night', `Dátum: 16.-17.3.2026\n${SLOVAK}`],
  [
    'a discharge sheet of a day case',
    `Prepúšťacia správa\nDátum: 16.3.2026   Príchod: 7:30\n${SLOVAK}`,
  ],
  [
    'the cell beside it',
    `You went to theatre on   16 March 2026\nYou went home on   18 March 2026\n${ENGLISH}`,
  ],
  [
    "the procedure's row of a bill",
    'Date   Code  Item\n15.03  111   Bed day\n16.03  222   Appendectomy\nDiagnosis: Acute appendicitis',
  ],
  [
    'the nearer of two dates in a sentence',
    'Po porade (2. 3. 2026) sme dňa 16. 3. 2026 pre akútnu apendicitídu vykonali apendektómiu.',
  ],
  ['numbers without periods', `Operovaný 16 3 2026\n${SLOVAK}`],
])('reads the date from %s', (_, text) => {
  const expected = { date: '2026-03-16' };
  expect(extractValues('scan', text, expected)).toEqual(expected);
});

it.each([
  ['a letter', createLetter(`Last week ${PERFORMED}`)],
  ['a print', `Printed 18/03/2026\n${ENGLISH}`],
  ['a fax', `17/03/2026 TUE 09:14   FAX   P.1\n${ENGLISH}`],
  ['an invoice', `Invoice date: 17/03/2026\n${ENGLISH}`],
  ['a test', `Date of MRI: 14/03/2026\n${ENGLISH}`],
  ['a consent', `Súhlas: 12.3.2026\n${SLOVAK}`],
  ['a later ward note', `Date: 17/03/2026\nPost-op day 2\n${ENGLISH}`],
  ['a later Slovak ward note', `Dátum: 17.3.2026\n2. pooperačný deň\n${SLOVAK}`],
  ['an old, unknown event', `Enrolment 14/01/2026\n${ENGLISH}`],
  ['the diagnosis', 'He underwent appendectomy for acute appendicitis diagnosed on 14 March 2026.'],
])('ignores the date of %s', (_, text) => {
  const expected = { date: undefined, procedure: expect.stringMatching(/^Ap/) };
  expect(extractValues('scan', text, expected)).toEqual(expected);
});
