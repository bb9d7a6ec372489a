import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { playSuccessHaptic } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { finishImport, undoImport, type ProgressListener } from '@/lib/db';
import { runImport, type Answers, type ImportResult } from '@/lib/import';
import { celebrateReward } from '@/stores/celebrationStore';
import { requestConfirmation } from '@/stores/dialogStore';
import { showToast } from '@/stores/toastStore';
import type { ImportPreview } from './useImportPreview';

interface WriteProgress {
  activity: 'importing' | 'undoing';
  percentage: number;
}

interface ImportRun {
  progress: WriteProgress | null;
  /** The import that can still be undone. */
  result: ImportResult | null;
  startImport: (preview: ImportPreview, answers: Answers) => Promise<void>;
  revertImport: () => Promise<void>;
}

/** Finishes the import when its screen unmounts, so that no way of leaving can skip it. */
function useFinishImport(result: ImportResult | null): void {
  const { database } = useSession();
  const resultRef = useRef(result);
  useEffect(() => {
    resultRef.current = result;
  }, [result]);
  useEffect(
    () => () => {
      if (!resultRef.current) return;
      const { levelBefore } = resultRef.current.reward;
      database
        .write('local', finishImport)
        .then((reward) => celebrateReward({ ...reward, levelBefore }), console.error);
    },
    [database],
  );
}

/** A failed write restores the previous state and rejects, which its button reports. */
export function useImportRun(): ImportRun {
  const { t } = useTranslation();
  const { database } = useSession();
  const [progress, setProgress] = useState<WriteProgress | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);
  useFinishImport(result);

  function trackProgress(
    activity: WriteProgress['activity'],
    write: (onProgress: ProgressListener) => Promise<void>,
  ): Promise<void> {
    setProgress({ activity, percentage: 0 });
    return write((processedCount, totalCount) =>
      setProgress({ activity, percentage: (100 * processedCount) / totalCount }),
    ).finally(() => setProgress(null));
  }

  function confirmUnansweredRows(count: number): Promise<boolean> {
    return requestConfirmation({
      title: t('dataImport.unanswered.title', { count }),
      message: t('dataImport.unanswered.message'),
      confirmLabel: t('dataImport.unanswered.confirm'),
      cancelLabel: t('common.back'),
    });
  }

  async function startImport({ conversion, plan }: ImportPreview, answers: Answers): Promise<void> {
    const unansweredCount = plan.rejectedRows.filter((row) => row.needsAnswer).length;
    if (unansweredCount > 0 && !(await confirmUnansweredRows(unansweredCount))) return;
    await trackProgress('importing', (onProgress) =>
      database
        .write('local', (connection) => runImport(connection, conversion, answers, onProgress))
        .then(setResult),
    );
    playSuccessHaptic();
  }

  async function revertImport(): Promise<void> {
    await trackProgress('undoing', async (onProgress) => {
      await database.write('local', (connection) => undoImport(connection, onProgress));
      setResult(null);
    });
    showToast({ tone: 'info', title: t('dataImport.summary.undone') });
  }

  return { progress, result, startImport, revertImport };
}
