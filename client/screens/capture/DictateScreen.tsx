import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function DictateScreen(): ReactNode {
  return (
    <Screen testID="screen-dictate">
      <LoadingView />
    </Screen>
  );
}
