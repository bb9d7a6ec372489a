import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function TagEntriesScreen(): ReactNode {
  return (
    <Screen testID="screen-tag-entries">
      <LoadingView />
    </Screen>
  );
}
