import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RoleField } from '@/components/entry/RoleField';
import { ListGroup, OptionRow } from '@/components/ui';
import type { MilestoneEditor } from '@/hooks/milestone/useMilestoneEditor';
import { toggleRole } from '@shared/entry';
import { ExcludedKeywordFields } from './ExcludedKeywordFields';
import { KeywordFields } from './KeywordFields';

/** The fields that decide which entries count. */
export function RuleFields({ editor }: { editor: MilestoneEditor }): ReactNode {
  const { t } = useTranslation();
  const { control } = editor;
  const { field: anyProcedure } = useController({ control, name: 'matchesAnyProcedure' });
  const {
    field: { ref, value: roles, onChange },
    fieldState,
  } = useController({ control, name: 'roles' });
  return (
    <>
      <RoleField
        ref={ref}
        label={t('milestone.fields.roles')}
        selection={roles}
        onSelect={(role) => onChange(toggleRole(roles, role))}
        error={fieldState.error?.message}
        testID="input-milestone-roles"
      />
      <ListGroup>
        <OptionRow
          role="checkbox"
          label={t('milestone.fields.matchesAnyProcedure')}
          description={t('milestone.hints.matchesAnyProcedure')}
          isSelected={anyProcedure.value}
          onPress={() => anyProcedure.onChange(!anyProcedure.value)}
          testID="input-any-procedure"
        />
      </ListGroup>
      {!anyProcedure.value && <KeywordFields editor={editor} />}
      <ExcludedKeywordFields editor={editor} />
    </>
  );
}
