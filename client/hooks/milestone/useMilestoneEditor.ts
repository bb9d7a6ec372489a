import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { usePremiumGate } from '@/hooks/billing/usePremiumGate';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useLocale } from '@/hooks/useLocale';
import { useSession } from '@/hooks/useSession';
import { createMilestones, deleteMilestone, updateMilestone } from '@/lib/db';
import {
  KEYWORD_KINDS,
  createFormValues,
  findKeywordSuggestion,
  listKeywords,
  milestoneFormSchema,
  type MilestoneFormValues,
} from '@/lib/milestone';
import { celebrateReward } from '@/stores/celebrationStore';
import { requestConfirmation, showDialog } from '@/stores/dialogStore';
import { showToast } from '@/stores/toastStore';
import type { KeywordSet } from '@shared/catalog';
import type { Milestone, MilestoneFields } from '@shared/milestone';

export type MilestoneControl = Control<MilestoneFormValues, unknown, MilestoneFields>;

export interface MilestoneEditor {
  control: MilestoneControl;
  /** Replaces the confirmed keywords with the result of `update`. */
  updateKeywords: (update: (set: KeywordSet) => KeywordSet) => void;
  setExcludedKeywords: (excludedKeywords: string[]) => void;
  saveMilestone: () => Promise<void>;
  confirmDeletion: () => Promise<void>;
}

/** Edits `original`, or a new milestone that starts from `initialFields` when it is null. */
export function useMilestoneEditor(
  original: Milestone | null,
  initialFields: Partial<MilestoneFields> = {},
): MilestoneEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const { database } = useSession();
  const requireAllowance = usePremiumGate();
  const [id] = useState(() => original?.id ?? createUuid());
  const { control, getValues, setValue, handleSubmit } = useForm({
    defaultValues: createFormValues(original ?? initialFields),
    resolver: zodResolver(milestoneFormSchema),
    mode: 'onTouched',
  });
  const { allowLeaving } = useConfirmDiscard(useFormState({ control }).isDirty);

  function closeForm(destination: 'previous' | 'tabs'): void {
    allowLeaving();
    if (!navigation.isFocused()) return;
    navigation.dispatch(destination === 'tabs' ? StackActions.popToTop() : StackActions.pop());
  }

  function updateKeywords(update: (set: KeywordSet) => KeywordSet): void {
    const set = update(getValues());
    for (const kind of KEYWORD_KINDS)
      setValue(kind, set[kind], { shouldDirty: true, shouldValidate: true });
  }

  function setExcludedKeywords(excludedKeywords: string[]): void {
    setValue('excludedKeywords', excludedKeywords, { shouldDirty: true, shouldValidate: true });
  }

  async function storeFields(fields: MilestoneFields): Promise<void> {
    if (!original && !(await requireAllowance('milestones'))) return;
    const reward = await database.write('local', (connection) =>
      original
        ? updateMilestone(connection, original, fields)
        : createMilestones(connection, [{ id, fields }]),
    );
    closeForm(original ? 'previous' : 'tabs');
    showToast({ title: t('milestone.form.saved'), message: fields.name });
    celebrateReward(reward);
  }

  /** A new milestone that names a procedure but has no keyword would silently count nothing. */
  async function offerKeywordsAndStore(fields: MilestoneFields): Promise<void> {
    const isManualOnly = !fields.matchesAnyProcedure && listKeywords(fields).length === 0;
    const suggestion =
      !original && isManualOnly && findKeywordSuggestion(fields, [fields.name], locale);
    if (!suggestion) return storeFields(fields);
    const result = await showDialog({
      icon: ListChecks,
      title: t('milestone.noKeywords.title'),
      message: t('milestone.noKeywords.message', { name: suggestion.procedureNames.join(', ') }),
      confirmLabel: t('milestone.noKeywords.automatic'),
      alternativeLabel: t('milestone.noKeywords.manual'),
    });
    if (result === 'cancel') return undefined;
    if (result !== 'confirm') return storeFields(fields);
    const { excludedKeywords } = fields.excludedKeywords.length > 0 ? fields : suggestion;
    return storeFields({ ...fields, ...suggestion.additions, excludedKeywords });
  }

  async function saveMilestone(): Promise<void> {
    // After a save the screen is no longer focused, so a second press does nothing.
    if (navigation.isFocused()) await handleSubmit(offerKeywordsAndStore)();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: t('milestone.deletion.title'),
      message: t('milestone.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await database.write('local', (connection) => deleteMilestone(connection, id));
    closeForm('tabs');
    showToast({ title: t('milestone.deletion.done') });
  }

  return { control, updateKeywords, setExcludedKeywords, saveMilestone, confirmDeletion };
}
