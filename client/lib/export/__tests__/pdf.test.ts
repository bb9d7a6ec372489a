import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { setValues } from '@/lib/db';
import { getFormatters } from '@/lib/format/formatters';
import { i18n } from '@/lib/i18n';
import { generateEntries, generateMilestones } from '@dev/sampleData';
import { launchChromium } from '@dev/testing/chromium';
import { ROLES, TEXT_LIMITS } from '@shared/entry';
import { SHORT_NOTICE } from '@shared/notice';
import { DISPLAY_NAME, exportFile, openLogbook } from './fixtures';
import { printPdf } from './printPdf';

/** A summary row: a procedure, four role counts and their total. */
const SUMMARY_ROW = /^(\S.*?)((?: +(?:\d+|–)){5})$/gm;

let browser;
beforeAll(async () => void (browser = await launchChromium()));
afterAll(() => browser.close());

/** Prints the logbook and checks what must hold for every page. */
async function printLogbook(source, request = {}) {
  const { locale = 'en' } = request;
  const t = i18n.getFixedT(locale);
  const { content } = await exportFile(source, 'pdf', request);
  const { text, pageTexts, layoutFaults } = await printPdf(browser, content);
  expect(layoutFaults).toEqual([]);
  pageTexts.forEach((pageText, index) => {
    const numbers = { pageNumber: index + 1, pageCount: pageTexts.length };
    expect(pageText).toContain(`${t('dataExport.pdf.pageNumber', numbers)}\n`);
    expect(pageText).toContain(SHORT_NOTICE[locale].title);
    expect(pageText).toContain(t('dataExport.pdf.supervisorSignature'));
    expect(pageText).toContain(t('dataExport.pdf.stamp'));
  });
  expect(pageTexts.at(-1)).toContain(t('dataExport.pdf.declaration.signature'));
  return { text, pageTexts };
}

function listSummaryRows(text) {
  return [...text.matchAll(SUMMARY_ROW)].map(([, label, counts]) => [
    label,
    ...counts.match(/\S+/g).map((count) => Number(count) || 0),
  ]);
}

it.each([
  [0, 'en'],
  [1, 'cs'],
  [250, 'sk'],
])(
  'prints %i entries in %s, each once and in order, with totals that agree',
  async (count, locale) => {
    const sampleOptions = { seed: 1, endDate: '2026-03-01', locale };
    const entries = generateEntries({ ...sampleOptions, count, monthCount: 12 }).map(
      (entry, index) => ({ ...entry, supervisorName: `Řehoř${index}ť`, notes: 'Private note' }),
    );
    const milestones = generateMilestones({ ...sampleOptions, count: 5 });

    const { text, pageTexts } = await printLogbook(await openLogbook({ entries, milestones }), {
      locale,
    });

    expect(pageTexts.filter((pageText) => !pageText.includes(DISPLAY_NAME))).toEqual([]);
    expect(text).not.toContain('Private note');
    const rows = [...text.matchAll(/^(\d+) .* Řehoř(\d+)ť$/gm)];
    const printedEntries = rows.map((row) => entries[row[2]]);
    expect(rows.map((row) => Number(row[1]))).toEqual(entries.map((_, index) => index + 1));
    expect(new Set(printedEntries).size).toBe(count);
    expect(printedEntries.map(({ date }) => date)).toEqual(entries.map(({ date }) => date).sort());
    rows.forEach(([line], index) =>
      expect(line).toContain(getFormatters(locale).formatDate(printedEntries[index].date)),
    );

    const roleCounts = ROLES.map((role) => entries.filter((entry) => entry.role === role).length);
    const summaryCounts = listSummaryRows(text).map((row) => row.slice(1));
    const totals = summaryCounts.pop() ?? [0, 0, 0, 0, 0];
    expect(totals).toEqual([...roleCounts, count]);
    expect(
      totals.map((_, index) => summaryCounts.reduce((sum, row) => sum + row[index], 0)),
    ).toEqual(totals);
  },
);

it('groups spellings that differ in case, accents or spaces under the most common one', async () => {
  const entries = [
    { procedure: 'SUTURA  RANY', role: 'operator' },
    { procedure: 'Sutúra rany', role: 'operator' },
    { procedure: 'Sutúra rany', role: 'observer' },
    { procedure: 'sutúrarany', role: 'assist' },
    { procedure: 'Sutúra šľachy', role: 'first_assist' },
  ];
  const { text } = await printLogbook(await openLogbook({ entries }));
  expect(listSummaryRows(text)).toEqual([
    ['Sutúra rany', 2, 0, 1, 1, 4],
    ['Sutúra šľachy', 0, 1, 0, 0, 1],
    ['Total', 2, 1, 1, 1, 5],
  ]);
});

