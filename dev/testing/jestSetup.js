/* global jest */

// Mocks for the native modules that jest-expo does not cover.

require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// Without a layout engine, FlashList would measure zero and render no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWindow = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({ ...measureWindow(), height: 64 }),
  };
});

jest.mock('expo-audio', () => {
  const permission = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };
  const recorderState = { canRecord: true, isRecording: false, durationMillis: 0, url: null };
  const recorder = {
    uri: null,
    isRecording: false,
    getStatus: jest.fn(() => recorderState),
    prepareToRecordAsync: jest.fn(async () => {}),
    record: jest.fn(),
    addListener: jest.fn(() => ({ remove() {} })),
    stop: jest.fn(async () => {}),
  };
  return {
    ...jest.requireActual('expo-audio/src/RecordingConstants'),
    getRecordingPermissionsAsync: jest.fn(async () => permission),
    requestRecordingPermissionsAsync: jest.fn(async () => permission),
    setAudioModeAsync: jest.fn(async () => {}),
    useAudioRecorder: jest.fn(() => recorder),
    useAudioRecorderState: jest.fn(() => recorderState),
  };
});
