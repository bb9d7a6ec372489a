import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Calls `onBack`, when given, for Android's back button on the focused screen. It is for steps
 * inside a stack's first screen, where `usePreventRemove` never fires and the app would close.
 */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onBack]);
}
