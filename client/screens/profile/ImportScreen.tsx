import type { ReactNode } from 'react';
import { FileStep } from '@/components/import/FileStep';
import { ImportFlow } from '@/components/import/ImportFlow';
import { ProgressStep } from '@/components/import/ProgressStep';
import { useImportFile } from '@/hooks/import/useImportFile';

export function ImportScreen(): ReactNode {
  const { state, pickFile, closeFile } = useImportFile();
  switch (state.status) {
    case 'idle':
      return <FileStep onPickFile={pickFile} />;
    case 'reading':
      return <ProgressStep activity="reading" fileName={state.fileName} onCancel={closeFile} />;
    case 'failed':
      return <FileStep error={state.error} onPickFile={pickFile} />;
    case 'ready':
      return (
        <ImportFlow
          file={state.file}
          fileName={state.fileName}
          onPickFile={pickFile}
          onCancel={closeFile}
        />
      );
  }
}
