import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar, type ChipFilter } from '@/components/entry/FilterBar';
import { AppText, Note, Stack } from '@/components/ui';
import { useFormatters } from '@/hooks/useLocale';
import type { ExportSelection } from '@/lib/export';

interface EntrySelectionProps {
  filter: ChipFilter;
  selection: ExportSelection;
  onChange: (filter: ChipFilter) => void;
}

/** The filters of an export, with a live count of the entries that they select. */
export function EntrySelection({
  filter,
  selection: { selectedCount, totalCount, milestones },
  onChange,
}: EntrySelectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Stack gap="xs">
      <AppText variant="bodyStrong" aria-live="polite" testID="text-export-count">
        {t('dataExport.selectedCount', {
          selectedCount: formatNumber(selectedCount),
          totalCount: formatNumber(totalCount),
        })}
      </AppText>
      <FilterBar filter={filter} milestones={milestones} onChange={onChange} />
      {selectedCount === 0 && (
        <Note
          icon={TriangleAlert}
          iconColor="warning"
          text={t(totalCount === 0 ? 'dataExport.emptyLogbook' : 'dataExport.noMatches')}
          testID="note-no-entries"
        />
      )}
    </Stack>
  );
}
