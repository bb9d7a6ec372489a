import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function MilestoneTemplateScreen(): ReactNode {
  return (
    <Screen testID="screen-milestone-template">
      <LoadingView />
    </Screen>
  );
}
