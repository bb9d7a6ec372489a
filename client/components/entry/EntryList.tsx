import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, RefreshControl, StyleSheet } from 'react-native';
import { AppText, QueryView, Row, Stack } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useEntryPages, type EntryListRow } from '@/hooks/entry/useEntryPages';
import { useColors } from '@/hooks/useColors';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useFormatters } from '@/hooks/useLocale';
import { useSession } from '@/hooks/useSession';
import type { EntryFilter, EntryListItem } from '@/lib/db';
import type { YearMonth } from '@shared/date';
import { EntryRow } from './EntryRow';

/** Keeps the last row clear of a floating button. */
const BOTTOM_PADDING = 88;

function MonthHeader({ month, entryCount }: { month: YearMonth; entryCount: number }): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  return (
    <Row justify="space-between" canWrap style={styles.monthHeader} testID="header-month">
      <AppText role="heading" variant="overline" color="textSecondary">
        {formatMonth(month)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('common.entryCount', { count: entryCount })}
      </AppText>
    </Row>
  );
}

interface EntryListProps {
  filter: EntryFilter;
  /** Renders content that scrolls above the rows. `entryCount` is undefined while loading. */
  renderHeader?: (entryCount: number | undefined) => ReactNode;
  emptyState: ReactNode;
  renderAccessory?: (item: EntryListItem) => ReactNode;
  /** Turns the rows into checkboxes. */
  selection?: { selectedIds: ReadonlySet<string>; onToggle: (entryId: string) => void };
}

/** A paged list of entries for a Screen that is not scrollable. A row opens Entry detail. */
export function EntryList({
  filter,
  renderHeader,
  emptyState,
  renderAccessory,
  selection,
}: EntryListProps): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const query = useEntryPages(filter);
  const refresh = useExclusiveAction(useSession().syncEngine.requestSync);
  const listRef = useRef<FlashListRef<EntryListRow>>(null);
  const filterKey = JSON.stringify(filter);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filterKey]);

  function handleRowPress({ entry }: EntryListItem): void {
    Keyboard.dismiss();
    if (selection) selection.onToggle(entry.id);
    else navigation.navigate('EntryDetail', { entryId: entry.id });
  }

  async function loadNextPage(): Promise<void> {
    // During a refresh this only awaits that refresh; cancelling it would keep outdated rows.
    if (query.isRefetching) await query.fetchNextPage({ cancelRefetch: false });
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      ref={listRef}
      data={query.isError ? [] : query.data?.rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) =>
        row.type === 'month' ? (
          <MonthHeader month={row.key} entryCount={row.entryCount} />
        ) : (
          <EntryRow
            item={row.item}
            isSelected={selection?.selectedIds.has(row.key)}
            onPress={handleRowPress}
            accessory={renderAccessory?.(row.item)}
          />
        )
      }
      ListHeaderComponent={
        <Stack gap="md" style={styles.inset}>
          {renderHeader?.(query.data?.entryCount)}
        </Stack>
      }
      ListEmptyComponent={
        <Stack style={styles.inset}>
          <QueryView query={query} isInline>
            {() => emptyState}
          </QueryView>
        </Stack>
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isRunning}
          onRefresh={refresh.runAction}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
      // Anchoring the scroll position would hide a new entry above the first row.
      maintainVisibleContentPosition={{ disabled: true }}
      // The keyboard of a search field would cover the last rows.
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      testID="list-entries"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: BOTTOM_PADDING },
  inset: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  monthHeader: { paddingHorizontal: SPACING.lg, paddingTop: 20, paddingBottom: SPACING.xs },
});
