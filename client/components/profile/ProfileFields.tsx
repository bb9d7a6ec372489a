import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RoleField } from '@/components/entry/RoleField';
import { ChoiceField, TextField } from '@/components/ui';
import { TEXT_LIMITS } from '@shared/entry';
import { STAGES, type Profile } from '@shared/profile';

interface ProfileFieldProps {
  control: Control<Profile>;
}

interface ProfileTextFieldProps extends ProfileFieldProps {
  name: 'displayName' | 'workplace';
  /** Called for the Return key. */
  onSubmit?: () => unknown;
}

export function ProfileTextField({ control, name, onSubmit }: ProfileTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      label={t(`profile.fields.${name}`)}
      hint={t(`profile.hints.${name}`)}
      placeholder={t('common.optional')}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={onSubmit}
      error={fieldState.error?.message}
      characterLimit={TEXT_LIMITS.name}
      autoComplete={name === 'displayName' ? 'name' : 'organization'}
      autoCapitalize={name === 'displayName' ? 'words' : 'sentences'}
      testID={name === 'displayName' ? 'input-display-name' : 'input-workplace'}
    />
  );
}

export function StageField({ control }: ProfileFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'stage' });
  return (
    <ChoiceField
      label={t('profile.fields.stage')}
      options={STAGES.map((stage) => ({ value: stage, label: t(`profile.stages.${stage}`) }))}
      selection={field.value}
      onSelect={field.onChange}
      hasTwoColumns
      testID="input-stage"
    />
  );
}

export function DefaultRoleField({ control }: ProfileFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'defaultRole' });
  return (
    <RoleField
      label={t('profile.fields.defaultRole')}
      hint={t('profile.hints.defaultRole')}
      selection={field.value}
      onSelect={field.onChange}
      testID="input-default-role"
    />
  );
}