it('states the filters, and on every page that the list is partial', async () => {
  const milestoneId = randomUUID();
  const source = await openLogbook({
    entries: [...Array(40).fill({ role: 'operator' }), { role: 'assist' }, { procedure: 'Biopsy' }],
    milestones: [{ id: milestoneId, initialCount: 9, targetCount: 200 }, { name: 'Unrelated' }],
  });
  const filter = { roles: ['operator'], milestoneId, startDate: '2026-01-01' };

  const { text, pageTexts } = await printLogbook(source, { filter });

  expect(pageTexts.length).toBeGreaterThan(1);
  for (const pageText of pageTexts) expect(pageText).toContain('Entries listed: 40 of 42');
  expect(text).toMatch(
    /Date filter +From 1 Jan 2026\s+Role filter +Operator\s+Milestone filter +Appendectomies/,
  );
  expect(text).toMatch(/Appendectomies +9 +41 +50 +200 +25%/);
  expect(text).not.toMatch(/Complete logbook|Biopsy|Unrelated/);
});

it('does not call a logbook complete while it is still being pulled', async () => {
  const source = await openLogbook({ entries: [{}] });
  await source.database.write('internal', (connection) =>
    setValues(connection, { isPullIncomplete: true }),
  );
  const { content } = await exportFile(source, 'pdf');
  expect(content).toContain('entries may be missing');
  expect(content).not.toContain('Complete logbook');
});

it('prints markup in every field as text', async () => {
  const markup = '</title><i>&lt;';
  const milestoneId = randomUUID();
  const fields = ['procedure', 'diagnosis', 'operatorName', 'supervisorName', 'setting', 'notes'];
  const source = await openLogbook({
    entries: [Object.fromEntries(fields.map((field) => [field, markup]))],
    milestones: [{ id: milestoneId, name: markup, matchesAnyProcedure: true }],
    profile: { displayName: markup, workplace: markup, specialty: markup },
  });
  const request = { includesNotes: true, filter: { milestoneId } };
  expect((await exportFile(source, 'pdf', request)).content).not.toContain('<i>');
  expect((await printLogbook(source, request)).text).toContain(markup);
});

it('fits the longest texts in the widest letters', async () => {
  const fillText = (unit, length) => unit.repeat(length).slice(0, length);
  const units = ['W', 'MŽ ÔW ', 'm', 'ďťľ', 'Щ', '@', '8', 'rft', 'il'];
  const source = await openLogbook({
    entries: units.map((unit) => ({
      procedure: fillText(unit, TEXT_LIMITS.procedure),
      diagnosis: fillText(unit, TEXT_LIMITS.diagnosis),
      operatorName: fillText(unit, TEXT_LIMITS.name),
      supervisorName: fillText(unit, TEXT_LIMITS.name),
      setting: fillText(unit, TEXT_LIMITS.setting),
    })),
    milestones: Array(40).fill({ name: fillText('Q', 200), initialCount: 10_000 }),
    profile: { displayName: fillText('W', 120), workplace: fillText('W', 120) },
  });
  const { text } = await printLogbook(source, { locale: 'sk' });
  // The procedure is in the summary and in the list.
  expect(text.match(/Щ/g)).toHaveLength(2 * 200 + 500 + 3 * 120);
  expect(text.match(/Q/g)).toHaveLength(40 * 200);
});

it('regression (Export): notes of 5,000 characters are not cut off', async () => {
  const words = Array.from({ length: 1000 }, (_, index) => `ž${String(index).padStart(3, '0')}`);
  const notes = [words.join(' '), words.join('\n'), 'Q'.repeat(TEXT_LIMITS.notes)];
  const source = await openLogbook({ entries: notes.map((text) => ({ notes: text })) });
  const { text } = await printLogbook(source, { includesNotes: true });
  expect(text.match(/ž\d{3}/g)).toEqual([...words, ...words]);
  expect(text.match(/Q/g)).toHaveLength(TEXT_LIMITS.notes);
});

it('regression (Export): rows that exactly fill a page leave no blank last page', async () => {
  const printEntries = async (count) =>
    printLogbook(await openLogbook({ entries: Array(count).fill({}) }));
  const listRowNumbers = (pageText) =>
    (pageText.match(/^\d+(?= +18 Mar 2026)/gm) ?? []).map(Number);
  const fillingCount = listRowNumbers((await printEntries(100)).pageTexts[1]).at(-1);

  const { pageTexts } = await printEntries(fillingCount);

  expect(pageTexts).toHaveLength(3);
  expect(listRowNumbers(pageTexts[1]).at(-1)).toBe(fillingCount);
  expect(pageTexts[2]).toContain(`Number of procedures listed: ${fillingCount}`);
  expect(pageTexts[2]).not.toContain('Chronological list');
});
