import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import type { ExportFormat } from '@/lib/export';
import { useIsOnline } from '@/stores/networkStore';

interface CompletenessBannerProps {
  format: ExportFormat;
  isPullIncomplete: boolean;
}

/** Warns in advance when the export may lack records. */
export function CompletenessBanner({
  format,
  isPullIncomplete,
}: CompletenessBannerProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isComplete = format === 'allData' ? isOnline : !isPullIncomplete;
  if (isComplete) return null;
  const reason = isPullIncomplete ? 'incomplete' : 'offline';
  return (
    <Banner
      icon={isPullIncomplete ? CloudDownload : CloudOff}
      color={isPullIncomplete ? 'warning' : 'textSecondary'}
      title={t(`dataExport.${reason}.title`)}
      message={t(`dataExport.${reason}.message`)}
      testID={`banner-export-${reason}`}
    />
  );
}
