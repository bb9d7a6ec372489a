import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';
import { getMilestoneDetail, type MilestoneDetail } from '@/lib/db';

export function useMilestoneDetail(milestoneId: string): UseQueryResult<MilestoneDetail | null> {
  const today = useToday();
  return useDatabaseQuery(
    ['milestoneDetail', milestoneId, today],
    (connection) => getMilestoneDetail(connection, milestoneId, today),
    // Keeps the screen and its selection mounted at midnight.
    { keepsPreviousData: true },
  );
}
