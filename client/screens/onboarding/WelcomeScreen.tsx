import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function WelcomeScreen(): ReactNode {
  return (
    <Screen testID="screen-welcome">
      <LoadingView />
    </Screen>
  );
}
