import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Note, Row } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { EntryEditorState } from '@/hooks/entry/useEntryEditor';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsCompact } from '@/hooks/useIsCompact';
import { countDuplicateEntries } from '@/lib/db';

export interface EditorFooterProps {
  editor: EntryEditorState;
  onSaved: () => void;
  /** When given, "Save and add another" is offered and calls it after the save. */
  onAddAnother?: () => void;
}

function DuplicateWarning({ editor }: Pick<EditorFooterProps, 'editor'>): ReactNode {
  const { t } = useTranslation();
  const [date, procedure] = useWatch({ control: editor.form.control, name: ['date', 'procedure'] });
  const { entryId, original } = editor.setup;
  const isUnchanged = date === original?.date && procedure === original.procedure;
  const candidate = { id: entryId, date, procedure };
  const { data: count } = useDatabaseQuery(
    ['duplicateEntries', candidate],
    (connection) => countDuplicateEntries(connection, candidate),
    { keepsPreviousData: true },
  );
  if (!count || isUnchanged) return null;
  return (
    <Note
      icon={Copy}
      iconColor="warning"
      text={t('entry.form.duplicate', { count })}
      testID="warning-duplicate"
    />
  );
}

/** Messages go above the buttons, where they are always visible and do not move them. */
export function EditorFooter({ editor, onSaved, onAddAnother }: EditorFooterProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  useAnnouncement(editor.hasSaveFailed ? [t('entry.form.saveFailed')] : []);
  return (
    <>
      <DuplicateWarning editor={editor} />
      {editor.hasSaveFailed && (
        <AppText role="alert" variant="small" color="error" testID="error-save-entry">
          {t('entry.form.saveFailed')}
        </AppText>
      )}
      <Row gap="sm" align="stretch">
        {onAddAnother && (
          <Button
            variant="secondary"
            label={t('entry.form.saveAndAddAnother')}
            onPress={() => editor.submitEntry(onAddAnother, 'bottom')}
            style={styles.secondaryButton}
            testID="button-save-and-add"
          />
        )}
        <Button
          label={t(onAddAnother && isCompact ? 'common.save' : 'entry.form.save')}
          onPress={() => editor.submitEntry(onSaved)}
          style={styles.primaryButton}
          testID="button-save-entry"
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  primaryButton: { flex: 3, paddingHorizontal: SPACING.xs },
  secondaryButton: { flex: 4, paddingHorizontal: SPACING.xs },
});
