import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { assignRole, getRoleChoice, type RoleChoice, type RoleValue } from '@/lib/import';
import { ROLES } from '@shared/entry';
import { QuestionCard } from './QuestionCard';
import type { StepProps } from './stepProps';

export function useRoleOptions(): { value: RoleChoice; label: string }[] {
  const { t } = useTranslation();
  return [
    ...ROLES.map((role) => ({ value: role, label: t(`common.roles.${role}`) })),
    { value: 'skip', label: t('dataImport.answers.skip') },
  ];
}

interface RoleValueCardProps extends StepProps {
  value: RoleValue;
}

export function RoleValueCard({
  value,
  settings,
  onChangeSettings,
}: RoleValueCardProps): ReactNode {
  const { t } = useTranslation();
  const options = useRoleOptions();
  const { label, rowCount } = value;
  return (
    <QuestionCard
      title={label ? t('dataImport.roles.value', { label }) : t('dataImport.roles.blank')}
      label={t('dataImport.roles.question', { count: rowCount })}
      options={options}
      selection={getRoleChoice(settings, value)}
      onSelect={(choice) => onChangeSettings(assignRole(settings, [value], choice))}
      testID="input-role-value"
    />
  );
}
