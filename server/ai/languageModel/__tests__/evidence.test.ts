import { expect, it } from 'vitest';
import { selectSupportedValues } from '../evidence';

const REPORT = `Patient: [NAME]
Admitted: 1 March 2026
Date of surgery: 2 March 2026
Previous operations: tonsillectomy
Diagnosis: Acute appendicitis
Procedure: Laparoscopic appendectomy
Surgeon: Dr Novak
Assistant: Dr Kral
Start: 09:05    End: 09:50
Anaesthesia time: 70 min
There were no signs of peritonitis. Mrs Hargreaves woke up well.
Follow-up: 20 April 2026`;

function selectValues(values, text = REPORT, kind = 'scan') {
  return selectSupportedValues(values, { text, kind, locale: 'en', referenceDate: '2026-03-11' });
}

it('accepts the values that a report states', () => {
  const values = {
    procedure: 'Laparoscopic appendectomy',
    diagnosis: 'Acute appendicitis',
    date: '2026-03-02',
    operator: 'Dr Novak',
    assistants: ['Kral'],
    durationMin: 45,
  };

  expect(selectValues(values)).toEqual(values);
});

it('accepts the nominative, a relative day and a duration in words from a dictation', () => {
  const transcript = 'včera som robil laparoskopickú apendektómiu trvalo to hodinu a pol';
  const values = { procedure: 'Laparoskopická apendektómia', date: '2026-03-10', durationMin: 90 };

  expect(selectValues(values, transcript, 'voice')).toEqual(values);
});

it.each([
  ['an invented procedure', { procedure: 'Heart transplant' }],
  ['an invented qualifier', { procedure: 'Open appendectomy' }],
  ['words from different lines', { procedure: 'Laparoscopic tonsillectomy' }],
  ['a past procedure', { procedure: 'Tonsillectomy' }],
  ['a label with its value', { procedure: 'Procedure: Laparoscopic appendectomy' }],
  ['a wording above the limit', { procedure: Array(20).fill('appendectomy').join(', ') }],
  ['a denied diagnosis', { diagnosis: 'Peritonitis' }],
  ['a placeholder', { operator: '[NAME]', diagnosis: '[NAME]' }],
  ['an invented name', { operator: 'Dr House' }],
  ["the patient's name", { operator: 'Hargreaves', assistants: ['Mrs Hargreaves'] }],
  ['the assistant as operator', { operator: 'Dr Kral' }],
  ['assistants of whom one is invented', { assistants: ['Dr House', 'Dr Kral'] }],
  ['an invented date and duration', { date: '2026-03-03', durationMin: 60 }],
  ['the admission date', { date: '2026-03-01' }],
  ['a future date', { date: '2026-04-20' }],
  ['the anaesthesia time', { durationMin: 70 }],
])('rejects %s', (_name, values) => {
  expect(selectValues(values)).toEqual({});
});

it.each([
  ['Date of surgery: 02/03/2026', { date: '2026-03-02' }],
  ['Start: 09:00    End: 09:45\nDuration: 90 min', { durationMin: 90 }],
])('does not let the model settle the ambiguous %j', (line, values) => {
  expect(selectValues(values, `Procedure: Colonoscopy\n${line}`)).toEqual({});
});
