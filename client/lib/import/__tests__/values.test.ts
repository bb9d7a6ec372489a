import { describe, expect, it } from 'vitest';
import { parseRole } from '../rows/parseRole';
import { previewFile } from './previewFile';

function previewDates(dates, answers = {}) {
  return previewFile(['Date;Procedure;Role', ...dates.map((date) => `${date};A;Assist`)], {
    answers,
  });
}

function previewColumn(heading, cells, answers = {}) {
  const lines = cells.map((cell) => `3.1.2026;A;Assist;${cell}`);
  return previewFile([`Date;Procedure;Role;${heading}`, ...lines], { answers });
}

describe('dates', () => {
  it('refuses two-digit years that probably come first', async () => {
    expect(await previewDates(['25-11-03', '26-01-14'])).toMatchObject({
      rejections: ['2 ambiguous_year', '3 ambiguous_year'],
    });
    expect((await previewDates(['14-11-25', '26-01-26'])).listValues('date')).toEqual([
      '2025-11-14',
      '2026-01-26',
    ]);
  });

  it('reads the usual spellings', async () => {
    const dates = [
      '3. 1. 2026',
      '03.01.26',
      '2026-01-03 23:30',
      '3-Jan-26',
      '3. ledna 2026',
      '46025',
    ];
    expect((await previewDates(dates)).listValues('date')).toEqual(dates.map(() => '2026-01-03'));
  });

  it.each([
    ['15/01/2026', '2026-01-03'],
    ['01/15/2026', '2026-03-01'],
  ])('takes the order from %s', async (evidence, expectedDate) => {
    const { listValues, questionNames } = await previewDates(['03/01/2026', evidence]);
    expect(listValues('date')).toEqual([expectedDate, '2026-01-15']);
    expect(questionNames).toEqual([]);
  });

  it('asks when the order is ambiguous', async () => {
    const dates = ['03/01/2026', '02/02/2026'];
    expect(await previewDates(dates)).toMatchObject({
      rejections: ['2 ambiguous_date'],
      questionNames: ['dateOrder'],
    });
    const { listValues } = await previewDates(dates, { dateOrder: 'monthFirst' });
    expect(listValues('date')).toEqual(['2026-03-01', '2026-02-02']);
  });

  it('asks when dates contradict each other, and rejects those against the answer', async () => {
    const dates = ['15/01/2026', '01/16/2026'];
    expect((await previewDates(dates)).entries).toEqual([]);
    expect((await previewDates(dates, { dateOrder: 'dayFirst' })).rejections).toEqual([
      '3 invalid_date',
    ]);
  });

  it.each([
    ['3.13.2026', 'invalid_date'],
    ['3.1.', 'invalid_date'],
    ['1.7.2026', 'date_in_future'],
    ['1.1.1949', 'date_too_early'],
    ['', 'missing_date'],
  ])('rejects "%s" with %s', async (date, code) => {
    expect((await previewDates([date])).rejections).toEqual([`2 ${code}`]);
  });

  it('resolves ditto marks, and asks before filling blank dates within a section', async () => {
    const lines = [
      'Date;Procedure;Role',
      '3.1.2026;A;Assist',
      '-"-;dtto;〃',
      ';B;Assist',
      'February',
      ';C;Assist',
      ';LIS;',
    ];
    expect(await previewFile(lines)).toMatchObject({
      entries: Array(2).fill({ date: '2026-01-03', procedure: 'A', role: 'assist' }),
      questionNames: ['blankDates'],
    });
    const { listValues, rejections } = await previewFile(lines, {
      answers: { blankDates: 'copyPrevious' },
    });
    expect(listValues('date')).toEqual(Array(3).fill('2026-01-03'));
    expect(rejections).toEqual(['6 missing_date', '7 missing_date']);
  });
});

