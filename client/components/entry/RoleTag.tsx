import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui';
import { ROLE_COLORS } from '@/constants/theme';
import type { Role } from '@shared/entry';

export function RoleTag({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();
  return <Tag label={t(`common.roles.${role}`)} color={ROLE_COLORS[role]} />;
}
