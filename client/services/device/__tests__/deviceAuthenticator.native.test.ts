import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { i18n } from '@/lib/i18n';
import { deviceAuthenticator } from '../deviceAuthenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('availability at security level %s is %s', async (levelName, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[levelName]);
  expect(await deviceAuthenticator.isAvailable()).toBe(expected);
});

test('the prompt is in the language of the app', async () => {
  await i18n.changeLanguage('sk');
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
  expect(await deviceAuthenticator.authenticateUser('Odomknúť')).toBe(true);
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Odomknúť',
    cancelLabel: 'Zrušiť',
  });
});

test('a cancelled prompt does not authenticate', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });
  expect(await deviceAuthenticator.authenticateUser('Unlock')).toBe(false);
});
