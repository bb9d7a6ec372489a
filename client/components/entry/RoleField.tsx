import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, type ChoiceFieldProps } from '@/components/ui';
import { useIsCompact } from '@/hooks/useIsCompact';
import { ROLES, type Role } from '@shared/entry';
import { calculateSum } from '@shared/statistics';

/** The total label length that fits on one line of a regular phone. */
const MAX_SINGLE_LINE_LENGTH = 36;

export function RoleField(props: Omit<ChoiceFieldProps<Role>, 'options'>): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const options = ROLES.map((role) => ({ value: role, label: t(`common.roles.${role}`) }));
  const totalLength = calculateSum(options, ({ label }) => label.length);
  return (
    <ChoiceField
      options={options}
      hasTwoColumns={isCompact || totalLength > MAX_SINGLE_LINE_LENGTH}
      {...props}
    />
  );
}
