import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { QueryView } from '@/components/ui';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useOnResume } from '@/hooks/useOnResume';
import { ProfileContext } from '@/hooks/useProfile';
import { SignedInContext } from '@/hooks/useSession';
import { getProfile } from '@/lib/db';
import type { SignedInState } from '@/lib/session';

function createQueryClient(): QueryClient {
  // Queries read the local database: they work offline and go stale only through a write.
  // Without a cache for unmounted screens, a form never starts from an outdated record.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
}

function ProfileProvider({ children }: { children: ReactNode }): ReactNode {
  const profileQuery = useDatabaseQuery(['profile'], getProfile);
  return (
    <QueryView query={profileQuery}>
      {(profile) => <ProfileContext value={profile}>{children}</ProfileContext>}
    </QueryView>
  );
}

interface SignedInProviderProps {
  session: SignedInState;
  children: ReactNode;
}

/** Provides one account's session, profile and query cache, and keeps them current. */
export function SignedInProvider({ session, children }: SignedInProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const { database, syncEngine, captureQueue } = session;

  useEffect(
    () =>
      database.subscribe((topic) => {
        if (topic === 'internal') return;
        void queryClient.invalidateQueries({ queryKey: topic === 'captures' ? ['captures'] : [] });
      }),
    [database, queryClient],
  );
  useOnResume(syncEngine.requestSync);
  useOnResume(captureQueue.resumeUploads);

  return (
    <SignedInContext value={session}>
      <QueryClientProvider client={queryClient}>
        <ProfileProvider>{children}</ProfileProvider>
      </QueryClientProvider>
    </SignedInContext>
  );
}
