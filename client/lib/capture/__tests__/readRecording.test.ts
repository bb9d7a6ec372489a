import { expect, it } from 'vitest';
import { readRecording } from '..';
import { createMemoryCache } from './memoryCache';

const FILE_URI = 'file:///cache/Audio/recording.m4a';
const QUIET_SPEECH_LEVELS = [-160, -44, -41, -58, -46];

it.each([
  [FILE_URI, 'audio/mp4'],
  ['blob:recording', 'audio/webm'],
])('reads quiet speech at %s as %s and deletes the file', async (uri, mimeType) => {
  const cacheStorage = createMemoryCache([uri]);
  const content = await readRecording({ uri, levels: QUIET_SPEECH_LEVELS }, cacheStorage);
  expect(content).toEqual({ kind: 'voice', audio: Buffer.from(uri), mimeType });
  expect([...cacheStorage.uris]).toEqual([]);
});

it.each([
  ['an immediate stop', []],
  ['a muted microphone', Array(200).fill(-160)],
  ['a quiet room between two taps', [-30, ...Array(200).fill(-58), -30]],
])('treats %s as silence and deletes the file', async (_title, levels) => {
  const cacheStorage = createMemoryCache([FILE_URI]);
  expect(await readRecording({ uri: FILE_URI, levels }, cacheStorage)).toBeNull();
  expect([...cacheStorage.uris]).toEqual([]);
});

it('deletes a file that cannot be read', async () => {
  const cacheStorage = createMemoryCache([FILE_URI]);
  cacheStorage.readBytes = () => Promise.reject(new Error('Read failed.'));
  const recording = { uri: FILE_URI, levels: QUIET_SPEECH_LEVELS };
  await expect(readRecording(recording, cacheStorage)).rejects.toThrow('Read failed.');
  expect([...cacheStorage.uris]).toEqual([]);
});
