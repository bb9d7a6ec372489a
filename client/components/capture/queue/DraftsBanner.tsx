import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, BannerRow, TextButton } from '@/components/ui';
import { useCaptureName } from '@/hooks/capture/useCaptureName';
import type { Capture } from '@/lib/capture';

function ReviewButton({ captureId }: { captureId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TextButton
      label={t('capture.review')}
      onPress={() => navigation.navigate('Review', { captureId })}
      testID="button-review-draft"
    />
  );
}

export function DraftsBanner({ captures }: { captures: Capture[] }): ReactNode {
  const { t } = useTranslation();
  const getCaptureName = useCaptureName();
  if (captures.length === 0) return null;
  const singleCapture = captures.length === 1 ? captures[0] : undefined;
  return (
    <Banner
      icon={FileText}
      color="warning"
      title={t('capture.queue.draftCount', { count: captures.length })}
      message={singleCapture && getCaptureName(singleCapture)}
      accessory={singleCapture && <ReviewButton captureId={singleCapture.id} />}
      testID="banner-drafts"
    >
      {!singleCapture &&
        captures.map((capture) => (
          <BannerRow
            key={capture.id}
            title={capture.draft?.procedure ?? capture.draft?.diagnosis ?? ''}
            description={getCaptureName(capture)}
            action={<ReviewButton captureId={capture.id} />}
          />
        ))}
    </Banner>
  );
}
