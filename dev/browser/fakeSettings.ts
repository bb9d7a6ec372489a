import type { BillingScenario } from '@dev/FakeBilling';

/** How the fake services answer. The dev panel and e2e tests set these through localStorage. */
export interface FakeSettings {
  billingScenario: BillingScenario;
  deviceAuthentication: 'accepted' | 'refused' | 'unavailable';
  microphone: 'device' | 'tone';
  fault: 'none' | 'databaseRead' | 'datePickerRender';
}

const DEFAULT_SETTINGS: FakeSettings = {
  billingScenario: 'normal',
  deviceAuthentication: 'accepted',
  microphone: 'device',
  fault: 'none',
};

export function getFakeSettingKey(name: keyof FakeSettings): string {
  return `preview.fake.${name}`;
}

export function getFakeSetting<Name extends keyof FakeSettings>(name: Name): FakeSettings[Name] {
  const value = localStorage.getItem(getFakeSettingKey(name)) as FakeSettings[Name] | null;
  return value ?? DEFAULT_SETTINGS[name];
}

export function setFakeSetting<Name extends keyof FakeSettings>(
  name: Name,
  value: FakeSettings[Name],
): void {
  localStorage.setItem(getFakeSettingKey(name), value);
}

export const INJECTED_FAULT_MESSAGE = 'The preview injected a fault';

export function throwIfFaultSelected(fault: FakeSettings['fault']): void {
  if (getFakeSetting('fault') === fault) throw new Error(`${INJECTED_FAULT_MESSAGE}: ${fault}.`);
}
