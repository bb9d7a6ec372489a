import { expect, it } from 'vitest';
import { extractValues } from './extractValues';

const ENGLISH_HEADER = 'Procedure: Circumcision\n';
const SLOVAK_HEADER = 'Výkon: Cirkumcízia\n';

it.each([
  [
    'an end stamped after midnight',
    `${ENGLISH_HEADER}KTS 23:42.\nOp ended 14/03/2026 00:28`,
    '2026-03-13',
  ],
  [
    'a time range after midnight',
    `${SLOVAK_HEADER}Prijatý: 22:30\n14.3.2026 01:10-01:40`,
    '2026-03-14',
  ],
  [
    'a letter about today',
    '3 March 2026\nDear Dr Ray\nI carried out a circumcision today.',
    '2026-03-03',
  ],
  [
    'a letter about an unknown day',
    '3 March 2026\nDear Dr Ray\nI carried out a circumcision.',
    undefined,
  ],
  [
    "the operator's signature",
    `${ENGLISH_HEADER}Performed and signed: Dr Lee, 14/03/2026 09:52`,
    '2026-03-14',
  ],
  [
    'an earlier progress note',
    '23 Feb - bloods, ECG\n3 Mar 2026 - he is well. Circumcision done.',
    '2026-03-03',
  ],
  [
    'an adverb before the verb',
    'Pre progresiu bolestí 3.3.2026 nadránom vykonaná adnexektómia.',
    '2026-03-03',
  ],
])('decides the date given %s', (_, text, date) => {
  expect(extractValues('scan', text, { date })).toEqual({ date });
});

it.each([
  [
    'a table of other durations',
    `${SLOVAK_HEADER}MO   Svorka   Rez   Koniec\n112 min   81 min   8:25   12:00`,
    215,
  ],
  ['a cell beside another event', `${SLOVAK_HEADER}Stud. ischémia   13 h 20 min`, undefined],
  [
    'a dated log with the start of anaesthesia',
    `${ENGLISH_HEADER}14/03/26 09:02 GA start\n14/03/26 09:16 knife to skin\n14/03/26 09:57 finish`,
    41,
  ],
  [
    'a time before its verb',
    'Pre fimózu sme o 23.20 hod. začali cirkumcíziu. Skončili sme o 0.05 hod.',
    45,
  ],
  ['range labels in lower case', `${SLOVAK_HEADER}anest;LA;od;08:15;do;08:50`, 35],
])('decides the duration given %s', (_, text, durationMin) => {
  expect(extractValues('scan', text, { durationMin })).toEqual({ durationMin });
});

it.each([
  [
    'two different surgeons',
    `Surgeon: Mr Lee\n${ENGLISH_HEADER}Ward: 4\nSurgeon: Mr Ray`,
    undefined,
  ],
  [
    'one surgeon twice',
    `Surgeon: Mr Tom Lee\n${ENGLISH_HEADER}Ward: 4\nSurgeon: Mr Lee`,
    'Mr Tom Lee',
  ],
  ['a copy to an osteopath', `${ENGLISH_HEADER}cc: Ann Bell, DO`, undefined],
  ['an abbreviated supervisor', 'PROC   INTUBATION\nBY   DR LEE\nSUPV   DR RAY', 'DR LEE'],
  ['"op." before a nurse', `${SLOVAK_HEADER}op.: Hudecová   inštr.: Kos`, 'Hudecová'],
])('decides the operator given %s', (_, text, operator) => {
  expect(extractValues('scan', text, { operator })).toEqual({ operator });
});

it.each([
  ['scan', 'Open excision declined. Core biopsy done.', { procedure: 'Core biopsy' }],
  ['voice', 'Whipple yesterday ampullary cancer Lim was first assist', { role: undefined }],
  ['voice', 'Provedla jsem bronchoskopii, rentgen za 2 hodiny.', { durationMin: undefined }],
])('ignores what the %s "%s" says of another event or person', (kind, text, expected) => {
  expect(extractValues(kind, text, expected)).toEqual(expected);
});
