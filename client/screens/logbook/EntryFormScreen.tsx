import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function EntryFormScreen(): ReactNode {
  return (
    <Screen testID="screen-entry-form">
      <LoadingView />
    </Screen>
  );
}
