import CameraOff from 'lucide-react-native/icons/camera-off';
import Files from 'lucide-react-native/icons/files';
import ImageOff from 'lucide-react-native/icons/image-off';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Note, StatusView } from '@/components/ui';
import type { ScanPages } from '@/hooks/capture/useScanPages';
import { CaptureFrame } from '../CaptureFrame';
import { AddManuallyButton, OpenSettingsButton } from '../FallbackButtons';

const ICON_BY_PROBLEM = {
  denied: CameraOff,
  unavailable: CameraOff,
  unreadable: ScanSearch,
  unsupported: ImageOff,
  too_many_pages: Files,
};

interface ScanProblemViewProps {
  problem: keyof typeof ICON_BY_PROBLEM;
  /** Set when other photos of the same selection were read. */
  skippedPhotoNumbers?: number[];
  scan: ScanPages;
  hasCamera: boolean;
}

export function ScanProblemView({
  problem,
  skippedPhotoNumbers,
  scan,
  hasCamera,
}: ScanProblemViewProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      {skippedPhotoNumbers && (
        <Note
          icon={Files}
          iconColor="warning"
          text={t('capture.scan.skippedPhotos', { photoNumbers: skippedPhotoNumbers.join(', ') })}
          testID="note-skipped-photos"
        />
      )}
      {problem === 'denied' && <OpenSettingsButton />}
      {hasCamera && (
        <Button label={t('capture.scan.retake')} onPress={scan.showCamera} testID="button-retake" />
      )}
      <Button
        variant={hasCamera || problem === 'denied' ? 'secondary' : 'primary'}
        label={t('capture.scan.pickPhoto')}
        onPress={scan.addGalleryPhotos}
        testID="button-pick-photo"
      />
      {scan.pageCount === 0 ? (
        <AddManuallyButton />
      ) : (
        <Button
          variant="plain"
          label={t('capture.scan.submitPages', { count: scan.pageCount })}
          onPress={scan.submitPages}
          testID="button-submit-pages"
        />
      )}
    </>
  );
  return (
    <CaptureFrame kind="scan" footer={footer}>
      <StatusView
        icon={ICON_BY_PROBLEM[problem]}
        color="warning"
        title={t(`capture.scan.problems.${problem}.title`)}
        message={t(`capture.scan.problems.${problem}.message`)}
        testID={`state-${problem}`}
      />
    </CaptureFrame>
  );
}
