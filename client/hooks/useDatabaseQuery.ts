import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { SqlConnection } from '@/services/types';
import { useSession } from './useSession';

interface DatabaseQueryOptions {
  /** Keeps the data of the previous `queryKey` while the next one loads. */
  keepsPreviousData?: boolean;
  /** Reads once and ignores later changes, for the record that a form starts from. */
  isSnapshot?: boolean;
}

/**
 * Reads from the local database, and again after each change. `queryKey` must hold every input of
 * `readData`. A query that reads the capture queue must start its key with `'captures'`.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: (connection: SqlConnection) => Promise<Data>,
  { keepsPreviousData = false, isSnapshot = false }: DatabaseQueryOptions = {},
): UseQueryResult<Data> {
  const { database } = useSession();
  return useQuery({
    queryKey,
    queryFn: () => database.read(readData),
    staleTime: isSnapshot ? 'static' : Infinity,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
