import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function SignInCodeScreen(): ReactNode {
  return (
    <Screen testID="screen-sign-in-code">
      <LoadingView />
    </Screen>
  );
}
