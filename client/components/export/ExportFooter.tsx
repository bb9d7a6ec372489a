import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, Button, ProgressBar, Row, Stack, TextButton } from '@/components/ui';
import type { ExportState } from '@/hooks/export/useExport';
import type { ExportFormat } from '@/lib/export';

interface ExportFooterProps {
  format: ExportFormat;
  state: ExportState;
  isDisabled: boolean;
  onExport: () => unknown;
  onCancel: () => void;
}

export function ExportFooter({
  format,
  state,
  isDisabled,
  onExport,
  onCancel,
}: ExportFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {state.status === 'failed' && (
        <Banner
          icon={CircleAlert}
          color="error"
          title={t('dataExport.failed.title')}
          message={t('dataExport.failed.message')}
          testID="banner-export-failed"
        />
      )}
      {state.status === 'running' && (
        <Row gap="lg" testID="state-exporting">
          <Stack gap="xs" isFlexible>
            <AppText variant="small" color="textSecondary" aria-live="polite">
              {t(`dataExport.stages.${state.stage}`)}
            </AppText>
            <ProgressBar label={t('dataExport.title')} percentage={state.percentage} />
          </Stack>
          <TextButton label={t('common.cancel')} onPress={onCancel} testID="button-cancel-export" />
        </Row>
      )}
      <Button
        icon={Share}
        label={t(`dataExport.formats.${format}.action`)}
        isLoading={state.status === 'running'}
        isDisabled={isDisabled}
        onPress={onExport}
        testID="button-export"
      />
    </>
  );
}
