import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import {
  createExportFile,
  shareExportFile,
  type ExportProgress,
  type ExportRequest,
} from '@/lib/export';
import { i18n } from '@/lib/i18n';
import { showDialog } from '@/stores/dialogStore';

export type ExportState = { status: 'idle' | 'failed' } | ({ status: 'running' } & ExportProgress);

interface ExportController {
  state: ExportState;
  startExport: (request: ExportRequest) => void;
  cancelExport: () => void;
}

/** Uses the dialog, which outlives the screen when an expired session signs the user out. */
function reportMissingServerData(): void {
  void showDialog({
    icon: CloudOff,
    title: i18n.t('dataExport.deviceOnly.title'),
    message: i18n.t('dataExport.deviceOnly.message'),
    confirmLabel: i18n.t('common.done'),
    cancelLabel: null,
  });
}

export function useExport(): ExportController {
  const navigation = useNavigation();
  const session = useSession();
  const { fileExporter } = useServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController>(null);

  // Going back cancels the export. Unmounting does not, so that it survives an expired session.
  useEffect(
    () => navigation.addListener('beforeRemove', () => abortControllerRef.current?.abort()),
    [navigation],
  );

  async function exportAndShare(request: ExportRequest, signal: AbortSignal): Promise<void> {
    const options = {
      signal,
      onProgress: (progress: ExportProgress) => setState({ status: 'running', ...progress }),
    };
    const file = await createExportFile(session, request, options);
    await shareExportFile(fileExporter, file, options);
    if (!signal.aborted) setState({ status: 'idle' });
    if (file.lacksServerData) reportMissingServerData();
  }

  function startExport(request: ExportRequest): void {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setState({ status: 'running', stage: 'reading', percentage: 0 });
    exportAndShare(request, signal).catch((error: unknown) => {
      if (signal.aborted) return;
      console.warn(`The export in format "${request.format}" failed.`, error);
      setState({ status: 'failed' });
    });
  }

  function cancelExport(): void {
    abortControllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, startExport, cancelExport };
}
