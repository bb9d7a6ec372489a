import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConflictVersions } from '@/components/sync/ConflictVersions';
import { QueryView, Screen, ScreenHeader, StatusView } from '@/components/ui';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useSession } from '@/hooks/useSession';
import { listMilestones } from '@/lib/db';
import { listConflicts, resolveConflict, type ConflictResolution } from '@/lib/sync';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/stores/toastStore';

export function ConflictScreen({ navigation, route }: ScreenProps<'Conflict'>): ReactNode {
  const { conflictId } = route.params;
  const { t } = useTranslation();
  const { database } = useSession();
  const query = useDatabaseQuery(['conflict', conflictId], async (connection) => ({
    conflict: (await listConflicts(connection)).find(({ id }) => id === conflictId),
    milestones: await listMilestones(connection),
  }));

  async function applyResolution(resolution: ConflictResolution): Promise<void> {
    await database.write('local', (connection) =>
      resolveConflict(connection, conflictId, resolution),
    );
    showToast({ title: t('sync.conflict.resolved') });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen header={<ScreenHeader title={t('sync.conflict.title')} />} testID="screen-conflict">
      <QueryView query={query}>
        {({ conflict, milestones }) =>
          conflict ? (
            <ConflictVersions
              conflict={conflict}
              milestones={milestones}
              onResolve={applyResolution}
            />
          ) : (
            <StatusView
              icon={Check}
              color="success"
              title={t('sync.conflict.resolved')}
              message={t('sync.conflict.resolvedMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
