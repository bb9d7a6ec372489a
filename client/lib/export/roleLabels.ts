import type { TFunction } from 'i18next';
import { ROLES, type Role } from '@shared/entry';

export type RoleLabels = Record<Role, string>;

/** Translates each role once, because calling `t` per entry would dominate an export's time. */
export function getRoleLabels(t: TFunction): RoleLabels {
  return Object.fromEntries(ROLES.map((role) => [role, t(`common.roles.${role}`)])) as RoleLabels;
}
