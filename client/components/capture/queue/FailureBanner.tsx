import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, BannerActions, IconButton, TextButton } from '@/components/ui';
import { useCaptureName } from '@/hooks/capture/useCaptureName';
import { useStartCapture } from '@/hooks/capture/useStartCapture';
import { useSession } from '@/hooks/useSession';
import type { Capture } from '@/lib/capture';
import { describeFailure } from '../captureMessages';

/** The only reminder of an unlogged procedure, so nothing but Dismiss removes it. */
export function FailureBanner({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { captureQueue } = useSession();
  const getCaptureName = useCaptureName();
  const startCapture = useStartCapture();
  return (
    <Banner
      icon={capture.failureCode === 'expired' ? TimerOff : FileX}
      color="error"
      title={describeFailure(t, capture)}
      message={getCaptureName(capture)}
      accessory={
        <IconButton
          icon={X}
          iconSize={20}
          color="textSecondary"
          label={t('capture.dismiss')}
          onPress={() => captureQueue.discardCapture(capture.id)}
          testID="button-dismiss-capture"
        />
      }
      testID="banner-failed-capture"
    >
      <BannerActions>
        <TextButton
          label={t(`capture.${capture.kind}.retake`)}
          onPress={() => startCapture(capture.kind)}
        />
        <TextButton
          label={t('capture.addManually')}
          onPress={() => navigation.navigate('EntryForm')}
        />
      </BannerActions>
    </Banner>
  );
}
