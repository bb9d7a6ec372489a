import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function ScanScreen(): ReactNode {
  return (
    <Screen testID="screen-scan">
      <LoadingView />
    </Screen>
  );
}
