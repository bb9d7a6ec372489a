import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { QueryView } from '@/components/ui';
import { useUpdateProfile } from '@/hooks/profile/useUpdateProfile';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLocale } from '@/hooks/useLocale';
import { ProfileContext } from '@/hooks/useProfile';
import { getProfile } from '@/lib/db';
import type { Locale } from '@shared/profile';

/** Provides the stored profile, and records the app's language in it. */
export function ProfileProvider({ children }: { children: ReactNode }): ReactNode {
  const query = useDatabaseQuery(['profile'], getProfile);
  const updateProfile = useUpdateProfile();
  const activeLocale = useLocale();

  // It must not react to the stored locale: two devices would overwrite each other without end.
  const storeLocale = useEffectEvent((locale: Locale) => {
    if (query.data?.locale !== locale) updateProfile({ locale }).catch(console.error);
  });
  useEffect(() => {
    if (query.isSuccess) storeLocale(activeLocale);
  }, [query.isSuccess, activeLocale]);

  return (
    <QueryView query={query}>
      {(profile) => <ProfileContext value={profile}>{children}</ProfileContext>}
    </QueryView>
  );
}
