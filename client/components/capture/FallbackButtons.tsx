import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useServices } from '@/hooks/useServices';

/** Replaces the screen with an empty entry form. */
export function AddManuallyButton({ onLeave }: { onLeave?: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="plain"
      label={t('capture.addManually')}
      onPress={() => {
        navigation.dispatch(StackActions.replace('EntryForm'));
        return onLeave?.();
      }}
      testID="button-enter-manually"
    />
  );
}

export function OpenSettingsButton(): ReactNode {
  const { t } = useTranslation();
  const { systemLinks } = useServices();
  return (
    <Button
      label={t('capture.openSettings')}
      onPress={() => systemLinks.openSettings()}
      testID="button-open-settings"
    />
  );
}
