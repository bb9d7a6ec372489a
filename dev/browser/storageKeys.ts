import type { SecretName } from '@/services/types';

/** Present while a database exists. expo-sqlite cannot tell that in a browser without creating one. */
export const DATABASE_MARKER_KEY = 'preview.hasDatabase';

export function getSecretKey(name: SecretName): string {
  return `preview.secret.${name}`;
}
