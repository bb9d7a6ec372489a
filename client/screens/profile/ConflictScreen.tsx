import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function ConflictScreen(): ReactNode {
  return (
    <Screen testID="screen-conflict">
      <LoadingView />
    </Screen>
  );
}
