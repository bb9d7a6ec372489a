import { CameraView } from 'expo-camera';
import Files from 'lucide-react-native/icons/files';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Image from 'lucide-react-native/icons/image';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Shield from 'lucide-react-native/icons/shield';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Chip, IconButton, Note } from '@/components/ui';
import { takePhoto } from '@/hooks/capture/photoSources';
import type { ScanPages } from '@/hooks/capture/useScanPages';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { CaptureControls } from '../CaptureControls';
import { CaptureFrame } from '../CaptureFrame';
import { RemainingAllowance } from '../RemainingAllowance';
import { Viewfinder } from './Viewfinder';

interface PageChipProps {
  scan: ScanPages;
  isDisabled: boolean;
}

function PageChip({ scan, isDisabled }: PageChipProps): ReactNode {
  const { t } = useTranslation();
  if (scan.pageCount > 0) {
    return (
      <Chip
        icon={RotateCcw}
        label={t('capture.scan.retakePage', { pageNumber: scan.pageCount })}
        isDisabled={isDisabled}
        onPress={scan.removeLastPage}
        testID="button-retake-page"
      />
    );
  }
  return (
    <Chip
      icon={Files}
      label={t('capture.scan.severalPages')}
      isSelected={scan.isMultiPage}
      isDisabled={isDisabled}
      onPress={scan.toggleMultiPage}
      testID="button-multi-page"
    />
  );
}

interface CameraPanelProps {
  scan: ScanPages;
  hasPermission: boolean;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onCameraError: () => void;
}

export function CameraPanel({
  scan,
  hasPermission,
  isTorchOn,
  onToggleTorch,
  onCameraError,
}: CameraPanelProps): ReactNode {
  const { t } = useTranslation();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const { runAction: capturePage, isRunning: isCapturing } = useExclusiveAction(async () => {
    if (cameraRef.current) await scan.addPhotos([await takePhoto(cameraRef.current)]);
  });
  const hint =
    scan.pageCount === 0
      ? t('capture.scan.firstPageHint')
      : t('capture.scan.nextPageHint', { pageNumber: scan.pageCount + 1 });

  return (
    <CaptureFrame kind="scan">
      <Viewfinder hint={hint} action={<PageChip scan={scan} isDisabled={isCapturing} />}>
        {hasPermission && (
          <CameraView
            ref={cameraRef}
            facing="back"
            enableTorch={isReady && isTorchOn}
            onCameraReady={() => setIsReady(true)}
            onMountError={onCameraError}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Viewfinder>
      {scan.pageCount === 0 ? (
        <Note icon={Shield} iconColor="success" text={t('capture.scan.privacy')} />
      ) : (
        <Button
          label={t('capture.scan.submitPages', { count: scan.pageCount })}
          isDisabled={isCapturing}
          onPress={scan.submitPages}
          testID="button-submit-pages"
        />
      )}
      <CaptureControls
        label={t('capture.scan.takePhoto')}
        isDisabled={!isReady || isCapturing}
        onPress={capturePage}
        leftAction={
          <IconButton
            icon={Image}
            isFilled
            label={t('capture.scan.pickPhoto')}
            isDisabled={isCapturing}
            onPress={scan.addGalleryPhotos}
            testID="button-pick-photo"
          />
        }
        rightAction={
          <IconButton
            role="switch"
            aria-checked={isTorchOn}
            icon={isTorchOn ? Flashlight : FlashlightOff}
            color={isTorchOn ? 'warning' : 'text'}
            isFilled
            label={t('capture.scan.torch')}
            onPress={onToggleTorch}
            testID="button-torch"
          />
        }
        testID="button-take-photo"
      />
      <RemainingAllowance kind="scan" />
    </CaptureFrame>
  );
}
