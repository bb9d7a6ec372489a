import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { createTestServices } from './createTestServices';

jest.useFakeTimers();
globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
afterEach(() => jest.clearAllTimers());

/** Each round lets the queries that the previous render started deliver their results. */
export async function flushUpdates() {
  for (let roundIndex = 0; roundIndex < 6; roundIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(50));
  }
}

export async function pressControl(testID: string, nativeEvent = {}) {
  fireEvent.press(screen.getAllByTestId(testID)[0], { nativeEvent });
  await flushUpdates();
}

/** Renders the whole app, offline and on fake timers. */
export async function launchApp(state, serviceOverrides = {}) {
  render(<App services={{ ...(await createTestServices(state)), ...serviceOverrides }} />);
  await flushUpdates();
}
