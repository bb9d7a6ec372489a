import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function PaywallScreen(): ReactNode {
  return (
    <Screen testID="screen-paywall">
      <LoadingView />
    </Screen>
  );
}
