import { useState, type ReactNode } from 'react';
import { ReadErrorView } from '@/components/ui';
import { useImportPreview } from '@/hooks/import/useImportPreview';
import { useImportRun } from '@/hooks/import/useImportRun';
import { createSettings, ImportFileError, listTables, type ImportFile } from '@/lib/import';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { ImportFrame } from './ImportFrame';
import { PreviewStep } from './preview/PreviewStep';
import { ProgressStep } from './ProgressStep';
import { RolesStep } from './RolesStep';
import type { EditorName } from './stepProps';
import { SummaryStep } from './SummaryStep';

interface ImportFlowProps {
  file: ImportFile;
  fileName: string;
  onPickFile: () => Promise<void>;
  onCancel: () => void;
}

/** The steps for one parsed file. Its settings survive a failed import and an Undo. */
export function ImportFlow({ file, fileName, onPickFile, onCancel }: ImportFlowProps): ReactNode {
  const [settings, setSettings] = useState(() => createSettings(file));
  const [editorName, setEditorName] = useState<EditorName | null>(null);
  const { data: preview, error, refetch, isPlaceholderData } = useImportPreview(file, settings);
  const { progress, result, startImport, revertImport } = useImportRun();

  if (progress) return <ProgressStep fileName={fileName} {...progress} />;
  if (result) return <SummaryStep result={result} onUndo={revertImport} />;
  if (error instanceof ImportFileError) return <FileStep error={error} onPickFile={onPickFile} />;
  if (error) {
    return (
      <ImportFrame>
        <ReadErrorView onRetry={refetch} />
      </ImportFrame>
    );
  }
  if (!preview) return <ProgressStep activity="reading" fileName={fileName} onCancel={onCancel} />;

  const stepProps = { plan: preview.plan, settings, onChangeSettings: setSettings };
  const closeEditor = (): void => setEditorName(null);
  if (editorName === 'roles') return <RolesStep {...stepProps} onClose={closeEditor} />;
  if (editorName === 'columns') {
    const columns = listTables(file)[settings.tableIndex]?.columns ?? [];
    return <ColumnsStep {...stepProps} columns={columns} onClose={closeEditor} />;
  }
  return (
    <PreviewStep
      {...stepProps}
      file={file}
      fileName={fileName}
      isUpdating={isPlaceholderData}
      onPickFile={onPickFile}
      onOpenEditor={setEditorName}
      onImport={() => startImport(preview, settings.answers)}
    />
  );
}
