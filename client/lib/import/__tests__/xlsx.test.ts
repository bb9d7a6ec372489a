import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { createWorkbook } from '@dev/testing/workbook';
import { readXlsx } from '../files/readXlsx';

async function readCell(attributes, content, formatCode = 'General') {
  const parts = {
    ...unzipSync(await createWorkbook({ Logbook: [['a']] })),
    'xl/styles.xml': strToU8(
      `<styleSheet><numFmts><numFmt numFmtId="164" formatCode='${formatCode}'/></numFmts>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    ),
    'xl/worksheets/sheet1.xml': strToU8(
      `<worksheet><sheetData><row r="1"><c r="A1" ${attributes}>${content}</c></row></sheetData></worksheet>`,
    ),
  };
  const { sheets } = await readXlsx(zipSync(parts));
  return sheets[0].rows[0]?.cells[0];
}

it('reads text in a CDATA section', async () => {
  const content = '<is><t>Žlčník <![CDATA[& <žlčovod>]]></t></is>';
  expect(await readCell('t="inlineStr"', content)).toBe('Žlčník & <žlčovod>');
});

it.each([
  ['[$-41B]d\\.\\ mmmm\\ yyyy;@', 46025, '2026-01-03'],
  ['[h]:mm', 0.0625, '1:30'],
  ['0 "min"', 45, '45'],
  ['[Red]0.0\\ h', 1.5, '1.5'],
])('applies the number format %s', async (formatCode, value, expected) => {
  expect(await readCell('s="1"', `<v>${value}</v>`, formatCode)).toBe(expected);
});
