import { strToU8, zipSync } from 'fflate';
import { readImportFile } from '..';

// The build that Metro bundles. Its asynchronous functions need a global Worker.
jest.mock('fflate', () => jest.requireActual('fflate/browser'));

const RELATIONSHIP_TYPE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';

it('reads a sheet over 512 KB without a Worker', async () => {
  const rows = Array.from(
    { length: 8000 },
    (_, index) =>
      `<row r="${index + 1}"><c r="A${index + 1}" t="inlineStr"><is><t>žlčník</t></is></c></row>`,
  );
  const sheet = strToU8(`<worksheet><sheetData>${rows.join('')}</sheetData></worksheet>`);
  const bytes = zipSync({
    'xl/workbook.xml': strToU8('<workbook><sheets><sheet name="A" r:id="a"/></sheets></workbook>'),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships><Relationship Id="a" Type="${RELATIONSHIP_TYPE}" Target="a.xml"/></Relationships>`,
    ),
    'xl/a.xml': sheet,
  });
  expect(sheet.length).toBeGreaterThan(512 * 1024);
  expect(globalThis.Worker).toBeUndefined();
  const { tables } = await readImportFile(bytes);
  expect(tables[0].rowCount).toBe(8000);
  expect(tables[0].columns[0].samples).toEqual(['žlčník']);
});

it('decodes strictly with the TextDecoder that Expo installs', async () => {
  expect(TextDecoder).not.toBe(jest.requireActual('node:util').TextDecoder);
  const csv = 'Dátum;Výkon\n3.1.2026;A';
  const { tables } = await readImportFile(new Uint8Array(Buffer.from(`\ufeff${csv}`)));
  expect(tables[0].detectedMapping).toEqual(['date', 'procedure']);
  await expect(readImportFile(strToU8(csv, true))).rejects.toMatchObject({
    code: 'unsupported_encoding',
  });
});
