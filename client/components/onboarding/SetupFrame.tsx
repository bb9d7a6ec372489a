import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconButton, Row, Screen, Stack, TextButton } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useSignOut } from '@/hooks/profile/useSignOut';
import { createThemedStyles } from '@/hooks/useColors';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { SETUP_STEPS, type SetupStep } from '@shared/profile';

interface SetupFrameProps {
  /** `updatedTerms` is shown alone, without a step count. */
  step: SetupStep | 'updatedTerms';
  onBack?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function SetupFrame({ step, onBack, footer, children }: SetupFrameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const signOut = useSignOut();
  useHardwareBack(onBack);
  const stepNumber = SETUP_STEPS.findIndex((name) => name === step) + 1;

  const header = (
    <Stack style={styles.header}>
      <Row>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={onBack}
            style={styles.backButton}
            testID="button-back"
          />
        )}
        <Stack isFlexible>
          {stepNumber > 0 && (
            <AppText variant="overline" color="textSecondary">
              {t('onboarding.setup.step', { stepNumber, stepCount: SETUP_STEPS.length })}
            </AppText>
          )}
        </Stack>
        <TextButton
          color="textSecondary"
          label={t('profile.signOut.action')}
          onPress={signOut}
          testID="button-sign-out"
        />
      </Row>
      {stepNumber > 0 && (
        <Row gap="xs">
          {SETUP_STEPS.map((name, index) => (
            <View
              key={name}
              style={[styles.segment, index < stepNumber && styles.reachedSegment]}
            />
          ))}
        </Row>
      )}
    </Stack>
  );

  return (
    <Screen header={header} footer={footer} testID="screen-setup">
      <Stack gap="xs" testID={`setup-step-${step}`}>
        <AppText role="heading" variant="display">
          {t(`onboarding.setup.${step}.title`)}
        </AppText>
        <AppText color="textSecondary">{t(`onboarding.setup.${step}.message`)}</AppText>
      </Stack>
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  backButton: { marginLeft: -SPACING.lg },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.full, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.accent },
}));
