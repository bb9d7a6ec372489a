import type { TFunction } from 'i18next';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { listFieldsWithBirthNumber, removeEntryBirthNumbers } from '@/lib/entry';
import { showDialog } from '@/stores/dialogStore';
import type { EntryFields } from '@shared/entry';

/** Offers to remove birth numbers from `fields`. Returns the fields to save, or null to cancel. */
export async function confirmBirthNumbers(
  t: TFunction,
  fields: EntryFields,
): Promise<EntryFields | null> {
  const labels = listFieldsWithBirthNumber(fields).map((name) => t(`entry.fields.${name}`));
  if (labels.length === 0) return fields;
  const result = await showDialog({
    icon: ShieldAlert,
    title: t('entry.birthNumber.title'),
    message: t('entry.birthNumber.message', { fields: labels.join(', ') }),
    confirmLabel: t('entry.birthNumber.remove'),
    alternativeLabel: t('entry.birthNumber.keep'),
    cancelLabel: t('common.discardChanges.keepEditing'),
  });
  if (result === 'cancel') return null;
  return result === 'confirm' ? removeEntryBirthNumbers(fields) : fields;
}
