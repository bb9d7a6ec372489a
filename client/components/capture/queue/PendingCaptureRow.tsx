import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useCaptureName } from '@/hooks/capture/useCaptureName';
import { useDiscardCapture } from '@/hooks/capture/useDiscardCapture';
import { useFormatters } from '@/hooks/useLocale';
import { getRemainingMinutes, type Capture } from '@/lib/capture';
import { BannerRow } from './BannerParts';

const REFRESH_INTERVAL_MS = 30_000;

export function PendingCaptureRow({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const name = useCaptureName()(capture);
  const discardCapture = useDiscardCapture();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const duration = formatDuration(getRemainingMinutes(capture, now));
  return (
    <BannerRow
      title={name}
      description={t('capture.queue.timeLeft', { duration })}
      action={
        <IconButton
          icon={Trash}
          iconSize={20}
          color="textSecondary"
          label={`${t('common.discard')}: ${name}`}
          onPress={() => discardCapture(capture)}
          testID="button-discard-capture"
        />
      }
    />
  );
}
