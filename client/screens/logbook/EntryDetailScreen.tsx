import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function EntryDetailScreen(): ReactNode {
  return (
    <Screen testID="screen-entry-detail">
      <LoadingView />
    </Screen>
  );
}
