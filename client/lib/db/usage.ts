import type { SqlConnection } from '@/services/types';
import { getUsageMonth, type Usage } from '@shared/billing';
import { getValue } from './keyValues';

/** Returns the cached usage, or zero usage when the cache is from a month before `now`. */
export async function getCurrentUsage(
  connection: SqlConnection,
  now: Date = new Date(),
): Promise<Usage> {
  const usage = await getValue(connection, 'usage');
  const month = getUsageMonth(now);
  return usage !== null && usage.month >= month ? usage : { month, scans: 0, voice: 0 };
}
