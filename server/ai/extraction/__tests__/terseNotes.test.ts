import { expect, it } from 'vitest';
import { extractValues } from './extractValues';

it.each([
  [
    'abbreviated labels',
    'Indik.: fimóza\nVYK: cirkumcízia\nO: doc. Vlk\nA: Nagy',
    { diagnosis: 'Fimóza', procedure: 'Cirkumcízia', operator: 'doc. Vlk', assistants: ['Nagy'] },
  ],
  [
    'no staff in a SOAP note',
    'Procedure: Paracentesis\nS: Dyspnoea\nA: Ascites',
    { operator: undefined, assistants: undefined },
  ],
  [
    'a surname that resembles OCR damage',
    'Výkon: TURP\nOperatér: MUDr. Pokorná',
    { operator: 'MUDr. Pokorná' },
  ],
  [
    'a supervised operator',
    'Operation: Circumcision\nSurgeon: Dr Lee (supervised by Mr Cole)',
    { operator: 'Dr Lee' },
  ],
  [
    'no procedure as a name',
    'Provedeno: ERCP\nLékař: MUDr. Kos',
    { procedure: 'ERCP', operator: 'MUDr. Kos' },
  ],
  [
    'no anaesthetist as the operator',
    'V krátké CA (dr. Malá) provedena kardioverze.',
    { procedure: 'Kardioverze', operator: undefined },
  ],
  ['times with a decimal comma', 'Výkon: TURP\nzač. 9,05 kon. 9,49', { durationMin: 44 }],
  [
    'no stage of labour as the duration',
    'Výkon: Vakuumextrakce\nI. doba 6 h 20 min',
    { durationMin: undefined },
  ],
  [
    'no date of another procedure or of the dictation',
    'Procedure: Carpal tunnel release\nEMG date: 01/22/2026\nLast injection: 01/29/2026\nD: 03/14/2026',
    { date: undefined },
  ],
  [
    'a log entry without a verb',
    'Přijat 3.3.2026 pro bolest břicha. 4.3. pro apendicitidu apendektomie.',
    { date: '2026-03-04', procedure: 'Apendektomie', diagnosis: 'Apendicitida' },
  ],
  [
    'a date that wraps',
    'U pana [NAME] jsme dne 3.\nbřezna 2026 provedli cholecystektomii.\nS pozdravem',
    { date: '2026-03-03' },
  ],
])('reads %s', (_, text, expected) => {
  expect(extractValues('scan', text, expected)).toEqual(expected);
});
