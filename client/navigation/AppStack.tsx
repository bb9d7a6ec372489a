import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useActiveScheme, useColors } from '@/hooks/useColors';
import type { StackRoutes } from './routes';

const NativeStack = createNativeStackNavigator<StackRoutes>();

export const { Group: RouteGroup, Screen: Route } = NativeStack;

/**
 * Tasks slide up like modals but remain cards. A native modal would cover the toast, and no card
 * could be pushed above it.
 */
export const TASK_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  gestureEnabled: false,
};

/** A themed stack navigator whose screens draw their own headers. */
export function AppStack({ children }: { children: ReactNode }): ReactNode {
  const { accent, background, surface, text, border, warning } = useColors();
  const theme: Theme = {
    dark: useActiveScheme() === 'dark',
    fonts: DefaultTheme.fonts,
    colors: { primary: accent, background, card: surface, text, border, notification: warning },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <NativeStack.Navigator screenOptions={{ headerShown: false }}>
        {children}
      </NativeStack.Navigator>
    </NavigationContainer>
  );
}
