import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ProfileTextField } from '@/components/profile/ProfileFields';
import { AppText, Button, Sheet } from '@/components/ui';
import { useProfileForm } from '@/hooks/profile/useProfileForm';

interface MissingNameSheetProps {
  /** Called after the name is saved or declined. */
  onContinue: () => void;
  onClose: () => void;
}

export function MissingNameSheet({ onContinue, onClose }: MissingNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, submitForm } = useProfileForm();
  const hasName = Boolean(useWatch({ control, name: 'displayName' })?.trim());
  const submitName = (): unknown => submitForm(onContinue);
  const footer = (
    <Button
      variant={hasName ? 'primary' : 'secondary'}
      label={t(hasName ? 'dataExport.missingName.save' : 'dataExport.missingName.skip')}
      onPress={submitName}
      testID="button-continue-export"
    />
  );
  return (
    <Sheet
      title={t('dataExport.missingName.title')}
      footer={footer}
      onClose={onClose}
      testID="sheet-missing-name"
    >
      <AppText color="textSecondary">{t('dataExport.missingName.message')}</AppText>
      <ProfileTextField control={control} name="displayName" onSubmit={submitName} />
    </Sheet>
  );
}
