import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function AchievementsScreen(): ReactNode {
  return (
    <Screen testID="screen-achievements">
      <LoadingView />
    </Screen>
  );
}
