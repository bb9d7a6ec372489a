import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function ProfileScreen(): ReactNode {
  return (
    <Screen testID="screen-profile">
      <LoadingView />
    </Screen>
  );
}
