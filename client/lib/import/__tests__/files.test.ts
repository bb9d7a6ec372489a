import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { createDateCell, createTimeCell, createWorkbook } from '@dev/testing/workbook';
import { listOmittedSheetNames, readImportFile } from '..';
import { previewFile } from './previewFile';

const HEADINGS = ['Dátum', 'Výkon', 'Rola', 'Trvanie'];
const FIRST_ROW = ['3.1.2026', 'Resekcia žalúdka', 'Operatér', '45'];
const SECOND_ROW = ['15.2.2026', 'Total thyroidectomy', 'Asistencia', '"1,5 h"'];

function createCsv(delimiter = ';', newline = '\n') {
  return [HEADINGS, FIRST_ROW, SECOND_ROW].map((row) => row.join(delimiter) + newline).join('');
}

async function createEditedWorkbook(rows, path, editMarkup) {
  const parts = unzipSync(await createWorkbook({ Denník: [HEADINGS, ...rows] }));
  return zipSync({ ...parts, [path]: strToU8(editMarkup(strFromU8(parts[path]))) });
}

function setDeclaredSize(bytes, path, byteCount) {
  const archive = Buffer.from(bytes);
  // In a central directory record, the uncompressed size starts 22 bytes before the name.
  archive.writeUInt32LE(byteCount, archive.lastIndexOf(path) - 22);
  return archive;
}

describe('CSV', () => {
  const [header, firstLine, secondLine] = createCsv().split('\n');

  it.each([
    ['commas', createCsv(',')],
    ['a space after each delimiter', createCsv('; ')],
    ['tabs', createCsv('\t')],
    ['a byte order mark and CRLF', `\ufeff${createCsv(';', '\r\n')}`],
    ['CR line endings', createCsv(';', '\r')],
    ['mixed line endings', `${header}\r\n${firstLine}\n${secondLine}\r\n`],
    ['a sep line', `sep=;\r\n${createCsv()}`],
    ['decomposed accents', createCsv().normalize('NFD')],
    ['title and empty rows', `Denník, Ján, 2026\nDátum;1.3.2026\n;;;\n\n${createCsv()}`],
    ['a header sorted into the data', [firstLine, header, secondLine]],
    [
      'separators, repeated headings and totals',
      [header, 'JANUÁR 2026', firstLine, 'Spolu za január:;1;;45', header, secondLine, ';;;135'],
    ],
  ])('reads a file with %s like a clean one', async (_form, content) => {
    const { entries, rejections } = await previewFile(content);
    expect(entries).toMatchObject([
      { date: '2026-01-03', procedure: 'Resekcia žalúdka', role: 'operator', durationMin: 45 },
      { date: '2026-02-15', procedure: 'Total thyroidectomy', role: 'assist', durationMin: 90 },
    ]);
    expect(rejections).toEqual([]);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const lines = ['sep=;', 'Title', '', header, '3.1.2026;"A\nB";Operatér', 'x;C;Operatér'];
    expect((await previewFile(lines)).rejections).toEqual(['5 invalid_date']);
  });

  it('rejects a row shifted by an unquoted delimiter, and rows under other headings', async () => {
    const { listValues, rejections } = await previewFile([
      'Date,Procedure,Role,Duration,Notes',
      '3.1.2026,A,Performed,45,',
      '3.1.2026,B,Performed,1,5 h,',
      'Date,Notes,Role,Duration,Procedure',
      '3.1.2026,Long,Performed,45,C',
    ]);
    expect(listValues('procedure')).toEqual(['A']);
    expect(rejections).toEqual(['3 extra_cells', '5 different_columns']);
  });
});

describe('XLSX', () => {
  it('reads date, time, serial and merged cells', async () => {
    const { entries, rejections } = await previewFile(
      await createWorkbook({
        Denník: [
          ['Operačný denník'],
          [],
          HEADINGS,
          [
            createDateCell('2026-01-03', 2),
            'A',
            { value: 'Operatér', rowSpan: 2 },
            createTimeCell(95),
          ],
          [null, 'B', null, createTimeCell(0)],
          [46027, { value: 'C', rowSpan: 2 }, 'Asistencia', 45.00000000000001],
          [46027, null, 'Asistencia', 45],
          [46027, 'D', 'Asistencia', createTimeCell(90 * 1440)],
        ],
      }),
    );
    expect(entries).toMatchObject([
      { date: '2026-01-03', role: 'operator', durationMin: 95 },
      { date: '2026-01-03', role: 'operator', durationMin: null },
      { date: '2026-01-05', role: 'assist', durationMin: 45 },
    ]);
    expect(rejections).toEqual(['7 merged_procedure', '8 invalid_duration']);
  });

  it.each(['1', 'true'])('applies date1904="%s"', async (flag) => {
    const rows = [
      [{ value: 44563, format: 'd.m.yyyy' }, 'A', 'Operatér', createTimeCell(95)],
      [44563, 'B', 'Operatér', 95],
    ];
    const bytes = await createEditedWorkbook(rows, 'xl/workbook.xml', (markup) =>
      markup.replace('<workbookPr', `<workbookPr date1904="${flag}"`),
    );
    const expected = { date: '2026-01-03', durationMin: 95 };
    expect((await previewFile(bytes)).entries).toMatchObject([expected, expected]);
  });

  it('joins sheets with equal headings, counts a copied row once, and names the others', async () => {
    const bytes = await createWorkbook({
      Súhrn: [['Výkon', 'Počet'], ...Array(9).fill(['A', 3])],
      Január: [HEADINGS, FIRST_ROW, FIRST_ROW],
      Február: [['Title'], HEADINGS, ['1.2.2026', 'B', 'Operatér'], FIRST_ROW],
      Stáž: [
        ['Operation', 'Date', 'Role'],
        ['C', '1.3.2026', 'Observed'],
      ],
    });
    const { file, conversion, listValues } = await previewFile(bytes);
    expect(listValues('date')).toEqual(['2026-01-03', '2026-01-03', '2026-02-01']);
    expect(conversion.rejectedRows).toMatchObject([
      { sheetName: 'Február', rowNumber: 4, code: 'duplicate_row' },
    ]);
    expect(listOmittedSheetNames(file.tables, file.tables[0])).toEqual(['Stáž']);
    const tableIndex = file.tables.findIndex(({ sheets }) => sheets[0].name === 'Stáž');
    expect((await previewFile(bytes, { tableIndex })).listValues('procedure')).toEqual(['C']);
  });
});

