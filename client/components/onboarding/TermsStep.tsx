import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortNotice } from '@/components/legal/ShortNotice';
import {
  AppText,
  Button,
  ListGroup,
  ListRow,
  Row,
  SelectionIndicator,
  Stack,
  TextButton,
  Touchable,
} from '@/components/ui';
import { useUpdateProfile } from '@/hooks/profile/useUpdateProfile';
import { useProfile } from '@/hooks/useProfile';
import { TERMS_VERSION, findOpenSetupStep } from '@shared/profile';
import { SetupFrame } from './SetupFrame';

export function TermsStep({ onContinue }: { onContinue: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const hasAccepted = findOpenSetupStep(profile) !== 'terms';
  const isReturningUser = profile.stage !== null;
  const [isChecked, setIsChecked] = useState(hasAccepted);

  async function acceptTerms(): Promise<void> {
    if (!hasAccepted)
      await updateProfile({
        termsAcceptedAt: new Date().toISOString(),
        termsVersion: TERMS_VERSION,
      });
    if (!isReturningUser) onContinue();
  }

  return (
    <SetupFrame
      step={isReturningUser ? 'updatedTerms' : 'terms'}
      footer={
        <>
          <Touchable
            role="checkbox"
            aria-checked={isChecked}
            label={t('onboarding.setup.acceptance')}
            onPress={() => setIsChecked(!isChecked)}
            testID="input-accept-terms"
          >
            <Row gap="md">
              <SelectionIndicator shape="checkbox" isSelected={isChecked} />
              <Stack isFlexible>
                <AppText variant="small">{t('onboarding.setup.acceptance')}</AppText>
              </Stack>
            </Row>
          </Touchable>
          <Button
            label={t('common.continue')}
            isDisabled={!isChecked}
            onPress={acceptTerms}
            testID="button-continue"
          />
        </>
      }
    >
      <ShortNotice />
      <ListGroup>
        <ListRow
          icon={FileText}
          label={t('legal.terms.title')}
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
          testID="button-open-terms"
        />
        <ListRow
          icon={ShieldCheck}
          label={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          testID="button-open-privacy"
        />
      </ListGroup>
      {isReturningUser && (
        <Row gap="xl" justify="center" canWrap>
          <TextButton
            color="textSecondary"
            label={t('profile.export')}
            onPress={() => navigation.navigate('Export')}
            testID="button-open-export"
          />
          <TextButton
            color="textSecondary"
            label={t('profile.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
            testID="button-delete-account"
          />
        </Row>
      )}
    </SetupFrame>
  );
}
