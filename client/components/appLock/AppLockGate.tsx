import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, BackHandler, Keyboard, StyleSheet } from 'react-native';
import { Button, ModalLayer, Screen, Stack, StatusView } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { AppLock } from '@/lib/appLock/AppLock';
import { i18n } from '@/lib/i18n';
import type { DeviceAuthenticator } from '@/services/types';
import { closeDialog } from '@/stores/dialogStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { hideToast } from '@/stores/toastStore';

function createAppLock(authenticator: DeviceAuthenticator): AppLock {
  return new AppLock(
    () => useSettingsStore.getState().isAppLockEnabled,
    // Only the owner can remove the device's passcode, and doing so must not lock them out.
    async () =>
      !(await authenticator.isAvailable()) ||
      authenticator.authenticateUser(i18n.t('profile.appLock.prompt')),
  );
}

/** Covers `children` in the app switcher and until the user unlocks. They stay mounted. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { deviceAuthenticator } = useServices();
  const [appLock] = useState(() => createAppLock(deviceAuthenticator));
  const { isLocked, isInForeground } = useSyncExternalStore(
    appLock.state.subscribe,
    appLock.state.getValue,
  );
  const isEnabled = useSettingsStore((settings) => settings.isAppLockEnabled);
  const isCovered = isEnabled && (isLocked || !isInForeground);

  useEffect(() => {
    appLock.requestUnlock().catch(console.error);
    const subscription = AppState.addEventListener('change', (appState) => {
      appLock.handleAppStateChange(appState, Date.now()).catch(console.error);
    });
    return () => subscription.remove();
  }, [appLock]);

  useEffect(() => {
    deviceAuthenticator.setSnapshotProtection(isEnabled).catch(console.error);
  }, [deviceAuthenticator, isEnabled]);

  useEffect(() => {
    if (!isCovered) return;
    closeDialog('cancel');
    hideToast();
    Keyboard.dismiss();
  }, [isCovered]);

  return (
    <>
      {/* If this view were flattened, hiding it would detach and re-attach every native screen. */}
      <Stack
        isFlexible
        collapsable={false}
        aria-hidden={isCovered}
        style={isCovered && styles.hidden}
      >
        {children}
      </Stack>
      {isCovered && (
        <ModalLayer isTopmost label={t('profile.appLock.title')} onClose={BackHandler.exitApp}>
          <Screen
            footer={
              isLocked && (
                <Button
                  icon={Lock}
                  label={t('profile.appLock.unlock')}
                  onPress={appLock.requestUnlock}
                  testID="button-unlock"
                />
              )
            }
            testID="screen-app-lock"
          >
            <StatusView
              title={isLocked ? t('profile.appLock.lockedTitle') : 'Sutura'}
              message={isLocked ? t('profile.appLock.lockedMessage') : ''}
            />
          </Screen>
        </ModalLayer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Android draws the cover in its own window, which appears a few frames late.
  hidden: { opacity: 0 },
});
