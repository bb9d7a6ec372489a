import type { TFunction } from 'i18next';
import type { UnsyncedCounts } from '@/lib/session';

const COUNT_NAMES = [
  'recordCount',
  'captureCount',
  'draftCount',
  'resolutionCount',
  'profileFieldCount',
] as const;

/** Lists what erasing the device would lose, one bullet per kind. Empty when there is nothing. */
export function describeUnsyncedData(t: TFunction, counts: UnsyncedCounts): string {
  return COUNT_NAMES.filter((name) => counts[name] > 0)
    .map((name) => `• ${t(`profile.unsynced.${name}`, { count: counts[name] })}`)
    .join('\n');
}
