import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import {
  AccessibilityInfo,
  Appearance,
  AppState,
  BackHandler,
  DeviceEventEmitter,
  Keyboard,
  Modal,
  Platform,
} from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { showDialog } from '@/stores/dialogStore';
import { eraseSettings, updateSettings } from '@/stores/settingsStore';
import { App } from '../App';
import { flushUpdates, launchApp, pressControl } from './launchApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const TopmostLayer = Platform.OS === 'ios' ? FullWindowOverlay : Modal;

beforeEach(eraseSettings);

function getTopmostLayer(testID: string) {
  return screen
    .UNSAFE_getAllByType(TopmostLayer)
    .find((layer) => within(layer).queryByTestId(testID));
}

test('the splash screen gives way to an error when the keychain cannot be read', async () => {
  const getSecret = jest.fn().mockRejectedValue(new Error('The keychain is locked.'));
  await launchApp('signedIn', { secretStore: { getSecret } });
  expect(SplashScreen.hide).toHaveBeenCalled();
  expect(screen.getByTestId('screen-storage-error')).toBeVisible();
});

test('a remount in the same process continues the open session', async () => {
  await launchApp('signedIn');
  const { services } = screen.UNSAFE_getByType(App).props;
  const openDatabase = jest.spyOn(services.databaseOpener, 'openDatabase');
  screen.unmount();
  render(<App services={services} />);
  await flushUpdates();
  expect(screen.getByTestId('screen-logbook')).toBeVisible();
  expect(openDatabase).not.toHaveBeenCalled();
});

test('a dialog opens above a sheet, closes the keyboard and obeys the escape gesture', async () => {
  await launchApp('signedIn');
  await pressControl('chip-filter-dates');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  let result;
  act(() => void (result = showDialog({ title: 'Title', message: 'Text', confirmLabel: 'OK' })));
  expect(getTopmostLayer('dialog')).toBeDefined();
  expect(dismissKeyboard).toHaveBeenCalled();

  fireEvent(screen.getByTestId('dialog'), 'accessibilityEscape');
  expect(await result).toBe('cancel');
  expect(screen.getByTestId('sheet-filter-dates')).toBeOnTheScreen();
});

test('the app lock covers an open sheet without dismissing it', async () => {
  updateSettings({ isAppLockEnabled: true });
  const resolveTrue = async () => true;
  await launchApp('signedIn', {
    deviceAuthenticator: {
      isAvailable: resolveTrue,
      authenticateUser: resolveTrue,
      setSnapshotProtection: resolveTrue,
    },
  });
  await pressControl('chip-filter-dates');
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));

  const cover = getTopmostLayer('screen-app-lock');
  expect(cover).toBeDefined();
  expect(
    screen.getByTestId('sheet-filter-dates', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  if (Platform.OS === 'android') expect(cover.props.onRequestClose).toBe(BackHandler.exitApp);
});

test('a double tap on Log again does not save the form that it opens', async () => {
  const position = { pageX: 300, pageY: 790 };
  await launchApp('signedIn');
  await pressControl('row-entry', { pageX: 300, pageY: 400, timestamp: 900 });
  await pressControl('button-log-again', { ...position, timestamp: 1000 });
  await pressControl('button-save-entry', { ...position, timestamp: 1200 });
  expect(screen.queryByTestId('toast')).toBeNull();

  await pressControl('button-save-entry', { ...position, timestamp: 1500 });
  expect(screen.getByTestId('toast')).toBeOnTheScreen();
});

test('both taps of a double tap on one control count', async () => {
  await launchApp('inSetup');
  await pressControl('input-accept-terms', { pageX: 30, pageY: 700, timestamp: 5000 });
  expect(screen.getByTestId('input-accept-terms')).toBeChecked();
  await pressControl('input-accept-terms', { pageX: 30, pageY: 700, timestamp: 5200 });
  expect(screen.getByTestId('input-accept-terms')).not.toBeChecked();
});

test('a field error is announced to the screen reader', async () => {
  await launchApp('signedOut');
  await pressControl('button-send-code');
  const [announcement] = AccessibilityInfo.announceForAccessibility.mock.lastCall;
  expect(screen.getByTestId('input-email-error')).toHaveTextContent(announcement);
});

test('a chosen theme also applies to what the system draws', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  updateSettings({ appearance: 'dark' });
  await launchApp('signedOut');
  act(() => updateSettings({ appearance: 'system' }));
  expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});

if (Platform.OS === 'android') {
  test('the back button returns to the previous Setup step, and then leaves the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    await launchApp('inSetup');
    await pressControl('input-accept-terms');
    await pressControl('button-continue');
    expect(screen.getByTestId('setup-step-specialty')).toBeVisible();

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.getByTestId('setup-step-terms')).toBeVisible();
    expect(exitApp).not.toHaveBeenCalled();

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(exitApp).toHaveBeenCalled();
  });
}