describe('file errors', () => {
  const SHEET_PATH = 'xl/worksheets/sheet1.xml';
  const compoundFile = Buffer.from('d0cf11e0a1b11ae1', 'hex');
  const editSheet = (editMarkup) => createEditedWorkbook([FIRST_ROW], SHEET_PATH, editMarkup);
  const appendRows = (rows) => editSheet((markup) => markup.replace('</sheetData>', `${rows}$&`));
  const createRow = (rowNumber, columnName = 'A') =>
    `<row r="${rowNumber}"><c r="${columnName}${rowNumber}"><v>1</v></c></row>`;
  const createLongCsv = (rowCount) =>
    `Date;Procedure;Role\n${'3.1.2026;A;Assist\n'.repeat(rowCount)}`;

  it.each([
    ['only headings', 'empty_file', () => HEADINGS.join(';')],
    [
      'only a hidden sheet',
      'empty_file',
      () =>
        createEditedWorkbook([FIRST_ROW], 'xl/workbook.xml', (markup) =>
          markup.replace('<sheet ', '<sheet state="hidden" '),
        ),
    ],
    ['a Windows code page', 'unsupported_encoding', () => Buffer.from(createCsv(), 'latin1')],
    ['UTF-16', 'unsupported_encoding', () => Buffer.from('Date;Procedure', 'utf16le')],
    ['an .xls file', 'unsupported_format', () => compoundFile],
    ['an .ods file', 'unsupported_format', () => zipSync({ 'content.xml': strToU8('<a/>') })],
    ['a Numbers file', 'unsupported_format', () => zipSync({ 'Index/Document.iwa': strToU8('a') })],
    ['an HTML table', 'unsupported_format', () => '<html><table></table></html>'],
    ['unrelated JSON', 'unsupported_format', () => '[{"date":"2026-01-03"}]'],
    ['truncated JSON', 'damaged_file', () => '{"formatVersion":1,"entries":['],
    ['a newer export', 'newer_export', () => '{"formatVersion":2}'],
    [
      'an encrypted workbook',
      'password_protected',
      () => Buffer.concat([compoundFile, Buffer.from('EncryptedPackage', 'utf16le')]),
    ],
    ['a truncated workbook', 'damaged_file', async () => (await editSheet(String)).slice(0, 900)],
    [
      'a part that inflates past its declared size',
      'damaged_file',
      async () => setDeclaredSize(await appendRows(' '.repeat(1e6)), SHEET_PATH, 5000),
    ],
    [
      'a small archive that inflates to 110 MB',
      'workbook_too_large',
      () => zipSync({ [SHEET_PATH]: new Uint8Array(110e6) }, { level: 1 }),
    ],
    ['a value in the last cell', 'workbook_too_large', () => appendRows(createRow(1048576, 'XFD'))],
    ['more than 20 MB', 'file_too_large', () => Buffer.alloc(20 * 1024 * 1024 + 1)],
    ['50,001 CSV rows', 'too_many_rows', () => createLongCsv(50_001)],
    [
      '52,000 XLSX rows',
      'too_many_rows',
      () => appendRows(Array.from({ length: 52_000 }, (_, index) => createRow(index + 3)).join('')),
    ],
  ])('refuses %s with %s', async (_form, code, createContent) => {
    await expect(previewFile(await createContent())).rejects.toMatchObject({ code });
  });

  it('accepts exactly 50,000 rows', async () => {
    expect((await previewFile(createLongCsv(50_000))).entries).toHaveLength(50_000);
  });

  it('names the row of an unclosed quotation mark', async () => {
    const bytes = Buffer.from('Date;Procedure\n3.1.2026;A\n4.1.2026;"B\n5.1.2026;C\n');
    await expect(readImportFile(bytes)).rejects.toMatchObject({
      code: 'invalid_quotes',
      rowNumber: 3,
    });
  });
});
