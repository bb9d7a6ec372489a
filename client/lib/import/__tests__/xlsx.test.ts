import { strFromU8, strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { readXlsx } from '../files/xlsx/readXlsx';
import { listZipEntries } from '../files/xlsx/zipEntries';

/** Two stored entries whose sizes and offsets are in Zip64 fields. */
const ZIP64_ARCHIVE_BASE64 = `
  UEsDBC0AAAAAAAAAIQDxhmx6//////////8BABQAYQEAEAADAAAAAAAAAAMAAAAAAAAAb25lUEsDBC0AAAAAAAAA
  IQD12MVG//////////8BABQAYgEAEAAFAAAAAAAAAAUAAAAAAAAAdGhyZWVQSwECLQMtAAAAAAAAACEA8YZsev//
  ////////AQAUAAAAAAAAAAAAgAEAAAAAYQEAEAADAAAAAAAAAAMAAAAAAAAAUEsBAi0DLQAAAAAAAAAhAPXYxUb/
  /////////wEAHAAAAAAAAAAAAIAB/////2IBABgABQAAAAAAAAAFAAAAAAAAADYAAAAAAAAAUEsGBiwAAAAAAAAA
  LQAtAAAAAAAAAAAAAgAAAAAAAAACAAAAAAAAAI4AAAAAAAAAbgAAAAAAAABQSwYHAAAAAPwAAAAAAAAAAQAAAFBL
  BQYAAAAAAgACAI4AAABuAAAAAAA=`;

async function readRows(sheetMarkup, { sharedStrings = '', formatCode = 'General' } = {}) {
  const parts = {
    'xl/workbook.xml': `<workbook><sheets>
      <sheet name="Chart" r:id="chart"/><sheet name="Logbook" r:id="data"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>
      <Relationship Id="chart" Type="relationships/chartsheet" Target="chart.xml"/>
      <Relationship Id="data" Type="relationships/worksheet" Target="/xl/Data.xml"/></Relationships>`,
    'xl/sharedStrings.xml': `<sst>${sharedStrings}</sst>`,
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode='${formatCode}'/></numFmts>
      <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/><xf numFmtId="14"/></cellXfs>
      <dxfs><dxf><numFmt numFmtId="164" formatCode="0"/></dxf></dxfs></styleSheet>`,
    'xl/data.xml': `<worksheet>${sheetMarkup}</worksheet>`,
  };
  const entries = Object.entries(parts).map(([path, markup]) => [path, strToU8(markup)]);
  const { sheets } = await readXlsx(zipSync(Object.fromEntries(entries), { level: 0 }));
  return sheets[0].rows;
}

async function readCell(cellMarkup, options?) {
  const [row] = await readRows(`<sheetData><row>${cellMarkup}</row></sheetData>`, options);
  return row?.cells[0] ?? '';
}

it.each([
  ['<c><f>1+1</f><v>2</v></c>', '2'],
  ['<x:c t="str"><x:f>A1</x:f><x:v>a_x000D_b</x:v></x:c>', 'a\nb'],
  [
    '<c t="inlineStr"><v>a</v><is><t>&#382; &amp; &#128512;<![CDATA[ <b>]]></t></is></c>',
    'ž & 😀 <b>',
  ],
  ['<c><v>1</v><extLst><ext><v>9</v></ext></extLst></c>', '1'],
  ['<c t="b"><v>1</v></c>', 'true'],
  ['<c t="e"><v>#N/A</v></c>', ''],
  ['<c s="2"><v>46025</v></c>', '2026-01-03'],
  ['<c s="2"><v>8803147265</v></c>', '8803147265'],
  ['<c t="d"><v>2026-01-03T00:30:00</v></c>', '2026-01-03 0:30'],
  ['<c t="d"><v>01:35:00.000</v></c>', '1:35'],
])('reads %s as %j', async (cellMarkup, expected) => {
  expect(await readCell(cellMarkup)).toBe(expected);
});

it.each([
  ['[$-41B]d\\.\\ mmmm\\ yyyy;@', 46025, '2026-01-03'],
  ['yyyymmdd', 46025, '2026-01-03'],
  ['[h]:mm:ss.00', 0.0625, '1:30'],
  ['0 "min"', 45, '45'],
  ['[Red]0.0\\ h', 1.5, '1.5'],
  ['Standard', 45, '45'],
])('applies the number format %s', async (formatCode, value, expected) => {
  expect(await readCell(`<c s="1"><v>${value}</v></c>`, { formatCode })).toBe(expected);
});

it('joins the runs of a shared string, without its phonetic guide', async () => {
  const sharedStrings = `<si/><si>
    <r><rPr><b/></rPr><t>Total </t></r> <r><t>gastrectomy</t></r><rPh><t>x</t></rPh></si>`;
  expect(await readCell('<c t="s"><v>1</v></c>', { sharedStrings })).toBe('Total gastrectomy');
});

it('positions cells with and without references, and ignores the last cell of a sheet', async () => {
  const rows = await readRows(`<sheetData>
    <row r="3"><c r="B3"><v>1</v></c><c><v>2</v></c></row>
    <row><c><v>3</v></c></row>
    <row r="1048576"><c r="XFD1048576"><v>4</v></c></row>
    </sheetData><controls><from><xdr:row>1</xdr:row></from></controls>`);
  expect(rows).toEqual([
    { rowNumber: 3, cells: ['', '1', '2'] },
    { rowNumber: 4, cells: ['3', '', ''] },
  ]);
});

it('lists the entries of a Zip64 archive', () => {
  const entries = listZipEntries(Buffer.from(ZIP64_ARCHIVE_BASE64, 'base64'));
  expect(entries.map(({ path, data, byteCount }) => [path, strFromU8(data), byteCount])).toEqual([
    ['a', 'one', 3],
    ['b', 'three', 5],
  ]);
});
