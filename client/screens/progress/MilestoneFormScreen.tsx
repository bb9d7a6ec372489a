import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function MilestoneFormScreen(): ReactNode {
  return (
    <Screen testID="screen-milestone-form">
      <LoadingView />
    </Screen>
  );
}
