import * as SecureStore from 'expo-secure-store';
import { secretStore } from '../secretStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => items.delete(key)),
  };
});

test('a secret is stored for this device only, until it is deleted', async () => {
  await secretStore.setSecret('databaseKey', 'abc');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('databaseKey', 'abc', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
  expect(await secretStore.getSecret('databaseKey')).toBe('abc');
  expect(await secretStore.getSecret('session')).toBeNull();

  await secretStore.deleteSecret('databaseKey');
  expect(await secretStore.getSecret('databaseKey')).toBeNull();
});

test('a failed read rejects, so that it is not mistaken for a missing key', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Keychain is locked'));
  await expect(secretStore.getSecret('databaseKey')).rejects.toThrow('Keychain is locked');
});
