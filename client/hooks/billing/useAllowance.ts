import type { UseQueryResult } from '@tanstack/react-query';
import { useClockValue } from '@/hooks/useClockValue';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getAllowance, type Allowance } from '@/lib/billing';

const REFRESH_INTERVAL_MS = 600_000;

function getRefreshIndex(): number {
  return Math.floor(Date.now() / REFRESH_INTERVAL_MS);
}

/** Reads the plan and the limits. Both also change with time alone, so it refreshes periodically. */
export function useAllowance(): UseQueryResult<Allowance> {
  return useDatabaseQuery(['captures', 'allowance', useClockValue(getRefreshIndex)], getAllowance, {
    keepsPreviousData: true,
  });
}
