import type { TFunction } from 'i18next';
import { createContext, use, useState } from 'react';
import { useController, type ControllerRenderProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/ui';
import {
  getDraftFieldStatus,
  type EntryDraft,
  type EntryFieldName,
  type EntryFormValues,
} from '@/lib/entry';

const TEST_ID_BY_NAME: Partial<Record<EntryFieldName, string>> = {
  durationMin: 'input-duration',
  operatorName: 'input-operator',
  supervisorName: 'input-supervisor',
};

export const EntryDraftContext = createContext<EntryDraft | undefined>(undefined);

type EntryFieldController<Name extends EntryFieldName> = ControllerRenderProps<
  EntryFormValues,
  Name
> & {
  fieldProps: FieldProps;
  /** Removes the draft highlight. Call it when the user touches the field. */
  markChecked: () => void;
};

function getDraftProps(
  t: TFunction,
  draft: EntryDraft,
  name: EntryFieldName,
  { isChecked, isEmpty }: { isChecked: boolean; isEmpty: boolean },
): Pick<FieldProps, 'highlightLabel' | 'warning'> {
  const status = getDraftFieldStatus(draft, name);
  if (status === null) return {};
  const text = t(`entry.review.${draft.kind}.${status}`);
  if (status === 'filled') return isChecked ? {} : { highlightLabel: text };
  if (name === 'role') {
    const warningKey = draft.needsDisplayName ? 'usualRoleWithoutName' : 'usualRole';
    return isChecked ? {} : { warning: t(`entry.review.${warningKey}`) };
  }
  return isEmpty ? { warning: text } : {};
}

/** Connects one input to the form, with its label, its error and its draft highlight or flag. */
export function useEntryField<Name extends EntryFieldName>(name: Name): EntryFieldController<Name> {
  const { t } = useTranslation();
  const draft = use(EntryDraftContext);
  const { field, fieldState } = useController<EntryFormValues, Name>({ name });
  const [wasTouched, setWasTouched] = useState(false);
  const fieldName: EntryFieldName = name;
  const inputState = { isChecked: wasTouched || fieldState.isDirty, isEmpty: field.value === '' };
  return {
    ...field,
    fieldProps: {
      label: t(`entry.fields.${fieldName}`),
      error: fieldState.error?.message,
      testID: TEST_ID_BY_NAME[name] ?? `input-${name}`,
      ...(draft && getDraftProps(t, draft, name, inputState)),
    },
    markChecked: () => setWasTouched(true),
  };
}
