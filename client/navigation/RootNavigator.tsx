import type { ReactNode } from 'react';
import { CelebrationHost } from '@/components/achievements/CelebrationHost';
import { SignedInProvider } from '@/components/app/SignedInProvider';
import { AppLockGate } from '@/components/appLock/AppLockGate';
import { LoadingView } from '@/components/ui';
import { useSessionState } from '@/hooks/useSession';
import { LegalScreen } from '@/screens/onboarding/LegalScreen';
import { SignInCodeScreen } from '@/screens/onboarding/SignInCodeScreen';
import { StorageErrorScreen } from '@/screens/onboarding/StorageErrorScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';
import { AppStack, Route } from './AppStack';
import { SignedInNavigator } from './SignedInNavigator';

export function RootNavigator(): ReactNode {
  const session = useSessionState();
  switch (session.status) {
    case 'loading':
      return <LoadingView />;
    case 'storage_error':
      return <StorageErrorScreen error={session.error} />;
    case 'signed_out':
      return (
        <AppStack>
          <Route name="Welcome" component={WelcomeScreen} />
          <Route name="SignInCode" component={SignInCodeScreen} />
          <Route name="Legal" component={LegalScreen} />
        </AppStack>
      );
    case 'signed_in':
      return (
        <SignedInProvider key={session.user.id} session={session}>
          <AppLockGate>
            <CelebrationHost>
              <SignedInNavigator />
            </CelebrationHost>
          </AppLockGate>
        </SignedInProvider>
      );
  }
}
