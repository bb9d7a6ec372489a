import { ROLES, type Role } from './entrySchema';

/** Adds or removes `toggledRole`, and returns the roles in their standard order. */
export function toggleRole(roles: readonly Role[], toggledRole: Role): Role[] {
  return ROLES.filter((role) => roles.includes(role) !== (role === toggledRole));
}
