import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableEntryScreen } from '@/components/entry/UnavailableEntryScreen';
import { EntryEditor } from '@/components/entryForm/EntryEditor';
import { UnfinishedEntryBanners } from '@/components/entryForm/UnfinishedEntryBanners';
import { Note, ScreenHeader } from '@/components/ui';
import { useEntryEditor } from '@/hooks/entry/useEntryEditor';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { loadEntryForm, type FormSetup } from '@/lib/entry';
import type { ScreenProps } from '@/navigation/routes';

const TEST_ID = 'screen-entry-form';

interface LoadedEntryFormProps {
  setup: FormSetup;
  onSaved: () => void;
  onAddAnother: () => void;
}

function LoadedEntryForm({ setup, onSaved, onAddAnother }: LoadedEntryFormProps): ReactNode {
  const { t } = useTranslation();
  const editor = useEntryEditor(setup);
  const isNew = !setup.original;
  const notice = setup.restoredValues ? (
    <Note icon={RotateCcw} text={t('entry.autosave.restored')} testID="note-restored" />
  ) : (
    isNew && <UnfinishedEntryBanners openEntryId={setup.entryId} />
  );
  return (
    <EntryEditor
      editor={editor}
      header={
        <ScreenHeader
          exit="close"
          title={t(isNew ? 'entry.form.newTitle' : 'entry.form.editTitle')}
        />
      }
      notice={notice}
      onSaved={onSaved}
      onAddAnother={isNew ? onAddAnother : undefined}
      testID={TEST_ID}
    />
  );
}

export function EntryFormScreen({ navigation, route }: ScreenProps<'EntryForm'>): ReactNode {
  const { t } = useTranslation();
  // Saving a copy also closes the copied entry's detail, and returns to the list that shows both.
  const [closedScreenCount] = useState(route.params?.copiedEntryId ? 2 : 1);
  const query = useDatabaseQuery(
    ['entryForm', route.key, route.params],
    (connection) => loadEntryForm(connection, route.params),
    { isSnapshot: true, keepsPreviousData: true },
  );
  const setup = query.data;

  if (!setup) {
    const header = <ScreenHeader exit="close" title={t('entry.detail.title')} />;
    return (
      <UnavailableEntryScreen query={query} header={header} section="detail" testID={TEST_ID} />
    );
  }
  return (
    <LoadedEntryForm
      key={setup.entryId}
      setup={setup}
      onSaved={() => navigation.pop(closedScreenCount)}
      onAddAnother={() => navigation.replaceParams({ previousEntryId: setup.entryId })}
    />
  );
}
