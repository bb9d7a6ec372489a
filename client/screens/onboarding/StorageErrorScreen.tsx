import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function StorageErrorScreen(): ReactNode {
  return (
    <Screen testID="screen-storage-error">
      <LoadingView />
    </Screen>
  );
}
