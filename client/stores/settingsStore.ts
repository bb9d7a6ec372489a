import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ColorScheme } from '@/constants/theme';
import type { Locale } from '@shared/profile';

/** Preferences of this device. They are not encrypted and not synced. */
export interface Settings {
  language: Locale | 'device';
  appearance: ColorScheme | 'system';
  isAppLockEnabled: boolean;
}

const DEFAULT_SETTINGS: Settings = {
  language: 'device',
  appearance: 'system',
  isAppLockEnabled: false,
};

export const useSettingsStore = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'sutura.settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export async function loadSettings(): Promise<void> {
  await useSettingsStore.persist.rehydrate();
}

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}

export function eraseSettings(): void {
  updateSettings(DEFAULT_SETTINGS);
  useSettingsStore.persist.clearStorage();
}
