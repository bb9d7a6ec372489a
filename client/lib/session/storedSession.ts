import { z } from 'zod';
import type { SecretStore } from '@/services/types';
import { tokenPairSchema } from '@shared/api';
import { userSchema } from '@shared/profile';

export const accountSchema = userSchema.pick({
  id: true,
  authSubject: true,
  email: true,
  createdAt: true,
});

const erasureReasonSchema = z.enum(['none', 'account_deleted']);
export type ErasureReason = z.infer<typeof erasureReasonSchema>;

const storedSessionSchema = z.discriminatedUnion('status', [
  // An expired session keeps one of its token pairs, which still reveals a deletion of the account.
  z.object({
    status: z.enum(['active', 'expired']),
    user: accountSchema,
    tokens: tokenPairSchema,
  }),
  // Written before an erasure and deleted after it, so that the next launch can complete it.
  z.object({ status: z.literal('erasing'), reason: erasureReasonSchema }),
]);
type StoredSession = z.infer<typeof storedSessionSchema>;

export async function readStoredSession(secretStore: SecretStore): Promise<StoredSession | null> {
  const json = await secretStore.getSecret('session');
  return json === null ? null : storedSessionSchema.parse(JSON.parse(json));
}

export function writeStoredSession(
  secretStore: SecretStore,
  session: StoredSession,
): Promise<void> {
  return secretStore.setSecret('session', JSON.stringify(session));
}
