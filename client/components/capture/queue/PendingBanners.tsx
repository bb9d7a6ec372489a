import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Banner, BannerActions, TextButton } from '@/components/ui';
import { TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useSession } from '@/hooks/useSession';
import type { Capture } from '@/lib/capture';
import { PendingCaptureRow } from './PendingCaptureRow';

interface PendingBannerProps {
  captures: Capture[];
}

export function QueuedBanner({ captures }: PendingBannerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { captureQueue } = useSession();
  const { runAction: retryUploads, isRunning } = useExclusiveAction(async () => {
    for (const { id } of captures) await captureQueue.processCapture(id);
  });
  if (captures.length === 0) return null;
  const isFirstAttempt = captures.every(({ attemptCount }) => attemptCount === 0);
  return (
    <Banner
      icon={isFirstAttempt ? CloudUpload : CloudOff}
      color="info"
      title={t(isFirstAttempt ? 'capture.stages.structuring' : 'capture.queue.waiting')}
      accessory={
        isFirstAttempt || isRunning ? (
          <ActivityIndicator
            color={colors.accent}
            aria-label={t('capture.stages.active')}
            style={styles.spinner}
          />
        ) : (
          <TextButton
            label={t('common.retry')}
            onPress={retryUploads}
            testID="button-retry-captures"
          />
        )
      }
      testID="banner-queued-captures"
    >
      {captures.map((capture) => (
        <PendingCaptureRow key={capture.id} capture={capture} />
      ))}
    </Banner>
  );
}

export function OverQuotaBanner({ captures }: PendingBannerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (captures.length === 0) return null;
  return (
    <Banner
      icon={Crown}
      color="accent"
      title={t('capture.queue.overQuota')}
      testID="banner-over-quota"
    >
      {captures.map((capture) => (
        <PendingCaptureRow key={capture.id} capture={capture} />
      ))}
      <BannerActions>
        <TextButton
          label={t('capture.seePremium')}
          onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
        />
        <TextButton
          label={t('capture.addManually')}
          onPress={() => navigation.navigate('EntryForm')}
        />
      </BannerActions>
    </Banner>
  );
}

const styles = StyleSheet.create({
  spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
