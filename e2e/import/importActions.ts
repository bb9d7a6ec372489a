import { createDateCell, createTimeCell, createWorkbook } from '@dev/testing/workbook';

export const AMBIGUOUS_CSV = [
  'Operation Date,What was done,Hospital,Supervision,Patient ID',
  '03/01/2024,Appendicectomy,Royal Free,Performed,A123',
  '04/01/2024,Inguinal hernia repair,Royal Free,Training a trainee,A124',
  '31/02/2024,Right hemicolectomy,Royal Free,Assisting,A125',
].join('\n');

export function createLogbookWorkbook(entries) {
  return createWorkbook({
    Denník: [
      ['Operačný denník'],
      ['Dátum', 'Pacient', 'Výkon', 'Dg.', 'Rola', 'Trvanie', 'ASA'],
      ...entries.map((entry) => [
        createDateCell(entry.date),
        'Ján Novák',
        entry.procedure,
        entry.diagnosis,
        entry.role === 'operator' ? 'Operatér' : 'Asistencia',
        entry.durationMin && createTimeCell(entry.durationMin),
        2,
      ]),
    ],
    Súhrn: [['Spolu'], [entries.length]],
  });
}

export async function chooseFile(page, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByTestId('button-choose-file').click();
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

export async function mapColumn(page, columnIndex, target) {
  await page.getByTestId('button-edit-columns').click();
  await page.getByTestId(`row-column-${columnIndex}`).click();
  await page.getByTestId(`option-${target}`).click();
  await page.getByTestId('button-show-preview').click();
}

/** Keeps the next chosen file in the reading step until the returned function is called. */
export async function suspendNextFileRead(page) {
  const releaseHandle = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers<void>();
    const { arrayBuffer } = Response.prototype;
    Response.prototype.arrayBuffer = function () {
      Response.prototype.arrayBuffer = arrayBuffer;
      return promise.then(() => this.arrayBuffer());
    };
    return resolve;
  });
  return () => releaseHandle.evaluate((resolve) => resolve());
}
