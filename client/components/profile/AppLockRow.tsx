import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { requestConfirmation } from '@/stores/dialogStore';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { showToast } from '@/stores/toastStore';

/** Turns the app lock on or off, after the same check that unlocks the app. */
export function AppLockRow(): ReactNode {
  const { t } = useTranslation();
  const { deviceAuthenticator } = useServices();
  const isEnabled = useSettingsStore((settings) => settings.isAppLockEnabled);
  const title = t('profile.appLock.title');

  async function toggleAppLock(): Promise<void> {
    const isAvailable = await deviceAuthenticator.isAvailable();
    if (!isAvailable && !isEnabled) {
      showToast({ tone: 'warning', title, message: t('profile.appLock.unavailable') });
      return;
    }
    const isConfirmed = await requestConfirmation({
      icon: Lock,
      title,
      message: t('profile.appLock.description'),
      confirmLabel: t(isEnabled ? 'profile.appLock.disable' : 'profile.appLock.enable'),
    });
    if (!isConfirmed) return;
    if (!isAvailable || (await deviceAuthenticator.authenticateUser(t('profile.appLock.prompt')))) {
      updateSettings({ isAppLockEnabled: !isEnabled });
    }
  }

  return (
    <ListRow
      icon={Lock}
      label={title}
      value={t(isEnabled ? 'profile.appLock.enabled' : 'profile.appLock.disabled')}
      onPress={toggleAppLock}
      testID="button-app-lock"
    />
  );
}
