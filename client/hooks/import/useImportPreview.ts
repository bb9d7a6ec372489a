import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';
import { assertNotAborted } from '@/lib/assertNotAborted';
import {
  convertFile,
  planImport,
  type Conversion,
  type ImportFile,
  type ImportPlan,
  type ImportSettings,
} from '@/lib/import';
import { getToday } from '@shared/date';

export interface ImportPreview {
  conversion: Conversion;
  plan: ImportPlan;
}

/** Keeps the previous preview while `settings` are applied. `file` must not change. */
export function useImportPreview(
  file: ImportFile,
  settings: ImportSettings,
): UseQueryResult<ImportPreview> {
  const { database } = useSession();
  const { displayName } = useProfile();
  const fileId = useId();
  return useQuery({
    queryKey: ['importPreview', fileId, settings],
    async queryFn({ signal }) {
      const conversion = await convertFile(file, settings, {
        today: getToday(),
        displayName,
        assertActive: () => assertNotAborted(signal),
      });
      const plan = await database.read((connection) =>
        planImport(connection, conversion, settings.answers),
      );
      return { conversion, plan };
    },
    staleTime: 'static',
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}
