import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EMPTY_CHIP_FILTER, type ChipFilter } from '@/components/entry/FilterBar';
import { CompletenessBanner } from '@/components/export/CompletenessBanner';
import { DocumentOptions } from '@/components/export/DocumentOptions';
import { EntrySelection } from '@/components/export/EntrySelection';
import { ExportFooter } from '@/components/export/ExportFooter';
import { FormatPicker } from '@/components/export/FormatPicker';
import { MissingNameSheet } from '@/components/export/MissingNameSheet';
import { Note, QueryView, Screen, ScreenHeader, Stack } from '@/components/ui';
import { usePremiumGate } from '@/hooks/billing/usePremiumGate';
import { useExport } from '@/hooks/export/useExport';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLocale } from '@/hooks/useLocale';
import { useProfile } from '@/hooks/useProfile';
import { isFilterActive } from '@/lib/db';
import { getExportSelection, type ExportRequest } from '@/lib/export';

type FormValues = ExportRequest & { filter: ChipFilter };

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useProfile();
  const requireAllowance = usePremiumGate();
  const { state, startExport, cancelExport } = useExport();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  const [request, setRequest] = useState<FormValues>({
    format: 'allData',
    filter: EMPTY_CHIP_FILTER,
    locale: useLocale(),
    includesNotes: false,
  });
  const { format, filter } = request;
  const selectionQuery = useDatabaseQuery(
    ['exportSelection', filter],
    (connection) => getExportSelection(connection, filter),
    { keepsPreviousData: true },
  );
  const isPremiumFormat = format !== 'allData';
  const hasNoMatches = isFilterActive(filter) && selectionQuery.data?.selectedCount === 0;

  function updateRequest(changes: Partial<FormValues>): void {
    setRequest({ ...request, ...changes });
  }

  function continueExport(): void {
    setIsNameSheetOpen(false);
    startExport(request);
  }

  async function requestExport(): Promise<void> {
    if (isPremiumFormat && !(await requireAllowance('export'))) return;
    if (format === 'pdf' && !displayName) setIsNameSheetOpen(true);
    else continueExport();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('dataExport.title')} />}
      footer={
        <ExportFooter
          format={format}
          state={state}
          isDisabled={isPremiumFormat && hasNoMatches}
          onExport={requestExport}
          onCancel={cancelExport}
        />
      }
      testID="screen-export"
    >
      <Stack gap="lg">
        <CompletenessBanner
          format={format}
          isPullIncomplete={selectionQuery.data?.isPullIncomplete ?? false}
        />
        <FormatPicker
          selectedFormat={format}
          onSelect={(value) => updateRequest({ format: value })}
        />
        {isPremiumFormat && (
          <QueryView query={selectionQuery}>
            {(selection) => (
              <EntrySelection
                filter={filter}
                selection={selection}
                onChange={(value) => updateRequest({ filter: value })}
              />
            )}
          </QueryView>
        )}
        <DocumentOptions request={request} onChange={updateRequest} />
        <Note text={t(`dataExport.formats.${format}.hint`)} testID="note-export-hint" />
      </Stack>
      {isNameSheetOpen && (
        <MissingNameSheet onContinue={continueExport} onClose={() => setIsNameSheetOpen(false)} />
      )}
    </Screen>
  );
}
