import {
  countEntries,
  getProfile,
  getValue,
  listMilestones,
  visitEntryPages,
  type CountedMilestone,
} from '@/lib/db';
import type { FractionListener } from '@/lib/mapInSlices';
import type { SqlConnection } from '@/services/types';
import type { Entry } from '@shared/entry';
import type { Profile } from '@shared/profile';
import type { ExportFilter } from './types';

export interface ExportSelection {
  /** The number of entries that match the filter. */
  selectedCount: number;
  totalCount: number;
  /** Every milestone, counted without the filter. */
  milestones: CountedMilestone[];
  isPullIncomplete: boolean;
}

export interface LogbookSnapshot extends ExportSelection {
  filter: ExportFilter;
  profile: Profile;
  /** The entries that match `filter`, oldest first. */
  entries: Entry[];
}

export async function getExportSelection(
  connection: SqlConnection,
  filter: ExportFilter,
): Promise<ExportSelection> {
  return {
    selectedCount: (await countEntries(connection, filter)).entryCount,
    totalCount: (await countEntries(connection)).entryCount,
    milestones: await listMilestones(connection),
    isPullIncomplete: await getValue(connection, 'isPullIncomplete'),
  };
}

/** Call it in one `read`, so that no sync or edit can make its counts disagree. */
export async function readLogbook(
  connection: SqlConnection,
  filter: ExportFilter,
  onProgress: FractionListener,
): Promise<LogbookSnapshot> {
  const selection = await getExportSelection(connection, filter);
  const entries: Entry[] = [];
  await visitEntryPages(connection, filter, (items) => {
    entries.push(...items.map(({ entry }) => entry));
    onProgress(entries.length / Math.max(selection.selectedCount, 1));
  });
  return { ...selection, filter, entries, profile: await getProfile(connection) };
}
