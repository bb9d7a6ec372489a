import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DefaultRoleField, ProfileTextField, StageField } from '@/components/profile/ProfileFields';
import { SpecialtyRow } from '@/components/profile/SpecialtyRow';
import { Button, Screen, ScreenHeader, Stack } from '@/components/ui';
import { useProfileForm } from '@/hooks/profile/useProfileForm';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import type { ScreenProps } from '@/navigation/routes';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const { control, isDirty, submitForm } = useProfileForm();
  const { allowLeaving } = useConfirmDiscard(isDirty);

  function closeScreen(): void {
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('profile.editTitle')} />}
      footer={
        <Button
          label={t('common.save')}
          onPress={() => submitForm(closeScreen)}
          testID="button-save-profile"
        />
      }
      testID="screen-edit-profile"
    >
      <Stack gap="lg">
        <ProfileTextField control={control} name="displayName" />
        <ProfileTextField control={control} name="workplace" />
        <SpecialtyRow control={control} />
        <StageField control={control} />
        <DefaultRoleField control={control} />
      </Stack>
    </Screen>
  );
}
