import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function MilestoneTemplatesScreen(): ReactNode {
  return (
    <Screen testID="screen-milestone-templates">
      <LoadingView />
    </Screen>
  );
}
