import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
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
};
