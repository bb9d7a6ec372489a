import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, StatusView, TextButton } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { NewerSchemaError } from '@/lib/db';
import { requestConfirmation } from '@/stores/dialogStore';

/** Shown when the database or its key cannot be read. Only the user's confirmation erases it. */
export function StorageErrorScreen({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const { sessionManager } = useServices();

  async function resetDevice(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('onboarding.storageError.resetTitle'),
      message: t('onboarding.storageError.resetMessage'),
      confirmLabel: t('profile.signOut.eraseAction'),
      isDestructive: true,
    });
    if (isConfirmed) await sessionManager.signOut();
  }

  const footer = (
    <>
      <Button
        label={t('common.retry')}
        onPress={sessionManager.restoreSession}
        testID="button-retry"
      />
      <TextButton
        color="textSecondary"
        label={t('onboarding.storageError.reset')}
        onPress={resetDevice}
        testID="button-reset-device"
      />
    </>
  );
  return (
    <Screen footer={footer} testID="screen-storage-error">
      <StatusView
        icon={DatabaseZap}
        color="error"
        title={t('onboarding.storageError.title')}
        message={t(
          `onboarding.storageError.${error instanceof NewerSchemaError ? 'newerVersion' : 'message'}`,
        )}
      />
    </Screen>
  );
}
