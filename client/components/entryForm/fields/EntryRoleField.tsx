import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { RoleField } from '@/components/entry/RoleField';
import { useEntryField } from '@/hooks/entry/useEntryField';
import type { Role } from '@shared/entry';

export function EntryRoleField(): ReactNode {
  const { value, onChange, fieldProps, markChecked } = useEntryField('role');

  function selectRole(role: Role): void {
    onChange(role);
    markChecked();
    Keyboard.dismiss();
  }

  return <RoleField {...fieldProps} selection={value} onSelect={selectRole} />;
}
