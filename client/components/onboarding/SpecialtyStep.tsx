import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SpecialtyPicker } from '@/components/profile/SpecialtyPicker';
import { Button } from '@/components/ui';
import { useUpdateProfile } from '@/hooks/profile/useUpdateProfile';
import { useProfile } from '@/hooks/useProfile';
import { SetupFrame } from './SetupFrame';

interface SpecialtyStepProps {
  onBack: () => void;
  onContinue: () => void;
}

export function SpecialtyStep({ onBack, onContinue }: SpecialtyStepProps): ReactNode {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const [specialty, setSpecialty] = useState(useProfile().specialty);
  return (
    <SetupFrame
      step="specialty"
      onBack={onBack}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={specialty === null}
          onPress={() => updateProfile({ specialty }).then(onContinue)}
          testID="button-continue"
        />
      }
    >
      <SpecialtyPicker value={specialty} onChange={setSpecialty} />
    </SetupFrame>
  );
}
