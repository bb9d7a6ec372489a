import AudioLines from 'lucide-react-native/icons/audio-lines';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText, Button, Card, Icon, Row, Stack, StatusView } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { CaptureKind } from '@shared/draft';
import { CaptureFrame } from './CaptureFrame';

type Stage = 'reading' | 'redacting' | 'storing' | 'structuring';
type StageStatus = 'pending' | 'active' | 'done';

const STAGES_BY_KIND: Record<CaptureKind, Stage[]> = {
  scan: ['reading', 'redacting', 'structuring'],
  voice: ['storing', 'structuring'],
};

function getStageStatus(stageIndex: number, activeIndex: number): StageStatus {
  if (stageIndex === activeIndex) return 'active';
  return stageIndex < activeIndex ? 'done' : 'pending';
}

function StageRow({ stage, status }: { stage: Stage; status: StageStatus }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t(`capture.stages.${stage}`);
  return (
    <Row
      gap="md"
      accessible
      role="listitem"
      aria-label={`${label}: ${t(`capture.stages.${status}`)}`}
      testID={`stage-${stage}-${status}`}
    >
      {status === 'active' && <ActivityIndicator aria-hidden color={colors.accent} />}
      {status === 'done' && <Icon icon={CircleCheck} color="success" />}
      {status === 'pending' && <Icon icon={Circle} color="border" />}
      <Stack isFlexible>
        <AppText
          variant={status === 'active' ? 'bodyStrong' : 'body'}
          color={status === 'pending' ? 'textSecondary' : 'text'}
        >
          {label}
        </AppText>
      </Stack>
    </Row>
  );
}

interface ProcessingViewProps {
  kind: CaptureKind;
  stage: Stage;
  /** Replaces the default message. */
  message?: string;
  /** Shown above Cancel. */
  action?: ReactNode;
  /** Without it, Cancel is disabled. */
  onCancel?: () => unknown;
}

export function ProcessingView({
  kind,
  stage,
  message,
  action,
  onCancel,
}: ProcessingViewProps): ReactNode {
  const { t } = useTranslation();
  const stages = STAGES_BY_KIND[kind];
  return (
    <CaptureFrame
      kind={kind}
      footer={
        <>
          {action}
          <Button
            variant="secondary"
            label={t('common.cancel')}
            isDisabled={!onCancel}
            onPress={() => onCancel?.()}
            testID="button-cancel-capture"
          />
        </>
      }
    >
      <StatusView
        icon={kind === 'scan' ? ScanText : AudioLines}
        title={t(`capture.${kind}.processing`)}
        message={message ?? t('capture.processingMessage')}
      >
        <Card role="list" aria-live="polite" style={styles.stages}>
          {stages.map((rowStage, stageIndex) => (
            <StageRow
              key={rowStage}
              stage={rowStage}
              status={getStageStatus(stageIndex, stages.indexOf(stage))}
            />
          ))}
        </Card>
      </StatusView>
    </CaptureFrame>
  );
}

const styles = StyleSheet.create({
  stages: { gap: SPACING.md },
});
