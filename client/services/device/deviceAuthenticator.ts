import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { i18n } from '@/lib/i18n';
import type { DeviceAuthenticator } from '../types';

export const deviceAuthenticator: DeviceAuthenticator = {
  // isEnrolledAsync would be false for a phone with only a passcode.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async authenticateUser(promptMessage) {
    // The library's default label is English in every language.
    const result = await authenticateAsync({ promptMessage, cancelLabel: i18n.t('common.cancel') });
    return result.success;
  },

  async setSnapshotProtection(isEnabled) {
    // iOS reports `inactive` before its snapshot, so the app's own cover is enough there.
    if (Platform.OS !== 'android') return;
    await (isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  },
};
