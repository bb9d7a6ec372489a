import type { ReactNode } from 'react';
import { LoadingView, Screen } from '@/components/ui';

export function EditProfileScreen(): ReactNode {
  return (
    <Screen testID="screen-edit-profile">
      <LoadingView />
    </Screen>
  );
}
