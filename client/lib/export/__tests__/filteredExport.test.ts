import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { filteredExportFileSchema } from '@shared/api';
import { escapeCsvText, unescapeCsvText } from '../csvFormat';
import { exportFile, openLogbook } from './fixtures';

describe('CSV', () => {
  it.each([
    ['sk', ';', 'Dátum', 'Prvá asistencia'],
    ['cs', ';', 'Datum', 'První asistence'],
    ['en', ',', 'Date', 'First assist'],
  ])(
    'regression (Export): Excel in %s keeps accents, formulas and carriage returns as text',
    async (locale, delimiter, dateHeading, roleLabel) => {
      const entry = {
        procedure: 'žlčník',
        diagnosis: '=1+1',
        role: 'first_assist',
        operatorName: '@a; "b", c',
        durationMin: 90,
        setting: '1/2',
        notes: '-first\r=second\r\nthird',
      };
      const { content } = await exportFile(await openLogbook({ entries: [entry] }), 'csv', {
        locale,
      });

      expect(content.startsWith(`\ufeff"${dateHeading}"${delimiter}`)).toBe(true);
      const { data } = Papa.parse(content, { delimiter, newline: '\r\n', skipEmptyLines: true });
      expect(data.slice(1).map((cells) => cells.join('|'))).toEqual([
        `2026-03-18|žlčník|'=1+1|${roleLabel}|'@a; "b", c||90|'1/2|'-first\r=second\r\nthird|`,
      ]);
    },
  );

  it('escapes every formula, reversibly', () => {
    const texts = fc.string({ unit: fc.constantFrom(..."'=+-@\t\r\n1/a"), maxLength: 5 });
    const property = fc.property(texts, (text) => {
      expect(escapeCsvText(text)).not.toMatch(/^[=+\-@\t\r]/);
      expect(unescapeCsvText(escapeCsvText(text))).toBe(text);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

it('writes the matching entries, the filter and no account data to filtered JSON', async () => {
  const source = await openLogbook({
    entries: [
      { date: '2026-02-28' },
      { date: '2026-02-01' },
      { date: '2026-03-01' },
      { date: '2026-02-10', role: 'observer' },
    ],
    milestones: [{}],
  });
  const filter = { startDate: '2026-02-01', endDate: '2026-02-28', roles: ['assist'] };

  const { fileName, content } = await exportFile(source, 'json', { filter });

  const file = JSON.parse(content);
  expect(fileName).toMatch(/^sutura-extract-\d{4}-\d\d-\d\d\.json$/);
  expect(filteredExportFileSchema.parse(file)).toEqual(file);
  expect(file).toMatchObject({
    filter,
    entries: [{ date: '2026-02-01' }, { date: '2026-02-28' }],
    milestones: [{ completedAt: expect.any(String) }],
  });
});

it('reports rising progress, and stops when its signal aborts', async () => {
  const source = await openLogbook({ entries: Array(1200).fill({}) });
  const percentages = [];
  await exportFile(
    source,
    'pdf',
    {},
    { onProgress: ({ percentage }) => percentages.push(percentage) },
  );
  expect(new Set(percentages).size).toBeGreaterThan(5);
  expect(percentages).toEqual(percentages.toSorted((left, right) => left - right));

  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(exportFile(source, 'pdf', {}, options)).rejects.toThrow('aborted');
});
