import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '../types';

// "After first unlock" lets a token refresh be stored when its reply arrives after the screen has
// locked. "This device only" keeps the secrets from migrating to another phone in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStore: SecretStore = {
  getSecret: (name) => SecureStore.getItemAsync(name, OPTIONS),
  setSecret: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  deleteSecret: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
