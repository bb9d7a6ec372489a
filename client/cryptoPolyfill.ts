import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto, which ids and the database key need. expo-crypto's getRandomValues
// always calls the system's generator. Its getRandomBytes can fall back to Math.random.
if (!globalThis.crypto) Object.assign(globalThis, { crypto: { getRandomValues } });
