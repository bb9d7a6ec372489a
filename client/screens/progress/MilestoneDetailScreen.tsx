import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function MilestoneDetailScreen(): ReactNode {
  return (
    <Screen testID="screen-milestone-detail">
      <LoadingView />
    </Screen>
  );
}
