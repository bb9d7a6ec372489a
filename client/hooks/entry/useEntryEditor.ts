import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { confirmBirthNumbers } from '@/components/entryForm/confirmBirthNumbers';
import { hideSaveFeedback, showSaveFeedback } from '@/components/progress/showSaveFeedback';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useFormatters } from '@/hooks/useLocale';
import { useSession } from '@/hooks/useSession';
import { FormStorage, createFormSchema, type EntryFormValues, type FormSetup } from '@/lib/entry';
import type { ToastOptions } from '@/stores/toastStore';
import { getToday } from '@shared/date';
import type { EntryFields } from '@shared/entry';
import { useAutosave } from './useAutosave';

type EntryForm = UseFormReturn<EntryFormValues, unknown, EntryFields>;

export interface EntryEditorState {
  setup: FormSetup;
  form: EntryForm;
  hasSaveFailed: boolean;
  /** Validates and saves. `onSaved` runs at most once per form, after the commit. */
  submitEntry: (onSaved: () => void, toastEdge?: ToastOptions['edge']) => Promise<unknown>;
  /** Deletes the reviewed capture, after which the screen can be left without a question. */
  discardDraft: () => Promise<void>;
}

/** Holds one form. For another `setup`, remount the caller with a new key. */
export function useEntryEditor(setup: FormSetup): EntryEditorState {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { database } = useSession();
  const [storage] = useState(() => new FormStorage(database, setup));
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const form: EntryForm = useForm({
    resolver: zodResolver(createFormSchema(setup.original?.date)),
    mode: 'onTouched',
    defaultValues: setup.initialValues,
    // Restored values are unsaved changes, so they do not replace the defaults.
    values: setup.restoredValues,
    resetOptions: { keepDefaultValues: true },
  });
  const { isDirty } = useFormState({ control: form.control });
  const { allowLeaving } = useConfirmDiscard(isDirty, () =>
    storage.discardChanges().catch(console.error),
  );
  useAutosave(form, storage, isDirty);
  useEffect(() => {
    // The feedback for the previous entry would cover fields of this one.
    if (isDirty) hideSaveFeedback();
  }, [isDirty]);

  function reportSaveFailure(error: unknown): null {
    console.error('Saving the entry failed.', error);
    setHasSaveFailed(true);
    return null;
  }

  /** An entry with another date may be sorted out of sight, so the toast says where it is. */
  function describeSavedDate({ date }: EntryFields): string | undefined {
    if (date === (setup.original?.date ?? getToday())) return undefined;
    return t('entry.toast.date', { date: formatDate(date) });
  }

  function submitEntry(onSaved: () => void, toastEdge?: ToastOptions['edge']): Promise<unknown> {
    setHasSaveFailed(false);
    // The first invalid input scrolls into view by receiving the focus, so it must not have it.
    Keyboard.dismiss();
    return form.handleSubmit(async (validFields) => {
      const fields = await confirmBirthNumbers(t, validFields);
      if (!fields) return;
      const reward = await storage.saveEntry(fields).catch(reportSaveFailure);
      if (!reward) return;
      allowLeaving();
      onSaved();
      showSaveFeedback(t(setup.original ? 'entry.toast.updated' : 'entry.toast.created'), reward, {
        message: describeSavedDate(fields),
        edge: toastEdge,
      });
    })();
  }

  async function discardDraft(): Promise<void> {
    await storage.discardDraft();
    allowLeaving();
  }

  return { setup, form, hasSaveFailed, submitEntry, discardDraft };
}
