import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function LegalScreen(): ReactNode {
  return (
    <Screen testID="screen-legal">
      <LoadingView />
    </Screen>
  );
}
