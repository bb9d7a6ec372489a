import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup, ChoiceField, Row, Stack, TextField } from '@/components/ui';
import type { MilestoneControl, MilestoneEditor } from '@/hooks/milestone/useMilestoneEditor';
import { useLocale } from '@/hooks/useLocale';
import { useProfile } from '@/hooks/useProfile';
import {
  createProcedureMilestone,
  listCommonProcedures,
  searchProcedures,
  type CatalogOption,
} from '@shared/catalog';
import { MAX_MILESTONE_NAME_LENGTH, MILESTONE_TYPES } from '@shared/milestone';
import { DueDateField } from './DueDateField';

const MAX_SUGGESTION_COUNT = 8;

interface NameFieldProps {
  editor: MilestoneEditor;
  /** Offers catalog procedures, each of which sets the name and the keywords. */
  hasSuggestions: boolean;
}

export function NameField({
  editor: { control, updateKeywords, setExcludedKeywords },
  hasSuggestions,
}: NameFieldProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { specialty } = useProfile();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'name' });

  function listSuggestions(): CatalogOption[] {
    return value.trim()
      ? searchProcedures(value, { locale, specialty, limit: MAX_SUGGESTION_COUNT })
      : listCommonProcedures(specialty, locale);
  }

  function applyProcedure({ id, name }: CatalogOption): void {
    onChange(name);
    const fields = createProcedureMilestone(id, locale);
    updateKeywords(() => fields);
    setExcludedKeywords(fields.excludedKeywords);
  }

  return (
    <Stack gap="xs">
      <TextField
        ref={ref}
        label={t('milestone.fields.name')}
        placeholder={t('milestone.form.namePlaceholder')}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
        characterLimit={MAX_MILESTONE_NAME_LENGTH}
        testID="input-milestone-name"
      />
      {hasSuggestions && (
        <ChipGroup isScrollable>
          {listSuggestions().map((procedure) => (
            <Chip
              key={procedure.id}
              label={procedure.name}
              onPress={() => applyProcedure(procedure)}
              testID="chip-milestone-procedure"
            />
          ))}
        </ChipGroup>
      )}
    </Stack>
  );
}

function CountField({
  control,
  name,
}: {
  control: MilestoneControl;
  name: 'targetCount' | 'initialCount';
}): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const isTarget = name === 'targetCount';
  return (
    <TextField
      ref={ref}
      label={t(`milestone.fields.${name}`)}
      hint={fieldState.error ? undefined : t(`milestone.hints.${name}`)}
      placeholder={isTarget ? undefined : '0'}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      inputMode="numeric"
      style={styles.countField}
      testID={isTarget ? 'input-target-count' : 'input-initial-count'}
    />
  );
}

export function CountFields({ control }: { control: MilestoneControl }): ReactNode {
  return (
    <Row gap="sm" align="flex-start" canWrap>
      <CountField control={control} name="targetCount" />
      <CountField control={control} name="initialCount" />
    </Row>
  );
}

export function ScheduleFields({ control }: { control: MilestoneControl }): ReactNode {
  const { t } = useTranslation();
  const { field: type } = useController({ control, name: 'type' });
  const { field: dueDate } = useController({ control, name: 'dueDate' });
  return (
    <>
      <DueDateField value={dueDate.value} onChange={dueDate.onChange} />
      <ChoiceField
        label={t('milestone.fields.type')}
        options={MILESTONE_TYPES.map((value) => ({
          value,
          label: t(`common.milestoneTypes.${value}`),
        }))}
        selection={type.value}
        onSelect={type.onChange}
        testID="input-milestone-type"
      />
    </>
  );
}

const styles = StyleSheet.create({
  countField: { flexGrow: 1, flexBasis: 130 },
});
