import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function DeleteAccountScreen(): ReactNode {
  return (
    <Screen testID="screen-delete-account">
      <LoadingView />
    </Screen>
  );
}
