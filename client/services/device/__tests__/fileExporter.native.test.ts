import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { DELETION_DELAY_MS, fileExporter } from '../fileExporter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const CSV_FILE = { fileName: 'výkony 2026.csv', mimeType: 'text/csv', text: 'žlčník\r\n' };
let sharedFiles: object[];

function countExportDirectories() {
  return new Directory(Paths.cache, 'Export').list().length;
}

beforeEach(() => {
  sharedFiles = [];
  jest.mocked(shareAsync).mockImplementation(async (uri, { mimeType }) => {
    const file = new File(uri);
    sharedFiles.push({ fileName: file.name, mimeType, text: await file.text() });
  });
});
afterEach(() => jest.runOnlyPendingTimers());

test('a text file is shared under its name', async () => {
  await fileExporter.shareTextFile(CSV_FILE);
  expect(sharedFiles).toEqual([CSV_FILE]);
});

test('the copy is deleted after a delay', async () => {
  await fileExporter.shareTextFile(CSV_FILE);
  expect(countExportDirectories()).toBe(1);
  jest.advanceTimersByTime(DELETION_DELAY_MS);
  expect(countExportDirectories()).toBe(0);
});

test('a PDF is printed on A4 and moved out of the print directory', async () => {
  const printedFile = new File(Paths.cache, 'Print', '1.pdf');
  printedFile.create({ intermediates: true });
  printedFile.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });

  await fileExporter.sharePdf({ fileName: 'logbook.pdf', html: '<p>' });

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
  expect(sharedFiles).toEqual([
    { fileName: 'logbook.pdf', mimeType: 'application/pdf', text: '%PDF' },
  ]);
  expect(printedFile.exists).toBe(false);
});

test('a failed share rejects and leaves no copy', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('Sharing is in progress'));
  await expect(fileExporter.shareTextFile(CSV_FILE)).rejects.toThrow('in progress');
  jest.runOnlyPendingTimers();
  expect(countExportDirectories()).toBe(0);
});
