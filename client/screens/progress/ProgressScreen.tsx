import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function ProgressScreen(): ReactNode {
  return (
    <Screen testID="screen-progress">
      <LoadingView />
    </Screen>
  );
}
