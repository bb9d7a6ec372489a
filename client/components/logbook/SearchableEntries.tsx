import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { EntryList } from '@/components/entry/EntryList';
import { EMPTY_CHIP_FILTER, FilterBar } from '@/components/entry/FilterBar';
import { AppText, Button, SearchField, Stack, StatusView } from '@/components/ui';
import { DURATION_MS, SPACING } from '@/constants/theme';
import { isFilterActive, type LogbookMetrics } from '@/lib/db';
import type { Milestone } from '@shared/milestone';
import { LogbookBanners } from './LogbookBanners';
import { MetricCards } from './MetricCards';

interface SearchableEntriesProps {
  metrics: LogbookMetrics;
  milestones: readonly Milestone[];
}

/** The Logbook's list with its search field, filters and summary. */
export function SearchableEntries({ metrics, milestones }: SearchableEntriesProps): ReactNode {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const [searchText] = useDebounce(typedText.trim(), DURATION_MS.debounce);
  const [selection, setSelection] = useState(EMPTY_CHIP_FILTER);

  // A deleted milestone stops filtering.
  const milestoneId = milestones.find(({ id }) => id === selection.milestoneId)?.id ?? null;
  const chipFilter = { ...selection, milestoneId };
  const isFiltered = searchText !== '' || isFilterActive(chipFilter);

  function showAllEntries(): void {
    setTypedText('');
    setSelection(EMPTY_CHIP_FILTER);
  }

  return (
    <>
      <Stack gap="xs" style={styles.controls}>
        <SearchField
          label={t('logbook.search', { count: metrics.entryCount })}
          value={typedText}
          onChangeText={setTypedText}
          testID="input-search"
        />
        <FilterBar filter={chipFilter} milestones={milestones} onChange={setSelection} />
      </Stack>
      <EntryList
        filter={{ ...chipFilter, searchText }}
        renderHeader={(entryCount = 0) => (
          <>
            <LogbookBanners />
            {!isFiltered && <MetricCards metrics={metrics} />}
            {isFiltered && entryCount > 0 && (
              <AppText variant="smallStrong" aria-live="polite" testID="text-match-count">
                {t('logbook.matchCount', { count: entryCount })}
              </AppText>
            )}
          </>
        )}
        emptyState={
          <StatusView
            icon={SearchX}
            title={t('logbook.noMatch.title')}
            message={t('logbook.noMatch.message')}
            testID="state-no-match"
          >
            <Button
              variant="secondary"
              label={t('logbook.noMatch.action')}
              onPress={showAllEntries}
              testID="button-show-all"
            />
          </StatusView>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg },
});
