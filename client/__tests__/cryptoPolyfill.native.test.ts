import { v4 as createUuid } from 'uuid';

// Only the native module is mocked, so expo-crypto's own JavaScript runs.
jest.mock('expo-crypto/build/ExpoCrypto', () => ({
  __esModule: true,
  default: { getRandomValues: (array: Uint8Array) => void array.fill(0xab) },
}));

test('without Web Crypto, random values come from the native generator alone', () => {
  Reflect.deleteProperty(globalThis, 'crypto');
  jest.requireActual('../cryptoPolyfill');

  expect([...crypto.getRandomValues(new Uint8Array(32))]).toEqual(Array(32).fill(0xab));
  expect(createUuid()).toBe('abababab-abab-4bab-abab-abababababab');
});
