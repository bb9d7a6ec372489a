import SearchX from 'lucide-react-native/icons/search-x';
import TagIcon from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { EntryList } from '@/components/entry/EntryList';
import { Note, SearchField, Stack, StatusView } from '@/components/ui';
import { DURATION_MS, SPACING } from '@/constants/theme';
import type { EntryFilter } from '@/lib/db';

interface EntryPickerProps {
  filter: EntryFilter;
  hint: string;
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: ReadonlySet<string>) => void;
}

/** A searchable list for choosing entries. A selection outlasts the search that found it. */
export function EntryPicker({ filter, hint, selectedIds, onChange }: EntryPickerProps): ReactNode {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const [searchText] = useDebounce(typedText.trim(), DURATION_MS.debounce);
  const emptyReason = searchText === '' ? 'empty' : 'noMatch';

  function toggleEntry(entryId: string): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(entryId)) nextIds.add(entryId);
    onChange(nextIds);
  }

  return (
    <>
      <Stack style={styles.search}>
        <SearchField
          label={t('progress.tagging.search')}
          value={typedText}
          onChangeText={setTypedText}
          testID="input-search-entries"
        />
      </Stack>
      <EntryList
        filter={{ ...filter, searchText }}
        selection={{ selectedIds, onToggle: toggleEntry }}
        renderHeader={() => <Note text={hint} />}
        emptyState={
          <StatusView
            icon={emptyReason === 'empty' ? TagIcon : SearchX}
            title={t(`progress.tagging.${emptyReason}.title`)}
            message={t(`progress.tagging.${emptyReason}.message`)}
            testID="state-no-entries"
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
