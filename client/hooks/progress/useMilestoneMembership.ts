import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useTranslation } from 'react-i18next';
import { showSaveFeedback } from '@/components/progress/showSaveFeedback';
import { useSession } from '@/hooks/useSession';
import { setMilestoneMembership, type Reward } from '@/lib/db';
import { requestConfirmation } from '@/stores/dialogStore';
import type { Entry } from '@shared/entry';

interface MilestoneMembership {
  /** Makes the entries count, which also restores removed matches. */
  tagEntries: (entryIds: string[]) => Promise<void>;
  /** Asks, then stops counting the entry. */
  removeEntry: (entry: Entry) => Promise<void>;
}

export function useMilestoneMembership(milestoneId: string): MilestoneMembership {
  const { t } = useTranslation();
  const { database } = useSession();

  function writeMembership(entryIds: string[], shouldCount: boolean): Promise<Reward> {
    return database.write('local', (connection) =>
      setMilestoneMembership(connection, { milestoneId, entryIds, shouldCount }),
    );
  }

  return {
    async tagEntries(entryIds) {
      showSaveFeedback(t('progress.tagging.saved'), await writeMembership(entryIds, true));
    },
    async removeEntry({ id, procedure }) {
      const isConfirmed = await requestConfirmation({
        icon: CircleMinus,
        title: t('progress.removal.title'),
        message: t('progress.removal.message', { procedure }),
        confirmLabel: t('progress.removal.confirm'),
      });
      if (!isConfirmed) return;
      showSaveFeedback(t('progress.removal.saved'), await writeMembership([id], false));
    },
  };
}
