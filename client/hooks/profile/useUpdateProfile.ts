import { useSession } from '@/hooks/useSession';
import { updateProfile } from '@/lib/db';
import type { Profile } from '@shared/profile';

export function useUpdateProfile(): (changes: Partial<Profile>) => Promise<Profile> {
  const { database } = useSession();
  return (changes) => database.write('local', (connection) => updateProfile(connection, changes));
}
