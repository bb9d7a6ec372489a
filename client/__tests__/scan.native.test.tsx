import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, launchApp, pressControl } from './launchApp';

jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  const getPermission = async () => ({ granted: true });
  const CameraView = (props) => <View {...props} testID="camera" />;
  CameraView.isAvailableAsync = async () => true;
  return { CameraView, useCameraPermissions: () => [null, getPermission, getPermission] };
});

test('a launch deletes the photos that a killed app left in the cache', async () => {
  const clearFiles = jest.fn().mockResolvedValue(undefined);
  await launchApp('signedIn', { cacheStorage: { clearFiles } });
  expect(clearFiles).toHaveBeenCalledTimes(1);
});

test('the torch and the shutter work once the camera is ready', async () => {
  await launchApp('signedIn');
  for (const testID of ['button-add', 'button-add-scan', 'button-torch'])
    await pressControl(testID);
  expect(screen.getByTestId('button-take-photo')).toBeDisabled();
  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', false);

  fireEvent(screen.getByTestId('camera'), 'cameraReady');
  await flushUpdates();
  expect(screen.getByTestId('button-take-photo')).toBeEnabled();
  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);

  await pressControl('button-torch');
  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', false);
});
