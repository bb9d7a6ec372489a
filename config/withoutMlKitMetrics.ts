import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const DISCOVERY_SERVICE_NAME =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * ML Kit has no setting for its usage metrics. On Android it uploads them through Google's
 * datatransport library, which finds its backends in the manifest entry of this service. Without
 * the entry, that library logs a warning and drops each event.
 */
export const withoutMlKitMetrics: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const attributes = { 'android:name': DISCOVERY_SERVICE_NAME, 'tools:node': 'remove' };
    application.service = [
      ...(application.service ?? []).filter(
        ({ $ }) => $['android:name'] !== DISCOVERY_SERVICE_NAME,
      ),
      { $: attributes },
    ];
    return manifestConfig;
  });
