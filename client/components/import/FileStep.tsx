import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup, ListRow, Note, StatusView } from '@/components/ui';
import { useSyncStatus } from '@/hooks/useSession';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT, type ImportFileError } from '@/lib/import';
import { ImportFrame } from './ImportFrame';

const LIMITS = { megabytes: MAX_FILE_MEGABYTES, rowCount: MAX_ROW_COUNT };
const FEATURES = [
  { name: 'preview', icon: ListChecks },
  { name: 'privacy', icon: Shield },
  { name: 'duplicates', icon: CopyCheck },
] as const;

function Introduction(): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusView
      icon={FileSpreadsheet}
      title={t('dataImport.intro.title')}
      message={t('dataImport.intro.message')}
    >
      <ListGroup>
        {FEATURES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`dataImport.intro.${name}.title`)}
            description={t(`dataImport.intro.${name}.message`)}
          />
        ))}
      </ListGroup>
      <Note text={t('dataImport.intro.requirements', LIMITS)} />
    </StatusView>
  );
}

function FileErrorView({ error: { code, rowNumber } }: { error: ImportFileError }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusView
      icon={FileX}
      color="error"
      title={t(`dataImport.fileErrors.${code}.title`)}
      message={t(`dataImport.fileErrors.${code}.message`, { ...LIMITS, rowNumber })}
      testID="state-file-error"
    />
  );
}

interface FileStepProps {
  error?: ImportFileError;
  onPickFile: () => Promise<void>;
}

export function FileStep({ error, onPickFile }: FileStepProps): ReactNode {
  const { t } = useTranslation();
  // Before the first sync, entries that are only on the server would be imported again.
  const hasCompletedFirstSync = useSyncStatus((status) => status.hasCompletedFirstSync);
  if (!hasCompletedFirstSync) {
    return (
      <ImportFrame>
        <StatusView
          icon={CloudDownload}
          title={t('dataImport.firstSync.title')}
          message={t('dataImport.firstSync.message')}
        />
      </ImportFrame>
    );
  }
  const label = t(error ? 'dataImport.chooseAnotherFile' : 'dataImport.chooseFile');
  return (
    <ImportFrame footer={<Button label={label} onPress={onPickFile} testID="button-choose-file" />}>
      {error ? <FileErrorView error={error} /> : <Introduction />}
    </ImportFrame>
  );
}
