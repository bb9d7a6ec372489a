import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { DialogHost, ToastHost } from '@/components/ui';
import { createThemedStyles, useActiveScheme } from '@/hooks/useColors';
import { useApplyLanguageSetting } from '@/hooks/useLocale';
import { ServicesContext, type AppRuntime } from '@/hooks/useServices';
import { createSessionManager } from '@/lib/session';
import { i18n } from '@/lib/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { AppServices } from '@/services/types';
import { startNetworkMonitor } from '@/stores/networkStore';
import {
  eraseSettings,
  loadSettings,
  updateSettings,
  useSettingsStore,
} from '@/stores/settingsStore';

void SplashScreen.preventAutoHideAsync();

function createRuntime(services: AppServices): AppRuntime {
  const { config, secretStore, databaseOpener, cacheStorage } = services;
  const sessionManager = createSessionManager({
    apiUrl: config.apiUrl,
    secretStore,
    databaseOpener,
    async onEraseDevice(reason) {
      if (reason === 'account_deleted') eraseSettings();
      else updateSettings({ isAppLockEnabled: false });
      await cacheStorage.clearFiles();
    },
  });
  const billingService = services.createBillingService(sessionManager.requestApi);
  return { ...services, sessionManager, billingService };
}

const runtimeByServices = new WeakMap<AppServices, AppRuntime>();

/**
 * Android remounts the app in the same process when it recreates the activity, as after a change
 * of the font size. A second runtime would sync and rotate the tokens beside the first.
 */
function getRuntime(services: AppServices): AppRuntime {
  const runtime = runtimeByServices.get(services) ?? createRuntime(services);
  runtimeByServices.set(services, runtime);
  return runtime;
}

/** Loads the settings and the session behind the splash screen. */
async function launchApp({ sessionManager, cacheStorage }: AppRuntime): Promise<void> {
  if (sessionManager.getState().status === 'loading') {
    cacheStorage.clearFiles().catch(console.error);
    await loadSettings();
    await sessionManager.restoreSession();
  }
  SplashScreen.hide();
}

export function App({ services }: { services: AppServices }): ReactNode {
  const runtime = getRuntime(services);
  const styles = useStyles();
  const barStyle = useActiveScheme() === 'dark' ? 'light' : 'dark';
  const appearance = useSettingsStore((settings) => settings.appearance);

  useApplyLanguageSetting();
  useEffect(() => runtime.setSystemAppearance(appearance), [runtime, appearance]);

  useEffect(() => {
    void launchApp(runtime);
    return startNetworkMonitor(runtime.config.apiUrl);
  }, [runtime]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={runtime}>
              <ErrorBoundary>
                <RootNavigator />
                <DialogHost />
                <ToastHost />
              </ErrorBoundary>
              <StatusBar style={barStyle} />
              <NavigationBar style={barStyle} />
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
