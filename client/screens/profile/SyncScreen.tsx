import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function SyncScreen(): ReactNode {
  return (
    <Screen testID="screen-sync">
      <LoadingView />
    </Screen>
  );
}