describe('durations', () => {
  it.each([
    [
      'Duration',
      ['90', '5', '1:30', '1h30', '8:00–9:30', '-', ''],
      [90, 5, 90, 90, 90, null, null],
    ],
    ['Délka (hod.)', ['2', '1,5', '0,3333', '0:45', '20 min'], [120, 90, 20, 45, 20]],
    ['Čas (min)', ['5', '1 200'], [5, 1200]],
    ['Čas', ['8:30', '13:00'], [null, null]],
    [
      'Od;Do',
      ['8:30;9:15', '23:30;0:45', '3.1.2026 8:00;3.1.2026 9:00', '8:30;'],
      [45, 75, 60, null],
    ],
  ])('reads the column "%s"', async (heading, cells, expectedDurations) => {
    expect((await previewColumn(heading, cells)).listValues('durationMin')).toEqual(
      expectedDurations,
    );
  });

  it.each([
    ['Duration', '1441'],
    ['Duration', '0'],
    ['Duration', '0.0625'],
    ['Duration (h)', '1.30'],
    ['Start;End', '10:00;9:30'],
  ])('rejects %s "%s"', async (heading, cell) => {
    expect((await previewColumn(heading, [cell])).rejections).toEqual(['2 invalid_duration']);
  });

  it.each([
    [
      ['2', '1,5'],
      [120, 90],
    ],
    [
      ['2', '1'],
      [120, 60],
    ],
  ])('asks for the unit of %j', async (cells, expectedDurations) => {
    expect(await previewColumn('Trvanie', cells)).toMatchObject({
      entries: [],
      questionNames: ['durationUnit'],
    });
    const { listValues } = await previewColumn('Trvanie', cells, { durationUnit: 'hours' });
    expect(listValues('durationMin')).toEqual(expectedDurations);
  });
});

describe('roles', () => {
  it.each([
    ['operator', ['OPERATÉR', 'operatérka pod dohledem', 'Performed (P)', 'S-TS']],
    [
      'first_assist',
      ['Prvá asistencia', '1.asistent', 'I. asistence', 'Asistent (1)', '1st assistant'],
    ],
    ['observer', ['Pozorovateľka', 'přihlížející', 'prizeranie']],
    ['assist', ['asist.', '2. asistencia', 'Assisted']],
    [
      null,
      ['O', 'A', 'Supervised', '2. operatér', 'operatér/asistent', 'not performed', 'operatér?'],
    ],
  ])('parses %s', (role, texts) => {
    for (const text of texts) expect(parseRole(text), text).toBe(role);
  });

  it('asks about unknown and blank values, and lets the user change a known one', async () => {
    const lines = [
      'Date;Procedure;Role',
      ...['O', 'o', '', 'Assist'].map((role) => `3.1.2026;A;${role}`),
    ];
    const { conversion, rejections } = await previewFile(lines);
    expect(rejections).toEqual(['2 unknown_role', '3 unknown_role', '4 missing_role']);
    const [unknown, blank, known] = conversion.roleValues;
    const roleChoices = {
      [unknown.key]: 'observer',
      [blank.key]: 'skip',
      [known.key]: 'first_assist',
    };
    const answered = await previewFile(lines, { roleChoices });
    expect(answered.listValues('role')).toEqual(['observer', 'observer', 'first_assist']);
    expect(answered.rejections).toEqual(['4 skipped_role']);
  });

  it('finds the user among the names of the team', async () => {
    const { entries, rejections } = await previewFile(
      [
        'Dátum;Výkon;Operatér;1. asistent',
        '3.1.2026;A;MUDr. Malá;Kováč',
        '3.1.2026;B;Kováč;Malá E.',
        '3.1.2026;C;Kováč;Novák',
      ],
      { displayName: 'MUDr. Eva Malá' },
    );
    expect(entries).toMatchObject([
      { role: 'operator', operatorName: 'MUDr. Malá' },
      { role: 'first_assist', operatorName: 'Kováč' },
    ]);
    expect(rejections).toEqual(['4 unknown_role']);
  });

  it.each([
    [
      'ticks',
      'Operatér;Asistence',
      ['x;', '0;1', 'x;x', '3;'],
      ['4 ambiguous_role', '5 ambiguous_role'],
    ],
    ['role names', 'Operatér', ['operatér', 'asistent'], []],
  ])('reads %s under an operator heading', async (_form, heading, cells, rejections) => {
    const lines = [`Datum;Výkon;${heading}`, ...cells.map((cell) => `3.1.2026;A;${cell}`)];
    expect(await previewFile(lines)).toMatchObject({
      entries: ['operator', 'assist'].map((role) => ({ role, operatorName: null })),
      rejections,
    });
  });
});

it.each([
  [undefined, 2, ['3 ambiguous_count', '5 invalid_count']],
  ['manyEntries', 5, ['5 invalid_count']],
  ['oneEntry', 4, []],
])('reads a count column with the answer %s', async (caseCounts, entryCount, rejections) => {
  const preview = await previewColumn('Počet', ['1', '3x', '', '0'], { caseCounts });
  expect(preview.entries).toHaveLength(entryCount);
  expect(preview).toMatchObject({ rejections, questionNames: ['caseCounts'] });
});

it('rejects text over its limit instead of truncating it', async () => {
  expect((await previewColumn('Notes', ['x'.repeat(5001)])).rejections).toEqual(['2 too_long']);
});
