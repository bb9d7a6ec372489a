import { expect, it } from 'vitest';
import { assignColumn } from '..';
import { isPatientHeading, matchHeading } from '../columns/headings';
import { previewFile } from './previewFile';

it.each([
  [
    'date',
    ['DÁTUM OPERÁCIE', 'operation_date', 'OperationDate', 'Datum (dd.mm.rrrr)', 'Dátum / Date'],
  ],
  ['procedure', ['Název výkonu', 'Operačný výkon', 'Typ operace', 'Name of procedure', 'Výkon 1']],
  ['durationMin', ['Délka operace [min]', 'Trvanie v hodinách', 'durationMin']],
  ['supervisorName', ['Meno školiteľa', 'Consultant name']],
  [
    undefined,
    [
      'Kód výkonu',
      'Dátum prepustenia',
      'Length of stay',
      'Length (cm)',
      'Date (admission)',
      'Diagnóza / meno',
      'Operation time',
      'constructor',
    ],
  ],
])('maps headings to %s', (target, headings) => {
  for (const heading of headings) expect(matchHeading(heading)?.target, heading).toBe(target);
});

it.each([
  'Meno a priezvisko',
  'Jméno',
  'R.Č.',
  'Dátum (narodenia)',
  'Dat. nar.',
  'D.O.B.',
  'Hospital number',
  'Patient notes',
])('treats "%s" as patient data', (heading) => {
  expect(isPatientHeading(heading)).toBe(true);
  expect(matchHeading(heading)).toBeNull();
});

it('reads an eLogbook export', async () => {
  const { entries, listValues } = await previewFile([
    'Operation Date,Operation,Hospital,Supervision,Consultant,Notes',
    '15/01/2026,Appendicectomy,Royal Free,Performed,Ms Patel,Easy',
    '03/02/2026,B,,Supervised-trainer scrubbed,,',
    '03/02/2026,C,,Supervised-trainer unscrubbed but in theatre,,',
    '03/02/2026,D,,Assisting,,',
    '03/02/2026,E,,Observed,,',
  ]);
  expect(entries[0]).toMatchObject({
    setting: 'Royal Free',
    supervisorName: 'Ms Patel',
    notes: 'Easy',
  });
  expect(listValues('role')).toEqual(['operator', 'operator', 'operator', 'assist', 'observer']);
});

it('finds patient columns by their content, and removes birth numbers from text', async () => {
  const { file, conversion } = await previewFile([
    'Kto;Kód;Narodený;Dátum;Výkon;Rola;Lekár;Poznámka',
    'Ján Novák;800101/1234;1.1.1980;3.1.2026;A;Operatér;MUDr. Eva Malá;r.č. 800101/1234, drén',
    'Ján Novák;800101/1234;1.1.1980;800101/1234;B;Operatér;MUDr. Eva Malá;',
  ]);
  const { columns } = file.tables[0];
  expect(columns.filter((column) => column.isPatientData).map(({ index }) => index)).toEqual([
    0, 1, 2,
  ]);
  expect(conversion.acceptedRows[0].entry.notes).toBe('r.č. […], drén');
  expect(JSON.stringify([columns, conversion])).not.toMatch(/Novák|800101|1980/);
});

it('prefers procedure names to billing codes, and reads a formula error as empty', async () => {
  const { listValues, rejections } = await previewFile([
    'Datum;Výkon;Název;Role',
    '3.1.2026;51367;Apendektomie;operatér',
    '3.1.2026;51371;#N/A;operatér',
  ]);
  expect(listValues('procedure')).toEqual(['Apendektomie']);
  expect(rejections).toEqual(['3 missing_procedure']);
});

it('never takes a date of birth from a two-row heading', async () => {
  const { entries } = await previewFile([
    'Dátum;;Výkon;Rola',
    'narodenia;operácie;;',
    '1.1.1980;3.1.2026;A;Operatér',
  ]);
  expect(entries).toEqual([]);
});

it('leaves a file without headings for the user to map', async () => {
  const lines = ['3.1.2026;A;Operatér', '4.1.2026;B;Asistencia'];
  const { file, rejections } = await previewFile(lines);
  expect(rejections).toEqual(['1 unmapped_columns', '2 unmapped_columns']);
  const mapping = assignColumn(
    assignColumn(file.tables[0].detectedMapping, 0, 'date'),
    1,
    'procedure',
  );
  expect((await previewFile(lines, { mapping })).listValues('role')).toEqual([
    'operator',
    'assist',
  ]);
});

it('adds a column to the notes with its heading', async () => {
  const { entries } = await previewFile(
    ['Date;Procedure;Role;Notes;ASA', '3.1.2026;A;Assist;Drain;2'],
    {
      mapping: ['date', 'procedure', 'role', 'notes', 'notes'],
    },
  );
  expect(entries[0].notes).toBe('Drain\nASA: 2');
});
