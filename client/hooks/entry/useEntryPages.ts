import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useSession } from '@/hooks/useSession';
import {
  countEntries,
  listEntries,
  type EntryCounts,
  type EntryCursor,
  type EntryFilter,
  type EntryListItem,
  type EntryPage,
} from '@/lib/db';
import type { SqlConnection } from '@/services/types';
import { toYearMonth, type YearMonth } from '@shared/date';

export type EntryListRow =
  | { type: 'month'; key: YearMonth; entryCount: number }
  | { type: 'entry'; key: string; item: EntryListItem };

interface EntryListData {
  rows: EntryListRow[];
  /** The number of matching entries, loaded or not. */
  entryCount: number;
}

type CountedPage = EntryPage & Partial<EntryCounts>;

/** The first page carries the counts, so that they always agree with the rows. */
async function readPage(
  connection: SqlConnection,
  filter: EntryFilter,
  cursor: EntryCursor | null,
): Promise<CountedPage> {
  const page = await listEntries(connection, filter, { cursor });
  if (cursor !== null || page.items.length === 0) return page;
  return { ...page, ...(await countEntries(connection, filter)) };
}

function groupByMonth({ pages }: InfiniteData<CountedPage>): EntryListData {
  const { entryCount = 0, countsByMonth = {} } = pages[0] ?? {};
  const rows: EntryListRow[] = [];
  let previousMonth: YearMonth | undefined;
  for (const item of pages.flatMap((page) => page.items)) {
    const month = toYearMonth(item.entry.date);
    if (month !== previousMonth) {
      rows.push({ type: 'month', key: month, entryCount: countsByMonth[month] ?? 0 });
    }
    rows.push({ type: 'entry', key: item.entry.id, item });
    previousMonth = month;
  }
  return { rows, entryCount };
}

/** Reads the entries that match `filter` page by page, newest first, under month headers. */
export function useEntryPages(filter: EntryFilter): UseInfiniteQueryResult<EntryListData> {
  const { database } = useSession();
  return useInfiniteQuery({
    queryKey: ['entryPages', filter],
    queryFn: ({ pageParam }) =>
      database.read((connection) => readPage(connection, filter, pageParam)),
    initialPageParam: null as EntryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    select: groupByMonth,
  });
}
