import type { ImportSettings, RoleChoice, RoleValue } from './types';

/** Returns the user's choice for `value`, or else its recognized role, or else null. */
export function getRoleChoice(
  { roleChoices }: ImportSettings,
  value: RoleValue,
): RoleChoice | null {
  return roleChoices[value.key] ?? value.recognizedRole;
}

export function listUnansweredRoles(settings: ImportSettings, values: RoleValue[]): RoleValue[] {
  return values.filter((value) => getRoleChoice(settings, value) === null);
}

export function assignRole(
  settings: ImportSettings,
  values: RoleValue[],
  choice: RoleChoice,
): ImportSettings {
  const newChoices = Object.fromEntries(values.map(({ key }) => [key, choice]));
  return { ...settings, roleChoices: { ...settings.roleChoices, ...newChoices } };
}
