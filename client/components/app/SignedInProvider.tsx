import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useOnResume } from '@/hooks/useOnResume';
import { SignedInContext } from '@/hooks/useSession';
import type { SignedInState } from '@/lib/session';
import { closeDialog } from '@/stores/dialogStore';
import { ProfileProvider } from './ProfileProvider';

function createQueryClient(): QueryClient {
  // Queries read the local database: they work offline and go stale only through a write.
  // Without a cache for unmounted screens, a form never starts from an outdated record.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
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
  useEffect(() => () => closeDialog('cancel'), []);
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
