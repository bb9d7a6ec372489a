import { afterEach, describe, expect, it, vi } from 'vitest';
import { createScanContent, readPhotos } from '..';
import { createMemoryCache } from './memoryCache';

const FIRST_PAGE = 'Procedure: Laparoscopic appendectomy';
const SECOND_PAGE = 'Diagnosis: Acute appendicitis';
const SIGNATURE = 'Dr Emma Carter';

afterEach(() => vi.restoreAllMocks());

/** Each photo's URI is the text that it shows. */
function createReader(photoTexts, overrides = {}) {
  const cacheStorage = createMemoryCache(photoTexts);
  const controller = new AbortController();
  const recognizeWords = async (uri) =>
    uri
      .replace('resized/', '')
      .split(' ')
      .map((text, index) => ({ text, left: index * 110, top: 0, width: 100, height: 20 }));
  const options = {
    cacheStorage,
    textRecognizer: { recognizeWords },
    async resizePhoto({ uri }) {
      if (uri === 'corrupt') throw new Error('The image cannot be decoded.');
      cacheStorage.uris.add(`resized/${uri}`);
      return `resized/${uri}`;
    },
    pageCount: 0,
    onPhotoStart() {},
    signal: controller.signal,
    ...overrides,
  };
  const photos = photoTexts.map((uri) => ({ uri, width: 3000, height: 4000 }));
  return { cacheStorage, controller, readAll: () => readPhotos(photos, options) };
}

describe('readPhotos', () => {
  it.each([
    ['readable photos', [FIRST_PAGE, SECOND_PAGE], [FIRST_PAGE, SECOND_PAGE], null, []],
    ['a blurred photo', ['i~ ,l', SECOND_PAGE], [SECOND_PAGE], 'unreadable', [1]],
    ['a signature page', [FIRST_PAGE, SIGNATURE], [FIRST_PAGE, SIGNATURE], null, []],
    ['a signature alone', [SIGNATURE], [], 'unreadable', [1]],
    ['a corrupt file', [FIRST_PAGE, 'corrupt'], [FIRST_PAGE], 'unsupported', [2]],
    ['six photos', ['1', '2', '3', '4', '5', '6'], [], 'too_many_pages', []],
  ])(
    'leaves no file after %s',
    async (_title, photoTexts, pageTexts, problem, skippedPhotoNumbers) => {
      const { cacheStorage, readAll } = createReader(photoTexts);
      expect(await readAll()).toEqual({ pageTexts, problem, skippedPhotoNumbers });
      expect([...cacheStorage.uris]).toEqual([]);
    },
  );

  it('accepts a signature page that is added to an earlier page', async () => {
    const { readAll } = createReader([SIGNATURE], { pageCount: 1 });
    expect((await readAll()).pageTexts).toEqual([SIGNATURE]);
  });

  it('stops and leaves no file after an abort', async () => {
    const { cacheStorage, controller, readAll } = createReader([FIRST_PAGE, SECOND_PAGE]);
    const result = readAll();
    controller.abort();
    expect((await result).pageTexts).not.toContain(SECOND_PAGE);
    expect([...cacheStorage.uris]).toEqual([]);
  });

  it('leaves no file when the recognizer fails', async () => {
    vi.spyOn(console, 'error').mockImplementation(() => {});
    const textRecognizer = { recognizeWords: () => Promise.reject(new Error('Out of memory.')) };
    const { cacheStorage, readAll } = createReader([FIRST_PAGE], { textRecognizer });
    expect(await readAll()).toMatchObject({ pageTexts: [], problem: 'unreadable' });
    expect([...cacheStorage.uris]).toEqual([]);
  });

  it('refuses text that the engine has read sideways', async () => {
    const words = FIRST_PAGE.split(' ').map((text, index) => ({
      text,
      left: 0,
      top: index * 110,
      width: 20,
      height: 100,
    }));
    const textRecognizer = { recognizeWords: async () => words };
    const { readAll } = createReader([FIRST_PAGE], { textRecognizer });
    expect(await readAll()).toMatchObject({ pageTexts: [], problem: 'unreadable' });
  });

  it('keeps the text when a deletion fails', async () => {
    vi.spyOn(console, 'error').mockImplementation(() => {});
    const { cacheStorage, readAll } = createReader([FIRST_PAGE]);
    cacheStorage.deleteFile = () => Promise.reject(new Error('The file is locked.'));
    expect((await readAll()).pageTexts).toEqual([FIRST_PAGE]);
  });
});

it('removes a name that only the first page labels from the second page', () => {
  const { redactedText } = createScanContent([
    `Patient: Martin Ashdown\n${FIRST_PAGE}`,
    'The wound was closed and Ashdown left theatre.\nSurgeon: Dr Emma Carter',
  ]);
  expect(redactedText).not.toContain('Ashdown');
  expect(redactedText).toContain('Dr Emma Carter');
});
