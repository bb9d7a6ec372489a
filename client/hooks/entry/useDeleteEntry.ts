import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/hooks/useSession';
import { deleteEntry } from '@/lib/db';
import { deleteAutosave } from '@/lib/entry';
import { requestConfirmation } from '@/stores/dialogStore';
import { showToast } from '@/stores/toastStore';

/** Returns a function that asks, then leaves the screen and deletes the entry. */
export function useDeleteEntry(entryId: string): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useSession();
  return async () => {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: t('entry.detail.deleteTitle'),
      message: t('entry.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps the screen from showing its state for a remote deletion.
    navigation.goBack();
    await database.write('local', async (connection) => {
      await deleteAutosave(connection, entryId);
      await deleteEntry(connection, entryId);
    });
    showToast({ icon: Trash, tone: 'info', title: t('entry.toast.deleted') });
  };
}
