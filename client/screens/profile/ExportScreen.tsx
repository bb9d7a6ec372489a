import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function ExportScreen(): ReactNode {
  return (
    <Screen testID="screen-export">
      <LoadingView />
    </Screen>
  );
}
