import type { SecretStore } from '@/services/types';
import { getSecretKey } from '../storageKeys';

export const secretStore: SecretStore = {
  getSecret: async (name) => localStorage.getItem(getSecretKey(name)),
  setSecret: async (name, value) => localStorage.setItem(getSecretKey(name), value),
  deleteSecret: async (name) => localStorage.removeItem(getSecretKey(name)),
};
