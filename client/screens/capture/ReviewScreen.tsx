import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function ReviewScreen(): ReactNode {
  return (
    <Screen testID="screen-review">
      <LoadingView />
    </Screen>
  );
}
