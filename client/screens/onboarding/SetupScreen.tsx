import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function SetupScreen(): ReactNode {
  return (
    <Screen testID="screen-setup">
      <LoadingView />
    </Screen>
  );
}
