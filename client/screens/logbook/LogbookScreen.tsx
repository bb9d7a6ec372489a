import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function LogbookScreen(): ReactNode {
  return (
    <Screen testID="screen-logbook">
      <LoadingView />
    </Screen>
  );
}
