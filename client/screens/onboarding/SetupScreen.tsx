import { useState, type ReactNode } from 'react';
import { SpecialtyStep } from '@/components/onboarding/SpecialtyStep';
import { StageStep } from '@/components/onboarding/StageStep';
import { TermsStep } from '@/components/onboarding/TermsStep';
import { useProfile } from '@/hooks/useProfile';
import { findOpenSetupStep, type SetupStep } from '@shared/profile';

/** Each step is stored in the profile when it is completed, so Setup resumes on any device. */
export function SetupScreen(): ReactNode {
  const openStep = findOpenSetupStep(useProfile());
  const [chosenStep, setChosenStep] = useState<SetupStep | null>(null);
  switch (chosenStep ?? openStep) {
    case 'terms':
      return <TermsStep onContinue={() => setChosenStep('specialty')} />;
    case 'specialty':
      return (
        <SpecialtyStep
          onBack={() => setChosenStep('terms')}
          onContinue={() => setChosenStep(null)}
        />
      );
    default:
      return <StageStep onBack={() => setChosenStep('specialty')} />;
  }
}
