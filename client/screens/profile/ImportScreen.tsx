import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function ImportScreen(): ReactNode {
  return (
    <Screen testID="screen-import">
      <LoadingView />
    </Screen>
  );
}
