import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, BannerActions, TextButton } from '@/components/ui';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useLocale';
import { useSession } from '@/hooks/useSession';
import { deleteAutosave, listUnfinishedEntries, type Autosave } from '@/lib/entry';
import { requestConfirmation } from '@/stores/dialogStore';

function UnfinishedEntryBanner({ entryId, values, original }: Autosave): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndMonth } = useFormatters();
  const { database } = useSession();

  async function discardAutosave(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('common.discardChanges.title'),
      message: t('entry.autosave.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await database.write('local', (connection) => deleteAutosave(connection, entryId));
  }

  return (
    <Banner
      icon={FilePen}
      color="accent"
      title={t(original ? 'entry.autosave.editTitle' : 'entry.autosave.newTitle')}
      message={[values.date && formatDayAndMonth(values.date), values.procedure]
        .filter(Boolean)
        .join(' · ')}
      maxMessageLineCount={2}
      testID="banner-unfinished-entry"
    >
      <BannerActions>
        <TextButton
          label={t('common.continue')}
          onPress={() => navigation.navigate('EntryForm', { entryId })}
          testID="button-continue-entry"
        />
        <TextButton
          label={t('common.discard')}
          color="textSecondary"
          onPress={discardAutosave}
          testID="button-discard-entry"
        />
      </BannerActions>
    </Banner>
  );
}

interface UnfinishedEntryBannersProps {
  /** The entry of the open form, which is not offered. */
  openEntryId?: string;
}

/** Offers each form that was still open when the app was killed. */
export function UnfinishedEntryBanners({ openEntryId }: UnfinishedEntryBannersProps): ReactNode {
  const { data: autosaves = [] } = useDatabaseQuery(['unfinishedEntries'], listUnfinishedEntries);
  return autosaves
    .filter(({ entryId }) => entryId !== openEntryId)
    .map((autosave) => <UnfinishedEntryBanner key={autosave.entryId} {...autosave} />);
}
