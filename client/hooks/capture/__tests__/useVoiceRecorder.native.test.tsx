import { act, renderHook } from '@testing-library/react-native';
import { setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { ServicesContext } from '@/hooks/useServices';
import { createMemoryCache } from '@/lib/capture/__tests__/memoryCache';
import { useVoiceRecorder } from '../useVoiceRecorder';

const FILE_URI = 'file:///cache/Audio/recording.m4a';

jest.useFakeTimers();

async function recordOneSecond() {
  const cacheStorage = createMemoryCache([FILE_URI]);
  const handlers = { onRecorded: jest.fn(), onProblem: jest.fn() };
  const hook = renderHook(() => useVoiceRecorder(handlers), {
    wrapper: ({ children }) => (
      <ServicesContext value={{ cacheStorage }}>{children}</ServicesContext>
    ),
  });
  const recorder = Object.assign(useAudioRecorder.mock.results[0].value, { uri: FILE_URI });
  recorder.getStatus.mockReturnValue({ canRecord: true, isRecording: true, metering: -20 });
  await act(() => hook.result.current.startRecording());
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return { cacheStorage, handlers, hook, recorder };
}

it('finalizes and keeps a recording that a call has paused', async () => {
  const { cacheStorage, handlers, recorder } = await recordOneSecond();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    allowsRecording: true,
    playsInSilentMode: true,
  });
  expect(recorder.record).toHaveBeenCalledWith({ forDuration: 180 });

  recorder.getStatus.mockReturnValue({ canRecord: true, isRecording: false });
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(recorder.stop).toHaveBeenCalledTimes(1);
  expect(handlers.onRecorded.mock.calls).toMatchObject([[{ mimeType: 'audio/mp4' }, true]]);
  expect([...cacheStorage.uris]).toEqual([]);
});

it('deletes the file when it is unmounted during a recording', async () => {
  const { cacheStorage, handlers, hook } = await recordOneSecond();
  hook.unmount();
  expect(handlers.onRecorded).not.toHaveBeenCalled();
  expect([...cacheStorage.uris]).toEqual([]);
});
