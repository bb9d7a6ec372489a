import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui';
import { TOUCH_TARGET } from '@/constants/theme';
import type { EntryEditorState } from '@/hooks/entry/useEntryEditor';
import { EntryDraftContext } from '@/hooks/entry/useEntryField';
import { TEXT_LIMITS } from '@shared/entry';
import { EditorFooter, type EditorFooterProps } from './EditorFooter';
import { AutocompleteField } from './fields/AutocompleteField';
import { DateAndDurationFields } from './fields/DateAndDurationFields';
import { EntryRoleField } from './fields/EntryRoleField';
import { MilestoneTagsField } from './fields/MilestoneTagsField';
import { NotesField } from './fields/NotesField';
import { RecentProcedures } from './fields/RecentProcedures';

interface EntryEditorProps extends EditorFooterProps {
  header: ReactNode;
  /** Shown above the fields. */
  notice?: ReactNode;
  /** Shown below the fields. */
  children?: ReactNode;
  testID: string;
}

function EditorFields({ setup }: Pick<EntryEditorState, 'setup'>): ReactNode {
  const { t } = useTranslation();
  const { entryId, original, draft } = setup;
  return (
    <EntryDraftContext value={draft}>
      <AutocompleteField
        name="procedure"
        placeholder={t('entry.placeholders.procedure')}
        characterLimit={TEXT_LIMITS.procedure}
        canWrap
      />
      {!original && !draft && <RecentProcedures />}
      <DateAndDurationFields hasDayChips={!draft?.fields.date} />
      <EntryRoleField />
      <AutocompleteField name="diagnosis" characterLimit={TEXT_LIMITS.diagnosis} canWrap />
      <AutocompleteField
        name="operatorName"
        characterLimit={TEXT_LIMITS.name}
        autoCapitalize="words"
      />
      <MilestoneTagsField entryId={entryId} />
      <AutocompleteField
        name="setting"
        placeholder={t('entry.placeholders.setting')}
        characterLimit={TEXT_LIMITS.setting}
      />
      <AutocompleteField
        name="supervisorName"
        characterLimit={TEXT_LIMITS.name}
        autoCapitalize="words"
      />
      <NotesField />
    </EntryDraftContext>
  );
}

/** The screen of every entry form: new, edit, Log again and Review. */
export function EntryEditor({
  header,
  notice,
  children,
  testID,
  ...footerProps
}: EntryEditorProps): ReactNode {
  const { form, setup } = footerProps.editor;
  return (
    <FormProvider {...form}>
      <Screen
        header={header}
        footer={<EditorFooter {...footerProps} />}
        inputAccessoryHeight={TOUCH_TARGET}
        testID={testID}
      >
        {notice}
        <EditorFields setup={setup} />
        {children}
      </Screen>
    </FormProvider>
  );
}
