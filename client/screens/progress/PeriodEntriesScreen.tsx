import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function PeriodEntriesScreen(): ReactNode {
  return (
    <Screen testID="screen-period-entries">
      <LoadingView />
    </Screen>
  );
}
