import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DefaultRoleField, ProfileTextField, StageField } from '@/components/profile/ProfileFields';
import { Button, Stack } from '@/components/ui';
import { useProfileForm } from '@/hooks/profile/useProfileForm';
import { SetupFrame } from './SetupFrame';

export function StageStep({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, submitForm } = useProfileForm();
  const stage = useWatch({ control, name: 'stage' });
  return (
    <SetupFrame
      step="stage"
      onBack={onBack}
      footer={
        <Button
          label={t('onboarding.setup.finish')}
          isDisabled={stage === null}
          onPress={() => submitForm()}
          testID="button-continue"
        />
      }
    >
      <Stack gap="lg">
        <StageField control={control} />
        <ProfileTextField control={control} name="displayName" />
        <DefaultRoleField control={control} />
      </Stack>
    </SetupFrame>
  );
}
