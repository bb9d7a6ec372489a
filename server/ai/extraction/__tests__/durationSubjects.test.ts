import { expect, it } from 'vitest';
import { extractValues } from './extractValues';

const CZECH = 'Dg.: Tříselná kýla\nVýkon: Hernioplastika\nOperatér: MUDr. Dvořák\n';
const ENGLISH = 'Diagnosis: Inguinal hernia\nProcedure: Hernioplasty\nSurgeon: Dr Hale\n';

it.each([
  ['an attribute', `${ENGLISH}This was a 45-minute procedure.`, 45],
  ['a compound adjective', `${CZECH}Padesátiminutový výkon snesl dobře.`, 50],
  ['a sentence after an adverbial', `${ENGLISH}After induction the procedure took 45 minutes.`, 45],
  ['the time to the end', `${CZECH}Výkon byl ukončen po 45 minutách.`, 45],
  [
    'a log with four-digit times',
    `${ENGLISH}0728  In room\n0736  Procedure start\n0747  Procedure end\n0753  To recovery`,
    11,
  ],
  [
    "an instrument's insertion and removal",
    `${ENGLISH}Cystoscope inserted 13:10, removed 13:55.`,
    45,
  ],
  ['times in words', `${ENGLISH}We began at ten past one and finished at five to two.`, 45],
  ['times with a letter', `${CZECH}Čas: 13h10 - 13h55`, 45],
  ['prepositions on two lines', `${CZECH}Výkon od 13:10\nVýkon do 13:55`, 45],
  [
    'the inner of two intervals',
    `${ENGLISH}Anaesthesia\nStart 13:00\nEnd 14:10\nSurgery\nStart 13:10\nEnd 13:55`,
    45,
  ],
  [
    'a field beside the time in theatre',
    `Na sále        7:50 - 11:30\nDélka operace  2 h 45 min\n${CZECH}`,
    165,
  ],
])('reads the duration from %s', (_, text, durationMin) => {
  expect(extractValues('scan', text, { durationMin })).toEqual({ durationMin });
});

it.each([
  ['a remark contradicts the times', `${ENGLISH}Start 13:10, end 13:55 (70 min)`],
  [
    'a sentence contradicts the times',
    `${ENGLISH}Incision 13:10\nClosure 13:55\nThe operation took 70 minutes.`,
  ],
  ['the row times another event', `${CZECH}Turniket   280 mmHg   75 min`],
  [
    'a sentence times an earlier event',
    `${ENGLISH}Before the procedure the transfer took 40 minutes.`,
  ],
  ['the field times a recording', `${CZECH}Doba záznamu: 00:41:19`],
])('leaves the duration empty when %s', (_, text) => {
  const expected = { durationMin: undefined, procedure: expect.stringMatching(/^Hernioplast/) };
  expect(extractValues('scan', text, expected)).toEqual(expected);
});
