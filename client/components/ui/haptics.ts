import * as Haptics from 'expo-haptics';

/** Ignores a failure: haptics are unavailable on some devices, and no action depends on them. */
export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => undefined);
}
