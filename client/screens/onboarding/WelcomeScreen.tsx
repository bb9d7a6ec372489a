import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import Target from 'lucide-react-native/icons/target';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Wordmark } from '@/components/brand/Wordmark';
import { ShortNotice } from '@/components/legal/ShortNotice';
import { EmailForm } from '@/components/onboarding/EmailForm';
import { AppText, Banner, IconCircle, Row, Screen, Stack } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useSessionState } from '@/hooks/useSession';

/** Below this height the benefits are left out, so that the notice needs no scrolling. */
const MIN_HEIGHT_FOR_BENEFITS = 700;
const MIN_HEIGHT_FOR_LARGE_TITLE = 780;

const BENEFITS = [
  { name: 'capture', icon: Camera },
  { name: 'milestones', icon: Target },
  { name: 'privacy', icon: Lock },
] as const;

function BenefitList(): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="md">
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <IconCircle icon={icon} />
          <Stack isFlexible>
            <AppText>{t(`onboarding.benefits.${name}`)}</AppText>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSessionState();
  const { height, fontScale } = useWindowDimensions();
  if (session.status !== 'signed_out') return null;
  const { reason, email } = session;
  const scaledHeight = height / fontScale;
  const isTall = scaledHeight >= MIN_HEIGHT_FOR_LARGE_TITLE;
  return (
    <Screen
      footer={<EmailForm initialEmail={email ?? ''} />}
      hasFooterDivider={false}
      testID="screen-welcome"
    >
      <Stack gap={isTall ? 'xl' : 'md'} justify="center" style={styles.introduction}>
        <Wordmark markSize={isTall ? 56 : 44} />
        {reason === 'none' ? (
          <>
            <AppText
              role="heading"
              variant={isTall ? 'display' : 'title'}
              style={isTall && styles.tagline}
            >
              {t('onboarding.tagline')}
            </AppText>
            {scaledHeight >= MIN_HEIGHT_FOR_BENEFITS && <BenefitList />}
          </>
        ) : (
          <Banner
            icon={UserRound}
            color="accent"
            title={t(`onboarding.signedOut.${reason}.title`)}
            message={t(`onboarding.signedOut.${reason}.message`)}
            testID={`banner-${reason.replace('_', '-')}`}
          />
        )}
      </Stack>
      <ShortNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, paddingTop: SPACING.sm },
  tagline: { maxWidth: 300, fontSize: 32, lineHeight: 38 },
});
