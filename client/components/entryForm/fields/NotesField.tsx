import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui';
import { useEntryField } from '@/hooks/entry/useEntryField';
import { TEXT_LIMITS } from '@shared/entry';

export function NotesField(): ReactNode {
  const { t } = useTranslation();
  const { ref, value, onChange, onBlur, fieldProps } = useEntryField('notes');
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      placeholder={t('entry.placeholders.notes')}
      characterLimit={TEXT_LIMITS.notes}
      onChangeText={onChange}
      onBlur={onBlur}
      multiline
    />
  );
}
