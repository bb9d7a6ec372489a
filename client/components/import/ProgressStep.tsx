import { usePreventRemove } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  LoadingView,
  ProgressBar,
  Row,
  Stack,
  StatusView,
} from '@/components/ui';
import { useFormatters } from '@/hooks/useLocale';
import { ImportFrame } from './ImportFrame';

interface ProgressStepProps {
  activity: 'reading' | 'importing' | 'undoing';
  fileName: string;
  percentage?: number;
  onCancel?: () => void;
}

export function ProgressStep({
  activity,
  fileName,
  percentage,
  onCancel,
}: ProgressStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercentage } = useFormatters();
  const title = t(`dataImport.progress.${activity}`);
  usePreventRemove(activity !== 'reading', () => undefined);
  const footer = onCancel && (
    <Button
      variant="secondary"
      label={t('common.cancel')}
      onPress={onCancel}
      testID="button-cancel-import"
    />
  );
  return (
    <ImportFrame footer={footer}>
      <StatusView
        icon={FileSpreadsheet}
        title={title}
        message={fileName}
        testID={`state-${activity}`}
      >
        {percentage === undefined ? (
          <LoadingView />
        ) : (
          <Card>
            <Row gap="md">
              <Stack isFlexible>
                <AppText variant="small" color="textSecondary">
                  {t('dataImport.progress.keepOpen')}
                </AppText>
              </Stack>
              <AppText variant="heading" isTabular>
                {formatPercentage(percentage)}
              </AppText>
            </Row>
            <ProgressBar label={title} percentage={percentage} />
          </Card>
        )}
      </StatusView>
    </ImportFrame>
  );
}
