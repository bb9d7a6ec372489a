import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/useServices';
import { describeUnsyncedData } from '@/lib/i18n/describeUnsyncedData';
import { requestConfirmation } from '@/stores/dialogStore';

/** Returns a function that signs out after a confirmation that names what would be lost. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  return async function signOut() {
    const items = describeUnsyncedData(t, await sessionManager.countUnsyncedData());
    const isConfirmed = await requestConfirmation({
      icon: LogOut,
      title: t('profile.signOut.title'),
      message: items
        ? t('profile.signOut.unsyncedMessage', { items })
        : t('profile.signOut.message'),
      confirmLabel: t(items ? 'profile.signOut.eraseAction' : 'profile.signOut.action'),
      isDestructive: items !== '',
    });
    if (isConfirmed) await sessionManager.signOut();
  };
}
